// Moving, skipping, deleting and ending. Each can be undone, and does nothing to a task that is gone.
import { read } from '../../store/database';
import { readMoment } from '../../store/moment';
import { currentLocale } from '../../store/preferences';
import { addDays, earlierOf } from '../../utils/days';
import { occurrenceId, readOccurrenceId } from '../../utils/rules/occurrences';
import { endAfter, move, skip, stop, vacate } from '../../utils/rules/series';
import { withFields } from '../../utils/rules/tasks';
import { edit } from '../changeSets';
import { writeWithUndo } from '../undo';
import { selectMisses, selectOpenSingles } from './leftovers';
import { takePositions } from './positions';
import { selectWithSeries, seriesEdits } from './storedSeries';
import { TASKS } from './topics';

const moveStep = (date) => ({
  message: 'tasks.moved',
  values: { day: currentLocale().format.theDay(readMoment().today, date) },
});

async function planSingleMoves(db, tasks, date) {
  const first = await takePositions(db, tasks.length);
  return tasks.map((task, index) => [
    edit('tasks', task, withFields(task, { date, position: first + index })),
  ]);
}

async function planMove(db, id, date) {
  const { today } = readMoment();
  const { task, series } = await selectWithSeries(db, id, earlierOf(date, today));
  if (!task || task.done || task.date === date) return [];
  if (!series) return planSingleMoves(db, [task], date);
  return [seriesEdits(series, move(series, task, withFields(task, { date }), today))];
}

async function isDoneOn(date, id) {
  const occurrence = readOccurrenceId(id);
  return occurrence && (await read((db) => db.find('tasks', occurrenceId(occurrence.seriesId, date))))?.done;
}

export async function moveTask(id, date) {
  const step = (await isDoneOn(date, id)) ? { message: 'tasks.doneThere' } : moveStep(date);
  return writeWithUndo(TASKS, step, (db) => planMove(db, id, date));
}

export const moveLeftoversTo = (today) =>
  writeWithUndo(TASKS, moveStep(today), async (db) => {
    const changeSets = await planSingleMoves(db, await selectOpenSingles(db, today), today);
    for (const { id } of await selectMisses(db, today)) changeSets.push(...(await planMove(db, id, today)));
    return changeSets;
  });

export const deleteTask = (id) =>
  writeWithUndo(TASKS, { message: 'tasks.deleted', joinsItsKind: true }, async (db) =>
    (await db.findAll('tasks', [id])).map((task) => [edit('tasks', task, null)]),
  );

const seriesAction = (step, editsOf) => (id) =>
  writeWithUndo(TASKS, step, async (db) => {
    const { today } = readMoment();
    const { task, series } = await selectWithSeries(db, id, today);
    return task ? [editsOf(series, task, today)] : [];
  });

// Ending a series stores its last occurrence, and ticking that one must not cost the Undo.
const endingEdits = (series, ended) =>
  seriesEdits(series, ended).map((each) => ({
    ...each,
    isIncidental: each.table === 'tasks' && !each.before,
  }));

export const skipOccurrence = seriesAction(
  { message: 'tasks.skipped', joinsItsKind: true },
  (series, task, today) => seriesEdits(series, skip(series, task, today)),
);

export const stopRepeating = seriesAction({ message: 'tasks.stopped' }, (series, task, today) =>
  endingEdits(series, stop(series, task, today)),
);

export const deleteFromOccurrence = seriesAction({ message: 'tasks.deletedOnward' }, (series, task) =>
  endingEdits(series, endAfter(vacate(series, task), addDays(task.date, -1))),
);
