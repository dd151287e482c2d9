// What is kept outside SQLite, because it is needed when the database will not open or belongs to the device.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';
import { isLanguage, localeFor } from '../i18n';
import { pick } from '../utils/records';

const DEFAULTS = {
  language: null,
  onboarded: false,
  // The file in use, and the one that it replaced: { name, language, canReturn, wasRestored }.
  databases: { live: 'planner.db', kept: null },
  // The phone whose calendar was read last.
  phoneName: null,
  // `copies` are the automatic ones in `folder`, oldest first: [{ uri, day, rowCount }].
  backups: { lastAt: null, folder: null, copies: [], firstUseDay: null, wasSuggested: false },
};

const encode = (key, value) => (key === 'language' ? value : JSON.stringify(value));
const decode = (key, text) => (key === 'language' ? text : JSON.parse(text));

/** The locale for a language, or for the device's own when none has been chosen. */
function deviceLocaleFor(chosen) {
  const locales = getLocales();
  const language = [chosen, ...locales.map((locale) => locale.languageCode), 'en'].find(isLanguage);
  const tag = locales.find((locale) => locale.languageCode === language)?.languageTag ?? language;
  return localeFor(language, tag, getCalendars()[0].uses24hourClock);
}

export const usePreferences = create(() => ({ ...DEFAULTS, locale: deviceLocaleFor(null) }));

export const currentLocale = () => usePreferences.getState().locale;

const show = (values) =>
  usePreferences.setState((before) => ({
    ...values,
    locale: deviceLocaleFor({ ...before, ...values }.language),
  }));

/** Picks up a change to the phone's region or 24-hour setting. */
export const refreshLocale = () => show({});

export async function loadPreferences() {
  const stored = await AsyncStorage.multiGet(Object.keys(DEFAULTS));
  show(Object.fromEntries(stored.map(([key, text]) => [key, decode(key, text) ?? DEFAULTS[key]])));
}

const store = async (values) =>
  AsyncStorage.multiSet(Object.entries(values).map(([key, value]) => [key, encode(key, value)]));

/** Stores any number of preferences in one step. */
export async function storePreferences(values) {
  try {
    await store(values);
  } catch (error) {
    // iOS keeps in memory what it failed to write, and would write it out with the next value.
    const before = { ...usePreferences.getState(), language: currentLocale().language };
    await store(pick(before, Object.keys(values)));
    throw error;
  }
  show(values);
}

export const rememberOfBackups = (values) =>
  storePreferences({ backups: { ...usePreferences.getState().backups, ...values } });

export async function forgetPreferences() {
  await AsyncStorage.multiRemove(Object.keys(DEFAULTS));
  show(DEFAULTS);
}
