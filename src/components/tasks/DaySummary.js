import { useState } from 'react';
import { View } from 'react-native';
import useColors from '../../hooks/useColors';
import useEasedNumber from '../../hooks/useEasedNumber';
import useLocale from '../../hooks/useLocale';
import { useMoment } from '../../store/moment';
import { dayPercent, isFinished, nextTimedTask } from '../../utils/rules/tasks';
import { capitalize } from '../../utils/text';
import LeadCard from '../common/LeadCard';
import Pill from '../common/Pill';
import Progress from '../common/Progress';
import Ring from '../common/Ring';
import Sparks from '../common/Sparks';
import Text from '../common/Text';

function EasedRing({ percent, children }) {
  const { glow, veil } = useColors();
  return (
    <Ring percent={useEasedNumber(percent)} size={100} thickness={10} color={glow} trackColor={veil}>
      {children}
    </Ring>
  );
}

/** True from the tick that finishes a day. Opening a finished day, or deleting its last open task, is not that. */
function useJustFinished(progress) {
  const [seen, setSeen] = useState({ progress, justFinished: false });
  if (seen.progress !== progress) {
    const before = seen.progress;
    const wasTicked = before.date === progress.date && before.total === progress.total;
    setSeen({ progress, justFinished: wasTicked && !isFinished(before) && isFinished(progress) });
  }
  return seen.justFinished;
}

export default function DaySummary({ progress, tasks, streak }) {
  const { t, format } = useLocale();
  const next = useMoment(({ today, time }) => nextTimedTask(tasks, today, time));
  const justFinished = useJustFinished(progress);

  const percent = dayPercent(progress);
  const count = t('tasks.doneOf', { count: progress.doneCount, total: progress.total });
  const percentText = t('common.percent', { percent });

  return (
    <LeadCard className="flex-row items-center gap-3">
      {/* Tall enough for every line, so that a tick never shifts the rows below. */}
      <View aria-live="polite" className="min-h-28 flex-1 items-start justify-center gap-1">
        <Text variant="label" tone="haze">
          {capitalize(format.day(progress.date, 'long'))}
        </Text>
        <Text variant="figure" tone="white">
          {count}
        </Text>
        {justFinished && <Text tone="glow">{t('tasks.celebration')}</Text>}
        {next && (
          <Text variant="note" tone="haze" numberOfLines={2} className="max-w-full">
            {t('tasks.next', { title: next.title, time: format.time(next.time) })}
          </Text>
        )}
        {streak > 0 && <Pill icon="flame" tone="white" text={t('tasks.streak', { count: streak })} />}
      </View>
      <Progress label={t('tasks.progress')} percent={percent} valueText={`${percentText}, ${count}`}>
        <EasedRing percent={percent}>
          <Text variant="title" tone="white" maxFontSizeMultiplier={1.2}>
            {percentText}
          </Text>
        </EasedRing>
        {justFinished && <Sparks />}
      </Progress>
    </LeadCard>
  );
}
