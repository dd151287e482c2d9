// The only file that reads the time and the device's zone.
import { getCalendars } from 'expo-localization';

export const readNow = () => Date.now();

// Hermes keeps the zone it started in, so the system is asked each time.
export const readZone = () => getCalendars()[0].timeZone;
