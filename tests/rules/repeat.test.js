import * as fc from 'fast-check';
import { RRule } from 'rrule';
import { localeFor } from '../../src/i18n';
import { describeRepeat } from '../../src/i18n/describeRepeat';
import { addDays } from '../../src/utils/days';
import {
  firstRepeats,
  latestRepeat,
  MONTHLY_PLACES,
  PLAIN_REPEAT,
  REPEAT_UNITS,
  repeatDays,
} from '../../src/utils/rules/repeat';
import { anyDay } from '../support/arbitraries';

const ruleOf = (startDay, fields) => ({ ...PLAIN_REPEAT, startDay, anchorDay: startDay, ...fields });

test.each([
  ['2027-01-31', { unit: 'month' }, ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['2028-01-30', { unit: 'month' }, ['2028-02-29', '2028-03-30']],
  ['2027-04-30', { unit: 'month', monthly: 'lastDay' }, ['2027-05-31', '2027-06-30', '2027-07-31']],
  ['2027-01-29', { unit: 'month', monthly: 'lastWeekday' }, ['2027-02-26', '2027-03-26', '2027-04-30']],
  ['2028-02-29', { unit: 'year' }, ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
])('from %s, %j goes on with %j', (start, fields, days) => {
  expect(firstRepeats(ruleOf(start, fields), days.length + 1)).toEqual([start, ...days]);
});

/** The standard skips a month that is too short, so "the last of the days up to this one" says what the app does. */
function toRfc5545({ unit, every, weekdays, monthly, startDay, until }) {
  const dtstart = new Date(startDay);
  const date = dtstart.getUTCDate();
  const weekday = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA][dtstart.getUTCDay()];
  const sameDay = { bymonthday: [28, 29, 30].filter((shorter) => shorter < date).concat(date), bysetpos: -1 };
  const inMonth = {
    sameDay,
    lastDay: { bymonthday: -1 },
    nthWeekday: { byweekday: weekday.nth(date > 28 ? -1 : Math.ceil(date / 7)) },
    lastWeekday: { byweekday: weekday.nth(-1) },
  };
  const options = {
    day: { freq: RRule.DAILY },
    week: { freq: RRule.WEEKLY, byweekday: weekdays ? Array.from(weekdays, (digit) => digit - 1) : null },
    month: { freq: RRule.MONTHLY, ...inMonth[monthly] },
    year: { freq: RRule.YEARLY, bymonth: dtstart.getUTCMonth() + 1, ...sameDay },
  };
  return new RRule({ dtstart, interval: every, until: new Date(until), ...options[unit] });
}

test('any rule, over any range, agrees with an RFC 5545 library', () => {
  const anyRule = fc.record({
    unit: fc.constantFrom(...REPEAT_UNITS),
    every: fc.integer({ min: 1, max: 5 }),
    weekdays: fc.subarray([...'1234567']).map((digits) => digits.join('')),
    monthly: fc.constantFrom(...MONTHLY_PLACES),
    until: anyDay('2027-06-01', 3000),
  });
  const anyStart = fc.oneof(
    anyDay('2027-01-01', 800),
    fc.constantFrom('2027-01-31', '2027-03-30', '2028-02-29'),
  );
  fc.assert(
    fc.property(anyStart, anyRule, anyDay('2026-06-01', 2000), fc.nat(800), (start, fields, from, span) => {
      const rule = ruleOf(start, fields);
      const to = addDays(from, span);
      const standard = toRfc5545(rule);
      const toDay = (date) => date?.toISOString().slice(0, 10);
      expect([...repeatDays(rule, from, to)]).toEqual(
        standard.between(new Date(from), new Date(to), true).map(toDay),
      );
      expect(latestRepeat(rule, to)).toBe(toDay(standard.before(new Date(to), true)));
    }),
    { numRuns: 500 },
  );
});

test.each([
  [{ unit: 'day' }, 'Every day', 'Tous les jours'],
  [{ unit: 'day', every: 3 }, 'Every 3 days', 'Tous les 3 jours'],
  [{ unit: 'week' }, 'Every Monday', 'Chaque lundi'],
  [
    { unit: 'week', weekdays: '135' },
    'Every Monday, Wednesday and Friday',
    'Chaque lundi, mercredi et vendredi',
  ],
  [{ unit: 'week', weekdays: '12345' }, 'Every weekday', 'Du lundi au vendredi'],
  [{ unit: 'week', weekdays: '1234567' }, 'Every day', 'Tous les jours'],
  [
    { unit: 'week', every: 2, weekdays: '24' },
    'Every 2 weeks on Tuesday and Thursday',
    'Toutes les 2 semaines, le mardi et le jeudi',
  ],
  [{ unit: 'month' }, 'Every month on the 1st', 'Tous les mois, le 1er'],
  [
    { unit: 'month', every: 3, anchorDay: '2027-03-22' },
    'Every 3 months on the 22nd',
    'Tous les 3 mois, le 22',
  ],
  [{ unit: 'month', anchorDay: '2027-03-12' }, 'Every month on the 12th', 'Tous les mois, le 12'],
  [{ unit: 'month', monthly: 'lastDay' }, 'Every month on the last day', 'Tous les mois, le dernier jour'],
  [
    { unit: 'month', monthly: 'nthWeekday' },
    'Every month on the first Monday',
    'Tous les mois, le premier lundi',
  ],
  [
    { unit: 'month', monthly: 'lastWeekday' },
    'Every month on the last Monday',
    'Tous les mois, le dernier lundi',
  ],
  [{ unit: 'year' }, 'Every year on 1 March', 'Tous les ans, le 1er mars'],
  [
    { unit: 'week', every: 2, afterDone: true },
    '2 weeks after it is done',
    '2 semaines après la dernière fois',
  ],
  [
    { unit: 'day', until: '2028-04-05' },
    'Every day, until 5 Apr 2028',
    'Tous les jours, jusqu’au 5 avr. 2028',
  ],
])('%j reads "%s" and "%s"', (fields, ...words) => {
  const locales = [localeFor('en', 'en-GB', true), localeFor('fr', 'fr-FR', true)];
  expect(locales.map((locale) => describeRepeat(ruleOf('2027-03-01', fields), '2027-01-06', locale))).toEqual(
    words,
  );
});
