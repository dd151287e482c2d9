// SQLite folds only ASCII, so texts are folded into a column of their own when they are saved.
import { defineQuery } from '../store/database';
import { searchKey } from '../utils/text';

/** What was typed, as the value of `?1` in `hasEveryWord`. The longest word comes first, to rule out most rows. */
export const wordsOf = (typed) =>
  JSON.stringify([...new Set(searchKey(typed).split(' '))].sort((a, b) => b.length - a.length));

export const hasEveryWord = (column) =>
  `instr(${column}, ?1 ->> 0) AND NOT EXISTS (SELECT 1 FROM json_each(?1) WHERE NOT instr(${column}, value))`;

/** A paged query of a table by name. */
export const searchByName = (table) =>
  defineQuery([table], async (db, search, limit) => ({
    search,
    rows: await db.all(
      `SELECT * FROM ${table} WHERE ${hasEveryWord('searchName')} ORDER BY searchName LIMIT ?2`,
      wordsOf(search),
      limit,
    ),
  }));

export const withSearchName = (record) => ({ ...record, searchName: searchKey(record.name) });
