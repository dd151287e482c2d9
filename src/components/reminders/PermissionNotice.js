import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { allowReminders } from '../../services/reminders/engine';
import { openPhoneSettings } from '../../services/system';
import { useReminderStatus } from '../../store/reminderStatus';
import { IS_BROWSER } from '../../utils/platform';
import Notice from '../common/Notice';

/** Says that reminders cannot ring, and leads to where that is changed. Nothing when they can. */
export default function PermissionNotice() {
  const { t } = useLocale();
  const permission = useReminderStatus((status) => status.permission);
  const notice = (key, action) => (
    <Notice icon="notifications-off-outline" title={t('reminders.wontRing')} text={t(key)} action={action} />
  );

  if (permission === 'askable') {
    const allow = () => attempt(allowReminders(), 'failures.reminders');
    return notice('reminders.notAsked', { label: t('reminders.allow'), onPress: allow });
  }
  if (permission !== 'denied') return null;
  if (IS_BROWSER) return notice('reminders.deniedInBrowser');
  return notice('reminders.denied', { label: t('common.openSettings'), onPress: openPhoneSettings });
}
