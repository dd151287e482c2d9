import { addDays } from '../days';

/** Whole percent of a day's tasks that are done. Rounding never makes a started day empty or complete. */
export function dayPercent({ doneCount, total }) {
  if (doneCount === 0) return 0;
  if (doneCount === total) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * doneCount) / total)));
}

export const isFinished = ({ doneCount, total }) => total > 0 && doneCount === total;

export function isPastDue(task, today, time) {
  return task.date < today || (task.date === today && task.time !== null && task.time < time);
}

/** The first timed task still to come, from a day's tasks in display order. */
export const nextTimedTask = (tasks, today, time) =>
  tasks.find((task) => task.time !== null && !task.done && !isPastDue(task, today, time));

/** Tomorrow, or the day after its own for a task that is still ahead. */
export const postponedDay = (task, today) => addDays(task.date > today ? task.date : today, 1);
