// The app keeps a copy of each event that it wrote to the phone. Besides the phone's ids, a copy has:
//   followsPhone   it is linked, or is waiting for its event to turn up on this phone
//   seenOnPhone    the link has held on this phone, so an id that goes missing means a deletion
import { addDays, LAST_DAY, MINUTE_MS, minutesOf, mondayOf, sundayOf } from '../days';
import { agreeOn } from '../records';
import { clockAt } from '../zones';
import { allDayTimes, daysTouched } from './eventTimes';
import { eventDays } from './recurrence';
import { UNTIMED_START } from './reminders';

/** The whole weeks that are read from the phone: from one before this week to eight after it. */
export const syncWindow = (today) => ({
  firstDay: addDays(mondayOf(today), -7),
  lastDay: addDays(sundayOf(today), 8 * 7),
});

/** An event as it is stored after the person's own change: linked to a phone's event, or with null to none. */
export const linkedTo = (deviceEventId, event) => ({
  ...event,
  deviceEventId,
  deviceCalendarId: deviceEventId && event.deviceCalendarId,
  followsPhone: deviceEventId !== null,
  seenOnPhone: deviceEventId !== null,
  hasPhoneAlarm: deviceEventId !== null && Boolean(event.hasPhoneAlarm),
});

/** A copy whose event is not on this phone. It works as an app-only event until that turns up. */
export const adrift = (copy) => ({
  ...linkedTo(null, copy),
  followsPhone: true,
  recurrence: copy.recurrence === 'custom' ? 'none' : copy.recurrence,
});

const startsWith = (copy, found) => agreeOn(['allDay', copy.allDay ? 'startDay' : 'startsAt'], copy, found);

export const looksTheSame = (copy, found) => copy.title === found.title && startsWith(copy, found);

/** Whether the event that has a copy's id is its own. A row number, unlike a UUID, is another's on another phone. */
export function isOwnEvent(copy, found) {
  if (/\D/.test(found.id) || looksTheSame(copy, found)) return true;
  const hasSameTimes = startsWith(copy, found) && [null, copy.endsAt].includes(found.endsAt);
  const isSameCalendar = copy.deviceCalendarId === found.calendarId;
  return isSameCalendar && (copy.title === found.title || (copy.seenOnPhone && hasSameTimes));
}

function timesOf(found, others, timeZone) {
  const { allDay, startDay, endDay, startsAt } = found;
  if (allDay) return allDayTimes(startDay, endDay, timeZone);
  // Android gives no end for a series, so the length comes from the first source that has one.
  const measured = [found, ...others].find(({ endsAt }) => endsAt !== null);
  const length = measured ? measured.endsAt - measured.startsAt : 0;
  const span = { startsAt, endsAt: startsAt + length };
  const clock = { startTime: clockAt(startsAt, timeZone).time, clockMinutes: Math.round(length / MINUTE_MS) };
  return { allDay, timeZone, ...span, ...clock, ...daysTouched(span, timeZone) };
}

/** The last day on which an occurrence starts by the instant at which the phone ends the series. */
function untilOf({ repeatsUntil }, { startTime, timeZone }) {
  if (repeatsUntil === null) return LAST_DAY;
  const { day, time } = clockAt(repeatsUntil, timeZone);
  return startTime !== null && time < startTime ? addDays(day, -1) : day;
}

/** The phone counts an all-day event's alarms from midnight, and the app from the morning. */
function hasSameAlarm({ allDay, alarmMinutes }, reminderMin) {
  return reminderMin !== null && alarmMinutes.includes(reminderMin - (allDay ? minutesOf(UNTIMED_START) : 0));
}

/** A copy as the phone now has its event: `found` by id, and `listed` in the window. */
export function followPhone(copy, found, listed) {
  const times = timesOf(found, [...listed, copy], found.timeZone ?? copy.timeZone);
  const event = {
    ...linkedTo(found.id, copy),
    ...times,
    title: found.title,
    recurrence: found.recurrence,
    anchorDay: times.startDay,
    until: untilOf(found, times),
    deviceCalendarId: found.calendarId,
    hasPhoneAlarm: hasSameAlarm(found, copy.reminderMin),
  };
  // Android does not report a rule's weekdays; an occurrence that the plain rule lacks gives them away.
  const isPlain = listed
    .map((occurrence) => timesOf(occurrence, [], times.timeZone).startDay)
    .every((day) => eventDays(event, day, day).length > 0);
  return isPlain || found.recurrence === 'none' ? event : { ...event, recurrence: 'custom' };
}
