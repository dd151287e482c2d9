import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import {
  choose,
  chooseOption,
  dayPercent,
  get,
  launch,
  namesOf,
  openTab,
  pick,
  press,
  query,
  quit,
  saveFor,
  screen,
  tick,
  travelTo,
  type,
} from '../support/app';
import { DAILY } from '../support/records';
import { launchWith, returnOn, titles } from '../support/tasks';

const FROM_MONDAY = { ...DAILY, date: '2027-01-04' };
const MONTH_AFTER = { date: '2027-01-20', repeat: { unit: 'month', afterDone: true } };

async function rowsOn(day) {
  await pick('Choose date', `2027-${day}`);
  return namesOf('checkbox');
}

async function countsOn(...days) {
  const counts = [];
  for (const day of days) counts.push((await rowsOn(day)).length);
  return counts;
}

async function upcomingDays() {
  await press('Upcoming and search');
  const days = screen.getAllByRole('heading').map(({ props }) => props.children);
  await press('Back');
  return days.slice(1);
}

async function edit(title, scope, change) {
  await chooseOption(title, 'Edit');
  await change();
  await saveFor(scope);
}

describe('the Repeat sheet', () => {
  test('makes a task daily in three taps; it counts in the ring, the strip and the dashboard', async () => {
    await launchWith(['Medicine']);
    await chooseOption('Medicine', 'Edit');
    await press('Repeat, Never');
    await choose('Daily');
    await press('Done');
    expect(get('button', 'Repeat, Every day')).toBeVisible();
    await press('Save');
    await tick('Medicine, repeats');
    expect(dayPercent()).toBe(100);
    expect(get('button', 'Sunday, January 10, 0 of 1 done')).toBeVisible();
    await openTab('Dashboard');
    expect(get('group', /^Tasks completed, 0.3/)).toBeVisible();
  });

  test('shows the next three dates, and refuses a rule that has none', async () => {
    await launch({ url: '/task/form' });
    await press('Repeat');
    await choose('Weekly');
    await press('Monday to Friday');
    expect(screen.getByText('Next: Wed, Jan 6 · Thu, Jan 7 · Fri, Jan 8')).toBeVisible();
    for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) await tick(weekday);
    await press('Done');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');

    await tick('Sunday');
    type('Every', ' 2');
    await pick('Until', '2027-01-09');
    await press('Done');
    expect(screen.getByRole('alert')).toHaveTextContent(/end before its first day/);
    await pick('Until', '2027-03-01');
    await press('Done');
    expect(get('button', 'Repeat, Every 2 weeks on Sunday, until Mar 1')).toBeVisible();
  });

  test('"Never" leaves this one as a single task, and the past as it was', async () => {
    await launchWith([['A', FROM_MONDAY]]);
    await chooseOption('A', 'Edit');
    await press('Repeat');
    await choose('Never');
    await press('Done');
    await press('Save');
    expect(query('button', 'Only this one')).toBeNull();
    await press('This and later ones');
    expect([namesOf('checkbox'), query('button', 'Review')]).toEqual([['A'], null]);
    expect(await countsOn('01-05', '01-07')).toEqual([1, 0]);
  });
});

describe('ticking', () => {
  test('on Tuesdays and Thursdays, the one after 01-12 is 01-14', async () => {
    await launchWith([['A', { date: '2027-01-12', repeat: { unit: 'week', weekdays: '24' } }]], {
      url: '/?date=2027-01-12',
    });
    await tick('A');
    expect(await upcomingDays()).toEqual(['Thursday, January 14']);
  });

  test('in Auckland, the one after 09-25 is 09-26', async () => {
    phone.zone = 'Pacific/Auckland';
    jest.setSystemTime(new Date('2027-09-25T23:30+12:00'));
    await launchWith([['A', { ...DAILY, date: '2027-09-25' }]]);
    await tick('A');
    await press('Next day');
    expect(get('button', 'Sunday, September 26, 0 of 1 done')).toBeSelected();
  });

  test.each([
    ['2027-02-03', 'Wednesday, March 3'],
    ['2027-01-10', 'Wednesday, February 10'],
  ])('a month after it is done on %s is %s, and unticking takes that back', async (today, next) => {
    await launchWith([['A', MONTH_AFTER]]);
    await returnOn(today);
    await rowsOn('01-20');
    await tick('A');
    expect(await upcomingDays()).toEqual([next]);
    await tick('A');
    expect(disk.rows('SELECT date FROM tasks')).toEqual([{ date: '2027-01-20' }]);
  });

  test('unticking keeps a next one that was touched, and the series still has one open', async () => {
    await launchWith([['A', { ...MONTH_AFTER, date: '2027-01-06' }]]);
    await tick('A');
    await rowsOn('02-06');
    await chooseOption('A', 'Move to the day after');
    await press('Go to today');
    await tick('A');
    expect([namesOf('checkbox'), await rowsOn('02-07')]).toEqual([['A'], ['A, repeats']]);
  });
});

