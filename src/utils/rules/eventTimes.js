// An event's times are the fields in TIMES. The days, and the `startTime` and `clockMinutes` that a series
// repeats, are read on the clock of its own `timeZone`.
// A form shows them as { allDay, startDate, startTime, endDate, endTime }, on the viewer's clock.
import { addDays, asUtcDate, DAY_MINUTES, dayGap, fromUtcDate, MINUTE_MS } from '../days';
import { pick } from '../records';
import { clockAt, instantAt } from '../zones';
import { UNTIMED_START } from './reminders';

export const TIMES = [
  'allDay',
  'timeZone',
  'startDay',
  'endDay',
  'startsAt',
  'endsAt',
  'startTime',
  'clockMinutes',
];

export const SHORTEST_PERIOD_DAYS = { weekly: 7, monthly: 28 };

/** The days that a stretch of time touches in a zone. One that ends at midnight does not touch the next. */
export const daysTouched = ({ startsAt, endsAt }, zone) => ({
  startDay: clockAt(startsAt, zone).day,
  endDay: clockAt(Math.max(startsAt, endsAt - 1), zone).day,
});

export const allDayTimes = (startDay, endDay, timeZone) => ({
  allDay: true,
  timeZone,
  startDay,
  endDay,
  startsAt: null,
  endsAt: null,
  startTime: null,
  clockMinutes: null,
});

/** The minutes from start to end as the clock reads, whether or not it changes in between. */
export const clockLength = ({ startDate, startTime, endDate, endTime }) =>
  (asUtcDate(endDate, endTime) - asUtcDate(startDate, startTime)) / MINUTE_MS;

export function lasting(minutes, { startDate, startTime }) {
  const end = fromUtcDate(new Date(asUtcDate(startDate, startTime).getTime() + minutes * MINUTE_MS));
  return { allDay: false, startDate, startTime, endDate: end.day, endTime: end.time };
}

export function toClockTimes(event, zone) {
  const { allDay, startDay, startTime } = event;
  if (allDay) {
    return {
      ...lasting(60, { startDate: startDay, startTime: UNTIMED_START }),
      allDay,
      endDate: event.endDay,
    };
  }
  if (event.recurrence !== 'none' && zone === event.timeZone) {
    return lasting(event.clockMinutes, { startDate: startDay, startTime });
  }
  const [start, end] = [event.startsAt, event.endsAt].map((instant) => clockAt(instant, zone));
  return { allDay, startDate: start.day, startTime: start.time, endDate: end.day, endTime: end.time };
}

export function fromClockTimes(clockTimes, timeZone) {
  const { allDay, startDate, startTime, endDate, endTime } = clockTimes;
  if (allDay) return allDayTimes(startDate, endDate, timeZone);
  const clockMinutes = clockLength(clockTimes);
  const startsAt = instantAt(startDate, startTime, timeZone);
  const typedEnd = instantAt(endDate, endTime, timeZone);
  // A start that the clock skips moves forward, possibly past the end.
  const span = { startsAt, endsAt: typedEnd > startsAt ? typedEnd : startsAt + clockMinutes * MINUTE_MS };
  return { allDay, timeZone, startTime, clockMinutes, ...span, ...daysTouched(span, timeZone) };
}

/** An event's times when it starts on another day. */
export function timesOn(day, event) {
  const { startDay, endDay, startTime, timeZone } = event;
  if (day === startDay) return pick(event, TIMES);
  if (event.allDay) return allDayTimes(day, addDays(day, dayGap(startDay, endDay)), timeZone);
  return fromClockTimes(lasting(event.clockMinutes, { startDate: day, startTime }), timeZone);
}

/** Why these times cannot be saved, if they cannot. */
export function timesProblem({ allDay, startDay, endDay, clockMinutes }, recurrence) {
  const days = allDay ? dayGap(startDay, endDay) + 1 : clockMinutes / DAY_MINUTES;
  if (days <= 0) return allDay ? 'endBeforeStart' : 'endNotAfterStart';
  // One that leaves no day free has had its end date taken for the end of the series.
  const isTooLong =
    recurrence === 'daily' ? days > 1 : dayGap(startDay, endDay) + 1 >= SHORTEST_PERIOD_DAYS[recurrence];
  return isTooLong ? 'longerThanRepeat' : null;
}
