import { MINUTE_MS } from '../../utils/days';
import { LATE_DELIVERY_MS, ringInstant, SNOOZE_MINUTES } from '../../utils/rules/reminders';
import { instantAt } from '../../utils/zones';
import { selectNearestRows } from './nearestRows';

const COLUMNS = 'id, title, date, time, reminderMin, snoozedUntil';

const idPrefix = (task) => `task/${task.id}/${task.date}T${task.time}/`;

const reminderFor = (task, variant, fireAt) => ({
  id: idPrefix(task) + variant,
  itemId: task.id,
  title: task.title,
  day: task.date,
  time: task.time,
  fireAt,
});

async function isCurrent(db, reminder) {
  const task = await db.find('tasks', reminder.itemId);
  return task !== null && !task.done && reminder.id.startsWith(idPrefix(task));
}

export const taskReminders = {
  kind: 'task',
  table: 'tasks',
  topics: ['tasks'],
  setting: 'notifTasks',
  isCurrent,

  async candidates(db, { now, zone, today }) {
    const timed = await selectNearestRows(
      db,
      { columns: COLUMNS, from: 'tasks', where: 'done = 0 AND reminderMin IS NOT NULL', dayColumn: 'date' },
      today,
    );
    const snoozed = await db.all(
      `SELECT ${COLUMNS} FROM tasks WHERE snoozedUntil > ?`,
      now - LATE_DELIVERY_MS,
    );
    return [
      ...timed.map((task) => {
        const startsAt = instantAt(task.date, task.time, zone);
        return reminderFor(task, task.reminderMin, ringInstant(startsAt, task.reminderMin, zone));
      }),
      ...snoozed.map((task) => reminderFor(task, `snoozed-${task.snoozedUntil}`, task.snoozedUntil)),
    ];
  },

  buttons: {
    done: (db, { itemId }, now) =>
      db.run(
        'UPDATE tasks SET done = 1, doneAt = ?, snoozedUntil = NULL WHERE id = ? AND done = 0',
        now,
        itemId,
      ),

    async snooze(db, reminder, now) {
      if (!(await isCurrent(db, reminder))) return;
      await db.update('tasks', reminder.itemId, { snoozedUntil: now + SNOOZE_MINUTES * MINUTE_MS });
    },
  },
};
