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

  const plain = memoize((key) => i18n.t(key));
  const t = (key, values) => (values ? i18n.t(key, values) : plain(key));
  const format = createFormat({ tag, uses24HourClock, t });

  // The library fills one placeholder after another, and so would expand "%{…}" inside a user's title.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name) =>
      typeof values[name] === 'number' ? format.number(values[name]) : values[name],
    );

  return { language, t, format };
});

export const isLanguage = (value) => Object.keys(LANGUAGE_NAMES).includes(value);
