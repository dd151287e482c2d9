import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { addDays, isDay, isTime, LAST_DAY } from '../../utils/days';
import { eventRings } from '../../utils/rules/eventRings';
import { newEvent } from '../../utils/rules/eventSeries';
import { fromClockTimes } from '../../utils/rules/eventTimes';
import { ruleOf } from '../../utils/rules/recurrence';
import { REMINDER_OFFSETS } from '../../utils/rules/reminders';
import { firstRepeats } from '../../utils/rules/repeat';
import ReminderField from '../reminders/ReminderField';

// Today's and tomorrow's reminders may both have passed.
const ENOUGH_OCCURRENCES = 3;

function nearestRings(draft, id, today, zone) {
  const { allDay, startDate, startTime, until } = draft;
  if (draft.reminderMin === null || !isDay(startDate) || !(allDay || isTime(startTime))) return [];
  const times = fromClockTimes({ ...draft, endDate: startDate, endTime: startTime }, zone);
  const event = newEvent(id, { ...draft, times, until: isDay(until) ? until : LAST_DAY });
  const to = firstRepeats(ruleOf(event), ENOUGH_OCCURRENCES, today).at(-1) ?? today;
  return eventRings({ events: [event], from: addDays(today, -1), to, zone });
}

export default function EventReminderField({ form, opened }) {
  const { t } = useLocale();
  const today = useToday();
  const { draft } = form;
  return (
    <ReminderField
      kind="event"
      offsets={REMINDER_OFFSETS}
      hasTime={!draft.allDay}
      remindersIn={(zone) => nearestRings(draft, opened?.id, today, zone)}
      silence={draft.recurrence === 'custom' ? t('calendar.ringsEachTime') : undefined}
      {...form.field('reminderMin')}
    />
  );
}
