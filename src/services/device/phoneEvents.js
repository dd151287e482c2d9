// Between expo-calendar's events and the app's. The library converts nothing, and the platforms differ.
import { readZone } from '../../utils/clock';
import { addDays, LAST_DAY, MINUTE_MS } from '../../utils/days';
import { IS_ANDROID } from '../../utils/platform';
import { pick } from '../../utils/records';
import { daysTouched } from '../../utils/rules/eventTimes';
import { RECURRENCES } from '../../utils/rules/recurrence';
import { instantAt, isZone } from '../../utils/zones';

// An all-day event runs between UTC midnights on Android, and from local midnight to 23:59:59 on iOS.
const allDayZone = () => (IS_ANDROID ? 'UTC' : readZone());
const ALL_DAY_END_GAP_MS = IS_ANDROID ? 0 : 1000;

function readRecurrence(rule) {
  if (!rule) return 'none';
  const picksDays = [rule.daysOfTheWeek, rule.daysOfTheMonth, rule.setPositions].some(
    (list) => list?.length > 0,
  );
  const isPlain =
    RECURRENCES.includes(rule.frequency) && (rule.interval ?? 1) === 1 && !rule.occurrence && !picksDays;
  return isPlain ? rule.frequency : 'custom';
}

function readTimes({ allDay, startDate, endDate }) {
  const startsAt = Date.parse(startDate);
  const endsAt = endDate ? Date.parse(endDate) : null;
  if (!allDay) return { allDay: false, startsAt, endsAt };
  const days = daysTouched({ startsAt, endsAt: endsAt ?? startsAt }, allDayZone());
  return { allDay: true, startsAt: null, endsAt: null, ...days };
}

// iOS gives an offset of 0 even to an alarm that goes by date or by place.
const ringsByOffset = ({ absoluteDate, structuredLocation, method }) =>
  !absoluteDate && !structuredLocation && !['email', 'sms'].includes(method);

export const fromPhoneEvent = (raw) => ({
  id: raw.id,
  // An occurrence that was edited by itself has an id of its own on Android.
  seriesId: raw.originalId ?? raw.id,
  calendarId: raw.calendarId,
  title: raw.title ?? '',
  ...readTimes(raw),
  // iOS gives a translated abbreviation, which names no zone.
  timeZone: IS_ANDROID && !raw.allDay && isZone(raw.timeZone) ? raw.timeZone : null,
  recurrence: readRecurrence(raw.recurrenceRule),
  repeatsUntil: raw.recurrenceRule?.endDate ? Date.parse(raw.recurrenceRule.endDate) : null,
  alarmMinutes: (raw.alarms ?? []).filter(ringsByOffset).map(({ relativeOffset }) => 0 - relativeOffset),
});

const toIso = (instant) => new Date(instant).toISOString();

/** A phone gives every occurrence the length of the first, which a clock change must not bend. */
const timedEnd = ({ recurrence, startsAt, endsAt, clockMinutes }) =>
  recurrence === 'none' ? endsAt : startsAt + clockMinutes * MINUTE_MS;

const toPhoneRule = ({ recurrence, until, timeZone }) => ({
  frequency: recurrence,
  interval: 1,
  ...(until !== LAST_DAY && { endDate: toIso(instantAt(until, '23:59', timeZone)) }),
});

/** Dates, zone and rule always travel together: Android fails on new dates without the rule. */
function toPhoneSchedule(event) {
  const { allDay, startDay, endDay } = event;
  const zone = allDay ? allDayZone() : event.timeZone;
  return {
    allDay,
    startDate: toIso(allDay ? instantAt(startDay, '00:00', zone) : event.startsAt),
    endDate: toIso(
      allDay ? instantAt(addDays(endDay, 1), '00:00', zone) - ALL_DAY_END_GAP_MS : timedEnd(event),
    ),
    ...(IS_ANDROID && { timeZone: zone, endTimeZone: zone }),
    ...(!IS_ANDROID && !allDay && { timeZone: zone }),
    ...(event.recurrence !== 'none' && { recurrenceRule: toPhoneRule(event) }),
  };
}

/**
 * An event's schedule as one write, or two. Android needs a series to have a length in place of an end, and
 * the library gives that only to an endless one, so there the rule gets its last day afterwards.
 */
export function scheduleWrites(event) {
  const schedule = toPhoneSchedule(event);
  if (!IS_ANDROID || !schedule.recurrenceRule?.endDate) return [schedule];
  const { endDate, ...withLastDay } = schedule;
  return [toPhoneSchedule({ ...event, until: LAST_DAY }), withLastDay];
}

// iOS reports the position of a place-based alarm as `coord`, and takes it as `coords`.
function toPhoneAlarm(alarm) {
  if (!alarm.structuredLocation?.coord?.latitude) return alarm;
  const { coord, title, ...place } = alarm.structuredLocation;
  return { ...alarm, structuredLocation: { ...place, title: title ?? '', coords: coord } };
}

function detailsOf(raw, otherKeys) {
  const details = { ...raw, alarms: raw.alarms?.map(toPhoneAlarm) };
  const keys = ['notes', 'location', 'alarms', 'availability', ...otherKeys];
  return pick(
    details,
    keys.filter((key) => (details[key] ?? null) !== null),
  );
}

/** What an update wipes unless it is sent again. */
export const fieldsToResend = (raw) =>
  detailsOf(raw, ['title', 'allDay', ...(IS_ANDROID ? ['timeZone', 'endTimeZone'] : [])]);

/** What was added on the phone, to be given to an event that replaces or continues this one. */
export const fieldsToCarry = (raw) => detailsOf(raw, ['url']);
