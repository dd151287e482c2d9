// The phone's own settings, in the place of expo-localization.
const DEFAULTS = { zone: 'Europe/Paris', languageTag: 'en-US', uses24hourClock: true };

export const phone = { ...DEFAULTS, reset: () => Object.assign(phone, DEFAULTS) };

export const getCalendars = () => [{ timeZone: phone.zone, uses24hourClock: phone.uses24hourClock }];

export const getLocales = () => [
  { languageTag: phone.languageTag, languageCode: phone.languageTag.split('-')[0] },
];
