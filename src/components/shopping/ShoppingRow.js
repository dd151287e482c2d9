import { memo } from 'react';
import { View } from 'react-native';
import useLocale from '../../hooks/useLocale';
import { quantityDigits, toBuy, UNITS } from '../../utils/rules/shopping';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

/** What to buy and, where pieces were rounded up, what is needed exactly. */
function amountsOf(item, { t, format }) {
  const { quantity, unit, isMore } = item;
  if (quantity === null) return [];
  const number = format.number(toBuy(item), quantityDigits(quantity));
  const amount = `${number} ${UNITS.includes(unit) ? t(`units.${unit}`) : unit}`.trim();
  const exact = format.number(quantity, 2);
  return [
    isMore ? t('shopping.more', { amount }) : amount,
    unit === 'pcs' && exact !== number && t('shopping.exactly', { exact }),
  ].filter(Boolean);
}

function ShoppingRow({ item, onToggle, onDelete }) {
  const locale = useLocale();
  const { name } = item;
  const amounts = amountsOf(item, locale);

  return (
    <Card className="flex-row items-center pr-1">
      <CheckRow
        title={name}
        label={[name, ...amounts].join(', ')}
        isChecked={item.checked}
        onPress={() => onToggle(item)}
        trailing={
          <View className="max-w-32 items-end">
            {amounts.map((text, index) => (
              <Text key={text} variant={index === 0 ? 'strong' : 'note'} tone="muted" className="text-right">
                {text}
              </Text>
            ))}
          </View>
        }
        className="flex-1 pl-4 pr-3"
      />
      {onDelete && (
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={locale.t('common.deleteNamed', { name })}
          onPress={() => onDelete(item)}
        />
      )}
    </Card>
  );
}

export default memo(ShoppingRow);
