// The kinds of reminder that a task can have, and what the screens say of them.
import { openSettings } from 'expo-linking';
import { tray } from '../fakes/expoNotifications';
import {
  addTask,
  chooseOption,
  launch,
  namesOf,
  openTab,
  press,
  quit,
  resume,
  screen,
  tapNotification,
  testOnAndroid,
  tick,
  travelTo,
} from '../support/app';
import { DAILY, openDatabase, storeSession, storeWorkout, TODAY } from '../support/records';
import { launchWith, returnOn } from '../support/tasks';

const NOTICE = 'Reminders won’t ring';
const AT_NOON = { time: '12:00', reminderMin: 0 };

/** In Paris's winter time. */
const pendingTimes = () =>
  tray.pending().map(({ at }) => new Date(Date.parse(at) + 3_600_000).toISOString().slice(5, 16));

test.each([
  [undefined, undefined, []],
  [undefined, 'On the day', ['01-14T09:00']],
  [undefined, '1 week before', ['01-07T09:00', '01-14T09:00']],
  ['18:00', '2 days before', ['01-12T18:00', '01-14T18:00']],
])('a task of 01-14 with time %s and reminder %s rings at %j', async (time, reminder, times) => {
  await launch();
  await addTask('Tax', { date: '2027-01-14', time, reminder });
  expect(pendingTimes()).toEqual(times);
});

describe('"Keep reminding"', () => {
  const launchInsisting = () => launchWith([['Dose', { ...DAILY, ...AT_NOON, keepsReminding: true }]]);
  const todaysTimes = () =>
    pendingTimes()
      .filter((at) => at.startsWith('01-06'))
      .map((at) => at.slice(6));

  test('is off at first, rings four more times, and Snooze postpones the run', async () => {
    await launch();
    await addTask('Dose', { time: '12:00' });
    expect(todaysTimes()).toEqual(['12:00']);
    await chooseOption('Dose', 'Edit');
    await press('Keep reminding', 'switch');
    await press('Save');
    expect(todaysTimes()).toEqual(['12:00', '12:15', '12:30', '12:45', '13:00']);
    await travelTo('2027-01-06T12:12+01:00');
    await tapNotification('Dose', 'Snooze 10 min');
    expect(todaysTimes()).toEqual(['12:22', '12:37', '12:52', '13:07', '13:22']);
  });

  test.each([
    ['ticked', () => tick('Dose')],
    ['done from the tray', () => tapNotification('Dose', 'Done')],
    ['skipped', () => chooseOption('Dose', 'Skip')],
    ['moved', () => chooseOption('Dose', 'Move to tomorrow')],
  ])('ends, and leaves nothing in the tray, when the occurrence is %s', async (_how, end) => {
    await launchInsisting();
    await travelTo('2027-01-06T12:31+01:00');
    expect(tray.shown.size).toBe(3);
    await end();
    expect([tray.shown.size, pendingTimes().slice(0, 2)]).toEqual([0, ['01-07T12:00', '01-07T12:15']]);
  });
});

test('after the 60th of more reminders, a last notification asks to open the app', async () => {
  await launchWith(Array.from({ length: 10 }, (_, index) => [`Task ${index}`, { ...DAILY, ...AT_NOON }]));
  quit();
  await travelTo('2027-01-20T10:00+01:00');
  expect(tray.rung).toHaveLength(61);
  expect(tray.rung.at(-1)).toMatchObject({
    title: 'Open the app to keep your reminders',
    at: '2027-01-11T11:00:10.000Z',
  });
  tray.tap(tray.rung.at(-1).title);
  await launch();
  expect([pendingTimes()[0], pendingTimes().length]).toEqual(['01-20T12:00', 61]);
});

describe('a reminder that is blocked', () => {
  const BLOCKED = ['A, 12:00, reminder won’t ring, Next'];

  test('by a refusal has its bell crossed out, and a notice only once one is set', async () => {
    tray.permission.state = 'denied';
    await openDatabase();
    await storeSession(TODAY, 'evening', await storeWorkout('Run'));
    await launch({ url: '/sport' });
    expect(screen.getByText(NOTICE)).toBeVisible();
    await openTab('Today');
    expect(screen.queryByText(NOTICE)).toBeNull();
    await addTask('A', { time: '12:00' });
    expect(namesOf('checkbox')).toEqual(BLOCKED);
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('by the Tasks switch leads to that switch', async () => {
    await launchWith([['A', AT_NOON]], { url: '/settings' });
    await press('Tasks', 'switch');
    await press('Back');
    expect(namesOf('checkbox')).toEqual(BLOCKED);
    await press('Open Settings');
    await press('Tasks', 'switch');
    await press('Back');
    expect([namesOf('checkbox'), screen.queryByText(NOTICE)]).toEqual([['A, 12:00, At time, Next'], null]);
  });

  testOnAndroid('by its channel counts as blocked, on Today and in Settings', async () => {
    await launchWith([['A', AT_NOON]]);
    tray.mute('task');
    await resume();
    expect(namesOf('checkbox')).toEqual(BLOCKED);
    await press('Settings');
    expect(screen.getByText(/category is off/)).toBeVisible();
    expect(screen.getByText('No reminder is due.')).toBeVisible();
  });
});

test('"1 day before" that is moved to tomorrow, too late for its warning, still rings', async () => {
  await launchWith([['A', { time: '09:00', reminderMin: 1440 }]]);
  expect(namesOf('checkbox')).toEqual(['A, 09:00, Late']);
  await chooseOption('A', 'Move to tomorrow');
  await press('Next day');
  expect([namesOf('checkbox'), pendingTimes()]).toEqual([['A, 09:00, 1 day before'], ['01-07T09:00']]);
});

test('a reminder that a wrong clock rang too soon rings again, and its Done works', async () => {
  await launchWith([['A', { ...AT_NOON, date: '2027-01-08' }]]);
  await returnOn('2027-01-13');
  await returnOn('2027-01-06');
  expect([pendingTimes(), tray.shown.size]).toEqual([['01-08T12:00'], 0]);
  await travelTo('2027-01-08T12:00+01:00');
  await tapNotification('A', 'Done');
  expect(screen.getByText('1 of 1 done')).toBeVisible();
});
