import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {}

/**
 * Brings any connection up to the last of `versions`, in one transaction, and leaves foreign keys on.
 * It follows sqlite.org/lang_altertable.html#otheralter, so a step may rebuild a table that has children.
 */
export async function migrate(db, versions = MIGRATIONS) {
  const { user_version: version } = await db.first('PRAGMA user_version');
  if (version > versions.length) throw new NewerDatabaseError(`The database is at version ${version}`);

  if (version < versions.length) {
    // Inside a transaction this would do nothing, and dropping a parent table would delete its children.
    await db.exec('PRAGMA foreign_keys = OFF');
    await db.transaction(async () => {
      for (const step of versions.slice(version).flat()) {
        await (typeof step === 'string' ? db.exec(step) : step(db));
      }
      const orphan = await db.first('PRAGMA foreign_key_check');
      if (orphan) throw new Error(`FOREIGN KEY constraint failed: ${orphan.table}`);
      await db.exec(`PRAGMA user_version = ${versions.length}`);
    });
  }
  await db.exec('PRAGMA foreign_keys = ON');
}
