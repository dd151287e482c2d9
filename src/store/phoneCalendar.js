// The last reading of the phone's calendar. It is kept in memory only: the phone stays its one home.
import { create } from 'zustand';

/** `status` is 'connected', or why not: 'off', 'denied', 'failed' or 'unavailable'. It is null before a reading. */
export const noReading = (status) => ({ status, calendars: [], events: [], firstDay: null, lastDay: null });

export const usePhoneCalendar = create(() => noReading(null));
