import Screen from '../../src/components/common/Screen';
import OtherFoodForm from '../../src/components/dashboard/OtherFoodForm';
import useLocale from '../../src/hooks/useLocale';

export default function OtherFoodRoute() {
  const { t } = useLocale();
  return (
    <Screen title={t('otherFood.title')}>
      <OtherFoodForm />
    </Screen>
  );
}
