// What a backup holds. A test fails for a table that is in neither list.

export const SAVED_TABLES = [
  'profile',
  'tasks',
  'seriesParts',
  'skippedDays',
  'quests',
  'dreams',
  'dreamLinks',
  'events',
  'recipes',
  'ingredients',
  'mealPlans',
  'purchases',
  'extras',
  'otherFood',
  'pastTargets',
  'workouts',
  'exercises',
  'sportPlans',
  'weightEntries',
];

export const DEVICE_TABLES = ['reminderLog'];

const DEVICE_COLUMNS = ['notifId', 'seenOnPhone', 'hasPhoneAlarm'];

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

export async function selectSavedColumns(db, table) {
  const columns = await db.all('SELECT name FROM pragma_table_info(?)', table);
  return columns.map(({ name }) => name).filter((name) => !DEVICE_COLUMNS.includes(name));
}

/** [kind, count] for each kind of record that there is. */
export async function selectHoldings(db) {
  const counts = Object.entries(HOLDINGS).map(([kind, count]) => `(SELECT ${count}) AS ${kind}`);
  return Object.entries(await db.first(`SELECT ${counts}`)).filter(([, count]) => count > 0);
}
