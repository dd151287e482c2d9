import { usePreferences } from '../store/preferences';

/** `{ t, format, language }` for the chosen language. */
export default function useLocale() {
  return usePreferences((preferences) => preferences.locale);
}
