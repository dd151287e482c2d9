// Every moment at which a task rings.
import { DAY_MINUTES, MINUTE_MS } from '../days';
import { instantAt } from '../zones';
import { REMINDER_OFFSETS, ringInstant, UNTIMED_START } from './reminders';

export const TIMED_OFFSETS = [...REMINDER_OFFSETS, 2 * DAY_MINUTES, 7 * DAY_MINUTES];
const UNTIMED_OFFSETS = TIMED_OFFSETS.filter((minutes) => minutes % DAY_MINUTES === 0);

/** "Keep reminding" rings this many minutes after the task's time. */
export const RUN_MINUTES = [15, 30, 45, 60];

export const offsetsFor = (time) => (time ? TIMED_OFFSETS : UNTIMED_OFFSETS);

/** A time brings a reminder, unless one was `chosen`. A choice that needs a time waits while there is none. */
export function reminderFor(time, chosen) {
  if (chosen === undefined) return time ? 0 : null;
  return offsetsFor(time).includes(chosen) ? chosen : null;
}

/** A reminder holds for as long as its id starts with this. */
export const ringIdPrefix = ({ id, date, time }) => `task/${id}/${date}T${time ?? ''}/`;

function namedInstants({ date, time, reminderMin, keepsReminding, snoozedUntil }, zone) {
  const startsAt = instantAt(date, time ?? UNTIMED_START, zone);
  const onTheDay = [0, startsAt];
  const snooze = [`snoozed-${snoozedUntil}`, snoozedUntil];
  const [runName, runStart] = snoozedUntil > startsAt ? snooze : onTheDay;
  return [
    [reminderMin, ringInstant(startsAt, reminderMin, zone)],
    ...(reminderMin >= DAY_MINUTES ? [onTheDay] : []),
    ...(snoozedUntil ? [snooze] : []),
    ...(keepsReminding ? RUN_MINUTES : []).map((minutes) => [
      `${runName}+${minutes}`,
      runStart + minutes * MINUTE_MS,
    ]),
  ];
}

export function taskRings(task, zone) {
  if (task.done || task.reminderMin === null) return [];
  return namedInstants(task, zone).map(([name, fireAt]) => ({
    id: ringIdPrefix(task) + name,
    itemId: task.id,
    title: task.title,
    day: task.date,
    time: task.time,
    fireAt,
  }));
}
