// A repeat rule in words. `locale` is { t, format }.
import { dayOfMonth, LAST_DAY, weekdayOf } from '../utils/days';
import { MONDAY_TO_FRIDAY, weekdayRank, weekdaysOf } from '../utils/rules/repeat';

const DAYS_IN_WEEK = 7;
const ORDINALS = { 1: 'first', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd', 31: 'st' };

const listOf = (names, t) =>
  names.length === 1
    ? names[0]
    : t('repeat.list', { first: names.slice(0, -1).join(', '), last: names.at(-1) });

/** Such as "on the 15th" or "on the last Friday". */
export function describePlaceInMonth({ monthly, anchorDay }, { t, format }) {
  const number = dayOfMonth(anchorDay);
  return t(`repeat.places.${monthly}`, {
    number: t(`repeat.ordinals.${ORDINALS[number] ?? 'th'}`, { number }),
    rank: t(`repeat.ranks.${weekdayRank(anchorDay)}`),
    weekday: format.weekdayName(weekdayOf(anchorDay)),
  });
}

function describeWeeks(rule, { t, format }) {
  const names = weekdaysOf(rule).map((weekday) => format.weekdayName(weekday));
  const count = rule.every;
  if (rule.weekdays === MONDAY_TO_FRIDAY) return t('repeat.every.workingDays', { count });
  if (count === 1 && names.length === DAYS_IN_WEEK) return t('repeat.every.day', { count });
  const listed = count === 1 ? names : names.map((weekday) => t('repeat.onWeekday', { weekday }));
  return t('repeat.every.week', { count, on: listOf(listed, t) });
}

/** Such as "Every 2 weeks on Tuesday and Thursday". */
export function describeRhythm(rule, locale) {
  const { unit, every: count } = rule;
  if (rule.afterDone) return locale.t(`repeat.afterDone.${unit}`, { count });
  if (unit === 'week') return describeWeeks(rule, locale);
  const on =
    unit === 'month' ? describePlaceInMonth(rule, locale) : locale.format.day(rule.anchorDay, 'dayAndMonth');
  return locale.t(`repeat.every.${unit}`, { count, on });
}

export function describeRepeat(rule, today, locale) {
  const { t, format } = locale;
  if (!rule) return t('repeat.units.never');
  const rhythm = describeRhythm(rule, locale);
  return rule.until === LAST_DAY
    ? rhythm
    : t('repeat.withEnd', { rhythm, day: format.dayFrom(today, rule.until, 'short') });
}
