// The engine over the in-memory Notifier.
import { startReminders } from '../../src/services/reminders/engine';
import { addDays } from '../../src/utils/days';
import { control, Notifier } from '../fakes/memoryNotifier';
import { logged } from '../support/logged';
import {
  DAILY,
  openDatabase,
  storeEvent,
  storeSession,
  storeTask,
  storeWorkout,
  TODAY,
} from '../support/records';

jest.mock('../../src/services/device/notifier', () => require('../fakes/memoryNotifier'));

const TOP_UP = 'Open the app to keep your reminders';

let stop;

const settle = () => jest.advanceTimersByTimeAsync(200);
const pendingTitles = async () =>
  (await Notifier.pending()).sort((a, b) => a.fireAt - b.fireAt).map(({ title }) => title);
const storeReminder = (title, date, time, id) => storeTask(title, { date, time, reminderMin: 0 }, id);

async function start() {
  await openDatabase();
  stop = startReminders({ onOpen() {} });
  await settle();
}

beforeEach(async () => {
  control.reset();
  await start();
});
afterEach(() => stop());

test('of 200 reminders the nearest 60 are pending; a nearer one displaces the last; they top up', async () => {
  const titles = Array.from({ length: 200 }, (_, index) => `Task ${index}`);
  for (const [index, title] of [...titles.entries()].toReversed()) {
    await storeReminder(title, addDays(TODAY, index + 1), '09:00');
  }
  await settle();
  expect(await pendingTitles()).toEqual([...titles.slice(0, 60), TOP_UP]);

  control.calls = [];
  await storeReminder('Nearer', TODAY, '18:00');
  await settle();
  expect(await pendingTitles()).toEqual(['Nearer', ...titles.slice(0, 59), TOP_UP]);
  expect(control.calls).toEqual(['cancel', 'cancel', 'schedule', 'schedule']);

  stop();
  jest.setSystemTime(new Date('2027-01-16T12:00Z'));
  await control.ringDue();
  await start();
  expect(await pendingTitles()).toEqual([...titles.slice(10, 70), TOP_UP]);
});

test('tasks, events and sport share the 60 places by time', async () => {
  await storeEvent('Event', { recurrence: 'daily', reminderMin: 0 });
  await storeSession(TODAY, 'evening', await storeWorkout('Sport'));
  await storeReminder('Task', TODAY, '11:00');
  await storeReminder('Too far', '2027-06-01', '11:00');
  await settle();
  expect(await pendingTitles()).toEqual(['Task', 'Event', 'Sport', ...Array(57).fill('Event'), TOP_UP]);
});

test.each([
  ['is about to ring', '2027-01-06T10:59:58+01:00'],
  ['is being delivered late', '2027-01-06T11:00:30+01:00'],
])('a reminder that %s is left alone by a pass', async (_when, instant) => {
  const id = await storeReminder('Call', TODAY, '11:00');
  await settle();
  control.calls = [];
  jest.setSystemTime(new Date(instant));
  await storeReminder('Renamed', TODAY, '11:00', id);
  await settle();
  expect([control.calls, await pendingTitles()]).toEqual([[], ['Call']]);
});

test('a stop between the write and the scheduling is repaired at launch', async () => {
  await storeReminder('Call', TODAY, '11:00');
  stop();
  await settle();
  expect(await pendingTitles()).toEqual([]);
  await start();
  expect(await pendingTitles()).toEqual(['Call']);
});

test('a reminder that could not be cancelled still takes its place', async () => {
  const id = await storeTask('Old', { ...DAILY, time: '11:00', reminderMin: 0 });
  await settle();
  control.shouldFail = (name) => name === 'cancel';
  await storeTask('New', { ...DAILY, time: '12:00', reminderMin: 0 }, id, 'later');
  await settle();
  expect(await Notifier.pending()).toHaveLength(61);
  expect(logged.take()).toMatch('cancel failed');
});

test('a warning a week ahead is not hidden behind nearer tasks', async () => {
  for (let count = 0; count < 70; count += 1) await storeReminder('Near', '2027-01-10', '12:00');
  await storeTask('Tax', { date: '2027-01-16', reminderMin: 10_080 });
  await settle();
  expect((await pendingTitles())[0]).toBe('Tax');
});
