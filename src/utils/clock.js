// The only file that reads the time and the device's zone.
import { getCalendars } from 'expo-localization';
import { isZone } from './zones';

export const readNow = () => Date.now();

// Hermes keeps the zone it started in, so the system is asked each time.
export function readZone() {
  const { timeZone } = getCalendars()[0];
  // On iOS, Hermes has refused zone aliases that the system reports, such as Asia/Kolkata.
  return isZone(timeZone) ? timeZone : new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
