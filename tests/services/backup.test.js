import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { returnToKept } from '../../src/services/backup/restoring';
import { DEVICE_TABLES, SAVED_TABLES } from '../../src/services/backup/tables';
import { addExtra } from '../../src/services/extras';
import { saveOtherFood } from '../../src/services/otherFood';
import { skipOccurrence } from '../../src/services/tasks/moving';
import { toggleTask } from '../../src/services/tasks/ticking';
import { saveWeight } from '../../src/services/weights';
import { currentLocale, storePreferences } from '../../src/store/preferences';
import { shelf } from '../fakes/expoFiles';
import { disk } from '../fakes/sqlite';
import { anyDay } from '../support/arbitraries';
import { backupText, ownData, restoreText } from '../support/backup';
import { loadVersion1 } from '../support/fullDatabase';
import { reinstall } from '../support/process';
import {
  DAILY,
  openDatabase,
  storeDream,
  storeEvent,
  storeGoal,
  storeMeal,
  storeQuest,
  storeRecipe,
  storeSession,
  storeTask,
  storeWorkout,
} from '../support/records';

async function openFull() {
  loadVersion1();
  await storePreferences({ onboarded: true });
  await openDatabase();
}

function altered(text, alter) {
  const file = JSON.parse(text);
  alter(file);
  return JSON.stringify(file);
}

test('every table is either saved or the device’s own', async () => {
  await openDatabase();
  expect(Object.keys(disk.contents()).sort()).toEqual([...SAVED_TABLES, ...DEVICE_TABLES].sort());
});

test('saving then restoring on another phone gives back every table unchanged', async () => {
  const ACTIONS = [
    async (text, date) => toggleTask(await storeTask(text, { date, note: `${text}\n"\\\ufffd\u2028` })),
    async (text, date) => skipOccurrence(await storeTask(text, { date, ...DAILY })),
    (text) => storeQuest(text, 'hard'),
    (text) => storeDream(text, { note: text, links: [{ label: text, url: 'https://example.org' }] }),
    (text, startDate) => storeEvent(text, { startDate, recurrence: 'monthly' }),
    async (text, date, count) =>
      storeMeal(date, 'lunch', await storeRecipe(text, { ingredients: [[text, `${count}/3`, 'l']] })),
    async (text, date) => storeSession(date, 'evening', await storeWorkout(text)),
    (name, _date, count) => addExtra({ name, quantity: `0.${count} kg` }),
    (_text, date, count) => saveOtherFood({ date, more: String(count) }),
    (_text, date, count) => saveWeight({ date, kg: `70.${count}` }),
    (_text, _date, count) => storeGoal('maintain', '', '', { dailyKcalTarget: String(2000 + count) }),
  ];
  const anyText = fc.string({ unit: 'binary', maxLength: 20 }).map((text) => `a${text}`);
  const anyStep = fc.tuple(
    fc.constantFrom(...ACTIONS),
    anyText,
    anyDay('2025-01-01', 700),
    fc.integer({ min: 1, max: 99 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 25 }), async (steps) => {
      await reinstall();
      await openFull();
      for (const [action, ...values] of steps) await action(...values);
      const [before, text] = [ownData(), await backupText()];
      await reinstall();
      await restoreText(text);
      expect(ownData()).toEqual(before);
      expect(await backupText()).toBe(text);
    }),
    { numRuns: 15 },
  );
});

test('20,000 tasks and a note of 20,000 characters come back whole', async () => {
  const note = 'é'.repeat(20_000);
  await storeTask('Long', { note });
  disk.exec(`WITH RECURSIVE numbers(n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM numbers WHERE n < 20000)
             INSERT INTO tasks (id, title, date, position) SELECT n, n, '2026-01-01', n FROM numbers`);
  const text = await backupText();
  await reinstall();
  await restoreText(text);
  expect(disk.rows('SELECT count(*) AS count, max(note) AS note FROM tasks')).toEqual([
    { count: 20_000, note },
  ]);
});

test('a write that is asked for during a save is wholly in it or wholly out', async () => {
  await openDatabase();
  let write;
  disk.failWhen((sql) => {
    if (sql.includes('FROM recipes')) write ??= storeRecipe('Late', { ingredients: [['rice', 1, 'kg']] });
  });
  expect(JSON.parse(await backupText()).tables).toMatchObject({ recipes: [], ingredients: [] });
  expect(await write).toBeDefined();
});

test('a backup of an earlier schema goes through the same migrations', async () => {
  loadVersion1();
  const tables = ownData();
  for (const row of [...tables.recipes, ...tables.workouts]) delete row.searchName;
  const text = altered(await backupText(), (file) => Object.assign(file, { schemaVersion: 1, tables }));
  const migrated = ownData();
  await reinstall();
  await restoreText(text);
  expect(ownData()).toEqual(migrated);
});

