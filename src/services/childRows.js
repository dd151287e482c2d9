import { randomUUID } from 'expo-crypto';

/** The ordered rows that belong to one parent, such as a dream's links. */
export const childRows = (table, parentColumn) => ({
  select: (db, parentId) =>
    db.all(`SELECT * FROM ${table} WHERE ${parentColumn} = ? ORDER BY position`, parentId),

  async replace(db, parentId, rows) {
    await db.run(`DELETE FROM ${table} WHERE ${parentColumn} = ?`, parentId);
    await db.putAll(
      table,
      rows.map((row, position) => ({ ...row, id: randomUUID(), [parentColumn]: parentId, position })),
    );
  },
});
