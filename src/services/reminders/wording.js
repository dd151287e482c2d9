import { currentLocale } from '../../store/preferences';
import { capitalize } from '../../utils/text';
import { clockAt } from '../../utils/zones';

/** The kind of a notification about the app itself. It has no item and no buttons. */
export const APP_KIND = 'app';
export const TEST_ID = 'test';

/** Worded from the day on which it rings, so that "tomorrow" is true when it is read. */
export function withBody({ time, ...reminder }, zone) {
  if (reminder.body) return reminder;
  const { t, format } = currentLocale();
  const day = format.relativeDay(clockAt(reminder.fireAt, zone).day, reminder.day);
  return { ...reminder, body: capitalize(time ? t('days.at', { day, time: format.time(time) }) : day) };
}

/** A notification worded by the strings under `reminders[id]`. */
export function appNotification(id, fireAt) {
  const { t } = currentLocale();
  const [title, body] = ['title', 'body'].map((part) => t(`reminders.${id}.${part}`));
  return { id, kind: APP_KIND, itemId: '', day: '', fireAt, title, body };
}
