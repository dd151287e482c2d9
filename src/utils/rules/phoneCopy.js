import { addDays, mondayOf, sundayOf } from '../days';
import { daysTouched, repeatDays } from './recurrence';

/** The whole weeks that are read from the phone: from one before this week to eight after it. */
export const syncWindow = (today) => ({
  firstDay: addDays(mondayOf(today), -7),
  lastDay: addDays(sundayOf(today), 8 * 7),
});

/** The fields of one of the app's events, as the phone now has it: `found` by id, `listed` in the window. */
export function followPhone(event, found, listed) {
  const timeZone = found.timeZone ?? event.timeZone;
  // Android gives no end for an endless series, but its occurrences have one.
  const sample = [found, ...listed, event].find(({ endsAt }) => endsAt !== null);
  const span = found.allDay
    ? { startsAt: null, endsAt: null }
    : { startsAt: found.startsAt, endsAt: found.startsAt + (sample ? sample.endsAt - sample.startsAt : 0) };
  const daysOf = (times) => (found.allDay ? times : daysTouched(times, timeZone));
  const { startDay, endDay } = daysOf({ ...found, ...span });

  // Android does not report a rule's weekdays; occurrences that the plain rule lacks give them away.
  const series = { startDay, recurrence: found.recurrence, deviceEventId: found.id };
  const isPlain = listed.every((occurrence) => {
    const day = daysOf(occurrence).startDay;
    return repeatDays(series, day, day).length > 0;
  });

  return {
    title: found.title,
    allDay: found.allDay,
    ...span,
    startDay,
    endDay,
    timeZone,
    recurrence: isPlain || found.recurrence === 'none' ? found.recurrence : 'custom',
    deviceCalendarId: found.calendarId,
    hasPhoneAlarm: found.alarmMinutes.includes(event.reminderMin),
  };
}
