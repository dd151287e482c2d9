// The days on which a task or an event repeats. A rule is:
//   unit, every       its period: so many of 'day', 'week', 'month' or 'year'
//   anchorDay         the day that periods are counted from, so that none drifts
//   startDay, until   the first and the last day on which it holds
//   weekdays          for weeks: digits from 1 for Monday, such as '135', or '' for the anchor's own
//   monthly           for months: one of MONTHLY_PLACES
import {
  addDays,
  addMonths,
  dayGap,
  dayOfMonth,
  earlierOf,
  LAST_DAY,
  lastOfMonth,
  laterOf,
  mondayOf,
  monthGap,
  weekdayAfter,
  weekdayOf,
} from '../days';

export const MONDAY_TO_FRIDAY = '12345';

/** What a task's repeat holds besides its unit, until something else is chosen. */
export const PLAIN_REPEAT = { every: 1, weekdays: '', monthly: 'sameDay', afterDone: false, until: LAST_DAY };

export const weekdaysOf = ({ weekdays, anchorDay }) =>
  weekdays ? Array.from(weekdays, Number) : [weekdayOf(anchorDay)];

/** 1 for the first such weekday of its month, up to 5. */
export const weekdayRank = (day) => Math.ceil(dayOfMonth(day) / 7);

const lastWeekday = (day, anchorDay) => weekdayAfter(addDays(lastOfMonth(day), -7), weekdayOf(anchorDay));

function nthWeekday(day, anchorDay) {
  const first = weekdayAfter(addDays(day, -dayOfMonth(day)), weekdayOf(anchorDay));
  // A fifth Friday stands for the last one.
  return earlierOf(addDays(first, 7 * (weekdayRank(anchorDay) - 1)), lastWeekday(day, anchorDay));
}

const PLACE_IN_MONTH = { sameDay: (day) => day, lastDay: lastOfMonth, nthWeekday, lastWeekday };

export const MONTHLY_PLACES = Object.keys(PLACE_IN_MONTH);

// For each unit: how many lie between two days, the day so many later, and a rule's days in that day's unit.
const UNITS = {
  day: { gap: dayGap, add: addDays, daysAround: (day) => [day] },
  week: {
    gap: (from, to) => dayGap(mondayOf(from), mondayOf(to)) / 7,
    add: (day, count) => addDays(day, 7 * count),
    daysAround: (day, rule) => weekdaysOf(rule).map((weekday) => addDays(day, weekday - weekdayOf(day))),
  },
  month: {
    gap: monthGap,
    add: addMonths,
    daysAround: (day, { monthly = 'sameDay', anchorDay }) => [PLACE_IN_MONTH[monthly](day, anchorDay)],
  },
  year: {
    gap: (from, to) => Math.floor(monthGap(from, to) / 12),
    add: (day, count) => addMonths(day, 12 * count),
    daysAround: (day) => [day],
  },
};

export const REPEAT_UNITS = Object.keys(UNITS);

export const onePeriodAfter = (day, { unit, every }) => UNITS[unit].add(day, every);

const periodOf = (day, { unit, every, anchorDay }) => Math.floor(UNITS[unit].gap(anchorDay, day) / every);

function daysOfPeriod(period, rule) {
  const { add, daysAround } = UNITS[rule.unit];
  return daysAround(add(rule.anchorDay, period * rule.every), rule);
}

/** A rule's days from `from` to `to`, in order, and each only when it is asked for. */
export function* repeatDays(rule, from = rule.startDay, to = rule.until) {
  const first = laterOf(from, rule.startDay);
  const last = earlierOf(to, rule.until);
  for (let period = periodOf(first, rule); ; period += 1) {
    for (const day of daysOfPeriod(period, rule)) {
      if (day > last) return;
      if (day >= first) yield day;
    }
  }
}

export function firstRepeats(rule, count, from = rule.startDay) {
  const days = [];
  for (const day of repeatDays(rule, from)) {
    if (days.push(day) === count) break;
  }
  return days;
}

/** A rule's last day up to `to`, if it has had one. */
export function latestRepeat(rule, to) {
  const last = earlierOf(to, rule.until);
  const period = periodOf(last, rule);
  return [period - 1, period]
    .flatMap((near) => daysOfPeriod(near, rule))
    .findLast((day) => day >= rule.startDay && day <= last);
}
