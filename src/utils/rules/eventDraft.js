// How the times in an event's form follow one another, and what a form has changed.
import { addDays, DAY_MINUTES, dayGap, hourAfter, isDay, isTime, laterOf, timeOfHour } from '../days';
import { agreeOn, pick } from '../records';
import { clockLength, fromClockTimes, lasting, TIMES, toClockTimes } from './eventTimes';

// An event this long keeps its end date when its end time is chosen.
const NEARLY_A_DAY = 0.75 * DAY_MINUTES;

/** An hour, from the next full one. */
export function newEventTimes(day, { today, time }) {
  const hour = hourAfter(time);
  if (hour === 24 && day === today) return lasting(60, { startDate: addDays(day, 1), startTime: '00:00' });
  return lasting(60, { startDate: day, startTime: timeOfHour(Math.min(23, hour)) });
}

/** The end that keeps the length of `model`, but for its fields that were `chosen` by hand, which stay. */
export function endFollowing(times, model, chosen) {
  const { allDay, startDate, startTime, endTime } = times;
  if (!isDay(startDate) || !(allDay || isTime(startTime))) return {};
  const kept = pick(times, chosen);
  const length = clockLength(model);
  if (allDay || ('endTime' in kept && length >= NEARLY_A_DAY)) {
    return {
      endDate: addDays(startDate, dayGap(model.startDate, withAllDay(allDay, model).endDate)),
      ...kept,
    };
  }
  const end = pick(lasting(length, times), ['endDate', 'endTime']);
  const endsSameDay = 'endTime' in kept && endTime > startTime;
  return { ...end, ...(endsSameDay && { endDate: startDate }), ...kept };
}

/** An end at midnight, or after a single night, lies on the day after the last one that "All day" covers. */
export function withAllDay(allDay, times) {
  const { startDate, startTime, endDate, endTime } = times;
  const isOneNight = endTime < startTime && dayGap(startDate, endDate) === Number(allDay);
  const isShifted = allDay !== times.allDay && isDay(endDate) && (endTime === '00:00' || isOneNight);
  if (!isShifted) return { allDay, endDate };
  return { allDay, endDate: laterOf(startDate, addDays(endDate, allDay ? -1 : 1)) };
}

/** What differs from the event that was `opened`. Untouched times keep their zone, even when seen from another. */
export function editsOf({ times, ...fields }, opened) {
  const edits = Object.fromEntries(Object.entries(fields).filter(([key, value]) => value !== opened[key]));
  const timesAsShown = fromClockTimes(toClockTimes(opened, times.timeZone), times.timeZone);
  return agreeOn(TIMES, timesAsShown, times) && !edits.recurrence ? edits : { ...edits, times };
}