describe('misses', () => {
  test('daily and untouched until 01-08: one row, no leftovers, and each earlier day undone', async () => {
    await launchWith([['A', FROM_MONDAY]]);
    await returnOn('2027-01-08');
    expect([titles(), query('button', 'Review')]).toEqual([['A'], null]);
    expect(namesOf('button', /January [4-7], 0 of 1 done/)).toHaveLength(4);
  });

  test('monthly on the 1st, shut until 02-03: one leftover, dated 02-01', async () => {
    await launchWith([
      ['Rent', { date: '2026-12-01', repeat: { unit: 'month' } }],
      ['Dose', FROM_MONDAY],
    ]);
    await returnOn('2027-02-03');
    expect(screen.getByText('1 left from an earlier day')).toBeVisible();
    await press('Review');
    expect(get('heading', 'Monday, February 1')).toBeVisible();
    await press('Move all to today');
    expect([titles(), query('button', 'Review')]).toEqual([['Rent', 'Dose'], null]);
  });

  test('the last one of a series that has ended stays a leftover', async () => {
    await launchWith([['A', { repeat: { unit: 'day', until: '2027-01-08' } }]]);
    await returnOn('2027-02-03');
    await press('Review');
    expect([titles(), get('heading', /Friday/).props.children]).toEqual([['A'], 'Friday, January 8']);
  });

  test('a clock ten years ahead leaves no trace', async () => {
    await launchWith([
      ['A', { ...DAILY, time: '18:00', reminderMin: 0 }],
      ['B', MONTH_AFTER],
    ]);
    const before = [disk.contents(), tray.pending()];
    await returnOn('2037-01-06');
    expect(titles()).toEqual(['A']);
    await returnOn('2027-01-06');
    expect([disk.contents(), tray.pending()]).toEqual(before);
  });
});

