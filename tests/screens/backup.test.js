import { Platform } from 'react-native';
import { Uniwind } from 'uniwind';
import { addDays } from '../../src/utils/days';
import { agenda } from '../fakes/expoCalendar';
import { shelf } from '../fakes/expoFiles';
import { tray } from '../fakes/expoNotifications';
import { disk } from '../fakes/sqlite';
import {
  addTask,
  choose,
  chooseOption,
  deleteAllData,
  get,
  launch,
  namesOf,
  openTab,
  press,
  query,
  quit,
  restart,
  restoreFrom,
  resume,
  screen,
  settle,
  testOnAndroid,
  tick,
  travelTo,
  type,
} from '../support/app';
import { ownData } from '../support/backup';
import { addChoir, AT_TWO, eventNames, launchSynced } from '../support/calendar';
import { logged } from '../support/logged';
import { reinstall } from '../support/process';
import { TODAY } from '../support/records';

async function saveFromSettings() {
  await press('Settings');
  await press('Save a backup');
  await press('Back');
  return shelf.lastText();
}

async function openAfter(days) {
  await travelTo(`${addDays(TODAY, days)}T09:00Z`);
  await resume();
  await settle(3000);
}

test('Settings saves one dated file, and says so only once it is written', async () => {
  await launch({ url: '/settings' });
  expect(screen.getByText(/not encrypted/)).toBeVisible();
  for (const trouble of [{ cancels: true }, { cancels: false, isFull: true }]) {
    Object.assign(shelf, trouble);
    await press('Save a backup');
    expect(screen.getByText('No backup yet')).toBeVisible();
    expect(screen.queryByText('Backup saved')).toBeNull();
  }
  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(logged.take()).toMatch('ENOSPC');

  shelf.isFull = false;
  await press('Save a backup');
  expect(screen.getByText('Backup saved')).toBeVisible();
  expect(screen.getByText('Last backup: today at 10:00')).toBeVisible();
  expect(shelf.names()).toEqual([expect.stringMatching(/^goals-planner-backup-2027-01-06-1000\d\d\.json$/)]);
});

test('ticks, language, theme, switches and reminders return after all data is deleted', async () => {
  await launch({ url: '/?date=2026-01-06' });
  await addTask('Last year');
  await tick('Last year');
  await press('Go to today');
  await addTask('Rings', { time: '18:00' });
  await press('Settings');
  await choose('Dark');
  await press('Sport', 'switch');
  await choose('Français');
  await press('Faire une sauvegarde');
  const before = ownData();
  await choose('English');
  await deleteAllData();
  expect([tray.pending(), Uniwind.hasAdaptiveThemes]).toEqual([[], true]);

  tray.permission.state = 'unasked';
  shelf.offer(shelf.lastText());
  await press('Restore a backup');
  expect(screen.getByText(/Wednesday, January 6, 2027 at 10:00, and holds 2 tasks\./)).toBeVisible();
  await press('Restore');
  expect(get('tab', 'Aujourd’hui')).toBeSelected();
  expect([ownData(), Uniwind.currentTheme]).toEqual([before, 'dark']);
  expect(tray.pending()).toMatchObject([{ title: 'Rings' }]);
  await restart();
  expect(get('checkbox', 'Rings')).toBeVisible();
});

test('a restore can be cancelled, repeated, taken back and made again, until all data is deleted', async () => {
  const titles = () => disk.rows('SELECT title FROM tasks').map(({ title }) => title);
  await launch();
  await addTask('A');
  const text = await saveFromSettings();
  await addTask('B', { time: '18:00' });
  await chooseOption('A', 'Delete');
  await press('Settings');
  type('Daily kcal target', '1234');
  await restoreFrom(text, 'Cancel');
  expect([titles(), disk.fileNames()]).toEqual([['B'], ['planner.db']]);

  await restoreFrom(text);
  expect([titles(), tray.pending(), query('button', 'Undo')]).toEqual([['A'], [], null]);
  expect(screen.getByLabelText('Daily kcal target')).toHaveDisplayValue('2000');
  await press('Take back the last restore');
  await press('Restore');
  expect([titles(), tray.pending().length]).toEqual([['B'], 1]);
  await press('Return to the restored data');
  await press('Restore');
  await restoreFrom(text);
  await press('Back');
  expect(namesOf('checkbox')).toEqual(['A']);

  await press('Settings');
  await deleteAllData();
  expect([titles(), disk.fileNames()]).toEqual([[], ['planner.db']]);
});

