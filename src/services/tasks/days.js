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

export const readDayTasks = defineQuery(TASK_ROWS, async (db, day) => ({
  day,
  tasks: await selectTasks(db, day, day),
}));

/** A tick may outdate what this says of `day` itself, so `summarizeDay` takes that from the day's tasks. */
export const readOtherDays = defineQuery(TASKS, async (db, day, { today }) => {
  const [week, { todayCounts }, leftoverCount] = await Promise.all([
    selectWeekProgress(db, mondayOf(day)),
    db.first('SELECT EXISTS (SELECT 1 FROM tasks WHERE date = ? AND done = 1) AS todayCounts', today),
    day === today ? countLeftovers(db, today) : 0,
  ]);
  return { today, week, todayCounts, leftoverCount };
});

/** What was done when the day came into view. No write reads it again, so a ticked row holds its place. */
export const readDoneOnArrival = defineQuery(['foreground'], async (db, day) => {
  const tasks = await db.all('SELECT id FROM tasks WHERE date = ? AND done = 1', day);
  return { doneOnArrival: tasks.map(({ id }) => id) };
});
