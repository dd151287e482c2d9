// Days and clock times are formatted in UTC, so that no zone can shift them.
import { asUtcDate, dayGap, timeOfHour, weekdayAfter } from '../utils/days';
import { memoize } from '../utils/memoize';
import { asFraction } from '../utils/numbers';
import { capitalize } from '../utils/text';

const DAY_STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  longWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  mediumWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  figures: { day: 'numeric', month: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
};
const NEAR_DAYS = { '-1': 'days.yesterday', 0: 'days.today', 1: 'days.tomorrow' };
const ANY_DAY = '2000-01-01';

export function createFormat({ tag, uses24HourClock, t }) {
  const dateFormat = (options) => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
  // A browser does not tell the system's setting, so there the locale decides.
  const is24Hour = uses24HourClock ?? !dateFormat({ hour: 'numeric' }).resolvedOptions().hour12;
  const hourStyle = is24Hour ? { hour: '2-digit', hourCycle: 'h23' } : { hour: 'numeric', hourCycle: 'h12' };
  const styles = { ...DAY_STYLES, hour: hourStyle, time: { ...hourStyle, minute: '2-digit' } };

  const styleFormat = memoize((style) => dateFormat(styles[style]));
  const numberFormat = memoize((digits) => new Intl.NumberFormat(tag, { maximumFractionDigits: digits }));

  // Intl leaves out the "er" of "1er mars".
  const day = memoize((value, style) =>
    styleFormat(style)
      .format(asUtcDate(value))
      .replace(/\b1(?= [a-z])/, t('days.first')),
  );
  const clock = memoize((value, style) => {
    // The end of a day reads 24:00 on a 24-hour clock.
    if (value === '24:00') return clock('00:00', style).replace(/^00?/, '24');
    return styleFormat(style).format(asUtcDate(ANY_DAY, value));
  });
  const number = (value, digits = 1) => numberFormat(digits).format(value).replace('-', '−');
  const decimalMark = number(0.5).charAt(1);

  /** A short date, which has its year only when that is not the current one. */
  const dayFrom = (today, value, style = 'medium') =>
    day(value, value.slice(0, 4) === today.slice(0, 4) ? style : `${style}WithYear`);
  const dayWord = (today, value) => {
    const key = NEAR_DAYS[dayGap(today, value)];
    return key && t(key);
  };

  return {
    tag,
    is24Hour,
    decimalMark,
    /** Whether 12/03 is in March. */
    isDayFirst: () => day('2000-01-31', 'figures').startsWith('31'),
    day,
    dayFrom,
    /** "today", "tomorrow" or "yesterday", if the day is one of them. */
    dayWord,
    relativeDay: (today, value) => dayWord(today, value) ?? dayFrom(today, value),
    /** The same, as it reads inside a sentence. */
    theDay: (today, value) => dayWord(today, value) ?? t('days.the', { day: dayFrom(today, value) }),
    weekday: (value) => capitalize(day(value, 'weekday')),
    /** The name of a weekday, from 1 for Monday. */
    weekdayName: (weekday, style = 'weekday') => day(weekdayAfter(ANY_DAY, weekday), style),
    time: (value) => clock(value, 'time'),
    timeRange: (start, end) => `${clock(start, 'time')}–${clock(end, 'time')}`,
    hour: (hour) => clock(timeOfHour(hour), is24Hour ? 'time' : 'hour'),
    number,
    signed: (value, digits) => (value > 0 ? '+' : '') + number(value, digits),
    kg: (value) => `${number(value, 2)} kg`,
    /** A stored number as a field shows it for editing: every digit, no grouping. */
    editable: (value) =>
      value === null ? '' : (asFraction(value) ?? String(value).replace('.', decimalMark)),
  };
}
