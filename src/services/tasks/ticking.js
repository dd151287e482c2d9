import { randomUUID } from 'expo-crypto';
import { announce } from '../../store/changes';
import { read, write } from '../../store/database';
import { useMoment } from '../../store/moment';
import { readNow } from '../../utils/clock';
import { readOccurrenceId } from '../../utils/rules/occurrences';
import { countsFromDone, finish, store, vacate, withoutSuccessor } from '../../utils/rules/series';
import { applyChangeSets, edit } from '../changeSets';
import { selectWithSeries, seriesEdits } from './storedSeries';
import { OWN_ROW, TASKS } from './topics';

function occurrenceEdits({ task, series }, { now, zone }) {
  const ticked = { ...task, done: !task.done, doneAt: task.done ? null : now, snoozedUntil: null };
  if (ticked.done) return seriesEdits(series, finish(series, ticked, zone));

  const reopened = countsFromDone(series) ? withoutSuccessor(series, task, zone) : series;
  if (reopened) return seriesEdits(series, store(reopened, ticked));
  // The series has moved on to another open occurrence, so this one becomes a task by itself.
  const single = { ...ticked, id: randomUUID(), seriesId: null };
  return [...seriesEdits(series, vacate(series, task)), edit('tasks', null, single)];
}

/** The one place that ticks or unticks. Resolves to whether it changed no row but the task's own. */
export async function flipDone(db, id, moment) {
  if (!readOccurrenceId(id)) {
    await db.run(
      'UPDATE tasks SET done = NOT done, doneAt = iif(done, NULL, ?), snoozedUntil = NULL WHERE id = ?',
      moment.now,
      id,
    );
    return true;
  }
  const found = await selectWithSeries(db, id, moment.today);
  const edits = found.task ? occurrenceEdits(found, moment) : [];
  await applyChangeSets(db, [edits]);
  return edits.length === 1;
}

/** It flips what is stored, and not what was on screen, so fast taps all count. */
export async function toggleTask(id, date) {
  // Asking the system for its zone is slow, and the screen's is as good.
  const moment = { ...useMoment.getState(), now: readNow() };
  const flip = (db) => flipDone(db, id, moment);
  // One statement is a transaction by itself, which saves two trips to the database's thread.
  const isOwnRow = await (readOccurrenceId(id) ? write([], flip) : read(flip));
  announce(isOwnRow && date >= moment.today ? OWN_ROW : TASKS);
}
