import { usePhoneCalendar } from '../../store/phoneCalendar';
import { addDays, LAST_DAY } from '../../utils/days';
import { eventRings } from '../../utils/rules/eventRings';
import { nearestOfSeries } from '../../utils/rules/reminders';
import { selectRepeating } from '../calendar/weeks';
import { selectNearestRows } from './nearestRows';

// Where the phone's calendar has an alarm at the same moment, it does the reminding.
const rings = ({ reminderMin, hasPhoneAlarm }) => reminderMin !== null && !hasPhoneAlarm;
const SINGLE_EVENTS = {
  columns: '*',
  from: 'events',
  where: "recurrence = 'none' AND reminderMin IS NOT NULL AND NOT hasPhoneAlarm",
  dayColumn: 'startDay',
};

/** The phone's last reading, with only what it lists of these events. */
function readingOf(events) {
  const phone = usePhoneCalendar.getState();
  const ids = new Set(events.map(({ deviceEventId }) => deviceEventId));
  return { ...phone, events: phone.events.filter(({ seriesId }) => ids.has(seriesId)) };
}

/** Until the phone's calendar has been read, what is pending for its events is better than a guess. */
function keepUnread(reminders, events, pending) {
  if (![null, 'failed'].includes(usePhoneCalendar.getState().status)) return reminders;
  const unreadIds = new Set(events.filter(({ deviceEventId }) => deviceEventId).map(({ id }) => id));
  const isUnread = ({ itemId }) => unreadIds.has(itemId);
  return [...reminders.filter((reminder) => !isUnread(reminder)), ...pending.filter(isUnread)];
}

export const eventReminders = {
  kind: 'event',
  table: 'events',
  topics: ['events'],
  setting: 'notifEvents',

  async candidates(db, state) {
    const { today, zone } = state;
    const from = addDays(today, -1);
    const singles = await selectNearestRows(db, SINGLE_EVENTS, today);
    const { repeating, skippedIds } = await selectRepeating(db, from, LAST_DAY);
    const series = repeating.filter(rings);
    const ringsOf = (events, to) =>
      eventRings({ events, skippedIds, phone: readingOf(events), from, to, zone });
    const reminders = [
      ...ringsOf(singles, LAST_DAY),
      ...nearestOfSeries((day) => ringsOf(series, addDays(day, 1)), state),
    ];
    return keepUnread(reminders, [...singles, ...series], state.pending);
  },

  isCurrent: async (db, { itemId }) => (await db.find('events', itemId)) !== null,
};
