// Replacing all the data. The new database is made ready in a file of its own, and the old file is kept.
import { read, switchDatabase, useDatabase } from '../../store/database';
import { FILE_NAMES, openFile, removeFile } from '../../store/databaseFiles';
import { currentLocale, loadPreferences, usePreferences } from '../../store/preferences';
import { forgetSteps } from '../../store/undoHistory';
import { createQueue } from '../../utils/queue';
import { BackupFiles } from '../device/backupFiles';
import { attempt } from '../failures';
import { MAX_MEGABYTES, parseBackup, RefusedFileError } from './format';
import { loadBackup } from './loading';
import { selectHoldings } from './tables';

const inTurn = createQueue();

function unusedNames() {
  const { live, kept } = usePreferences.getState().databases;
  return FILE_NAMES.filter((name) => name !== live && name !== kept?.name);
}

async function tidyUp(db) {
  if (useDatabase.getState().db !== db) await db.close();
  for (const name of unusedNames()) await removeFile(name);
}

/** Lends `job` the file that `open()` resolves to. Whatever it does not put in use or keep is removed. */
const withFile = (open, job) =>
  inTurn(async () => {
    // If these failed to load at launch, the file in use is unknown and could pass for a spare.
    await loadPreferences();
    const db = await open();
    return job(db).finally(() => attempt(tidyUp(db), 'failures.tidy'));
  });

async function openSpare() {
  const [name] = unusedNames();
  await removeFile(name);
  return openFile(name);
}

const withSpare = (job) =>
  withFile(openSpare, async (db) => {
    // Until it is in use, nothing is lost if it is left half written.
    await db.exec('PRAGMA journal_mode = MEMORY');
    return job(db);
  });

function isSound() {
  const { isReady, isDamaged } = useDatabase.getState();
  return isReady && !isDamaged;
}

async function putInUse(db, preferences, wasRestored = false) {
  const { databases, onboarded } = usePreferences.getState();
  // An app that has not been used yet must not push out a file that was set aside.
  const isBlank = !onboarded && isSound() && (await read(selectHoldings)).length === 0;
  const replaced = {
    name: databases.live,
    language: currentLocale().language,
    canReturn: !useDatabase.getState().isDamaged,
    wasRestored,
  };
  await switchDatabase(db, {
    databases: { live: db.name, kept: isBlank ? databases.kept : replaced },
    ...preferences,
  });
  forgetSteps();
}

/** What has rung on this device must not ring again. */
async function copyReminderLog(db) {
  if (!isSound()) return;
  await db.putAll(
    'reminderLog',
    await read((live) => live.all("SELECT * FROM reminderLog WHERE state <> 'pending'")),
  );
}

/** Resolves to the backup in the file that the person chooses, or to null if they cancel. */
export const pickBackup = () =>
  BackupFiles.pickFile(async ({ size, readText }) => {
    if (size > MAX_MEGABYTES * 1e6) throw new RefusedFileError('tooLarge');
    const text = await readText().catch((error) => {
      console.error(error);
      throw new RefusedFileError('unreadable');
    });
    return parseBackup(text);
  });

/** Checks the whole backup, then restores it if `confirm(holdings)` resolves to true. Resolves to whether it did. */
export const restoreBackup = (backup, confirm) =>
  withSpare(async (db) => {
    await loadBackup(db, backup);
    if (!(await confirm(await selectHoldings(db)))) return false;
    await copyReminderLog(db);
    await putInUse(db, { language: backup.language, onboarded: true });
    return true;
  });

/** Swaps the data in use with what was kept, so that neither is lost. */
export function returnToKept() {
  const { name, language, wasRestored } = usePreferences.getState().databases.kept;
  return withFile(
    () => openFile(name),
    (db) => putInUse(db, { language }, !wasRestored),
  );
}

export const startAfresh = () => withSpare((db) => putInUse(db, { onboarded: false }));
