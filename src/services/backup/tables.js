// What a backup holds. A test fails for a table that is in neither list.
import { withDetails } from '../../utils/rules/occurrences';
import { matchKey, searchKey } from '../../utils/text';

const TABLES_BY_PART = {
  settings: ['profile'],
  tasks: ['tasks', 'seriesParts', 'skippedDays'],
  goals: ['quests', 'dreams', 'dreamLinks'],
  events: ['events'],
  food: ['recipes', 'ingredients', 'mealPlans', 'purchases', 'extras'],
  sport: ['workouts', 'exercises', 'sportPlans'],
  dashboard: ['otherFood', 'pastTargets', 'weightEntries'],
};

export const SAVED_TABLES = Object.values(TABLES_BY_PART).flat();

export const partOf = (table) =>
  Object.keys(TABLES_BY_PART).find((part) => TABLES_BY_PART[part].includes(table)) ?? 'outline';

export const DEVICE_TABLES = ['reminderLog'];

const DEVICE_COLUMNS = ['notifId', 'seenOnPhone', 'hasPhoneAlarm'];

/** These are worked out again on restoring, so they cannot disagree with a text that was edited in the file. */
export const DERIVED_COLUMNS = {
  searchText: (row) => withDetails(row).searchText,
  searchName: ({ name }) => searchKey(String(name)),
  nameKey: ({ name }) => matchKey(String(name)),
};

// What the person is told of a backup's contents.
const HOLDINGS = {
  tasks: 'count(*) FROM tasks',
  routines: 'count(DISTINCT seriesId) FROM seriesParts',
  quests: 'count(*) FROM quests',
  dreams: 'count(*) FROM dreams',
  events: 'count(DISTINCT seriesId) FROM events',
  recipes: 'count(*) FROM recipes',
  extras: 'count(*) FROM extras',
  workouts: 'count(*) FROM workouts',
  weights: 'count(*) FROM weightEntries',
};

export async function selectColumns(db, table) {
  const names = (await db.all('SELECT name FROM pragma_table_info(?)', table)).map(({ name }) => name);
  const derived = names.filter((name) => name in DERIVED_COLUMNS);
  return { derived, saved: names.filter((name) => ![...DEVICE_COLUMNS, ...derived].includes(name)) };
}

/** [kind, count] for each kind of record that there is. */
export async function selectHoldings(db) {
  const counts = Object.entries(HOLDINGS).map(([kind, count]) => `(SELECT ${count}) AS ${kind}`);
  return Object.entries(await db.first(`SELECT ${counts}`)).filter(([, count]) => count > 0);
}
