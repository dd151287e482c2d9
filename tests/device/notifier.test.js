// One contract for the stand-in and for the real adapter over a fake of expo-notifications.
import { Platform } from 'react-native';
import { Notifier as adapter } from '../../src/services/device/notifier';
import { tray } from '../fakes/expoNotifications';
import { control, Notifier as standIn } from '../fakes/memoryNotifier';

const NOTIFIERS = [
  ['the stand-in', standIn, control, () => Object.assign(control, { permission: 'denied' })],
  ['the adapter', adapter, tray, () => Object.assign(tray.permission, { state: 'denied' })],
];

const reminderIn = (ms, fields) => ({
  id: 'task/1',
  kind: 'task',
  itemId: '1',
  day: '2027-01-06',
  title: '<b>100%</b> "sûr"',
  body: 'Today',
  fireAt: Date.now() + ms,
  ...fields,
});

describe.each(NOTIFIERS)('%s', (_name, Notifier, system, deny) => {
  beforeEach(async () => {
    control.reset();
    await Notifier.describeKinds([{ kind: 'task', name: 'Tasks', buttons: [] }]);
  });

  async function wait(ms) {
    jest.advanceTimersByTime(ms);
    await system.ringDue();
  }

  test('lists what it scheduled, with its time and words', async () => {
    const reminder = reminderIn(60_000);
    expect(await Notifier.schedule(reminder)).toBe(reminder.id);
    expect(await Notifier.pending()).toEqual([reminder]);
  });

  test('replaces a reminder with the same id', async () => {
    await Notifier.schedule(reminderIn(60_000));
    await Notifier.schedule(reminderIn(90_000));
    expect(await Notifier.pending()).toEqual([reminderIn(90_000)]);
  });

  test('rings at the time, once, tells its listener, and can dismiss', async () => {
    const reminder = reminderIn(60_000);
    const onRing = jest.fn();
    const stop = Notifier.listen({ onRing, onResponse() {} });
    await Notifier.schedule(reminder);
    await wait(59_999);
    expect(await Notifier.shown()).toEqual([]);
    await wait(1);
    await wait(60_000);
    stop();
    expect(onRing).toHaveBeenCalledTimes(1);
    expect([await Notifier.pending(), await Notifier.shown()]).toEqual([[], [reminder]]);
    await Notifier.dismiss(reminder.id);
    expect(await Notifier.shown()).toEqual([]);
  });

  test('rings a reminder that is less than a second ahead', async () => {
    await Notifier.schedule(reminderIn(200));
    await wait(2000);
    expect(system.rung).toHaveLength(1);
  });

  test('cancels one, or all with those already shown', async () => {
    for (const id of 'abc') await Notifier.schedule(reminderIn(id === 'c' ? 90_000 : 60_000, { id }));
    await Notifier.cancel('a');
    await Notifier.cancel('unknown');
    await wait(60_000);
    expect(await Notifier.shown()).toMatchObject([{ id: 'b' }]);
    await Notifier.cancelAll();
    expect([await Notifier.pending(), await Notifier.shown()]).toEqual([[], []]);
  });

  test('returns null for a time that has passed, and when permission is denied', async () => {
    expect(await Notifier.schedule(reminderIn(0))).toBeNull();
    deny();
    expect(await Notifier.permission()).toBe('denied');
    expect(await Notifier.schedule(reminderIn(60_000))).toBeNull();
    expect(await Notifier.pending()).toEqual([]);
  });
});

test('the adapter names the kinds whose channel is off, which only Android has', async () => {
  const kinds = ['task', 'event'].map((kind) => ({ kind, name: kind, buttons: [] }));
  await adapter.describeKinds(kinds);
  tray.mute('event');
  await adapter.describeKinds(kinds);
  expect(await adapter.mutedKinds()).toEqual(Platform.OS === 'android' ? ['event'] : []);
});
