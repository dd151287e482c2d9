// A form shows an event as { allDay, startDate, startTime, endDate, endTime }, on the viewer's clock.
import { asUtcDate, DAY_MS, dayGap, fromUtcDate, isDay, isTime } from '../days';
import { clockAt, instantAt } from '../zones';
import { daysTouched, SHORTEST_PERIOD_DAYS } from './recurrence';

/** An all-day event's reminder counts back from this time. */
export const ALL_DAY_START = '09:00';

export function toClockTimes(event, zone) {
  const start = event.allDay ? { day: event.startDay, time: ALL_DAY_START } : clockAt(event.startsAt, zone);
  const end = event.allDay ? { day: event.endDay, time: '10:00' } : clockAt(event.endsAt, zone);
  return {
    allDay: event.allDay,
    startDate: start.day,
    startTime: start.time,
    endDate: end.day,
    endTime: end.time,
  };
}

export function fromClockTimes({ allDay, startDate, startTime, endDate, endTime }, timeZone) {
  if (allDay) return { allDay, timeZone, startDay: startDate, endDay: endDate, startsAt: null, endsAt: null };
  const span = {
    startsAt: instantAt(startDate, startTime, timeZone),
    endsAt: instantAt(endDate, endTime, timeZone),
  };
  return { allDay, timeZone, ...span, ...daysTouched(span, timeZone) };
}

export const hasSameTimes = (a, b) =>
  (a.allDay ? ['allDay', 'startDay', 'endDay'] : ['allDay', 'startsAt', 'endsAt']).every(
    (key) => a[key] === b[key],
  );

/** Why these times cannot be saved, if they cannot. */
export function timesProblem({ allDay, startDay, endDay, startsAt, endsAt }, recurrence) {
  const days = allDay ? dayGap(startDay, endDay) + 1 : (endsAt - startsAt) / DAY_MS;
  if (days <= 0) return allDay ? 'endBeforeStart' : 'endNotAfterStart';
  return days > SHORTEST_PERIOD_DAYS[recurrence] ? 'longerThanRepeat' : null;
}

const readingMs = (day, time) => (isDay(day) && isTime(time) ? asUtcDate(day, time).getTime() : NaN);

/** From start to end as the clock reads, or NaN while either is incomplete. */
export const clockLength = (times) =>
  readingMs(times.endDate, times.endTime) - readingMs(times.startDate, times.startTime);

/** The end that lies `length` after the start; nothing while the start is incomplete. */
export function endAfter({ startDate, startTime }, length) {
  const end = readingMs(startDate, startTime) + length;
  if (Number.isNaN(end)) return {};
  const { day, time } = fromUtcDate(new Date(end));
  return { endDate: day, endTime: time };
}
