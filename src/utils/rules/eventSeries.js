// A series of events is { events, skipped }. Its `events` share a `seriesId`: the stretches that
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

export const lastDayOf = ({ events }) =>
  events.filter(hasOwnRule).reduce((last, { until }) => laterOf(last, until), '');

/** One occurrence as its form shows it. */
export const asOpened = (series, { event, day }) => ({
  ...event,
  ...timesOn(day, event),
  until: hasOwnRule(event) ? lastDayOf(series) : LAST_DAY,
  isFirst: series.events.every(({ startDay }) => startDay >= day),
});

const keepsKind = (edits) => !('recurrence' in edits || 'deviceCalendarId' in edits);

export const keepsDays = (edits, day) => keepsKind(edits) && (edits.times?.startDay ?? day) === day;

/** How far `edits`, or a deletion, can reach. The library cannot change one occurrence on both platforms. */
export function scopesOf(opened, edits = {}) {
  if (opened.recurrence === 'none') return [];
  if (edits.times?.startDay > (edits.until ?? opened.until)) return ['one'];
  if (!opened.deviceEventId) return keepsKind(edits) && !edits.until ? ['one', 'later'] : ['later'];
  if (opened.isFirst || !hasOwnRule(opened)) return ['all'];
  return keepsDays(edits, opened.startDay) && !edits.until ? ['later', 'all'] : ['later'];
}

export const mapEvents = (series, change) => ({ ...series, events: series.events.flatMap(change) });

export const skipOf = (seriesId, date) => ({ id: occurrenceId(seriesId, date), seriesId, date });

export const skip = (series, { event, day }) => ({
  ...series,
  skipped: [...series.skipped, skipOf(event.seriesId, day)],
});

export const endOn = (series, until) => ({
  events: series.events
    .filter(({ startDay }) => startDay <= until)
    .map((event) => (hasOwnRule(event) && event.until > until ? { ...event, until } : event)),
  skipped: series.skipped.filter(({ date }) => date <= until),
});

export function deleteFromSeries(series, target, scope) {
  if (target.event.recurrence === 'none') {
    return mapEvents(series, (each) => (each === target.event ? [] : each));
  }
  if (scope === 'all') return NO_SERIES;
  return scope === 'one' ? skip(series, target) : endOn(series, addDays(target.day, -1));
}
