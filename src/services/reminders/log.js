// What was handed to the phone and what has rung. Without it, a reminder would ring again
// when a flight west or a corrected clock puts its time back in the future.
import { write } from '../../store/database';
import { DAY_MS } from '../../utils/days';
import { SLACK_DAYS } from './nearestRows';
import { sourceOf } from './sources';

// Android can replay the tap that launched the app long after, so answers are remembered for a while.
const KEPT_MS = 30 * DAY_MS;

const toEntry = ({ id, kind, itemId, fireAt }, state) => ({ id, kind, itemId, fireAt, state });

export async function selectLog(db, now) {
  const rung = await db.all(
    "SELECT id FROM reminderLog WHERE state IN ('rung', 'answered') AND fireAt > ?",
    now - SLACK_DAYS * DAY_MS,
  );
  return {
    handedOver: await db.all("SELECT * FROM reminderLog WHERE state = 'pending'"),
    rungIds: rung.map(({ id }) => id),
  };
}

const storeNotifIds = (db, kind, reminders) =>
  db.run(
    `UPDATE ${sourceOf(kind).table} AS item SET notifId = (
       SELECT id FROM reminderLog WHERE state = 'pending' AND itemId = item.id ORDER BY fireAt LIMIT 1
     ) WHERE id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(reminders.filter((reminder) => reminder.kind === kind).map(({ itemId }) => itemId)),
  );

/** Brings the log, and each item's `notifId`, in line with what the phone now holds. */
export async function recordPass({ handedOver, rung, held, now }) {
  const loggedAt = new Map(handedOver.map(({ id, fireAt }) => [id, fireAt]));
  const gone = handedOver.filter(({ id }) => !held.has(id));
  const added = [...held.values()].filter(({ id, fireAt }) => loggedAt.get(id) !== fireAt);
  const changed = [...gone, ...added, ...rung];
  if (changed.length === 0) return;

  await write([], async (db) => {
    await db.removeAll(
      'reminderLog',
      gone.map(({ id }) => id),
    );
    await db.putAll('reminderLog', [
      ...added.map((reminder) => toEntry(reminder, 'pending')),
      ...rung.map((reminder) => toEntry(reminder, 'rung')),
    ]);
    await db.run("DELETE FROM reminderLog WHERE state IN ('rung', 'answered') AND fireAt < ?", now - KEPT_MS);
    for (const kind of new Set(changed.map((reminder) => reminder.kind))) {
      await storeNotifIds(db, kind, changed);
    }
  });
}

/** Resolves to false if this reminder has been answered before. */
export async function recordAnswer(db, reminder, now) {
  if ((await db.find('reminderLog', reminder.id))?.state === 'answered') return false;
  const fireAt = Math.max(now, reminder.fireAt);
  await db.putAll('reminderLog', [toEntry({ ...reminder, fireAt }, 'answered')]);
  await storeNotifIds(db, reminder.kind, [reminder]);
  return true;
}
