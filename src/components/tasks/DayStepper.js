import { memo } from 'react';
import { View } from 'react-native';
import useColors from '../../hooks/useColors';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { dayOfMonth } from '../../utils/days';
import { dayPercent, isFinished } from '../../utils/rules/tasks';
import { capitalize } from '../../utils/text';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Ring from '../common/Ring';
import Stepper from '../common/Stepper';
import SwipeToStep from '../common/SwipeToStep';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// Shape tells the days apart as well as colour: dotted with no tasks, an arc when started, a tick when finished.
const StripDay = memo(function StripDay({ progress, isChosen, isToday, onChoose }) {
  const { t, format } = useLocale();
  const colors = useColors();
  const { date, doneCount, total } = progress;
  const status = total === 0 ? t('tasks.none') : t('tasks.doneOf', { count: doneCount, total });

  return (
    <Touchable
      label={`${format.day(date, 'long')}, ${status}`}
      aria-current={isChosen ? 'date' : undefined}
      accessibilityState={{ selected: isChosen }}
      onPress={() => onChoose(date)}
      className={`flex-1 items-center gap-0.5 rounded-field py-1 ${isChosen ? 'bg-accent-tint' : ''}`}
    >
      <Text variant="label" tone={isToday ? 'accent' : 'muted'} className={isToday ? 'underline' : ''}>
        {format.day(date, 'weekdayLetter')}
      </Text>
      <Ring
        percent={dayPercent(progress)}
        size={36}
        thickness={3.5}
        color={isFinished(progress) ? colors.good : colors.accent}
        trackColor={colors.edge}
        trackThickness={1.5}
        isTrackDotted={total === 0}
      >
        <Text variant="strong" maxFontSizeMultiplier={1.2}>
          {dayOfMonth(date)}
        </Text>
        {isFinished(progress) && (
          <View className="absolute -right-0.5 -top-0.5 h-3.5 w-3.5 items-center justify-center rounded-full bg-good">
            <Icon name="checkmark" size={10} tone="surface" />
          </View>
        )}
      </Ring>
    </Touchable>
  );
});

export default function DayStepper({ day, week, onStep, onChoose }) {
  const { format } = useLocale();
  const today = useToday();
  const word = format.dayWord(today, day);

  return (
    <Card className="px-1 pb-2">
      <Stepper
        unit="day"
        title={capitalize(word ? `${word}, ${format.day(day, 'short')}` : format.dayFrom(today, day))}
        spokenTitle={format.day(day, 'full')}
        day={day}
        isOnToday={day === today}
        onStep={onStep}
        onChoose={onChoose}
      />
      <SwipeToStep onStep={(weeks) => onStep(7 * weeks)} className="flex-row px-1">
        {week.map((progress) => (
          <StripDay
            key={progress.date}
            progress={progress}
            isChosen={progress.date === day}
            isToday={progress.date === today}
            onChoose={onChoose}
          />
        ))}
      </SwipeToStep>
    </Card>
  );
}
