import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { syncCalendar } from '../../services/calendar/sync';
import { openForm } from '../../services/navigation';
import { addDays, mondayOf, weekdayOf } from '../../utils/days';
import AddButton from '../common/AddButton';
import SwipeToStep from '../common/SwipeToStep';
import WeekPicker from '../common/week/WeekPicker';
import AllDayRow from './AllDayRow';
import ConnectionBanner from './ConnectionBanner';
import DayHeadings from './DayHeadings';
import { GridContext } from './EventBlock';
import HourGrid from './HourGrid';

function syncOnOpening() {
  syncCalendar();
}

export default function CalendarWeek({ monday, days, week }) {
  const { t } = useLocale();
  const today = useToday();
  const [shownWeekday, setShownWeekday] = useState(null);
  const [lastSaved, setLastSaved] = useState(null);
  useFocusEffect(syncOnOpening);

  const shownDays = shownWeekday ? [days[shownWeekday - 1]] : days;
  const shownDay = shownWeekday && shownDays[0].day;
  const showDay = (day) => setShownWeekday(day && weekdayOf(day));

  function stepDay(step) {
    showDay(addDays(shownDay, step));
    week.choose(addDays(shownDay, step));
  }

  function onSaved(saved) {
    if (shownDay) showDay(saved.startDate);
    if (!saved.allDay) setLastSaved(saved);
  }

  return (
    <GridContext value={{ isOneDay: shownDay !== null, showDay, onSaved }}>
      <View className="gap-1 px-4 pb-1.5">
        <WeekPicker monday={monday} week={week} />
        <ConnectionBanner monday={monday} />
      </View>
      <SwipeToStep
        onStep={shownDay ? stepDay : week.step}
        className="flex-1 rounded-t-card border-t border-line bg-surface"
      >
        <DayHeadings days={days} today={today} shownDay={shownDay} onShow={showDay} />
        <AllDayRow days={shownDays} />
        <HourGrid days={shownDays} today={today} lastSaved={lastSaved} />
      </SwipeToStep>
      <AddButton
        label={t('calendar.add')}
        onPress={() =>
          openForm('event', { date: shownDay ?? (monday === mondayOf(today) ? today : monday) }, onSaved)
        }
      />
    </GridContext>
  );
}
