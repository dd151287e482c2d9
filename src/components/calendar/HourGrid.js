import { useFocusEffect } from 'expo-router';
import { use, useCallback, useRef, useState } from 'react';
import { Animated, View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { readMoment } from '../../store/moment';
import { minutesOf } from '../../utils/days';
import { IS_BROWSER } from '../../utils/platform';
import { gatherCrowds } from '../../utils/rules/weekLayout';
import Text from '../common/Text';
import EventBlock, { GridContext } from './EventBlock';
import MoreEvents from './MoreEvents';

// One point for each minute.
const HOUR_HEIGHT = 60;
const LINE_HEIGHT = 14;
const CAPTION_HEIGHT = 4 * LINE_HEIGHT;
const MOST_LANES_IN_WEEK = 6;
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

/** Keeps the words of a long event in view for as long as the event is. */
function stickyShift(scrollY, { top, bottom }) {
  if (bottom - top < 2 * HOUR_HEIGHT) return null;
  const travel = bottom - top - CAPTION_HEIGHT;
  const start = top + LINE_HEIGHT;
  return scrollY.interpolate({
    inputRange: [start, start + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
}

function DayColumn({ day, timed, isToday, scrollY }) {
  const { format } = useLocale();
  const { parts, crowds } = gatherCrowds(timed, use(GridContext).isOneDay ? Infinity : MOST_LANES_IN_WEEK);
  return (
    <View className="flex-1 border-l border-line">
      {isToday && <View className="absolute inset-0 bg-accent opacity-5" />}
      {crowds.map(({ top, bottom, count }) => (
        <MoreEvents
          key={top}
          day={day}
          count={count}
          className="absolute w-full rounded-sm bg-accent-tint"
          style={{ top, minHeight: bottom - top - 1 }}
        />
      ))}
      {parts.map(({ occurrence, startTime, endTime, top, bottom, lane, lanes }) => (
        <EventBlock
          key={occurrence.key}
          occurrence={occurrence}
          day={day}
          when={format.timeRange(startTime, endTime)}
          sharesWidth={lanes > 1}
          isShort={bottom - top < CAPTION_HEIGHT}
          captionShift={stickyShift(scrollY, { top, bottom })}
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

const leadingUpTo = (time) => ({ y: Math.max(0, minutesOf(time) - 1.5 * HOUR_HEIGHT), animated: false });

/** It opens at the present hour, and goes to the start of each event that is saved. */
export default function HourGrid({ days, today, lastSaved }) {
  const { t } = useLocale();
  const scroller = useRef(null);
  const hasOpened = useRef(false);
  const revealed = useRef(null);
  const [scrollY] = useState(() => new Animated.Value(0));

  function openAtNow() {
    if (!hasOpened.current) scroller.current.scrollTo(leadingUpTo(readMoment().time));
    hasOpened.current = true;
  }

  useFocusEffect(
    useCallback(() => {
      if (lastSaved !== revealed.current) scroller.current.scrollTo(leadingUpTo(lastSaved.startTime));
      revealed.current = lastSaved;
    }, [lastSaved]),
  );

  return (
    <Animated.ScrollView
      ref={scroller}
      onContentSizeChange={openAtNow}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
        useNativeDriver: !IS_BROWSER,
      })}
      scrollEventThrottle={1}
      role="group"
      aria-label={t('calendar.hours')}
      tabIndex={0}
    >
      <View
        className="mb-24 mr-1 flex-row pl-11"
        style={{ marginTop: LINE_HEIGHT, height: 24 * HOUR_HEIGHT }}
      >
        <HourLines />
        {days.map(({ day, timed }, index) => (
          <DayColumn
            key={index}
            day={day}
            timed={timed}
            isToday={days.length > 1 && day === today}
            scrollY={scrollY}
          />
        ))}
      </View>
    </Animated.ScrollView>
  );
}
