import { memo } from 'react';
import { View } from 'react-native';
import useColors from '../../hooks/useColors';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { dayOfMonth, mondayOf, weekFrom } from '../../utils/days';
import { dayPercent, isFinished } from '../../utils/rules/tasks';
import Icon from '../common/Icon';
import Ring from '../common/Ring';
import SwipeToStep from '../common/SwipeToStep';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import useDay from './useDay';

// Shape tells the days apart as well as colour: dotted with no tasks, an arc when started, a tick when finished.
const StripDay = memo(function StripDay({ place, isChosen, onChoose }) {
  const { t, format } = useLocale();
  const colors = useColors();
  const progress = useDay(({ week }) => week[place]);
  const { date, doneCount, total } = progress;
  const isToday = date === useToday();
  const status = total === 0 ? t('tasks.none') : t('tasks.doneOf', { doneCount, total });

  return (
    <Touchable
      label={`${format.day(date, 'long')}, ${status}`}
      aria-current={isChosen ? 'date' : undefined}
      accessibilityState={{ selected: isChosen }}
      onPress={() => onChoose(date)}
      className={`flex-1 items-center gap-0.5 rounded-card pb-1.5 pt-1 ${isChosen ? 'bg-veil' : ''}`}
    >
      <Text variant="label" tone="white" maxFontSizeMultiplier={1.3} className={isToday ? 'underline' : ''}>
        {format.day(date, 'weekdayLetter')}
      </Text>
      <Ring
        percent={dayPercent(progress)}
        size={32}
        thickness={3}
        color={isFinished(progress) ? colors.mint : colors.glow}
        trackColor={colors.mist}
        trackThickness={1.5}
        isTrackDotted={total === 0}
      >
        <Text variant="strong" tone="white" maxFontSizeMultiplier={1.2}>
          {dayOfMonth(date)}
        </Text>
        {isFinished(progress) && (
          <View className="absolute -right-1 -top-0.5 h-3.5 w-3.5 items-center justify-center rounded-full bg-mint">
            <Icon name="checkmark" size={10} tone="night" />
          </View>
        )}
      </Ring>
    </Touchable>
  );
});

export default function WeekStrip({ day, onStep, onChoose }) {
  return (
    <SwipeToStep onStep={(weeks) => onStep(7 * weeks)} className="flex-row">
      {weekFrom(mondayOf(day)).map((date, place) => (
        <StripDay key={place} place={place} isChosen={date === day} onChoose={onChoose} />
      ))}
    </SwipeToStep>
  );
}
