import { fireEvent } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import {
  addTask,
  chooseOption,
  dayPercent,
  get,
  launch,
  namesOf,
  pick,
  press,
  pressSystemBack,
  query,
  restart,
  resume,
  screen,
  settle,
  tapNotification,
  testOnAndroid,
  tick,
  travelTo,
  type,
} from '../support/app';
import { logged } from '../support/logged';
import { openDatabase, storeTask } from '../support/records';
import { chosenDate, launchWith, returnOn, titles } from '../support/tasks';

const markDone = (condition) => disk.exec(`UPDATE tasks SET done = 1, doneAt = 1 WHERE ${condition}`);

describe('the list', () => {
  test('has timed tasks first, then the rest as added, and a tick moves nothing', async () => {
    await launchWith([
      'Zebra',
      ['Evening', { time: '17:30', reminderMin: 30 }],
      'Apple',
      ['Morning', { time: '07:30' }],
    ]);
    expect(namesOf('checkbox')).toEqual([
      'Morning, 07:30, Late',
      'Evening, 17:30, 30 min before, Next',
      'Zebra',
      'Apple',
    ]);

    await tick('Morning');
    await tick('Zebra');
    expect(titles()).toEqual(['Morning', 'Evening', 'Zebra', 'Apple']);
    expect(screen.getByText('2 of 4 done')).toBeVisible();
    expect(impactAsync).toHaveBeenCalledTimes(2);
  });

  test('marks a task late as its minute passes', async () => {
    await launchWith([['Call', { time: '10:01' }]]);
    expect(namesOf('checkbox')).toEqual(['Call, 10:01, Next']);
    await settle(2 * 60_000);
    expect(namesOf('checkbox')).toEqual(['Call, 10:01, Late']);
  });

  test('counts every fast tap, and 3 of 4 is 75% after a restart', async () => {
    await launchWith(['A', 'B', 'C', 'D']);
    for (const title of 'ABDDCCC') fireEvent.press(get('checkbox', title));
    await settle(0);
    await restart();
    expect(dayPercent()).toBe(75);
    expect(get('checkbox', 'D')).not.toBeChecked();
  });

  test('shows 199 of 200 as 99%, and draws only the first rows', async () => {
    await openDatabase();
    for (let index = 0; index < 200; index += 1) await storeTask(`Task ${index}`);
    markDone('position > 1');
    await launch();
    expect(dayPercent()).toBe(99);
    expect(titles().length).toBeLessThan(40);
  });

  test('a failed tick shows an error and leaves the screen as it was', async () => {
    await launchWith(['A']);
    disk.failWhen((sql) => sql.startsWith('UPDATE tasks'));
    await tick('A');
    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
    expect(get('checkbox', 'A')).not.toBeChecked();
    expect(dayPercent()).toBe(0);
    expect(logged.take()).toMatch('disk is full');
  });

  test('a failed read offers Retry and does not pass for an empty day', async () => {
    await launchWith([['A', { date: '2027-01-07' }]]);
    disk.failWhen((sql) => sql.includes('FROM tasks'));
    await press('Next day');
    expect(screen.queryByText('No tasks for this day')).toBeNull();
    expect(logged.take()).toMatch('disk is full');
    disk.failWhen(null);
    await press('Retry');
    expect(titles()).toEqual(['A']);
  });

  test.each([
    'L\'été "chaud"; DROP TABLE tasks',
    '%{time} %{count} $& {{title}}',
    '<b>bold</b>',
    '🎉👩‍👩‍👧',
    'مرحبا بالعالم',
  ])('shows %s as typed, in its row, its options and its notification', async (title) => {
    await launch();
    await addTask(title, { time: '18:00' });
    expect(screen.getByText(title)).toBeVisible();
    expect(get('button', `Options for ${title}`)).toBeVisible();
    expect(tray.pending()).toMatchObject([{ title }]);
  });
});

