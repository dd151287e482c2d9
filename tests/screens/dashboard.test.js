import { deleteRecipe } from '../../src/services/recipes';
import { toggleSessionDone } from '../../src/services/sessions';
import { deleteWorkout } from '../../src/services/workouts';
import { disk } from '../fakes/sqlite';
import { choose, get, launch, namesOf, openTab, pick, press, screen, tick, type } from '../support/app';
import {
  MONDAY,
  openDatabase,
  storeGoal,
  storeMeal,
  storeRecipe,
  storeSession,
  storeTask,
  storeWorkout,
  TODAY,
} from '../support/records';

const goalPercent = () => get('progressbar', /./).props['aria-valuenow'];

async function launchWithGoal(...goal) {
  await openDatabase();
  await storeGoal(...goal);
  await launch({ url: '/dashboard' });
}

async function logWeight(kg, date) {
  await press('Log weight');
  if (date) await pick('Date', date);
  type('Weight (kg)', kg);
  await press('Save');
}

test('acceptance 8: 1800 kcal eaten and 300 burned against 2000 is −500', async () => {
  await openDatabase();
  await storeMeal(TODAY, 'lunch', await storeRecipe('Salad', { kcal: 800 }), 4);
  await storeMeal(TODAY, 'dinner', await storeRecipe('Gratin', { kcal: 1000 }), 6);
  await storeSession(TODAY, 'morning', await storeWorkout('Run'));
  await launch({ url: '/sport' });
  await tick('Wednesday morning done');
  await openTab('Dashboard');
  expect(get('group', 'Planned, 1,800 kcal')).toBeVisible();
  expect(get('group', 'Eaten, 0 kcal')).toBeVisible();
  await tick('Lunch eaten');
  await tick('Dinner eaten');
  expect(get('group', 'Balance, −500 kcal')).toBeVisible();
});

test('past meals count as eaten; a day without food is unknown, and today unfinished', async () => {
  await openDatabase();
  const recipe = await storeRecipe('Gratin', { kcal: 1200 });
  for (const [date, slot] of [
    [MONDAY, 'lunch'],
    [MONDAY, 'dinner'],
    ['2027-01-08', 'lunch'],
  ]) {
    await storeMeal(date, slot, recipe);
  }
  for (const title of 'ABC') await storeTask(title, { date: MONDAY });
  disk.exec('UPDATE tasks SET done = 1, doneAt = 1');
  await storeMeal(TODAY, 'lunch', recipe);
  await storeSession('2027-01-05', 'morning', await storeWorkout('Run'));
  await launch({ url: '/sport' });
  await tick('Tuesday morning done');
  await openTab('Dashboard');
  await tick('Lunch eaten');

  expect(
    screen.getByLabelText(
      /Monday, \+400 kcal. Tuesday, unknown. Wednesday, −800 kcal so far.*Friday, unknown/,
    ),
  ).toBeVisible();
  expect(get('group', 'kcal in, 2,400 kcal, a day; 2,400 kcal in 1 finished day')).toBeVisible();
  expect(get('group', 'Tasks completed, 1, a day; 3 in 3 days')).toBeVisible();
  expect(get('group', 'Workouts done, 0.3, a day; 1 in 3 days')).toBeVisible();
  await press('Next week');
  expect(get('group', 'kcal in, –')).toBeVisible();
});

const balanceOn = (weekday) => new RegExp(`${weekday}, (\\S+)`).exec(get('img', /./).props['aria-label'])[1];

test('Monday keeps its figures when the recipe or the target changes, until its cell is saved again', async () => {
  await openDatabase();
  const id = await storeRecipe('Gratin');
  await storeMeal(MONDAY, 'lunch', id);
  await storeMeal(TODAY, 'dinner', id);
  await storeRecipe('Big gratin', { kcal: 900 }, id);
  await launch({ url: '/dashboard' });
  await press('Settings');
  type('Daily kcal target', '1500');
  await press('Save');
  expect(balanceOn('Monday')).toBe('−1,400');
  expect(namesOf('group', /^(Planned|Target)/)).toEqual(['Planned, 900 kcal', 'Target, 1,500 kcal']);

  await openTab('Menu');
  await press('Monday lunch, Gratin');
  await press('Save');
  await openTab('Dashboard');
  expect(balanceOn('Monday')).toBe('−1,100');
});

