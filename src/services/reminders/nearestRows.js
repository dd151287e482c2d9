import { addDays } from '../../utils/days';
import { MAX_PENDING } from '../../utils/rules/reminders';

// Offsets and zones move a reminder by less than this many days from its row's day.
export const SLACK_DAYS = 3;

/** Enough rows to hold a source's nearest reminders, however many lie beyond them. */
export async function selectNearestRows(db, { columns, from, where, dayColumn }, today) {
  const rowsAfter = `FROM ${from} WHERE ${where} AND ${dayColumn} >= ?`;
  const last = await db.first(
    `SELECT ${dayColumn} AS day ${rowsAfter} ORDER BY ${dayColumn} LIMIT 1 OFFSET ${MAX_PENDING}`,
    addDays(today, SLACK_DAYS),
  );
  return db.all(
    `SELECT ${columns} ${rowsAfter} AND ${dayColumn} <= ?`,
    addDays(today, -SLACK_DAYS),
    last ? addDays(last.day, SLACK_DAYS) : '9999-12-31',
  );
}
