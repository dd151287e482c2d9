import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { addDays, isDay, isTime, laterOf } from '../../utils/days';
import { placedOn, UNTOUCHED } from '../../utils/rules/occurrences';
import { firstRepeats } from '../../utils/rules/repeat';
import { keepsRhythm, ruleFrom } from '../../utils/rules/taskDraft';
import { offsetsFor, taskRings } from '../../utils/rules/taskRings';
import { withFields } from '../../utils/rules/tasks';
import ReminderField from '../reminders/ReminderField';

/** The task as it will be saved or, if it repeats, enough of its occurrences to hold the next reminder. */
function nearestTasks({ date, time, reminderMin, keepsReminding, repeat }, opened, today) {
  if (!isDay(date)) return [];
  const task = withFields(opened ?? UNTOUCHED, {
    date,
    time: isTime(time) ? time : null,
    reminderMin,
    keepsReminding,
  });
  if (!repeat || repeat.afterDone) return [task];

  const rule = ruleFrom(date, repeat, opened?.rule);
  const occursOnDate = keepsRhythm(rule, opened?.rule) || firstRepeats(rule, 1)[0] === date;
  const silentDays = opened?.silentDays ?? [];
  const later = firstRepeats(rule, 2 + silentDays.length, laterOf(today, addDays(date, 1))).filter(
    (day) => !silentDays.includes(day),
  );
  return [...(occursOnDate ? [task] : []), ...later.map((day) => placedOn(day, { ...task, ...UNTOUCHED }))];
}

export default function TaskReminderField({ task, opened, onChange }) {
  const { t } = useLocale();
  const tasks = nearestTasks(task, opened, useToday());
  return (
    <ReminderField
      kind="task"
      offsets={offsetsFor(task.time)}
      hasTime={task.time !== ''}
      remindersIn={(zone) => tasks.flatMap((each) => taskRings(each, zone))}
      silence={opened?.done ? t('tasks.doneIsSilent') : undefined}
      value={task.reminderMin}
      onChange={onChange}
    />
  );
}
