import * as fc from 'fast-check';
import { addExtra, readExtras } from '../../src/services/extras';
import { clearMeal } from '../../src/services/meals';
import { deleteRecipe } from '../../src/services/recipes';
import { clearBought, markBought, readMenuLines } from '../../src/services/shopping';
import { addDays, mondayOf } from '../../src/utils/days';
import { anyDay, step } from '../support/arbitraries';
import { reinstall } from '../support/process';
import { MONDAY, openDatabase, storeMeal, storeRecipe } from '../support/records';

const ingredient = fc.tuple(
  fc.constantFrom('Eggs', 'eggs ', 'Échalote', 'échalote', 'pâte', 'pâté'),
  fc.constantFrom(0.1, 0.2, 3, 250),
  fc.constantFrom('g', 'pcs'),
);
const recipe = { base: fc.integer({ min: 1, max: 7 }), ingredients: fc.array(ingredient, { maxLength: 4 }) };
const cell = { date: anyDay(MONDAY, 13), slot: fc.constantFrom('lunch', 'dinner') };
const pick = fc.nat(2);

const STEPS = fc.oneof(
  { weight: 2, arbitrary: step('saveRecipe', { pick, ...recipe }) },
  { weight: 4, arbitrary: step('plan', { pick, ...cell, people: fc.integer({ min: 1, max: 20 }) }) },
  step('clear', cell),
  step('deleteRecipe', { pick }),
  { weight: 3, arbitrary: step('tick', { pick }) },
  step('clearTicked'),
);

const keyOf = (name, unit) => `${name.trim().toLowerCase()} ${unit}`;

function fromScratch(meals, recipes, monday) {
  const totals = {};
  for (const { date, pick: index, people } of meals.values()) {
    if (mondayOf(date) !== monday) continue;
    for (const [name, quantity, unit] of recipes[index].ingredients) {
      totals[keyOf(name, unit)] =
        (totals[keyOf(name, unit)] ?? 0) + (quantity * people) / recipes[index].base;
    }
  }
  return totals;
}

async function expectOpen(monday, needed, bought) {
  const open = (await readMenuLines(monday)).rows.filter(({ checked }) => !checked);
  const left = Object.entries(needed)
    .map(([key, total]) => [key, total - (bought[key] ?? 0)])
    .filter(([, quantity]) => quantity > 1e-7);
  expect(open).toHaveLength(left.length);
  expect(Object.fromEntries(open.map(({ name, unit, quantity }) => [keyOf(name, unit), quantity]))).toEqual(
    Object.fromEntries(left.map(([key, quantity]) => [key, expect.closeTo(quantity, 8)])),
  );
}

test('after any run of edits what is open is what is needed less what was bought, and extras are untouched', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(STEPS, { maxLength: 30, size: 'max' }), async (steps) => {
      await reinstall();
      await openDatabase();
      await addExtra({ name: 'Eggs', quantity: '6' });
      const extras = await readExtras(null, 9);
      const recipes = [];
      const meals = new Map();
      const [bought, cleared] = [{}, {}];

      for (const next of steps) {
        const { type, pick: index, date, slot } = next;
        if (type === 'saveRecipe') {
          recipes[index] = { ...next, id: await storeRecipe('Recipe', next, recipes[index]?.id) };
        }
        if (type === 'plan' && recipes[index]) {
          meals.set(date + slot, next);
          await storeMeal(date, slot, recipes[index].id, next.people);
        }
        if (type === 'clear') {
          meals.delete(date + slot);
          await clearMeal(next);
        }
        if (type === 'deleteRecipe' && recipes[index]) {
          meals.forEach((meal, key) => meal.pick === index && meals.delete(key));
          await deleteRecipe(recipes[index].id);
          recipes[index] = undefined;
        }
        const needed = fromScratch(meals, recipes, MONDAY);
        const line = (await readMenuLines(MONDAY)).rows[index];
        if (type === 'tick' && line) {
          const key = keyOf(line.name, line.unit);
          const whole = line.unit === 'pcs' ? Math.ceil(needed[key] - 1e-7) : needed[key];
          bought[key] = line.checked ? (cleared[key] ?? 0) : whole;
          await markBought(MONDAY, line.lineKey, !line.checked);
        }
        if (type === 'clearTicked') {
          for (const key in bought) if (needed[key] > (cleared[key] ?? 0) + 1e-7) cleared[key] = bought[key];
          await clearBought(MONDAY);
        }
        await expectOpen(MONDAY, needed, bought);
      }

      await expectOpen(addDays(MONDAY, 7), fromScratch(meals, recipes, addDays(MONDAY, 7)), {});
      expect(await readExtras(null, 9)).toEqual(extras);
    }),
  );
});
