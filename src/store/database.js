// One connection and one queue: a transaction never sees another job's statements.
import { openDatabaseAsync } from 'expo-sqlite';
import { create } from 'zustand';
import { IS_BROWSER } from '../utils/platform';
import { createQueue } from '../utils/queue';
import { announce } from './changes';
import { createConnection } from './connection';
import { migrate } from './migrate';

// The browser's file system has no shared memory, and WAL does without it only under an exclusive lock.
const SETTINGS = `
  PRAGMA locking_mode = ${IS_BROWSER ? 'EXCLUSIVE' : 'NORMAL'};
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON`;

// This outlives the root component. On Android a second opening shares the first one's native
// handle, which is closed when the first is collected.
const opened = create(() => ({ db: null, enqueue: createQueue() }));

const inTurn = (job) => opened.getState().enqueue(() => job(opened.getState().db));

/** Opens the file once for each JS runtime, and readies it. It may be called again, also after a failure. */
export const openDatabase = () =>
  inTurn(async (existing) => {
    const db = existing ?? createConnection(await openDatabaseAsync('planner.db'));
    opened.setState({ db });
    await db.exec(SETTINGS);
    await migrate(db);
  });

/** Every screen waits for `load`, so it must wait for nothing but the database. */
export const read = (load) => inTurn(load);

/** A read that screens can follow: it is run again whenever one of its `topics` is announced. */
export const defineQuery = (topics, load) =>
  Object.assign((...args) => read((db) => load(db, ...args)), { topics });

/** Runs `change` as one transaction, then announces the `topics` that it touched. */
export async function write(topics, change) {
  const result = await inTurn((db) => db.transaction(() => change(db)));
  announce(topics);
  return result;
}

/** Empties every table and puts the profile back to its defaults. */
export const emptyDatabase = () =>
  write([], async (db) => {
    const tables = await db.all("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
    for (const { name } of tables) await db.exec(`DELETE FROM ${name}`);
    await db.insert('profile', { id: 1 });
  });

/** Deleted text lingers in the write-ahead log until the file is rebuilt and the log is cut. */
export const scrubDatabase = () => inTurn((db) => db.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'));
