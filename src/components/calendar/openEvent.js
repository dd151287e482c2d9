import { openForm } from '../../services/navigation';
import { openSheet } from '../../store/overlays';
import { currentLocale } from '../../store/preferences';
import PhoneEventDetails from './PhoneEventDetails';

export const titleOf = (event, t) => event.title || t('calendar.untitled');

/** Opens one of the app's events in its form, and another app's as read-only details. */
export function openEvent(occurrence) {
  if (occurrence.eventId) openForm('event', { id: occurrence.eventId });
  else openSheet(titleOf(occurrence, currentLocale().t), <PhoneEventDetails occurrence={occurrence} />);
}
