import { write } from '../store/database';
import { currentLocale } from '../store/preferences';
import { postToast } from '../store/toasts';
import { dropStep, recordStep, useUndoHistory } from '../store/undoHistory';
import { applyChangeSets, undoChangeSets } from './changeSets';

/** Writes the change sets that `plan(db)` resolves to, offers them to Undo as `step`, and resolves to them. */
export async function writeWithUndo(topics, step, plan) {
  const changeSets = await write(topics, async (db) => applyChangeSets(db, await plan(db)));
  recordStep({ ...step, topics, changeSets });
  return changeSets;
}

export async function undoLastStep() {
  const step = useUndoHistory.getState().steps.at(-1);
  const count = await undoChangeSets(step.topics, step.changeSets);
  dropStep(step);
  if (count < step.changeSets.length) postToast({ message: currentLocale().t('common.changedSince') });
}
