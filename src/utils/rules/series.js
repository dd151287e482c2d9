// What each action makes of a series: { id, parts, stored, skipped }. See occurrences.js for the terms.
import { addDays, earlierOf, LAST_DAY, laterOf } from '../days';
import { agreeOn, pick } from '../records';
import { clockAt } from '../zones';
import { DETAILS, latestDue, occurrenceOf, partOn, placedOn, ruleOn, withDetails } from './occurrences';
import { latestRepeat, onePeriodAfter } from './repeat';
import { reminderFor } from './taskRings';

const hasDay = (rows, day) => rows.some(({ date }) => date === day);
const withoutDay = (rows, day) => rows.filter(({ date }) => date !== day);

export const countsFromDone = (series) => series.parts.some(({ afterDone }) => afterDone);

export const holdsDay = (series, day) => hasDay(series.stored, day);

export const store = (series, task) => ({
  ...series,
  stored: [...withoutDay(series.stored, task.date), task],
});

/** Takes an occurrence off its day, and keeps the rule from putting another there. */
export const vacate = (series, task) => ({
  ...series,
  stored: withoutDay(series.stored, task.date),
  skipped: [...withoutDay(series.skipped, task.date), pick(task, ['id', 'seriesId', 'date'])],
});

/** An "after it is done" occurrence, on the first day from `day` that does not hold a done one. */
function openingFrom(series, day) {
  return holdsDay(series, day)
    ? openingFrom(series, addDays(day, 1))
    : occurrenceOf(series.parts.at(-1), day);
}

const openingAfter = (series, day) => openingFrom(series, onePeriodAfter(day, series.parts.at(-1)));

const successorOf = (series, { doneAt }, zone) => openingAfter(series, clockAt(doneAt, zone).day);

function withOpening(series, opening) {
  const isWanted = opening.date <= series.parts.at(-1).until && series.stored.every(({ done }) => done);
  return isWanted ? store(series, opening) : series;
}

/** Stores an occurrence that is done. "After it is done" then gets its next one. */
export function finish(series, doneTask, zone) {
  const finished = store(series, doneTask);
  return countsFromDone(series) ? withOpening(finished, successorOf(finished, doneTask, zone)) : finished;
}

/** The series without the occurrence that `doneTask` brought about; null if that one was touched or is gone. */
export function withoutSuccessor(series, doneTask, zone) {
  const open = series.stored.find(({ done }) => !done);
  const rest = { ...series, stored: series.stored.filter((task) => task !== open) };
  const isUntouched =
    open && agreeOn([...DETAILS, 'date', 'snoozedUntil'], open, successorOf(rest, doneTask, zone));
  return isUntouched ? rest : null;
}

export function skip(series, task, today) {
  const vacated = vacate(series, task);
  if (task.done || !countsFromDone(series)) return vacated;
  return withOpening(vacated, openingAfter(vacated, laterOf(task.date, today)));
}

const hasOwnNote = (series, { date, note }) => note !== '' && note !== partOn(date, series.parts)?.note;

/** `moved` takes the place of an untouched occurrence on its new day. To a touched one it leaves its own note. */
export function move(series, task, moved, today) {
  const there = series.stored.find(({ date }) => date === moved.date);
  if (!there) return store(vacate(series, task), placedOn(moved.date, moved));
  const skipped = skip(series, task, today);
  if (!hasOwnNote(series, task) || there.note === task.note) return skipped;
  return store(skipped, withDetails(there, { note: `${there.note}\n${task.note}`.trim() }));
}

/** A last occurrence is always stored, so that finding a missed one never means reading the ended series. */
function withLastStored(series) {
  const until = series.parts.at(-1)?.until;
  const last = until !== LAST_DAY && latestDue(series.parts, until);
  return last && !hasDay([...series.stored, ...series.skipped], last.date) ? store(series, last) : series;
}

const cutAfter = (series, day) => ({
  ...series,
  parts: series.parts
    .filter(({ startDay, afterDone }) => afterDone || startDay <= day)
    .map((part) => (part.until > day ? { ...part, until: day } : part)),
  stored: series.stored.filter(({ date, done }) => done || date <= day),
});

export const endAfter = (series, day) => withLastStored(cutAfter(series, day));

/** All up to today stays, or all before an occurrence ahead. A series that has not begun keeps that one. */
export function stop(series, task, today) {
  const end = laterOf(today, addDays(task.date, -1));
  const hasBegun = countsFromDone(series) ? series.parts[0].startDay <= end : latestDue(series.parts, end);
  return endAfter(series, hasBegun ? end : laterOf(end, task.date));
}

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

/** What a save does to a later row: what was changed in the form or, if nothing was, what `task` has of its own. */
function laterChange(series, task, { details, rule }) {
  const keysUnlike = (origin) => DETAILS.filter((key) => origin[key] !== details[key]);
  const before = ruleOn(task.date, series.parts);
  const isUnedited = before && agreeOn(DETAILS, task, details) && agreeOn(Object.keys(before), before, rule);
  const changes = pick(details, keysUnlike(isUnedited ? partOn(task.date, series.parts) : task));
  return (row) => {
    const changed = withDetails(row, changes);
    return { ...changed, reminderMin: reminderFor(changed.time, changed.reminderMin) };
  };
}

/** "This and later ones" with a new day or rhythm. Skips stay, and so do single changes but on days that it leaves. */
export function changeRhythm(series, task, edit) {
  const { rule } = edit;
  const skipped = withoutDay(series.skipped, rule.startDay);
  if (countsFromDone(series)) {
    return begin(
      { ...series, parts: [], stored: series.stored.filter(({ done }) => done), skipped },
      task,
      edit,
    );
  }
  const past = cutAfter(series, addDays(earlierOf(task.date, rule.startDay), -1));
  const isLeft = (day) => latestDue(series.parts, day)?.date === day && latestRepeat(rule, day) !== day;
  const kept = series.stored
    .filter((row) => !past.stored.includes(row) && row.date !== task.date && row.date <= rule.until)
    .filter((row) => !isLeft(row.date) || hasOwnNote(series, row))
    .map(laterChange(series, task, edit));
  return begin({ ...past, stored: [...past.stored, ...kept], skipped }, task, edit);
}

/** "This and later ones" in the same rhythm: skips, moves and what was set on single occurrences stay. */
export function changeDetails(series, task, edit) {
  const { rule, partId, zone } = edit;
  const change = laterChange(series, task, edit);
  const isLater = (day) => countsFromDone(series) || day >= task.date;

  function changePart(part) {
    if (isLater(part.startDay)) return change(part);
    if (!isLater(part.until) || agreeOn(DETAILS, part, change(part))) return part;
    return [{ ...part, until: addDays(task.date, -1) }, change({ ...part, id: partId, startDay: task.date })];
  }

  const parts = series.parts.flatMap(changePart);
  const stored = series.stored.map((row) => (!row.done && isLater(row.date) ? change(row) : row));
  const changed = withEnd({ ...series, parts, stored }, rule.until);
  return task.done && rule.until > series.parts.at(-1).until ? finish(changed, task, zone) : changed;
}