test('a deleted recipe and workout leave their cells, and stay in the balance until they are cleared', async () => {
  await openDatabase();
  const [recipeId, workoutId] = [await storeRecipe('Gratin'), await storeWorkout('Run')];
  await storeMeal(MONDAY, 'lunch', recipeId);
  await storeSession(MONDAY, 'morning', workoutId);
  await toggleSessionDone(disk.contents().sportPlans[0].id);
  await Promise.all([deleteRecipe(recipeId), deleteWorkout(workoutId)]);
  await launch({ url: '/dashboard' });
  expect(balanceOn('Monday')).toBe('−1,700');

  await openTab('Sport');
  await press(/^Monday morning$/);
  await press('Clear');
  await press('Clear');
  await openTab('Dashboard');
  expect(balanceOn('Monday')).toBe('−1,400');
});

test('other food counts as eaten, and can be added to and corrected, also for an earlier day', async () => {
  async function enter(field, kcal, date) {
    await press('Other food');
    if (date) await pick('Date', date);
    type(field, kcal);
    await press('Save');
  }
  await launch({ url: '/dashboard' });
  await enter('Other food (kcal)', '400');
  await enter('Add to it (kcal)', '150 kcal');
  expect(get('group', 'Eaten, 550 kcal')).toBeVisible();
  await enter('Other food (kcal)', '');
  await enter('Add to it (kcal)', '2 100', MONDAY);
  expect([balanceOn('Monday'), balanceOn('Wednesday')]).toEqual(['+100', 'unknown.']);
  await enter('Other food (kcal)', '100', '2027-01-07');
  expect(screen.getByRole('alert')).toHaveTextContent(/today or an earlier day/);
});

test('other food that is typed before its day is chosen adds to what that day holds', async () => {
  await launch({ url: '/dashboard' });
  for (const kcal of ['500', '300']) {
    await press('Other food');
    type('Other food (kcal)', kcal);
    await pick('Date', MONDAY);
    await press('Save');
  }
  expect(balanceOn('Monday')).toBe('−1,200');
});

describe('weight', () => {
  test.each([
    ['84,5', 'English', 'Back', 'Log weight', 'Weight (kg)', 'Save', '84.5 kg'],
    ['84.5', 'English', 'Back', 'Log weight', 'Weight (kg)', 'Save', '84.5 kg'],
    ['84,5', 'Français', 'Retour', 'Noter mon poids', 'Poids (kg)', 'Enregistrer', '84,5 kg'],
    ['84.5', 'Français', 'Retour', 'Noter mon poids', 'Poids (kg)', 'Enregistrer', '84,5 kg'],
  ])(
    '"%s" in %s is 55 percent of the way from 90 to 80',
    async (typed, language, back, log, field, save, shown) => {
      await launchWithGoal('lose', '90', '80');
      await press('Settings');
      await choose(language);
      await press(back);
      await press(log);
      type(field, typed);
      await press(save);
      expect(screen.getByText(shown)).toBeVisible();
      expect(goalPercent()).toBe(55);
    },
  );

  test('62 is 40% of a gain from 60 to 65, and the latest goes by date', async () => {
    await launchWithGoal('gain', '60', '65');
    await logWeight('62');
    await logWeight('70', '2027-01-01');
    expect(goalPercent()).toBe(40);
  });

  test('maintain shows the distance from the start', async () => {
    await launchWithGoal('maintain', '70', '');
    await logWeight('69,3');
    expect(screen.getByText('−0.7 kg from your start weight of 70 kg')).toBeVisible();
  });

  test.each([
    ['84,5,1', undefined, /at most one comma or dot/],
    ['29', undefined, /from 30 to 300/],
    ['80', '2027-01-07', /today or an earlier day/],
  ])('%s on %s is refused', async (kg, date, message) => {
    await launch({ url: '/dashboard' });
    await logWeight(kg, date);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('has one entry a day, which can be corrected and deleted but not overwritten by another', async () => {
    await launch({ url: '/dashboard' });
    expect(screen.getByText('Log your first weight')).toBeVisible();
    expect(get('button', 'Set goal weights')).toBeVisible();
    await logWeight('81');
    await logWeight('80');
    await logWeight('82', MONDAY);
    await press('History');
    expect(namesOf('button', /kg$/)).toEqual(['Wed, Jan 6, 80 kg', 'Mon, Jan 4, 82 kg']);

    await press('Mon, Jan 4');
    await pick('Date', TODAY);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/already has a weight/);
    await pick('Date', '2027-01-05');
    await press('Save');
    await press('Delete Wed, Jan 6');
    await press('Delete');
    expect(namesOf('button', /kg$/)).toEqual(['Tue, Jan 5, 82 kg']);
  });
});
