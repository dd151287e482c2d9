import { router } from 'expo-router';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { allowReminders } from '../../services/reminders/engine';
import { openPhoneSettings } from '../../services/system';
import { IS_BROWSER } from '../../utils/platform';
import Notice from '../common/Notice';

const REMEDIES = {
  askable: ['reminders.allow', () => attempt(allowReminders(), 'failures.reminders')],
  denied: ['common.openSettings', openPhoneSettings],
  muted: ['common.openSettings', openPhoneSettings],
  switchedOff: ['common.openSettings', () => router.navigate('/settings')],
};

/** Says why reminders cannot ring, and leads to where that is changed. Nothing without an `obstacle`. */
export default function ObstacleNotice({ obstacle }) {
  const { t } = useLocale();
  if (!obstacle) return null;

  const cause = IS_BROWSER && obstacle === 'denied' ? 'deniedInBrowser' : obstacle;
  const [labelKey, onPress] = REMEDIES[cause] ?? [];
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('reminders.wontRing')}
      text={t(`reminders.obstacles.${cause}`)}
      action={onPress && { label: t(labelKey), onPress }}
    />
  );
}
