import { fireEvent } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { agenda } from '../fakes/expoCalendar';
import { disk } from '../fakes/sqlite';
import {
  addTask,
  chooseOption,
  dayPercent,
  get,
  launch,
  namesOf,
  openTab,
  press,
  screen,
  settle,
  tick,
  type,
} from '../support/app';
import {
  DAILY,
  openDatabase,
  storeEvent,
  storeMeal,
  storeRecipe,
  storeSession,
  storeWorkout,
  TODAY,
} from '../support/records';
import { chosenDate, launchWith, titles } from '../support/tasks';

const ROWS = /^(Schedule|Any time|Done|Breakfast|Meeting|Dentist|Run|Soup|Call|Stamps|Tax)$/;
const outline = () =>
  screen
    .getAllByText(ROWS)
    .map(({ props }) => props.children)
    .join(' ');

async function storeAgenda() {
  await openDatabase();
  disk.exec('UPDATE profile SET calendarSync = 1');
  agenda.add({
    title: 'Dentist',
    startDate: '2027-01-06T13:00:00.000Z',
    endDate: '2027-01-06T14:00:00.000Z',
  });
  await storeEvent('Breakfast', { startTime: '08:00', endTime: '09:00' });
  await storeEvent('Meeting', { startTime: '10:30', endTime: '11:00' });
  await storeSession(TODAY, 'evening', await storeWorkout('Run'));
  await storeMeal(TODAY, 'dinner', await storeRecipe('Soup'));
}

describe('Today', () => {
  test('lists the whole day in order, says what is next, and moves a ticked row only once it is left', async () => {
    await storeAgenda();
    await launchWith(['Stamps', ['Tax', { important: true }], ['Call', { time: '11:00' }]]);
    const atFirst = 'Schedule Meeting Call Dentist Run Any time Tax Stamps Soup Done Breakfast';
    expect(outline()).toBe(atFirst);
    expect(namesOf('button', /Next$/)).toEqual(['Meeting, 10:30–11:00, Next']);

    await tick('Call');
    expect([outline(), dayPercent()]).toEqual([atFirst, 33]);
    await openTab('Quests');
    await openTab('Today');
    const afterLeaving = 'Schedule Meeting Dentist Run Any time Tax Stamps Soup Done Breakfast Call';
    expect(outline()).toBe(afterLeaving);
    await tick('Call');
    expect([outline(), dayPercent()]).toEqual([afterLeaving, 0]);
  });

  test('with no task it says so, and the other rows open what their own tabs open', async () => {
    await storeAgenda();
    await launch();
    expect(screen.getByText('No tasks for this day')).toBeVisible();
    expect(screen.queryByText(/0 of 0/)).toBeNull();
    for (const name of ['Run', 'Soup']) {
      await press(name);
      expect(get('radio', name)).toBeChecked();
      await press('Close');
    }
    await press('Dentist');
    expect(screen.getByText(/use your phone’s calendar app/)).toBeVisible();
    await press('Close');
    await press('Meeting');
    expect(get('heading', 'Edit event')).toBeVisible();
  });

  test('a tick reads again nothing but that day’s tasks', async () => {
    await storeAgenda();
    await launchWith(['Stamps']);
    disk.log = [];
    fireEvent.press(get('checkbox', 'Stamps'));
    await settle(0);
    expect(get('button', 'Wednesday, January 6, 1 of 1 done')).toBeVisible();
    expect(disk.log.filter(({ sql }) => /events|mealPlans|sportPlans|RECURSIVE/.test(sql))).toEqual([]);
    await settle();
    expect(disk.log.filter(({ sql }) => /FROM (events|sportPlans)/.test(sql))).toEqual([]);
  });

  test('a note and Important show as marks, and the note in the options', async () => {
    await launch({ url: '/task/form' });
    type('Title', 'Parcel');
    type('Note', 'Locker 12\nCode 4711');
    await press('Important', 'switch');
    await press('Save');
    expect(namesOf('checkbox')).toEqual(['Parcel, has a note, Important']);
    await press('Options for Parcel');
    expect(screen.getByText('Locker 12\nCode 4711')).toBeVisible();
  });

  test('a new task at the end of a long day is brought into view', async () => {
    const scroll = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await launchWith(Array.from({ length: 60 }, (_, index) => `Task ${index}`));
    await addTask('Last');
    expect(titles().at(-1)).toBe('Last');
    expect(scroll).toHaveBeenCalled();
    await press('Show the start of the list');
    expect(titles()[0]).toBe('Task 0');
  });
});

describe('Upcoming', () => {
  const TASKS = [
    'Today only',
    ['Vitamins', { ...DAILY, date: '2027-01-01' }],
    ['Renew the passport', { date: '2027-01-18', note: 'Préfecture, 100% sure' }],
    ['Été à Paris', { date: '2026-07-01' }],
    ['file_name', { date: '2026-12-01' }],
    ['Old habit', { date: '2026-01-01', repeat: { unit: 'day', until: '2026-02-01' } }],
  ];

  test('lists what is ahead with each series once; a row ticks in place and leads to its day', async () => {
    await launchWith(TASKS);
    await press('Upcoming and search');
    expect(titles()).toEqual(['Vitamins', 'Renew the passport']);
    expect(screen.getByText('in 12 days')).toBeVisible();
    await tick('Vitamins');
    expect(get('checkbox', 'Vitamins')).toBeChecked();
    await chooseOption('Renew the passport', 'Show its day');
    expect(chosenDate()).toBe('Monday, January 18, 2027');
  });

  test('searches titles and notes, past and future, by every word as plain text', async () => {
    await launchWith(TASKS, { url: '/task/upcoming' });
    for (const [search, found] of [
      [' PARIS  ete', ['Été à Paris']],
      ['prefecture renew', ['Renew the passport']],
      ['paris renew', []],
      ['%', ['Renew the passport']],
      ['_', ['file_name']],
      ['a', ['Today only', 'Vitamins', 'Renew the passport', 'file_name', 'Été à Paris', 'Old habit']],
    ]) {
      type('Search', search);
      await settle();
      expect(titles()).toEqual(found);
    }
    await press('Clear search');
    expect(titles()).toHaveLength(2);
  });
});
