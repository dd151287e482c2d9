// A repeating task is a series of parts, each a repeat rule with the details of its occurrences.
// An occurrence is worked out from its part until someone touches it, and from then on is stored as a task.
import { addDays, MONDAY, mondayOf } from '../days';
import { pick } from '../records';
import { searchKey } from '../text';
import { latestRepeat, repeatDays } from './repeat';

/** What the form sets on a task, besides its day and its rule. */
export const DETAILS = ['title', 'note', 'important', 'time', 'reminderMin', 'keepsReminding'];

/** The fields of a rule that set its rhythm. */
export const RHYTHM = ['unit', 'every', 'weekdays', 'monthly', 'afterDone'];

export const UNTOUCHED = { done: false, doneAt: null, snoozedUntil: null, notifId: null };

/** The id holds the day, so a series cannot have two occurrences on one. */
export const occurrenceId = (seriesId, date) => `${seriesId}@${date}`;

/** The series and the day in an occurrence's id; null for the id of a single task. */
export function readOccurrenceId(id) {
  const [seriesId, date] = id.split('@');
  return date ? { seriesId, date } : null;
}

/** A task or a part, with some of its fields changed. */
export function withDetails(row, changes) {
  const changed = { ...row, ...changes };
  return { ...changed, searchText: searchKey(`${changed.title} ${changed.note}`) };
}

const templateOf = (part) => ({
  ...pick(part, [...DETAILS, 'searchText', 'seriesId', 'position']),
  ...UNTOUCHED,
});

export const placedOn = (date, task) => ({ ...task, date, id: occurrenceId(task.seriesId, date) });

export const occurrenceOf = (part, date) => placedOn(date, templateOf(part));

/** A part's occurrences but for the stored or skipped `touchedIds`. "After it is done" has only stored ones. */
export function* untouchedOccurrences(part, touchedIds, from, to) {
  if (part.afterDone) return;
  const template = templateOf(part);
  for (const date of repeatDays(part, from, to)) {
    if (!touchedIds.has(occurrenceId(part.seriesId, date))) yield placedOn(date, template);
  }
}

/** The last occurrence that a series' `parts`, in order, have made due by `day`, as it was before any touch. */
export function latestDue(parts, day) {
  const part = parts.findLast((candidate) => !candidate.afterDone && latestRepeat(candidate, day));
  return part && occurrenceOf(part, latestRepeat(part, day));
}

export const partOn = (date, parts) => parts.findLast(({ startDay }) => startDay <= date) ?? parts[0];

/** The rule of a series as its occurrence on `date` sees it; null if nothing is left of the series. */
export function ruleOn(date, parts) {
  if (parts.length === 0) return null;
  const rule = {
    ...pick(partOn(date, parts), [...RHYTHM, 'anchorDay']),
    startDay: date,
    until: parts.at(-1).until,
  };
  if (rule.weekdays.length !== 1) return rule;
  // A lone weekday is given as the anchor's own, so that it follows a new date.
  return { ...rule, weekdays: '', anchorDay: addDays(mondayOf(rule.anchorDay), rule.weekdays - MONDAY) };
}
