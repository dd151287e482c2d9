// What the last reminder pass found:
//   permission     'granted', 'askable' or 'denied', once known
//   obstacles      for each kind of reminder, why none can ring, or null
//   blockedKinds   the kinds that have an obstacle and a reminder waiting behind it
//   rungIds        the reminders that have rung lately, and so will not again
//   next           the nearest reminder that the phone holds
import { create } from 'zustand';
import { keepUnchanged } from '../utils/keepUnchanged';

export const useReminderStatus = create(() => ({
  permission: null,
  obstacles: {},
  blockedKinds: [],
  rungIds: [],
  next: null,
}));

export const publishReminderStatus = (found) =>
  useReminderStatus.setState((status) => keepUnchanged(status, { ...status, ...found }));
