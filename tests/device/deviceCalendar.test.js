// One contract for the stand-in and for the real adapter over a fake of expo-calendar.
import { Platform } from 'react-native';
import { DeviceCalendar as adapter } from '../../src/services/device/deviceCalendar';
import { LAST_DAY } from '../../src/utils/days';
import { agenda } from '../fakes/expoCalendar';
import { control, DeviceCalendar as standIn } from '../fakes/memoryCalendar';
import { phone } from '../fakes/phone';

const CALENDARS = [
  ['the stand-in', standIn, () => Object.assign(control, { permission: 'denied' })],
  ['the adapter', adapter, () => Object.assign(agenda.permission, { state: 'denied' })],
];

const at = (time) => Date.parse(`2027-01-06T${time}Z`);
const YEAR = [Date.parse('2027-01-01'), Date.parse('2028-01-01')];
const PLAIN = { title: 'Choir', recurrence: 'none', timeZone: 'Europe/Paris' };
const TIMED = { ...PLAIN, allDay: false, startsAt: at('13:00'), endsAt: at('14:00') };
const ALL_DAY = {
  ...PLAIN,
  allDay: true,
  startDay: '2027-07-14',
  endDay: '2027-07-15',
  startsAt: null,
  endsAt: null,
};

describe.each(CALENDARS)('%s', (_name, DeviceCalendar, deny) => {
  beforeEach(() => control.reset());

  test('returns the events that overlap a range, and no others', async () => {
    const id = await DeviceCalendar.create('home', TIMED);
    expect(await DeviceCalendar.events(at('13:30'), at('13:45'))).toMatchObject([
      { id, title: 'Choir', startsAt: at('13:00'), endsAt: at('14:00') },
    ]);
    expect(await DeviceCalendar.events(at('14:00'), at('15:00'))).toEqual([]);
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'keeps an all-day event’s dates in %s',
    async (zone) => {
      phone.zone = zone;
      await DeviceCalendar.create('home', ALL_DAY);
      expect(await DeviceCalendar.events(...YEAR)).toMatchObject([
        { allDay: true, startDay: '2027-07-14', endDay: '2027-07-15' },
      ]);
    },
  );

  test('updates the title alone, or with the times', async () => {
    const id = await DeviceCalendar.create('home', ALL_DAY);
    await DeviceCalendar.update(id, { title: 'Renamed' });
    expect(await DeviceCalendar.find(id)).toMatchObject({
      title: 'Renamed',
      allDay: true,
      startDay: '2027-07-14',
    });
    await DeviceCalendar.update(id, { title: 'Moved', schedule: { ...ALL_DAY, startDay: '2027-07-15' } });
    expect(await DeviceCalendar.find(id)).toMatchObject({ title: 'Moved', startDay: '2027-07-15' });
  });

  test('removes an event, even twice, and then finds nothing', async () => {
    const id = await DeviceCalendar.create('home', TIMED);
    await DeviceCalendar.remove(id);
    await DeviceCalendar.remove(id);
    expect(await DeviceCalendar.find(id)).toBeNull();
  });

  test('returns empty lists when access is denied', async () => {
    await DeviceCalendar.create('home', TIMED);
    deny();
    expect([await DeviceCalendar.list(), await DeviceCalendar.events(...YEAR)]).toEqual([[], []]);
  });
});

test('the adapter writes an all-day event in its platform’s way', async () => {
  await adapter.create('home', ALL_DAY);
  expect(agenda.all()).toMatchObject([
    Platform.select({
      android: {
        startDate: '2027-07-14T00:00:00.000Z',
        endDate: '2027-07-16T00:00:00.000Z',
        timeZone: 'UTC',
      },
      ios: { startDate: '2027-07-13T22:00:00.000Z', endDate: '2027-07-15T21:59:59.000Z' },
    }),
  ]);
});

test('the adapter gives a series a last day, moves it and takes it away', async () => {
  const series = { ...TIMED, recurrence: 'weekly', clockMinutes: 60 };
  const count = async () => (await adapter.events(...YEAR)).length;
  const id = await adapter.create('home', { ...series, until: '2027-01-20' });
  expect(await count()).toBe(3);
  expect(await adapter.find(id)).toMatchObject({
    recurrence: 'weekly',
    repeatsUntil: Date.parse('2027-01-20T22:59Z'),
  });
  await adapter.update(id, { schedule: { ...series, until: '2027-01-19' } });
  expect(await count()).toBe(2);
  await adapter.update(id, { schedule: { ...series, until: LAST_DAY } });
  expect(await count()).toBe(52);
});
