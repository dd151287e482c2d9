import { use } from 'react';
import { ScrollView, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import Text from '../common/Text';
import EventBlock, { GridContext } from './EventBlock';
import MoreEvents from './MoreEvents';

const ROWS_IN_WEEK = 3;

function AllDayColumn({ day, allDay }) {
  const { t } = useLocale();
  const { isOneDay } = use(GridContext);
  const shown = isOneDay || allDay.length <= ROWS_IN_WEEK ? allDay : allDay.slice(0, ROWS_IN_WEEK - 1);
  const hiddenCount = allDay.length - shown.length;
  return (
    <View className="flex-1 gap-px pl-px">
      {shown.map((occurrence) => (
        <EventBlock
          key={occurrence.key}
          occurrence={occurrence}
          day={day}
          when={t('calendar.allDayLong')}
          className={isOneDay ? 'min-h-7 justify-center' : 'h-7'}
        />
      ))}
      {hiddenCount > 0 && <MoreEvents day={day} count={hiddenCount} className="h-7" />}
    </View>
  );
}

export default function AllDayRow({ days }) {
  const { t } = useLocale();
  if (days.every(({ allDay }) => allDay.length === 0)) return null;
  return (
    <View className="max-h-33 border-b border-line">
      <ScrollView contentContainerClassName="flex-row pb-0.5 pr-1">
        <Text variant="meta" tone="muted" allowFontScaling={false} className="w-11 pr-1 text-right">
          {t('calendar.allDayShort')}
        </Text>
        {days.map(({ day, allDay }) => (
          <AllDayColumn key={day} day={day} allDay={allDay} />
        ))}
      </ScrollView>
    </View>
  );
}
