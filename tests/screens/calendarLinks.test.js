// What becomes of the app's copy of an event when the phone's ids change.
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { agenda } from '../fakes/expoCalendar';
import { tray } from '../fakes/expoNotifications';
import { disk } from '../fakes/sqlite';
import { press, query, resume, testOnAndroid, type } from '../support/app';
import { addChoir, AT_TWO, changeOnPhone, eventNames, launchSynced } from '../support/calendar';
import { storeEvent } from '../support/records';

const CHOIR = 'Choir, Wednesday, 11:00–12:00';

function takeOffPhone() {
  const events = agenda.all();
  agenda.events.clear();
  return events;
}

const putBackWithNewIds = (events) => events.forEach(({ id, ...event }) => agenda.add(event));

beforeEach(async () => {
  await launchSynced();
  await addChoir('Home', 'At time');
});

test('events that come back under new ids are linked again, near or far, each to its own', async () => {
  await addChoir('Home');
  await act(() => storeEvent('Far', { startDate: '2027-09-01', deviceCalendarId: 'home', reminderMin: 0 }));
  putBackWithNewIds(takeOffPhone());
  await resume();
  expect(eventNames()).toEqual(Array(2).fill(`${CHOIR}, phone calendar`));
  expect(tray.pending().map(({ title }) => title)).toEqual(['Choir', 'Far']);
  const linkedIds = disk.contents().events.map(({ deviceEventId }) => deviceEventId);
  expect(linkedIds.sort()).toEqual([...agenda.events.keys()].sort());
});

test('an event whose calendar has gone is kept, and is linked again when it comes back', async () => {
  const events = takeOffPhone();
  agenda.calendars[0].id = 'home again';
  await resume();
  expect([eventNames(), tray.pending().length]).toEqual([[CHOIR], 1]);

  putBackWithNewIds(events.map((event) => ({ ...event, calendarId: 'home again' })));
  await resume();
  await press(`${CHOIR}, phone calendar`);
  type('Title', 'Band');
  await press('Save');
  expect(agenda.all()).toMatchObject([{ title: 'Band' }]);
});

function giveIdToStranger() {
  const [{ id }] = takeOffPhone();
  agenda.add({ id, title: 'Stranger', ...AT_TWO });
  return structuredClone(agenda.all());
}

testOnAndroid('another event that has its id is not adopted', async () => {
  giveIdToStranger();
  await resume();
  expect(eventNames()).toEqual([CHOIR, 'Stranger, Wednesday, 14:00–15:00, phone calendar']);
  expect(tray.pending()).toMatchObject([{ title: 'Choir' }]);
  await press('Stranger');
  expect(query('button', 'Save')).toBeNull();
});

testOnAndroid(
  'another event that has its id is neither changed nor deleted, even before a reading',
  async () => {
    await press('Choir');
    const [stranger] = giveIdToStranger();
    type('Title', 'Band');
    await press('Save');
    expect(agenda.all()).toEqual([stranger, expect.objectContaining({ title: 'Band' })]);

    await press('Band');
    agenda.events.delete(stranger.id);
    const others = giveIdToStranger();
    await press('Delete Band');
    await press('Delete');
    expect(agenda.all()).toEqual(others);
  },
);

test('an event that is renamed and moved at once is followed by its id on iOS, and kept beside it on Android', async () => {
  await changeOnPhone({ title: 'Band', ...AT_TWO });
  expect(eventNames().map((name) => name.split(',')[0])).toEqual(
    Platform.select({ ios: ['Band'], android: ['Choir', 'Band'] }),
  );
});

testOnAndroid('an event that a transfer to a new phone left behind is kept', async () => {
  takeOffPhone();
  agenda.model = 'Pixel 11';
  await resume();
  expect(eventNames()).toEqual([CHOIR]);
});

testOnAndroid('an event with an iPhone’s id is linked to its own', async () => {
  disk.exec("UPDATE events SET deviceEventId = '5F0C-1'");
  await resume();
  expect(disk.contents().events).toMatchObject([{ deviceEventId: agenda.all()[0].id }]);
});
