import { launch, namesOf, resume, travelTo } from './app';
import { openDatabase, storeTask } from './records';

export const titles = () => namesOf('checkbox').map((name) => name.split(',')[0]);

export const chosenDate = () => namesOf('button', 'Choose date')[0].replace('Choose date, ', '');

/** Each task is a title, or [title, fields]. */
export async function launchWith(tasks, options) {
  await openDatabase();
  for (const task of tasks) await storeTask(...[task].flat());
  await launch(options);
}

/** Brings the app back to the foreground at 10:00 on another day of the winter. */
export async function returnOn(day) {
  await travelTo(`${day}T10:00+01:00`);
  await resume();
}
