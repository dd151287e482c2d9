// One pass: work out the plan from the database, compare it with what the phone holds, apply the difference.
import { read } from '../../store/database';
import { readMoment } from '../../store/moment';
import { currentLocale } from '../../store/preferences';
import { useReminderStatus } from '../../store/reminderStatus';
import { findRung, MAX_PENDING, planReminders, reminderChanges } from '../../utils/rules/reminders';
import { capitalize } from '../../utils/text';
import { clockAt } from '../../utils/zones';
import { Notifier } from '../device/notifier';
import { selectProfile } from '../profile';
import { recordPass, selectLog } from './log';
import { sourceOf, SOURCES } from './sources';

// The test notification has no item, and is left alone.
const isForItem = (reminder) => Boolean(reminder.itemId);

async function selectCandidates(db, context) {
  const profile = await selectProfile(db);
  const candidates = [];
  for (const source of SOURCES.filter(({ setting }) => profile[setting])) {
    for (const reminder of await source.candidates(db, { ...context, profile })) {
      candidates.push({ ...reminder, kind: source.kind });
    }
  }
  return candidates;
}

async function selectOutdated(db, shown) {
  const outdated = [];
  for (const reminder of shown) {
    if (!(await sourceOf(reminder.kind).isCurrent(db, reminder))) outdated.push(reminder);
  }
  return outdated;
}

/** Worded from the day on which it rings, so that "tomorrow" is true when it is read. */
function withBody({ time, ...reminder }, zone) {
  if (reminder.body) return reminder;
  const { t, format } = currentLocale();
  const day = format.relativeDay(clockAt(reminder.fireAt, zone).day, reminder.day);
  return { ...reminder, body: capitalize(time ? t('days.at', { day, time: format.time(time) }) : day) };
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
  await tryEach(toSchedule.slice(0, Math.max(0, MAX_PENDING - held.size)), async (reminder) => {
    if (await Notifier.schedule(reminder)) held.set(reminder.id, reminder);
  });
  return { held, failures };
}

export async function runPass() {
  const permission = await Notifier.permission();
  useReminderStatus.setState({ permission });
  const pending = (await Notifier.pending()).filter(isForItem);
  const shown = (await Notifier.shown()).filter(isForItem);

  // Read after the phone's lists, so that whatever rang meanwhile already lies in the past.
  const moment = readMoment();
  const { now, zone } = moment;
  const { log, candidates, toDismiss } = await read(async (db) => ({
    log: await selectLog(db, now),
    candidates: permission === 'granted' ? await selectCandidates(db, { ...moment, pending }) : [],
    toDismiss: await selectOutdated(db, shown),
  }));

  const rung = findRung({ handedOver: log.handedOver, pending, shown, now });
  const rungIds = new Set([...log.rungIds, ...[...rung, ...shown].map(({ id }) => id)]);
  const plan = planReminders({ candidates, pending, rungIds, now }).map((next) => withBody(next, zone));

  const { held, failures } = await applyChanges({
    pending,
    toDismiss,
    ...reminderChanges({ plan, pending, now }),
  });
  await recordPass({ handedOver: log.handedOver, rung, held, now });
  useReminderStatus.setState({ next: plan.find(({ id }) => held.has(id)) ?? null });
  if (failures.length > 0) throw failures[0];
}
