// One number a day, for all that is eaten outside the menu.
import { defineQuery, write } from '../store/database';
import { readMoment } from '../store/moment';
import { parseDraft } from './schemas/fields';
import { otherFoodSchema } from './schemas/menu';

export const selectOtherFood = (db, firstDay, lastDay) =>
  db.all('SELECT date, kcal FROM otherFood WHERE date BETWEEN ? AND ?', firstDay, lastDay);

export const readOtherFood = defineQuery(
  [],
  async (db, date) => (await selectOtherFood(db, date, date))[0] ?? { date, kcal: null },
);

/** `more` is added to the draft's `kcal`, or without one, to what the day holds. */
export async function saveOtherFood(draft) {
  const kcal = draft.kcal ?? String((await readOtherFood(draft.date)).kcal ?? '');
  const entry = parseDraft(otherFoodSchema(readMoment().today), { ...draft, kcal });
  await write(['otherFood'], async (db) => {
    await db.run('DELETE FROM otherFood WHERE date = ?', entry.date);
    if (entry.kcal > 0) await db.insert('otherFood', entry);
  });
}
