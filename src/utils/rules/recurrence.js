// An event's `startDay` and `endDay` are in its own zone. An occurrence's `firstDay` and `lastDay` are in the viewer's.
import { addDays, addMonths, dayGap, dayOfMonth, monthGap } from '../days';
import { clockAt, instantAt } from '../zones';

/** Stored events may also be 'custom': repeating by a rule that only the phone's calendar knows. */
export const RECURRENCES = ['none', 'daily', 'weekly', 'monthly'];
export const SHORTEST_PERIOD_DAYS = { daily: 1, weekly: 7, monthly: 28 };

/** Two zones can be two calendar days apart. */
export const ZONE_SLACK_DAYS = 2;

/** The days from `from` to `to` on which an event starts. Each is counted from the first, so none drifts. */
export function repeatDays({ startDay, recurrence, deviceEventId }, from, to) {
  const period = SHORTEST_PERIOD_DAYS[recurrence];
  if (!period) return startDay >= from && startDay <= to ? [startDay] : [];

  const isMonthly = recurrence === 'monthly';
  const nth = (count) => (isMonthly ? addMonths(startDay, count) : addDays(startDay, count * period));
  // A phone's calendar skips a month that is too short, where the app takes its last day.
  const isSkipped = (day) => isMonthly && deviceEventId && dayOfMonth(day) !== dayOfMonth(startDay);

  const days = [];
  let count = Math.max(
    0,
    isMonthly ? monthGap(startDay, from) - 1 : Math.floor(dayGap(startDay, from) / period),
  );
  for (let day = nth(count); day <= to; day = nth(++count)) {
    if (day >= from && !isSkipped(day)) days.push(day);
  }
  return days;
}

/** The days that a stretch of time touches in a zone. One that ends at midnight does not touch the next. */
export const daysTouched = ({ startsAt, endsAt }, zone) => ({
  startDay: clockAt(startsAt, zone).day,
  endDay: clockAt(Math.max(startsAt, endsAt - 1), zone).day,
});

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

function spanOn(event, day) {
  if (day === event.startDay) return event;
  if (event.allDay) {
    return { ...event, startDay: day, endDay: addDays(day, dayGap(event.startDay, event.endDay)) };
  }
  const startsAt = instantAt(day, clockAt(event.startsAt, event.timeZone).time, event.timeZone);
  return { allDay: false, startsAt, endsAt: startsAt + event.endsAt - event.startsAt };
}

function expand(event, from, to, zone) {
  const earliest = addDays(from, -dayGap(event.startDay, event.endDay) - ZONE_SLACK_DAYS);
  return repeatDays(event, earliest, addDays(to, ZONE_SLACK_DAYS)).map((day) => ({
    ...placeInZone(spanOn(event, day), zone),
    key: `${event.id}/${day}`,
    title: event.title,
    eventId: event.id,
    isOnPhone: event.deviceEventId !== null,
  }));
}

/**
 * What takes place from `from` to `to`, among the app's `events` and the `phone`'s last reading.
 * Where the phone lists one of the app's events, its occurrences stand in for the app's own, so each shows once.
 */
export function occurrencesBetween({ events, phone, from, to, zone }) {
  const idsByPhoneId = new Map(events.map((event) => [event.deviceEventId, event.id]));
  const listed = new Set(phone.events.map(({ seriesId }) => seriesId));

  const own = events.flatMap((event) =>
    expand(event, from, to, zone).filter(
      (occurrence) =>
        !(listed.has(event.deviceEventId) && touches(occurrence, phone.firstDay, phone.lastDay)),
    ),
  );
  const fromPhone = phone.events.map((event) => ({
    ...placeInZone(event, zone),
    key: `phone/${event.id}/${event.startsAt ?? event.startDay}`,
    title: event.title,
    eventId: idsByPhoneId.get(event.seriesId) ?? null,
    isOnPhone: true,
  }));
  return [...own, ...fromPhone].filter((occurrence) => touches(occurrence, from, to));
}
