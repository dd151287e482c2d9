// A database cannot be renamed in a browser, so three names take turns: the file in use, the one that it
// replaced, and a spare in which the next is built.
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { IS_BROWSER } from '../utils/platform';
import { createConnection } from './connection';
import { migrate } from './migrate';

export const FILE_NAMES = ['planner.db', 'planner-2.db', 'planner-3.db'];

// The browser's file system has no shared memory, and WAL does without it only under an exclusive lock.
const SETTINGS = `
  PRAGMA locking_mode = ${IS_BROWSER ? 'EXCLUSIVE' : 'NORMAL'};
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16000;
  PRAGMA secure_delete = ON`;

export const openFile = async (name) => ({ ...createConnection(await openDatabaseAsync(name)), name });

export async function readyForUse(db) {
  await db.exec(SETTINGS);
  await migrate(db);
}

const removeIfPresent = (name) =>
  deleteDatabaseAsync(name).catch((error) => {
    if (!/not found/.test(error.message)) throw error;
  });

/** A journal is left from before a file went over to WAL, and takes one of a browser's six places. */
export const removeJournal = (name) => removeIfPresent(`${name}-journal`);

export async function removeFile(name) {
  for (const suffix of ['', '-wal', '-shm']) await removeIfPresent(name + suffix);
  await removeJournal(name);
}
