// One day's tasks, events, workouts and meals in one list. A row is { id, kind, item, time, isOver }.
import { ascending } from '../records';
import { isEaten } from './calories';

// Sorts before every clock time.
const ALL_DAY = '';

/** The clock time up to which a day has gone by. */
function timeReached(day, { today, time }) {
  if (day === today) return time;
  return day < today ? '24:00' : ALL_DAY;
}

function rowsOf({ tasks, doneOnArrival, events, sessions, meals }, today, reached) {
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

/** `{ sections, nextId }`: the sections that have rows, and on today the row that starts next. */
export function arrangeDay(contents, moment) {
  const rows = rowsOf(contents, moment.today, timeReached(contents.day, moment)).sort(
    ascending(({ time }) => time ?? '24:00'),
  );
  const schedule = rows.filter(({ time, isOver }) => !isOver && time !== null);
  const isAhead = ({ item, time }) => contents.day === moment.today && !item.done && time >= moment.time;
  return {
    sections: [
      { id: 'schedule', rows: schedule },
      { id: 'anyTime', rows: rows.filter(({ time, isOver }) => !isOver && time === null) },
      { id: 'done', rows: rows.filter(({ isOver }) => isOver) },
    ].filter((section) => section.rows.length > 0),
    nextId: schedule.find(isAhead)?.id,
  };
}
