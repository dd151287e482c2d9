import { read } from '../../store/database';
import { addDays } from '../../utils/days';
import { TASKS } from './topics';

const DAYS_IN_A_TURN = 400;

// One look-up a day. A Monday to Friday on which nothing was done breaks the run.
const selectRunBefore = (db, day) =>
  db.first(
    `WITH RECURSIVE run (day, counts) AS (
       SELECT ?1, 0
       UNION ALL
       SELECT date(day, '-1 day'), EXISTS (SELECT 1 FROM tasks WHERE date = date(day, '-1 day') AND done = 1)
       FROM run WHERE (counts OR day = ?1 OR strftime('%w', day) IN ('0', '6')) AND day >= ?2
     )
     SELECT sum(counts AND day >= ?2) AS length, min(day) < ?2 AS goesOn FROM run`,
    day,
    addDays(day, -DAYS_IN_A_TURN),
  );

/** A streak of many years is counted in several turns of the queue, so that no tick waits for all of it. */
async function countBefore(day) {
  const { length, goesOn } = await read((db) => selectRunBefore(db, day));
  return length + (goesOn ? await countBefore(addDays(day, -DAYS_IN_A_TURN)) : 0);
}

export const readStreakBefore = Object.assign(countBefore, { topics: TASKS });
