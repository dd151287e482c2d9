import { readAgenda } from '../../src/services/agenda';
import { deleteEvent } from '../../src/services/calendar/events';
import { readCalendarWeek } from '../../src/services/calendar/weeks';
import { readDashboard } from '../../src/services/dashboard';
import { deleteDream, readDreams, toggleAchieved } from '../../src/services/dreams';
import {
  addExtra,
  addExtras,
  clearTickedExtras,
  deleteExtra,
  readExtras,
  toggleExtra,
} from '../../src/services/extras';
import { clearMeal, readMenu, toggleEaten } from '../../src/services/meals';
import { saveOtherFood } from '../../src/services/otherFood';
import { changeProfile } from '../../src/services/profile';
import { completeQuest, deleteQuest, readQuests, reopenQuest } from '../../src/services/quests';
import { deleteRecipe } from '../../src/services/recipes';
import { runPass } from '../../src/services/reminders/pass';
import { clearSession, readSportWeek, toggleSessionDone } from '../../src/services/sessions';
import { clearBought, markBought, readMenuLines } from '../../src/services/shopping';
import { readDay, readTicks } from '../../src/services/tasks/days';
import { readLeftovers } from '../../src/services/tasks/leftovers';
import {
  deleteTask,
  moveLeftoversTo,
  moveTask,
  skipOccurrence,
  stopRepeating,
} from '../../src/services/tasks/moving';
import { addTasks } from '../../src/services/tasks/saving';
import { readStreakBefore } from '../../src/services/tasks/streak';
import { toggleTask } from '../../src/services/tasks/ticking';
import { readUpcoming } from '../../src/services/tasks/upcoming';
import { undoLastStep } from '../../src/services/undo';
import { deleteWeight, saveWeight } from '../../src/services/weights';
import { deleteWorkout } from '../../src/services/workouts';
import { onChange } from '../../src/store/changes';
import { disk } from '../fakes/sqlite';
import { loadVersion1 } from '../support/fullDatabase';
import {
  DAILY,
  MONDAY,
  openDatabase,
  storeDream,
  storeEvent,
  storeGoal,
  storeMeal,
  storeQuest,
  storeRecipe,
  storeSession,
  storeTask,
  storeWorkout,
  taskDraft,
  TODAY,
} from '../support/records';

jest.mock('../../src/services/device/notifier', () => require('../fakes/memoryNotifier'));

const TOPICS = [
  'profile',
  'tasks',
  'taskRow',
  'quests',
  'dreams',
  'events',
  'recipes',
  'meals',
  'shopping',
  'extras',
  'otherFood',
  'workouts',
  'sessions',
  'weights',
];

const WEEKLY = { recurrence: 'weekly' };

let occurrenceId;

const WRITES = {
  'add a task': () => storeTask('New'),
  'edit a task': () => storeTask('Edited', { date: MONDAY }, 'task-timed'),
  'tick a task': () => toggleTask('task-timed'),
  'move a task': () => moveTask('task-timed', MONDAY),
  'move the leftovers': () => moveLeftoversTo(TODAY),
  'delete a task': () => deleteTask('task-timed'),
  'add a list': () => addTasks(['One', 'Two'], (title) => taskDraft(title)),
  'start repeating': () => storeTask('Edited', DAILY, 'task-timed'),
  'tick an occurrence': () => toggleTask(occurrenceId),
  'move an occurrence': () => moveTask(occurrenceId, MONDAY),
  'skip an occurrence': () => skipOccurrence(occurrenceId),
  'edit later occurrences': () => storeTask('Edited', { repeat: { unit: 'week' } }, occurrenceId, 'later'),
  'stop repeating': () => stopRepeating(occurrenceId),
  undo: undoLastStep,
  'save the goal': () => storeGoal('gain', '60', '65'),
  'flip a switch': () => changeProfile({ notifTasks: false }),
  'edit a quest': () => storeQuest('Edited', 'easy', 'quest-active'),
  'complete a quest': () => completeQuest('quest-active'),
  'reopen a quest': () => reopenQuest('quest-done'),
  'delete a quest': () => deleteQuest('quest-done'),
  'edit a dream': () => storeDream('Edited', { links: [{ label: '', url: 'https://example.org' }] }, 'dream'),
  'achieve a dream': () => toggleAchieved('dream'),
  'delete a dream': () => deleteDream('dream'),
  'edit one event of a series': () => storeEvent('Edited', WEEKLY, 'event-weekly@2027-01-05', 'one'),
  'edit later events': () => storeEvent('Edited', WEEKLY, 'event-weekly@2027-01-05'),
  'delete an event': () => deleteEvent({ id: 'event-weekly', startDay: '2027-01-05' }, 'later'),
  'edit a recipe': () => storeRecipe('Edited', { ingredients: [['rice', 1, 'kg']] }, 'recipe'),
  'delete a recipe': () => deleteRecipe('recipe'),
  'plan a meal': () => storeMeal(TODAY, 'dinner', 'recipe', 8),
  'clear a meal': () => clearMeal({ date: TODAY, slot: 'dinner' }),
  'mark a meal': () => toggleEaten('meal'),
  'add an extra': () => addExtra({ name: 'Tape', quantity: '' }),
  'add a list of extras': () => addExtras(['Tape', 'Foil']),
  'untick a line': () => markBought(MONDAY, 'l crème', false),
  'log other food': () => saveOtherFood({ date: TODAY, more: '100' }),
  'tick an item': () => toggleExtra('extra'),
  'delete an extra': () => deleteExtra('extra'),
  'clear ticked lines': () => clearBought(MONDAY),
  'clear ticked extras': clearTickedExtras,
  'edit a workout': () =>
    storeWorkout('Edited', { exercises: [{ name: 'Row', sets: '', reps: '', seconds: '' }] }, 'workout'),
  'delete a workout': () => deleteWorkout('workout'),
  'plan a session': () => storeSession(MONDAY, 'morning', 'workout'),
  'finish a session': () => toggleSessionDone('session-ahead'),
  'clear a session': () => clearSession({ date: TODAY, slot: 'morning' }),
  'log a weight': () => saveWeight({ date: TODAY, kg: '84' }),
  'delete a weight': () => deleteWeight('weight'),
};

