// Which reminders the phone should hold. A reminder's id names what it is for and never depends on the zone.
import { addDays, DAY_MINUTES, HOUR_MS, MINUTE_MS } from '../days';
import { clockAt, instantAt } from '../zones';

export const REMINDER_OFFSETS = [0, 5, 10, 15, 30, 60, DAY_MINUTES];
export const SNOOZE_MINUTES = 10;

/** iOS holds 64 at most; the rest is room for a test notification. */
export const MAX_PENDING = 60;
/** Without exact alarms Android delivers up to an hour late, and such a reminder is still on its way. */
export const LATE_DELIVERY_MS = HOUR_MS;
/** iOS counts down in whole seconds, so it can ring just ahead of time. */
const EARLY_DELIVERY_MS = 1000;
/** Replacing a reminder this close to its time could lose it or ring it twice. */
const IMMINENT_MS = 5000;

/** "1 day before" keeps the clock time, even across a clock change. */
export function ringInstant(startsAt, minutesBefore, zone) {
  if (minutesBefore !== DAY_MINUTES) return startsAt - minutesBefore * MINUTE_MS;
  const { day, time } = clockAt(startsAt, zone);
  return instantAt(addDays(day, -1), time, zone);
}

const byId = (reminders) => new Map(reminders.map((reminder) => [reminder.id, reminder]));

/** Of the reminders handed to the phone earlier, those that have rung. */
export function findRung({ handedOver, pending, shown, now }) {
  const pendingById = byId(pending);
  const shownById = byId(shown);
  return handedOver.filter(
    ({ id, fireAt }) => shownById.has(id) || (!pendingById.has(id) && fireAt <= now + EARLY_DELIVERY_MS),
  );
}

/** The nearest reminders that have not rung: those ahead, and those the phone is delivering. */
export function planReminders({ candidates, pending, rungIds, now }) {
  const pendingById = byId(pending);
  const isOnItsWay = ({ id, fireAt }) =>
    pendingById.get(id)?.fireAt === fireAt && fireAt > now - LATE_DELIVERY_MS;

  return candidates
    .filter((reminder) => !rungIds.has(reminder.id) && (reminder.fireAt > now || isOnItsWay(reminder)))
    .sort((a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1))
    .slice(0, MAX_PENDING);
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