describe('a backup of a full app', () => {
  let text;
  let saved;

  beforeEach(async () => {
    await openFull();
    [text, saved] = [await backupText(), ownData()];
    await storeTask('Since');
  });

  const reversed = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).toReversed()) : value;

  test.each([
    ['a byte-order mark', () => `\ufeff${text}`],
    ['other line ends', () => text.replaceAll('\n', '\r\n')],
    ['other indentation and key order', () => JSON.stringify(JSON.parse(text), reversed, '\t')],
  ])('restores the same with %s', async (_change, resave) => {
    await restoreText(resave());
    expect(ownData()).toEqual(saved);
  });

  const withTables = (alter) => () => altered(text, ({ tables }) => alter(tables));
  const withFirst = (table, fields) => withTables((tables) => Object.assign(tables[table][0], fields));

  test.each([
    ['empty', undefined, () => ' \n'],
    ['cut', null, () => text.slice(0, -20)],
    ['foreign', undefined, () => '{"name":"other"}'],
    ['foreign', undefined, () => 'title;date'],
    ['foreign', undefined, () => '{\\rtf1 notes}'],
    ['cut', null, () => Buffer.from(`${text.split('🎉')[0]}🎉`).subarray(0, -1)],
    ['broken', 'tasks', withFirst('tasks', { title: '  ' })],
    ['encoding', undefined, () => Buffer.from(text, 'latin1')],
    ['encoding', undefined, () => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['newer', undefined, () => altered(text, (file) => (file.schemaVersion += 1))],
    ['broken', 'outline', () => altered(text, (file) => (file.language = 'constructor'))],
    ['broken', 'tasks', withFirst('tasks', { title: '' })],
    ['broken', 'tasks', withFirst('tasks', { title: ['list'] })],
    ['broken', 'tasks', withFirst('tasks', { date: '2027-02-31' })],
    ['broken', 'tasks', withFirst('tasks', { position: 'first' })],
    ['broken', 'tasks', withFirst('tasks', { 'id) VALUES (1); DROP TABLE tasks; --': 1 })],
    ['broken', 'tasks', withTables(({ tasks }) => tasks.push(tasks[0]))],
    ['broken', 'tasks', withTables(({ tasks }) => tasks.push(null))],
    ['broken', 'events', withFirst('events', { timeZone: 'Atlantis/Capital' })],
    ['broken', 'goals', withFirst('dreamLinks', { url: 'javascript:x' })],
    ['broken', 'food', withFirst('ingredients', { recipeId: 'missing' })],
    ['broken', 'settings', withTables(({ profile }) => profile.pop())],
    ['broken', 'goals', withTables((tables) => delete tables.quests)],
    ['broken', 'outline', withTables((tables) => (tables['x; DROP TABLE tasks'] = []))],
  ])('is refused as %s (%s), and nothing changes', async (reason, part, spoil) => {
    const before = disk.contents();
    await expect(restoreText(spoil())).rejects.toMatchObject({ reason, part });
    expect([disk.contents(), disk.fileNames()]).toEqual([before, ['planner.db']]);
  });

  test('takes this phone’s zone for one that it knows by another name', async () => {
    await restoreText(text.replaceAll('Europe/Paris', 'Europe/Lutetia'));
    expect(ownData()).toEqual(saved);
  });

  test('is searched by a title that was edited in the file', async () => {
    await restoreText(text.replace('Call the dentist', 'Phone Zoé'));
    expect(disk.rows("SELECT title FROM tasks WHERE searchText = 'phone zoe'")).toHaveLength(1);
  });

  test('is refused unread when it is over 200 MB', async () => {
    shelf.reportedSize = 200_000_001;
    await expect(restoreText(null)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('loses nothing, not even the restore before, whichever step fails', async () => {
    const first = ownData();
    await restoreText(text);
    await storeTask('Since the first restore');
    const before = ownData();
    const french = altered(text, (file) => (file.language = 'fr'));
    async function expectFailure() {
      await expect(restoreText(french)).rejects.toThrow('disk is full');
      disk.failWhen(null);
      await openDatabase();
      expect([ownData(), currentLocale().language, disk.fileNames().length]).toEqual([before, 'en', 2]);
    }

    AsyncStorage.multiSet.mockImplementationOnce(async (pairs) => {
      // As on iOS, which keeps in memory what it fails to write.
      await AsyncStorage.multiSet(pairs);
      disk.log.push('the last step');
      throw new Error('disk is full');
    });
    disk.log = [];
    await expectFailure();
    const statementCount = disk.log.indexOf('the last step');
    expect(statementCount).toBeGreaterThan(50);
    for (let failing = 1; failing <= statementCount; failing += 1) {
      let count = 0;
      disk.failWhen(() => ++count === failing);
      await expectFailure();
    }

    await returnToKept();
    expect(ownData()).toEqual(first);
  });
});
