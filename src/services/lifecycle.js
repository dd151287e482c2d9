// From launch to "delete all data".
import { AppState } from 'react-native';
import { refreshAccessibility } from '../store/accessibility';
import { announce } from '../store/changes';
import { emptyDatabase, openDatabase, scrubDatabase } from '../store/database';
import { NewerDatabaseError } from '../store/migrate';
import { followMinutes, refreshMoment } from '../store/moment';
import { forgetPreferences, loadPreferences, markOnboarded, refreshLocale } from '../store/preferences';
import { forgetSteps } from '../store/undoHistory';
import { switchCalendarSync } from './calendar/sync';
import { attempt } from './failures';
import { readProfile } from './profile';
import { allowReminders, cancelAllReminders } from './reminders/engine';

/** Opens what is stored, and resolves to the profile. */
export async function openStorage() {
  await Promise.all([loadPreferences(), refreshAccessibility(), openDatabase()]);
  return readProfile();
}

/** Why `openStorage` failed, as a key under `storage`. */
export function storageProblem(error) {
  if (error instanceof NewerDatabaseError) return 'newer';
  return /NoModificationAllowedError|Access Handle/.test(error.message) ? 'otherTab' : 'unreadable';
}

/** Follows the clock and the phone's settings, until the returned function is called. */
export function followDevice() {
  const stopMinutes = followMinutes();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    refreshMoment();
    refreshLocale();
    attempt(refreshAccessibility(), 'failures.general');
    announce(['foreground']);
  });
  return () => {
    stopMinutes();
    subscription.remove();
  };
}

export async function finishOnboarding({ wantsCalendar }) {
  await markOnboarded();
  // The prompts come over Today, so one that is never answered blocks nothing.
  await attempt(allowReminders(), 'failures.reminders');
  if (wantsCalendar) await switchCalendarSync(true);
}

export async function deleteEverything() {
  await emptyDatabase();
  // An Undo left on screen would bring a task back.
  forgetSteps();
  await cancelAllReminders();
  await attempt(scrubDatabase(), 'failures.scrub');
  await forgetPreferences();
}
