import * as fc from 'fast-check';
import { addDays, dayGap, isDay, mondayOf, sundayOf } from '../../src/utils/days';
import { clockAt, instantAt } from '../../src/utils/zones';
import { anyDay, anyTime, anyZone } from '../support/arbitraries';

test('adding days and measuring them agree, and every day lies in its own week', () => {
  fc.assert(
    fc.property(anyDay(), fc.integer({ min: -800, max: 800 }), (day, count) => {
      expect(isDay(addDays(day, count))).toBe(true);
      expect(dayGap(day, addDays(day, count))).toBe(count);
      expect(new Date(mondayOf(day)).getUTCDay()).toBe(1);
      expect(mondayOf(day) <= day && day <= sundayOf(day)).toBe(true);
    }),
  );
});

test('a clock time comes back from its instant, or later if the clock skipped it', () => {
  fc.assert(
    fc.property(anyDay(), anyTime, anyZone, (day, time, zone) => {
      const instant = instantAt(day, time, zone);
      const reading = (at) => Object.values(clockAt(at, zone)).join(' ');
      expect(reading(instant) >= `${day} ${time}`).toBe(true);
      expect(reading(instant - 61 * 60_000) < `${day} ${time}`).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['2027-03-28', '02:30', 'Europe/Paris', '2027-03-28T01:30Z'],
  ['2027-10-31', '02:30', 'Europe/Paris', '2027-10-31T00:30Z'],
  ['2027-03-14', '02:30', 'America/Toronto', '2027-03-14T07:30Z'],
  ['2027-11-07', '01:30', 'America/Toronto', '2027-11-07T05:30Z'],
  ['2027-04-04', '02:30', 'Australia/Sydney', '2027-04-03T15:30Z'],
  ['2027-10-03', '02:30', 'Australia/Sydney', '2027-10-02T16:30Z'],
])('%s %s in %s, at a clock change, is %s', (day, time, zone, instant) => {
  expect(instantAt(day, time, zone)).toBe(Date.parse(instant));
});
