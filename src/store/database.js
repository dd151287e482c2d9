// One connection and one queue: a transaction never sees another job's statements.
import { create } from 'zustand';
import { createQueue } from '../utils/queue';
import { announce, EVERYTHING } from './changes';
import { FILE_NAMES, openFile, readyForUse, removeFile, removeJournal } from './databaseFiles';
import { forgetPreferences, storePreferences, usePreferences } from './preferences';

const CLOSED = { db: null, isReady: false, isDamaged: false };

// This outlives the root component. On Android a second opening shares the first one's native
// handle, which is closed when the first is collected.
export const useDatabase = create(() => ({ ...CLOSED, enqueue: createQueue() }));

const enqueue = (job) => useDatabase.getState().enqueue(() => job(useDatabase.getState()));

export const isDamage = (error) => /malformed|not a database/.test(error.message);

async function open(existing) {
  const db = existing ?? (await openFile(usePreferences.getState().databases.live));
  useDatabase.setState({ db });
  await readyForUse(db);
  useDatabase.setState({ isReady: true });
  return db;
}

/** The first one opens the file. Every screen waits for `load`, so it must wait for nothing but the database. */
export const read = (load) =>
  enqueue(async ({ db, isReady }) => {
    try {
      return await load(isReady ? db : await open(db));
    } catch (error) {
      if (isDamage(error)) useDatabase.setState({ isDamaged: true });
      throw error;
    }
  });

/** A read that screens can follow: it is run again whenever one of its `topics` is announced. */
export const defineQuery = (topics, load) =>
  Object.assign((...args) => read((db) => load(db, ...args)), { topics });

/** Runs `change` as one transaction, then announces the `topics` that it touched. */
export async function write(topics, change) {
  const result = await read((db) => db.transaction(() => change(db)));
  announce(topics);
  return result;
}

/** Puts the open file `next` in use. The one step that does it is storing the `preferences`, which name it. */
export const switchDatabase = (next, preferences) =>
  enqueue(async ({ db }) => {
    await readyForUse(next);
    await db?.close();
    useDatabase.setState(CLOSED);
    await removeJournal(usePreferences.getState().databases.live);
    await storePreferences(preferences);
    useDatabase.setState({ db: next, isReady: true });
    announce([EVERYTHING]);
  });

/** It neither reads nor writes a file, so it works on damaged ones and on a full disk. */
export const eraseStorage = () =>
  enqueue(async ({ db }) => {
    await db?.close();
    useDatabase.setState(CLOSED);
    for (const name of FILE_NAMES) await removeFile(name);
    await forgetPreferences();
    announce([EVERYTHING]);
  });
