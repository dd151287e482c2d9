// The DeviceCalendar as an in-memory array, for events that do not repeat.
import { instantAt } from '../../src/utils/zones';
import { phone } from './phone';

let events = [];
let lastId = 0;

export const control = {
  reset() {
    events = [];
    control.permission = 'granted';
  },
};
control.reset();

const timesOf = ({ allDay, startsAt, endsAt, startDay, endDay }) => ({
  allDay,
  startsAt,
  endsAt,
  startDay,
  endDay,
});

const overlaps = (event, from, to) =>
  event.allDay
    ? instantAt(event.startDay, '00:00', phone.zone) < to &&
      instantAt(event.endDay, '23:59', phone.zone) > from
    : event.startsAt < to && event.endsAt > from;

const ifGranted = (list) => (control.permission === 'granted' ? list : []);

export const DeviceCalendar = {
  permission: async () => control.permission,
  async requestPermission() {},
  canHold: ({ recurrence }) => recurrence === 'none',
  list: async () => ifGranted([{ id: 'home', title: 'Home', isWritable: true }]),
  events: async (from, to) => ifGranted(events.filter((event) => overlaps(event, from, to))),
  find: async (id) => events.find((event) => event.id === id) ?? null,

  async create(calendarId, event) {
    const id = String(++lastId);
    const fixed = { id, seriesId: id, calendarId, recurrence: 'none', timeZone: null, alarmMinutes: [] };
    events.push({ ...fixed, title: event.title, ...timesOf(event) });
    return id;
  },

  async update(id, { title, schedule }) {
    Object.assign(await DeviceCalendar.find(id), title && { title }, schedule && timesOf(schedule));
  },

  async remove(id) {
    events = events.filter((event) => event.id !== id);
  },
};