describe('options and Undo', () => {
  test('three quick deletes come back with their ids, order, ticks and reminders', async () => {
    await launchWith([['A', { time: '18:00', reminderMin: 0 }], 'B', 'C', 'D']);
    await tick('B');
    const before = disk.contents().tasks;

    for (const title of 'ABC') await chooseOption(title, 'Delete');
    expect(screen.getByText('3 tasks deleted')).toBeVisible();
    expect(tray.pending()).toEqual([]);

    await press('Undo');
    expect(disk.contents().tasks).toEqual(before);
    expect(titles()).toEqual(['A', 'B', 'C', 'D']);
    expect(tray.pending()).toHaveLength(1);
  });

  test('Undo goes back one kind of action at a time', async () => {
    await launchWith(['A', ['B', { date: '2027-01-05' }]]);
    await press('Review');
    await press('Move all to today');
    await chooseOption('A', 'Delete');
    await press('Undo');
    expect(titles()).toEqual(['A', 'B']);
    await press('Undo');
    expect([titles(), query('button', 'Undo')]).toEqual([['A'], null]);
  });

  test('Undo leaves a moved task that has been ticked since, and says so', async () => {
    await launchWith(['A', 'B'].map((title) => [title, { date: '2027-01-05' }]));
    await press('Review');
    await press('Move all to today');
    await tick('B');
    await press('Undo');
    expect(titles()).toEqual(['B']);
    expect(screen.getByText(/changed since was left/)).toBeVisible();
  });

  test('Undo lasts ten seconds, and waits behind a sheet', async () => {
    await launchWith(['A', 'B']);
    await chooseOption('A', 'Delete');
    await press('Options for B');
    await settle(20_000);
    await press('Close');
    await settle(9000);
    expect(get('button', 'Undo')).toBeVisible();
    await settle(1000);
    expect(query('button', 'Undo')).toBeNull();
  });

  test('an open task moves to Saturday, next Monday or any day, and a done one nowhere', async () => {
    await launchWith(['A', 'B', 'C', 'D']);
    await chooseOption('A', 'Move to Saturday');
    await chooseOption('B', 'Move to next Monday');
    await press('Options for C');
    await pick('Move to another day', '2027-03-01');
    await tick('D');
    await press('Options for D');
    expect(namesOf('button', /^Move/)).toEqual([]);
    await press('Edit');
    await press('Tomorrow');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Untick it/);
    expect(disk.rows('SELECT date FROM tasks ORDER BY title').map(({ date }) => date.slice(5))).toEqual([
      '01-09',
      '01-11',
      '03-01',
      '01-06',
    ]);
  });

  test('an Undo that fails is offered again', async () => {
    await launchWith(['A']);
    await chooseOption('A', 'Delete');
    disk.failWhen((sql) => sql.startsWith('INSERT'));
    await press('Undo');
    expect(logged.take()).toMatch('disk is full');
    disk.failWhen(null);
    await press('Undo');
    expect(titles()).toEqual(['A']);
  });

  test('a future task moves to the day after its own, and Undo puts it back in its place', async () => {
    const date = '2027-01-20';
    await launchWith(
      [
        ['A', { date }],
        ['B', { date }],
      ],
      { url: `/?date=${date}` },
    );
    await chooseOption('A', 'Move to the day after, Thu, Jan 21');
    expect(screen.getByText('Moved to Thu, Jan 21')).toBeVisible();
    expect(titles()).toEqual(['B']);
    await press('Undo');
    expect(titles()).toEqual(['A', 'B']);
  });

  testOnAndroid('a long press opens the options, and Back closes them', async () => {
    await launchWith(['A']);
    fireEvent(get('checkbox', 'A'), 'longPress');
    await settle();
    expect(get('button', 'Move to tomorrow')).toBeVisible();
    expect(query('checkbox', 'A')).toBeNull();

    await pressSystemBack();
    expect(get('checkbox', 'A')).not.toBeChecked();
  });
});

