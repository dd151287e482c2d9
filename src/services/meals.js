import { defineQuery, write } from '../store/database';
import { sundayOf } from '../utils/days';
import { selectProfile } from './profile';
import { parseDraft } from './schemas/fields';
import { mealSchema } from './schemas/menu';
import { regenerateShopping } from './shopping';

export const selectMeals = (db, firstDay, lastDay) =>
  db.all(
    `SELECT mealPlans.*, name, kcalPerServing FROM mealPlans JOIN recipes ON recipes.id = recipeId
     WHERE date BETWEEN ? AND ?`,
    firstDay,
    lastDay,
  );

export const readMenu = defineQuery(['meals', 'profile'], async (db, monday) => ({
  monday,
  meals: await selectMeals(db, monday, sundayOf(monday)),
  defaultPeople: (await selectProfile(db)).defaultPeople,
}));

const deleteMeal = (db, { date, slot }) =>
  db.run('DELETE FROM mealPlans WHERE date = ? AND slot = ?', date, slot);

export async function planMeal({ date, slot }, draft) {
  const meal = parseDraft(mealSchema, draft);
  await write(['meals', 'shopping'], async (db) => {
    await deleteMeal(db, { date, slot });
    await db.insert('mealPlans', { date, slot, ...meal });
    await regenerateShopping(db, [date]);
  });
}

export const clearMeal = (cell) =>
  write(['meals', 'shopping'], async (db) => {
    await deleteMeal(db, cell);
    await regenerateShopping(db, [cell.date]);
  });

export const toggleEaten = (id) => write(['meals'], (db) => db.toggle('mealPlans', id, 'eaten'));
