import Screen from '../../src/components/common/Screen';
import Settings from '../../src/components/settings/Settings';
import useLocale from '../../src/hooks/useLocale';
import { usePreferences } from '../../src/store/preferences';

export default function SettingsRoute() {
  const { t } = useLocale();
  // A draft of the data that a restore has replaced must not live on.
  const fileInUse = usePreferences(({ databases }) => databases.live);
  return (
    <Screen title={t('settings.title')}>
      <Settings key={fileInUse} />
    </Screen>
  );
}
