import { memo, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { useMoment } from '../../store/moment';
import { openSheet } from '../../store/overlays';
import { isPastDue } from '../../utils/rules/tasks';
import CheckRow from '../common/CheckRow';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import RowTime from '../common/RowTime';
import SwipeToDelete from '../common/SwipeToDelete';
import { takeOffDay, toggle } from './taskActions';
import TaskOptions from './TaskOptions';
import useTaskMarks from './useTaskMarks';

const MARK_WIDTH = 16;
const MARKS_ABREAST = 2;

/** It keeps the room of a bell that has gone, or a tick could rewrap the title and shift the rows below. */
function Marks({ marks }) {
  const [most, setMost] = useState(marks.length);
  if (marks.length > most) setMost(marks.length);
  return (
    most > 0 && (
      <View
        className="flex-row-reverse flex-wrap gap-0.5"
        style={{ width: MARK_WIDTH * Math.min(most, MARKS_ABREAST) }}
      >
        {marks.map(({ icon, tone }) => (
          <Icon key={icon} name={icon} size={14} tone={tone} />
        ))}
      </View>
    )
  );
}

/** `isAway` is for a list other than the task's own day. With `onMoveToToday` it has a button for that. */
function TaskRow({
  task,
  isAway = false,
  isNext = false,
  isHighlighted = false,
  onToggle = toggle,
  onMoveToToday,
}) {
  const { t, format } = useLocale();
  const marks = useTaskMarks(task);
  const isLate = useMoment(({ today, time }) => !isAway && !task.done && isPastDue(task, today, time));

  const { id, seriesId } = task;
  const time = task.time && format.time(task.time);
  const status = (isLate && 'late') || (isNext && 'next');
  const label = [task.title, time, ...marks.map((mark) => mark.label), status && t(`tasks.${status}`)];
  const showOptions = () => openSheet(task.title, <TaskOptions task={task} isAway={isAway} />);
  // Beside large text they would leave the title no room for one word.
  const isTextLarge = PixelRatio.getFontScale() > 1.2;
  const details = (
    <View className="flex-row items-center gap-0.5">
      <Marks marks={marks} />
      {time && <RowTime text={time} status={status} />}
    </View>
  );

  return (
    <SwipeToDelete
      icon={seriesId ? 'play-skip-forward-outline' : 'trash-outline'}
      onDelete={() => takeOffDay({ id, seriesId })}
    >
      <View className={`flex-row items-center ${isHighlighted ? 'bg-accent-tint' : 'bg-surface'}`}>
        <CheckRow
          title={task.title}
          label={label.filter(Boolean).join(', ')}
          isChecked={task.done}
          onPress={() => onToggle(task)}
          onLongPress={showOptions}
          trailing={!isTextLarge && details}
          className="flex-1 self-stretch pl-3.5"
        >
          {isTextLarge && details}
        </CheckRow>
        {onMoveToToday && (
          <IconButton
            icon="today-outline"
            tone="accent"
            label={t('tasks.moveTitleToToday', { title: task.title })}
            disabled={task.done}
            onPress={() => onMoveToToday(task)}
            className={task.done ? 'opacity-0' : ''}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={t('tasks.options', { title: task.title })}
          onPress={showOptions}
        />
      </View>
    </SwipeToDelete>
  );
}

export default memo(TaskRow);
