// What a person can do to a task, with the feedback that goes with it.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { attempt, reportFailure } from '../../services/failures';
import {
  deleteTask,
  moveLeftoversToToday,
  moveTask,
  toggleTask,
  undoTaskChanges,
} from '../../services/tasks';
import { readMoment } from '../../store/moment';
import { currentLocale } from '../../store/preferences';
import { postToast, useToasts } from '../../store/toasts';

function describe(changes) {
  const { t, format } = currentLocale();
  const count = new Set(changes.map(({ task }) => task.id)).size;
  const { movedTo } = changes[0];
  if (changes.some((change) => change.movedTo !== movedTo)) return t('tasks.changed', { count });
  if (movedTo === null) return t('tasks.deleted', { count });
  return t('tasks.moved', { count, day: format.relativeDay(readMoment().today, movedTo) });
}

function undo(changes) {
  undoTaskChanges(changes).catch((error) => {
    reportFailure(error);
    offerUndo(changes);
  });
}

/** Changes made while Undo is on screen join it, so that one press takes them all back. */
function offerUndo(latest) {
  if (latest.length === 0) return;
  const changes = [...(useToasts.getState().undo?.changes ?? []), ...latest];
  const action = { label: currentLocale().t('common.undo'), onPress: () => undo(changes) };
  postToast({ message: describe(changes), action, changes }, 'undo');
}

/** Resolves to true if the change was saved. */
const withUndo = (saving) =>
  attempt(
    saving.then((changes) => {
      offerUndo(changes);
      return true;
    }),
  );

export const remove = (task) => withUndo(deleteTask(task.id));

export const move = (task, day) => withUndo(moveTask(task.id, day));

export const moveAllToToday = () => withUndo(moveLeftoversToToday(readMoment().today));

export const toggle = (task) =>
  attempt(
    toggleTask(task.id).then(() => {
      // A phone that cannot vibrate has still saved the tick, so this is only logged.
      impactAsync(ImpactFeedbackStyle.Light).catch(console.error);
    }),
  );
