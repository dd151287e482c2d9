import Screen from '../../src/components/common/Screen';
import Leftovers from '../../src/components/tasks/Leftovers';
import useLocale from '../../src/hooks/useLocale';

export default function ReviewRoute() {
  const { t } = useLocale();
  return (
    <Screen title={t('tasks.reviewTitle')}>
      <Leftovers />
    </Screen>
  );
}
