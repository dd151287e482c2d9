import { openDatabaseAsync } from 'expo-sqlite';
import { createConnection } from '../../src/store/connection';
import { migrate } from '../../src/store/migrate';
import { MIGRATIONS } from '../../src/store/migrations';
import { disk } from '../fakes/sqlite';
import { loadVersion1 } from '../support/fullDatabase';

let db;

beforeEach(async () => {
  loadVersion1();
  db = createConnection(await openDatabaseAsync('planner.db'));
  await db.exec('PRAGMA foreign_keys = ON');
});

describe('putAll', () => {
  test('keeps the children of a row that it updates', async () => {
    await db.putAll('recipes', [{ ...(await db.find('recipes', 'recipe')), name: 'Flan' }]);
    expect(disk.contents()).toMatchObject({ recipes: [{ name: 'Flan' }], ingredients: [{}, {}] });
  });

  test('refuses to take another row’s unique key', async () => {
    const sameDay = { id: 'other', date: '2027-01-05', kg: 70 };
    await expect(db.putAll('weightEntries', [sameDay])).rejects.toThrow('UNIQUE');
    expect(disk.contents().weightEntries).toMatchObject([{ kg: 84.5 }]);
  });
});

test('one statement can be run twice at once', async () => {
  const idsOn = (date) => db.all('SELECT id FROM tasks WHERE date = ? ORDER BY id', date);
  await idsOn('2027-01-01');
  expect(await Promise.all([idsOn('2027-01-06'), idsOn('2027-01-05')])).toEqual([
    [{ id: 'task-done' }, { id: 'task-timed' }],
    [{ id: 'task-left' }],
  ]);
});

test.each(['sum(done) AS done', 'count(*) done'])('%s is refused, as it would read as a boolean', (column) =>
  expect(db.all(`SELECT ${column} FROM tasks`)).rejects.toThrow('boolean'),
);

describe('a migration', () => {
  const [version1] = MIGRATIONS;
  const everything = () => [
    disk.contents(),
    disk.rows('SELECT sql FROM sqlite_schema'),
    disk.rows('PRAGMA user_version'),
  ];

  test('can rebuild a parent table and run JavaScript, and leaves foreign keys on', async () => {
    const rebuild = `
      CREATE TABLE rebuilt (id TEXT PRIMARY KEY, name TEXT);
      INSERT INTO rebuilt SELECT id, name FROM recipes;
      DROP TABLE recipes;
      ALTER TABLE rebuilt RENAME TO recipes`;
    await migrate(db, [version1, [rebuild, (same) => same.update('recipes', 'recipe', { name: 'Flan' })]]);
    expect(disk.contents()).toMatchObject({ recipes: [{ name: 'Flan' }], ingredients: [{}, {}] });
    await db.remove('recipes', 'recipe');
    expect(disk.contents().ingredients).toEqual([]);
  });

  test('that would leave an orphan is taken back', async () => {
    const before = everything();
    await expect(migrate(db, [version1, ['DELETE FROM recipes']])).rejects.toThrow('FOREIGN KEY');
    expect(everything()).toEqual(before);
  });

  test('that fails at any step leaves version 1 intact', async () => {
    const before = everything();
    let failedSql;
    for (let failing = 1; failedSql !== 'COMMIT'; failing += 1) {
      let count = 0;
      disk.failWhen(() => ++count === failing);
      await expect(migrate(db, [...MIGRATIONS, ['DELETE FROM quests']])).rejects.toThrow('disk is full');
      expect(everything()).toEqual(before);
      failedSql = disk.log.at(-1).sql;
    }
  });
});
