import * as fc from 'fast-check';
import { clearMeal } from '../../src/services/meals';
import { deleteRecipe } from '../../src/services/recipes';
import { addExtra, readShopping, toggleItem } from '../../src/services/shopping';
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
  step('tick', { pick }),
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
  return Object.fromEntries(Object.entries(totals).map(([key, total]) => [key, expect.closeTo(total, 8)]));
}

test('after any run of edits the list equals one computed from scratch, and extras are untouched', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(STEPS, { maxLength: 30, size: 'max' }), async (steps) => {
      await reinstall();
      await openDatabase();
      await addExtra({ name: 'Eggs', quantity: '6' }, MONDAY);
      const extras = await readShopping('extra', MONDAY);
      const recipes = [];
      const meals = new Map();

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
        if (type === 'tick') await toggleItem((await readShopping('menu', MONDAY)).items[index]?.id);
      }

      for (const monday of [MONDAY, addDays(MONDAY, 7)]) {
        const { items } = await readShopping('menu', monday);
        const expected = fromScratch(meals, recipes, monday);
        expect(items).toHaveLength(Object.keys(expected).length);
        expect(
          Object.fromEntries(items.map(({ name, unit, quantity }) => [keyOf(name, unit), quantity])),
        ).toEqual(expected);
      }
      expect(await readShopping('extra', MONDAY)).toEqual(extras);
    }),
  );
});
