import { agenda } from '../fakes/expoCalendar';
import { disk } from '../fakes/sqlite';
import { choose, launch, namesOf, pick, press, resume, type } from './app';
import { openDatabase, storeEvent } from './records';

export const AT_TWO = { startDate: '2027-01-06T13:00:00.000Z', endDate: '2027-01-06T14:00:00.000Z' };

export const eventNames = () => namesOf('button', /, [A-Z][a-z]+day, (\d|all day)/);

export async function eventsInWeekOf(day) {
  await pick('Choose week', day);
  return eventNames();
}

export async function launchWithEvent(fields, week) {
  await openDatabase();
  await storeEvent('Event', fields);
  await launch({ url: `/calendar?date=${week}` });
}

export async function launchSynced(url = '/calendar') {
  await openDatabase();
  disk.exec('UPDATE profile SET calendarSync = 1');
  await launch({ url });
}

/** Adds "Choir" for today from 11:00 to 12:00, choosing each of `choices`. */
export async function addChoir(...choices) {
  await press('Add event');
  type('Title', 'Choir');
  for (const choice of choices) await choose(choice);
  await press('Save');
}

export async function changeOnPhone(fields) {
  Object.assign(agenda.all()[0], fields);
  await resume();
}
