import { randomUUID } from 'expo-crypto';
import { announce } from '../../store/changes';
import { write } from '../../store/database';
import { readMoment } from '../../store/moment';
import { countsFromDone, finish, store, vacate, withoutSuccessor } from '../../utils/rules/series';
import { applyChangeSets, edit } from '../changeSets';
import { selectWithSeries, seriesEdits } from './storedSeries';
import { OWN_ROW, TASKS } from './topics';

function tickEdits({ task, series }, { now, zone }) {
  const ticked = { ...task, done: !task.done, doneAt: task.done ? null : now, snoozedUntil: null };
  if (!series) return [edit('tasks', task, ticked)];
  if (ticked.done) return seriesEdits(series, finish(series, ticked, zone));

  const reopened = countsFromDone(series) ? withoutSuccessor(series, task, zone) : series;
  if (reopened) return seriesEdits(series, store(reopened, ticked));
  // The series has moved on to another open occurrence, so this one becomes a task by itself.
  const single = { ...ticked, id: randomUUID(), seriesId: null };
  return [...seriesEdits(series, vacate(series, task)), edit('tasks', null, single)];
}

/** The one place that ticks or unticks: `found` is a reply of `selectWithSeries`. Resolves to its edits. */
export async function flipDone(db, found, moment) {
  const [edits] = await applyChangeSets(db, [tickEdits(found, moment)]);
  return edits;
}

/** It flips what is stored, and not what was on screen, so fast taps all count. */
export async function toggleTask(id) {
  const moment = readMoment();
  const edits = await write([], async (db) => {
    const found = await selectWithSeries(db, id, moment.today);
    return found.task ? flipDone(db, found, moment) : [];
  });
  announce(edits.length === 1 && edits[0].after.date >= moment.today ? OWN_ROW : TASKS);
}
