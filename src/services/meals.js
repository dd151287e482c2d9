// A meal has its own name and kcal, which follow its recipe only until it is eaten. Once the recipe is
// deleted it has no `recipeId`: its cell is empty, and the dashboard still counts it.
import { defineQuery, write } from '../store/database';
import { readMoment } from '../store/moment';
import { sundayOf } from '../utils/days';
import { selectProfile } from './profile';
import { parseDraft } from './schemas/fields';
import { mealSchema } from './schemas/menu';

export const selectMeals = (db, firstDay, lastDay) =>
  db.all(
    'SELECT *, recipeId IS NULL AS isHistory FROM mealPlans WHERE date BETWEEN ? AND ? ORDER BY date, slot DESC',
    firstDay,
    lastDay,
  );

export const readMenu = defineQuery(['meals', 'profile'], async (db, monday) => ({
  monday,
  meals: await selectMeals(db, monday, sundayOf(monday)),
  defaultPeople: (await selectProfile(db)).defaultPeople,
}));

export const refreshUneatenMeals = (db, recipeId) =>
  db.run(
    `UPDATE mealPlans SET (name, kcal) = (SELECT name, kcalPerServing FROM recipes WHERE id = ?1)
     WHERE recipeId = ?1 AND date >= ?2 AND NOT eaten`,
    recipeId,
    readMoment().today,
  );

/** Before a recipe is deleted: drops its meals that are still to come, and marks the past ones as eaten. */
export async function settleMeals(db, recipeId) {
  await db.run(
    'DELETE FROM mealPlans WHERE recipeId = ? AND date >= ? AND NOT eaten',
    recipeId,
    readMoment().today,
  );
  await db.run('UPDATE mealPlans SET eaten = 1 WHERE recipeId = ?', recipeId);
}

const deleteMeal = (db, { date, slot }) =>
  db.run('DELETE FROM mealPlans WHERE date = ? AND slot = ?', date, slot);

/** It takes the recipe as it now is, which is how a past meal is corrected. */
export async function planMeal({ date, slot }, draft) {
  const meal = parseDraft(mealSchema, draft);
  await write(['meals'], async (db) => {
    const { name, kcalPerServing: kcal } = await db.find('recipes', meal.recipeId);
    await deleteMeal(db, { date, slot });
    await db.insert('mealPlans', { date, slot, name, kcal, ...meal });
  });
}

export const clearMeal = (cell) => write(['meals'], (db) => deleteMeal(db, cell));

export const toggleEaten = (id) =>
  write(['meals'], async (db) => {
    await db.toggle('mealPlans', id, 'eaten');
    await refreshUneatenMeals(db, (await db.find('mealPlans', id)).recipeId);
  });
