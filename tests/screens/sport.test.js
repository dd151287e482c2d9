import { tray } from '../fakes/expoNotifications';
import { disk } from '../fakes/sqlite';
import {
  choose,
  get,
  launch,
  namesOf,
  pick,
  press,
  restart,
  resume,
  screen,
  tick,
  travelTo,
  type,
} from '../support/app';
import { openDatabase, storeWorkout } from '../support/records';

async function assign(slot, workout) {
  await press(slot);
  await choose(workout);
  await press('Save');
}

async function launchWithWorkouts() {
  await openDatabase();
  await storeWorkout('Run');
  await storeWorkout('Yoga', { intensity: 'low' });
  await launch({ url: '/sport' });
}

test('acceptance 7: deleting a workout asks first, then empties both of its slots', async () => {
  await launchWithWorkouts();
  await assign('Monday morning', 'Run');
  await assign('Friday evening', 'Run');
  await press('My workouts');
  await press('Delete Run');
  expect(screen.getByText(/empties 2 slots.*stays on the dashboard/)).toBeVisible();
  await press('Delete');
  await press('Back');
  expect(namesOf('button', /^(Monday morning|Friday evening)/)).toEqual(['Monday morning', 'Friday evening']);
  expect(tray.pending()).toEqual([]);
});

test('a workout keeps its exercises in order, each with reps or seconds', async () => {
  await launch({ url: '/workout' });
  await press('Add workout');
  type('Name', 'Core');
  await press('Add exercise');
  type('Exercise', 'Squat');
  type('Sets', '3');
  type('Reps', '12');
  await press('Add exercise');
  type('Exercise', 'Plank');
  type('Reps', '1');
  type('Seconds', '45');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Give reps or seconds, not both.');

  type('Reps', '');
  await press('Save');
  await press('Core');
  const values = (label) => screen.getAllByLabelText(label).map(({ props }) => props.value);
  expect(['Exercise', 'Reps', 'Seconds'].map(values)).toEqual([
    ['Squat', 'Plank'],
    ['12', ''],
    ['', '45'],
  ]);

  await restart({ url: '/sport' });
  await press('Monday morning');
  await choose('Core');
  expect(screen.getAllByText(/^(Squat|3 × 12|Plank|45 s)$/)).toHaveLength(4);
});

test('done stores the calories: an edit leaves them, another workout asks before it removes them', async () => {
  const stored = () => disk.rows('SELECT kcalBurned FROM sportPlans')[0].kcalBurned;
  await launchWithWorkouts();
  await assign('Monday morning', 'Run');
  await tick('Monday morning done');
  await press('My workouts');
  await press('Run');
  type('Duration (min)', '60');
  await press('Save');
  await press('Back');
  await assign('Monday morning', 'Run');
  expect(stored()).toBe(300);

  await assign('Monday morning', 'Yoga');
  expect(screen.getByText(/counts it for 300 kcal/)).toBeVisible();
  await press('Cancel');
  expect(stored()).toBe(300);
  await press('Save');
  await press('Replace');
  expect(screen.getByText('To do')).toBeVisible();
  expect(get('checkbox', 'Monday morning done')).not.toBeChecked();
  await tick('Monday morning done');
  expect(stored()).toBe(120);
  await tick('Monday morning done');
  expect(stored()).toBeNull();
});

test('a reminder follows the profile’s time, and stops when the session is done or cleared', async () => {
  await launchWithWorkouts();
  await assign('Thursday morning', 'Run');
  await assign('Thursday evening', 'Yoga');
  await press('Settings');
  await pick('Morning', '06:30');
  await press('Save');
  expect(tray.pending()).toEqual([
    { title: 'Run', body: 'Today at 06:30', at: '2027-01-07T05:30:00.000Z' },
    { title: 'Yoga', body: 'Today at 18:00', at: '2027-01-07T17:00:00.000Z' },
  ]);

  expect(namesOf('checkbox')).toEqual([]);
  await travelTo('2027-01-07T06:00+01:00');
  await resume();
  await tick('Thursday morning done');
  await press('Thursday evening');
  await press('Clear');
  await press('Clear');
  expect(tray.pending()).toEqual([]);
});
