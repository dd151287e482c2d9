// From launch to "delete all data".
import { AppState } from 'react-native';
import { refreshAccessibility } from '../store/accessibility';
import { announce } from '../store/changes';
import { eraseStorage, isDamage } from '../store/database';
import { NewerDatabaseError } from '../store/migrate';
import { followMinutes, refreshMoment } from '../store/moment';
import { currentLocale, loadPreferences, refreshLocale, storePreferences } from '../store/preferences';
import { dismissToast } from '../store/toasts';
import { forgetSteps } from '../store/undoHistory';
import { switchCalendarSync } from './calendar/sync';
import { attempt } from './failures';
import { readProfile } from './profile';
import { allowReminders, cancelAllReminders } from './reminders/engine';

/** Opens what is stored, and resolves to the profile. */
export async function openStorage() {
  await Promise.all([loadPreferences(), refreshAccessibility()]);
  return readProfile();
}

/** Why `openStorage` failed, as a key under `storage`. */
export function storageProblem(error) {
  if (error instanceof NewerDatabaseError) return 'newer';
  if (isDamage(error)) return 'damaged';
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

/** The prompts come over the app, so one that is never answered blocks nothing. */
export async function askForAccess({ calendarSync }) {
  await attempt(allowReminders(), 'failures.reminders');
  if (calendarSync) await switchCalendarSync(true);
}

export async function finishOnboarding({ wantsCalendar }) {
  await storePreferences({ language: currentLocale().language, onboarded: true });
  await askForAccess({ calendarSync: wantsCalendar });
}

export async function deleteEverything() {
  // An Undo left on screen would bring a task back.
  forgetSteps();
  dismissToast();
  await eraseStorage();
  await cancelAllReminders();
}