beforeEach(async () => {
  loadVersion1();
  await openDatabase();
  occurrenceId = await storeTask('Routine', DAILY);
  await deleteTask(await storeTask('Deleted'));
});

test.each(Object.entries(WRITES))(
  '%s: a failure at any statement changes nothing and tells no screen',
  async (_name, change) => {
    const before = disk.contents();
    const onAnnounce = jest.fn();
    const stop = onChange(TOPICS, onAnnounce);

    for (let failing = 1; ; failing += 1) {
      let count = 0;
      disk.failWhen(() => ++count === failing);
      const [{ status }] = await Promise.allSettled([change()]);
      if (count < failing) break;
      expect(status).toBe('rejected');
      expect(disk.contents()).toEqual(before);
      expect(onAnnounce).not.toHaveBeenCalled();
    }
    stop();
    expect(disk.contents()).not.toEqual(before);
  },
);

test('a write that fails does not undo one started beside it', async () => {
  disk.failWhen((sql) => sql.startsWith('UPDATE profile SET totalXp'));
  const results = await Promise.allSettled([
    toggleTask('task-timed'),
    completeQuest('quest-active'),
    toggleEaten('meal'),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(disk.rows("SELECT done FROM tasks WHERE id = 'task-timed'")).toEqual([{ done: 1 }]);
  expect(disk.rows("SELECT status FROM quests WHERE id = 'quest-active'")).toEqual([{ status: 'active' }]);
});

test.each([
  "UPDATE tasks SET title = ''",
  "UPDATE tasks SET date = '06/01/2027'",
  "UPDATE tasks SET time = '9h'",
  'UPDATE tasks SET time = NULL',
  'UPDATE profile SET totalXp = -1',
  'UPDATE mealPlans SET people = 21',
  "UPDATE mealPlans SET recipeId = 'missing'",
  "UPDATE dreamLinks SET url = 'javascript:x'",
  'UPDATE events SET endsAt = startsAt',
  'UPDATE weightEntries SET kg = 29',
])('the schema refuses %s', (sql) => {
  expect(() => disk.exec(sql)).toThrow(/constraint failed/);
});

// A partial index holds only the rows that are wanted, so scanning one is not a slowdown.
const HARMLESS_SCAN = /^SCAN (CONSTANT ROW|json_each|run$|\(subquery)/;
const WEEK = [MONDAY, { today: TODAY, zone: 'Europe/Paris' }];

test.each([
  ['day', () => readDay(TODAY, { today: TODAY })],
  ['streak', () => readStreakBefore(TODAY)],
  ['ticks', () => readTicks(TODAY)],
  ['agenda', () => readAgenda(...WEEK)],
  ['tick', () => toggleTask(occurrenceId)],
  ['upcoming', () => readUpcoming({ search: '', today: TODAY, tickedIds: [] }, 30)],
  ['leftover', () => readLeftovers({ today: TODAY, tickedIds: ['task-done'] }, 30)],
  ['quest', () => readQuests('completed', 30)],
  ['dream', () => readDreams({ short: 10, long: 10, lifetime: 10 })],
  ['calendar week', () => readCalendarWeek(...WEEK)],
  ['menu week', () => readMenu(MONDAY)],
  ['shopping', () => readMenuLines(MONDAY)],
  ['extras', () => readExtras(null, 30)],
  ['sport week', () => readSportWeek(MONDAY)],
  ['dashboard', () => readDashboard(...WEEK)],
  ['reminder', runPass],
])('the %s queries use indexes', async (_name, load) => {
  disk.log = [];
  await load();
  const steps = disk.log.flatMap(({ sql, values }) =>
    disk.rows(`EXPLAIN QUERY PLAN ${sql}`, values).map(({ detail }) => detail),
  );
  expect(steps.some((detail) => detail.includes('INDEX'))).toBe(true);
  // The latest weight and a page of extras are the first rows of their indexes.
  const scans = steps.filter(
    (detail) => detail.startsWith('SCAN') && !/^SCAN (weightEntries|extras) USING INDEX/.test(detail),
  );
  expect(scans.filter((detail) => !HARMLESS_SCAN.test(detail))).toEqual([]);
});
