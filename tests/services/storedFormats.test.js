import { readEvent } from '../../src/services/calendar/events';
import { readCalendarWeek } from '../../src/services/calendar/weeks';
import { readDashboard } from '../../src/services/dashboard';
import { readDream } from '../../src/services/dreams';
import { readExtras } from '../../src/services/extras';
import { readMenu } from '../../src/services/meals';
import { readProfile } from '../../src/services/profile';
import { readQuest } from '../../src/services/quests';
import { readRecipe, readRecipes } from '../../src/services/recipes';
import { runPass } from '../../src/services/reminders/pass';
import { readSportWeek } from '../../src/services/sessions';
import { readMenuLines } from '../../src/services/shopping';
import { readDay } from '../../src/services/tasks/days';
import { readTask } from '../../src/services/tasks/saving';
import { readUpcoming } from '../../src/services/tasks/upcoming';
import { readWeights } from '../../src/services/weights';
import { readWorkout } from '../../src/services/workouts';
import { control, Notifier } from '../fakes/memoryNotifier';
import { disk } from '../fakes/sqlite';
import { restoreText } from '../support/backup';
import { loadVersion1, readFixture } from '../support/fullDatabase';
import { reinstall } from '../support/process';
import { MONDAY, openDatabase, TODAY } from '../support/records';

jest.mock('../../src/services/device/notifier', () => require('../fakes/memoryNotifier'));

const schema = () => disk.rows('SELECT name, sql FROM sqlite_schema ORDER BY name');

// Each holds all that the one of the release before does.
const SINCE_1_1 = [
  ['a version 2 database', () => disk.exec(readFixture('version-2.sql'))],
  ['a backup of release 1.1.0', () => restoreText(readFixture('backup-1.1.0.json'))],
];

