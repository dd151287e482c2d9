import { addDays, minutesOf, mondayOf, sundayOf } from '../days';
import { ALL_DAY_START } from './eventTimes';
import { daysTouched, repeatDays } from './recurrence';

/** The whole weeks that are read from the phone: from one before this week to eight after it. */
export const syncWindow = (today) => ({
  firstDay: addDays(mondayOf(today), -7),
  lastDay: addDays(sundayOf(today), 8 * 7),
});

function timesOf(found, others, timeZone) {
  const { allDay, startDay, endDay, startsAt } = found;
  if (allDay) return { allDay, startDay, endDay, startsAt: null, endsAt: null };
  // Android gives no end for an endless series, so the length comes from the first source that has one.
  const measured = [found, ...others].find(({ endsAt }) => endsAt !== null);
  const span = { startsAt, endsAt: startsAt + (measured ? measured.endsAt - measured.startsAt : 0) };
  return { allDay, ...span, ...daysTouched(span, timeZone) };
}

/** Android does not report a rule's weekdays; an occurrence that the plain rule lacks gives them away. */
function ruleOf({ id, recurrence }, startDay, listedDays) {
  const isExpected = (day) => repeatDays({ startDay, recurrence, deviceEventId: id }, day, day).length > 0;
  return recurrence === 'none' || listedDays.every(isExpected) ? recurrence : 'custom';
}

/** The phone counts an all-day event's alarms from midnight, and the app from the morning. */
function hasSameAlarm({ allDay, alarmMinutes }, reminderMin) {
  return reminderMin !== null && alarmMinutes.includes(reminderMin - (allDay ? minutesOf(ALL_DAY_START) : 0));
}

/** The fields of one of the app's events, as the phone now has it: `found` by id, `listed` in the window. */
export function followPhone(event, found, listed) {
  const timeZone = found.timeZone ?? event.timeZone;
  const times = timesOf(found, [...listed, event], timeZone);
  const listedDays = listed.map((occurrence) => timesOf(occurrence, [], timeZone).startDay);
  return {
    ...times,
    timeZone,
    title: found.title,
    recurrence: ruleOf(found, times.startDay, listedDays),
    deviceCalendarId: found.calendarId,
    hasPhoneAlarm: hasSameAlarm(found, event.reminderMin),
  };
}
