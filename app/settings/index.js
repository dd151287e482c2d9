import Loaded from '../../src/components/common/Loaded';
import Screen from '../../src/components/common/Screen';
import SettingsForm from '../../src/components/settings/SettingsForm';
import useLiveQuery from '../../src/hooks/useLiveQuery';
import useLocale from '../../src/hooks/useLocale';
import { readProfile } from '../../src/services/profile';

export default function SettingsRoute() {
  const { t } = useLocale();
  const result = useLiveQuery(readProfile);
  return (
    <Screen title={t('settings.title')}>
      <Loaded result={result}>{(profile) => <SettingsForm profile={profile} />}</Loaded>
    </Screen>
  );
}
