import AddButton from '../../src/components/common/AddButton';
import Screen from '../../src/components/common/Screen';
import WeightLog from '../../src/components/dashboard/WeightLog';
import useLocale from '../../src/hooks/useLocale';
import { openForm } from '../../src/services/navigation';

export default function WeightLogRoute() {
  const { t } = useLocale();
  return (
    <Screen title={t('weight.history')}>
      <WeightLog />
      <AddButton label={t('weight.log')} onPress={() => openForm('weight')} />
    </Screen>
  );
}
