import { router } from 'expo-router';
import useHeldRows from '../../hooks/useHeldRows';
import useLocale from '../../hooks/useLocale';
import usePagedQuery from '../../hooks/usePagedQuery';
import useToday from '../../hooks/useToday';
import { attempt } from '../../services/failures';
import { readLeftovers } from '../../services/tasks/leftovers';
import { moveLeftoversTo } from '../../services/tasks/moving';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Loaded from '../common/Loaded';
import { move } from './taskActions';
import TasksByDay from './TasksByDay';
import useTickedIds from './useTickedIds';

export default function Leftovers() {
  const { t } = useLocale();
  const today = useToday();
  const [tickedIds, onToggle] = useTickedIds();
  const result = usePagedQuery(readLeftovers, { today, tickedIds });
  const [rows, holdRows] = useHeldRows(result.data?.rows);

  function moveOne(task) {
    holdRows();
    move(task, today);
  }

  async function moveAllAndLeave() {
    if ((await attempt(moveLeftoversTo(today))) && router.canDismiss()) router.dismissAll();
  }

  const moveAll = (
    <Button
      icon="today-outline"
      title={t('tasks.moveAll')}
      disabled={rows?.every((task) => task.done)}
      onPress={moveAllAndLeave}
    />
  );
  const leave = { label: t('tasks.backToToday'), onPress: () => router.back() };
  return (
    <Loaded result={result}>
      {() => (
        <TasksByDay
          tasks={rows}
          onToggle={onToggle}
          onMoveToToday={moveOne}
          onEndReached={result.loadMore}
          header={rows.length > 0 ? moveAll : null}
          empty={<EmptyState icon="checkmark-done-outline" text={t('tasks.noLeftovers')} action={leave} />}
        />
      )}
    </Loaded>
  );
}
