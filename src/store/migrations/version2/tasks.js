import { searchKey } from '../../../utils/text';
import { rebuild } from './rebuild';

const DETAILS = `
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 20000),
  searchText TEXT NOT NULL DEFAULT '',
  important INTEGER NOT NULL DEFAULT 0 CHECK (important IN (0, 1)),
  time TEXT CHECK (time IS strftime('%H:%M', time) AND time < '24:00'),
  reminderMin INTEGER CHECK (reminderMin BETWEEN 0 AND 10080 AND (time IS NOT NULL OR reminderMin % 1440 = 0)),
  keepsReminding INTEGER NOT NULL DEFAULT 0 CHECK (keepsReminding IN (0, 1)),
  position INTEGER NOT NULL,`;

const TASKS = `
  id TEXT PRIMARY KEY CHECK (iif(seriesId IS NULL, instr(id, '@') = 0, id = seriesId || '@' || date)),
  seriesId TEXT,
  date TEXT NOT NULL CHECK (date IS date(date)),${DETAILS}
  done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1)),
  doneAt INTEGER CHECK ((doneAt IS NOT NULL) = done),
  snoozedUntil INTEGER,
  notifId TEXT
`;

const INDEXES_AND_SERIES = `
CREATE INDEX tasksByDay ON tasks (date, done);
CREATE INDEX openTasks ON tasks (date) WHERE done = 0 AND seriesId IS NULL;
CREATE INDEX singleTasks ON tasks (date, searchText) WHERE seriesId IS NULL;
CREATE INDEX occurrences ON tasks (seriesId, date, searchText) WHERE seriesId IS NOT NULL;
CREATE INDEX openOccurrences ON tasks (date) WHERE done = 0 AND seriesId IS NOT NULL;
CREATE INDEX tasksToRemind ON tasks (date) WHERE done = 0 AND reminderMin IS NOT NULL;
CREATE INDEX tasksToWarn ON tasks (date(date, -reminderMin || ' minutes')) WHERE done = 0 AND reminderMin >= 1440;
CREATE INDEX snoozedTasks ON tasks (snoozedUntil) WHERE snoozedUntil IS NOT NULL;

CREATE TABLE seriesParts (
  id TEXT PRIMARY KEY,
  seriesId TEXT NOT NULL CHECK (instr(seriesId, '@') = 0),${DETAILS}
  unit TEXT NOT NULL CHECK (unit IN ('day', 'week', 'month', 'year')),
  every INTEGER NOT NULL CHECK (every BETWEEN 1 AND 999),
  weekdays TEXT NOT NULL CHECK (weekdays NOT GLOB '*[^1-7]*'),
  monthly TEXT NOT NULL CHECK (monthly IN ('sameDay', 'lastDay', 'nthWeekday', 'lastWeekday')),
  afterDone INTEGER NOT NULL CHECK (afterDone IN (0, 1)),
  anchorDay TEXT NOT NULL CHECK (anchorDay IS date(anchorDay)),
  startDay TEXT NOT NULL CHECK (startDay IS date(startDay)),
  until TEXT NOT NULL CHECK (until IS date(until))
) STRICT;
CREATE INDEX partsBySeries ON seriesParts (seriesId, startDay);
CREATE INDEX partsByEnd ON seriesParts (until);

CREATE TABLE skippedDays (
  id TEXT PRIMARY KEY CHECK (id = seriesId || '@' || date),
  seriesId TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date IS date(date))
) STRICT;
CREATE INDEX skipsByDay ON skippedDays (date);
CREATE INDEX skipsBySeries ON skippedDays (seriesId, date);
`;

async function fillSearchText(db) {
  const tasks = await db.all('SELECT id, title FROM tasks');
  await db.run(
    'UPDATE tasks SET searchText = value FROM json_each(?) WHERE tasks.id = key',
    JSON.stringify(Object.fromEntries(tasks.map(({ id, title }) => [id, searchKey(title)]))),
  );
}

export default [
  rebuild(
    'tasks',
    TASKS,
    'id, title, date, time, reminderMin, done, doneAt, position, snoozedUntil, notifId',
  ),
  fillSearchText,
  INDEXES_AND_SERIES,
];
