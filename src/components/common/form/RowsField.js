import { randomUUID } from 'expo-crypto';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { fieldProps } from '../../../hooks/useForm';
import useLocale from '../../../hooks/useLocale';
import { awaitReplacement } from '../../../store/arrival';
import Button from '../Button';
import IconButton from '../IconButton';
import Text from '../Text';
import Field, { inputFrame } from './Field';
import Input from './Input';

/** Enter goes to the next field, and from the last to the next row, which `onAppend` makes if there is none. */
const Row = memo(function Row({ layout, wiring, row, index, isActive, onActivate, onAppend }) {
  const { t } = useLocale();
  const { name, scope, columns, Suffix, Extra } = layout;
  const pathOf = (column, rowIndex = index) => `${name}.${rowIndex}.${column.name}`;
  const fields = columns.map((column) => fieldProps(wiring, pathOf(column), row[column.name]));
  const atFault = fields.find(({ error }) => error);

  function goOnFrom(place) {
    if (place + 1 < columns.length) wiring.focus(pathOf(columns[place + 1]));
    else if (onAppend) onAppend();
    else wiring.focus(pathOf(columns[0], index + 1));
  }

  function remove() {
    awaitReplacement();
    wiring.focus(null);
    wiring.change({ [name]: (rows) => rows.filter(({ id }) => id !== row.id) });
  }

  return (
    <Field error={atFault?.error} focusRequest={atFault?.focusRequest}>
      <View className="flex-row items-center gap-1.5">
        {columns.map(({ name: key, className, ...input }, place) => (
          <View key={key} className={className}>
            <Input
              label={t(`${scope}.${key}`)}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => goOnFrom(place)}
              onFocus={() => onActivate(row.id)}
              className={inputFrame(fields[place].error, true)}
              {...input}
              {...fields[place]}
            />
          </View>
        ))}
        {Suffix && <Suffix row={row} onPress={() => onActivate(row.id)} />}
        <IconButton
          icon="close"
          tone="muted"
          label={t(`${scope}.remove`, { number: index + 1 })}
          onPress={remove}
          className="-ml-1.5 -mr-3"
        />
      </View>
      {isActive && Extra && (
        <Extra row={row} onChange={(next) => wiring.change({ [`${name}.${index}`]: next })} />
      )}
    </Field>
  );
});

function ColumnTitles({ layout: { scope, columns, Suffix } }) {
  const { t } = useLocale();
  return (
    <View aria-hidden className={`flex-row gap-1.5 ${Suffix ? 'pr-20.5' : 'pr-8'}`}>
      {columns.map(({ name, className }) => (
        <Text key={name} variant="label" tone="muted" numberOfLines={1} className={className}>
          {t(`${scope}.short.${name}`, { defaultValue: t(`${scope}.${name}`) })}
        </Text>
      ))}
    </View>
  );
}

/**
 * A form's list of one-line rows, such as links or ingredients. Its `layout` has:
 *   name, scope      the list's field in the draft, and where its strings are
 *   blankRow, max    a new row, and how many there can be
 *   columns          [{ name, className, ...the props of its input }]
 *   Suffix, Extra    optional: what ends each row, and what goes under the one being filled in
 */
export default function RowsField({ form, layout }) {
  const { t } = useLocale();
  const { name, scope, columns, blankRow, max } = layout;
  const { value: rows, onChange, error } = form.field(name);
  const [wasRefused, setWasRefused] = useState(false);
  const [activeId, setActiveId] = useState(rows.length === 1 ? rows[0].id : null);
  const isFull = rows.length >= max;

  function append() {
    setWasRefused(isFull);
    if (isFull) return;
    const id = randomUUID();
    onChange([...rows, { id, ...blankRow }]);
    setActiveId(id);
    form.wiring.focus(`${name}.${rows.length}.${columns[0].name}`);
  }

  return (
    <Field error={error ?? (wasRefused && isFull && t(`${scope}.full`, { max }))}>
      <Text variant="section" level={2}>
        {t(`${scope}.title`)}
      </Text>
      {rows.length > 0 && <ColumnTitles layout={layout} />}
      {rows.map((row, index) => (
        <Row
          key={row.id}
          layout={layout}
          wiring={form.wiring}
          row={row}
          index={index}
          isActive={row.id === activeId}
          onActivate={setActiveId}
          onAppend={index === rows.length - 1 ? append : undefined}
        />
      ))}
      <Button kind="soft" icon="add" title={t(`${scope}.add`)} onPress={append} className="mt-1" />
    </Field>
  );
}
