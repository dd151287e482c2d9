import { create } from 'zustand';

/** What the last reminder pass found. `permission` is 'granted', 'askable' or 'denied', once known. */
export const useReminderStatus = create(() => ({ permission: null, next: null }));
