import { act } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { FlatList, Platform } from 'react-native';
import { tray } from '../fakes/expoNotifications';
import { phone } from '../fakes/phone';
import { disk } from '../fakes/sqlite';
import {
  addTask,
  choose,
  chooseOption,
  get,
  launch,
  namesOf,
  pick,
  pickValue,
  press,
  quit,
  restart,
  resume,
  screen,
  settle,
  tapNotification,
  tick,
  travelTo,
  type,
} from '../support/app';
import { logged } from '../support/logged';
import { openDatabase, storeTask } from '../support/records';

const pendingTimes = () => tray.pending().map(({ at }) => at);

describe('scheduling', () => {
  test('acceptance 11: a reminder rings at its time, and a deleted task’s does not', async () => {
    await launch();
    await addTask('Kept', { time: '10:02' });
    await addTask('Deleted', { time: '10:02' });
    await travelTo('2027-01-06T10:01+01:00');
    await chooseOption('Deleted', 'Delete');
    expect(tray.rung).toEqual([]);

    await travelTo('2027-01-06T10:02+01:00');
    expect(tray.rung).toEqual([{ title: 'Kept', body: 'Today at 10:02', at: '2027-01-06T09:02:00.000Z' }]);
    expect(tray.pending()).toEqual([]);
  });

  test('ticking cancels, unticking brings back exactly one, and notifId follows', async () => {
    const notifIds = () => disk.rows('SELECT notifId FROM tasks').map(({ notifId }) => notifId);
    await launch();
    await addTask('Call', { time: '18:00' });
    expect(notifIds()).toEqual([...tray.scheduled.keys()]);

    await travelTo('2027-01-06T17:00+01:00');
    await tick('Call');
    expect([tray.pending(), notifIds()]).toEqual([[], [null]]);
    await travelTo('2027-01-06T17:30+01:00');
    await tick('Call');
    expect(pendingTimes()).toEqual(['2027-01-06T17:00:00.000Z']);
  });

  test('a task keeps its clock time in another zone', async () => {
    await launch();
    await addTask('Lunch', { date: '2027-02-10', time: '12:00' });
    quit();
    phone.zone = 'America/Toronto';
    jest.setSystemTime(new Date('2027-02-09T15:00Z'));
    await launch({ url: '/?date=2027-02-10' });
    expect(namesOf('checkbox')).toEqual(['Lunch, 12:00, At time']);
    expect(pendingTimes()).toEqual(['2027-02-10T17:00:00.000Z']);
  });

  test('one that has rung does not ring again after a flight west', async () => {
    await launch();
    await addTask('Lunch', { time: '12:00' });
    await travelTo('2027-01-06T12:05+01:00');
    await tapNotification('Lunch');
    phone.zone = 'America/Toronto';
    await resume();
    expect(tray.pending()).toEqual([]);
  });

  test('a skipped time moves forward, and a repeated one rings at the first', async () => {
    await launch();
    await addTask('Skipped', { date: '2027-03-28', time: '02:30' });
    await addTask('Twice', { date: '2027-10-31', time: '02:30' });
    expect(pendingTimes()).toEqual(['2027-03-28T01:30:00.000Z', '2027-10-31T00:30:00.000Z']);
  });

  test('its words are true when it rings, and follow the language', async () => {
    await launch();
    await addTask('Train', { date: '2027-03-28', time: '09:00', reminder: '1 day before' });
    expect(tray.pending()).toEqual([
      { title: 'Train', body: 'Tomorrow at 09:00', at: '2027-03-27T08:00:00.000Z' },
      { title: 'Train', body: 'Today at 09:00', at: '2027-03-28T07:00:00.000Z' },
    ]);
    await press('Settings');
    await choose('Français');
    expect(tray.pending()[0].body).toBe('Demain à 09:00');
    expect(tray.categories.task.map(({ buttonTitle }) => buttonTitle)).toEqual([
      'C’est fait',
      'Rappeler dans 10 min',
    ]);
  });

  test('with nothing changed, nothing is scheduled or cancelled', async () => {
    await launch();
    await addTask('Call', { time: '18:00' });
    tray.calls = [];
    await resume();
    await addTask('Untimed');
    expect(tray.calls).toEqual([]);
  });

  test('a failing notifier does not fail the save, is reported, and is repaired', async () => {
    await launch();
    tray.isFailing = true;
    await addTask('Call', { time: '18:00' });
    expect(get('checkbox', 'Call')).toBeVisible();
    expect(screen.getByText(/Couldn’t update your reminders/)).toBeVisible();
    expect(logged.take()).toMatch('service is unavailable');

    tray.isFailing = false;
    await resume();
    expect(tray.pending()).toHaveLength(1);
  });

  test('a launch after a force stop sets the alarms again', async () => {
    await launch();
    await addTask('Call', { time: '18:00' });
    tray.forceStop();
    await restart();
    await travelTo('2027-01-06T18:00+01:00');
    expect(tray.rung).toHaveLength(1);
  });
});

describe('the form', () => {
  test('selects "At time" with a time, says when it rings, and keeps its choice through a cleared time', async () => {
    await launch();
    await press('Add task');
    type('Title', 'Call');
    expect(namesOf('radio')).toEqual([
      'No reminder',
      'On the day',
      '1 day before',
      '2 days before',
      '1 week before',
    ]);
    await pick('Time', '10:20');
    expect(get('radio', 'At time')).toBeChecked();
    await choose('10 min before');
    expect(screen.getByText('Rings today at 10:10.')).toBeVisible();
    await press('Clear time');
    expect(get('radio', 'No reminder')).toBeChecked();
    await pick('Time', '12:00');
    expect(get('radio', '10 min before')).toBeChecked();
  });

  test('says that a moment has passed, and saves without ringing', async () => {
    await launch();
    await press('Add task');
    type('Title', 'Call');
    await pick('Time', '10:20');
    await choose('30 min before');
    expect(screen.getByText(/That moment has passed/)).toBeVisible();
    await press('Save');
    expect(get('checkbox', 'Call')).toBeVisible();
    expect(tray.pending()).toEqual([]);
  });
});

