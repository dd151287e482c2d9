/** Gives a table a new `definition`, and fills its `columns` by `select` from the old one. Indexes are dropped. */
export const rebuild = (table, definition, columns, select = `SELECT ${columns} FROM ${table}`) => `
  CREATE TABLE rebuilt (${definition}) STRICT;
  INSERT INTO rebuilt (${columns}) ${select};
  DROP TABLE ${table};
  ALTER TABLE rebuilt RENAME TO ${table};`;
