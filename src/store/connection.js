// The calls that services make on SQLite. Values are always bound; table and column names come from code.
import { randomUUID } from 'expo-crypto';
import { BOOLEAN_COLUMNS } from './migrations';

const BOOLEAN_ALIAS = new RegExp(`(\\bAS|\\))\\s+["']?(${BOOLEAN_COLUMNS.join('|')})\\b`, 'i');

function withBooleans(rows) {
  const columns = BOOLEAN_COLUMNS.filter((column) => rows.length > 0 && column in rows[0]);
  for (const row of rows) {
    for (const column of columns) row[column] = row[column] === 1;
  }
  return rows;
}

/** Lends prepared statements, since preparing and finalising would triple the trips to the database's thread. */
function createStatementPool(sqlite) {
  const idle = new Map();

  function prepare(sql) {
    if (BOOLEAN_ALIAS.test(sql)) throw new Error(`A computed column has a boolean's name in: ${sql}`);
    return sqlite.prepareAsync(sql);
  }

  // A statement has one cursor, so it serves one run at a time. One that failed is not lent again.
  return async (sql, run) => {
    if (!idle.has(sql)) idle.set(sql, []);
    const statement = idle.get(sql).pop() ?? (await prepare(sql));
    const result = await run(statement);
    idle.get(sql).push(statement);
    return result;
  };
}

function updateById(columns) {
  const updates = columns.filter((column) => column !== 'id').map((name) => `${name} = excluded.${name}`);
  return `ON CONFLICT (id) DO UPDATE SET ${updates}`;
}

export function createConnection(sqlite) {
  const withStatement = createStatementPool(sqlite);

  const exec = (sql) => sqlite.execAsync(sql);

  const run = (sql, ...values) => withStatement(sql, (statement) => statement.executeAsync(values));

  const all = (sql, ...values) =>
    withStatement(sql, async (statement) =>
      withBooleans(await (await statement.executeAsync(values)).getAllAsync()),
    );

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

  /** Adds any number of rows of the same shape, in one statement. */
  async function insertAll(table, rows, onConflict = () => '') {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]);
    // Without a WHERE, SQLite takes ON CONFLICT for the ON of a join.
    await run(
      `INSERT INTO ${table} (${columns}) SELECT ${columns.map((_, index) => `value ->> ${index}`)}
       FROM json_each(?) WHERE true ${onConflict(columns)}`,
      JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
    );
  }

  return {
    close: () => sqlite.closeAsync(),
    exec,
    run,
    all,
    first,
    insert,
    insertAll,
    update,
    find: (table, id) => first(`SELECT * FROM ${table} WHERE id = ?`, id),
    toggle: (table, id, column) => run(`UPDATE ${table} SET ${column} = NOT ${column} WHERE id = ?`, id),
    remove: (table, id) => run(`DELETE FROM ${table} WHERE id = ?`, id),

    /** Updates the row with this id, or adds one when there is no id yet. */
    save: (table, id, fields, fieldsIfNew) =>
      id ? update(table, id, fields) : insert(table, { ...fields, ...fieldsIfNew }),

    findAll: (table, ids) =>
      all(`SELECT * FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, JSON.stringify(ids)),

    /** Like `insertAll`, but a row whose id is taken is updated. */
    putAll: (table, rows) => insertAll(table, rows, updateById),

    removeAll: (table, ids) =>
      run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, JSON.stringify(ids)),

    async transaction(work) {
      await exec('BEGIN');
      try {
        const result = await work();
        await exec('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and a second rollback's failure would hide the cause.
        if (await sqlite.isInTransactionAsync()) await exec('ROLLBACK');
        throw error;
      }
    },
  };
}
