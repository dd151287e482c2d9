import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { capitalize } from '../../utils/text';
import openPicker from '../common/form/openPicker';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import LeadCard from '../common/LeadCard';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import DayCount from './DayCount';
import DayRing from './DayRing';
import useDay from './useDay';
import WeekStrip from './WeekStrip';

function DateLine({ day }) {
  const { format } = useLocale();
  const today = useToday();
  return (
    <View aria-hidden className="flex-row items-center gap-1">
      <Text variant="label" tone="haze" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
        {capitalize(format.dayFrom(today, day))}
      </Text>
      <Icon name="chevron-down" size={12} tone="haze" />
    </View>
  );
}

/** The date is too thin a target, so its button covers the count and the streak as well. */
function DateButton({ day, onChoose }) {
  const { t, format } = useLocale();
  const title = t('stepper.day.choose');
  return (
    <Touchable
      label={`${title}, ${format.day(day, 'longWithYear')}`}
      onPress={() => openPicker({ mode: 'date', title, value: day, onPick: onChoose })}
      className="absolute -left-1.5 bottom-0 right-0 top-0 rounded-field active:bg-veil"
    />
  );
}

/** Its line is there without a streak too, so that a first tick does not shift the rows below. */
function Streak({ before }) {
  const { t } = useLocale();
  const count = useDay(({ todayCounts }) => (before === undefined ? 0 : before + todayCounts));
  return (
    <View className="flex-row items-center gap-1">
      {count > 0 && <Icon name="flame" size={12} tone="glow" />}
      <Text variant="label" tone="haze" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
        {count > 0 ? t('tasks.streak', { count }) : '\u00a0'}
      </Text>
    </View>
  );
}

/** `isAway` once it has scrolled out of view, and `PinnedProgress` speaks for it. */
export default function DayHead({ day, streakBefore, isCelebrating, isAway, onStep, onChoose }) {
  const { t } = useLocale();
  return (
    <LeadCard isCompact className="gap-1.5">
      <View className="flex-row items-center pl-2 pt-1">
        <DayRing isCelebrating={isCelebrating} aria-hidden={isAway} />
        <View className="ml-3 flex-1">
          <View aria-live="polite">
            {isCelebrating ? (
              <Text variant="label" tone="glow" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t('tasks.celebration')}
              </Text>
            ) : (
              <DateLine day={day} />
            )}
            <DayCount variant="section" maxFontSizeMultiplier={1.2} aria-hidden={isAway} />
            <Streak before={streakBefore} />
          </View>
          <DateButton day={day} onChoose={onChoose} />
        </View>
        <IconButton
          icon="chevron-back"
          tone="white"
          label={t('stepper.day.previous')}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="chevron-forward"
          tone="white"
          label={t('stepper.day.next')}
          onPress={() => onStep(1)}
        />
      </View>
      <WeekStrip day={day} onStep={onStep} onChoose={onChoose} />
    </LeadCard>
  );
}