describe.each([['a version 1 database', loadVersion1], ...SINCE_1_1])('%s', (_name, load) => {
  beforeEach(async () => {
    control.reset();
    await load();
    await openDatabase();
  });

  test('ends with the same schema as a new one', async () => {
    const migrated = schema();
    await reinstall();
    await openDatabase();
    expect(schema()).toEqual(migrated);
  });

  test('gives back its profile', async () => {
    expect(await readProfile()).toMatchObject({
      appearance: 'dark',
      goalType: 'lose',
      dailyKcalTarget: 1900,
      startWeightKg: 90,
      targetWeightKg: 80.5,
      heightCm: 178,
      defaultPeople: 3,
      morningTime: '06:30',
      eveningTime: '19:15',
      notifTasks: true,
      calendarSync: false,
      totalXp: 115,
    });
  });

  test('gives back its tasks and their reminders', async () => {
    expect(await readDay(TODAY, { today: TODAY })).toMatchObject({
      leftoverCount: 1,
      tasks: [
        { title: 'Call the dentist', time: '17:30', reminderMin: 30, done: false },
        { title: 'L\'été "chaud" 🎉', time: null, done: true },
      ],
    });
    expect((await readUpcoming({ search: 'ete', today: TODAY, tickedIds: [] }, 9)).rows).toHaveLength(1);
    expect((await readTask('task-done')).doneAt).toBe(Date.parse('2027-01-06T07:00Z'));
    await runPass();
    const nearest = (await Notifier.pending())
      .slice(0, 4)
      .map(({ title, fireAt }) => [title, new Date(fireAt).toISOString()]);
    expect(nearest).toEqual([
      ['Post the parcel', '2027-01-06T09:05:00.000Z'],
      ['Call the dentist', '2027-01-06T16:00:00.000Z'],
      ['Core', '2027-01-08T18:15:00.000Z'],
      ['Choir', '2027-01-12T16:50:00.000Z'],
    ]);
  });

  test('gives back its quests, dreams and events', async () => {
    expect(await readQuest('quest-active')).toMatchObject({
      title: 'Run 10 km',
      description: 'Without stopping',
      difficulty: 'hard',
      status: 'active',
      xp: 50,
    });
    expect(await readQuest('quest-done')).toMatchObject({
      status: 'completed',
      xp: 25,
      completedAt: Date.parse('2027-01-02T10:00Z'),
    });
    expect(await readDream('dream')).toMatchObject({
      title: 'See an aurora',
      horizon: 'lifetime',
      note: 'Tromsø, in winter',
      achieved: true,
      links: [{ label: 'Guide', url: 'https://example.org/aurora' }],
    });
    expect(await readEvent('event-weekly')).toMatchObject({
      startsAt: Date.parse('2026-09-01T16:00Z'),
      endsAt: Date.parse('2026-09-01T17:30Z'),
      timeZone: 'Europe/Paris',
      recurrence: 'weekly',
    });
    expect(await readEvent('event-on-phone')).toMatchObject({
      title: 'Trip',
      allDay: true,
      startDay: '2027-01-09',
      endDay: '2027-01-10',
      deviceCalendarId: 'home',
      deviceEventId: '42',
    });
  });

  test('gives back its recipes, menu and shopping list', async () => {
    expect(await readRecipe('recipe')).toMatchObject({
      baseServings: 4,
      kcalPerServing: 450,
      ingredients: [
        { name: 'Crème', quantity: 0.5, unit: 'l' },
        { name: 'Sucre', quantity: 100, unit: 'g' },
      ],
    });
    expect((await readRecipes({ search: 'brulee' }, 10)).rows).toMatchObject([{ name: 'Crème brûlée' }]);
    expect((await readMenu(MONDAY)).meals).toMatchObject([
      { date: TODAY, slot: 'dinner', people: 6, eaten: true },
    ]);
    expect((await readMenuLines(MONDAY)).rows).toMatchObject([
      { name: 'Crème', quantity: 0.75, checked: true },
    ]);
    expect((await readExtras(null, 10)).rows).toContainEqual(
      expect.objectContaining({ name: 'Batteries', quantity: 4 }),
    );
  });

  test('gives back its workouts, sessions and weights', async () => {
    expect(await readWorkout('workout')).toMatchObject({
      name: 'Core',
      durationMin: 30,
      intensity: 'high',
      exercises: [
        { name: 'Squat', sets: 3, reps: 12, seconds: null },
        { name: 'Plank', sets: 2, reps: null, seconds: 45 },
      ],
    });
    expect((await readSportWeek(MONDAY)).sessions).toMatchObject([
      { date: TODAY, slot: 'morning', done: true, kcalBurned: 280 },
      { date: '2027-01-08', slot: 'evening', done: false },
    ]);
    expect((await readDashboard(MONDAY, { today: '2027-01-10' })).days[2].balance).toBe(450 - 280 - 1900);
    expect((await readWeights(null, 10)).rows).toMatchObject([{ date: '2027-01-05', kg: 84.5 }]);
  });
});

test.each(SINCE_1_1)('%s gives back its series, past targets and other food', async (_name, load) => {
  const tasksOn = async (day) => (await readDay(day, { today: TODAY })).tasks;
  const weekendOf = async (monday) =>
    (await readCalendarWeek(monday, { zone: 'Europe/Paris' })).days
      .slice(5)
      .flatMap(({ timed }) => timed.map(({ startTime, endTime }) => `${startTime}–${endTime}`));
  await load();

  const medicine = { title: 'Medicine', note: 'With water', important: true, keepsReminding: true };
  expect(await tasksOn('2027-02-01')).toMatchObject([{ ...medicine, time: '07:00', done: true }]);
  expect(await tasksOn('2027-02-03')).toEqual([]);
  expect(await tasksOn('2027-06-30')).toMatchObject([{ ...medicine, time: '08:00', done: false }]);
  expect(await tasksOn('2027-07-02')).toEqual([]);
  const [descale] = await tasksOn('2027-02-02');
  expect((await readTask(descale.id)).rule).toMatchObject({ unit: 'month', afterDone: true });

  expect(await weekendOf('2027-03-29')).toEqual(['22:00–24:00', '00:00–06:00']);
  expect(await weekendOf('2027-04-05')).toEqual(['08:00–16:00']);
  expect(await weekendOf('2027-04-19')).toEqual([]);
  expect((await readDashboard(MONDAY, { today: TODAY })).days[0].balance).toBe(700 - 2100);
});
