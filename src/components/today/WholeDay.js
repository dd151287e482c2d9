import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { useMoment } from '../../store/moment';
import { summarizeDay } from '../../utils/rules/tasks';
import { arrangeDay } from '../../utils/rules/wholeDay';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import GroupedList, { SCREENFUL, toItems } from '../common/GroupedList';
import TaskRow from '../tasks/TaskRow';
import AgendaRow from './AgendaRow';
import DayHead from './DayHead';
import DayNotices from './DayNotices';
import PinnedProgress from './PinnedProgress';
import useCelebration from './useCelebration';
import useRevealedTask from './useRevealedTask';

// By here the head's first line, where the celebration is written, starts to leave the screen.
const HEAD_LEAVES_AT = 20;

/** The day is drawn from one set of replies, so a date, its rows and its figures always belong together. */
export default function WholeDay({ contents, streakBefore, onStep, onChoose, onAdd }) {
  const { t } = useLocale();
  const time = useMoment((moment) => moment.time);
  const [isScrolled, setIsScrolled] = useState(false);

  const summary = summarizeDay(contents, streakBefore);
  const isCelebrating = useCelebration(summary.progress);
  const { sections, nextId } = arrangeDay(contents, { today: contents.today, time });
  const items = toItems(
    sections.map((section) => ({ ...section, title: t(`tasks.sections.${section.id}`) })),
  );
  // Another day's first paint does not wait for the rows that are out of sight.
  const shown = useDeferredValue(contents.day) === contents.day ? items : items.slice(0, SCREENFUL);
  const { revealedId, hiddenCount, showAll, listProps } = useRevealedTask(shown, contents.day);

  const renderRow = ({ id, kind, item }) =>
    kind === 'task' ? (
      <TaskRow task={item} isNext={id === nextId} isHighlighted={id === revealedId} />
    ) : (
      <AgendaRow kind={kind} item={item} isNext={id === nextId} />
    );

  const header = (
    <View className="gap-2">
      <DayHead
        {...summary}
        isCelebrating={isCelebrating && !isScrolled}
        isAway={isScrolled}
        onStep={onStep}
        onChoose={onChoose}
      />
      <DayNotices leftoverCount={contents.leftoverCount} />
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
        renderRow={renderRow}
        header={header}
        ListFooterComponent={contents.tasks.length === 0 ? noTasks : null}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEAD_LEAVES_AT)}
      />
      {isScrolled && <PinnedProgress progress={summary.progress} isCelebrating={isCelebrating} />}
    </>
  );
}