test('a refused file has its cause named, until the next try', async () => {
  await launch();
  const text = await saveFromSettings();
  await press('Settings');
  shelf.offer(text.replace(/"schemaVersion": \d+/, '"schemaVersion": 99'));
  await press('Restore a backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/newer version.*update the app/);
  await restoreFrom(text, 'Cancel');
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('an event that was saved to the phone', () => {
  const CHOIR = 'Choir, Wednesday, 11:00–12:00';

  async function restoreAfter(changePhone) {
    await launchSynced();
    await addChoir('Home');
    const text = await saveFromSettings();
    quit();
    await reinstall();
    changePhone();
    await launch({ isOnboarded: false });
    await restoreFrom(text);
    await openTab('Calendar');
  }

  test('is there once on each side after a restore on the same phone', async () => {
    await restoreAfter(() => (agenda.permission.state = 'unasked'));
    expect([eventNames(), agenda.all().length]).toEqual([[`${CHOIR}, phone calendar`], 1]);
  });

  test('is kept on a phone that lacks it', async () => {
    await restoreAfter(() => agenda.events.clear());
    await resume();
    expect(eventNames()).toEqual([CHOIR]);
  });

  testOnAndroid('leaves alone another event that has its id', async () => {
    await restoreAfter(() => Object.assign(agenda.all()[0], { title: 'Stranger', ...AT_TWO }));
    await press(CHOIR);
    await press('Delete Choir');
    await press('Delete');
    expect(eventNames()).toEqual(['Stranger, Wednesday, 14:00–15:00, phone calendar']);
  });
});

test('after two weeks with no backup one is suggested once, unless an iPhone’s backup holds the data', async () => {
  const isSuggested = () => screen.queryByText('Your data has no backup.') !== null;
  await launch();
  await openAfter(13);
  expect(isSuggested()).toBe(false);
  await openAfter(14);
  expect(isSuggested()).toBe(Platform.OS === 'android');
  await restart();
  expect(isSuggested()).toBe(false);
});

describe('daily copies', () => {
  const copyDays = () =>
    shelf
      .names()
      .flatMap((name) => /auto-2027-01-(\d\d)/.exec(name)?.[1] ?? [])
      .map(Number);

  async function switchOn() {
    await launch();
    for (const title of 'ABC') await addTask(title);
    await press('Settings');
    await press('Automatic daily backup', 'switch');
    await press('Back');
  }

  testOnAndroid('are made once a day, and only the oldest of them are deleted', async () => {
    shelf.offer('not ours', 'goals-planner-auto-notes.json');
    await switchOn();
    await saveFromSettings();
    for (const days of [0, 1, 1, 2, 3, 4, 5, 6, 7, 9]) await openAfter(days);
    expect(copyDays()).toEqual([8, 9, 10, 11, 12, 13, 15]);
    expect(shelf.names()).toHaveLength(9);
  });

  testOnAndroid('of an emptied app push out no good one', async () => {
    await switchOn();
    disk.exec('DELETE FROM tasks');
    await openAfter(1);
    await addTask('Starting over');
    for (let days = 2; days <= 10; days += 1) await openAfter(days);
    expect(copyDays()).toEqual([6, 10, 11, 12, 13, 14, 15, 16]);
  });

  testOnAndroid('say so when their folder has gone, until another is chosen', async () => {
    await switchOn();
    shelf.hasFolder = false;
    await openAfter(1);
    expect(screen.getByText(/folder has gone/)).toBeVisible();
    shelf.hasFolder = true;
    await press('Choose a folder');
    expect([copyDays(), screen.queryByText(/folder has gone/)]).toEqual([[6, 7], null]);
  });
});
