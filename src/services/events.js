import { defineQuery, write } from '../store/database';
import { usePhoneCalendar } from '../store/phoneCalendar';
import { readZone } from '../utils/clock';
import { addDays, sundayOf, weekFrom } from '../utils/days';
import { fromClockTimes, hasSameTimes, toClockTimes } from '../utils/rules/eventTimes';
import { occurrencesBetween, ZONE_SLACK_DAYS } from '../utils/rules/recurrence';
import { layOutDay } from '../utils/rules/weekLayout';
import { connectionStatus, inCalendarTurn, syncCalendar } from './calendarSync';
import { DeviceCalendar } from './device/deviceCalendar';
import { attempt, ExplainedError, InvalidDraftError } from './failures';
import { eventSchema } from './schemas/event';
import { parseDraft } from './schemas/fields';

export async function selectOccurrences(db, from, to, zone) {
  const events = await db.all(
    `SELECT * FROM events WHERE recurrence = 'none' AND endDay >= ?1 AND startDay <= ?2
     UNION ALL SELECT * FROM events WHERE recurrence <> 'none' AND startDay <= ?2`,
    addDays(from, -ZONE_SLACK_DAYS),
    addDays(to, ZONE_SLACK_DAYS),
  );
  return occurrencesBetween({ events, phone: usePhoneCalendar.getState(), from, to, zone });
}

export const readCalendarWeek = defineQuery(['events'], async (db, monday, { zone }) => {
  const occurrences = await selectOccurrences(db, monday, sundayOf(monday), zone);
  return { monday, days: weekFrom(monday).map((day) => layOutDay(day, occurrences, zone)) };
});

export const readEvent = defineQuery([], (db, id) => db.find('events', id));

const onPhone = (call) =>
  call.catch((error) => {
    throw new ExplainedError('failures.phoneWrite', error);
  });

/** Runs a change in its turn. One that touches the phone needs a connection, and is followed by a fresh reading. */
async function changeEvent(id, calendarId, change) {
  const touchedPhone = await inCalendarTurn(async () => {
    const before = id ? await readEvent(id) : null;
    const touchesPhone = Boolean(calendarId ?? before?.deviceEventId);
    if (touchesPhone && (await connectionStatus()) !== 'connected') {
      throw new ExplainedError('failures.phoneOff');
    }
    await change(before);
    return touchesPhone;
  });
  if (touchedPhone) await syncCalendar();
}

// Times are edited as a whole, so one of their fields stands for all.
const changesTimes = (edits) => 'allDay' in edits;

// The phone is called last inside the transaction, so that its failure undoes the app's side.
const updateInPlace = (event, edits) =>
  write(['events'], async (db) => {
    await db.update('events', event.id, { reminderMin: event.reminderMin, ...edits });
    const schedule = changesTimes(edits) ? event : null;
    if (edits.title || schedule) {
      await onPhone(DeviceCalendar.update(event.deviceEventId, { title: edits.title, schedule }));
    }
  });

// The old event on the phone goes last, so that no failure on the way can lose it.
async function saveAnew({ id, ...event }, before) {
  const { deviceCalendarId } = event;
  const deviceEventId =
    deviceCalendarId &&
    (await onPhone(DeviceCalendar.create(deviceCalendarId, event, before?.deviceEventId)));
  try {
    await write(['events'], (db) => db.save('events', id, { ...event, deviceEventId, hasPhoneAlarm: false }));
  } catch (error) {
    if (deviceEventId) await onPhone(DeviceCalendar.remove(deviceEventId));
    throw error;
  }
  if (before?.deviceEventId) {
    await attempt(DeviceCalendar.remove(before.deviceEventId), 'failures.phoneLeftover');
  }
}

/** What the person changed in the form. Untouched times keep their zone, even when seen from another. */
function editsOf({ times, ...fields }, opened) {
  const timesAsShown = fromClockTimes(toClockTimes(opened, times.timeZone), times.timeZone);
  return {
    ...Object.fromEntries(Object.entries(fields).filter(([key, value]) => value !== opened[key])),
    ...(!hasSameTimes(timesAsShown, times) && times),
  };
}

/** `opened` is the event as its form found it. Only edits are applied, as the phone may have changed it since. */
export async function saveEvent(draft, opened) {
  const parsed = parseDraft(eventSchema(readZone()), draft);
  await changeEvent(opened?.id, parsed.deviceCalendarId, async (before) => {
    const { times, ...fields } = parsed;
    const edits = before ? editsOf(parsed, opened) : { ...fields, ...times };
    const event = { ...before, ...edits };
    const isSameKind = ['deviceCalendarId', 'recurrence', 'allDay'].every(
      (key) => before?.[key] === event[key],
    );

    if (!isSameKind || changesTimes(edits)) {
      if ([before?.recurrence, event.recurrence].includes('custom')) {
        throw new ExplainedError('failures.phoneRule');
      }
      if (event.deviceCalendarId && !DeviceCalendar.canHold(event)) {
        throw new InvalidDraftError({ deviceCalendarId: { key: 'phoneCannotHold' } });
      }
    }

    const isOnPhone = before?.deviceEventId && (await onPhone(DeviceCalendar.find(before.deviceEventId)));
    if (isOnPhone && isSameKind) await updateInPlace(event, edits);
    else await saveAnew(event, before);
  });
}

export const deleteEvent = (id) =>
  changeEvent(id, null, (event) =>
    write(['events'], async (db) => {
      await db.remove('events', id);
      if (event?.deviceEventId) await onPhone(DeviceCalendar.remove(event.deviceEventId));
    }),
  );
