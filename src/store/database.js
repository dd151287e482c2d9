// One connection and one queue: a transaction never sees another job's statements.
import { openDatabaseAsync } from 'expo-sqlite';
import { IS_BROWSER } from '../utils/platform';
import { createQueue } from '../utils/queue';
import { announce } from './changes';
import { createConnection } from './connection';
import { MIGRATIONS } from './migrations';

// The browser's file system has no shared memory, and WAL does without it only under an exclusive lock.
const LOCKING_MODE = IS_BROWSER ? 'EXCLUSIVE' : 'NORMAL';

const enqueue = createQueue();
let db;

export class NewerDatabaseError extends Error {}

async function migrate() {
  const { user_version: version } = await db.first('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`The database is at version ${version}`);

  await db.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  for (let next = version; next < MIGRATIONS.length; next += 1) {
    await db.transaction(() => db.exec(`${MIGRATIONS[next].join('')} PRAGMA user_version = ${next + 1}`));
  }
}

export const openDatabase = () =>
  enqueue(async () => {
    db = createConnection(await openDatabaseAsync('planner.db'));
    await db.exec(
      `PRAGMA locking_mode = ${LOCKING_MODE}; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON`,
    );
    await migrate();
  });

export const read = (load) => enqueue(() => load(db));

/** A read that screens can follow: it is run again whenever one of its `topics` is announced. */
export const defineQuery = (topics, load) =>
  Object.assign((...args) => read((connection) => load(connection, ...args)), { topics });

/** Runs `change` as one transaction, then announces the `topics` that it touched. */
export async function write(topics, change) {
  const result = await enqueue(() => db.transaction(() => change(db)));
  announce(topics);
  return result;
}

/** Empties every table and puts the profile back to its defaults. */
export const emptyDatabase = () =>
  write([], async () => {
    const tables = await db.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
    for (const { name } of tables) await db.exec(`DELETE FROM ${name}`);
    await db.insert('profile', { id: 1 });
  });

/** Deleted text lingers in the write-ahead log until the file is rebuilt and the log is cut. */
export const scrubDatabase = () => enqueue(() => db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
