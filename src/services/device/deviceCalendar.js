// The DeviceCalendar on phones. Its events have the shape that `fromPhoneEvent` gives them.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { readZone } from '../../utils/clock';
import { DAY_MS } from '../../utils/days';
import { IS_ANDROID } from '../../utils/platform';
import { clockAt } from '../../utils/zones';
import { toPermission } from './permission';
import { fieldsToCarry, fieldsToResend, fromPhoneEvent, scheduleWrites } from './phoneEvents';

// Android returns only events that lie wholly inside the range, so it is asked for a wider one.
// Each occurrence costs it a query, which keeps the padding from being wider still.
const PADDING_MS = (IS_ANDROID ? 45 : 1) * DAY_MS;
const NOT_FOUND_CODES = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];
// Without this, iOS changes only the first occurrence.
const WHOLE_SERIES = { futureEvents: true };

const permission = async () => toPermission(await Calendar.getCalendarPermissionsAsync());

async function list() {
  if ((await permission()) !== 'granted') return [];
  // Without the entity type, iOS would demand access to Reminders too.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars
    .filter(({ isVisible }) => isVisible !== false)
    .map(({ id, title, allowsModifications }) => ({ id, title, isWritable: allowsModifications }));
}

/** Null only when the phone says that there is no such event; any other failure is thrown. */
async function findRaw(id) {
  // An iPhone's id, from a backup, fails to parse as a number.
  if (IS_ANDROID && /\D/.test(id)) return null;
  try {
    return await Calendar.getEventAsync(id);
  } catch (error) {
    if (NOT_FOUND_CODES.includes(error.code)) return null;
    throw error;
  }
}

function overlaps(event, from, to) {
  if (!event.allDay) return event.startsAt < to && (event.endsAt > from || event.startsAt >= from);
  const zone = readZone();
  return event.startDay <= clockAt(to - 1, zone).day && event.endDay >= clockAt(from, zone).day;
}

async function change(id, fields) {
  const details = fieldsToResend(await Calendar.getEventAsync(id));
  await Calendar.updateEventAsync(id, { ...details, ...fields }, WHOLE_SERIES);
}

async function remove(id) {
  if (await findRaw(id)) await Calendar.deleteEventAsync(id, WHOLE_SERIES);
}

export const DeviceCalendar = {
  /** Tells one Android phone from the next, whose ids name other events. */
  phoneName: () => (IS_ANDROID ? Platform.constants.Model : 'iPhone'),
  permission,
  list,
  remove,
  requestPermission: () => Calendar.requestCalendarPermissionsAsync(),

  /** Android crashes on saving an endless all-day series. */
  canHold: ({ allDay, recurrence }) => !(IS_ANDROID && allDay && recurrence !== 'none'),

  /** Every occurrence between two instants, already expanded by the phone. */
  async events(from, to) {
    const ids = (await list()).map(({ id }) => id);
    if (ids.length === 0) return [];
    const raw = await Calendar.getEventsAsync(ids, new Date(from - PADDING_MS), new Date(to + PADDING_MS));
    return raw.map(fromPhoneEvent).filter((event) => overlaps(event, from, to));
  },

  async find(id) {
    const raw = await findRaw(id);
    return raw && fromPhoneEvent(raw);
  },

  /**
   * Resolves to the new event's id. It gets the notes, place and alarms of the event with `modelId`, and no
   * other alarm, since the app rings the reminder itself.
   */
  async create(calendarId, event, modelId = null) {
    const model = modelId && (await findRaw(modelId));
    const [schedule, lastDay] = scheduleWrites(event);
    const id = await Calendar.createEventAsync(calendarId, {
      ...(model && fieldsToCarry(model)),
      title: event.title,
      ...schedule,
    });
    try {
      if (lastDay) await change(id, lastDay);
    } catch (error) {
      await remove(id);
      throw error;
    }
    return id;
  },

  /** Changes the `title` and the `schedule`, each only if it is given. It cannot change a rule's kind or a calendar. */
  async update(id, { title, schedule }) {
    for (const fields of schedule ? scheduleWrites(schedule) : [{}]) {
      await change(id, { ...(title && { title }), ...fields });
    }
  },
};
