// Each feature that has reminders is a source:
//   kind, table   what its reminders are called, and where their `notifId` is stored
//   topics        the writes that can change them
//   setting       the profile's switch for them
//   candidates    (db, { now, zone, today, profile, pending, rungIds }) => its nearest reminders, and possibly more,
//                 each { id, itemId, title, day, time, fireAt } or one of `pending`, to keep as it is
//   isCurrent     (db, reminder) => whether one that has rung still holds
//   buttons       action => (db, reminder, moment) => the write that the button makes
import { eventReminders } from './eventReminders';
import { sportReminders } from './sportReminders';
import { taskReminders } from './taskReminders';

export const SOURCES = [taskReminders, eventReminders, sportReminders];

export const sourceOf = (kind) => SOURCES.find((source) => source.kind === kind);
