import { act } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import {
  choose,
  get,
  launch,
  openTab,
  pick,
  press,
  resume,
  saveFor,
  screen,
  settle,
  travelTo,
  type,
} from '../support/app';
import { eventNames, eventsInWeekOf, launchWithEvent } from '../support/calendar';
import { openDatabase, storeEvent } from '../support/records';

describe('the form', () => {
  async function fill(picks) {
    await launch({ url: '/calendar' });
    await press('Add event');
    type('Title', 'Shift');
    for (const [field, value] of Object.entries(picks)) await pick(field, value);
  }

  test.each([
    [{ 'Start time': '23:30' }, ['Wednesday, 23:30–24:00', 'Thursday, 00:00–00:30']],
    [{ 'Start time': '23:30', 'End time': '23:45' }, ['Wednesday, 23:30–23:45']],
    [{ 'End time': '15:00', 'Start time': '14:00' }, ['Wednesday, 14:00–15:00']],
    [{ 'End time': '09:00', 'Start time': '07:00' }, ['Wednesday, 07:00–09:00']],
    [{ 'End time': '15:00', 'Start date': '2027-01-04' }, ['Monday, 11:00–15:00']],
    [
      { 'End date': '2027-01-09', 'Start date': '2027-01-08' },
      ['Friday, 11:00–24:00', 'Saturday, 00:00–12:00'],
    ],
  ])('saves %j as %j', async (picks, parts) => {
    await fill(picks);
    await press('Save');
    expect(eventNames()).toEqual(parts.map((part) => `Shift, ${part}`));
  });

  test('says how to end on the next day, until that is done', async () => {
    await fill({ 'Start time': '22:00', 'End time': '06:00' });
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/after the start.*change the end date/);
    await pick('End date', '2027-01-07');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps an event that ends at midnight on one day when All day goes on, and whole when it goes off', async () => {
    await fill({ 'Start time': '23:00' });
    await press('All day', 'switch');
    await press('All day', 'switch');
    expect(get('button', 'End date, Thu, Jan 7')).toBeVisible();
    await press('All day', 'switch');
    await pick('Start date', '2027-01-08');
    await press('Save');
    expect(eventNames()).toEqual(['Shift, Friday, all day']);
  });

  test('starts a new event ahead, even at 23:58', async () => {
    jest.setSystemTime(new Date('2027-01-06T22:58Z'));
    await fill({});
    await choose('At time');
    expect(screen.getByText(/tomorrow at 00:00/)).toBeVisible();
    await press('Save');
    expect(eventNames()).toEqual(['Shift, Thursday, 00:00–01:00']);
  });
});

describe('the grid', () => {
  async function launchWith(events) {
    await openDatabase();
    for (const [title, fields] of Object.entries(events)) await storeEvent(title, fields);
    await launch({ url: '/calendar' });
  }

  test('draws events at their times, and side by side only if they clash', async () => {
    await launchWith({
      First: { startTime: '09:00', endTime: '09:30' },
      Second: { startTime: '09:30', endTime: '10:00' },
      Late: { startTime: '23:45', endTime: '23:55' },
    });
    expect(get('button', 'First')).toHaveStyle({ top: 540, height: 29, width: '100%' });
    expect(get('button', 'Second')).toHaveStyle({ top: 570, height: 29, width: '100%' });
    expect(get('button', 'Late')).toHaveStyle({ top: 1425 });
  });

  test('gives a day the whole width, from its heading or from a cluster, and goes back in one press', async () => {
    await launchWith({ Team: {}, Call: {}, Gym: { startDate: '2027-01-07' } });
    await press('Show Thursday');
    expect(eventNames()).toEqual(['Gym, Thursday, 14:00–15:00']);
    expect(screen.getByText('14:00–15:00')).toBeVisible();
    await press('Show Thursday');
    await press('Team');
    expect(eventNames()).toHaveLength(2);
    await press('Team');
    await pick('Start date', '2027-01-08');
    await press('Save');
    expect(eventNames()).toEqual(['Team, Friday, 14:00–15:00']);
    await press('Show the week');
    expect(eventNames()).toHaveLength(3);
  });

  test('counts the all-day events that it has no room for', async () => {
    await launchWith(Object.fromEntries([...'ABCD'].map((title) => [title, { allDay: true }])));
    expect(eventNames()).toHaveLength(2);
    await press('+2 more on Wednesday');
    expect(eventNames()).toHaveLength(4);
  });

  test('draws seven events at one time as their count, until their day is shown', async () => {
    await launchWith(Object.fromEntries([...'ABCDEFG'].map((title) => [title, {}])));
    expect(eventNames()).toEqual([]);
    await press('+7 more on Wednesday');
    expect(eventNames()).toHaveLength(7);
  });

  test('scrolls to an event that is saved outside the hours in view', async () => {
    await launchWith({});
    await press('Add event');
    type('Title', 'Owl');
    await pick('Start time', '22:00');
    await press('Save');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 20.5 * 60, animated: false });
  });
});

