import { memo } from 'react';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { useMoment } from '../../store/moment';
import { openSheet } from '../../store/overlays';
import { isPastDue } from '../../utils/rules/tasks';
import { capitalize } from '../../utils/text';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import IconButton from '../common/IconButton';
import Pill from '../common/Pill';
import SwipeToDelete from '../common/SwipeToDelete';
import Text from '../common/Text';
import { move, remove, toggle } from './taskActions';
import TaskOptions from './TaskOptions';

/** In the review of leftovers a row names its day, and offers to move to today. */
function TaskRow({ task, isLeftover = false, isHighlighted = false, onToggle = toggle }) {
  const { t, format } = useLocale();
  const today = useToday();
  const isDone = task.done;
  // A late task keeps the room for its pill once it is ticked, and so its height.
  const hasLateRoom = useMoment((moment) => !isLeftover && isPastDue(task, moment.today, moment.time));

  const when = [
    isLeftover && capitalize(format.relativeDay(today, task.date)),
    task.time && format.time(task.time),
  ]
    .filter(Boolean)
    .join(', ');
  const reminder = task.reminderMin !== null && t(`reminders.offsets.${task.reminderMin}`);
  const late = hasLateRoom && !isDone && t('tasks.late');
  const showOptions = () => openSheet(task.title, <TaskOptions task={task} />);

  return (
    <SwipeToDelete onDelete={() => remove(task)}>
      <Card className="flex-row items-center pr-1">
        {isHighlighted && <View className="absolute inset-0 rounded-card border-2 border-accent" />}
        <CheckRow
          title={task.title}
          label={[task.title, when, reminder, late].filter(Boolean).join(', ')}
          isChecked={isDone}
          onPress={() => onToggle(task)}
          onLongPress={showOptions}
          className="flex-1 self-stretch pl-4"
        >
          {(when !== '' || hasLateRoom) && (
            <View className="min-h-5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
              {when !== '' && (
                <Text variant="label" tone="muted">
                  {when}
                </Text>
              )}
              {reminder && <Pill icon="notifications" text={reminder} />}
              {hasLateRoom && (
                <View className="min-h-5 min-w-20 items-start">
                  {late && <Pill tone="warm" text={late} />}
                  {when === '' && !late && <Pill tone="good" text={t('tasks.done')} />}
                </View>
              )}
            </View>
          )}
        </CheckRow>
        {isLeftover && (
          <IconButton
            icon="today-outline"
            tone="accent"
            label={t('tasks.moveTitleToToday', { title: task.title })}
            onPress={() => move(task, today)}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={t('tasks.options', { title: task.title })}
          onPress={showOptions}
        />
      </Card>
    </SwipeToDelete>
  );
}

export default memo(TaskRow);
