import AsyncStorage from '@react-native-async-storage/async-storage';
import { agenda } from '../fakes/expoCalendar';
import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import {
  addTask,
  appStateListeners,
  mount,
  pressSystemBack,
  quit,
  settle,
  testOnAndroid,
  travelTo,
  choose,
  chooseOption,
  dayPercent,
  get,
  launch,
  namesOf,
  press,
  query,
  restart,
  screen,
  tick,
  type,
} from '../support/app';
import { loadVersion1 } from '../support/fullDatabase';
import { logged } from '../support/logged';
import { openDatabase, storeTask } from '../support/records';

const profile = () => disk.rows('SELECT * FROM profile')[0];

async function continueTimes(count) {
  for (let step = 0; step < count; step += 1) await press('Continue');
}

describe('onboarding', () => {
  beforeEach(() => {
    tray.permission.state = 'unasked';
    agenda.permission.state = 'unasked';
  });

  test('acceptance 1: a fresh install adds a task, ticks it, and has it after a restart', async () => {
    await launch({ isOnboarded: false });
    await continueTimes(3);
    expect(screen.getByText('No tasks for this day')).toBeVisible();
    expect(dayPercent()).toBe(0);

    await addTask('Water the plants');
    await tick('Water the plants');
    expect(dayPercent()).toBe(100);

    await restart();
    expect(get('checkbox', 'Water the plants')).toBeChecked();
    expect(dayPercent()).toBe(100);
  });

  test('Continue alone invents no weight, asks for notifications and leaves the calendar alone', async () => {
    await launch({ isOnboarded: false });
    await continueTimes(3);
    expect(profile()).toMatchObject({
      goalType: 'maintain',
      dailyKcalTarget: 2000,
      defaultPeople: 1,
      startWeightKg: null,
      targetWeightKg: null,
      calendarSync: 0,
    });
    expect([tray.permission.promptCount, agenda.permission.promptCount]).toEqual([1, 0]);
    expect(await AsyncStorage.multiGet(['language', 'onboarded'])).toEqual([
      ['language', 'en'],
      ['onboarded', 'true'],
    ]);
  });

  test('refusing both permissions still leads to Today', async () => {
    tray.permission.answer = 'denied';
    agenda.permission.answer = 'denied';
    await launch({ isOnboarded: false });
    await continueTimes(2);
    await press('Sync with the phone’s calendar', 'switch');
    await press('Continue');
    expect(agenda.permission.promptCount).toBe(1);
    expect(get('tab', 'Today')).toBeSelected();
  });

  test('a target weight must agree with the goal', async () => {
    await launch({ isOnboarded: false });
    await press('Continue');
    await choose('Lose');
    type('Start weight (kg)', '84,5');
    type('Target weight (kg)', '90');
    await press('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(/target must be below/);

    type('Target weight (kg)', ' 80.5 ');
    await press('Continue');
    expect(profile()).toMatchObject({ goalType: 'lose', startWeightKg: 84.5, targetWeightKg: 80.5 });
  });

  test('the error about a target weight goes when the goal is changed', async () => {
    await launch({ isOnboarded: false });
    await press('Continue');
    type('Start weight (kg)', '84');
    type('Target weight (kg)', '90');
    await press('Continue');
    expect(screen.getByRole('alert')).toHaveTextContent(/To maintain/);
    await choose('Gain');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  testOnAndroid('Back goes back a step, and leaves the app only from the first', async () => {
    await launch({ isOnboarded: false });
    await continueTimes(2);
    await pressSystemBack();
    expect(screen.getByText('Step 2 of 3')).toBeVisible();
    expect([await pressSystemBack(), await pressSystemBack()]).toEqual([true, false]);
  });

  test.each([
    ['fr-CA', 'Continuer'],
    ['de-DE', 'Continue'],
  ])('a phone set to %s starts with "%s"', async (languageTag, button) => {
    phone.languageTag = languageTag;
    await launch({ isOnboarded: false });
    expect(get('button', button)).toBeVisible();
  });
});

describe('settings', () => {
  test('acceptance 12: French applies to every tab label at once, and is kept', async () => {
    const french = ['Aujourd’hui', 'Quêtes', 'Rêves', 'Calendrier', 'Menu', 'Sport', 'Bilan'];
    await launch();
    await press('Settings');
    await choose('Français');
    await press('Retour');
    expect(namesOf('tab')).toEqual(french);
    await restart();
    expect(namesOf('tab')).toEqual(french);
  });

  test('times follow the phone’s 12-hour setting', async () => {
    phone.uses24hourClock = false;
    await launch();
    await addTask('Call', { time: '17:30', reminder: 'No reminder' });
    expect(get('checkbox', /^Call, 5:30\sPM,/)).toBeVisible();
  });

  test('deleting all data asks twice, cancels reminders, offers no Undo and returns to onboarding', async () => {
    await launch();
    await addTask('Rings', { time: '18:00' });
    await addTask('Deleted');
    await chooseOption('Deleted', 'Delete');
    await press('Settings');
    type('Daily kcal target', '1800');

    await press('Delete all data');
    await press('Delete');
    await press('Cancel');
    expect(disk.rows('SELECT title FROM tasks')).toEqual([{ title: 'Rings' }]);

    await press('Delete all data');
    await press('Delete');
    await press('Delete');
    expect(get('button', 'Continue')).toBeVisible();
    expect(query('button', 'Undo')).toBeNull();
    expect(tray.pending()).toEqual([]);
    const { profile: profiles, ...tables } = disk.contents();
    expect(Object.values(tables).flat()).toEqual([]);
    expect(profiles).toMatchObject([{ lastTaskPosition: 0 }]);

    await continueTimes(3);
    expect(screen.getByText('No tasks for this day')).toBeVisible();
  });
});

test('a database of release 1.0.0 opens, and works on after the root is mounted again', async () => {
  const running = async () => {
    await settle(5000);
    return [jest.getTimerCount(), appStateListeners.size, tray.listenerCount()];
  };
  loadVersion1();
  await launch();
  const before = await running();
  quit();
  await mount();
  expect(await running()).toEqual(before);

  await addTask('New', { time: '10:01' });
  await tick('Call the dentist');
  await travelTo('2027-01-06T10:01+01:00');
  expect(dayPercent()).toBe(67);
  expect(tray.rung).toMatchObject([{ title: 'New' }]);
});

test('the language that release 1.0.0 stored is kept', async () => {
  await AsyncStorage.setItem('language', 'fr');
  await launch();
  expect(get('tab', 'Aujourd’hui')).toBeSelected();
});

test('a pushed screen goes back by a swipe from its edge only', async () => {
  await launch({ url: '/task/review' });
  const [pushed] = screen.UNSAFE_root.findAll(({ props }) => props.screenId?.startsWith('task/review'));
  expect(pushed.props.fullScreenSwipeEnabled).toBe(false);
});

test('a zone that Intl refuses does not stop the launch', async () => {
  phone.zone = 'Atlantis/Capital';
  await launch();
  expect(dayPercent()).toBe(0);
});

describe('a database that will not open', () => {
  test.each([
    ['a newer version', () => disk.exec('PRAGMA user_version = 99'), 'This app needs an update'],
    ['a disk error', () => disk.failWhen(() => true), 'Your data couldn’t be opened'],
  ])('because of %s is explained and left as it is', async (_cause, damage, title) => {
    await openDatabase();
    await storeTask('Precious');
    damage();
    const before = disk.contents();

    await launch();
    expect(screen.getByText(title)).toBeVisible();
    await press('Retry');
    expect(logged.take()).toMatch(/version 99|disk is full/);
    expect(disk.contents()).toEqual(before);
  });

  test('opens on Retry, over the same connection', async () => {
    disk.failWhen((sql) => sql === 'COMMIT');
    await launch();
    expect(logged.take()).toMatch('disk is full');
    disk.failWhen(null);
    await press('Retry');
    await addTask('Call');
    expect(get('checkbox', 'Call')).toBeVisible();
  });
});
