import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { readMoment } from '../../store/moment';
import { minutesOf } from '../../utils/days';
import Text from '../common/Text';
import EventBlock from './EventBlock';

// One point for each minute.
const HOUR_HEIGHT = 60;
const LINE_HEIGHT = 14;
const HOURS = Array.from({ length: 25 }, (_, hour) => hour);

function HourLines() {
  const { format } = useLocale();
  return HOURS.map((hour) => (
    <View
      key={hour}
      className="absolute left-0 right-0 flex-row items-center"
      style={{ top: hour * HOUR_HEIGHT - LINE_HEIGHT / 2 }}
    >
      <Text
        variant="meta"
        tone="muted"
        allowFontScaling={false}
        numberOfLines={1}
        className="w-11 pr-1 text-right"
      >
        {format.hour(hour)}
      </Text>
      <View className="h-px flex-1 bg-line" />
    </View>
  ));
}

function DayColumn({ day, timed, isToday }) {
  const { format } = useLocale();
  return (
    <View className="flex-1 border-l border-line">
      {isToday && <View className="absolute inset-0 bg-accent opacity-5" />}
      {timed.map(({ occurrence, startTime, endTime, top, bottom, lane, lanes }) => (
        <EventBlock
          key={occurrence.key}
          occurrence={occurrence}
          day={day}
          when={`${format.time(startTime)}–${format.time(endTime)}`}
          lines={Math.floor((bottom - top - 4) / LINE_HEIGHT)}
          className="absolute"
          style={{
            top,
            height: bottom - top - 1,
            left: `${(100 * lane) / lanes}%`,
            width: `${100 / lanes}%`,
          }}
        />
      ))}
    </View>
  );
}

export default function HourGrid({ days, today }) {
  const { t } = useLocale();
  const scroller = useRef(null);
  const hasScrolled = useRef(false);

  function scrollToNow() {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scroller.current.scrollTo({
      y: Math.max(0, minutesOf(readMoment().time) - 2 * HOUR_HEIGHT),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={scrollToNow}
      role="group"
      aria-label={t('calendar.hours')}
      tabIndex={0}
      contentContainerClassName="pb-24 pr-1 pt-3"
    >
      <View className="flex-row pl-11" style={{ height: 24 * HOUR_HEIGHT }}>
        <HourLines />
        {days.map(({ day, timed }) => (
          <DayColumn key={day} day={day} timed={timed} isToday={day === today} />
        ))}
      </View>
    </ScrollView>
  );
}
