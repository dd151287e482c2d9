import * as fc from 'fast-check';
import { readDashboard } from '../../src/services/dashboard';
import { deleteRecipe } from '../../src/services/recipes';
import { toggleSessionDone } from '../../src/services/sessions';
import { deleteWorkout } from '../../src/services/workouts';
import { storePreferences } from '../../src/store/preferences';
import { addDays } from '../../src/utils/days';
import { disk } from '../fakes/sqlite';
import { step } from '../support/arbitraries';
import { reinstall } from '../support/process';
import {
  MONDAY,
  openDatabase,
  storeGoal,
  storeMeal,
  storeRecipe,
  storeSession,
  storeWorkout,
} from '../support/records';

const pick = fc.nat(1);
const number = fc.integer({ min: 1, max: 1400 });
const STEPS = fc.oneof(
  { weight: 3, arbitrary: step('live', { pick, ahead: fc.nat(2) }) },
  { weight: 2, arbitrary: step('nextDay') },
  step('edit', { pick, number }),
  step('remove', { pick }),
  step('target', { number }),
);

test('no later edit or deletion of a recipe, a workout or the target changes a past day', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(STEPS, { maxLength: 25, size: 'max' }), async (steps) => {
      let today = MONDAY;
      const [recipes, workouts] = [[], []];
      const actions = {
        async edit({ pick: index, number: amount }) {
          recipes[index] = await storeRecipe('Dish', { kcal: amount }, recipes[index]);
          workouts[index] = await storeWorkout('Run', { durationMin: String(amount) }, workouts[index]);
        },
        async live({ pick: index, ahead }) {
          if (!recipes[index]) await actions.edit({ pick: index, number: 600 });
          await storeMeal(addDays(today, ahead), 'lunch', recipes[index]);
          await storeSession(today, 'morning', workouts[index]);
          await toggleSessionDone(disk.rows('SELECT id FROM sportPlans WHERE date = ?', [today])[0].id);
        },
        async remove({ pick: index }) {
          await Promise.all([deleteRecipe(recipes[index]), deleteWorkout(workouts[index])]);
          [recipes[index], workouts[index]] = [];
        },
        target: (next) => storeGoal('maintain', '', '', { dailyKcalTarget: String(next.number) }),
        nextDay: () => (today = addDays(today, 1)),
      };

      await reinstall();
      await Promise.all([openDatabase(), storePreferences({ onboarded: true })]);
      let past = [];
      for (const next of steps) {
        jest.setSystemTime(new Date(`${today}T09:00Z`));
        await actions[next.type](next);
        const { days } = await readDashboard(MONDAY, { today });
        expect(days.slice(0, past.length)).toEqual(past);
        past = days.filter(({ date }) => date < today);
      }
    }),
    { numRuns: 60 },
  );
});
