import { countPlannedMeals, deleteRecipe, readRecipes } from '../../services/recipes';

export default {
  route: 'recipe',
  scope: 'recipes',
  icon: 'restaurant-outline',
  query: readRecipes,
  detailOf: (recipe, t) => t('recipes.detail', { kcal: recipe.kcalPerServing }),
  countUses: countPlannedMeals,
  remove: deleteRecipe,
};