describe('editing', () => {
  test.each([
    ['Only this one', '09:00'],
    ['This and later ones', '15:00'],
  ])('"%s" on 01-07 leaves 01-08 at %s, and 01-06 as it was ticked', async (scope, time) => {
    await launchWith([['A', { ...DAILY, time: '09:00' }]]);
    await tick('A');
    await press('Next day');
    await chooseOption('A', 'Edit');
    await pick('Time', '15:00');
    await press('Save');
    await press('Cancel');
    await press('Save');
    await press(scope);
    expect(namesOf('checkbox')).toEqual(['A, 15:00, repeats']);
    expect(await rowsOn('01-08')).toEqual([`A, ${time}, repeats`]);
    await press('Go to today');
    expect(get('checkbox', 'A, 09:00')).toBeChecked();
  });

  test('a one-off time stays one when later ones are renamed, and spreads only when that is all the save does', async () => {
    await launchWith([['A', { ...DAILY, time: '09:00' }]]);
    await edit('A', 'Only this one', () => pick('Time', '15:00'));
    await edit('A', 'This and later ones', () => type('Title', 'B'));
    expect(await rowsOn('01-07')).toEqual(['B, 09:00, repeats']);
    await press('Go to today');
    await edit('B', 'This and later ones', () => {});
    expect(await rowsOn('01-07')).toEqual(['B, 15:00, repeats']);
  });

  test('a time that is passed on to later ones brings its reminder', async () => {
    await launchWith([['A', DAILY]]);
    await edit('A', 'Only this one', () => pick('Time', '15:00'));
    await edit('A', 'This and later ones', () => pick('Time', '16:00'));
    expect(tray.pending()[1]).toMatchObject({ at: '2027-01-07T15:00:00.000Z' });
  });

  test('a new time for later ones leaves them their reminder', async () => {
    await launchWith([['A', { ...DAILY, time: '15:00', reminderMin: 0 }]]);
    await edit('A', 'Only this one', () => choose('No reminder'));
    await edit('A', 'This and later ones', () => pick('Time', '16:00'));
    expect(tray.pending()[0]).toMatchObject({ at: '2027-01-07T15:00:00.000Z' });
  });

  test('a note for later ones leaves a day its own', async () => {
    await launchWith([['A', DAILY]], { url: '/?date=2027-01-08' });
    await edit('A', 'Only this one', () => type('Note', 'Fasting'));
    await press('Go to today');
    await edit('A', 'This and later ones', () => type('Note', 'With food'));
    expect(disk.rows('SELECT note FROM tasks')).toEqual([{ note: 'Fasting' }]);
  });

  test('a done task that starts repeating from tomorrow stays done today', async () => {
    await launchWith(['A']);
    await tick('A');
    await chooseOption('A', 'Edit');
    await press('Tomorrow');
    await press('Repeat, Never');
    await choose('Daily');
    await press('Done');
    await press('Save');
    expect(disk.rows('SELECT date, done FROM tasks')).toEqual([{ date: '2027-01-06', done: 1 }]);
    expect(await countsOn('01-06', '01-07')).toEqual([1, 1]);
  });

  test('the form does not promise a ring on a skipped day', async () => {
    await launchWith([['A', { ...DAILY, time: '08:00', reminderMin: 0 }]], { url: '/?date=2027-01-07' });
    await chooseOption('A', 'Skip');
    await press('Go to today');
    await chooseOption('A', 'Edit');
    expect(screen.getByText(/^Rings .*Jan 8/)).toBeVisible();
  });

  test('every Thursday becomes every Friday with its date', async () => {
    await launchWith([['A', { repeat: { unit: 'week', weekdays: '4' } }]], { url: '/?date=2027-01-07' });
    await edit('A', 'This and later ones', () => pick('Date', '2027-01-08'));
    expect(await countsOn('01-07', '01-08', '01-14', '01-15')).toEqual([0, 1, 0, 1]);
  });

  test('a new rhythm keeps later skips and notes', async () => {
    await launchWith([['A', { repeat: { unit: 'week' } }]], { url: '/?date=2027-01-13' });
    await edit('A', 'Only this one', () => type('Note', 'Glass too'));
    await rowsOn('01-20');
    await chooseOption('A', 'Skip');
    await press('Go to today');
    await edit('A', 'This and later ones', async () => {
      await press('Repeat');
      await tick('Monday');
      await press('Done');
    });
    expect([await rowsOn('01-13'), await countsOn('01-18', '01-20')]).toEqual([
      ['A, repeats, has a note'],
      [1, 0],
    ]);
  });

  test('renaming a monthly task from February keeps the 31st', async () => {
    await launchWith([['A', { date: '2027-01-31', repeat: { unit: 'month' } }]], {
      url: '/?date=2027-02-28',
    });
    await chooseOption('A', 'Edit');
    expect(get('button', 'Repeat, Every month on the 31st')).toBeVisible();
    type('Title', 'B');
    await press('Save');
    await press('This and later ones');
    expect([await rowsOn('01-31'), await rowsOn('03-31')]).toEqual([['A, repeats'], ['B, repeats']]);
  });
});

