import { router } from 'expo-router';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import Notice from '../common/Notice';
import DayStepper from './DayStepper';
import DaySummary from './DaySummary';
import TaskRow from './TaskRow';
import useRevealedTask from './useRevealedTask';

/** Everything here is drawn from one reply of `readDay`, so a date and its tasks always belong together. */
export default function DayTasks({ day, tasks, week, streak, leftoverCount, onStep, onChoose, onAdd }) {
  const { t } = useLocale();
  const today = useToday();
  const { revealedId, listProps } = useRevealedTask(tasks);

  const header = (
    <View className="gap-2">
      <DaySummary progress={week.find(({ date }) => date === day)} tasks={tasks} streak={streak} />
      <DayStepper day={day} week={week} onStep={onStep} onChoose={onChoose} />
      {day === today && leftoverCount > 0 && (
        <Notice
          icon="time-outline"
          text={t('tasks.leftovers', { count: leftoverCount })}
          action={{ label: t('tasks.review'), onPress: () => router.navigate('/task/review') }}
        />
      )}
    </View>
  );
  const firstTask = { label: t('tasks.addFirst'), onPress: onAdd };

  return (
    <List
      {...listProps}
      data={tasks}
      renderItem={({ item }) => <TaskRow task={item} isHighlighted={item.id === revealedId} />}
      header={header}
      empty={<EmptyState icon="sunny-outline" text={t('tasks.empty')} action={firstTask} />}
    />
  );
}
