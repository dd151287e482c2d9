import { defineQuery, write } from '../store/database';
import { readMoment } from '../store/moment';
import { InvalidDraftError } from './failures';
import { parseDraft } from './schemas/fields';
import { weightSchema } from './schemas/weight';

export const selectWeights = (db, limit) =>
  db.all('SELECT * FROM weightEntries ORDER BY date DESC LIMIT ?', limit);

export const readWeights = defineQuery(['weights'], async (db, _filter, limit) => ({
  rows: await selectWeights(db, limit),
}));

export const readWeight = defineQuery([], (db, id) => db.find('weightEntries', id));

/** Logging a day again corrects it. Moving an entry onto another's day would lose that one, and is refused. */
export async function saveWeight(draft, id) {
  const entry = parseDraft(weightSchema(readMoment().today), draft);
  return write(['weights'], async (db) => {
    const sameDay = await db.first('SELECT id FROM weightEntries WHERE date = ?', entry.date);
    if (id && sameDay && sameDay.id !== id) throw new InvalidDraftError({ date: { key: 'dayHasWeight' } });
    return db.save('weightEntries', id ?? sameDay?.id, entry);
  });
}

export const deleteWeight = (id) => write(['weights'], (db) => db.remove('weightEntries', id));
