// expo-calendar/legacy as its source and docs describe it on each platform. `agenda` is the phone's side.
import { DateTime } from 'luxon';
import { Platform } from 'react-native';
import { createPermission } from './permission';
import { phone } from './phone';

const IS_ANDROID = Platform.OS === 'android';
const CONSTANTS = Platform.constants;
const UNITS = { daily: 'days', weekly: 'weeks', monthly: 'months', yearly: 'years' };

export const EntityTypes = { EVENT: 'event', REMINDER: 'reminder' };

let lastId = 0;

export const agenda = {
  permission: createPermission({ unaskedStatus: 'undetermined' }),

  reset() {
    agenda.permission.reset();
    agenda.events = new Map();
    agenda.model = 'Pixel 8';
    if (IS_ANDROID) {
      jest
        .spyOn(Platform, 'constants', 'get')
        .mockImplementation(() => ({ ...CONSTANTS, Model: agenda.model }));
    }
    agenda.failing = [];
    agenda.stalling = [];
    agenda.calendars = [
      { id: 'home', title: 'Home', allowsModifications: true },
      { id: 'work', title: 'Work', allowsModifications: true },
      { id: 'holidays', title: 'Holidays', allowsModifications: false },
      ...(IS_ANDROID ? [{ id: 'hidden', title: 'Hidden', allowsModifications: true, isVisible: false }] : []),
    ];
  },

  /** An event made in the phone's own app. `skipped` starts and `alsoAfterDays` shape a series. */
  add(event) {
    const id = event.id ?? (IS_ANDROID ? String(++lastId) : `5F0C-${++lastId}`);
    agenda.events.set(id, {
      calendarId: 'home',
      allDay: false,
      alarms: [],
      timeZone: phone.zone,
      ...event,
      id,
    });
    return id;
  },

  addAllDay(title, day) {
    const start = DateTime.fromISO(day, { zone: IS_ANDROID ? 'utc' : phone.zone });
    const end = start.plus({ days: 1, seconds: IS_ANDROID ? 0 : -1 });
    return agenda.add({
      title,
      allDay: true,
      startDate: toIso(start),
      endDate: toIso(end),
      timeZone: IS_ANDROID ? 'UTC' : null,
    });
  },

  all: () => [...agenda.events.values()],
};
agenda.reset();

const toIso = (dateTime) => dateTime.toUTC().toISO();

async function guard(name) {
  if (agenda.stalling.includes(name)) await new Promise((resolve) => (agenda.answer = resolve));
  if (agenda.permission.state !== 'granted') throw new Error('Calendar permission is required');
  if (agenda.failing.includes(name)) throw new Error(`${name} failed`);
}

function existing(id) {
  if (IS_ANDROID && Number.isNaN(Number(id))) throw new Error('NumberFormatException');
  if (agenda.events.has(id)) return agenda.events.get(id);
  const code = IS_ANDROID ? 'E_EVENT_NOT_FOUND' : 'ERR_EVENT_NOT_FOUND';
  throw Object.assign(new Error(`Event with id ${id} could not be found`), { code });
}

function serialize({ skipped, alsoAfterDays, hasDuration, ...event }) {
  if (IS_ANDROID) return { title: null, notes: null, location: null, recurrenceRule: null, ...event };
  const daysOfTheWeek = alsoAfterDays && [{ dayOfTheWeek: 1 }, { dayOfTheWeek: 3 }];
  const recurrenceRule = event.recurrenceRule && { ...event.recurrenceRule, daysOfTheWeek };
  return { ...event, recurrenceRule, timeZone: event.timeZone && 'GMT+1' };
}

