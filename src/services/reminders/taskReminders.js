import { addDays, DAY_MINUTES, LAST_DAY, MINUTE_MS } from '../../utils/days';
import { byId } from '../../utils/records';
import { untouchedOccurrences } from '../../utils/rules/occurrences';
import { LATE_DELIVERY_MS, leadDays, nearestOfSeries, SNOOZE_MINUTES } from '../../utils/rules/reminders';
import { ringIdPrefix, RUN_MINUTES, taskRings } from '../../utils/rules/taskRings';
import { selectRepeats } from '../tasks/range';
import { selectWithSeries } from '../tasks/storedSeries';
import { flipDone } from '../tasks/ticking';
import { TASK_ROWS } from '../tasks/topics';
import { selectNearestRows } from './nearestRows';

const STORED = { columns: 'id, title, date, time, reminderMin, keepsReminding, snoozedUntil', from: 'tasks' };
const BY_OWN_DAY = { ...STORED, where: 'done = 0 AND reminderMin IS NOT NULL', dayColumn: 'date' };
const BY_WARNING_DAY = {
  ...STORED,
  where: `done = 0 AND reminderMin >= ${DAY_MINUTES}`,
  dayColumn: "date(date, -reminderMin || ' minutes')",
};

const holdsFor = (task, reminder) =>
  task !== null && !task.done && reminder.id.startsWith(ringIdPrefix(task));

async function storedCandidates(db, { now, zone, today }) {
  const lists = await Promise.all([
    selectNearestRows(db, BY_OWN_DAY, today),
    selectNearestRows(db, BY_WARNING_DAY, today),
    db.all(
      `SELECT ${STORED.columns} FROM tasks WHERE snoozedUntil > ?`,
      now - LATE_DELIVERY_MS - RUN_MINUTES.at(-1) * MINUTE_MS,
    ),
  ]);
  return [...byId(lists.flat()).values()].flatMap((task) => taskRings(task, zone));
}

async function untouchedCandidates(db, state) {
  const from = addDays(state.today, -1);
  const { parts, touchedIds } = await selectRepeats(db, from, LAST_DAY);
  const ringing = parts.filter(({ reminderMin }) => reminderMin !== null);
  const ringsUpTo = (day) =>
    ringing
      .flatMap((part) => [
        ...untouchedOccurrences(part, touchedIds, from, addDays(day, leadDays(part.reminderMin))),
      ])
      .flatMap((task) => taskRings(task, state.zone));
  return nearestOfSeries(ringsUpTo, state);
}

export const taskReminders = {
  kind: 'task',
  table: 'tasks',
  topics: TASK_ROWS,
  setting: 'notifTasks',

  candidates: async (db, state) => [
    ...(await storedCandidates(db, state)),
    ...(await untouchedCandidates(db, state)),
  ],

  isCurrent: async (db, reminder) => holdsFor((await selectWithSeries(db, reminder.itemId)).task, reminder),

  buttons: {
    async done(db, { itemId }, moment) {
      const { task } = await selectWithSeries(db, itemId);
      if (task?.done === false) await flipDone(db, itemId, moment);
    },

    async snooze(db, reminder, { now }) {
      const { task } = await selectWithSeries(db, reminder.itemId);
      if (!holdsFor(task, reminder)) return;
      await db.putAll('tasks', [{ ...task, snoozedUntil: now + SNOOZE_MINUTES * MINUTE_MS }]);
    },
  },
};
