// Between expo-calendar's events and the app's. The library converts nothing, and the platforms differ.
import { readZone } from '../../utils/clock';
import { addDays } from '../../utils/days';
import { IS_ANDROID } from '../../utils/platform';
import { daysTouched, RECURRENCES } from '../../utils/rules/recurrence';
import { instantAt, isZone } from '../../utils/zones';

// An all-day event runs between UTC midnights on Android, and from local midnight to 23:59:59 on iOS.
const allDayZone = () => (IS_ANDROID ? 'UTC' : readZone());
const ALL_DAY_END_GAP_MS = IS_ANDROID ? 0 : 1000;

function readRecurrence(rule) {
  if (!rule) return 'none';
  const picksDays = [rule.daysOfTheWeek, rule.daysOfTheMonth, rule.setPositions].some(
    (list) => list?.length > 0,
  );
  const isEndless = !rule.endDate && !rule.occurrence;
  const isPlain =
    RECURRENCES.includes(rule.frequency) && (rule.interval ?? 1) === 1 && isEndless && !picksDays;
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
  alarmMinutes: (raw.alarms ?? []).filter(ringsByOffset).map(({ relativeOffset }) => 0 - relativeOffset),
});

const toIso = (instant) => new Date(instant).toISOString();

/** Dates, zone and rule always travel together: Android fails on new dates without the rule. */
export function toPhoneSchedule({ allDay, startDay, endDay, startsAt, endsAt, timeZone, recurrence }) {
  const zone = allDay ? allDayZone() : timeZone;
  return {
    allDay,
    startDate: toIso(allDay ? instantAt(startDay, '00:00', zone) : startsAt),
    endDate: toIso(allDay ? instantAt(addDays(endDay, 1), '00:00', zone) - ALL_DAY_END_GAP_MS : endsAt),
    ...(IS_ANDROID && { timeZone: zone, endTimeZone: zone }),
    ...(!IS_ANDROID && !allDay && { timeZone: zone }),
    ...(recurrence !== 'none' && { recurrenceRule: { frequency: recurrence, interval: 1 } }),
  };
}

const pickPresent = (raw, keys) =>
  Object.fromEntries(keys.map((key) => [key, raw[key]]).filter(([, value]) => (value ?? null) !== null));

const DETAILS = ['notes', 'location', 'alarms', 'availability'];

/** What an update wipes unless it is sent again. */
export const fieldsToResend = (raw) =>
  pickPresent(raw, [...DETAILS, 'title', 'allDay', ...(IS_ANDROID ? ['timeZone', 'endTimeZone'] : [])]);

/** What was added on the phone, to be given to the event that replaces this one. */
export const fieldsToCarry = (raw) => pickPresent(raw, [...DETAILS, 'url']);
