// The Notifier as an in-memory list. Move Jest's clock, then `control.ringDue()`.
const waiting = new Map();
const showing = new Map();
let listener = null;

export const control = {
  reset() {
    waiting.clear();
    showing.clear();
    Object.assign(control, { permission: 'granted', rung: [], calls: [], shouldFail: () => false });
  },

  async ringDue() {
    for (const reminder of waiting.values()) {
      if (reminder.fireAt > Date.now()) continue;
      waiting.delete(reminder.id);
      showing.set(reminder.id, reminder);
      control.rung.push(reminder);
      listener?.onRing();
    }
  },

  swipeAllAway: () => showing.clear(),
};
control.reset();

function call(name) {
  if (control.shouldFail(name)) throw new Error(`${name} failed`);
  control.calls.push(name);
}

export const Notifier = {
  permission: async () => control.permission,
  pending: async () => [...waiting.values()],
  shown: async () => [...showing.values()],
  dismiss: async (id) => void showing.delete(id),
  mutedKinds: async () => [],
  async requestPermission() {},
  async describeKinds() {},
  async rearm() {},

  async schedule(reminder) {
    call('schedule');
    if (control.permission !== 'granted' || reminder.fireAt <= Date.now()) return null;
    waiting.set(reminder.id, reminder);
    return reminder.id;
  },

  async cancel(id) {
    call('cancel');
    waiting.delete(id);
  },

  async cancelAll() {
    waiting.clear();
    showing.clear();
  },

  listen(handlers) {
    listener = handlers;
    return () => {
      listener = null;
    };
  },
};
