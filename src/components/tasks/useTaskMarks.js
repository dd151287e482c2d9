import useLocale from '../../hooks/useLocale';
import useNextRing from '../../hooks/useNextRing';
import { taskRings } from '../../utils/rules/taskRings';
import { describeOffset } from '../reminders/describe';

/** A row's small icons, as [{ icon, tone, label }]. There is a bell only while something is still to ring. */
export default function useTaskMarks(task) {
  const { t } = useLocale();
  const { ringsAt, obstacle } = useNextRing('task', (zone) => taskRings(task, zone));
  const bell = () =>
    obstacle
      ? { icon: 'notifications-off-outline', tone: 'warm', label: t('tasks.marks.blocked') }
      : {
          icon: 'notifications-outline',
          tone: 'muted',
          label: describeOffset(task.reminderMin, task.time, t),
        };

  return [
    ringsAt !== null && bell(),
    task.seriesId !== null && { icon: 'repeat', tone: 'muted', label: t('tasks.marks.repeats') },
    task.note !== '' && { icon: 'document-text-outline', tone: 'muted', label: t('tasks.marks.note') },
    task.important && { icon: 'star', tone: 'warm', label: t('tasks.important') },
  ].filter(Boolean);
}
