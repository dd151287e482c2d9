// Real SQLite, in memory, in the place of expo-sqlite's native half. The library's JavaScript runs as it is.
import { Platform } from 'react-native';
import initSqlJs from 'sql.js';

let SQL;
let database;
let fault = null;
let openings = 0;

function isInTransaction() {
  try {
    database.exec('BEGIN; ROLLBACK');
    return false;
  } catch (error) {
    return error.message.includes('within a transaction');
  }
}

export const disk = {
  /** Every statement run since the last reset, as { sql, values }. */
  log: [],

  async reset() {
    SQL ??= await initSqlJs();
    database?.close();
    database = new SQL.Database();
    disk.log = [];
    fault = null;
  },

  endProcess() {
    openings = 0;
  },

  /** Makes each statement fail for which `shouldFail(sql)` is true, until it is called with null. */
  failWhen(shouldFail) {
    fault = shouldFail;
  },

  exec: (sql) => void database.exec(sql),

  rows(sql, values = []) {
    const [{ columns, values: rows } = { values: [] }] = database.exec(sql, values);
    return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
  },

  contents() {
    const tables = disk.rows("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Object.fromEntries(
      tables.map(({ name }) => [name, disk.rows(`SELECT * FROM ${name} ORDER BY id`)]),
    );
  },
};

function begin(sql, values = []) {
  // Android's openings share one handle, and collecting the first of them closes it.
  if (Platform.OS === 'android' && openings > 1) throw new Error('java.lang.NullPointerException');
  disk.log.push({ sql, values });
  if (sql === 'ROLLBACK' || !fault?.(sql)) return;
  // On a full disk SQLite rolls back by itself.
  if (isInTransaction()) database.exec('ROLLBACK');
  throw new Error('database or disk is full');
}

class NativeDatabase {
  async initAsync() {
    openings += 1;
  }

  async isInTransactionAsync() {
    return isInTransaction();
  }

  async execAsync(sql) {
    begin(sql);
    // There is no file for a write-ahead log to go beside.
    database.exec(sql.replace('journal_mode = WAL', 'journal_mode = MEMORY'));
  }

  async prepareAsync(statement, sql) {
    statement.sql = sql;
    statement.prepared = database.prepare(sql);
  }
}

class NativeStatement {
  async runAsync(_database, values) {
    begin(this.sql, Object.values(values));
    this.prepared.bind(Object.values(values));
    const firstRowValues = this.prepared.step() ? this.prepared.get() : [];
    return { firstRowValues, changes: database.getRowsModified(), lastInsertRowId: 0 };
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
};
