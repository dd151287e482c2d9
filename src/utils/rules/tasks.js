import { addDays, MONDAY, SATURDAY, weekdayAfter } from '../days';
import { agreeOn, ascending } from '../records';

/** Whole percent of a day's tasks that are done. Rounding never makes a started day empty or complete. */
export function dayPercent({ doneCount, total }) {
  if (doneCount === 0) return 0;
  if (doneCount === total) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * doneCount) / total)));
}

export const isFinished = ({ doneCount, total }) => total > 0 && doneCount === total;

export const progressOf = (date, tasks) => ({
  date,
  total: tasks.length,
  doneCount: tasks.filter(({ done }) => done).length,
});

export function isPastDue(task, today, time) {
  return task.date < today || (task.date === today && task.time !== null && task.time < time);
}

/** By day; within it by time, then untimed ones, important first; otherwise as they were added. */
export const displayOrder = ascending(
  ({ date }) => date,
  ({ time }) => time ?? '24:00',
  ({ important }) => !important,
  ({ position }) => position,
);

/** The days that most tasks are put off to, as [name, day], each day once. */
export const nearDays = (today) =>
  Object.entries({
    today,
    tomorrow: addDays(today, 1),
    saturday: weekdayAfter(today, SATURDAY),
    monday: weekdayAfter(today, MONDAY),
  })
    .filter(([, day], index, all) => all.findIndex(([, other]) => other === day) === index)
    .sort(ascending(([, day]) => day));

/** Where a task can be moved in one tap. For one that is still ahead, "tomorrow" becomes the day after its own. */
export const moveTargets = ({ date }, today) =>
  nearDays(today)
    .map(([name, day]) => (name === 'tomorrow' && date > today ? ['nextDay', addDays(date, 1)] : [name, day]))
    .filter(([, day]) => day !== date);

/** A task with other `fields`. A snooze lasts only while the reminder that was snoozed stays as it was. */
export function withFields(task, fields) {
  const changed = { ...task, ...fields };
  return agreeOn(['date', 'time', 'reminderMin'], task, changed)
    ? changed
    : { ...changed, snoozedUntil: null };
}
