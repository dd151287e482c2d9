// What each kind of phrase stands for, in any language. A meaning gets the named groups of its pattern, and gives
// the fields that it sets, or nothing. A repeat may come with `firstFrom(day)`, which finds its first occurrence.
import {
  addDays,
  addMonths,
  asUtcDate,
  fromUtcDate,
  isDay,
  isTime,
  lastOfMonth,
  MINUTE_MS,
  weekdayAfter,
  weekdayOf,
} from '../../days';
import { MONDAY_TO_FRIDAY, onePeriodAfter, REPEAT_UNITS } from '../repeat';

// The longest waits: for a 29 February, in years, and for a 31st, in months.
const TRIES = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const WEEKEND = '67';

const twoDigits = (number) => String(number).padStart(2, '0');

/** The place, from 1, of the pattern in `list` that `word` is. */
const rankIn = (list, word) => list.findIndex((source) => new RegExp(`^(?:${source})s?$`).test(word)) + 1;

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

function clockTime(hour, minute = 0) {
  const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
  return isTime(time) && { time };
}

const morning = ({ hour, minute }) => hour <= 12 && clockTime(hour % 12, minute);

const afternoon = ({ hour, minute }) => hour > 0 && clockTime(hour < 12 ? Number(hour) + 12 : hour, minute);

const daily = (clock) => clock && { ...clock, repeat: { unit: 'day' } };

const onWeekdays = (weekdays, every = 1) => ({
  repeat: { unit: 'week', every, weekdays },
  firstFrom: (day) =>
    Array.from(weekdays, (weekday) => weekdayAfter(addDays(day, -1), Number(weekday))).sort()[0],
});

export const MEANINGS = {
  date: {
    today: (_groups, { today }) => ({ date: today }),
    tomorrow: (_groups, { today }) => ({ date: addDays(today, 1) }),
    dayAfterTomorrow: (_groups, { today }) => ({ date: addDays(today, 2) }),
    weekday: ({ weekday }, { today, table }) => ({
      date: weekdayAfter(today, rankIn(table.weekdays, weekday)),
    }),
    periodsAhead: ({ count, unit }, { today, table }) =>
      dated(onePeriodAfter(today, { unit: unitOf(unit, table), every: countOf(count, table) })),
    dayOfYear: ({ weekday, number, month, year }, { today, table }) =>
      dated(nextDayOfYear(today, number, rankIn(table.months, month), year), weekday, table),
    dayOfMonth: ({ weekday, number }, { today, table }) =>
      dated(nextDayOfMonth(today, number), weekday, table),
    figures: ({ first, second, year }, { today, isDayFirst }) =>
      dated(
        isDayFirst ? nextDayOfYear(today, first, second, year) : nextDayOfYear(today, second, first, year),
      ),
  },

  time: {
    noon: () => clockTime(12),
    morning,
    afternoon,
    everyMorning: (groups) => daily(morning(groups)),
    everyEvening: (groups) => daily(afternoon(groups)),
    fullClock: ({ hour, minute }) => clockTime(hour, minute),
    // Nobody means three in the night by "at 3", or breakfast time by "dinner at 8".
    halfClock({ hour, minute }, { table, wholeText }) {
      const isLate =
        table.evening.test(wholeText) || (hour <= table.lastAfternoonHour && !table.dawn.test(wholeText));
      return clockTime(isLate ? (hour % 12) + 12 : hour, minute);
    },
    timeAhead({ hours = '0', minutes = '0' }, { today, time: now, table }) {
      const aheadMs = (60 * countOf(hours, table) + countOf(minutes, table)) * MINUTE_MS;
      const { day, time } = fromUtcDate(new Date(asUtcDate(today, now).getTime() + aheadMs));
      return aheadMs > 0 && { date: day, time };
    },
  },

  repeat: {
    everyPeriod({ count, other, unit }, { table }) {
      const every = other ? 2 : countOf(count, table);
      return every > 0 && { repeat: { unit: unitOf(unit, table), every } };
    },
    workingDays: () => onWeekdays(MONDAY_TO_FRIDAY),
    weekends: () => onWeekdays(WEEKEND),
    namedWeekdays({ names, other }, { table }) {
      const ranks = names.split(/[ ,]/).map((name) => rankIn(table.weekdays, name));
      return onWeekdays([...new Set(ranks.filter(Boolean))].sort().join(''), other ? 2 : 1);
    },
    everyDayOfMonth({ number }) {
      if (number === '31') return { repeat: { unit: 'month', monthly: 'lastDay' }, firstFrom: lastOfMonth };
      const firstFrom = (day) => nextDayOfMonth(day, number);
      return number > 0 && number < 31 && { repeat: { unit: 'month' }, firstFrom };
    },
  },
};
