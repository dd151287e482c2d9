import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import DayBadge from '../common/week/DayBadge';

/** `onShow` gets the day that should have the grid's whole width, or null for the week. */
export default function DayHeadings({ days, today, shownDay, onShow }) {
  const { t, format } = useLocale();
  return (
    <View className="flex-row items-center py-1 pr-1">
      <View className="w-11">
        {shownDay && (
          <IconButton
            icon="contract-outline"
            tone="accent"
            label={t('calendar.showWeek')}
            onPress={() => onShow(null)}
          />
        )}
      </View>
      {days.map(({ day }, index) => (
        <Touchable
          key={index}
          label={t('calendar.showDay', { day: format.day(day, 'weekday') })}
          aria-expanded={day === shownDay}
          onPress={() => onShow(day === shownDay ? null : day)}
          className="flex-1"
        >
          <DayBadge
            date={day}
            isToday={day === today}
            className={`border-2 ${day === shownDay ? 'border-body' : 'border-transparent'}`}
          />
        </Touchable>
      ))}
    </View>
  );
}
