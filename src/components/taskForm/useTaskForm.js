import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { addTasks, saveTask } from '../../services/tasks/saving';
import { useMoment } from '../../store/moment';
import { pick } from '../../utils/records';
import { DETAILS, RHYTHM } from '../../utils/rules/occurrences';
import { completeDraft } from '../../utils/rules/taskDraft';
import { reminderFor } from '../../utils/rules/taskRings';
import { listItems } from '../../utils/text';
import askScope from '../common/askScope';

export const BLANK_TASK = { title: '', note: '', important: false, keepsReminding: false, readsTitle: true };

const toDraft = (task) => ({
  ...pick(task, [...DETAILS, 'date']),
  time: task.time ?? '',
  // A reminder that is only the default comes and goes with the time.
  reminderMin: task.reminderMin === reminderFor(task.time) ? undefined : task.reminderMin,
  repeat: task.rule && pick(task.rule, [...RHYTHM, 'until']),
  readsTitle: false,
});

/** The `form`, the `task` that it will save, and the `titles` of a pasted list, which each make such a task. */
export default function useTaskForm(opened, day) {
  const { language, format } = useLocale();
  const { today, time } = useMoment();
  const context = { language, isDayFirst: format.isDayFirst(), today, time, day };

  function outcomeOf(draft) {
    const titles = draft.readsTitle ? listItems(draft.title) : null;
    return {
      task: completeDraft(titles ? { ...draft, readsTitle: false } : draft, context),
      titles,
      taskOfLine: (title) => completeDraft({ ...draft, title }, context),
    };
  }

  function save(draft) {
    const { task, titles, taskOfLine } = outcomeOf(draft);
    if (titles) return addTasks(titles, taskOfLine);
    return saveTask(task, opened, (scopes) => askScope('save', opened.title, scopes));
  }

  const form = useForm(opened ? toDraft(opened) : BLANK_TASK, save);
  return { form, ...outcomeOf(form.draft) };
}
