import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { readMoment } from '../../store/moment';
import openPicker from './form/openPicker';
import Icon from './Icon';
import IconButton from './IconButton';
import Pill from './Pill';
import Text from './Text';
import Touchable from './Touchable';

/** Previous, a title that opens the date picker, and next. `unit` is 'day' or 'week'. */
export default function Stepper({ unit, title, spokenTitle, day, onStep, onChoose, isOnToday }) {
  const { t } = useLocale();
  const pickerTitle = t(`stepper.${unit}.choose`);
  return (
    <View className="flex-row items-center">
      <IconButton icon="chevron-back" label={t(`stepper.${unit}.previous`)} onPress={() => onStep(-1)} />
      <Touchable
        label={`${pickerTitle}, ${spokenTitle}`}
        onPress={() => openPicker({ mode: 'date', title: pickerTitle, value: day, onPick: onChoose })}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-2"
      >
        <Icon name="calendar-outline" size={16} tone="accent" />
        <Text variant="strong" className="shrink text-center">
          {title}
        </Text>
      </Touchable>
      {!isOnToday && (
        <Touchable
          label={t(`stepper.${unit}.current`)}
          onPress={() => onChoose(readMoment().today)}
          className="min-h-11 min-w-11 items-center justify-center"
        >
          <Pill text={t('stepper.todayShort')} />
        </Touchable>
      )}
      <IconButton icon="chevron-forward" label={t(`stepper.${unit}.next`)} onPress={() => onStep(1)} />
    </View>
  );
}
