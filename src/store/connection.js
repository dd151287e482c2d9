// The calls that services make on SQLite. Values are always bound; table and column names come from code.
import { randomUUID } from 'expo-crypto';
import { BOOLEAN_COLUMNS } from './migrations';

function withBooleans(rows) {
  const columns = BOOLEAN_COLUMNS.filter((column) => rows.length > 0 && column in rows[0]);
  for (const row of rows) {
    for (const column of columns) row[column] = row[column] === 1;
  }
  return rows;
}

export function createConnection(sqlite) {
  // Preparing and finalising would triple the trips to the database's thread, so statements are kept.
  const statements = new Map();

  async function run(sql, ...values) {
    if (!statements.has(sql)) statements.set(sql, await sqlite.prepareAsync(sql));
    return statements.get(sql).executeAsync(values);
  }

  const all = async (sql, ...values) => withBooleans(await (await run(sql, ...values)).getAllAsync());

  const first = async (sql, ...values) => (await all(sql, ...values))[0] ?? null;

  /** Adds a row, under a new id unless it has one, and returns the id. */
  async function insert(table, fields) {
    const row = { id: randomUUID(), ...fields };
    const columns = Object.keys(row);
    await run(`INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`, ...Object.values(row));
    return row.id;
  }

  async function update(table, id, fields) {
    const assignments = Object.keys(fields).map((column) => `${column} = ?`);
    const sql = `UPDATE ${table} SET ${assignments} WHERE id = ?`;
    const { changes } = await run(sql, ...Object.values(fields), id);
    if (changes === 0) throw new Error(`No row ${id} in ${table}`);
    return id;
  }

  return {
    run,
    all,
    first,
    insert,
    update,
    exec: (sql) => sqlite.execAsync(sql),
    find: (table, id) => first(`SELECT * FROM ${table} WHERE id = ?`, id),
    toggle: (table, id, column) => run(`UPDATE ${table} SET ${column} = NOT ${column} WHERE id = ?`, id),
    remove: (table, id) => run(`DELETE FROM ${table} WHERE id = ?`, id),

    /** Updates the row with this id, or adds one when there is no id yet. */
    save: (table, id, fields, fieldsIfNew) =>
      id ? update(table, id, fields) : insert(table, { ...fields, ...fieldsIfNew }),

    /** Adds or overwrites any number of rows of the same shape, in one statement. */
    async putAll(table, rows) {
      if (rows.length === 0) return;
      const columns = Object.keys(rows[0]);
      const values = columns.map((column) => `value ->> '${column}'`);
      await run(
        `REPLACE INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`,
        JSON.stringify(rows),
      );
    },

    removeAll: (table, ids) =>
      run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, JSON.stringify(ids)),

    async transaction(work) {
      let result;
      await sqlite.withTransactionAsync(async () => {
        result = await work();
      });
      return result;
    },
  };
}
