import { openForm } from '../../services/navigation';
import { openSheet } from '../../store/overlays';
import { currentLocale } from '../../store/preferences';
import { occurrenceId } from '../../utils/rules/occurrences';
import PhoneEventDetails from './PhoneEventDetails';

export const titleOf = (event, t) => event.title.trim() || t('calendar.untitled');

/** Opens an occurrence of one of the app's events in its form, and another app's as read-only details. */
export function openEvent(occurrence, onSaved) {
  const { eventId, day } = occurrence;
  if (eventId) openForm('event', { id: occurrenceId(eventId, day) }, onSaved);
  else openSheet(titleOf(occurrence, currentLocale().t), <PhoneEventDetails occurrence={occurrence} />);
}
