import { act } from '@testing-library/react-native';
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
  screen,
  settle,
  travelTo,
  type,
} from '../support/app';
import { eventNames } from '../support/calendar';
import { openDatabase, storeEvent } from '../support/records';

async function launchWithEvent(fields, week) {
  await openDatabase();
  await storeEvent('Event', fields);
  await launch({ url: `/calendar?date=${week}` });
}

test('the end follows the start, and must be after it', async () => {
  await launch({ url: '/calendar' });
  await press('Add event');
  type('Title', 'Night shift');
  await pick('End time', '11:00');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('The end must be after the start.');

  await pick('End time', '14:00');
  await pick('Start time', '22:30');
  expect(get('button', 'End date, Thu, Jan 7')).toBeVisible();
  await press('Save');
  expect(eventNames()).toEqual(['Night shift, Wednesday, 22:30–24:00', 'Night shift, Thursday, 00:00–01:30']);
});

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
  expect(screen.getByText('Changes apply to the whole series.')).toBeVisible();
  type('Title', 'Choir');
  await press('Save');
  expect(eventNames()).toEqual(['Choir, Tuesday, 16:00–17:00']);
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
  await press('Delete');
  expect([eventNames(), tray.pending()]).toEqual([[], []]);
});
