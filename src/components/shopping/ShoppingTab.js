import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import List from '../common/List';

/** Either tab of the shopping list: `children` on top, the rows, and "Clear ticked". */
export default function ShoppingTab({ list, emptyText, onClear, children, ...props }) {
  const { t } = useLocale();
  return (
    <>
      <View className="px-4 pb-3">{children}</View>
      <List
        empty={list.isAllBought ? null : <EmptyState icon="cart-outline" text={emptyText} />}
        ListFooterComponent={
          list.isAllBought ? (
            <EmptyState icon="checkmark-done-outline" text={t('shopping.allBought')} />
          ) : null
        }
        {...props}
      />
      <Button
        kind="outline"
        title={t('shopping.clearTicked')}
        disabled={!list.hasTicked}
        onPress={() => attempt(onClear())}
        className="mx-4 my-3"
      />
    </>
  );
}
