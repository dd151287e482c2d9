// What Today and the dashboard read. They are apart so that a tick needs only one statement run again.
import { defineQuery } from '../../store/database';
import { mondayOf, sundayOf, weekFrom } from '../../utils/days';
import { groupRows } from '../../utils/records';
import { progressOf } from '../../utils/rules/tasks';
import { countLeftovers } from './leftovers';
import { selectTasks } from './range';
import { TASK_ROWS, TASKS } from './topics';

async function selectWeek(db, monday) {
  const tasksByDay = groupRows(await selectTasks(db, monday, sundayOf(monday)), 'date');
  const tasksOn = (date) => tasksByDay.get(date) ?? [];
  return { tasksOn, week: weekFrom(monday).map((date) => progressOf(date, tasksOn(date))) };
}

/** For each day of the week, how many tasks it has and how many are done. */
export const selectWeekProgress = async (db, monday) => (await selectWeek(db, monday)).week;

export const readDay = defineQuery(TASKS, async (db, day, { today }) => {
  const [{ tasksOn, week }, { todayCounts }, leftoverCount] = await Promise.all([
    selectWeek(db, mondayOf(day)),
    db.first('SELECT EXISTS (SELECT 1 FROM tasks WHERE date = ? AND done = 1) AS todayCounts', today),
    day === today ? countLeftovers(db, today) : 0,
  ]);
  return { day, today, tasks: tasksOn(day), week, todayCounts, leftoverCount };
});

/** The columns that a tick changes, which `composeDay` lays over the reply of `readDay`. */
export const readTicks = defineQuery(TASK_ROWS, async (db, day) => ({
  ticks: await db.all('SELECT id, done, snoozedUntil FROM tasks WHERE date = ?', day),
}));

/** What was done when the day came into view. No write reads it again, so a ticked row holds its place. */
export const readDoneOnArrival = defineQuery(['foreground'], async (db, day) => {
  const tasks = await db.all('SELECT id FROM tasks WHERE date = ? AND done = 1', day);
  return { doneOnArrival: tasks.map(({ id }) => id) };
});
