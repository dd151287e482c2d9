import { randomUUID } from 'expo-crypto';
import { defineQuery, write } from '../../store/database';
import { readMoment } from '../../store/moment';
import { readZone } from '../../utils/clock';
import { addDays, laterOf } from '../../utils/days';
import { placedOn, ruleOn, UNTOUCHED, withDetails } from '../../utils/rules/occurrences';
import { firstRepeats } from '../../utils/rules/repeat';
import { countsFromDone, endAfter, holdsDay, relocate, store, vacate } from '../../utils/rules/series';
import { begin, changeDetails, changeRhythm } from '../../utils/rules/seriesChanges';
import { keepsRhythm, scopesOf } from '../../utils/rules/taskDraft';
import { withFields } from '../../utils/rules/tasks';
import { applyChangeSets, edit } from '../changeSets';
import { ExplainedError, InvalidDraftError, NOT_SAVED } from '../failures';
import { parseDraft, parseList } from '../schemas/fields';
import { taskSchema } from '../schemas/task';
import { writeWithUndo } from '../undo';
import { takePositions } from './positions';
import { emptySeries, selectWithSeries, seriesEdits } from './storedSeries';
import { TASKS } from './topics';

/** A task for its form, with the `rule` by which it repeats, or null, and the `silentDays` of its series. */
export const readTask = defineQuery([], async (db, id) => {
  const { task, series } = await selectWithSeries(db, id);
  const silent = series ? [...series.skipped, ...series.stored.filter(({ done }) => done)] : [];
  const rule = task && series && ruleOn(task.date, series.parts);
  return task && { ...task, rule, silentDays: silent.map(({ date }) => date) };
});

// A plan is { edits, saved }, where `saved` is the task to show afterwards.

const edited = (task, { details, date }) => withDetails(withFields(task, { ...details, date }));

const seriesEdit = (form) => ({ ...form, partId: randomUUID(), zone: readZone() });

const firstOf = (seriesId, { details, rule }) =>
  placedOn(firstRepeats(rule, 1)[0] ?? rule.startDay, { ...details, seriesId });

/** A single task, or the start of a new series, in the place of the stored row `before`, if there is one. */
function planFromScratch(before, task, form) {
  if (!form.rule) return { edits: [edit('tasks', before, task)], saved: task };
  const series = emptySeries(randomUUID());
  const edits = seriesEdits(series, begin(series, task, seriesEdit(form)));
  return { edits: before ? [edit('tasks', before, null), ...edits] : edits, saved: firstOf(series.id, form) };
}

const planNew = (form, position) =>
  planFromScratch(null, edited({ ...UNTOUCHED, id: randomUUID(), seriesId: null, position }, form), form);

function planOnlyThis({ task, series }, form) {
  const isMoved = form.date !== task.date;
  if (isMoved && holdsDay(series, form.date)) throw new InvalidDraftError({ date: { key: 'dayHasTask' } });
  const saved = placedOn(form.date, edited(task, form));
  return {
    edits: seriesEdits(series, isMoved ? relocate(series, task, saved) : store(series, saved)),
    saved,
  };
}

function planThisAndLater({ task, series }, form) {
  if (keepsRhythm(form.rule, ruleOn(task.date, series.parts))) {
    return { edits: seriesEdits(series, changeDetails(series, task, seriesEdit(form))), saved: task };
  }
  if (form.rule?.afterDone === countsFromDone(series)) {
    const edits = seriesEdits(series, changeRhythm(series, task, seriesEdit(form)));
    return { edits, saved: firstOf(series.id, form) };
  }
  // A series is of one kind, so this one ends, and the task goes on without it.
  const ended = endAfter(vacate(series, task), addDays(task.date, -1));
  const single = {
    ...(task.done && form.rule ? task : edited(task, form)),
    id: randomUUID(),
    seriesId: null,
  };
  const { edits, saved } = planFromScratch(null, single, form);
  return { edits: [...seriesEdits(series, ended), ...edits], saved };
}

async function planEdit(db, id, form, scope) {
  const found = await selectWithSeries(db, id, form.date);
  const { task, series } = found;
  if (!task) throw new ExplainedError('failures.gone');
  // What is done cannot lie ahead, though a repeat on fixed days may start there.
  const staysBehind = task.done && form.date > laterOf(task.date, readMoment().today);
  if (staysBehind && (scope === 'one' || !form.rule || form.rule.afterDone)) {
    throw new InvalidDraftError({ date: { key: 'doneStays' } });
  }
  if (series) return (scope === 'one' ? planOnlyThis : planThisAndLater)(found, form);
  const date = staysBehind ? task.date : form.date;
  const position = date === task.date ? task.position : await takePositions(db, 1);
  return planFromScratch(task, { ...edited(task, { ...form, date }), position }, form);
}

/**
 * `opened` is the reply of `readTask`, or null for a new task. For an occurrence, `askScope(scopes)` resolves
 * to 'one' or 'later', or to null for no save.
 */
export async function saveTask(draft, opened, askScope) {
  const form = parseDraft(taskSchema(opened?.rule), draft);
  const unasked = form.rule ? 'later' : 'one';
  const scope = opened?.rule ? await askScope(scopesOf(form.rule, opened.rule)) : unasked;
  if (!scope) return NOT_SAVED;

  return write(TASKS, async (db) => {
    const plan = opened
      ? await planEdit(db, opened.id, form, scope)
      : planNew(form, await takePositions(db, 1));
    await applyChangeSets(db, [plan.edits]);
    return plan.saved;
  });
}

/** Adds the tasks of a pasted list, with one Undo, and resolves to the first. */
export async function addTasks(titles, draftOf) {
  const forms = parseList(taskSchema(), titles, draftOf, 'title');
  let plans;
  await writeWithUndo(TASKS, { message: 'tasks.addedMany' }, async (db) => {
    const first = await takePositions(db, forms.length);
    plans = forms.map((form, index) => planNew(form, first + index));
    return plans.map(({ edits }) => edits);
  });
  return plans[0].saved;
}
