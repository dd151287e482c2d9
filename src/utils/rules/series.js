// What each action makes of a series: { id, parts, stored, skipped }. See occurrences.js for the terms.
import { addDays, LAST_DAY, laterOf } from '../days';
import { agreeOn, pick } from '../records';
import { clockAt } from '../zones';
import { DETAILS, latestDue, occurrenceOf, partOn, placedOn, withDetails } from './occurrences';
import { onePeriodAfter } from './repeat';

const hasDay = (rows, day) => rows.some(({ date }) => date === day);
export const withoutDay = (rows, day) => rows.filter(({ date }) => date !== day);

export const countsFromDone = (series) => series.parts.some(({ afterDone }) => afterDone);

export const holdsDay = (series, day) => hasDay(series.stored, day);

/** Whether the rule puts an occurrence on `day`, be it skipped or not. */
export const isDue = (series, day) => latestDue(series.parts, day)?.date === day;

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
export function openingFrom(series, day) {
  return holdsDay(series, day)
    ? openingFrom(series, addDays(day, 1))
    : occurrenceOf(series.parts.at(-1), day);
}

const openingAfter = (series, day) => openingFrom(series, onePeriodAfter(day, series.parts.at(-1)));

const successorOf = (series, { doneAt }, zone) => openingAfter(series, clockAt(doneAt, zone).day);

export function withOpening(series, opening) {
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

export const hasOwnNote = (series, { date, note }) =>
  note !== '' && note !== partOn(date, series.parts)?.note;

/** Puts `task` on a day with no stored occurrence. Going back to a day that it left uncovers the one that it hid. */
export function relocate(series, task, moved) {
  const isVacated = isDue(series, moved.date) && hasDay(series.skipped, moved.date);
  const goesBack = isVacated && moved.date < task.date && holdsDay(series, task.date);
  const left = goesBack ? { ...series, stored: withoutDay(series.stored, task.date) } : vacate(series, task);
  return withLastStored(store(left, placedOn(moved.date, moved)));
}

/** A day keeps its own occurrence, unless that is untouched and `task` is not. A note is never lost. */
export function move(series, task, moved, today) {
  const there = series.stored.find(({ date }) => date === moved.date);
  if (!there) {
    const keepsOwn =
      isDue(series, moved.date) && !hasDay(series.skipped, moved.date) && !holdsDay(series, task.date);
    return relocate(series, task, keepsOwn ? latestDue(series.parts, moved.date) : moved);
  }
  const skipped = skip(series, task, today);
  if (!hasOwnNote(series, task) || there.note === task.note) return skipped;
  return store(skipped, withDetails(there, { note: `${there.note}\n${task.note}`.trim() }));
}

/** A last occurrence is always stored, so that finding a missed one never means reading the ended series. */
export function withLastStored(series) {
  const until = series.parts.at(-1)?.until;
  const last = until !== LAST_DAY && latestDue(series.parts, until);
  return last && !hasDay([...series.stored, ...series.skipped], last.date) ? store(series, last) : series;
}

export const cutAfter = (series, day) => ({
  ...series,
  parts: series.parts
    .filter(({ startDay, afterDone }) => afterDone || startDay <= day)
    .map((part) => (part.until > day ? { ...part, until: day } : part)),
  stored: series.stored.filter(({ date, done }) => done || date <= day),
});

export const endAfter = (series, day) => withLastStored(cutAfter(series, day));

/** All up to today stays, or all before an occurrence ahead. A series that has not begun keeps that one. */
export function stop(series, task, today) {
  const isTickedOff = countsFromDone(series) && task.done;
  const end = isTickedOff ? today : laterOf(today, addDays(task.date, -1));
  const hasBegun = countsFromDone(series) ? series.parts[0].startDay <= end : latestDue(series.parts, end);
  return endAfter(series, hasBegun || isTickedOff ? end : laterOf(end, task.date));
}
