// Every reader gets its tasks here, so that stored ones and untouched occurrences are never told apart.
import { untouchedOccurrences } from '../../utils/rules/occurrences';
import { displayOrder } from '../../utils/rules/tasks';

/** What a row needs. The rest would only make it redraw. */
export const ROW_COLUMNS =
  'id, seriesId, date, title, note, important, time, reminderMin, keepsReminding, position, done, snoozedUntil';

/** `displayOrder` within a day, for lists that are cut by a LIMIT. */
export const ORDER_IN_DAY = 'time IS NULL, time, NOT important, position';

/** The series' parts that hold between two days, and the ids of the stored or skipped occurrences there. */
export async function selectRepeats(db, from, to) {
  const [parts, touched] = await Promise.all([
    db.all('SELECT * FROM seriesParts WHERE until >= ? AND startDay <= ?', from, to),
    db.all(
      `SELECT id FROM skippedDays WHERE date BETWEEN ?1 AND ?2
       UNION ALL SELECT id FROM tasks WHERE date BETWEEN ?1 AND ?2 AND seriesId IS NOT NULL`,
      from,
      to,
    ),
  ]);
  return { parts, touchedIds: new Set(touched.map(({ id }) => id)) };
}

export async function selectTasks(db, from, to) {
  const [stored, { parts, touchedIds }] = await Promise.all([
    db.all(`SELECT ${ROW_COLUMNS} FROM tasks WHERE date BETWEEN ? AND ?`, from, to),
    selectRepeats(db, from, to),
  ]);
  const untouched = parts.flatMap((part) => [...untouchedOccurrences(part, touchedIds, from, to)]);
  return [...stored, ...untouched].sort(displayOrder);
}
