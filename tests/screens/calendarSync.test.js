import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { agenda } from '../fakes/expoCalendar';
import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import {
  choose,
  launch,
  namesOf,
  openTab,
  pick,
  press,
  query,
  resume,
  saveFor,
  screen,
  settle,
  type,
} from '../support/app';
import {
  addChoir,
  AT_TWO,
  changeOnPhone,
  eventNames,
  eventsInWeekOf,
  launchSynced,
} from '../support/calendar';
import { logged } from '../support/logged';
import { storeTask } from '../support/records';

const BANNER = 'Phone calendar not connected';

describe('reading', () => {
  test('acceptance 9: an event made on the phone at 14:00 shows at 14:00 with the badge, read-only', async () => {
    await launchSynced('/');
    agenda.add({ title: 'Dentist', ...AT_TWO });
    await openTab('Calendar');
    expect(eventNames()).toEqual(['Dentist, Wednesday, 14:00–15:00, phone calendar']);
    await press('Dentist');
    expect(screen.getByText('Today at 14:00 – today at 15:00')).toBeVisible();
    expect(query('button', 'Save')).toBeNull();
  });

  test('acceptance 10: with access denied the banner shows, and app-only events work', async () => {
    agenda.permission.state = 'denied';
    await launchSynced();
    expect(screen.getByText(BANNER)).toBeVisible();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    await addChoir();
    expect(eventNames()).toEqual(['Choir, Wednesday, 11:00–12:00']);
  });

  test('the switch asks for access, and turning it off hides the phone’s events', async () => {
    agenda.permission.state = 'unasked';
    agenda.add({ ...AT_TWO });
    await launch({ url: '/calendar' });
    expect(screen.getByText(BANNER)).toBeVisible();
    expect(query('button', 'Open Settings')).toBeNull();
    for (const expected of [['(No title), Wednesday, 14:00–15:00, phone calendar'], []]) {
      await press('Settings');
      await press('Sync with the phone’s calendar', 'switch');
      await press('Back');
      expect(eventNames()).toEqual(expected);
    }
    expect(agenda.permission.promptCount).toBe(1);
  });

  test.each(['Europe/Paris', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'an all-day event stays on July 14 in %s',
    async (zone) => {
      phone.zone = zone;
      jest.setSystemTime(new Date('2027-07-14T10:00Z'));
      agenda.addAllDay('Bastille Day', '2027-07-14');
      await launchSynced();
      expect(eventNames()).toEqual(['Bastille Day, Wednesday, all day, phone calendar']);
    },
  );

  test('shows a series per occurrence, an event that began before the window, and where the window ends', async () => {
    agenda.add({ title: 'Daily', ...AT_TWO, recurrenceRule: { frequency: 'daily', occurrence: 2 } });
    agenda.add({ title: 'Trip', startDate: '2026-11-20T08:00:00.000Z', endDate: '2027-01-04T08:00:00.000Z' });
    await launchSynced();
    expect(eventNames().map((name) => name.replace(', phone calendar', ''))).toEqual([
      'Trip, Monday, 00:00–09:00',
      'Daily, Wednesday, 14:00–15:00',
      'Daily, Thursday, 14:00–15:00',
    ]);
    await press('Previous week');
    expect(screen.queryByText(/not loaded/)).toBeNull();
    await press('Previous week');
    expect(screen.getByText(/not loaded for this week/)).toBeVisible();
  });
});

describe('an event that the app wrote to the phone', () => {
  beforeEach(() => launchSynced());

  test('goes only to a writable calendar, shows once and reminds once', async () => {
    await press('Add event');
    expect(namesOf('radio').slice(-3)).toEqual(['App only', 'Home', 'Work']);
    await press('Back');
    await addChoir('Work', '10 min before');
    expect(agenda.all()).toMatchObject([
      { calendarId: 'work', startDate: '2027-01-06T10:00:00.000Z', alarms: [] },
    ]);
    expect(eventNames()).toEqual(['Choir, Wednesday, 11:00–12:00, phone calendar']);
    expect(tray.pending()).toHaveLength(1);

    await changeOnPhone({ alarms: [{ relativeOffset: -10 }] });
    expect(tray.pending()).toEqual([]);
  });

  test('is edited, then given a new rule, without losing what was added on the phone', async () => {
    const added = { notes: 'Bring the score', location: 'Church', alarms: [{ relativeOffset: -60 }] };
    await addChoir('Home', 'Weekly');
    await changeOnPhone(added);

    await press('Choir');
    type('Title', 'Rehearsal');
    await pick('Start time', '15:00');
    await saveFor('The whole series');
    expect(agenda.all()).toMatchObject([
      { ...added, title: 'Rehearsal', startDate: '2027-01-06T14:00:00.000Z' },
    ]);

    await press('Rehearsal');
    await choose('None');
    await saveFor('The whole series');
    expect(agenda.all()).toMatchObject([added]);
    expect(agenda.all()[0].recurrenceRule).toBeUndefined();
  });

  test('follows a move, a skipped occurrence and a deletion made on the phone', async () => {
    await addChoir('Home', 'Weekly', 'At time');
    await changeOnPhone({ title: 'Moved' });
    await changeOnPhone({ ...AT_TWO, skipped: ['2027-01-13T13:00:00.000Z'] });
    expect(tray.pending().slice(0, 2)).toMatchObject([
      { title: 'Moved', at: '2027-01-06T13:00:00.000Z' },
      { title: 'Moved', at: '2027-01-20T13:00:00.000Z' },
    ]);
    await pick('Choose week', '2027-06-09');
    expect(eventNames()).toEqual(['Moved, Wednesday, 14:00–15:00, phone calendar']);

    agenda.events.clear();
    await resume();
    expect([disk.contents().events, eventNames(), tray.pending()]).toEqual([[], [], []]);
  });

  test('keeps a repeat rule that the app cannot express', async () => {
    await addChoir('Home', 'Weekly');
    await changeOnPhone({ alsoAfterDays: 2 });
    await press('Choir, Friday');
    expect(query('button', 'Start time')).toBeNull();
    type('Title', 'Rehearsal');
    await saveFor('The whole series');
    expect(eventNames().map((name) => name.split(', 11')[0])).toEqual([
      'Rehearsal, Wednesday',
      'Rehearsal, Friday',
    ]);
  });

  test.each(['list', 'events', 'get'])('is not removed when the phone fails to %s', async (call) => {
    await addChoir('Home');
    agenda.failing = [call];
    await resume();
    expect(screen.getByText(BANNER)).toBeVisible();
    expect(eventNames()).toHaveLength(1);
    expect(logged.take()).toMatch(`${call} failed`);
  });

  test('keeps what was changed on the phone while its form was open', async () => {
    await addChoir('Home', 'Weekly');
    await press('Choir');
    await changeOnPhone({ title: 'Moved' });
    await changeOnPhone({
      ...AT_TWO,
      recurrenceRule: { frequency: 'weekly', interval: 2, occurrence: 5 },
    });
    const onPhone = structuredClone(agenda.all());

    await pick('Start time', '09:00');
    await saveFor('The whole series');
    expect(screen.getByText(/rule that was set on your phone/)).toBeVisible();
    expect(logged.take()).toMatch('failures.phoneRule');

    await pick('Start time', '11:00');
    await choose('At time');
    await saveFor('The whole series');
    expect(agenda.all()).toEqual(onPhone);
    expect(tray.pending()[0]).toMatchObject({ title: 'Moved', at: AT_TWO.startDate });
  });

  test('is written anew when it was deleted on the phone while its form was open', async () => {
    await addChoir('Home');
    await press('Choir');
    agenda.events.clear();
    await resume();
    type('Title', 'Rehearsal');
    await press('Save');
    expect(eventNames()).toEqual(['Rehearsal, Wednesday, 11:00–12:00, phone calendar']);
  });

  test('keeps its reminders as they are through a failed reading', async () => {
    await addChoir('Home', 'Weekly', 'At time');
    await changeOnPhone({
      recurrenceRule: { frequency: 'weekly', occurrence: 4 },
      skipped: ['2027-01-13T10:00:00.000Z'],
    });
    const pending = tray.pending();
    agenda.failing = ['events'];
    await resume();
    expect(pending).toHaveLength(3);
    expect(tray.pending()).toEqual(pending);
    expect(logged.take()).toMatch('events failed');
  });

  test.each([{ method: 'email' }, { absoluteDate: AT_TWO.startDate }])(
    'still reminds beside the alarm %j',
    async (alarm) => {
      await addChoir('Home', 'At time');
      await changeOnPhone({ alarms: [{ relativeOffset: 0, ...alarm }] });
      expect(tray.pending()).toHaveLength(1);
    },
  );

  test('is not saved when the phone refuses, and the draft stays', async () => {
    agenda.failing = ['create'];
    await addChoir('Home');
    expect(screen.getByText(/calendar refused the change/)).toBeVisible();
    expect(disk.contents().events).toEqual([]);
    expect(logged.take()).toMatch('failures.phoneWrite');

    agenda.failing = ['update'];
    await press('Save');
    await press('Choir');
    type('Title', 'Renamed');
    await press('Save');
    expect(disk.contents().events).toMatchObject([{ title: 'Choir' }]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
    expect(logged.take()).toMatch('failures.phoneWrite');
  });

  test('leaves nothing on the phone when the app cannot store it', async () => {
    disk.failWhen((sql) => sql.startsWith('INSERT INTO events'));
    await addChoir('Home');
    expect(agenda.all()).toEqual([]);
    expect(logged.take()).toMatch('disk is full');
  });

  test('is deleted on both sides, as a whole series', async () => {
    await addChoir('Home', 'Weekly');
    await press('Choir');
    await press('Delete Choir');
    await press('The whole series');
    expect([agenda.all(), disk.contents().events, eventNames()]).toEqual([[], [], []]);
  });

  test('ends on its last day there too, and stays editable', async () => {
    await addChoir('Home', 'Daily');
    await press('Choir, Thursday');
    await pick('Until', '2027-01-08');
    await saveFor('This and later ones');
    expect(agenda.all()).toMatchObject([{ recurrenceRule: { endDate: '2027-01-08T22:59:00.000Z' } }]);

    await press('Choir, Friday');
    await pick('Start time', '08:00');
    await press('Save');
    expect(screen.getByText(/whole series includes its past/)).toBeVisible();
    await press('The whole series');
    expect(eventNames().map((name) => name.split(', ')[2])).toEqual(Array(3).fill('08:00–09:00'));
  });

  test('leaves out the days that were deleted while it was app-only', async () => {
    await addChoir('Daily');
    for (const button of ['Choir, Friday', 'Delete Choir', 'Only this one', 'Choir, Wednesday']) {
      await press(button);
    }
    await choose('Home');
    await saveFor('This and later ones');
    expect(namesOf('button', /phone calendar/).map((name) => name.split(', ')[1])).toEqual([
      'Wednesday',
      'Thursday',
      'Saturday',
      'Sunday',
    ]);
  });

  test('keeps its past when later occurrences are changed or deleted', async () => {
    await addChoir('Home', 'Daily');
    await changeOnPhone({ notes: 'Bring the score' });
    await press('Choir, Friday');
    type('Title', 'Band');
    await saveFor('This and later ones');
    await press('Band, Sunday');
    await press('Delete Band');
    await press('This and later ones');
    expect(eventNames().map((name) => name.split(', ')[0])).toEqual(['Choir', 'Choir', 'Band', 'Band']);
    expect(agenda.all().map(({ notes }) => notes)).toEqual(['Bring the score', 'Bring the score']);
    expect(await eventsInWeekOf('2027-06-09')).toEqual([]);
  });

  test.each(['create', 'update', 'disk'])(
    'is whole on both sides when a split fails at the %s',
    async (step) => {
      await addChoir('Home', 'Daily');
      const before = structuredClone([agenda.all(), disk.contents().events]);
      await press('Choir, Friday');
      type('Title', 'Band');
      agenda.failing = [step];
      disk.failWhen((sql) => step === 'disk' && sql.startsWith('INSERT INTO events'));
      await saveFor('This and later ones');
      expect([agenda.all(), disk.contents().events]).toMatchObject(before);
      expect(screen.getByText(/Nothing was changed/)).toBeVisible();
      expect(logged.take()).not.toBe('');
    },
  );

  test('is kept when the phone refuses to delete it, and says so when access is withdrawn', async () => {
    await addChoir('Home');
    await press('Choir');
    agenda.failing = ['delete'];
    await press('Delete Choir');
    await press('Delete');
    expect(disk.contents().events).toHaveLength(1);

    agenda.permission.state = 'denied';
    type('Title', 'Band');
    await press('Save');
    expect(screen.getByText(/Allow this app calendar access/)).toBeVisible();
    expect(logged.take()).toMatch(/phoneWrite[^]*phoneDenied/);
  });

  test('cannot start a series at a time that the clock skips', async () => {
    await press('Add event');
    type('Title', 'Feed');
    await pick('Start date', '2027-03-28');
    await pick('Start time', '02:30');
    for (const choice of ['Daily', 'Home']) await choose(choice);
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/clock skips this time/);
  });

  test('opens on its own week when an occurrence was moved a day earlier there', async () => {
    await addChoir('Home', 'Weekly');
    const moved = { startDate: '2027-01-12T10:00:00.000Z', endDate: '2027-01-12T11:00:00.000Z' };
    agenda.add({ title: 'Choir', originalId: agenda.all()[0].id, ...moved });
    await changeOnPhone({ skipped: ['2027-01-13T10:00:00.000Z'] });
    await press('Next week');
    await press('Choir, Tuesday');
    expect(query('button', 'Start date, Wed, Jan 13')).toBeVisible();
  });

  test('keeps a place-based alarm through an edit', async () => {
    const place = { title: 'Church', proximity: 'enter', coord: { latitude: 48.85, longitude: 2.35 } };
    await addChoir('Home');
    await changeOnPhone({ alarms: [{ relativeOffset: 0, structuredLocation: place }] });
    await press('Choir');
    type('Title', 'Band');
    await press('Save');
    expect(agenda.all()).toMatchObject([{ title: 'Band', alarms: [{ structuredLocation: place }] }]);
  });

  test('stays on the phone when all the app’s data is deleted', async () => {
    await addChoir('Home');
    await press('Settings');
    await press('Delete all data');
    expect(screen.getByText(/phone’s calendar is left as it is/)).toBeVisible();
    await press('Delete');
    await press('Delete');
    expect(agenda.all()).toHaveLength(1);
  });

  test('may be an all-day series on iOS only', async () => {
    await press('Add event');
    type('Title', 'Bins');
    await press('All day', 'switch');
    await choose('Weekly');
    await choose('Home');
    await press('Save');
    const outcome = Platform.select({
      android: () => expect(screen.getByRole('alert')).toHaveTextContent(/Choose “App only”/),
      ios: () => expect(eventNames()).toEqual(['Bins, Wednesday, all day, phone calendar']),
    });
    outcome();
    expect(agenda.all()).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('a phone that stalls', () => {
  afterEach(async () => {
    agenda.stalling = [];
    agenda.answer();
    await settle();
  });

  test('on a reading does not hold up an app-only event', async () => {
    agenda.stalling = ['events'];
    await launchSynced();
    await addChoir();
    expect(eventNames()).toEqual(['Choir, Wednesday, 11:00–12:00']);
  });

  test('on a write does not hold up the database', async () => {
    await launchSynced();
    await addChoir('Home');
    await press('Choir');
    type('Title', 'Band');
    agenda.stalling = ['update'];
    await press('Save');
    storeTask('Meanwhile');
    await settle();
    expect(disk.contents().tasks).toHaveLength(1);
  });
});
