import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { MONDAY_TO_FRIDAY, weekdaysOf } from '../../utils/rules/repeat';
import { capitalize } from '../../utils/text';
import Chip from '../common/Chip';
import Field from '../common/form/Field';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Its value is a rule's `weekdays`, or null while none is ticked. */
export default function WeekdaysField({ anchorDay, value, onChange, ...field }) {
  const { t, format } = useLocale();
  const chosen = value === null ? [] : weekdaysOf({ weekdays: value, anchorDay });
  const flip = (weekday) =>
    onChange(WEEKDAYS.filter((other) => chosen.includes(other) !== (other === weekday)).join('') || null);

  return (
    <Field {...field}>
      <View className="flex-row flex-wrap justify-between gap-0.5">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-checked={chosen.includes(weekday)}
            title={format.weekdayName(weekday, 'weekdayLetter')}
            label={capitalize(format.weekdayName(weekday))}
            isChosen={chosen.includes(weekday)}
            onPress={() => flip(weekday)}
          />
        ))}
      </View>
      <Chip
        title={t('repeat.mondayToFriday')}
        isChosen={value === MONDAY_TO_FRIDAY}
        onPress={() => onChange(MONDAY_TO_FRIDAY)}
        className="self-start"
      />
    </Field>
  );
}
