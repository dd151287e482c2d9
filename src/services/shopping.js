import { randomUUID } from 'expo-crypto';
import { defineQuery, write } from '../store/database';
import { mondayOf } from '../utils/days';
import { groupRows } from '../utils/records';
import { carryOver, sumIngredients } from '../utils/rules/shopping';
import { searchKey } from '../utils/text';
import { parseDraft } from './schemas/fields';
import { extraSchema } from './schemas/menu';

const MEALS_OF_WEEKS =
  "json_each(?) AS week CROSS JOIN mealPlans ON date BETWEEN week.value AND date(week.value, '+6 days')";

/**
 * Rebuilds the menu's lines for the weeks of these days, inside the write that changed their meals.
 * A recipe may have been cooked every week for years, so all the weeks share the same four statements.
 */
export async function regenerateShopping(db, days) {
  const weeks = JSON.stringify([...new Set(days.map(mondayOf))]);
  const meals = await db.all(
    `SELECT week.value AS weekStart, recipeId, people FROM ${MEALS_OF_WEEKS} ORDER BY date, slot DESC`,
    weeks,
  );
  const ingredients = await db.all(
    `SELECT recipeId, ingredients.name, quantity, unit, baseServings FROM recipes
     JOIN ingredients ON recipeId = recipes.id
     WHERE recipes.id IN (SELECT recipeId FROM ${MEALS_OF_WEEKS}) ORDER BY position`,
    weeks,
  );
  const before = await db.all(
    `DELETE FROM shoppingItems WHERE source = 'menu' AND weekStart IN (SELECT value FROM json_each(?))
     RETURNING id, weekStart, name, unit, checked, clearedQuantity`,
    weeks,
  );

  const ingredientsByRecipe = groupRows(ingredients, 'recipeId');
  const itemsByWeek = groupRows(before, 'weekStart');
  const usesOf = ({ recipeId, people }) =>
    (ingredientsByRecipe.get(recipeId) ?? []).map((ingredient) => ({ ...ingredient, people }));

  const items = [...groupRows(meals, 'weekStart')].flatMap(([weekStart, weekMeals]) =>
    carryOver(sumIngredients(weekMeals.flatMap(usesOf)), itemsByWeek.get(weekStart) ?? []).map(
      (line, position) => ({
        ...line,
        position,
        id: line.id ?? randomUUID(),
        weekStart,
        source: 'menu',
      }),
    ),
  );
  await db.putAll('shoppingItems', items);
}

const sortKey = ({ name, unit }) => `${searchKey(name)}\n${unit}`;
const byName = (a, b) => (sortKey(a) < sortKey(b) ? -1 : 1);

async function selectMenuLines(db, monday) {
  const sql =
    "SELECT * FROM shoppingItems WHERE source = 'menu' AND weekStart = ? AND clearedQuantity IS NULL";
  return (await db.all(sql, monday)).sort(byName);
}

// Extras belong to no one week: they stay on the list, newest first, until they are cleared or deleted.
const selectExtras = (db) =>
  db.all("SELECT * FROM shoppingItems WHERE source = 'extra' ORDER BY position DESC");

export const readShopping = defineQuery(['shopping'], async (db, source, monday) => ({
  source,
  monday,
  items: await (source === 'menu' ? selectMenuLines(db, monday) : selectExtras(db)),
}));

export async function addExtra(draft, weekStart) {
  const extra = parseDraft(extraSchema, draft);
  await write(['shopping'], async (db) => {
    const { position } = await db.first(
      "SELECT coalesce(max(position), 0) + 1 AS position FROM shoppingItems WHERE source = 'extra'",
    );
    await db.insert('shoppingItems', { ...extra, weekStart, source: 'extra', position });
  });
}

export const toggleItem = (id) => write(['shopping'], (db) => db.toggle('shoppingItems', id, 'checked'));

export const deleteExtra = (id) => write(['shopping'], (db) => db.remove('shoppingItems', id));

/** A cleared menu line is hidden and not deleted, or the next change to the menu would bring it back. */
export const clearTicked = (source, monday) =>
  write(['shopping'], (db) =>
    source === 'menu'
      ? db.run(
          `UPDATE shoppingItems SET checked = 0, clearedQuantity = quantity
           WHERE source = 'menu' AND weekStart = ? AND checked`,
          monday,
        )
      : db.run("DELETE FROM shoppingItems WHERE source = 'extra' AND checked"),
  );
