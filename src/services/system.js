// Ways out of the app.
import { openSettings, openURL } from 'expo-linking';
import { IS_BROWSER } from '../utils/platform';
import { attempt } from './failures';

/** A browser has no such settings; do not offer this there. */
export const openPhoneSettings = () => attempt(openSettings(), 'failures.general');

async function openInBrowser(url) {
  if (!IS_BROWSER) return openURL(url);
  // On the web, expo-linking would replace the app's own tab.
  const tab = window.open(url, '_blank');
  if (!tab) throw new Error('The browser blocked the new tab');
  tab.opener = null;
}

export const openLink = (url) => attempt(openInBrowser(url), 'failures.link');
