// What a save of the event form makes of a series. See eventSeries.js for the terms.
import { addDays, dayGap, earlierOf, LAST_DAY, laterOf } from '../days';
import { clockAt } from '../zones';
import { asOpened, endOn, keepsDays, lastDayOf, mapEvents, skip, skipOf, targetOn } from './eventSeries';
import { timesOn } from './eventTimes';
import { eventDays, hasOwnRule, ruleOf } from './recurrence';
import { firstRepeats, latestRepeat } from './repeat';

// From one 31st to the next.
const LONGEST_WAIT_DAYS = 62;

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

/** The day on which an event starts for the last time, on the clock of `zone`. */
function lastStart(event, zone) {
  const day = latestRepeat(ruleOf(event), event.until);
  if (!day || event.allDay) return day ?? '';
  return clockAt(timesOn(day, event).startsAt, zone).day;
}

/** A series that is moved back starts after the occurrences that stay, so that no day has two. */
function startingAfter(past, event) {
  const last = past.events
    .filter(hasOwnRule)
    .reduce((day, each) => laterOf(day, lastStart(each, event.timeZone)), '');
  if (!hasOwnRule(event) || event.startDay > last) return event;
  const [first] = firstRepeats({ ...ruleOf(event), until: LAST_DAY }, 1, addDays(last, 1));
  return { ...event, ...timesOn(first, event) };
}

/** What stays of a series that goes on from `newDay` in place of `day`. Deleted days between are given up. */
function pastOf(series, day, newDay) {
  const isSkipped = (date) => series.skipped.some((skipped) => skipped.date === date);
  const staysBetween = (event) =>
    eventDays(event, newDay, addDays(day, -1)).some((date) => !hasOwnRule(event) || !isSkipped(date));
  return endOn(series, addDays(series.events.some(staysBetween) ? day : earlierOf(day, newDay), -1));
}

/** The skips after the target. They follow a new weekday or day of the month, and stay in their week or month. */
function laterSkips(series, { event, day }, rest) {
  const endless = (each) => ({ ...each, until: LAST_DAY });
  const oldRule = ruleOf(endless({ ...event, startDay: earlierOf(day, rest.startDay) }));
  const origin = latestRepeat(oldRule, laterOf(day, rest.startDay));
  const follows =
    rest.recurrence === event.recurrence && latestRepeat(oldRule, rest.startDay) !== rest.startDay;
  const moved = (date) => targetOn(addDays(date, dayGap(origin, rest.startDay)), endless(rest)).day;
  const dates = series.skipped.map(({ date }) => date).filter((date) => date > origin);
  return (follows ? dates.map(moved) : dates).filter((date) => date > rest.startDay).sort();
}

/** A phone's series cannot skip a day, so it is cut into stretches that leave out the `dates`. */
function stretchesAround([date, ...later], event, newId) {
  if (!date) return [event];
  if (eventDays(event, date, date).length === 0) return stretchesAround(later, event, newId);
  const [day] = eventDays(event, addDays(date, 1), addDays(date, LONGEST_WAIT_DAYS));
  return [
    ...(event.startDay < date ? [{ ...event, until: addDays(date, -1) }] : []),
    ...(day ? stretchesAround(later, startingAt({ event, day }, `${newId}-${day}`), newId) : []),
  ];
}

/** New days, from the target on. Single events stay. */
function reschedule(series, target, { edits, newId }) {
  const { event, day } = target;
  const { until } = asOpened(series, target);
  const moved = edited({ ...startingAt(target, day === event.startDay ? event.id : newId), until }, edits);
  const past = pastOf(series, day, moved.startDay);
  const rest = startingAfter(past, moved);
  const dates = laterSkips(series, target, moved);
  const singles = series.events.filter(
    ({ recurrence, startDay }) => recurrence === 'none' && startDay >= day,
  );
  return {
    events: [...past.events, ...singles, ...stretchesAround(rest.deviceCalendarId ? dates : [], rest, newId)],
    skipped: [...past.skipped, ...dates.map((date) => skipOf(event.seriesId, date))],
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
    return { ...skip(series, target), events: [...series.events, edited(single, edits)] };
  }
  return (keepsDays(edits, day) ? retouch : reschedule)(series, target, change);
}
