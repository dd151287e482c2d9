import { router } from 'expo-router';
import useLocale from '../../hooks/useLocale';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import { moveAllToToday } from './taskActions';
import TaskRow from './TaskRow';

async function moveAllAndLeave() {
  if (await moveAllToToday()) router.dismissAll();
}

export default function Leftovers({ tasks, onEndReached }) {
  const { t } = useLocale();
  const moveAll = (
    <Button icon="today-outline" title={t('tasks.moveAll')} onPress={moveAllAndLeave} className="mb-2" />
  );
  const leave = { label: t('tasks.backToToday'), onPress: () => router.back() };
  return (
    <List
      data={tasks}
      renderItem={({ item }) => <TaskRow task={item} isLeftover />}
      onEndReached={onEndReached}
      header={tasks.length > 0 ? moveAll : null}
      empty={<EmptyState icon="checkmark-done-outline" text={t('tasks.noLeftovers')} action={leave} />}
    />
  );
}
