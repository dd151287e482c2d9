import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { nearDays } from '../../utils/rules/tasks';
import { capitalize } from '../../utils/text';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import DateTimeField from '../common/form/DateTimeField';

/** `date` and `time` are the props of those fields. */
export default function WhenFields({ date, time }) {
  const { t, format } = useLocale();
  const today = useToday();
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <DateTimeField mode="date" label={t('common.date')} {...date} className="flex-7" />
        <DateTimeField
          mode="time"
          label={t('common.time')}
          clearLabel={t('tasks.clearTime')}
          {...time}
          className="flex-6"
        />
      </View>
      <ChipRow>
        {nearDays(today).map(([name, day]) => (
          <Chip
            key={name}
            title={capitalize(format.dayWord(today, day) ?? format.weekday(day))}
            isChosen={day === date.value}
            onPress={() => day !== date.value && date.onChange(day)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
