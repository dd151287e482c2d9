import Screen from '../../src/components/common/Screen';
import Upcoming from '../../src/components/tasks/Upcoming';
import useLocale from '../../src/hooks/useLocale';

export default function UpcomingRoute() {
  const { t } = useLocale();
  return (
    <Screen title={t('tasks.upcoming')}>
      <Upcoming />
    </Screen>
  );
}