describe('the form', () => {
  test('trims the title and saves once on Enter and a double tap', async () => {
    await launch();
    await press('Add task');
    type('Title', '  Buy bread ');
    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    fireEvent.press(get('button', 'Save'));
    await press('Save');
    expect(disk.rows('SELECT title FROM tasks')).toEqual([{ title: 'Buy bread' }]);
    expect(titles()).toEqual(['Buy bread']);
  });

  test.each([
    [' \u200b ', 'This field is required.'],
    ['\ufe0f\u3164', 'This field is required.'],
    ['Cut'.padEnd(50_000), 'Use at most 120 characters. This has far more.'],
    ['x'.repeat(121), 'Use at most 120 characters. This has 121.'],
  ])('refuses a bad title without cutting it', async (title, message) => {
    await launch();
    await addTask(title);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
  });

  test('names a full disk, keeps the draft, and takes the message back once it is saved', async () => {
    await launch();
    disk.failWhen((sql) => sql.startsWith('INSERT'));
    await addTask('Kept');
    expect(screen.getByText(/storage is full/)).toBeVisible();
    expect(logged.take()).toMatch('disk is full');
    disk.failWhen(null);
    await press('Save');
    expect(screen.queryByText(/Nothing was changed/)).toBeNull();
    expect(titles()).toEqual(['Kept']);
  });

  test('asks before discarding changes', async () => {
    await launch();
    await press('Add task');
    type('Title', 'Half an idea');
    await press('Back');
    await press('Cancel');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half an idea');
    await press('Back');
    await press('Discard');
    expect(screen.getByText('No tasks for this day')).toBeVisible();
  });

  test('"Save and add another" stays; on the blank form it complains of nothing, and Save closes', async () => {
    await launch();
    await press('Add task');
    for (const title of ['One', 'Two']) {
      type('Title', title);
      await press('Save and add another');
    }
    await press('Save and add another');
    expect(screen.queryByRole('alert')).toBeNull();
    await press('Save');
    expect(titles()).toEqual(['One', 'Two']);
  });

  test('after saving to another day, a toast leads there', async () => {
    await launch();
    await press('Add task');
    type('Title', 'Later');
    await press('Tomorrow');
    await press('Save');
    expect(screen.getByText('Saved for tomorrow')).toBeVisible();
    await press('View');
    expect(chosenDate()).toBe('Thursday, January 7, 2027');
    expect(titles()).toEqual(['Later']);
  });

  test('left open over midnight, its untouched date follows today', async () => {
    jest.setSystemTime(new Date('2027-01-06T23:59+01:00'));
    await launch();
    await press('Add task');
    type('Title', 'Late thought');
    await settle(60_000);
    await press('Save');
    expect([chosenDate(), titles()]).toEqual(['Thursday, January 7, 2027', ['Late thought']]);
    expect(query('button', 'View')).toBeNull();
  });

  test('editing keeps the tick and the place', async () => {
    await launchWith(['A', 'B']);
    await tick('A');
    await tick('B');
    await chooseOption('A', 'Edit');
    type('Title', 'Renamed');
    await press('Save');
    expect(titles()).toEqual(['Renamed', 'B']);
    expect(get('checkbox', 'Renamed')).toBeChecked();
  });
});

describe('leftovers', () => {
  const LEFTOVERS = ['Mine', ['Late B', { date: '2027-01-05' }], ['Late A', { date: '2026-12-30' }]];

  test('are counted on today only, and join the ring once moved, in order and with Undo', async () => {
    await launchWith(LEFTOVERS);
    expect(screen.getByText('2 left from earlier days')).toBeVisible();
    expect(screen.getByText('0 of 1 done')).toBeVisible();

    await press('Review');
    await press('Move all to today');
    expect(titles()).toEqual(['Mine', 'Late A', 'Late B']);
    await press('Undo');
    expect(titles()).toEqual(['Mine']);

    await press('Next day');
    expect(query('button', 'Review')).toBeNull();
  });

  test('can be ticked, moved or deleted one by one', async () => {
    await launchWith([...LEFTOVERS, ['Late C', { date: '2027-01-05' }]]);
    await press('Review');
    await tick('Late A');
    expect(get('checkbox', 'Late A')).toBeChecked();
    await press('Move to today, Late B');
    // The rows hold still, so the second half of a double tap lands on the same one.
    await press('Move to today, Late B');
    await chooseOption('Late C', 'Delete');
    await press('Back');
    expect(titles()).toEqual(['Mine', 'Late B']);
    expect(query('button', 'Review')).toBeNull();
  });
});

describe('the ring', () => {
  test('Thursday, Friday and Monday are a streak of 3 on Monday and Tuesday, and none on Wednesday', async () => {
    const streak = () => screen.queryByText(/-day streak/)?.props.children;
    await launchWith(['05', '07', '08', '09', '11', '12'].map((day) => [day, { date: `2027-01-${day}` }]));
    markDone("title IN ('05', '07', '08')");
    await returnOn('2027-01-11');
    expect(streak()).toBe('2-day streak');
    await tick('11');
    expect(streak()).toBe('3-day streak');
    await press('Previous day');
    expect(streak()).toBe('3-day streak');
    await returnOn('2027-01-12');
    expect(streak()).toBe('3-day streak');

    await returnOn('2027-01-13');
    expect(streak()).toBeUndefined();
    await press('Review');
    await press('Move all to today');
    expect(streak()).toBeUndefined();
  });

  test('a weekend day with something done counts, and a task left open breaks nothing', async () => {
    await launchWith(['01', '02', '04', '05', '05'].map((day) => [day, { date: `2027-01-${day}` }]));
    markDone('position < 5');
    await restart();
    expect(screen.getByText('4-day streak')).toBeVisible();
  });

  test('agrees with its row after an untick, a change of tab and Done on the reminder', async () => {
    await launchWith([['A', { time: '11:00', reminderMin: 0 }]]);
    await tick('A');
    fireEvent.press(get('checkbox', 'A'));
    await press('Quests', 'tab');
    await travelTo('2027-01-06T11:00+01:00');
    await tapNotification('A', 'Done');
    expect(dayPercent()).toBe(100);
    expect(get('checkbox', 'A')).toBeChecked();
  });

  test('celebrates the last tick, but not a visit or a deletion', async () => {
    await launchWith(['A', 'B']);
    await tick('A');
    await chooseOption('B', 'Delete');
    expect(dayPercent()).toBe(100);
    expect(screen.queryByText(/Nice work/)).toBeNull();

    await press('Undo');
    await tick('B');
    expect(screen.getByText(/Nice work/)).toBeVisible();
    await press('Next day');
    await press('Previous day');
    expect(screen.queryByText(/Nice work/)).toBeNull();
  });
});

