import { fireEvent } from '@testing-library/react-native';
import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import { addTask, chooseOption, get, launch, pick, press, query, screen, settle, type } from '../support/app';
import { launchWith, titles } from '../support/tasks';

const stored = () =>
  disk.rows('SELECT title, date, time, reminderMin FROM tasks ORDER BY position').map(Object.values);

async function typeNew(text) {
  await launch();
  await press('Add task');
  type('Title', text);
}

test('+, a line and Enter make a task with its day, time and reminder, in French too', async () => {
  phone.languageTag = 'fr-FR';
  await launch();
  await press('Ajouter une tâche');
  type('Titre', 'Appeler le dentiste demain 14h');
  expect(screen.getByText('Demain à 14:00')).toBeVisible();
  expect(get('button', 'Heure, 14:00')).toBeVisible();
  fireEvent(screen.getByLabelText('Titre'), 'submitEditing');
  await settle();
  expect(tray.pending()).toMatchObject([{ title: 'Appeler le dentiste', at: '2027-01-07T13:00:00.000Z' }]);
});

test.each([
  ['en-US', '2027-12-03'],
  ['en-GB', '2027-03-12'],
])('in %s, "on 12/03" is %s', async (languageTag, date) => {
  phone.languageTag = languageTag;
  await launch();
  await addTask('Garage on 12/03');
  expect(stored()).toEqual([['Garage', date, null, null]]);
});

test('a repeat that was read can be given an end, and its words still leave the title', async () => {
  await typeNew('Vitamins every day 7am');
  expect(screen.getByText('Every day at 07:00, from tomorrow')).toBeVisible();
  await press('Repeat, Every day');
  await pick('Until', '2027-01-09');
  await press('Done');
  await press('Save');
  expect(tray.pending().map(({ title }) => title)).toEqual(['Vitamins', 'Vitamins', 'Vitamins']);
});

test('"Keep as text" declines the reading', async () => {
  await typeNew('Call tomorrow 2pm');
  await press('Keep as text');
  await press('Save');
  expect(stored()).toEqual([['Call tomorrow 2pm', '2027-01-06', null, null]]);
});

test('a field that was set by hand wins, and its words stay', async () => {
  await typeNew('Call tomorrow 2pm');
  await press('Saturday');
  await press('Save');
  expect(stored()).toEqual([['Call tomorrow', '2027-01-09', '14:00', 0]]);
});

test('the next task starts on the day that was chosen, and its title can name another', async () => {
  await typeNew('Market');
  await press('Saturday');
  await press('Save and add another');
  type('Title', 'Wash');
  await press('Save and add another');
  type('Title', 'Call tomorrow');
  await press('Save');
  expect(stored().map(([title, date]) => `${title} ${date}`)).toEqual([
    'Market 2027-01-09',
    'Wash 2027-01-09',
    'Call 2027-01-07',
  ]);
});

test('editing never reads the title', async () => {
  await launchWith(['Call']);
  await chooseOption('Call', 'Edit');
  type('Title', 'Call tomorrow');
  expect(query('button', 'Keep as text')).toBeNull();
  await press('Save');
  expect(titles()).toEqual(['Call tomorrow']);
});

describe('a pasted list', () => {
  test.each(['Bread\nTea\nJam', '- Bread\r\n\r\n• Tea\r\n  3. Jam\r\n', '- [ ] Bread\n* Tea\n☐ Jam\n-'])(
    '%j is offered as three tasks, with one Undo',
    async (text) => {
      await typeNew(text);
      await press('Add 3 tasks');
      expect(titles()).toEqual(['Bread', 'Tea', 'Jam']);
      await press('Undo');
      expect(stored()).toEqual([]);
    },
  );

  test('is previewed no further than it could be added', async () => {
    await typeNew('Tea\n'.repeat(5000));
    expect(screen.getByText(Array(100).fill('Tea').join(' · '))).toBeVisible();
  });

  test('has each line read, or stays one task', async () => {
    await typeNew('Bread tomorrow\n1.5 kg flour at noon');
    await press('Save');
    await press('Add task');
    type('Title', 'Tea\nJam');
    await press('Keep as text');
    await press('Save');
    expect(stored()).toEqual([
      ['Bread', '2027-01-07', null, null],
      ['1.5 kg flour', '2027-01-06', '12:00', 0],
      ['Tea Jam', '2027-01-06', null, null],
    ]);
  });

  test.each([
    ['Paste at most 100 lines at a time. This has 101.', 'Tea\n'.repeat(101)],
    ['Line 2: Use at most 120 characters. This has 121.', `Tea\n${'x'.repeat(121)}`],
  ])('is refused whole with "%s"', async (message, text) => {
    await typeNew(text);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(stored()).toEqual([]);
  });
});

test('emptying a title that was kept as text reads the next one', async () => {
  await launch({ url: '/task/form' });
  type('Title', 'Call tomorrow');
  await press('Keep as text');
  type('Title', '');
  type('Title', 'Bread\nDentist tomorrow 2pm');
  expect(screen.getByText('Bread · Dentist (Tomorrow at 14:00)')).toBeVisible();
});
