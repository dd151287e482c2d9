// The engine over the in-memory Notifier.
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { startReminders } from '../../src/services/reminders/engine';
import { deleteTask, toggleTask } from '../../src/services/tasks';
import { announce } from '../../src/store/changes';
import { addDays } from '../../src/utils/days';
import { control, Notifier } from '../fakes/memoryNotifier';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import { anyDay, anyTime, anyZone, step } from '../support/arbitraries';
import { logged } from '../support/logged';
import { reinstall } from '../support/process';
import { openDatabase, storeEvent, storeSession, storeTask, storeWorkout, TODAY } from '../support/records';

jest.mock('../../src/services/device/notifier', () => require('../fakes/memoryNotifier'));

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

async function resumeAt(instant) {
  jest.setSystemTime(instant);
  announce(['foreground']);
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
  expect(await pendingTitles()).toEqual(titles.slice(0, 60));

  control.calls = [];
  await storeReminder('Nearer', TODAY, '18:00');
  await settle();
  expect(await pendingTitles()).toEqual(['Nearer', ...titles.slice(0, 59)]);
  expect(control.calls).toEqual(['cancel', 'schedule']);

  stop();
  jest.setSystemTime(new Date('2027-01-16T12:00Z'));
  await control.ringDue();
  await start();
  expect(await pendingTitles()).toEqual(titles.slice(10, 70));
});

test('tasks, events and sport share the 60 places by time', async () => {
  await storeEvent('Event', { recurrence: 'daily', reminderMin: 0 });
  await storeSession(TODAY, 'evening', await storeWorkout('Sport'));
  await storeReminder('Task', TODAY, '11:00');
  await storeReminder('Too far', '2027-06-01', '11:00');
  await settle();
  expect(await pendingTitles()).toEqual(['Task', 'Event', 'Sport', ...Array(57).fill('Event')]);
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

test('a clock that is set back does not ring a reminder again', async () => {
  await storeReminder('Call', TODAY, '11:00');
  await settle();
  jest.setSystemTime(new Date('2027-01-06T11:00+01:00'));
  await control.ringDue();
  await settle();
  control.swipeAllAway();
  await resumeAt(new Date('2027-01-06T10:30+01:00'));
  expect(await pendingTitles()).toEqual([]);
});

describe('any run of edits, clock jumps, zone changes, restarts and failures', () => {
  const task = { date: anyDay(TODAY, 3), time: anyTime, reminderMin: fc.constantFrom(null, 0, 10, 60) };
  const STEPS = fc.oneof(
    { weight: 3, arbitrary: step('add', { ...task, copies: fc.constantFrom(1, 1, 1, 25) }) },
    step('edit', { pick: fc.nat(), ...task }),
    step('tick', { pick: fc.nat() }),
    step('delete', { pick: fc.nat() }),
    { weight: 2, arbitrary: step('jump', { minutes: fc.integer({ min: -120, max: 900 }) }) },
    step('fly', { zone: anyZone }),
    step('closeFor', { minutes: fc.nat(900), zone: anyZone }),
    step('fail', { calls: fc.subarray(['schedule', 'cancel']) }),
  );

  async function passTime(minutes) {
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await control.ringDue();
    control.swipeAllAway();
  }

  const ACTIONS = {
    async add({ copies, ...fields }) {
      for (let copy = 0; copy < copies; copy += 1) await storeTask('Task', fields);
    },
    edit: (fields, id) => id && storeTask('Edited', fields, id),
    tick: (_fields, id) => id && toggleTask(id),
    delete: (_fields, id) => id && deleteTask(id),
    jump: ({ minutes }) => passTime(minutes),
    fly: ({ zone }) => Object.assign(phone, { zone }),
    fail: ({ calls }) => Object.assign(control, { shouldFail: (name) => calls.includes(name) }),
    async closeFor({ minutes, zone }) {
      stop();
      await passTime(minutes);
      phone.zone = zone;
      await start();
    },
  };

  /** The plan, worked out from the whole table with none of the app's code. */
  function expectedTimes() {
    const rung = control.rung.map(({ id }) => id);
    return disk
      .rows('SELECT * FROM tasks WHERE NOT done AND reminderMin IS NOT NULL')
      .filter(
        ({ id, date, time, reminderMin }) => !rung.includes(`task/${id}/${date}T${time}/${reminderMin}`),
      )
      .map(
        ({ date, time, reminderMin }) =>
          DateTime.fromISO(`${date}T${time}`, { zone: phone.zone }).toMillis() - reminderMin * 60_000,
      )
      .filter((fireAt) => fireAt > Date.now())
      .sort((a, b) => a - b)
      .slice(0, 60);
  }

  test('ends with the pending list equal to the plan, and nothing rung twice', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(STEPS, { maxLength: 25, size: 'max' }), async (steps) => {
        stop();
        [control, phone].forEach((fake) => fake.reset());
        jest.setSystemTime(new Date('2027-01-06T09:00:20Z'));
        await reinstall();
        await start();

        for (const { type, pick, ...fields } of [...steps, { type: 'fail', calls: [] }]) {
          const tasks = disk.rows('SELECT id FROM tasks ORDER BY position');
          await ACTIONS[type](fields, tasks[pick % tasks.length]?.id);
          await resumeAt(Date.now());
          expect((await Notifier.pending()).length).toBeLessThanOrEqual(60);
        }

        const pending = await Notifier.pending();
        expect(pending.map(({ fireAt }) => fireAt).sort((a, b) => a - b)).toEqual(expectedTimes());
        expect(new Set(control.rung.map(({ id }) => id)).size).toBe(control.rung.length);
        const notifIds = disk
          .rows('SELECT notifId FROM tasks WHERE notifId IS NOT NULL')
          .map(({ notifId }) => notifId);
        expect(notifIds.sort()).toEqual(pending.map(({ id }) => id).sort());
      }),
      { numRuns: 120 },
    );
    expect(logged.take()).toMatch(/(schedule|cancel) failed/);
  });
});
