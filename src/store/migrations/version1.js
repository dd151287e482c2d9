// Released in 1.0.0, and so never edited.

export default [
  `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
  goalType TEXT NOT NULL DEFAULT 'maintain' CHECK (goalType IN ('lose', 'gain', 'maintain')),
  dailyKcalTarget INTEGER NOT NULL DEFAULT 2000 CHECK (dailyKcalTarget BETWEEN 0 AND 5000),
  startWeightKg REAL CHECK (startWeightKg BETWEEN 30 AND 300),
  targetWeightKg REAL CHECK (targetWeightKg BETWEEN 30 AND 300),
  heightCm INTEGER,
  defaultPeople INTEGER NOT NULL DEFAULT 1 CHECK (defaultPeople BETWEEN 1 AND 20),
  morningTime TEXT NOT NULL DEFAULT '07:00' CHECK (morningTime IS strftime('%H:%M', morningTime)),
  eveningTime TEXT NOT NULL DEFAULT '18:00' CHECK (eveningTime IS strftime('%H:%M', eveningTime)),
  notifTasks INTEGER NOT NULL DEFAULT 1 CHECK (notifTasks IN (0, 1)),
  notifEvents INTEGER NOT NULL DEFAULT 1 CHECK (notifEvents IN (0, 1)),
  notifSport INTEGER NOT NULL DEFAULT 1 CHECK (notifSport IN (0, 1)),
  calendarSync INTEGER NOT NULL DEFAULT 0 CHECK (calendarSync IN (0, 1)),
  totalXp INTEGER NOT NULL DEFAULT 0 CHECK (totalXp >= 0),
  lastTaskPosition INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO profile (id) VALUES (1);

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  date TEXT NOT NULL CHECK (date IS date(date)),
  time TEXT CHECK (time IS strftime('%H:%M', time)),
  reminderMin INTEGER CHECK (reminderMin IS NULL OR (reminderMin >= 0 AND time IS NOT NULL)),
  done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1)),
  doneAt INTEGER CHECK ((doneAt IS NOT NULL) = done),
  position INTEGER NOT NULL,
  snoozedUntil INTEGER,
  notifId TEXT
) STRICT;
CREATE INDEX tasksByDay ON tasks (date, done);
CREATE INDEX openTasks ON tasks (date, time IS NULL, time, position) WHERE done = 0;
CREATE INDEX tasksToRemind ON tasks (date) WHERE done = 0 AND reminderMin IS NOT NULL;
CREATE INDEX snoozedTasks ON tasks (snoozedUntil) WHERE snoozedUntil IS NOT NULL;

CREATE TABLE reminderLog (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  itemId TEXT NOT NULL,
  fireAt INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('pending', 'rung', 'answered'))
) STRICT;
CREATE INDEX reminderLogByState ON reminderLog (state, fireAt);

CREATE TABLE quests (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  description TEXT NOT NULL CHECK (length(description) <= 20000),
  difficulty TEXT NOT NULL CHECK (difficulty IN ('easy', 'medium', 'hard')),
  status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'completed')),
  xp INTEGER NOT NULL CHECK (xp >= 0),
  createdAt INTEGER NOT NULL,
  completedAt INTEGER CHECK ((completedAt IS NOT NULL) = (status = 'completed'))
) STRICT;
CREATE INDEX questsByStatus ON quests (status, completedAt, createdAt);

CREATE TABLE dreams (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  horizon TEXT NOT NULL CHECK (horizon IN ('short', 'long', 'lifetime')),
  note TEXT NOT NULL CHECK (length(note) <= 20000),
  achieved INTEGER NOT NULL DEFAULT 0 CHECK (achieved IN (0, 1)),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX dreamsByHorizon ON dreams (horizon, achieved, createdAt DESC);

CREATE TABLE dreamLinks (
  id TEXT PRIMARY KEY,
  dreamId TEXT NOT NULL REFERENCES dreams ON DELETE CASCADE,
  label TEXT NOT NULL CHECK (length(label) <= 120),
  url TEXT NOT NULL CHECK (url LIKE 'http://_%' OR url LIKE 'https://_%'),
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 19),
  UNIQUE (dreamId, position)
) STRICT;

CREATE TABLE events (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  allDay INTEGER NOT NULL CHECK (allDay IN (0, 1)),
  startDay TEXT NOT NULL CHECK (startDay IS date(startDay)),
  endDay TEXT NOT NULL CHECK (endDay IS date(endDay) AND endDay >= startDay),
  startsAt INTEGER CHECK ((startsAt IS NULL) = allDay),
  endsAt INTEGER CHECK ((endsAt IS NULL) = allDay),
  timeZone TEXT NOT NULL,
  recurrence TEXT NOT NULL CHECK (recurrence IN ('none', 'daily', 'weekly', 'monthly', 'custom')),
  reminderMin INTEGER CHECK (reminderMin >= 0),
  deviceCalendarId TEXT,
  deviceEventId TEXT CHECK ((deviceEventId IS NULL) = (deviceCalendarId IS NULL)),
  hasPhoneAlarm INTEGER NOT NULL DEFAULT 0 CHECK (hasPhoneAlarm IN (0, 1)),
  notifId TEXT,
  -- The phone's calendar may give an event of ours any title, or no length.
  CHECK (deviceEventId IS NOT NULL OR (length(title) BETWEEN 1 AND 120 AND endsAt > startsAt))
) STRICT;
CREATE INDEX singleEvents ON events (endDay, startDay) WHERE recurrence = 'none';
CREATE INDEX eventSeries ON events (startDay) WHERE recurrence <> 'none';
CREATE INDEX eventsToRemind ON events (startDay) WHERE recurrence = 'none' AND reminderMin IS NOT NULL;
CREATE INDEX eventsOnPhone ON events (deviceEventId) WHERE deviceEventId IS NOT NULL;

CREATE TABLE recipes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  searchName TEXT NOT NULL,
  baseServings INTEGER NOT NULL CHECK (baseServings >= 1),
  kcalPerServing INTEGER NOT NULL CHECK (kcalPerServing BETWEEN 0 AND 5000)
) STRICT;
CREATE INDEX recipesByName ON recipes (searchName);

CREATE TABLE ingredients (
  id TEXT PRIMARY KEY,
  recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  quantity REAL NOT NULL CHECK (quantity > 0),
  unit TEXT NOT NULL CHECK (unit IN ('g', 'kg', 'ml', 'l', 'pcs', 'tbsp', 'tsp')),
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 99),
  UNIQUE (recipeId, position)
) STRICT;

CREATE TABLE mealPlans (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  slot TEXT NOT NULL CHECK (slot IN ('lunch', 'dinner')),
  recipeId TEXT NOT NULL REFERENCES recipes ON DELETE CASCADE,
  people INTEGER NOT NULL CHECK (people BETWEEN 1 AND 20),
  eaten INTEGER NOT NULL DEFAULT 0 CHECK (eaten IN (0, 1)),
  UNIQUE (date, slot)
) STRICT;
CREATE INDEX mealsByRecipe ON mealPlans (recipeId);

CREATE TABLE shoppingItems (
  id TEXT PRIMARY KEY,
  weekStart TEXT NOT NULL CHECK (weekStart IS date(weekStart)),
  source TEXT NOT NULL CHECK (source IN ('menu', 'extra')),
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  quantity REAL CHECK (quantity > 0),
  unit TEXT CHECK (unit IN ('g', 'kg', 'ml', 'l', 'pcs', 'tbsp', 'tsp')),
  checked INTEGER NOT NULL DEFAULT 0 CHECK (checked IN (0, 1)),
  clearedQuantity REAL,
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX shoppingBySource ON shoppingItems (source, weekStart);

CREATE TABLE workouts (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  searchName TEXT NOT NULL,
  durationMin INTEGER NOT NULL CHECK (durationMin BETWEEN 1 AND 1440),
  intensity TEXT NOT NULL CHECK (intensity IN ('low', 'medium', 'high'))
) STRICT;
CREATE INDEX workoutsByName ON workouts (searchName);

CREATE TABLE exercises (
  id TEXT PRIMARY KEY,
  workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  sets INTEGER CHECK (sets >= 1),
  reps INTEGER CHECK (reps >= 1),
  seconds INTEGER CHECK (seconds >= 1),
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 99),
  CHECK (reps IS NULL OR seconds IS NULL),
  UNIQUE (workoutId, position)
) STRICT;

CREATE TABLE sportPlans (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  slot TEXT NOT NULL CHECK (slot IN ('morning', 'evening')),
  workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
  done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1)),
  kcalBurned INTEGER CHECK ((kcalBurned IS NOT NULL) = done),
  notifId TEXT,
  UNIQUE (date, slot)
) STRICT;
CREATE INDEX sessionsByWorkout ON sportPlans (workoutId);

CREATE TABLE weightEntries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
  kg REAL NOT NULL CHECK (kg BETWEEN 30 AND 300)
) STRICT;
`,
];
