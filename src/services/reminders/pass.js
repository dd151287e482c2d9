// One pass: work out the plan from the database, compare it with what the phone holds, apply the difference.
import { read } from '../../store/database';
import { readMoment } from '../../store/moment';
import { publishReminderStatus } from '../../store/reminderStatus';
import {
  MAX_PENDING,
  obstacleTo,
  rangTooSoon,
  reminderChanges,
  waitingReminders,
} from '../../utils/rules/reminders';
import { Notifier } from '../device/notifier';
import { readProfile } from '../profile';
import { readLog, recordPass } from './log';
import { sourceOf, SOURCES } from './sources';
import { appNotification, TEST_ID, withBody } from './wording';

const TOP_UP_DELAY_MS = 10_000;

const isForItem = ({ itemId }) => Boolean(itemId);
const isPlanned = ({ id }) => id !== TEST_ID;

async function readObstacles(profile) {
  const permission = await Notifier.permission();
  const mutedKinds = await Notifier.mutedKinds();
  const obstacles = Object.fromEntries(
    SOURCES.map(({ kind, setting }) => [
      kind,
      obstacleTo({ permission, isSwitchedOn: profile[setting], isMuted: mutedKinds.includes(kind) }),
    ]),
  );
  publishReminderStatus({ permission, obstacles });
  return obstacles;
}

// Each source takes a turn of its own, so that a tick never waits for all three.
async function readCandidates(state, known) {
  const lists = [];
  for (const { kind, candidates } of SOURCES) {
    if (!known.has(kind)) known.set(kind, await read((db) => candidates(db, state)));
    lists.push(known.get(kind).map((reminder) => ({ ...reminder, kind })));
  }
  return lists.flat();
}

async function readOutdated(shown, now) {
  const outdated = [];
  for (const reminder of shown) {
    const mayHold = isForItem(reminder) && !rangTooSoon(reminder, now);
    if (!mayHold || !(await read((db) => sourceOf(reminder.kind).isCurrent(db, reminder)))) {
      outdated.push(reminder);
    }
  }
  return outdated;
}

/** The nearest reminders and, when more are waiting, a last notification that asks to open the app. */
function planFrom(waiting, zone) {
  const plan = waiting.slice(0, MAX_PENDING).map((reminder) => withBody(reminder, zone));
  if (waiting.length <= MAX_PENDING) return plan;
  return [...plan, appNotification('topUp', plan.at(-1).fireAt + TOP_UP_DELAY_MS)];
}

/** Tries every change even when some fail, and returns what the phone then holds. */
async function applyChanges({ pending, toCancel, toSchedule, toDismiss }) {
  const held = new Map(pending.map((reminder) => [reminder.id, reminder]));
  const failures = [];
  const tryEach = (reminders, change) =>
    Promise.all(reminders.map((reminder) => change(reminder).catch((error) => failures.push(error))));

  await tryEach(toCancel, async ({ id }) => {
    await Notifier.cancel(id);
    held.delete(id);
  });
  await tryEach(toDismiss, ({ id }) => Notifier.dismiss(id));
  // A failed cancellation still takes a place, and going over the limit can silence every reminder on iOS.
  await tryEach(toSchedule.slice(0, Math.max(0, MAX_PENDING + 1 - held.size)), async (reminder) => {
    if (await Notifier.schedule(reminder)) held.set(reminder.id, reminder);
  });
  return { held, failures };
}

/** `known` holds, by kind, the candidates that no change has outdated since an earlier pass. */
export async function runPass(known = new Map()) {
  const profile = await readProfile();
  const obstacles = await readObstacles(profile);
  const pending = (await Notifier.pending()).filter(isPlanned);
  const shown = (await Notifier.shown()).filter(isPlanned);

  // Read after the phone's lists, so that whatever rang meanwhile already lies in the past.
  const moment = readMoment();
  const { now, zone } = moment;
  const log = await readLog({ pending, shown, now });
  const { rungIds } = log;
  const candidates = await readCandidates({ ...moment, profile, pending, rungIds }, known);
  const waiting = waitingReminders({ candidates, pending, rungIds, now });
  const plan = planFrom(
    waiting.filter(({ kind }) => !obstacles[kind]),
    zone,
  );

  const { held, failures } = await applyChanges({
    pending,
    toDismiss: await readOutdated(shown, now),
    ...reminderChanges({ plan, pending, now }),
  });
  publishReminderStatus({
    rungIds,
    blockedKinds: [...new Set(waiting.map(({ kind }) => kind))].filter((kind) => obstacles[kind]),
    next: plan.find(({ id }) => held.has(id)) ?? null,
  });
  await recordPass(log, [...held.values()].filter(isForItem), now);
  if (failures.length > 0) throw failures[0];
}
