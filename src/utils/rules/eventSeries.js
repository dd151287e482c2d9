// Changes to a series of events: { events, skipped }. Its `events` share a `seriesId`: the stretches that
// "This and later ones" has cut it into, and the single events that "Only this one" has taken out.
// A change is aimed at a target, { event, day }: one of those events, and the day of one of its occurrences.
import { addDays, dayGap, LAST_DAY, laterOf } from '../days';
import { ascending } from '../records';
import { timesOn } from './eventTimes';
import { occurrenceId } from './occurrences';
import { hasOwnRule, ruleOf } from './recurrence';
import { firstRepeats, latestRepeat } from './repeat';

export const NO_SERIES = { events: [], skipped: [] };

export const newEvent = (id, { times, ...fields }) => ({
  ...fields,
  ...times,
  id,
  seriesId: id,
  anchorDay: times.startDay,
  deviceEventId: null,
  notifId: null,
});

/** The phone may have moved an occurrence off its rule, so this takes the rule's nearest day. */
export function targetOn(day, event) {
  const rule = ruleOf(event);
  const around = [...firstRepeats(rule, 1, day), latestRepeat(rule, day) ?? event.startDay];
  return { event, day: around.sort(ascending((near) => Math.abs(dayGap(day, near))))[0] };
}

const lastDayOf = ({ events }) =>
  events.filter(hasOwnRule).reduce((last, { until }) => laterOf(last, until), '');

/** One occurrence as its form shows it. */
export const asOpened = (series, { event, day }) => ({
  ...event,
  ...timesOn(day, event),
  until: hasOwnRule(event) ? lastDayOf(series) : LAST_DAY,
  isFirst: series.events.every(({ startDay }) => startDay >= day),
});

const keepsKind = (edits) => !('recurrence' in edits || 'deviceCalendarId' in edits);

const keepsDays = (edits, day) => keepsKind(edits) && (edits.times?.startDay ?? day) === day;

/** How far `edits`, or a deletion, can reach. The library cannot change one occurrence on both platforms. */
export function scopesOf(opened, edits = {}) {
  if (opened.recurrence === 'none') return [];
  if (edits.times?.startDay > (edits.until ?? opened.until)) return ['one'];
  if (!opened.deviceEventId) return keepsKind(edits) && !edits.until ? ['one', 'later'] : ['later'];
  if (opened.isFirst || !hasOwnRule(opened)) return ['all'];
  return keepsDays(edits, opened.startDay) && !edits.until ? ['later', 'all'] : ['later'];
}

const mapEvents = (series, change) => ({ ...series, events: series.events.flatMap(change) });

const withEvent = (series, event) => ({ ...series, events: [...series.events, event] });

const skipOf = (seriesId, date) => ({ id: occurrenceId(seriesId, date), seriesId, date });

const skip = (series, { event, day }) => ({
  ...series,
  skipped: [...series.skipped, skipOf(event.seriesId, day)],
});

const endOn = (series, until) => ({
  events: series.events
    .filter(({ startDay }) => startDay <= until)
    .map((event) => (hasOwnRule(event) && event.until > until ? { ...event, until } : event)),
  skipped: series.skipped.filter(({ date }) => date <= until),
});

function runUntil(series, until) {
  const last = lastDayOf(series);
  if (until < last) return endOn(series, until);
  return mapEvents(series, (event) =>
    hasOwnRule(event) && event.until === last ? { ...event, until } : event,
  );
}

const startingAt = ({ event, day }, id) => ({ ...event, ...timesOn(day, event), id, notifId: null });

const splitAt = (series, target, id) =>
  mapEvents(series, (event) =>
    event === target.event && target.day > event.startDay
      ? [{ ...event, until: addDays(target.day, -1) }, startingAt(target, id)]
      : event,
  );

/** A change that leaves every occurrence on its day, and so keeps the skipped ones skipped. */
function retouch(series, target, { scope, edits: { times, until, ...details }, newId }) {
  const ended = until ? runUntil(series, until) : series;
  if (!times && Object.keys(details).length === 0) return ended;

  const change = (event) => ({ ...event, ...details, ...(times && timesOn(event.startDay, times)) });
  if (scope === 'all') return mapEvents(ended, change);
  const event = ended.events.find(({ id }) => id === target.event.id);
  return mapEvents(splitAt(ended, { ...target, event }, newId), (each) =>
    each.startDay >= target.day ? change(each) : each,
  );
}

function edited(event, { times, ...fields }) {
  return { ...event, ...fields, ...times, anchorDay: (times ?? event).startDay };
}

/** A series that is moved back starts after the occurrences that stay, so that no day has two. */
function startingAfter(past, event) {
  const last = past.events
    .filter(hasOwnRule)
    .reduce((day, each) => laterOf(day, latestRepeat(ruleOf(each), each.until) ?? day), '');
  if (!hasOwnRule(event) || event.startDay > last) return event;
  const [first] = firstRepeats({ ...ruleOf(event), until: LAST_DAY }, 1, addDays(last, 1));
  return { ...event, ...timesOn(first, event) };
}

/** New days, from the target on. Single events stay, and skips move along unless the phone takes the series. */
function reschedule(series, target, { edits, newId }) {
  const { event, day } = target;
  const past = endOn(series, addDays(day, -1));
  const { until } = asOpened(series, target);
  const rest = edited({ ...startingAt(target, day === event.startDay ? event.id : newId), until }, edits);
  const isShifted = !edits.recurrence && rest.recurrence !== 'daily';
  const moved = (date) =>
    isShifted ? targetOn(addDays(date, dayGap(day, rest.startDay)), { ...rest, until: LAST_DAY }).day : date;
  const skipped = rest.deviceCalendarId
    ? []
    : series.skipped.filter(({ date }) => date > day).map(({ date }) => moved(date));
  const singles = series.events.filter(
    ({ recurrence, startDay }) => recurrence === 'none' && startDay >= day,
  );
  return {
    events: [...past.events, ...singles, startingAfter(past, rest)],
    skipped: [
      ...past.skipped,
      ...skipped.filter((date) => date > rest.startDay).map((date) => skipOf(event.seriesId, date)),
    ],
  };
}

/** `change` is { scope, edits, newId }: `edits` come from `editsOf`, and `newId` is for an event that it adds. */
export function editSeries(series, target, change) {
  const { scope, edits, newId } = change;
  const { event, day } = target;
  if (event.recurrence === 'none') {
    const seriesId = edits.recurrence ? newId : event.seriesId;
    return mapEvents(series, (each) => (each === event ? edited({ ...event, seriesId }, edits) : each));
  }
  if (scope === 'one') {
    const single = { ...startingAt(target, newId), recurrence: 'none', until: LAST_DAY };
    return withEvent(skip(series, target), edited(single, edits));
  }
  return (keepsDays(edits, day) ? retouch : reschedule)(series, target, change);
}

export function deleteFromSeries(series, target, scope) {
  if (target.event.recurrence === 'none') {
    return mapEvents(series, (each) => (each === target.event ? [] : each));
  }
  if (scope === 'all') return NO_SERIES;
  return scope === 'one' ? skip(series, target) : endOn(series, addDays(target.day, -1));
}