function occurrences(event, until) {
  if (!event.recurrenceRule) return [event];
  const { frequency, interval = 1, occurrence = Infinity, endDate } = event.recurrenceRule;
  const first = DateTime.fromISO(event.startDate, { zone: event.timeZone ?? phone.zone });
  const length = Date.parse(event.endDate) - first.toMillis();
  const starts = [];
  for (let count = 0; count < occurrence; count += 1) {
    const start = first.plus({ [UNITS[frequency]]: count * interval });
    if (start.toMillis() > until || start.toMillis() > Date.parse(endDate)) break;
    if (frequency !== 'monthly' || start.day === first.day) starts.push(start);
    if (event.alsoAfterDays) starts.push(start.plus({ days: event.alsoAfterDays }));
  }
  return starts
    .map((start) => ({ ...event, startDate: toIso(start), endDate: toIso(start.plus(length)) }))
    .filter(({ startDate }) => !event.skipped?.includes(startDate));
}

function checkWrite({ startDate, endDate, timeZone, allDay, recurrenceRule }) {
  if (timeZone && !DateTime.now().setZone(timeZone).isValid) throw new Error(`Invalid time zone ${timeZone}`);
  if (!IS_ANDROID) return;
  if ([startDate, endDate].some((date) => date && !/\.\d{3}Z$/.test(date))) {
    throw new Error('Unparseable date');
  }
  if (allDay && recurrenceRule) throw new Error('NumberFormatException');
  if (allDay && startDate && timeZone !== 'UTC') throw new Error('An all-day event must be in UTC');
}

// iOS takes a place only with its `coords`, and reports them as `coord`.
function storedAlarm({ structuredLocation: { coords, ...place } = {}, ...alarm }) {
  return coords ? { ...alarm, structuredLocation: { ...place, coord: coords } } : alarm;
}

function stored(details) {
  const rule = details.recurrenceRule;
  return {
    ...details,
    ...(details.alarms && { alarms: details.alarms.map(storedAlarm) }),
    ...(IS_ANDROID && rule && !rule.endDate && !rule.occurrence && { hasDuration: true }),
  };
}

export const getCalendarPermissionsAsync = () => agenda.permission.read();
export const requestCalendarPermissionsAsync = () => agenda.permission.prompt();

export async function getCalendarsAsync(entityType) {
  await guard('list');
  if (!IS_ANDROID && entityType !== EntityTypes.EVENT) throw new Error('Reminders permission is required');
  return agenda.calendars;
}

export async function getEventsAsync(calendarIds, from, to) {
  await guard('events');
  if (calendarIds.length === 0) throw new Error('getEventsAsync must be called with a non-empty array');
  const isReturned = (start, end) => (IS_ANDROID ? start >= from && end <= to : start < to && end > from);
  return agenda
    .all()
    .filter(({ calendarId }) => calendarIds.includes(calendarId))
    .flatMap((event) => occurrences(event, to))
    .filter(({ startDate, endDate }) => isReturned(new Date(startDate), new Date(endDate)))
    .map(serialize);
}

export async function getEventAsync(id) {
  await guard('get');
  const event = existing(id);
  return { ...serialize(event), ...(event.hasDuration && { endDate: '' }) };
}

export async function createEventAsync(calendarId, details) {
  await guard('create');
  checkWrite(details);
  return agenda.add({ ...stored(details), calendarId });
}

export async function updateEventAsync(id, details, { futureEvents } = {}) {
  await guard('update');
  checkWrite(details);
  if (IS_ANDROID && !agenda.events.has(id)) return;
  const event = existing(id);
  if (event.hasDuration && details.endDate && !stored(details).hasDuration) {
    throw new Error('DTEND and DURATION');
  }
  if (!IS_ANDROID && event.recurrenceRule && !futureEvents) {
    throw new Error('Only the first occurrence would change');
  }
  const wiped = IS_ANDROID
    ? { alarms: [], timeZone: phone.zone }
    : { title: '', notes: '', location: '', alarms: [], allDay: false };
  Object.assign(event, wiped, stored(details), details.recurrenceRule && { alsoAfterDays: undefined });
}

export async function deleteEventAsync(id, { futureEvents } = {}) {
  await guard('delete');
  if (!IS_ANDROID && agenda.events.get(id)?.recurrenceRule && !futureEvents) return;
  if (!agenda.events.delete(id) && IS_ANDROID) throw new Error(`Event with id '${id}' could not be deleted`);
}
