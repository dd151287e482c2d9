import { defineQuery, write } from '../store/database';
import { childRows } from './childRows';
import { refreshUneatenMeals, settleMeals } from './meals';
import { parseDraft } from './schemas/fields';
import { recipeSchema } from './schemas/recipe';
import { searchByName, withSearchName } from './search';

const TOPICS = ['recipes', 'meals'];

const recipeIngredients = childRows('ingredients', 'recipeId');

export const readRecipes = searchByName('recipes');

export const readRecipe = defineQuery([], async (db, id) => {
  const recipe = await db.find('recipes', id);
  return recipe && { ...recipe, ingredients: await recipeIngredients.select(db, id) };
});

export const countPlannedMeals = defineQuery([], async (db, id) => {
  const { count } = await db.first('SELECT count(*) AS count FROM mealPlans WHERE recipeId = ?', id);
  return count;
});

export async function saveRecipe(draft, id) {
  const { ingredients, ...recipe } = parseDraft(recipeSchema, draft);
  return write(TOPICS, async (db) => {
    const recipeId = await db.save('recipes', id, withSearchName(recipe));
    await recipeIngredients.replace(db, recipeId, ingredients);
    await refreshUneatenMeals(db, recipeId);
    return recipeId;
  });
}

export const deleteRecipe = (id) =>
  write(TOPICS, async (db) => {
    await settleMeals(db, id);
    await db.remove('recipes', id);
  });
