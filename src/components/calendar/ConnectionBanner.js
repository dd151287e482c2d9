import { router } from 'expo-router';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { openPhoneSettings } from '../../services/system';
import { usePhoneCalendar } from '../../store/phoneCalendar';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Text from '../common/Text';

const FAULTS = { denied: openPhoneSettings, failed: () => router.navigate('/settings') };

function SlimLine({ text }) {
  return (
    <View className="flex-row items-center justify-center gap-1">
      <Icon name="phone-portrait-outline" size={12} tone="muted" />
      <Text variant="note" tone="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** Says that the phone's events are missing from the week of `monday`, when they are. Only a fault gets a banner. */
export default function ConnectionBanner({ monday }) {
  const { t } = useLocale();
  const { status, firstDay, lastDay } = usePhoneCalendar();

  if (status === null) return null;
  if (status === 'connected') {
    return monday >= firstDay && monday <= lastDay ? null : <SlimLine text={t('calendar.notLoaded')} />;
  }
  if (!FAULTS[status]) return <SlimLine text={t('calendar.notConnected')} />;
  return (
    <Notice
      icon="phone-portrait-outline"
      title={t('calendar.notConnected')}
      text={t(`calendar.reasons.${status}`)}
      action={{ label: t('common.openSettings'), onPress: FAULTS[status] }}
    />
  );
}
