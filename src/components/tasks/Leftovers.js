import { router } from 'expo-router';
import { useState } from 'react';
import useLocale from '../../hooks/useLocale';
import usePagedQuery from '../../hooks/usePagedQuery';
import useToday from '../../hooks/useToday';
import { readLeftovers } from '../../services/tasks';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import Loaded from '../common/Loaded';
import { moveAllToToday, toggle } from './taskActions';
import TaskRow from './TaskRow';

async function moveAllAndLeave() {
  if ((await moveAllToToday()) && router.canDismiss()) router.dismissAll();
}

export default function Leftovers() {
  const { t } = useLocale();
  // A row ticked here stays until the review is left, so nothing jumps and a slip can be unticked.
  const [tickedIds, setTickedIds] = useState([]);
  const result = usePagedQuery(readLeftovers, { today: useToday(), tickedIds });

  function keepAndToggle(task) {
    setTickedIds((ids) => (ids.includes(task.id) ? ids : [...ids, task.id]));
    toggle(task);
  }

  const moveAll = (
    <Button
      icon="today-outline"
      title={t('tasks.moveAll')}
      disabled={result.data?.rows.every((task) => task.done)}
      onPress={moveAllAndLeave}
      className="mb-2"
    />
  );
  const leave = { label: t('tasks.backToToday'), onPress: () => router.back() };
  return (
    <Loaded result={result}>
      {({ rows }) => (
        <List
          data={rows}
          renderItem={({ item }) => <TaskRow task={item} isLeftover onToggle={keepAndToggle} />}
          onEndReached={result.loadMore}
          header={rows.length > 0 ? moveAll : null}
          empty={<EmptyState icon="checkmark-done-outline" text={t('tasks.noLeftovers')} action={leave} />}
        />
      )}
    </Loaded>
  );
}
