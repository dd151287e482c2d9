import { useFocusEffect } from 'expo-router';
import { ScrollView, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { syncCalendar } from '../../services/calendarSync';
import { openForm } from '../../services/navigation';
import { mondayOf } from '../../utils/days';
import AddButton from '../common/AddButton';
import SwipeToStep from '../common/SwipeToStep';
import Text from '../common/Text';
import DayBadge from '../common/week/DayBadge';
import WeekPicker from '../common/week/WeekPicker';
import ConnectionBanner from './ConnectionBanner';
import EventBlock from './EventBlock';
import HourGrid from './HourGrid';

function AllDayRow({ days }) {
  const { t } = useLocale();
  return (
    <View className="max-h-28 border-b border-line">
      <ScrollView contentContainerClassName="flex-row pb-1 pr-1">
        <Text variant="meta" tone="muted" allowFontScaling={false} className="w-11 pr-1 text-right">
          {t('calendar.allDayShort')}
        </Text>
        {days.map(({ day, allDay }) => (
          <View key={day} className="flex-1 gap-0.5">
            {allDay.map((occurrence) => (
              <EventBlock
                key={occurrence.key}
                occurrence={occurrence}
                day={day}
                when={t('calendar.allDayLong')}
                lines={2}
                className="min-h-11"
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function syncOnOpening() {
  syncCalendar();
}

export default function CalendarWeek({ monday, days, week }) {
  const { t } = useLocale();
  const today = useToday();
  useFocusEffect(syncOnOpening);

  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <WeekPicker monday={monday} week={week} />
        <ConnectionBanner monday={monday} />
      </View>
      <SwipeToStep onStep={week.step} className="flex-1 rounded-t-card border-t border-line bg-surface">
        <View className="flex-row py-1.5 pl-11 pr-1">
          {days.map(({ day }) => (
            <DayBadge key={day} date={day} isToday={day === today} className="flex-1" />
          ))}
        </View>
        {days.some(({ allDay }) => allDay.length > 0) && <AllDayRow days={days} />}
        <HourGrid days={days} today={today} />
      </SwipeToStep>
      <AddButton
        label={t('calendar.add')}
        onPress={() => openForm('event', { date: monday === mondayOf(today) ? today : monday })}
      />
    </>
  );
}
