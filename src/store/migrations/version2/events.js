import { DAY_MINUTES, dayGap, minutesOf } from '../../../utils/days';
import { clockAt } from '../../../utils/zones';

const EVENTS = `
DROP TABLE events;
CREATE TABLE events (
  id TEXT PRIMARY KEY CHECK (instr(id, '@') = 0),
  seriesId TEXT NOT NULL,
  title TEXT NOT NULL,
  allDay INTEGER NOT NULL CHECK (allDay IN (0, 1)),
  startDay TEXT NOT NULL CHECK (startDay IS date(startDay)),
  endDay TEXT NOT NULL CHECK (endDay IS date(endDay) AND endDay >= startDay),
  startsAt INTEGER CHECK ((startsAt IS NULL) = allDay AND abs(startsAt / 1000 - unixepoch(startDay)) < 259200),
  endsAt INTEGER CHECK ((endsAt IS NULL) = allDay AND abs(endsAt / 1000 - unixepoch(endDay)) < 259200),
  timeZone TEXT NOT NULL,
  startTime TEXT CHECK ((startTime IS NULL) = allDay AND startTime IS strftime('%H:%M', startTime)),
  clockMinutes INTEGER CHECK ((clockMinutes IS NULL) = allDay AND abs(clockMinutes) < 1e10),
  recurrence TEXT NOT NULL CHECK (recurrence IN ('none', 'daily', 'weekly', 'monthly', 'custom')),
  anchorDay TEXT NOT NULL CHECK (anchorDay IS date(anchorDay)),
  until TEXT NOT NULL CHECK (until IS date(until)),
  reminderMin INTEGER CHECK (reminderMin BETWEEN 0 AND 1440),
  deviceCalendarId TEXT,
  deviceEventId TEXT CHECK ((deviceEventId IS NULL) = (deviceCalendarId IS NULL)),
  followsPhone INTEGER NOT NULL CHECK (followsPhone IN (deviceEventId IS NOT NULL, 1)),
  seenOnPhone INTEGER NOT NULL DEFAULT 0 CHECK (seenOnPhone IN (0, 1)),
  hasPhoneAlarm INTEGER NOT NULL DEFAULT 0 CHECK (hasPhoneAlarm IN (0, 1)),
  notifId TEXT,
  -- The phone's calendar may give an event of ours any title, or no length.
  CHECK (followsPhone OR (length(title) BETWEEN 1 AND 120 AND endsAt > startsAt))
) STRICT;
CREATE INDEX singleEvents ON events (endDay, startDay) WHERE recurrence = 'none';
CREATE INDEX eventSeries ON events (until) WHERE recurrence <> 'none';
CREATE INDEX eventsBySeries ON events (seriesId);
CREATE INDEX eventsToRemind ON events (startDay) WHERE recurrence = 'none' AND reminderMin IS NOT NULL;
CREATE INDEX eventsOnPhone ON events (deviceEventId) WHERE followsPhone;
`;

function clockTimesOf({ allDay, startsAt, endsAt, timeZone }) {
  if (allDay) return { startTime: null, clockMinutes: null };
  const [start, end] = [startsAt, endsAt].map((instant) => clockAt(instant, timeZone));
  const clockMinutes = dayGap(start.day, end.day) * DAY_MINUTES + minutesOf(end.time) - minutesOf(start.time);
  return { startTime: start.time, clockMinutes };
}

async function rebuildEvents(db) {
  const events = await db.all('SELECT * FROM events');
  await db.exec(EVENTS);
  await db.putAll(
    'events',
    events.map((event) => ({
      ...event,
      ...clockTimesOf(event),
      seriesId: event.id,
      anchorDay: event.startDay,
      until: '2999-12-31',
      followsPhone: event.deviceEventId !== null,
      seenOnPhone: event.deviceEventId !== null,
    })),
  );
}

export default [rebuildEvents];
