import * as fc from 'fast-check';
import { addDays, LAST_DAY } from '../../src/utils/days';
import { fromClockTimes, timesProblem } from '../../src/utils/rules/eventTimes';
import { eventDays, occurrencesBetween } from '../../src/utils/rules/recurrence';
import { layOutDay } from '../../src/utils/rules/weekLayout';
import { clockAt } from '../../src/utils/zones';
import { anyDay, anyTime, anyZone } from '../support/arbitraries';

const eventOn = (day, startTime, endTime, { zone = 'Europe/Paris', endDate = day, ...fields } = {}) => ({
  id: `${day} ${startTime}`,
  recurrence: 'none',
  anchorDay: day,
  until: LAST_DAY,
  deviceEventId: null,
  ...fromClockTimes({ allDay: false, startDate: day, startTime, endDate, endTime }, zone),
  ...fields,
});

describe('monthly', () => {
  const daysOf = (day, from, to, deviceCalendarId) =>
    eventDays(eventOn(day, '10:00', '11:00', { recurrence: 'monthly', deviceCalendarId }), from, to);

  test('from the 31st takes the last day of shorter months, without drifting', () => {
    expect(daysOf('2027-01-31', '2027-02-01', '2027-05-31')).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
      '2027-05-31',
    ]);
  });

  test('from the 30th takes February 29 in a leap year', () => {
    expect(daysOf('2027-12-30', '2028-02-01', '2028-03-31')).toEqual(['2028-02-29', '2028-03-30']);
  });

  test('from the 29th takes February 28 in a common year', () => {
    expect(daysOf('2024-02-29', '2027-02-01', '2027-03-31')).toEqual(['2027-02-28', '2027-03-29']);
  });

  test('on the phone skips shorter months, as its calendar does', () => {
    expect(daysOf('2027-01-31', '2027-02-01', '2027-05-31', '7')).toEqual(['2027-03-31', '2027-05-31']);
  });
});

test('every occurrence has the typed clock times, wherever the clock has them', () => {
  fc.assert(
    fc.property(anyDay('2027-03-01', 250), anyTime, anyTime, anyZone, (day, startTime, endTime, zone) => {
      const endDate = addDays(day, endTime > startTime ? 0 : 1);
      const events = [eventOn(day, startTime, endTime, { zone, endDate, recurrence: 'weekly' })];
      const found = occurrencesBetween({ events, from: day, to: addDays(day, 363), zone });
      const off = found.filter(
        ({ startsAt, endsAt }) =>
          clockAt(startsAt, zone).time !== startTime || clockAt(endsAt, zone).time !== endTime,
      );
      expect(found).toHaveLength(52);
      expect(found.every(({ startsAt, endsAt }) => endsAt > startsAt)).toBe(true);
      // Once a year the clock skips an hour.
      expect(off.length).toBeLessThanOrEqual(1);
    }),
  );
});

test('weekly from March 23 at 18:00 is 16:00Z on March 30', () => {
  const events = [eventOn('2027-03-23', '18:00', '19:00', { recurrence: 'weekly' })];
  expect(occurrencesBetween({ events, from: '2027-03-29', to: '2027-04-04', zone: 'UTC' })).toMatchObject([
    { startsAt: Date.parse('2027-03-30T16:00Z') },
  ]);
});

test('a daily event is seen on each day of any week, from any zone, at its own clock time', () => {
  fc.assert(
    fc.property(anyDay('2027-01-01', 800), anyZone, anyZone, (from, home, zone) => {
      const events = [eventOn('2020-01-01', '12:00', '12:01', { zone: home, recurrence: 'daily' })];
      const found = occurrencesBetween({ events, from, to: addDays(from, 6), zone });
      // A clock change can move one occurrence across the viewer's midnight.
      expect(Math.abs(found.length - 7)).toBeLessThanOrEqual(1);
      expect(new Set(found.map(({ startsAt }) => clockAt(startsAt, home).time))).toEqual(new Set(['12:00']));
    }),
  );
});

test('no two events of a day are drawn over each other', () => {
  const day = '2027-01-06';
  fc.assert(
    fc.property(fc.array(fc.tuple(anyTime, anyTime), { maxLength: 12 }), (pairs) => {
      const events = pairs.map((pair) => eventOn(day, ...[...pair].sort()));
      const { timed } = layOutDay(
        day,
        occurrencesBetween({ events, from: day, to: day, zone: 'Europe/Paris' }),
        'Europe/Paris',
      );
      expect(timed).toHaveLength(events.length);
      for (const a of timed) {
        const overlapping = timed.filter((b) => b !== a && a.top < b.bottom && b.top < a.bottom);
        expect(overlapping.filter((b) => b.lane === a.lane || b.lanes !== a.lanes)).toEqual([]);
      }
    }),
  );
});

test.each([
  ['2027-01-06', '14:00', 'none', 'endNotAfterStart'],
  ['2027-01-07', '14:00', 'daily', null],
  ['2027-01-07', '14:01', 'daily', 'longerThanRepeat'],
  ['2029-01-07', '14:00', 'none', null],
])('from January 6 at 14:00 to %s %s, repeating %s: %s', (endDate, endTime, recurrence, problem) => {
  expect(timesProblem(eventOn('2027-01-06', '14:00', endTime, { endDate }), recurrence)).toBe(problem);
});
