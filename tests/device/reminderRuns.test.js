// Random runs of the engine over the real adapter, checked at every step against a plan made with none of its code.
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { changeProfile } from '../../src/services/profile';
import { startReminders } from '../../src/services/reminders/engine';
import { deleteTask, moveTask, skipOccurrence } from '../../src/services/tasks/moving';
import { selectTasks } from '../../src/services/tasks/range';
import { readTask } from '../../src/services/tasks/saving';
import { toggleTask } from '../../src/services/tasks/ticking';
import { announce } from '../../src/store/changes';
import { read } from '../../src/store/database';
import { useReminderStatus } from '../../src/store/reminderStatus';
import { nextRing } from '../../src/utils/rules/reminders';
import { taskRings } from '../../src/utils/rules/taskRings';
import { AndroidImportance, tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import { anyDay, anyTime, anyZone, step } from '../support/arbitraries';
import { logged } from '../support/logged';
import { reinstall } from '../support/process';
import { openDatabase, storeTask, TODAY } from '../support/records';

const LAST_DAY = '2027-01-24';
const MINUTE = 60_000;

const date = anyDay(TODAY, 9);
const pick = fc.nat(8);
const details = fc.oneof(
  fc.record({
    time: anyTime,
    reminderMin: fc.constantFrom(null, 0, 10, 60, 1440, 10_080),
    keepsReminding: fc.boolean(),
  }),
  fc.record({ reminderMin: fc.constantFrom(0, 2880, 10_080), keepsReminding: fc.boolean() }),
);
const repeat = fc.option(
  fc.record({ unit: fc.constant('day'), afterDone: fc.boolean(), until: fc.constant(LAST_DAY) }),
  { freq: 2 },
);

const STEPS = fc.oneof(
  { weight: 3, arbitrary: step('add', { date, details, repeat }) },
  step('edit', { pick, details, scope: fc.constantFrom('one', 'later') }),
  step('tick', { pick }),
  step('move', { pick, date }),
  step('remove', { pick }),
  { weight: 2, arbitrary: step('answer', { button: fc.constantFrom('Done', 'Snooze 10 min') }) },
  { weight: 3, arbitrary: step('setClock', { minutes: fc.integer({ min: -2000, max: 3000 }) }) },
  step('fly', { zone: anyZone }),
  step('closeFor', { minutes: fc.nat(2000), zone: anyZone }),
  step('block', { by: fc.constantFrom(null, null, null, 'permission', 'switch', 'channel') }),
  step('failOnce', { date, details }),
);

let stop;
// When each reminder rang, by id. A clock that is set back before that instant makes it owed again.
let rangAt;

const start = () => (stop = startReminders({ onOpen() {} }));
const settle = () => jest.advanceTimersByTimeAsync(200);
const allTasks = () => read((db) => selectTasks(db, '2026-01-01', LAST_DAY));

async function passTime(minutes) {
  // Each step starts at the same second, clear of the minutes at which tasks ring.
  jest.setSystemTime((Math.floor(Date.now() / MINUTE) + minutes) * MINUTE + 20_000);
  for (const [id, { at }] of tray.scheduled) if (at <= Date.now()) rangAt.set(id, at);
  for (const [id, at] of rangAt) if (at > Date.now()) rangAt.delete(id);
  await tray.ringDue();
}

const ACTIONS = {
  add: (fields) => storeTask('Task', { ...fields, ...fields.details }),
  edit: async (fields, { id, date: day }) =>
    storeTask('Task', { ...fields.details, date: day, repeat: (await readTask(id)).rule }, id, fields.scope),
  tick: (_fields, { id }) => toggleTask(id),
  move: (fields, { id }) => moveTask(id, fields.date),
  remove: (_fields, { id, seriesId }) => (seriesId ? skipOccurrence(id) : deleteTask(id)),
  answer: ({ button }) => tray.shown.size > 0 && tray.tap('Task', button),
  setClock: ({ minutes }) => passTime(minutes),
  fly: ({ zone }) => Object.assign(phone, { zone }),
  async closeFor({ minutes, zone }) {
    stop();
    await passTime(minutes);
    tray.shown.clear();
    phone.zone = zone;
    start();
  },
  block({ by }) {
    tray.permission.state = by === 'permission' ? 'denied' : 'granted';
    tray.mute('task', by === 'channel');
    return changeProfile({ notifTasks: by !== 'switch' });
  },
  async failOnce(fields) {
    tray.isFailing = true;
    await ACTIONS.add(fields);
    await settle();
    tray.isFailing = false;
    announce(['foreground']);
  },
};

function expectedInstants({ id, date: day, time, done, reminderMin, keepsReminding, snoozedUntil }) {
  if (done || reminderMin === null) return [];
  const due = DateTime.fromISO(`${day}T${time ?? '09:00'}`, { zone: phone.zone }).toMillis();
  const named = { [reminderMin]: due - reminderMin * MINUTE };
  if (reminderMin >= 1440) named[0] = due;
  if (snoozedUntil) named[`snoozed-${snoozedUntil}`] = snoozedUntil;
  for (const minutes of keepsReminding ? [15, 30, 45, 60] : []) {
    named[`${snoozedUntil > due ? `snoozed-${snoozedUntil}` : 0}+${minutes}`] =
      Math.max(due, snoozedUntil) + minutes * MINUTE;
  }
  return Object.entries(named)
    .filter(([name, at]) => at > Date.now() && !rangAt.has(`task/${id}/${day}T${time ?? ''}/${name}`))
    .map(([, at]) => at);
}

function showsBell(task) {
  const { obstacles, rungIds } = useReminderStatus.getState();
  return !obstacles.task && nextRing(taskRings(task, phone.zone), { now: Date.now(), rungIds }) !== null;
}

async function expectTruth() {
  const canRing =
    tray.permission.state === 'granted' &&
    tray.channels.task?.importance !== AndroidImportance.NONE &&
    disk.rows('SELECT notifTasks FROM profile')[0].notifTasks === 1;
  const tasks = await allTasks();
  const instants = tasks.map((task) => (canRing ? expectedInstants(task) : []));
  const waiting = instants.flat().sort((a, b) => a - b);
  const topUp = waiting.length > 60 ? [waiting[59] + 10_000] : [];

  expect(tasks.map(showsBell)).toEqual(instants.map(({ length }) => length > 0));
  expect(tray.pending().map(({ at }) => Date.parse(at))).toEqual([...waiting.slice(0, 60), ...topUp]);
  expect(tray.mostPending).toBeLessThanOrEqual(64);
}

test('a bell shows exactly when something will ring, and the phone holds the nearest of those', async () => {
  await fc.assert(
    fc
      .asyncProperty(fc.array(STEPS, { maxLength: 25, size: 'max' }), async (steps) => {
        [tray, phone].forEach((fake) => fake.reset());
        rangAt = new Map();
        jest.setSystemTime(new Date('2027-01-06T09:00:20Z'));
        await reinstall();
        await openDatabase();
        start();
        await settle();

        for (const { type, pick: number, ...fields } of steps) {
          await passTime(0);
          const tasks = await allTasks();
          if (number === undefined || tasks.length > 0) {
            await ACTIONS[type](fields, tasks[number % tasks.length]);
          }
          if (['setClock', 'fly'].includes(type)) announce(['foreground']);
          await settle();
          await expectTruth();
        }
      })
      .afterEach(() => stop()),
    { numRuns: 100 },
  );
  expect(logged.take()).toMatch('service is unavailable');
});
