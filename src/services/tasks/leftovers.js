// What is left from earlier days: every open single task, and of a series only a miss that nothing has followed.
import { defineQuery } from '../../store/database';
import { byId, groupRows } from '../../utils/records';
import { latestDue } from '../../utils/rules/occurrences';
import { displayOrder } from '../../utils/rules/tasks';
import { ORDER_IN_DAY } from './range';
import { TASKS } from './topics';

const OPEN_SINGLES = 'FROM tasks WHERE done = 0 AND seriesId IS NULL AND date < ?';
const NO_LIMIT = -1;

export const selectOpenSingles = (db, today, limit = NO_LIMIT) =>
  db.all(`SELECT * ${OPEN_SINGLES} ORDER BY date, ${ORDER_IN_DAY} LIMIT ?`, today, limit);

/** For each series: whether it waits for its open occurrence, and the last day up to today that was touched. */
const selectStandings = (db, seriesIds, today) =>
  db.all(
    `SELECT value AS id, EXISTS (SELECT 1 FROM seriesParts WHERE seriesId = value AND afterDone) AS waits, max(
       coalesce((SELECT max(date) FROM tasks WHERE seriesId = value AND date <= ?2), ''),
       coalesce((SELECT max(date) FROM skippedDays WHERE seriesId = value AND date <= ?2), '')
     ) AS lastTouched FROM json_each(?1)`,
    JSON.stringify(seriesIds),
    today,
  );

export async function selectMisses(db, today) {
  const [liveParts, open] = await Promise.all([
    db.all(
      `SELECT * FROM seriesParts WHERE seriesId IN (SELECT seriesId FROM seriesParts WHERE until >= ?)
       ORDER BY startDay`,
      today,
    ),
    db.all('SELECT * FROM tasks WHERE done = 0 AND seriesId IS NOT NULL AND date < ?', today),
  ]);
  const due = Array.from(groupRows(liveParts, 'seriesId').values(), (parts) =>
    latestDue(parts, today),
  ).filter(Boolean);
  const dueDays = new Map(due.map(({ seriesId, date }) => [seriesId, date]));
  const passed = due.filter(({ date }) => date < today);
  const seriesIds = [...open, ...passed].map(({ seriesId }) => seriesId);
  const standings = byId(await selectStandings(db, seriesIds, today));

  function isLatest({ seriesId, date }) {
    const { waits, lastTouched } = standings.get(seriesId);
    return waits || (date === lastTouched && date >= (dueDays.get(seriesId) ?? date));
  }
  const isUntouched = ({ seriesId, date }) => date > standings.get(seriesId).lastTouched;
  return [...open.filter(isLatest), ...passed.filter(isUntouched)];
}

export async function countLeftovers(db, today) {
  const [{ count }, misses] = await Promise.all([
    db.first(`SELECT count(*) AS count ${OPEN_SINGLES}`, today),
    selectMisses(db, today),
  ]);
  return count + misses.length;
}

/** Those of `tickedIds` keep their place once they are done. */
export const readLeftovers = defineQuery(TASKS, async (db, { today, tickedIds }, limit) => {
  const lists = await Promise.all([
    selectOpenSingles(db, today, limit),
    selectMisses(db, today),
    db.findAll('tasks', tickedIds),
  ]);
  const rows = [...byId(lists.flat()).values()].filter(({ date }) => date < today);
  return { rows: rows.sort(displayOrder).slice(0, limit) };
});
