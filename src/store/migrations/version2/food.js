import { matchKey, searchKey } from '../../../utils/text';
import { rebuild } from './rebuild';

const INGREDIENTS = `
  id TEXT PRIMARY KEY,
  recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  quantity REAL CHECK (quantity > 0),
  unit TEXT NOT NULL CHECK (unit IN ('g', 'kg', 'ml', 'l', 'pcs', 'tbsp', 'tsp')),
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 99),
  UNIQUE (recipeId, position)
`;

const MEALS = `
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  slot TEXT NOT NULL CHECK (slot IN ('lunch', 'dinner')),
  recipeId TEXT REFERENCES recipes ON DELETE SET NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  kcal INTEGER NOT NULL CHECK (kcal BETWEEN 0 AND 5000),
  people INTEGER NOT NULL CHECK (people BETWEEN 1 AND 20),
  eaten INTEGER NOT NULL DEFAULT 0 CHECK (eaten IN (0, 1)),
  UNIQUE (date, slot)
`;

const SESSIONS = `
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  slot TEXT NOT NULL CHECK (slot IN ('morning', 'evening')),
  workoutId TEXT REFERENCES workouts ON DELETE SET NULL CHECK (workoutId IS NOT NULL OR done),
  done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1)),
  doneName TEXT CHECK ((doneName IS NOT NULL) = done),
  kcalBurned INTEGER CHECK ((kcalBurned IS NOT NULL) = done AND kcalBurned >= 0),
  notifId TEXT,
  UNIQUE (date, slot)
`;

const NEW_TABLES = `
CREATE INDEX mealsByRecipe ON mealPlans (recipeId, date);
CREATE INDEX sessionsByWorkout ON sportPlans (workoutId);

CREATE TABLE pastTargets (
  id TEXT PRIMARY KEY,
  lastDay TEXT NOT NULL UNIQUE CHECK (lastDay IS date(lastDay)),
  kcal INTEGER NOT NULL CHECK (kcal BETWEEN 0 AND 5000)
) STRICT;

CREATE TABLE otherFood (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
  kcal INTEGER NOT NULL CHECK (kcal BETWEEN 1 AND 5000)
) STRICT;

CREATE TABLE purchases (
  id TEXT PRIMARY KEY CHECK (id = weekStart || ' ' || lineKey),
  weekStart TEXT NOT NULL CHECK (weekStart IS date(weekStart)),
  lineKey TEXT NOT NULL,
  bought REAL NOT NULL,
  cleared REAL NOT NULL CHECK (cleared BETWEEN 0 AND bought)
) STRICT;
CREATE INDEX purchasesByWeek ON purchases (weekStart);

CREATE TABLE extras (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  nameKey TEXT NOT NULL,
  quantity REAL CHECK (quantity > 0),
  unit TEXT NOT NULL CHECK (length(unit) <= 20),
  checked INTEGER NOT NULL DEFAULT 0 CHECK (checked IN (0, 1)),
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX extrasInOrder ON extras (position);
CREATE INDEX extrasByName ON extras (nameKey);
CREATE INDEX extrasByTick ON extras (checked);
`;

async function moveExtras(db) {
  const extras = await db.all(
    "SELECT id, name, quantity, checked, position FROM shoppingItems WHERE source = 'extra'",
  );
  await db.putAll(
    'extras',
    extras.map((extra) => ({ ...extra, nameKey: matchKey(extra.name), unit: '' })),
  );
}

const asBought = (quantity, unit) => (unit === 'pcs' ? Math.ceil(quantity - 1e-9) : quantity);

/** A line that was ticked or cleared was bought. Two lines may now be one, such as "Œufs" and "oeufs". */
async function moveMenuLines(db) {
  const lines = await db.all(
    "SELECT * FROM shoppingItems WHERE source = 'menu' AND (checked OR clearedQuantity IS NOT NULL)",
  );
  const purchases = new Map();
  for (const { weekStart, name, unit, quantity, clearedQuantity } of lines) {
    const lineKey = `${unit} ${matchKey(name)}`;
    const id = `${weekStart} ${lineKey}`;
    if (!purchases.has(id)) purchases.set(id, { id, weekStart, lineKey, bought: 0, cleared: 0 });
    purchases.get(id).bought += asBought(clearedQuantity ?? quantity, unit);
    purchases.get(id).cleared += asBought(clearedQuantity ?? 0, unit);
  }
  await db.putAll('purchases', [...purchases.values()]);
}

/** More kinds of apostrophe are folded than in version 1. */
const refoldNames = (table) => async (db) => {
  const rows = await db.all(`SELECT * FROM ${table}`);
  await db.putAll(
    table,
    rows.map((row) => ({ ...row, searchName: searchKey(row.name) })),
  );
};

export default [
  rebuild('ingredients', INGREDIENTS, 'id, recipeId, name, quantity, unit, position'),
  rebuild(
    'mealPlans',
    MEALS,
    'id, date, slot, recipeId, name, kcal, people, eaten',
    `SELECT mealPlans.id, date, slot, recipeId, name, kcalPerServing, people, eaten
     FROM mealPlans JOIN recipes ON recipes.id = recipeId`,
  ),
  rebuild(
    'sportPlans',
    SESSIONS,
    'id, date, slot, workoutId, done, doneName, kcalBurned, notifId',
    `SELECT sportPlans.id, date, slot, workoutId, done, iif(done, name, NULL), kcalBurned, notifId
     FROM sportPlans JOIN workouts ON workouts.id = workoutId`,
  ),
  NEW_TABLES,
  moveExtras,
  moveMenuLines,
  'DROP TABLE shoppingItems',
  refoldNames('recipes'),
  refoldNames('workouts'),
];
