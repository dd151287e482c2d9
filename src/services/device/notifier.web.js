// The Notifier in a browser: timers that last as long as the page, and notifications without buttons.
import { readNow } from '../../utils/clock';
import { MINUTE_MS } from '../../utils/days';
import { LATE_DELIVERY_MS } from '../../utils/rules/reminders';

const PERMISSIONS = { granted: 'granted', default: 'askable' };

const waiting = new Map();
const showing = new Map();
let listener = null;

// Safari on an iPhone has no Notification at all.
const permission = async () => PERMISSIONS[window.Notification?.permission] ?? 'denied';

function show(reminder) {
  const notification = new Notification(reminder.title, { body: reminder.body, tag: reminder.id });
  notification.onclose = () => showing.delete(reminder.id);
  notification.onclick = () => {
    window.focus();
    listener?.onResponse('open', reminder);
  };
  showing.set(reminder.id, { reminder, notification });
}

function wait(reminder) {
  const remaining = reminder.fireAt - readNow();
  if (remaining > 0) {
    // A timer stops while the computer sleeps, so the clock is read again each minute.
    const timer = setTimeout(() => wait(reminder), Math.min(remaining, MINUTE_MS));
    waiting.set(reminder.id, { reminder, timer });
    return;
  }
  waiting.delete(reminder.id);
  if (-remaining < LATE_DELIVERY_MS) show(reminder);
  listener?.onRing();
}

async function cancel(id) {
  clearTimeout(waiting.get(id)?.timer);
  waiting.delete(id);
}

async function dismiss(id) {
  showing.get(id)?.notification.close();
  showing.delete(id);
}

const remindersIn = (entries) => Array.from(entries.values(), ({ reminder }) => reminder);

export const Notifier = {
  permission,
  cancel,
  dismiss,
  pending: async () => remindersIn(waiting),
  shown: async () => remindersIn(showing),
  requestPermission: () => Notification.requestPermission(),

  async schedule(reminder) {
    if ((await permission()) !== 'granted' || reminder.fireAt <= readNow()) return null;
    await cancel(reminder.id);
    wait(reminder);
    return reminder.id;
  },

  async cancelAll() {
    await Promise.all([...Array.from(waiting.keys(), cancel), ...Array.from(showing.keys(), dismiss)]);
  },

  // A page has no channels, buttons or system alarms.
  mutedKinds: async () => [],
  async describeKinds() {},
  async rearm() {},

  listen(handlers) {
    listener = handlers;
    return () => {
      listener = null;
    };
  },
};
