// What a person can do to a task, with the feedback that goes with it.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { attempt } from '../../services/failures';
import { deleteFromOccurrence, deleteTask, moveTask, skipOccurrence } from '../../services/tasks/moving';
import { toggleTask } from '../../services/tasks/ticking';
import askScope from '../common/askScope';

// A phone that cannot vibrate has still saved the tick, so this is only logged.
const vibrate = () => impactAsync(ImpactFeedbackStyle.Light).catch(console.error);

export const toggle = (task) => attempt(toggleTask(task.id, task.date).then(vibrate));

export const move = (task, day) => attempt(moveTask(task.id, day));

/** Deletes a single task, or skips an occurrence. Resolves to true if that was saved. */
export const takeOffDay = async ({ id, seriesId }) =>
  Boolean(await attempt(seriesId ? skipOccurrence(id) : deleteTask(id)));

export async function remove(task) {
  const scope = task.seriesId ? await askScope('delete', task.title, ['one', 'later']) : 'one';
  if (scope === 'one') await takeOffDay(task);
  if (scope === 'later') await attempt(deleteFromOccurrence(task.id));
}
