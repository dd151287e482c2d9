// What a save of the task form makes of a series. An edit is the form's { details, rule }, with a new `partId`.
import { addDays, earlierOf } from '../days';
import { agreeOn, pick } from '../records';
import { DETAILS, partOn, placedOn, ruleOn, withDetails } from './occurrences';
import { latestRepeat } from './repeat';
import {
  countsFromDone,
  cutAfter,
  endAfter,
  finish,
  hasOwnNote,
  isDue,
  openingFrom,
  store,
  withLastStored,
  withOpening,
  withoutDay,
} from './series';
import { reminderFor } from './taskRings';
import { withFields } from './tasks';

function withEnd(series, until) {
  const last = series.parts.at(-1);
  if (until === last.until) return series;
  if (until < last.until) return endAfter(series, until);
  return withLastStored({ ...series, parts: [...series.parts.slice(0, -1), { ...last, until }] });
}

/** Adds a part that repeats `task` by `rule`. A task that is done stays as the occurrence of its own day. */
export function begin(series, task, { details, rule, partId, zone }) {
  const part = withDetails({ id: partId, seriesId: series.id, position: task.position, ...rule }, details);
  const begun = { ...series, parts: [...series.parts, part] };
  if (task.done) {
    return withLastStored(finish(begun, placedOn(task.date, { ...task, seriesId: series.id }), zone));
  }
  return rule.afterDone ? withOpening(begun, openingFrom(begun, rule.startDay)) : withLastStored(begun);
}

/** Gives what a save makes of a later row: what the form changed or, if nothing, what `task` has of its own. */
function laterChange(series, task, { details, rule }) {
  const before = ruleOn(task.date, series.parts);
  const isUnedited = before && agreeOn(DETAILS, task, details) && agreeOn(Object.keys(before), before, rule);
  const origin = isUnedited ? partOn(task.date, series.parts) : task;
  const changes = pick(
    details,
    DETAILS.filter((key) => origin[key] !== details[key]),
  );
  return (row) => {
    // A first time without its reminder would be silent.
    const reminder = !row.time && changes.time && pick(details, ['reminderMin', 'keepsReminding']);
    const changed = withDetails(row, { ...reminder, ...changes });
    return { ...changed, reminderMin: reminderFor(changed.time, changed.reminderMin) };
  };
}

/** Like `laterChange`, for a stored occurrence. Another day's own note is kept. */
function occurrenceChange(series, task, edit) {
  const change = laterChange(series, task, edit);
  return (row) => {
    const ownNote = row.id !== task.id && hasOwnNote(series, row) && pick(row, ['note']);
    return withFields(row, withDetails(change(row), ownNote));
  };
}

/** "After it is done" starts anew, and its open occurrence passes on its own note. */
function restart(series, task, edit) {
  const open = series.stored.find(({ done }) => !done);
  const begun = begin(
    { ...series, parts: [], stored: series.stored.filter((row) => row !== open) },
    task,
    edit,
  );
  const next = begun.stored.find(({ done }) => !done);
  const keepsNote = open && next && task.done && hasOwnNote(series, open);
  return keepsNote ? store(begun, withDetails(next, pick(open, ['note']))) : begun;
}

/** "This and later ones" with a new day or rhythm. Skips stay, and so do single changes but on days that it leaves. */
export function changeRhythm(series, task, edit) {
  const { rule } = edit;
  const skipped = withoutDay(series.skipped, rule.startDay);
  if (countsFromDone(series)) return restart({ ...series, skipped }, task, edit);

  const past = cutAfter(series, addDays(earlierOf(task.date, rule.startDay), -1));
  const isLeft = (day) => isDue(series, day) && latestRepeat(rule, day) !== day;
  const kept = series.stored
    .filter((row) => !past.stored.includes(row) && row.date !== task.date && row.date <= rule.until)
    .filter((row) => !isLeft(row.date) || hasOwnNote(series, row))
    .map(occurrenceChange(series, task, edit));
  return begin({ ...past, stored: [...past.stored, ...kept], skipped }, task, edit);
}

/** "This and later ones" in the same rhythm: skips, moves and what was set on single occurrences stay. */
export function changeDetails(series, task, edit) {
  const { rule, partId, zone } = edit;
  const change = laterChange(series, task, edit);
  const changeOccurrence = occurrenceChange(series, task, edit);
  const isLater = (day) => countsFromDone(series) || day >= task.date;

  function changePart(part) {
    if (isLater(part.startDay)) return change(part);
    if (!isLater(part.until) || agreeOn(DETAILS, part, change(part))) return part;
    return [{ ...part, until: addDays(task.date, -1) }, change({ ...part, id: partId, startDay: task.date })];
  }

  const parts = series.parts.flatMap(changePart);
  const stored = series.stored.map((row) => (!row.done && isLater(row.date) ? changeOccurrence(row) : row));
  const changed = withEnd({ ...series, parts, stored }, rule.until);
  return task.done && rule.until > series.parts.at(-1).until ? finish(changed, task, zone) : changed;
}
