import { defineQuery } from '../../store/database';
import { addDays, LAST_DAY } from '../../utils/days';
import { groupRows } from '../../utils/records';
import { untouchedOccurrences } from '../../utils/rules/occurrences';
import { displayOrder } from '../../utils/rules/tasks';
import { hasEveryWord, wordsOf } from '../search';
import { ORDER_IN_DAY, ROW_COLUMNS, selectRepeats } from './range';
import { TASK_ROWS } from './topics';

const MATCHES = hasEveryWord('searchText');

/** Each series once: by its next open occurrence that matches, or by the one that was just ticked. */
async function selectSeriesAhead(db, words, from, tickedIds) {
  const [stored, { parts, touchedIds }, matching] = await Promise.all([
    db.all(
      `SELECT ${ROW_COLUMNS} FROM tasks WHERE date >= ?2 AND +seriesId IS NOT NULL AND ${MATCHES}`,
      words,
      from,
    ),
    selectRepeats(db, from, LAST_DAY),
    db.all(`SELECT id FROM seriesParts WHERE until >= ?2 AND ${MATCHES}`, words, from),
  ]);
  const matchingIds = new Set(matching.map(({ id }) => id));
  const untouched = parts
    .filter(({ id }) => matchingIds.has(id))
    .flatMap((part) => untouchedOccurrences(part, touchedIds, from).next().value ?? []);

  return Array.from(
    groupRows([...stored, ...untouched].sort(displayOrder), 'seriesId').values(),
    (tasks) => tasks.find(({ id }) => tickedIds.includes(id)) ?? tasks.find(({ done }) => !done) ?? tasks[0],
  );
}

async function selectAhead(db, { words, from, tickedIds, limit }) {
  const lists = await Promise.all([
    db.all(
      `SELECT ${ROW_COLUMNS} FROM tasks WHERE date >= ?2 AND seriesId IS NULL AND ${MATCHES}
       ORDER BY date, ${ORDER_IN_DAY} LIMIT ?3`,
      words,
      from,
      limit,
    ),
    selectSeriesAhead(db, words, from, tickedIds),
  ]);
  return lists.flat().sort(displayOrder);
}

/** The nearest days first. Years of one routine would bury the rest, so each of its wordings shows once. */
const selectPast = (db, { words, from, limit }) =>
  db.all(
    `SELECT * FROM (
       SELECT * FROM (
         SELECT ${ROW_COLUMNS} FROM tasks INDEXED BY singleTasks WHERE date < ?2 AND seriesId IS NULL AND ${MATCHES}
         ORDER BY date DESC, ${ORDER_IN_DAY} LIMIT ?3
       )
       UNION ALL
       SELECT ${ROW_COLUMNS} FROM tasks WHERE id IN (
         SELECT seriesId || '@' || max(date) FROM tasks INDEXED BY occurrences
         WHERE seriesId IS NOT NULL AND date < ?2 AND ${MATCHES} GROUP BY seriesId, searchText
       )
     ) ORDER BY date DESC, ${ORDER_IN_DAY} LIMIT ?3`,
    words,
    from,
    limit,
  );

/** With no `search`, what lies after today. With one, what matches from today on, and then in the past. */
export const readUpcoming = defineQuery(TASK_ROWS, async (db, { search, today, tickedIds }, limit) => {
  const isSearch = search.trim() !== '';
  const request = { words: wordsOf(search), from: isSearch ? today : addDays(today, 1), tickedIds, limit };
  const ahead = await selectAhead(db, request);
  const past = isSearch && ahead.length < limit ? await selectPast(db, request) : [];
  return { isSearch, rows: [...ahead, ...past].slice(0, limit) };
});