describe('a notification that has rung', () => {
  async function ringAt(instant, task) {
    await openDatabase();
    await storeTask('Call', { reminderMin: 0, ...task });
    await launch();
    await travelTo(instant);
  }
  const ringToday = () => ringAt('2027-01-06T11:00+01:00', { time: '11:00' });

  test('opens its day at its row, from a cold start', async () => {
    const scroll = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await ringAt('2027-01-07T09:00+01:00', { date: '2027-01-08', time: '09:00', reminderMin: 1440 });
    quit();
    tray.tap('Call');
    await launch();
    await settle();
    expect(get('button', 'Choose date, Friday, January 8, 2027')).toBeVisible();
    expect(scroll).toHaveBeenCalledWith(expect.objectContaining({ index: 1 }));
  });

  test('opens its day from another screen', async () => {
    await ringToday();
    await press('Quests', 'tab');
    await press('Settings');
    await tapNotification('Call');
    expect(get('checkbox', 'Call')).toBeVisible();
    expect(namesOf('tab', 'Today')).toHaveLength(1);
  });

  test('Done after midnight ticks the task on its own day, once', async () => {
    await ringAt('2027-02-03T23:30+01:00', { date: '2027-02-03', time: '23:30' });
    quit();
    jest.setSystemTime(new Date('2027-02-04T00:05+01:00'));
    const reportAgain = tray.tap('Call', 'Done');
    await launch();
    expect(get('button', 'Wednesday, February 3, 1 of 1 done')).toBeVisible();
    expect(get('button', 'Thursday, February 4, no tasks')).toBeVisible();
    expect(tray.shown.size).toBe(0);

    await tick('Call');
    quit();
    reportAgain();
    await launch();
    expect(get('checkbox', 'Call')).not.toBeChecked();
  });

  test('Snooze rings once more ten minutes on, across a restart', async () => {
    await ringToday();
    const reportAgain = await tapNotification('Call', 'Snooze 10 min');
    const [snoozedUntil] = pendingTimes();
    expect(snoozedUntil).toMatch('2027-01-06T10:10:00');

    await travelTo('2027-01-06T11:05+01:00');
    await act(async () => reportAgain());
    await restart();
    expect(pendingTimes()).toEqual([snoozedUntil]);
    await travelTo('2027-01-06T11:11+01:00');
    expect([tray.rung.length, tray.pending()]).toEqual([2, []]);
  });

  test.each([
    ['ticked', () => tick('Call')],
    ['moved', () => chooseOption('Call', 'Move to another day').then(() => pickValue('2027-01-05'))],
    ['deleted', () => chooseOption('Call', 'Delete')],
    [
      'given another time',
      async () => {
        await chooseOption('Call', 'Edit');
        await pick('Time', '08:00');
        await press('Save');
      },
    ],
  ])('is cleared, and its snooze ends, when the task is %s', async (_what, change) => {
    await ringToday();
    await tapNotification('Call', 'Snooze 10 min');
    await travelTo('2027-01-06T11:11+01:00');
    await tapNotification('Call', 'Snooze 10 min');
    expect(tray.pending()).toHaveLength(1);
    await change();
    expect([tray.pending(), tray.shown.size]).toEqual([[], 0]);
  });

  test('leaves the tray when its task is ticked', async () => {
    await ringToday();
    expect(tray.shown.size).toBe(1);
    await tick('Call');
    expect(tray.shown.size).toBe(0);
  });

  test.each(['Done', 'Snooze 10 min'])('%s copes with a task that is gone', async (button) => {
    await ringToday();
    disk.exec('DELETE FROM tasks');
    await tapNotification('Call', button);
    expect([tray.pending(), tray.shown.size]).toEqual([[], 0]);
  });
});

describe('settings', () => {
  test('show the next reminder, switch a kind off, and send a test', async () => {
    await launch();
    await addTask('Call', { time: '18:00' });
    await press('Settings');
    expect(screen.getByText('Next reminder: Call, today at 18:00')).toBeVisible();
    await press('Send a test reminder');
    await press('Tasks', 'switch');
    expect(screen.getByText('No reminder is due.')).toBeVisible();
    await travelTo('2027-01-06T18:00+01:00');
    expect(tray.rung).toMatchObject([{ title: 'Test reminder' }]);
    expect(Object.keys(tray.channels)).toEqual(
      Platform.OS === 'android' ? ['task', 'event', 'sport', 'app'] : [],
    );
  });

  test('when denied: nothing is tried, the app says why, and a later grant is noticed', async () => {
    tray.permission.state = 'denied';
    await launch();
    await press('Add task');
    type('Title', 'Call');
    await pick('Time', '18:00');
    expect(screen.getByText('Reminders won’t ring')).toBeVisible();
    await press('Save');
    await press('Settings');
    expect(get('switch', 'Tasks')).toBeDisabled();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    expect(tray.calls).toEqual([]);

    tray.permission.state = 'granted';
    await resume();
    expect(get('switch', 'Tasks')).toBeEnabled();
    expect(tray.pending()).toHaveLength(1);
  });

  test('offer the prompt while it can still be shown', async () => {
    tray.permission.state = 'unasked';
    await launch({ url: '/settings' });
    await press('Allow');
    expect(get('switch', 'Tasks')).toBeChecked();
  });
});
