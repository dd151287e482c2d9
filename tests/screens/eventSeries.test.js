import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { choose, get, launch, pick, press, query, resume, saveFor, screen, type } from '../support/app';
import { eventNames, eventsInWeekOf, launchWithEvent } from '../support/calendar';

const NIGHT = { startTime: '22:00', endTime: '06:00', recurrence: 'weekly' };

test.each([
  ['2027-03-27', '2027-03-28', ['2027-03-28', '2027-04-04', '2027-10-31']],
  ['2027-03-20', '2027-03-21', ['2027-03-28', '2027-10-31']],
])('a weekly night from %s ends at 06:00, whatever the clock does', async (startDate, endDate, sundays) => {
  await launchWithEvent({ ...NIGHT, startDate, endDate }, startDate);
  for (const sunday of sundays) {
    expect(await eventsInWeekOf(sunday)).toEqual([
      'Event, Saturday, 22:00–24:00',
      'Event, Sunday, 00:00–06:00',
    ]);
  }
});

test('a series that starts at a time that its first day lacks has that time afterwards', async () => {
  await launchWithEvent(
    { startDate: '2027-03-28', startTime: '02:30', endTime: '04:00', recurrence: 'weekly' },
    '2027-04-04',
  );
  expect(eventNames()).toEqual(['Event, Sunday, 02:30–04:00']);
});

test('Until ends a series and its reminders, and can be taken away', async () => {
  await launch({ url: '/calendar' });
  await press('Add event');
  type('Title', 'Course');
  await choose('Daily');
  await choose('At time');
  await pick('End date', '2027-01-08');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/set “Until”/);
  await pick('End date', '2027-01-06');
  await pick('Until', '2027-01-05');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/can’t end before/);
  await pick('Until', '2027-01-08');
  await press('Save');
  expect([eventNames().length, tray.pending().length]).toEqual([3, 3]);

  await press('Course, Thursday');
  await press(/^Clear/);
  await press('Save');
  expect(query('button', 'Only this one')).toBeNull();
  await press('This and later ones');
  expect(eventNames()).toHaveLength(5);
});

describe('April 18, in a weekly series from March 21', () => {
  const USUAL = ['Event, Sunday, 14:00–15:00'];
  const SATURDAY = ['Event, Saturday, 14:00–15:00'];

  async function threeWeeks() {
    const weeks = [];
    for (const day of ['2027-04-11', '2027-04-18', '2027-04-25']) weeks.push(await eventsInWeekOf(day));
    return weeks;
  }

  beforeEach(async () => {
    await launchWithEvent({ startDate: '2027-03-21', recurrence: 'weekly' }, '2027-04-18');
    await press('Event');
  });

  test.each([
    ['Only this one', [USUAL, SATURDAY, USUAL]],
    ['This and later ones', [USUAL, SATURDAY, SATURDAY]],
  ])('opens on its own date, and moves with "%s"', async (scope, weeks) => {
    expect(get('button', 'Start date, Sun, Apr 18')).toBeVisible();
    await pick('Start date', '2027-04-17');
    await saveFor('Cancel');
    await saveFor(scope);
    expect(await threeWeeks()).toEqual(weeks);
  });

  test.each([
    ['Only this one', [USUAL, [], USUAL]],
    ['This and later ones', [USUAL, [], []]],
  ])('is deleted with "%s"', async (scope, weeks) => {
    await press('Delete Event');
    await press(scope);
    expect(await threeWeeks()).toEqual(weeks);
  });
});

test('a weekly event from January 4 to 10 is refused, and pointed to Until', async () => {
  await launchWithEvent({ startDate: '2027-01-04', endDate: '2027-01-10' }, '2027-01-04');
  await press('Event, Monday');
  await choose('Weekly');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/set “Until”/);
});

test('a series that changes weekday keeps its cancelled week, and its last occurrence that was put off', async () => {
  await launchWithEvent({ recurrence: 'weekly', until: '2027-01-20' }, '2027-01-20');
  await press('Event');
  await pick('Start date', '2027-01-22');
  await saveFor('Only this one');
  await press('Previous week');
  for (const button of ['Event', 'Delete Event', 'Only this one', 'Previous week', 'Event']) {
    await press(button);
  }
  await pick('Start date', '2027-01-05');
  await saveFor('This and later ones');
  expect([eventNames(), await eventsInWeekOf('2027-01-13'), await eventsInWeekOf('2027-01-20')]).toEqual([
    ['Event, Tuesday, 14:00–15:00'],
    [],
    ['Event, Friday, 14:00–15:00'],
  ]);
});

test('a daily series that is moved back gives no day two', async () => {
  await launchWithEvent({ recurrence: 'daily' }, '2027-01-06');
  await press('Event, Saturday');
  await pick('Start date', '2027-01-07');
  await saveFor('This and later ones');
  expect(eventNames()).toHaveLength(5);
});

async function deleteOnly(name) {
  for (const button of [name, 'Delete Event', 'Only this one']) await press(button);
}

test('a daily series can be moved back onto a day that was deleted', async () => {
  await launchWithEvent({ recurrence: 'daily' }, '2027-01-06');
  await deleteOnly('Event, Friday');
  await press('Event, Saturday');
  await pick('Start date', '2027-01-08');
  await saveFor('This and later ones');
  expect(eventNames()).toHaveLength(5);
});

test('a series that is put off by a week keeps its cancelled day', async () => {
  await launchWithEvent({ recurrence: 'weekly' }, '2027-01-20');
  await deleteOnly('Event');
  await eventsInWeekOf('2027-01-06');
  await press('Event');
  await pick('Start date', '2027-01-13');
  await saveFor('This and later ones');
  expect([await eventsInWeekOf('2027-01-20'), await eventsInWeekOf('2027-01-27')]).toEqual([
    [],
    ['Event, Wednesday, 14:00–15:00'],
  ]);
});

test('a daily series that is changed from a zone where it is still the day before keeps that occurrence', async () => {
  await launchWithEvent({ recurrence: 'daily', startTime: '02:00', endTime: '03:00' }, '2027-01-06');
  phone.zone = 'America/New_York';
  await resume();
  await press('Event, Thursday');
  await pick('Start time', '21:00');
  await saveFor('This and later ones');
  expect(eventNames().slice(1, 3)).toEqual(['Event, Wednesday, 20:00–21:00', 'Event, Thursday, 21:00–22:00']);
});

test('a later end on the next day stays on that day, and one night is one whole day', async () => {
  await launchWithEvent({ endDate: '2027-01-07', endTime: '10:00' }, '2027-01-06');
  await press('Event, Wednesday');
  await press('All day', 'switch');
  expect(get('button', 'End date, Wed, Jan 6')).toBeVisible();
  await press('All day', 'switch');
  await pick('End time', '16:00');
  expect(get('button', 'End date, Thu, Jan 7')).toBeVisible();
});
