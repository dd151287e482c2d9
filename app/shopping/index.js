import Screen from '../../src/components/common/Screen';
import ShoppingList from '../../src/components/shopping/ShoppingList';
import useLocale from '../../src/hooks/useLocale';

export default function ShoppingRoute() {
  const { t } = useLocale();
  return (
    <Screen title={t('shopping.title')}>
      <ShoppingList />
    </Screen>
  );
}
