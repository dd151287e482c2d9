import { defineQuery } from '../store/database';
import { searchKey } from '../utils/text';

/** A paged query of a table by name. SQLite folds only ASCII, so names are folded into `searchName` when saved. */
export const searchByName = (table) =>
  defineQuery([table], async (db, search, limit) => ({
    search,
    rows: await db.all(
      `SELECT * FROM ${table} WHERE instr(searchName, ?) > 0 ORDER BY searchName LIMIT ?`,
      searchKey(search),
      limit,
    ),
  }));

export const withSearchName = (record) => ({ ...record, searchName: searchKey(record.name) });
