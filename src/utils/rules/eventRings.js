import { byId } from '../records';
import { clockAt, instantAt } from '../zones';
import { occurrencesBetween } from './recurrence';
import { ringInstant, UNTIMED_START } from './reminders';

/** The reminders of the app's events, which all have an offset. It takes what `occurrencesBetween` takes. */
export function eventRings(range) {
  const { zone } = range;
  const events = byId(range.events);
  return occurrencesBetween(range).map(({ eventId, title, allDay, firstDay, startsAt }) => {
    const { reminderMin } = events.get(eventId);
    return {
      id: `event/${eventId}/${allDay ? firstDay : startsAt}/${reminderMin}`,
      itemId: eventId,
      title,
      day: firstDay,
      time: allDay ? null : clockAt(startsAt, zone).time,
      fireAt: ringInstant(allDay ? instantAt(firstDay, UNTIMED_START, zone) : startsAt, reminderMin, zone),
    };
  });
}