test.each(['none', 'weekly'])(
  'a Monday night in Auckland, repeating %s, is in the week before in Los Angeles',
  async (recurrence) => {
    phone.zone = 'Pacific/Auckland';
    await launchWithEvent(
      { startDate: '2027-01-11', startTime: '01:00', endTime: '02:00', recurrence },
      '2027-01-07',
    );
    phone.zone = 'America/Los_Angeles';
    await resume();
    expect(eventNames()).toEqual(['Event, Sunday, 04:00–05:00']);
  },
);

test('an event that ends at midnight does not touch the next day', async () => {
  await launchWithEvent({ startTime: '22:00', endDate: '2027-01-07', endTime: '00:00' }, '2027-01-06');
  expect(eventNames()).toEqual(['Event, Wednesday, 22:00–24:00']);
});

test('an all-day event keeps its date in New York', async () => {
  await launchWithEvent({ allDay: true, startDate: '2027-01-01' }, '2026-12-28');
  phone.zone = 'America/New_York';
  await resume();
  expect(eventNames()).toEqual(['Event, Friday, all day']);
});

test('a weekly event keeps its clock time across a clock change, and its zone when renamed abroad', async () => {
  await launchWithEvent(
    { startDate: '2027-03-23', startTime: '18:00', endTime: '19:00', recurrence: 'weekly' },
    '2027-03-30',
  );
  expect(eventNames()).toEqual(['Event, Tuesday, 18:00–19:00']);

  phone.zone = 'UTC';
  await resume();
  await press('Event');
  type('Title', 'Choir');
  await saveFor('This and later ones');
  expect(eventNames()).toEqual(['Choir, Tuesday, 16:00–17:00']);
  expect(await eventsInWeekOf('2027-11-02')).toEqual(['Choir, Tuesday, 17:00–18:00']);
});

test('a monthly event from January 31 falls on February 28', async () => {
  await launchWithEvent({ startDate: '2027-01-31', recurrence: 'monthly' }, '2027-02-28');
  expect(eventNames()).toEqual(['Event, Sunday, 14:00–15:00']);
});

test('each occurrence has its reminder, a tap opens its week, and deleting ends them', async () => {
  await launch({ url: '/calendar' });
  await press('Add event');
  type('Title', 'Bins');
  await press('All day', 'switch');
  await pick('Start date', '2027-01-11');
  await choose('Weekly');
  await choose('1 day before');
  await press('Save');
  expect(tray.pending()).toHaveLength(61);
  expect(tray.pending().slice(0, 2)).toEqual([
    { title: 'Bins', body: 'Tomorrow', at: '2027-01-10T08:00:00.000Z' },
    { title: 'Bins', body: 'Tomorrow', at: '2027-01-17T08:00:00.000Z' },
  ]);
  expect(disk.contents().events[0].notifId).toMatch('2027-01-11');

  await openTab('Today');
  await travelTo('2027-01-10T08:00Z');
  await act(async () => tray.tap('Bins'));
  await settle();
  expect(eventNames()).toEqual(['Bins, Monday, all day']);

  await press('Bins');
  await press('Delete Bins');
  await press('This and later ones');
  expect([eventNames(), tray.pending()]).toEqual([[], []]);
});
