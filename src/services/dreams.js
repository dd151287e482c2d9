import { defineQuery, write } from '../store/database';
import { readNow } from '../utils/clock';
import { HORIZONS } from '../utils/rules/dreams';
import { childRows } from './childRows';
import { dreamSchema } from './schemas/dream';
import { parseDraft } from './schemas/fields';

const dreamLinks = childRows('dreamLinks', 'dreamId');

/** One section for each horizon, holding as many dreams as `limits[horizon]`. */
export const readDreams = defineQuery(['dreams'], async (db, limits) => {
  const sections = [];
  for (const horizon of HORIZONS) {
    const limit = limits[horizon];
    const dreams = await db.all(
      `SELECT id, title, achieved, substr(note, 1, 200) AS summary FROM dreams
       WHERE horizon = ? ORDER BY achieved, createdAt DESC LIMIT ?`,
      horizon,
      limit + 1,
    );
    sections.push({ horizon, dreams: dreams.slice(0, limit), hasMore: dreams.length > limit });
  }
  return sections;
});

export const readDream = defineQuery(['dreams'], async (db, id) => {
  const dream = await db.find('dreams', id);
  return dream && { ...dream, links: await dreamLinks.select(db, id) };
});

export async function saveDream(draft, id) {
  const { links, ...dream } = parseDraft(dreamSchema, draft);
  return write(['dreams'], async (db) => {
    const dreamId = await db.save('dreams', id, dream, { createdAt: readNow() });
    await dreamLinks.replace(db, dreamId, links);
    return dreamId;
  });
}

export const toggleAchieved = (id) => write(['dreams'], (db) => db.toggle('dreams', id, 'achieved'));

export const deleteDream = (id) => write(['dreams'], (db) => db.remove('dreams', id));
