// One day's tasks, events, workouts and meals in one list. A row is { id, kind, item, time, isOver }.
import { ascending, byId } from '../records';
import { isEaten } from './calories';
import { progressOf } from './tasks';

// Sorts before every clock time.
const ALL_DAY = '';

/** The clock time up to which a day has gone by. */
function timeReached({ day, today }, time) {
  if (day === today) return time;
  return day < today ? '24:00' : ALL_DAY;
}

function rowsOf(tasks, { today, doneOnArrival, events, sessions, meals }, reached) {
  const doneIds = new Set(doneOnArrival);
  const allDay = events.allDay.map((occurrence) => ({ occurrence, startTime: ALL_DAY, endTime: '24:00' }));
  const row = (kind, item, time, isOver, id = item.id) => ({ id, kind, item, time, isOver });
  return [
    ...[...allDay, ...events.timed].map((part) =>
      row('event', part, part.startTime, part.endTime <= reached, part.occurrence.key),
    ),
    ...sessions.map((session) => row('session', session, session.time, session.done)),
    ...tasks.map((task) => row('task', task, task.time, doneIds.has(task.id))),
    ...meals.map((meal) => row('meal', meal, null, isEaten(meal, today))),
  ];
}

function sectionsOf(rows) {
  const idOf = ({ time, isOver }) => (isOver && 'done') || (time === null ? 'anyTime' : 'schedule');
  return ['schedule', 'anyTime', 'done']
    .map((id) => ({ id, rowIds: rows.filter((row) => idOf(row) === id).map((row) => row.id) }))
    .filter(({ rowIds }) => rowIds.length > 0);
}

/** All that Today shows, from its queries' replies and the clock. `nextId` is today's row that starts next. */
export function composeDay(replies, time) {
  const { day, today, week, todayCounts, leftoverCount } = replies;
  const ticks = byId(replies.ticks);
  const tasks = replies.tasks.map((task) => ({ ...task, ...ticks.get(task.id) }));
  const progress = progressOf(day, tasks);
  const rows = rowsOf(tasks, replies, timeReached(replies, time)).sort(
    ascending((row) => row.time ?? '24:00'),
  );
  const isAhead = (row) => !row.isOver && !row.item.done && row.time !== null && row.time >= time;
  return {
    day,
    progress,
    leftoverCount,
    week: week.map((other) => (other.date === day ? progress : other)),
    // Today joins the streak with its first tick, and cannot break it.
    todayCounts: day === today ? Math.min(1, progress.doneCount) : todayCounts,
    sections: sectionsOf(rows),
    rowsById: byId(rows),
    nextId: day === today ? rows.find(isAhead)?.id : undefined,
  };
}
