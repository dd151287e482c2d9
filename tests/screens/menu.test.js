import { fireEvent } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { disk } from '../fakes/sqlite';
import { choose, get, launch, namesOf, press, openTab, query, screen, settle, type } from '../support/app';
import { MONDAY, openDatabase, storeGoal, storeMeal, storeRecipe } from '../support/records';

async function launchWithPasta() {
  await openDatabase();
  const id = await storeRecipe('Pasta', { ingredients: [['pasta', 200, 'g']] });
  await launch({ url: '/menu' });
  return id;
}

async function plan(cell, people, recipe = 'Pasta') {
  await press(cell);
  await choose(recipe);
  type('People', people);
  await press('Save');
}

async function shoppingLines(tab = 'From menu') {
  await press('Shopping list');
  await openTab(tab);
  const lines = namesOf('checkbox');
  await press('Back');
  return lines;
}

test('acceptance 4: 200 g for 2, planned for 4, is 400 g', async () => {
  await launch({ url: '/menu' });
  await press('Monday lunch');
  await press('Create a recipe');
  type('Name', 'Pasta');
  type('Base servings', '2');
  type('kcal per serving', '600');
  await press('Add ingredient');
  type('Ingredient', 'pasta');
  type('Quantity', '200');
  await press('Add ingredient');
  await press('Save');

  expect(get('radio', 'Pasta')).toBeChecked();
  type('People', '4');
  await press('Save');
  expect(get('button', 'Monday lunch, Pasta, 4 people')).toBeVisible();
  expect(await shoppingLines()).toEqual(['pasta, 400 g']);
});

test('acceptance 5: two dinners for 2 make one line of 400 g', async () => {
  await launchWithPasta();
  await plan('Monday dinner', '2');
  await plan('Sunday dinner', '2');
  expect(await shoppingLines()).toEqual(['pasta, 400 g']);
  await press('Next week');
  expect(await shoppingLines()).toEqual([]);
});

test('acceptance 6: an extra survives a change to the menu, and a change of week', async () => {
  await launchWithPasta();
  await plan('Monday dinner', '2');
  await press('Shopping list');
  await openTab('Extras');
  type('Item', 'Batteries');
  await press('Add item');
  await press('Back');

  await plan('Monday dinner', '5');
  expect(await shoppingLines()).toEqual(['pasta, 500 g']);
  await press('Next week');
  expect(await shoppingLines('Extras')).toEqual(['Batteries']);
});

test('0.1 l and 0.2 l make 0.3 l, written for each language', async () => {
  await openDatabase();
  await storeMeal(MONDAY, 'lunch', await storeRecipe('A', { ingredients: [['Milk', '0,1', 'l']] }));
  await storeMeal(MONDAY, 'dinner', await storeRecipe('B', { ingredients: [['milk', '0.2', 'l']] }));
  await launch({ url: '/menu' });
  expect(await shoppingLines()).toEqual(['Milk, 0.3 l']);
  await press('Settings');
  await choose('Français');
  await press('Retour');
  await press('Liste de courses');
  expect(namesOf('checkbox')).toEqual(['Milk, 0,3 l']);
});

test('people default to the profile and stay within 1 to 20, and Clear asks first', async () => {
  await openDatabase();
  await storeGoal('maintain', '', '', { defaultPeople: '3' });
  await launchWithPasta();
  await press('Monday lunch');
  expect(screen.getByLabelText('People')).toHaveDisplayValue('3');
  type('People', '21');
  await press('Save');
  expect(screen.getByText('Choose one from the list.')).toBeVisible();
  expect(screen.getByText('Enter a number from 1 to 20.')).toBeVisible();
  await press('Close');

  await plan('Monday lunch', '2');
  await press('Monday lunch');
  await press('Clear');
  await press('Cancel');
  expect(disk.contents().mealPlans).toHaveLength(1);
  await press('Clear');
  await press('Clear');
  expect(namesOf('button', 'Monday lunch')).toEqual(['Monday lunch']);
});

test('only a meal of today can be marked eaten in its sheet', async () => {
  await launchWithPasta();
  await press('Thursday lunch');
  expect(query('switch', 'Eaten')).toBeNull();
  await press('Close');
  await press('Wednesday lunch');
  await press('Eaten', 'switch');
  await choose('Pasta');
  await press('Save');
  expect(get('button', 'Wednesday lunch, Pasta, 1 person · eaten')).toBeVisible();
});

test('editing a recipe updates the list, and deleting it warns and clears its meals', async () => {
  await launchWithPasta();
  await plan('Monday lunch', '2');
  await plan('Tuesday lunch', '2');
  await press('Recipes');
  await press('Pasta');
  type('Quantity', '0,125');
  await choose('kg');
  await press('Save');
  await press('Back');
  expect(await shoppingLines()).toEqual(['pasta, 0.25 kg']);

  await press('Recipes');
  await press('Delete Pasta');
  expect(screen.getByText(/clears 2 planned meals.*stays on the dashboard/)).toBeVisible();
  await press('Delete');
  await press('Back');
  expect(namesOf('button', /lunch,/)).toEqual([]);
  expect(await shoppingLines()).toEqual([]);
});

test.each([
  ['CREME  bru', ['Crème brûlée']],
  ['brûlée crème', ['Crème brûlée']],
  ['oeuf', ['Œufs cocotte']],
  ['%', []],
])('searching recipes for "%s" ignores case and accents', async (search, names) => {
  await openDatabase();
  for (const name of ['Crème brûlée', 'Œufs cocotte']) await storeRecipe(name);
  await launch({ url: '/recipe' });
  type('Search', search);
  await settle();
  expect(namesOf('button', /per serving/).map((name) => name.split(',')[0])).toEqual(names);
});

describe('among many recipes', () => {
  beforeEach(async () => {
    await openDatabase();
    for (let count = 10; count < 50; count += 1) await storeRecipe(`Dish ${count}`);
    await storeMeal(MONDAY, 'lunch', await storeRecipe('Ziti'));
    await launch({ url: '/menu' });
  });

  test('a cell shows its own first, and searching leaves the list the room above the keyboard', async () => {
    const showKeyboard = (isVisible) =>
      useKeyboardState.mockImplementation((select) => select({ isVisible }));
    await press('Monday lunch');
    expect(namesOf('radio')[0]).toMatch('Ziti');

    showKeyboard(true);
    fireEvent(screen.getByLabelText('Search'), 'focus');
    expect([screen.queryByLabelText('People'), query('button', 'Save')]).toEqual([null, null]);
    showKeyboard(false);
    await choose('Dish 10');
    await press('Save');
    expect(get('button', 'Monday lunch, Dish 10')).toBeVisible();
  });

  test('a new one shows although the search would hide it', async () => {
    await press('Recipes');
    type('Search', 'dish');
    await press('Add recipe');
    type('Name', 'Waffles');
    type('kcal per serving', '300 kcal');
    await press('Save');
    expect(namesOf('button', /per serving/)[0]).toBe('Waffles, 300 kcal per serving');
  });
});

test('a new ingredient takes the focus, Enter adds the next, and only that row offers units', async () => {
  await launch({ url: '/recipe/form' });
  await press('Add ingredient');
  fireEvent(screen.getByLabelText('Quantity'), 'submitEditing');
  expect(screen.getAllByLabelText('Ingredient')).toHaveLength(2);
  expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual([
    'Ingredient',
    'Ingredient',
  ]);
  expect(namesOf('radio', 'kg')).toHaveLength(1);
});
