// Which reminders the phone should hold. A reminder's id names what it is for and never depends on the zone.
import { addDays, DAY_MINUTES, HOUR_MS, MINUTE_MS } from '../days';
import { ascending, byId } from '../records';
import { clockAt, instantAt } from '../zones';

export const REMINDER_OFFSETS = [0, 5, 10, 15, 30, 60, DAY_MINUTES];
export const SNOOZE_MINUTES = 10;

/** The reminder of something that has a day but no time counts back from this one. */
export const UNTIMED_START = '09:00';

/** iOS holds 64 at most; the rest is room for a test, and for the call to open the app. */
export const MAX_PENDING = 60;
/** Without exact alarms Android delivers up to an hour late, and such a reminder is still on its way. */
export const LATE_DELIVERY_MS = HOUR_MS;
/** iOS counts down in whole seconds, so it can ring just ahead of time. */
const EARLY_DELIVERY_MS = 1000;
/** Replacing a reminder this close to its time could lose it or ring it twice. */
const IMMINENT_MS = 5000;

const LOOK_AHEAD_DAYS = [0, 1, 4, 16, 64, 512, 4096, 32_768];

/** "So many days before" keeps the clock time, even across a clock change. */
export function ringInstant(startsAt, minutesBefore, zone) {
  if (minutesBefore < DAY_MINUTES) return startsAt - minutesBefore * MINUTE_MS;
  const { day, time } = clockAt(startsAt, zone);
  return instantAt(addDays(day, -leadDays(minutesBefore)), time, zone);
}

/** How many days before its item's own a reminder can ring. */
export const leadDays = (minutesBefore) => Math.ceil(minutesBefore / DAY_MINUTES);

const ringOrder = ascending(
  ({ fireAt }) => fireAt,
  ({ id }) => id,
);

/** Why no reminder of a kind can ring: 'askable', 'denied', 'switchedOff' or 'muted'. Null when they can. */
export function obstacleTo({ permission, isSwitchedOn, isMuted }) {
  if (permission !== 'granted') return permission;
  if (!isSwitchedOn) return 'switchedOff';
  return isMuted ? 'muted' : null;
}

const willRing = ({ id, fireAt }, { now, rungIds }) => fireAt > now && !rungIds.includes(id);

/** The first of one item's reminders that the plan takes. Bells and forms ask this, and so cannot disagree with it. */
export const nextRing = (reminders, state) =>
  reminders.filter((reminder) => willRing(reminder, state)).sort(ringOrder)[0] ?? null;

/** What has rung although its instant is still ahead rang by a wrong clock, and is owed again. */
export const rangTooSoon = ({ fireAt }, now) => fireAt > now + EARLY_DELIVERY_MS;

/** Of the reminders handed to the phone earlier, those that have rung. */
export function findRung({ handedOver, pending, now }) {
  const pendingById = byId(pending);
  return handedOver.filter((reminder) => !pendingById.has(reminder.id) && !rangTooSoon(reminder, now));
}

/** Unrolls endless series just far enough to overfill the plan. `remindersUpTo(day)` has all that ring by then. */
export function nearestOfSeries(remindersUpTo, state) {
  let reminders;
  for (const days of LOOK_AHEAD_DAYS) {
    reminders = remindersUpTo(addDays(state.today, days));
    const end = instantAt(addDays(state.today, days + 1), '00:00', state.zone);
    if (reminders.filter((next) => next.fireAt < end && willRing(next, state)).length > MAX_PENDING) break;
  }
  return reminders;
}

/** The reminders that have not rung, nearest first: those ahead, and those that the phone is delivering. */
export function waitingReminders({ candidates, pending, rungIds, now }) {
  const pendingById = byId(pending);
  const isOnItsWay = ({ id, fireAt }) =>
    pendingById.get(id)?.fireAt === fireAt &&
    willRing({ id, fireAt }, { now: now - LATE_DELIVERY_MS, rungIds });

  return candidates.filter((next) => willRing(next, { now, rungIds }) || isOnItsWay(next)).sort(ringOrder);
}

/** What to cancel and schedule so that the phone holds the plan. */
export function reminderChanges({ plan, pending, now }) {
  const planById = byId(plan);
  const isRight = (held) => {
    const wanted = planById.get(held.id);
    if (wanted?.fireAt !== held.fireAt) return false;
    return held.fireAt <= now + IMMINENT_MS || (wanted.title === held.title && wanted.body === held.body);
  };
  const kept = byId(pending.filter(isRight));

  return {
    toCancel: pending.filter(({ id }) => !kept.has(id)),
    toSchedule: plan.filter(({ id }) => !kept.has(id)),
  };
}
