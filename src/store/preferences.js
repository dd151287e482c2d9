// The two values kept outside SQLite, so that even a database failure is explained in the right language.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';
import { LANGUAGE_NAMES, localeFor } from '../i18n';

const isSupported = (language) => Object.keys(LANGUAGE_NAMES).includes(language);

/** The locale for a language, or for the device's own when none has been chosen. */
function deviceLocaleFor(chosen) {
  const locales = getLocales();
  const language = [chosen, ...locales.map((locale) => locale.languageCode), 'en'].find(isSupported);
  const tag = locales.find((locale) => locale.languageCode === language)?.languageTag ?? language;
  return localeFor(language, tag, getCalendars()[0].uses24hourClock);
}

export const usePreferences = create(() => ({ locale: deviceLocaleFor(null), isOnboarded: false }));

export const currentLocale = () => usePreferences.getState().locale;

/** Picks up a change to the phone's region or 24-hour setting. */
export function refreshLocale() {
  usePreferences.setState({ locale: deviceLocaleFor(currentLocale().language) });
}

export async function loadPreferences() {
  const [[, language], [, onboarded]] = await AsyncStorage.multiGet(['language', 'onboarded']);
  usePreferences.setState({ locale: deviceLocaleFor(language), isOnboarded: onboarded === 'true' });
}

export async function chooseLanguage(language) {
  await AsyncStorage.setItem('language', language);
  usePreferences.setState({ locale: deviceLocaleFor(language) });
}

export async function markOnboarded() {
  await chooseLanguage(currentLocale().language);
  await AsyncStorage.setItem('onboarded', 'true');
  usePreferences.setState({ isOnboarded: true });
}

export async function forgetPreferences() {
  await AsyncStorage.multiRemove(['language', 'onboarded']);
  await loadPreferences();
}
