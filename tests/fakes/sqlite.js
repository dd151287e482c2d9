// Real SQLite, in memory, in the place of expo-sqlite's native half. The library's JavaScript runs as it is.
import { basename } from 'node:path';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import { usePreferences } from '../../src/store/preferences';

let SQL;
let fault = null;
const files = new Map();
const openings = new Map();

function fileNamed(name) {
  if (!files.has(name)) files.set(name, new SQL.Database());
  return files.get(name);
}

const liveName = () => usePreferences.getState().databases.live;

function isInTransaction(database) {
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch (error) {
    return error.message.includes('within a transaction');
  }
}

/** The test's own way to the files. `exec`, `rows`, `contents` and `damage` reach the one in use. */
export const disk = {
  /** Every statement run since the last reset, as { sql, values }. */
  log: [],

  async reset() {
    SQL ??= await initSqlJs();
    files.forEach((database) => database.close());
    files.clear();
    disk.log = [];
    fault = null;
  },

  endProcess: () => openings.clear(),

  fileNames: () => [...files.keys()].sort(),

  /** Makes each statement fail for which `shouldFail(sql)` is true, until it is called with null. */
  failWhen(shouldFail) {
    fault = shouldFail;
  },

  /** Puts what `alter` makes of the file's bytes in their place. */
  damage(alter) {
    files.set(liveName(), new SQL.Database(alter(fileNamed(liveName()).export())));
  },

  exec: (sql) => void fileNamed(liveName()).exec(sql),

  rows(sql, values = []) {
    const [{ columns, values: rows } = { values: [] }] = fileNamed(liveName()).exec(sql, values);
    return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  },

  contents() {
    const tables = disk.rows("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Object.fromEntries(
      tables.map(({ name }) => [name, disk.rows(`SELECT * FROM ${name} ORDER BY id`)]),
    );
  },
};

class NativeDatabase {
  constructor(path) {
    this.name = basename(path);
  }

  begin(sql, values = []) {
    if (!this.file) throw new Error('Access to closed resource');
    // Android's openings share one handle, and collecting the first of them closes it.
    if (Platform.OS === 'android' && openings.get(this.name) > 1) {
      throw new Error('java.lang.NullPointerException');
    }
    disk.log.push({ sql, values });
    if (sql === 'ROLLBACK' || !fault?.(sql)) return;
    // On a full disk SQLite rolls back by itself.
    if (isInTransaction(this.file)) this.file.exec('ROLLBACK');
    throw new Error('database or disk is full');
  }

  async initAsync() {
    this.file = fileNamed(this.name);
    openings.set(this.name, (openings.get(this.name) ?? 0) + 1);
  }

  async closeAsync() {
    this.file = null;
    openings.delete(this.name);
  }

  async isInTransactionAsync() {
    return isInTransaction(this.file);
  }

  async execAsync(sql) {
    this.begin(sql);
    // There is no file for a write-ahead log to go beside.
    this.file.exec(sql.replace('journal_mode = WAL', 'journal_mode = MEMORY'));
  }

  async prepareAsync(statement, sql) {
    statement.sql = sql;
    statement.prepared = this.file.prepare(sql);
  }
}

class NativeStatement {
  async runAsync(database, values) {
    database.begin(this.sql, Object.values(values));
    this.prepared.bind(Object.values(values));
    const firstRowValues = this.prepared.step() ? this.prepared.get() : [];
    return { firstRowValues, changes: database.file.getRowsModified(), lastInsertRowId: 0 };
  }

  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/',
  async ensureDatabasePathExistsAsync() {},

  async deleteDatabaseAsync(path) {
    const name = basename(path);
    if (openings.has(name)) throw new Error(`Unable to delete database ${path} that is currently open`);
    if (!files.has(name)) throw new Error(`Database ${path} not found`);
    files.get(name).close();
    files.delete(name);
  },
};
