// What each kind of phrase stands for, in any language. A meaning gets the named groups of its pattern, and gives
// the fields that it sets, or nothing. A repeat may come with `firstFrom(day)`, which finds its first occurrence.
import {
  addDays,
  addMonths,
  asUtcDate,
  fromUtcDate,
  isDay,
  lastOfMonth,
  MINUTE_MS,
  weekdayAfter,
  weekdayOf,
} from '../../days';
import { MONDAY_TO_FRIDAY, onePeriodAfter, REPEAT_UNITS } from '../repeat';
import { CLOCKS, twoDigits } from './clocks';
import { rankIn } from './patterns';

// The longest waits: for a 29 February, in years, and for a 31st, in months.
const TRIES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const WEEKEND = '67';
const WHOLE_WEEK = MONDAY_TO_FRIDAY + WEEKEND;

const countOf = (word = '1', table) => (/^\d/.test(word) ? Number(word) : rankIn(table.numbers, word));

const unitOf = (word, table) => REPEAT_UNITS[rankIn(table.units, word) - 1];

const firstFromAmong = (from, days) => days.find((day) => isDay(day) && day >= from);

const nextDayOfMonth = (from, number) =>
  firstFromAmong(
    from,
    TRIES.map((months) => addMonths(from, months).slice(0, 8) + twoDigits(number)),
  );

function nextDayOfYear(from, number, month, year) {
  const years = year ? [year.padStart(4, '20')] : TRIES.map((count) => Number(from.slice(0, 4)) + count);
  return firstFromAmong(
    from,
    years.map((each) => `${each}-${twoDigits(month)}-${twoDigits(number)}`),
  );
}

/** A weekday that is named with a date must be that date's. */
function dated(date, weekday, table) {
  return isDay(date) && (!weekday || rankIn(table.weekdays, weekday) === weekdayOf(date)) && { date };
}

const everyOf = ({ count, other }, table) => (other ? 2 : countOf(count, table));

const onWeekdays = (weekdays, every = 1) => ({
  repeat: { unit: 'week', every, weekdays },
  firstFrom: (day) =>
    Array.from(weekdays, (weekday) => weekdayAfter(addDays(day, -1), Number(weekday))).sort()[0],
});

export const MEANINGS = {
  today: (_groups, { today }) => ({ date: today }),
  tomorrow: (_groups, { today }) => ({ date: addDays(today, 1) }),
  dayAfterTomorrow: (_groups, { today }) => ({ date: addDays(today, 2) }),
  weekday: ({ weekday, mayBeToday }, { today, table }) => ({
    date: weekdayAfter(addDays(today, mayBeToday ? -1 : 0), rankIn(table.weekdays, weekday)),
  }),
  periodsAhead: ({ count, unit }, { today, table }) =>
    dated(onePeriodAfter(today, { unit: unitOf(unit, table), every: countOf(count, table) })),
  dayOfYear: ({ weekday, number, month, year }, { today, table }) =>
    dated(nextDayOfYear(today, number, rankIn(table.months, month), year), weekday, table),
  dayOfMonth: ({ weekday, number }, { today, table }) => dated(nextDayOfMonth(today, number), weekday, table),
  figures: ({ first, second, year }, { today, isDayFirst }) =>
    dated(isDayFirst ? nextDayOfYear(today, first, second, year) : nextDayOfYear(today, second, first, year)),

  ...CLOCKS,
  timeAhead({ hours = '0', half, minutes = half ? '30' : '0' }, { today, time: now, table }) {
    const aheadMs = (60 * countOf(hours, table) + countOf(minutes, table)) * MINUTE_MS;
    const { day, time } = fromUtcDate(new Date(asUtcDate(today, now).getTime() + aheadMs));
    return aheadMs > 0 && { date: day, time };
  },

  everyDay: () => ({ repeat: { unit: 'day' } }),
  everyPeriod(groups, { table }) {
    const every = everyOf(groups, table);
    return every > 0 && { repeat: { unit: unitOf(groups.unit, table), every } };
  },
  workingDays: () => onWeekdays(MONDAY_TO_FRIDAY),
  weekends: () => onWeekdays(WEEKEND),
  namedWeekdays(groups, { table }) {
    const ranks = groups.names.split(/\W+/).map((name) => rankIn(table.weekdays, name));
    const every = everyOf(groups, table);
    return every > 0 && onWeekdays([...new Set(ranks.filter(Boolean))].sort().join(''), every);
  },
  spanOfWeekdays({ from, to }, { table }) {
    const [first, last] = [from, to].map((name) => rankIn(table.weekdays, name));
    return first < last && onWeekdays(WHOLE_WEEK.slice(first - 1, last));
  },
  everyDayOfMonth({ number }) {
    if (number === '31') return { repeat: { unit: 'month', monthly: 'lastDay' }, firstFrom: lastOfMonth };
    const firstFrom = (day) => nextDayOfMonth(day, number);
    return number > 0 && number < 31 && { repeat: { unit: 'month' }, firstFrom };
  },
};
