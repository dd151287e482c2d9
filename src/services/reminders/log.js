// What was handed to the phone and what has rung. Without it, a reminder would ring again
// when a flight west puts its clock time back in the future.
import { read, write } from '../../store/database';
import { DAY_MS } from '../../utils/days';
import { byId } from '../../utils/records';
import { findRung, rangTooSoon } from '../../utils/rules/reminders';
import { SLACK_DAYS } from './nearestRows';
import { sourceOf } from './sources';

// Android can replay the tap that launched the app long after, so answers are remembered for a while.
const KEPT_MS = 30 * DAY_MS;

const toEntry = ({ id, kind, itemId, fireAt }, state) => ({ id, kind, itemId, fireAt, state });

/** The log, set against what the phone holds and shows. `owed` entries were taken as rung by a wrong clock. */
export async function readLog({ pending, shown, now }) {
  const [handedOver, earlier] = await read((db) =>
    Promise.all([
      db.all("SELECT * FROM reminderLog WHERE state = 'pending'"),
      db.all(
        "SELECT * FROM reminderLog WHERE state IN ('rung', 'answered') AND fireAt > ?",
        now - SLACK_DAYS * DAY_MS,
      ),
    ]),
  );
  const rung = findRung({ handedOver, pending, now });
  const trulyRung = [...earlier, ...rung, ...shown].filter((entry) => !rangTooSoon(entry, now));
  return {
    handedOver,
    rung,
    owed: earlier.filter((entry) => rangTooSoon(entry, now)),
    rungIds: [...byId(trulyRung).keys()],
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
export async function recordPass({ handedOver, rung, owed }, held, now) {
  const [loggedById, heldById] = [handedOver, held].map(byId);
  const gone = [...owed, ...handedOver.filter(({ id }) => !heldById.has(id))];
  const added = held.filter(({ id, fireAt }) => loggedById.get(id)?.fireAt !== fireAt);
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
  // The answer to an old reminder must outlast the next clean-up too.
  const fireAt = Math.max(now - SLACK_DAYS * DAY_MS, reminder.fireAt);
  await db.putAll('reminderLog', [toEntry({ ...reminder, fireAt }, 'answered')]);
  await storeNotifIds(db, reminder.kind, [reminder]);
  return true;
}
