import { router } from 'expo-router';
import useLocale from '../../hooks/useLocale';
import { openPhoneSettings } from '../../services/system';
import { usePhoneCalendar } from '../../store/phoneCalendar';
import Notice from '../common/Notice';

/** Says why the phone's events are missing from the week of `monday`, when they are. */
export default function ConnectionBanner({ monday }) {
  const { t } = useLocale();
  const { status, firstDay, lastDay } = usePhoneCalendar();

  if (status === null) return null;
  if (status === 'connected') {
    const isLoaded = monday >= firstDay && monday <= lastDay;
    return isLoaded ? null : <Notice icon="phone-portrait-outline" text={t('calendar.notLoaded')} />;
  }

  const openSettings = status === 'denied' ? openPhoneSettings : () => router.navigate('/settings');
  return (
    <Notice
      icon="phone-portrait-outline"
      title={t('calendar.notConnected')}
      text={t(`calendar.reasons.${status}`)}
      action={status !== 'unavailable' && { label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
