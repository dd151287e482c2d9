import { memo } from 'react';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { deleteExtra, toggleItem } from '../../services/shopping';
import { quantityDigits } from '../../utils/rules/shopping';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

function ShoppingRow({ item }) {
  const { t, format } = useLocale();
  const { id, name, quantity, unit } = item;
  const amount = [quantity && format.number(quantity, quantityDigits(quantity)), unit && t(`units.${unit}`)]
    .filter(Boolean)
    .join(' ');

  return (
    <Card className="flex-row items-center pr-1">
      <CheckRow
        title={name}
        label={amount ? `${name}, ${amount}` : name}
        isChecked={item.checked}
        onPress={() => attempt(toggleItem(id))}
        trailing={
          <Text variant="strong" tone="muted">
            {amount}
          </Text>
        }
        className="flex-1 pl-4 pr-3"
      />
      {item.source === 'extra' && (
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('common.deleteNamed', { name })}
          onPress={() => attempt(deleteExtra(id))}
        />
      )}
    </Card>
  );
}

export default memo(ShoppingRow);
