import { useScrollToTop } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import GroupedList, { SCREENFUL, toItems } from '../common/GroupedList';
import DayHead from './DayHead';
import DayNotices from './DayNotices';
import DayRow from './DayRow';
import PinnedProgress from './PinnedProgress';
import useCelebration from './useCelebration';
import useDay from './useDay';
import useRevealedTask from './useRevealedTask';

// By here the head's first line, where the celebration is written, starts to leave the screen.
const HEAD_LEAVES_AT = 20;

export default function WholeDay({ day, streakBefore, onStep, onChoose, onAdd }) {
  const { t } = useLocale();
  const [isScrolled, setIsScrolled] = useState(false);
  const isCelebrating = useCelebration();
  const hasTasks = useDay(({ progress }) => progress.total > 0);

  const groups = useDay(({ sections }) => sections).map(({ id, rowIds }) => ({
    id,
    title: t(`tasks.sections.${id}`),
    rows: rowIds.map((rowId) => ({ id: rowId })),
  }));
  const items = toItems(groups);
  // Another day's first paint does not wait for the rows that are out of sight.
  const shown = useDeferredValue(day) === day ? items : items.slice(0, SCREENFUL);
  const { revealedId, hiddenCount, showAll, listProps } = useRevealedTask(shown, day);
  useScrollToTop(listProps.ref);

  const header = (
    <View className="gap-2">
      <DayHead
        day={day}
        streakBefore={streakBefore}
        isCelebrating={isCelebrating && !isScrolled}
        isAway={isScrolled}
        onStep={onStep}
        onChoose={onChoose}
      />
      <DayNotices />
      {hiddenCount > 0 && (
        <Button kind="soft" title={t('tasks.showEarlier')} onPress={showAll} className="mb-2" />
      )}
    </View>
  );
  const noTasks = (
    <EmptyState
      icon="sunny-outline"
      text={t('tasks.empty')}
      action={{ label: t('tasks.addFirst'), onPress: onAdd }}
    />
  );

  return (
    <>
      <GroupedList
        {...listProps}
        renderRow={({ id }) => <DayRow id={id} isHighlighted={id === revealedId} />}
        header={header}
        ListFooterComponent={hasTasks ? null : noTasks}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEAD_LEAVES_AT)}
      />
      {isScrolled && <PinnedProgress isCelebrating={isCelebrating} />}
    </>
  );
}
