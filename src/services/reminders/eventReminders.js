import { usePhoneCalendar } from '../../store/phoneCalendar';
import { addDays } from '../../utils/days';
import { ALL_DAY_START } from '../../utils/rules/eventTimes';
import { occurrencesBetween } from '../../utils/rules/recurrence';
import { MAX_PENDING, ringInstant } from '../../utils/rules/reminders';
import { clockAt, instantAt } from '../../utils/zones';
import { selectNearestRows, SLACK_DAYS } from './nearestRows';

// Where the phone's calendar has an alarm at the same moment, it does the reminding.
const RINGS = 'reminderMin IS NOT NULL AND NOT hasPhoneAlarm';
const SINGLE_EVENTS = {
  columns: '*',
  from: 'events',
  where: `recurrence = 'none' AND ${RINGS}`,
  dayColumn: 'startDay',
};
const LAST_DAY = '2999-12-31';
// The longest reaches sixty occurrences even of a monthly event on the 31st.
const LOOK_AHEAD_DAYS = [20, 80, 500, 4000];

function remindersUntil(to, events, { today, zone }) {
  const offsets = new Map(events.map(({ id, reminderMin }) => [id, reminderMin]));
  const phone = usePhoneCalendar.getState();
  return occurrencesBetween({ events, phone, from: addDays(today, -1), to, zone })
    .filter(({ eventId }) => eventId !== null)
    .map(({ eventId, title, allDay, firstDay, startsAt }) => ({
      id: `event/${eventId}/${allDay ? firstDay : startsAt}/${offsets.get(eventId)}`,
      itemId: eventId,
      title,
      day: firstDay,
      time: allDay ? null : clockAt(startsAt, zone).time,
      fireAt: ringInstant(
        allDay ? instantAt(firstDay, ALL_DAY_START, zone) : startsAt,
        offsets.get(eventId),
        zone,
      ),
    }));
}

/** Series never end, so they are unrolled only as far as it takes to fill the plan. */
function nearestOfSeries(series, moment) {
  if (series.length === 0) return [];
  let reminders;
  for (const days of LOOK_AHEAD_DAYS) {
    // Near either end of the range a reminder may be past, or have a nearer one just outside.
    const [first, last] = [SLACK_DAYS, days].map((count) => addDays(moment.today, count));
    reminders = remindersUntil(addDays(last, SLACK_DAYS), series, moment);
    const fillsPlan = reminders.filter(({ day }) => day >= first && day <= last).length >= MAX_PENDING;
    if (fillsPlan) break;
  }
  return reminders;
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

  async candidates(db, { pending, ...moment }) {
    const singles = await selectNearestRows(db, SINGLE_EVENTS, moment.today);
    const series = await db.all(`SELECT * FROM events WHERE recurrence <> 'none' AND ${RINGS}`);
    const reminders = [...remindersUntil(LAST_DAY, singles, moment), ...nearestOfSeries(series, moment)];
    return keepUnread(reminders, [...singles, ...series], pending);
  },

  isCurrent: async (db, { itemId }) => (await db.find('events', itemId)) !== null,
};
