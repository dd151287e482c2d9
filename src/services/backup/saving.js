import { read } from '../../store/database';
import { readMoment } from '../../store/moment';
import { currentLocale, rememberOfBackups } from '../../store/preferences';
import { BackupFiles } from '../device/backupFiles';
import { backupAsText, rowsAsText } from './format';
import { SAVED_TABLES, selectColumns } from './tables';

// Small enough for the screen to draw between two.
const PAGE_ROWS = 2000;

async function selectSnapshot(db) {
  const pagesByTable = {};
  let rowCount = 0;
  for (const table of SAVED_TABLES) {
    const sql = `SELECT rowid AS cursor, ${(await selectColumns(db, table)).saved} FROM ${table}
                 WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`;
    pagesByTable[table] = [];
    for (let rows = await db.all(sql, 0); rows.length > 0; rows = await db.all(sql, rows.at(-1).cursor)) {
      pagesByTable[table].push(rowsAsText(rows.map(({ cursor, ...row }) => row)));
      if (table !== 'profile') rowCount += rows.length;
    }
  }
  return { pagesByTable, rowCount };
}

/** All the data, read in one turn of the queue so that no write falls in between: { savedAt, rowCount, writeTo }. */
export async function takeBackup() {
  const { pagesByTable, rowCount } = await read(selectSnapshot);
  const { now, today, time } = readMoment();
  const stamp = `${today}-${time.replace(':', '')}${new Date(now).toISOString().slice(17, 19)}`;
  const text = backupAsText({ savedAt: now, language: currentLocale().language, pagesByTable });
  const writeTo = (folder, kind) => BackupFiles.write(folder, `goals-planner-${kind}-${stamp}.json`, text);
  return { savedAt: now, rowCount, writeTo };
}

/** Resolves to true once the file is written, and to false if the person cancels. */
export async function saveBackup() {
  const folder = await BackupFiles.pickFolder();
  if (!folder) return false;
  const { savedAt, writeTo } = await takeBackup();
  await writeTo(folder, 'backup');
  await rememberOfBackups({ lastAt: savedAt });
  return true;
}
