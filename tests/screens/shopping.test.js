import { act } from '@testing-library/react-native';
import { clearMeal } from '../../src/services/meals';
import { get, launch, openTab, press, screen, settle, tick, type } from '../support/app';
import { openDatabase, storeMeal, storeRecipe } from '../support/records';

const [THURSDAY, FRIDAY] = ['2027-01-07', '2027-01-08'];

async function lines() {
  await settle(500);
  return screen
    .queryAllByRole('checkbox')
    .map(({ props }) => `${props.accessibilityState.checked ? '✓ ' : ''}${props.accessibilityLabel}`);
}

/** Opens the list of one dinner on Thursday, for 2 people. */
async function launchWithDinner(ingredients, base = 2) {
  await openDatabase();
  const id = await storeRecipe('Dish', { base, ingredients });
  await storeMeal(THURSDAY, 'dinner', id);
  await launch({ url: '/shopping' });
  return id;
}

async function addExtra(name, quantity = '') {
  type('Item', name);
  type('Quantity', quantity);
  await press('Add item');
}

describe('from the menu', () => {
  test('a tick stays, and what is needed beyond it is open', async () => {
    const id = await launchWithDinner([['pasta', 1200, 'g']]);
    await tick('pasta');
    expect(screen.getByText('Everything is bought.')).toBeVisible();
    await act(() => storeMeal(FRIDAY, 'dinner', id, 1));
    expect(await lines()).toEqual(['✓ pasta, 1,200 g', 'pasta, 600 g more']);
    await tick('pasta, 600 g more');
    expect(await lines()).toEqual(['✓ pasta, 1,800 g']);
    await press('Undo');
    expect(await lines()).toEqual(['✓ pasta, 1,200 g', 'pasta, 600 g more']);
  });

  test('what was cleared is not asked for again, and Undo brings it back', async () => {
    const id = await launchWithDinner([['chicken', 1500, 'g']]);
    await tick('chicken');
    await press('Clear ticked');
    await act(() => storeMeal(FRIDAY, 'dinner', id, 1));
    expect(await lines()).toEqual(['chicken, 750 g more']);
    await act(() => clearMeal({ date: FRIDAY, slot: 'dinner' }));
    expect(await lines()).toEqual([]);
    expect(screen.getByText('Everything is bought.')).toBeVisible();
    await press('Undo');
    expect(await lines()).toEqual(['✓ chicken, 1,500 g']);
  });

  test('two dinners that change places keep their ticks', async () => {
    const omelette = await launchWithDinner([['eggs', 4, 'pcs']]);
    await tick('eggs');
    await act(async () => {
      await storeMeal(THURSDAY, 'dinner', await storeRecipe('Soup'));
      await storeMeal(FRIDAY, 'dinner', omelette);
    });
    expect(await lines()).toEqual(['✓ eggs, 4 pcs']);
  });

  test('pieces are rounded up beside the exact amount, and the whole piece counts as bought', async () => {
    const id = await launchWithDinner([['egg', 1, 'pcs']], 6);
    await tick('egg, 1 pcs, 0.33 needed');
    await act(() => storeMeal(FRIDAY, 'dinner', id));
    expect(await lines()).toEqual(['✓ egg, 1 pcs, 0.67 needed']);
  });

  test('takes fractions, a typed unit, no quantity, and "Œufs" with "oeufs"', async () => {
    await launchWithDinner([
      ['milk', '1/2', 'l'],
      ['milk', '1½ L', 'g'],
      ['salt', '', 'g'],
      ['Salt', ' ', 'tsp'],
      ['Œufs', 2, 'pcs'],
      ['oeufs', 1, 'pcs'],
    ]);
    expect(await lines()).toEqual(['milk, 2 l', 'Œufs, 3 pcs', 'salt']);
  });
});

describe('extras', () => {
  beforeEach(async () => {
    await launchWithDinner([['pasta', 200, 'g']]);
    await tick('pasta');
    await openTab('Extras');
  });

  test('take any unit, and the same one twice is one line', async () => {
    await addExtra('Flour', '2 kg');
    await addExtra('Wine', '3 bottles');
    await addExtra('flour ', '0,5KG');
    await addExtra('Tape');
    await tick('Tape');
    await addExtra('Tape');
    await press('Add item');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(await lines()).toEqual(['Tape', 'Flour, 2.5 kg', 'Wine, 3 bottles']);
  });

  test('come from a pasted list, and are cleared or deleted with Undo, leaving the other tab alone', async () => {
    type('Item', '- Soap\n- Tape\n- soap\n- Foil');
    await press('Add 4 items');
    await tick('Foil');
    await press('Clear ticked');
    await press('Delete Tape');
    expect(await lines()).toEqual(['soap']);
    await press('Undo');
    await press('Undo');
    expect(await lines()).toEqual(['soap', 'Tape', '✓ Foil']);
    await openTab('From menu');
    expect(get('checkbox', 'pasta')).toBeChecked();
  });
});
