import { I18n } from 'i18n-js';
import { memoize } from '../utils/memoize';
import { createFormat } from './format';
import en from './locales/en';
import fr from './locales/fr';

export const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };

/** Strings and formats for a language, written as the regional `tag` writes them. */
export const localeFor = memoize((language, tag, uses24HourClock) => {
  const i18n = new I18n({ en, fr }, { locale: language });
  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);

  // The library fills one placeholder after another, and so would expand "%{…}" inside a user's title.
  i18n.interpolate = (_, message) => message;
  const messageOf = memoize((key, count) => i18n.t(key, { count }));

  const write = (value) => (typeof value === 'number' ? format.number(value) : value);
  const t = (key, values) =>
    values
      ? messageOf(key, values.count).replace(/%\{(\w+)\}/g, (_, name) => write(values[name]))
      : messageOf(key);
  const format = createFormat({ tag, uses24HourClock, t });

  return { language, t, format };
});

export const isLanguage = (value) => Object.keys(LANGUAGE_NAMES).includes(value);
