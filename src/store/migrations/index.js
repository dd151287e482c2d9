// The schema. Each version is a list of steps: SQL, or an async function of the connection.
// Days are YYYY-MM-DD, clock times HH:mm, and instants milliseconds since 1970 UTC.
import version1 from './version1';
import version2 from './version2';

export const MIGRATIONS = [version1, version2];

/** SQLite has no booleans; columns with these names are read as true or false. */
export const BOOLEAN_COLUMNS = [
  'achieved',
  'afterDone',
  'allDay',
  'calendarSync',
  'checked',
  'done',
  'eaten',
  'followsPhone',
  'hasPhoneAlarm',
  'important',
  'keepsReminding',
  'notifEvents',
  'notifSport',
  'notifTasks',
  'seenOnPhone',
];
