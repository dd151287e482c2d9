// An occurrence's `day` is in its event's own zone; its `firstDay` and `lastDay` are in the viewer's.
import { addDays, dayGap, dayOfMonth } from '../days';
import { clockAt } from '../zones';
import { daysTouched, timesOn } from './eventTimes';
import { occurrenceId } from './occurrences';
import { repeatDays } from './repeat';

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month' };

/** Stored events may also be 'custom': repeating by a rule that only the phone's calendar knows. */
export const RECURRENCES = ['none', ...Object.keys(UNITS)];

/** Two zones can be two calendar days apart. */
export const ZONE_SLACK_DAYS = 2;

export const hasOwnRule = ({ recurrence }) => recurrence in UNITS;

/** An event's days as a rule of repeat.js. */
export function ruleOf({ recurrence, anchorDay, startDay, until }) {
  const unit = UNITS[recurrence];
  return { unit: unit ?? 'day', every: 1, anchorDay, startDay, until: unit ? until : startDay };
}

/** The days from `from` to `to` on which an event starts. */
export function eventDays(event, from, to) {
  const days = [...repeatDays(ruleOf(event), from, to)];
  if (event.recurrence !== 'monthly' || !event.deviceCalendarId) return days;
  // A phone's calendar skips a month that is too short, where the app takes its last day.
  return days.filter((day) => dayOfMonth(day) === dayOfMonth(event.anchorDay));
}

function placeInZone(span, zone) {
  const { startDay, endDay } = span.allDay ? span : daysTouched(span, zone);
  return {
    allDay: span.allDay,
    startsAt: span.startsAt,
    endsAt: span.endsAt,
    firstDay: startDay,
    lastDay: endDay,
  };
}

export const touches = ({ firstDay, lastDay }, from, to) => firstDay <= to && lastDay >= from;

const ownOccurrences = (event, { skippedIds, zone }, [from, to]) =>
  eventDays(event, addDays(from, -dayGap(event.startDay, event.endDay)), to)
    .filter((day) => event.recurrence === 'none' || !skippedIds.has(occurrenceId(event.seriesId, day)))
    .map((day) => ({
      ...placeInZone(timesOn(day, event), zone),
      key: occurrenceId(event.id, day),
      title: event.title,
      eventId: event.id,
      day,
      isOnPhone: event.deviceEventId !== null,
    }));

function phoneOccurrences({ events, phone, zone }, [from, to]) {
  const copies = new Map(events.map((event) => [event.deviceEventId, event]));
  const [earliest, latest] = [from, to].map(Date.parse);
  // Placing one in a zone is slow, so those that are far off are left out first.
  const isNear = ({ allDay, startsAt, endsAt }) => allDay || (startsAt <= latest && endsAt >= earliest);
  return phone.events.filter(isNear).map((event) => {
    const copy = copies.get(event.seriesId);
    return {
      ...placeInZone(event, zone),
      key: `phone/${event.id}/${event.startsAt ?? event.startDay}`,
      title: event.title,
      eventId: copy?.id ?? null,
      day: event.startDay ?? clockAt(event.startsAt, copy?.timeZone ?? zone).day,
      isOnPhone: true,
    };
  });
}

/**
 * What takes place from `from` to `to`, among the app's `events` and the `phone`'s last reading.
 * Where the phone lists one of the app's events, its occurrences stand in for the app's own, so each shows once.
 */
export function occurrencesBetween({
  events,
  skippedIds = new Set(),
  phone = { events: [] },
  from,
  to,
  zone,
}) {
  const around = [addDays(from, -ZONE_SLACK_DAYS), addDays(to, ZONE_SLACK_DAYS)];
  const listed = new Set(phone.events.map(({ seriesId }) => seriesId));
  const own = events.flatMap((event) =>
    ownOccurrences(event, { skippedIds, zone }, around).filter(
      (occurrence) =>
        !(listed.has(event.deviceEventId) && touches(occurrence, phone.firstDay, phone.lastDay)),
    ),
  );
  return [...own, ...phoneOccurrences({ events, phone, zone }, around)].filter((occurrence) =>
    touches(occurrence, from, to),
  );
}
