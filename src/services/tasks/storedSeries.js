// Between the tables and the series that utils/rules/series.js works on.
import { addDays, earlierOf, isDay } from '../../utils/days';
import { latestDue, readOccurrenceId } from '../../utils/rules/occurrences';
import { editsBetween } from '../changeSets';

const TABLES = { parts: 'seriesParts', stored: 'tasks', skipped: 'skippedDays' };

export const emptySeries = (id) => ({ id, parts: [], stored: [], skipped: [] });

/** No action reaches further back than the occurrence before `day`, so the years of done ones stay unread. */
async function selectSeries(db, id, day) {
  const parts = await db.all('SELECT * FROM seriesParts WHERE seriesId = ? ORDER BY startDay', id);
  const from = latestDue(parts, addDays(day, -1))?.date ?? day;
  const [stored, skipped] = await Promise.all([
    db.all(
      `SELECT * FROM tasks WHERE seriesId = ?1 AND date >= ?2 UNION ALL
       SELECT * FROM tasks INDEXED BY openOccurrences WHERE seriesId = ?1 AND done = 0 AND date < ?2`,
      id,
      from,
    ),
    db.all('SELECT * FROM skippedDays WHERE seriesId = ? AND date >= ?', id, from),
  ]);
  return { id, parts, stored, skipped };
}

/** `{ task, series }`, each null if there is none. `otherDay` is a day that the caller's action also reaches. */
export async function selectWithSeries(db, id, otherDay) {
  const { seriesId, date } = readOccurrenceId(id) ?? {};
  if (!isDay(date)) return { task: await db.find('tasks', id), series: null };

  const series = await selectSeries(db, seriesId, earlierOf(date, otherDay ?? date));
  const untouched = series.skipped.some((skipped) => skipped.id === id)
    ? null
    : latestDue(series.parts, date);
  return { task: [...series.stored, untouched].find((task) => task?.id === id) ?? null, series };
}

export const seriesEdits = (before, after) =>
  Object.entries(TABLES).flatMap(([name, table]) => editsBetween(table, before[name], after[name]));
