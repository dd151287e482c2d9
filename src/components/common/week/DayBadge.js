import { View } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import { dayOfMonth } from '../../../utils/days';
import Text from '../Text';

/** A day's short name and number, at the head of its row or column. */
export default function DayBadge({ date, isToday, className }) {
  const { format } = useLocale();
  return (
    <View
      className={`items-center justify-center rounded-field py-1 ${isToday ? 'bg-accent' : ''} ${className}`}
    >
      <Text variant="metaStrong" tone={isToday ? 'surface' : 'muted'} maxFontSizeMultiplier={1.3}>
        {format.day(date, 'weekdayShort')}
      </Text>
      <Text variant="item" tone={isToday ? 'surface' : 'body'} maxFontSizeMultiplier={1.3}>
        {dayOfMonth(date)}
      </Text>
    </View>
  );
}
