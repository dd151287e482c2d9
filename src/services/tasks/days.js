// What Today and the dashboard read. They are apart so that a tick reads only its own day again.
import { defineQuery } from '../../store/database';
import { mondayOf, sundayOf, weekFrom } from '../../utils/days';
import { groupRows } from '../../utils/records';
import { progressOf } from '../../utils/rules/tasks';
import { countLeftovers } from './leftovers';
import { selectTasks } from './range';
import { TASK_ROWS, TASKS } from './topics';

/** For each day of the week, how many tasks it has and how many are done. */
export async function selectWeekProgress(db, monday) {
  const tasksByDay = groupRows(await selectTasks(db, monday, sundayOf(monday)), 'date');
  return weekFrom(monday).map((date) => progressOf(date, tasksByDay.get(date) ?? []));
}

// Walks back from yesterday, one look-up a day, to the first Monday to Friday on which nothing was done.
const selectStreakBefore = (db, today) =>
  db.first(
    `WITH RECURSIVE run (day, counts) AS (
       SELECT ?1, 0
       UNION ALL
       SELECT date(day, '-1 day'), EXISTS (SELECT 1 FROM tasks WHERE date = date(day, '-1 day') AND done = 1)
       FROM run WHERE counts OR day = ?1 OR strftime('%w', day) IN ('0', '6')
     )
     SELECT sum(counts) AS streakBefore, EXISTS (SELECT 1 FROM tasks WHERE date = ?1 AND done = 1) AS todayCounts
     FROM run`,
    today,
  );

export const readDayTasks = defineQuery(TASK_ROWS, async (db, day) => ({
  day,
  tasks: await selectTasks(db, day, day),
}));

/** A tick may outdate what this says of `day` itself, so `summarizeDay` takes that from the day's tasks. */
export const readOtherDays = defineQuery(TASKS, async (db, day, { today }) => {
  const [week, streak, leftoverCount] = await Promise.all([
    selectWeekProgress(db, mondayOf(day)),
    selectStreakBefore(db, today),
    day === today ? countLeftovers(db, today) : 0,
  ]);
  return { today, week, ...streak, leftoverCount };
});

/** What was done when the day came into view. No write reads it again, so a ticked row holds its place. */
export const readDoneOnArrival = defineQuery(['foreground'], async (db, day) => {
  const tasks = await db.all('SELECT id FROM tasks WHERE date = ? AND done = 1', day);
  return { doneOnArrival: tasks.map(({ id }) => id) };
});
