import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { View } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import Button from '../Button';
import Card from '../Card';
import IconButton from '../IconButton';
import Text from '../Text';
import Field from './Field';

/**
 * A form's list of rows, such as links or ingredients, worded by the strings under `scope`.
 * `children(field)` draws one row's fields, where `field('url')` is that row's.
 */
export default function RowsField({ form, name, scope, blankRow, max, children }) {
  const { t } = useLocale();
  const [wasRefused, setWasRefused] = useState(false);
  const { value: rows, onChange, error } = form.field(name);
  const isFull = rows.length >= max;

  function add() {
    setWasRefused(isFull);
    if (!isFull) onChange([...rows, { id: randomUUID(), ...blankRow }]);
  }

  return (
    <Field error={error ?? (wasRefused && isFull && t(`${scope}.full`, { max }))}>
      <View className="gap-3">
        <Text variant="section" level={2}>
          {t(`${scope}.title`)}
        </Text>
        {rows.map((row, index) => (
          <Card key={row.id} className="gap-3 px-4 pb-4 pt-1">
            <View className="-mb-2 -mr-3 flex-row items-center">
              <Text variant="strong" className="flex-1">
                {t(`${scope}.row`, { number: index + 1 })}
              </Text>
              <IconButton
                icon="close"
                tone="muted"
                label={t(`${scope}.remove`, { number: index + 1 })}
                onPress={() => onChange(rows.filter((other) => other !== row))}
              />
            </View>
            {children((key) => form.field(`${name}.${index}.${key}`))}
          </Card>
        ))}
        <Button kind="soft" icon="add" title={t(`${scope}.add`)} onPress={add} />
      </View>
    </Field>
  );
}