describe('options', () => {
  test('every 2 days from 01-04, skipping 01-08 keeps 01-10, with Undo', async () => {
    await launchWith([['A', { date: '2027-01-04', repeat: { unit: 'day', every: 2 } }]], {
      url: '/?date=2027-01-08',
    });
    await chooseOption('A', 'Skip');
    expect([titles(), await upcomingDays()]).toEqual([[], ['Sunday, January 10']]);
    await press('Undo');
    expect(titles()).toEqual(['A']);
  });

  test('a daily dose that is moved to tomorrow does not make two', async () => {
    await launchWith([['A', DAILY]]);
    await chooseOption('A', 'Move to tomorrow');
    expect(await countsOn('01-06', '01-07', '01-08')).toEqual([0, 1, 1]);
  });

  test('moving it back leaves tomorrow its own', async () => {
    await launchWith([['A', DAILY]]);
    await edit('A', 'Only this one', () => pick('Time', '15:00'));
    await chooseOption('A', 'Move to tomorrow');
    await press('Next day');
    await chooseOption('A', 'Move to today');
    expect(await rowsOn('01-07')).toEqual(['A, repeats']);
    expect(await rowsOn('01-06')).toEqual([expect.stringMatching(/^A, 15:00/)]);
  });

  test('next week’s, brought to a day that was skipped, leaves its own', async () => {
    await launchWith([['A', { repeat: { unit: 'week' } }]]);
    await chooseOption('A', 'Skip');
    await rowsOn('01-13');
    await chooseOption('A', 'Move to today');
    expect(await countsOn('01-06', '01-13')).toEqual([1, 0]);
  });

  test('a move to a day where it is done says that it was a skip', async () => {
    await launchWith([['A', DAILY]]);
    await tick('A');
    await press('Next day');
    await chooseOption('A', 'Move to today');
    expect(screen.getByText('Skipped: it is already done that day')).toBeVisible();
  });

  test('a dose that changes tomorrow is not replaced by today’s', async () => {
    await launchWith([['One pill', DAILY]], { url: '/?date=2027-01-07' });
    await edit('One pill', 'This and later ones', () => type('Title', 'Two pills'));
    await press('Go to today');
    await chooseOption('One pill', 'Move to tomorrow');
    expect(await rowsOn('01-07')).toEqual(['Two pills, repeats']);
  });

  test('"Stop repeating" keeps the past and today, with Undo', async () => {
    await launchWith([['A', FROM_MONDAY]]);
    await chooseOption('A', 'Stop repeating');
    await tick('A');
    expect(await countsOn('01-05', '01-06', '01-07')).toEqual([1, 1, 0]);
    await press('Undo');
    expect(titles()).toEqual(['A']);
    expect(get('button', 'Wednesday, January 6, 1 of 1 done')).toBeVisible();
  });

  test('"Stop repeating" keeps a first occurrence that is still ahead', async () => {
    await launchWith([['A', { ...DAILY, date: '2027-01-08' }]], { url: '/?date=2027-01-08' });
    await chooseOption('A', 'Stop repeating');
    expect(await countsOn('01-08', '01-09')).toEqual([1, 0]);
  });

  test('an occurrence that gives way to an edited one leaves it its note', async () => {
    await launchWith([['A', DAILY]], { url: '/?date=2027-01-07' });
    await edit('A', 'Only this one', () => pick('Time', '15:00'));
    await press('Go to today');
    await edit('A', 'Only this one', () => type('Note', 'With food'));
    await chooseOption('A', 'Move to tomorrow');
    expect(await rowsOn('01-07')).toEqual([expect.stringMatching(/^A, 15:00.*has a note/)]);
  });

  test('Delete can take this one and the later ones', async () => {
    await launchWith([['A', FROM_MONDAY]]);
    await chooseOption('A', 'Delete');
    await press('This and later ones');
    expect(query('button', 'Review')).toBeNull();
    expect(await countsOn('01-05', '01-06', '01-07')).toEqual([1, 0, 0]);
  });
});

test('with the app shut it rings each day, and Done on the second ticks that day only', async () => {
  await launchWith([['A', { ...DAILY, date: '2027-01-07', time: '08:00', reminderMin: 0 }]]);
  quit();
  await travelTo('2027-01-09T08:30+01:00');
  expect(tray.rung.map(({ at }) => at.slice(5, 16))).toEqual(['01-07T07:00', '01-08T07:00', '01-09T07:00']);
  tray.shown.delete([...tray.shown.keys()][0]);
  tray.tap('A', 'Done');
  await launch();
  expect(namesOf('button', /1 of 1 done/)).toEqual(['Friday, January 8, 1 of 1 done']);
  expect(tray.shown.size).toBe(1);
});
