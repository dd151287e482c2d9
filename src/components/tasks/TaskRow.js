import { createContext, memo, use } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import useLocale from '../../hooks/useLocale';
import { openSheet } from '../../store/overlays';
import IconButton from '../common/IconButton';
import SwipeToDelete from '../common/SwipeToDelete';
import { takeOffDay, toggle } from './taskActions';
import TaskCheckbox from './TaskCheckbox';
import TaskOptions from './TaskOptions';

// What a tick changes comes by context, so that the frame and its gesture are not set up again.
const Contents = createContext(null);
const Slot = () => use(Contents);

function Frame({ id, seriesId, title, isHighlighted, onOptions }) {
  const { t } = useLocale();
  return (
    <SwipeToDelete
      icon={seriesId ? 'play-skip-forward-outline' : 'trash-outline'}
      onDelete={() => takeOffDay({ id, seriesId })}
    >
      <View className={`flex-row items-center ${isHighlighted ? 'bg-accent-tint' : 'bg-surface'}`}>
        <Slot />
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={t('tasks.options', { title })}
          onPress={onOptions}
        />
      </View>
    </SwipeToDelete>
  );
}

/** `isAway` is for a list other than the task's own day. With `onMoveToToday` it has a button for that. */
function TaskRow({ task, isAway = false, isNext = false, isHighlighted, onToggle = toggle, onMoveToToday }) {
  const { t } = useLocale();
  const { id, seriesId, title } = task;
  const showOptions = useLatestCallback(() => openSheet(title, <TaskOptions task={task} isAway={isAway} />));

  const contents = (
    <>
      <TaskCheckbox
        task={task}
        isAway={isAway}
        isNext={isNext}
        onPress={() => onToggle(task)}
        onLongPress={showOptions}
      />
      {onMoveToToday && (
        <IconButton
          icon="today-outline"
          tone="accent"
          label={t('tasks.moveTitleToToday', { title })}
          disabled={task.done}
          onPress={() => onMoveToToday(task)}
          className={task.done ? 'opacity-0' : ''}
        />
      )}
    </>
  );
  return (
    <Contents value={contents}>
      <Frame
        id={id}
        seriesId={seriesId}
        title={title}
        isHighlighted={isHighlighted}
        onOptions={showOptions}
      />
    </Contents>
  );
}

export default memo(TaskRow);