describe('the stepper', () => {
  test('steps, picks, uses the strip and returns to today', async () => {
    await launchWith([['A', { date: '2027-01-08' }]]);
    expect(query('button', 'Go to today')).toBeNull();
    await press('Previous day');
    expect(get('heading', 'Yesterday')).toBeVisible();
    await press('Friday, January 8, 0 of 1 done');
    expect(titles()).toEqual(['A']);
    await pick('Choose date', '2028-02-28');
    await press('Next day');
    expect(chosenDate()).toBe('Tuesday, February 29, 2028');
    await press('Go to today');
    await press('Next day');
    await press('Today', 'tab');
    expect(get('heading', 'Today')).toBeVisible();
  });

  test('counts every fast step', async () => {
    await launchWith([['A', { date: '2027-01-09' }]]);
    for (let step = 0; step < 3; step += 1) fireEvent.press(get('button', 'Next day'));
    await settle();
    expect([chosenDate(), titles()]).toEqual(['Saturday, January 9, 2027', ['A']]);
  });

  test('at 00:30 on 2027-05-14, today is Friday the 14th', async () => {
    jest.setSystemTime(new Date('2027-05-14T00:30+02:00'));
    await launch();
    expect(chosenDate()).toBe('Friday, May 14, 2027');
  });

  test('steps by calendar day across Sydney’s clock change', async () => {
    phone.zone = 'Australia/Sydney';
    await launch({ url: '/?date=2027-04-03' });
    await press('Next day');
    expect(chosenDate()).toBe('Sunday, April 4, 2027');
    await press('Next day');
    expect(chosenDate()).toBe('Monday, April 5, 2027');
  });

  test.each(['2027-02-30', 'tomorrow', '2027-1-6'])('?date=%s falls back to today', async (date) => {
    await launch({ url: `/?date=${date}` });
    expect(chosenDate()).toBe('Wednesday, January 6, 2027');
  });

  test('resumed the next morning, it shows the new day and keeps the old one', async () => {
    jest.setSystemTime(new Date('2027-02-03T23:50+01:00'));
    await launchWith(['A', 'B', 'C'].map((title) => [title, { date: '2027-02-03' }]));
    await tick('A');
    await tick('B');

    await travelTo('2027-02-04T07:00+01:00');
    await resume();
    expect([chosenDate(), dayPercent()]).toEqual(['Thursday, February 4, 2027', 0]);
    await addTask('New');
    expect(disk.rows("SELECT date FROM tasks WHERE title = 'New'")).toEqual([{ date: '2027-02-04' }]);
    await press('Previous day');
    expect(screen.getByText('2 of 3 done')).toBeVisible();
  });

  test('today follows midnight and a zone change', async () => {
    jest.setSystemTime(new Date('2027-01-06T23:59+01:00'));
    await launch({ url: '/?date=2027-01-06' });
    await settle(60_000);
    expect(chosenDate()).toBe('Thursday, January 7, 2027');

    phone.zone = 'America/Toronto';
    await resume();
    expect(chosenDate()).toBe('Wednesday, January 6, 2027');
  });

  test.each([
    ['2027-01-07', 'Sunday, January 10, 2027'],
    ['2027-01-12', 'Tuesday, January 12, 2027'],
  ])('left on %s for four days, it shows %s', async (date, shown) => {
    await launch({ url: `/?date=${date}` });
    await returnOn('2027-01-10');
    expect(chosenDate()).toBe(shown);
  });
});
