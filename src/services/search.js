// SQLite folds only ASCII, so texts are folded into a column of their own when they are saved.
import { defineQuery } from '../store/database';
import { searchKey } from '../utils/text';

/** What was typed, as the value of `?1` in `hasEveryWord`. The longest word comes first, to rule out most rows. */
export const wordsOf = (typed) =>
  JSON.stringify([...new Set(searchKey(typed).split(' '))].sort((a, b) => b.length - a.length));

export const hasEveryWord = (column) =>
  `instr(${column}, ?1 ->> 0) AND NOT EXISTS (SELECT 1 FROM json_each(?1) WHERE NOT instr(${column}, value))`;

/** A paged query of a table by name. The row with `firstId`, if there is one, comes first whatever its name. */
export const searchByName = (table) =>
  defineQuery([table], async (db, { search, firstId = null }, limit) => {
    const lists = await Promise.all([
      db.findAll(table, [firstId]),
      db.all(
        `SELECT * FROM ${table} WHERE ${hasEveryWord('searchName')} AND id IS NOT ?2 ORDER BY searchName LIMIT ?3`,
        wordsOf(search),
        firstId,
        limit,
      ),
    ]);
    return { search, rows: lists.flat() };
  });

export const withSearchName = (record) => ({ ...record, searchName: searchKey(record.name) });
