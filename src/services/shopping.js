import { randomUUID } from 'expo-crypto';
import { defineQuery, write } from '../store/database';
import { mondayOf, sundayOf } from '../utils/days';
import { carryOver, sumIngredients } from '../utils/rules/shopping';
import { searchKey } from '../utils/text';
import { parseDraft } from './schemas/fields';
import { extraSchema } from './schemas/menu';

const byName = (a, b) => (`${searchKey(a.name)}\n${a.unit}` < `${searchKey(b.name)}\n${b.unit}` ? -1 : 1);

async function regenerateWeek(db, weekStart) {
  const uses = await db.all(
    `SELECT ingredients.name, quantity, unit, people, baseServings FROM mealPlans
     JOIN recipes ON recipes.id = mealPlans.recipeId
     JOIN ingredients ON ingredients.recipeId = recipes.id
     WHERE date BETWEEN ? AND ? ORDER BY date, slot DESC, position`,
    weekStart,
    sundayOf(weekStart),
  );
  const before = await db.all(
    "DELETE FROM shoppingItems WHERE source = 'menu' AND weekStart = ? RETURNING *",
    weekStart,
  );
  const lines = carryOver(sumIngredients(uses), before).sort(byName);
  await db.putAll(
    'shoppingItems',
    lines.map((line, position) => ({
      ...line,
      id: line.id ?? randomUUID(),
      weekStart,
      source: 'menu',
      position,
    })),
  );
}

/** Rebuilds the menu's lines for the weeks of these days, inside the write that changed their meals. */
export async function regenerateShopping(db, days) {
  for (const weekStart of new Set(days.map(mondayOf))) await regenerateWeek(db, weekStart);
}

// Extras belong to no one week: they stay on the list until they are cleared or deleted.
export const readShopping = defineQuery(['shopping'], async (db, source, monday) => ({
  source,
  monday,
  items: await (source === 'menu'
    ? db.all(
        "SELECT * FROM shoppingItems WHERE source = 'menu' AND weekStart = ? AND clearedQuantity IS NULL ORDER BY position",
        monday,
      )
    : db.all("SELECT * FROM shoppingItems WHERE source = 'extra' ORDER BY position DESC")),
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
