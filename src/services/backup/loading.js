// Builds a database from a backup. The schema's own constraints check every row.
import { migrate } from '../../store/migrate';
import { MIGRATIONS } from '../../store/migrations';
import { readZone } from '../../utils/clock';
import { pick } from '../../utils/records';
import { isZone } from '../../utils/zones';
import { RefusedFileError } from './format';
import { DERIVED_COLUMNS, DEVICE_TABLES, partOf, selectColumns } from './tables';

const BATCH_ROWS = 2000;
const ZONE_NAME = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[\w/-]+$/;

const broken = (table, cause) => new RefusedFileError('broken', partOf(table), cause);

// SQLite would cut a text at a NUL character.
const isCell = (value) =>
  typeof value === 'string'
    ? !value.includes('\0')
    : value === null || typeof value === 'boolean' || Number.isFinite(value);

const blaming = (table) => (error) => {
  throw /constraint failed|cannot store|datatype mismatch/.test(error.message) ? broken(table, error) : error;
};

// Table and column names come from the schema, and never from the file.
async function loadTable(db, table, rows) {
  const { saved, derived } = await selectColumns(db, table);
  const isNamed = (row) => row.followsPhone || String(row.title ?? row.name).trim() !== '';
  const fits = (row) =>
    saved.every((column) => isCell(row?.[column])) &&
    Object.keys(row).length === saved.length &&
    isNamed(row);
  const toStored = (row) => ({
    ...pick(row, saved),
    ...Object.fromEntries(derived.map((column) => [column, DERIVED_COLUMNS[column](row)])),
  });
  if (!rows?.every(fits)) throw broken(table);
  await db.exec(`DELETE FROM ${table}`);
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS).map(toStored);
    await db.insertAll(table, batch).catch(blaming(table));
  }
}

/** An older phone may know a zone only by its former name, and is most likely in it. */
async function replaceUnknownZones(db) {
  for (const { timeZone } of await db.all('SELECT DISTINCT timeZone FROM events')) {
    if (isZone(timeZone)) continue;
    if (!ZONE_NAME.test(timeZone)) throw broken('events');
    await db.run('UPDATE events SET timeZone = ? WHERE timeZone = ?', readZone(), timeZone);
  }
}

async function loadTables(db, tables) {
  const inSchema = await db.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const names = inSchema.map(({ name }) => name).filter((name) => !DEVICE_TABLES.includes(name));
  if (Object.keys(tables).length > names.length) throw broken();
  for (const name of names) await loadTable(db, name, tables[name]);

  const orphan = await db.first('PRAGMA foreign_key_check');
  if (orphan) throw broken(orphan.table);
  if (tables.profile.length === 0) throw broken('profile');
  await replaceUnknownZones(db);
}

/** Fills the empty `db` at the backup's own version, then brings it up to date. */
export async function loadBackup(db, { schemaVersion, tables }) {
  await migrate(db, MIGRATIONS.slice(0, schemaVersion));
  await db.exec('PRAGMA foreign_keys = OFF');
  await db.transaction(() => loadTables(db, tables));
  await migrate(db);
  await db.exec('UPDATE events SET seenOnPhone = 0');
}
