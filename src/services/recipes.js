import { defineQuery, write } from '../store/database';
import { childRows } from './childRows';
import { parseDraft } from './schemas/fields';
import { recipeSchema } from './schemas/recipe';
import { searchByName, withSearchName } from './search';
import { regenerateShopping } from './shopping';

const TOPICS = ['recipes', 'meals', 'shopping'];

const recipeIngredients = childRows('ingredients', 'recipeId');

export const readRecipes = searchByName('recipes');

export const readRecipe = defineQuery([], async (db, id) => {
  const recipe = await db.find('recipes', id);
  return recipe && { ...recipe, ingredients: await recipeIngredients.select(db, id) };
});

async function selectPlannedDays(db, id) {
  const meals = await db.all('SELECT date FROM mealPlans WHERE recipeId = ?', id);
  return meals.map(({ date }) => date);
}

export const countPlannedMeals = defineQuery([], async (db, id) => (await selectPlannedDays(db, id)).length);

export async function saveRecipe(draft, id) {
  const { ingredients, ...recipe } = parseDraft(recipeSchema, draft);
  return write(TOPICS, async (db) => {
    const recipeId = await db.save('recipes', id, withSearchName(recipe));
    await recipeIngredients.replace(db, recipeId, ingredients);
    await regenerateShopping(db, await selectPlannedDays(db, recipeId));
    return recipeId;
  });
}

export const deleteRecipe = (id) =>
  write(TOPICS, async (db) => {
    const days = await selectPlannedDays(db, id);
    await db.remove('recipes', id);
    await regenerateShopping(db, days);
  });
