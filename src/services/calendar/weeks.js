import { defineQuery } from '../../store/database';
import { usePhoneCalendar } from '../../store/phoneCalendar';
import { addDays, sundayOf, weekFrom } from '../../utils/days';
import { SHORTEST_PERIOD_DAYS } from '../../utils/rules/eventTimes';
import { occurrencesBetween, ZONE_SLACK_DAYS } from '../../utils/rules/recurrence';
import { layOutDay } from '../../utils/rules/weekLayout';

/** The repeating events that may have an occurrence between two days, and the ids of those skipped. */
export async function selectRepeating(db, from, to) {
  // An occurrence lasts at most one period, so none that starts earlier reaches `from`.
  const range = [addDays(from, -SHORTEST_PERIOD_DAYS.monthly), to];
  const [repeating, skipped] = await Promise.all([
    db.all("SELECT * FROM events WHERE recurrence <> 'none' AND until >= ? AND startDay <= ?", ...range),
    db.all('SELECT id FROM skippedDays WHERE date BETWEEN ? AND ?', ...range),
  ]);
  return { repeating, skippedIds: new Set(skipped.map(({ id }) => id)) };
}

export async function selectOccurrences(db, from, to, zone) {
  const around = [addDays(from, -ZONE_SLACK_DAYS), addDays(to, ZONE_SLACK_DAYS)];
  const [singles, { repeating, skippedIds }] = await Promise.all([
    db.all("SELECT * FROM events WHERE recurrence = 'none' AND endDay >= ? AND startDay <= ?", ...around),
    selectRepeating(db, ...around),
  ]);
  const phone = usePhoneCalendar.getState();
  return occurrencesBetween({ events: [...singles, ...repeating], skippedIds, phone, from, to, zone });
}

export const readCalendarWeek = defineQuery(['events'], async (db, monday, { zone }) => {
  const occurrences = await selectOccurrences(db, monday, sundayOf(monday), zone);
  return { monday, days: weekFrom(monday).map((day) => layOutDay(day, occurrences, zone)) };
});
