import { useState } from 'react';
import { FlatList, View } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { openForm } from '../../../services/navigation';
import { closeSheet } from '../../../store/overlays';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Field from '../form/Field';
import TextField from '../form/TextField';
import Icon from '../Icon';
import Loaded from '../Loaded';
import Text from '../Text';
import Touchable from '../Touchable';

const SEARCH_FROM = 8;

function Choice({ name, detail, isChosen, onPress }) {
  return (
    <Touchable
      role="radio"
      label={`${name}, ${detail}`}
      aria-checked={isChosen}
      onPress={onPress}
      className={`min-h-13 flex-row items-center gap-3 rounded-field px-3 py-1 ${isChosen ? 'bg-accent-tint' : ''}`}
    >
      <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} tone={isChosen ? 'accent' : 'muted'} />
      <View className="flex-1">
        <Text variant="item">{name}</Text>
        <Text variant="note" tone="muted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * The sheet of a `SlotGrid` cell: one choice from a `catalogue`, any other fields, Save and Clear.
 * `CatalogueList` describes a catalogue.
 */
export default function SlotForm({ form, choice, catalogue, onClear, children }) {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const result = usePagedQuery(catalogue.query, typed);
  const { scope } = catalogue;

  function createFirst() {
    closeSheet();
    openForm(catalogue.route);
  }

  function renderForm({ rows, search }) {
    if (rows.length === 0 && search === '') {
      const action = { label: t(`${scope}.addFirst`), onPress: createFirst };
      return <EmptyState icon={catalogue.icon} text={t(`${scope}.empty`)} action={action} />;
    }
    return (
      <>
        {(rows.length >= SEARCH_FROM || search !== '') && (
          <TextField label={t('common.search')} value={typed} onChange={setTyped} />
        )}
        <Field error={choice.error} focusRequest={choice.focusRequest} className="shrink">
          <FlatList
            role="radiogroup"
            aria-label={t(`${scope}.title`)}
            data={rows}
            renderItem={({ item }) => (
              <Choice
                name={item.name}
                detail={catalogue.detailOf(item, t)}
                isChosen={item.id === choice.value}
                onPress={() => choice.onChange(item.id)}
              />
            )}
            ListEmptyComponent={<Text tone="muted">{t('common.noMatch')}</Text>}
            onEndReached={result.loadMore}
            keyboardShouldPersistTaps="handled"
            className="max-h-72"
          />
        </Field>
        {children}
        <View className="flex-row gap-2">
          {onClear && <Button kind="outline" title={t('common.clear')} onPress={onClear} className="grow" />}
          <Button title={t('common.save')} onPress={() => form.submit(closeSheet)} className="grow" />
        </View>
      </>
    );
  }

  return <Loaded result={result}>{renderForm}</Loaded>;
}
