import { defineQuery, write } from '../store/database';
import { readNow } from '../utils/clock';
import { mondayOf, sundayOf, weekFrom } from '../utils/days';
import { parseDraft } from './schemas/fields';
import { taskSchema } from './schemas/task';

const ROW_COLUMNS = 'id, title, date, time, reminderMin, done';
const DISPLAY_ORDER = 'date, time IS NULL, time, position';

/** For each day of the week, how many tasks it has and how many are done. */
export async function selectWeekProgress(db, monday) {
  const counts = await db.all(
    `SELECT date, count(*) AS total, sum(done) AS doneCount FROM tasks WHERE date BETWEEN ? AND ? GROUP BY date`,
    monday,
    sundayOf(monday),
  );
  return weekFrom(monday).map(
    (date) => counts.find((count) => count.date === date) ?? { date, total: 0, doneCount: 0 },
  );
}

// The streak is every day with tasks since the last unfinished one; today counts only once it is finished.
const selectHistory = (db, today) =>
  db.first(
    `SELECT
       (SELECT count(*) FROM tasks WHERE done = 0 AND date < ?1) AS leftoverCount,
       (SELECT count(DISTINCT date) FROM tasks
         WHERE date <= ?1 AND date > coalesce((SELECT max(date) FROM tasks WHERE done = 0 AND date < ?1), ''))
       - EXISTS (SELECT 1 FROM tasks WHERE done = 0 AND date = ?1) AS streak`,
    today,
  );

export const readDay = defineQuery(['tasks'], async (db, day, today) => {
  // This runs after every tick, so the three go to the database's thread together.
  const [tasks, week, history] = await Promise.all([
    db.all(`SELECT ${ROW_COLUMNS} FROM tasks WHERE date = ? ORDER BY ${DISPLAY_ORDER}`, day),
    selectWeekProgress(db, mondayOf(day)),
    selectHistory(db, today),
  ]);
  return { day, tasks, week, ...history };
});

const LEFTOVERS = `SELECT * FROM tasks WHERE done = 0 AND date < ?1 ORDER BY ${DISPLAY_ORDER}`;

/** Unfinished tasks from before today, with those of `tickedIds` kept in their place once they are done. */
export const readLeftovers = defineQuery(['tasks'], async (db, { today, tickedIds }, limit) => ({
  rows: await db.all(
    `SELECT ${ROW_COLUMNS} FROM (
       SELECT * FROM (${LEFTOVERS} LIMIT ?3)
       UNION ALL
       SELECT tasks.* FROM json_each(?2) CROSS JOIN tasks ON tasks.id = value WHERE done = 1 AND date < ?1
     ) ORDER BY ${DISPLAY_ORDER}`,
    today,
    JSON.stringify(tickedIds),
    limit,
  ),
}));

export const readTask = defineQuery([], (db, id) => db.find('tasks', id));

/** Positions are never reused, so a task brought back by Undo finds its own place free. */
async function takePositions(db, count) {
  const { lastTaskPosition } = await db.first(
    'UPDATE profile SET lastTaskPosition = lastTaskPosition + ? RETURNING lastTaskPosition',
    count,
  );
  return lastTaskPosition - count + 1;
}

export async function saveTask(draft, id) {
  const task = parseDraft(taskSchema, draft);
  return write(['tasks'], async (db) => {
    const before = id ? await db.find('tasks', id) : null;
    const staysOnDay = before?.date === task.date;
    const keepsReminder = staysOnDay && before.time === task.time && before.reminderMin === task.reminderMin;
    const savedId = await db.save('tasks', id, {
      ...task,
      position: staysOnDay ? before.position : await takePositions(db, 1),
      snoozedUntil: keepsReminder ? before.snoozedUntil : null,
    });
    return { ...task, id: savedId };
  });
}

/** Resolves to whether the task is now done. SQL flips the stored value, so fast taps all count. */
export const toggleTask = (id) =>
  write(['tasks'], async (db) => {
    const task = await db.first(
      'UPDATE tasks SET done = NOT done, doneAt = iif(done, NULL, ?), snoozedUntil = NULL WHERE id = ? RETURNING done',
      readNow(),
      id,
    );
    return task?.done;
  });

// Deleting and moving resolve to a list of changes, { task, movedTo }, which `undoTaskChanges` takes back.

export const deleteTask = (id) =>
  write(['tasks'], async (db) => {
    const tasks = await db.all('DELETE FROM tasks WHERE id = ? RETURNING *', id);
    return tasks.map((task) => ({ task, movedTo: null }));
  });

async function moveToEndOfDay(db, tasks, date) {
  const first = await takePositions(db, tasks.length);
  const moved = tasks.map((task, index) => ({ ...task, date, position: first + index, snoozedUntil: null }));
  await db.putAll('tasks', moved);
  return tasks.map((task) => ({ task, movedTo: date }));
}

export const moveTask = (id, date) =>
  write(['tasks'], async (db) =>
    moveToEndOfDay(db, await db.all('SELECT * FROM tasks WHERE id = ?', id), date),
  );

export const moveLeftoversToToday = (today) =>
  write(['tasks'], async (db) => moveToEndOfDay(db, await db.all(LEFTOVERS, today), today));

/** Takes changes back, last first. What was edited or ticked since a move stays as it now is. */
export const undoTaskChanges = (changes) =>
  write(['tasks'], async (db) => {
    const ids = JSON.stringify(changes.map(({ task }) => task.id));
    const stored = await db.all('SELECT * FROM tasks WHERE id IN (SELECT value FROM json_each(?))', ids);
    const tasks = new Map(stored.map((task) => [task.id, task]));

    for (const { task, movedTo } of changes.toReversed()) {
      const current = tasks.get(task.id);
      if (movedTo === null) {
        tasks.set(task.id, { ...task, notifId: null });
      } else if (current?.date === movedTo) {
        const keepsReminder = !current.done && current.time === task.time && current.reminderMin !== null;
        const snoozedUntil = keepsReminder ? task.snoozedUntil : null;
        tasks.set(task.id, { ...current, date: task.date, position: task.position, snoozedUntil });
      }
    }
    await db.putAll('tasks', [...tasks.values()]);
  });
