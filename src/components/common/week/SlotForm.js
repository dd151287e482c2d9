import { useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { openForm } from '../../../services/navigation';
import { closeSheet } from '../../../store/overlays';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Field from '../form/Field';
import Icon from '../Icon';
import { useKeyboardState } from '../keyboard';
import Loaded from '../Loaded';
import Notice from '../Notice';
import SearchField from '../SearchField';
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
 * The sheet of a `SlotGrid` cell: the field `choiceName`, chosen from a `catalogue`, any others, Save and Clear.
 * `CatalogueList` describes a catalogue.
 */
export default function SlotForm({ form, choiceName, catalogue, plan, onClear, onReopen, children }) {
  const { t } = useLocale();
  const choice = form.field(choiceName);
  const [filter, setFilter] = useState({ search: '', firstId: choice.value });
  const result = usePagedQuery(catalogue.query, filter);
  const { scope } = catalogue;

  // Above a keyboard there is room for the list and either the search or the rest, not both.
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  const [hasSearchFocus, setHasSearchFocus] = useState(false);

  function create() {
    closeSheet();
    openForm(catalogue.route, {}, (id) => onReopen({ ...form.draft, [choiceName]: id }));
  }

  function choose(id) {
    Keyboard.dismiss();
    choice.onChange(id);
  }

  function renderForm({ rows, search }) {
    const createLabel = t(`${scope}.addFirst`);
    if (rows.length === 0 && search === '') {
      return (
        <EmptyState
          icon={catalogue.icon}
          text={t(`${scope}.empty`)}
          action={{ label: createLabel, onPress: create }}
        />
      );
    }
    return (
      <>
        {(rows.length >= SEARCH_FROM || search !== '') && (!isKeyboardUp || hasSearchFocus) && (
          <SearchField
            value={filter.search}
            onChange={(typed) => setFilter({ search: typed, firstId: typed === '' ? choice.value : null })}
            onFocus={() => setHasSearchFocus(true)}
            onBlur={() => setHasSearchFocus(false)}
          />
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
                onPress={() => choose(item.id)}
              />
            )}
            ListEmptyComponent={<Text tone="muted">{t('common.noMatch')}</Text>}
            ListFooterComponent={
              <Button kind="text" icon="add" title={createLabel} onPress={create} className="self-start" />
            }
            onEndReached={result.loadMore}
            keyboardShouldPersistTaps="handled"
            className="max-h-72"
          />
        </Field>
        {!(isKeyboardUp && hasSearchFocus) && (
          <>
            {children}
            <View className="flex-row gap-2">
              {plan && !plan.isHistory && (
                <Button kind="outline" title={t('common.clear')} onPress={onClear} className="grow" />
              )}
              <Button title={t('common.save')} onPress={() => form.submit(closeSheet)} className="grow" />
            </View>
          </>
        )}
      </>
    );
  }

  return (
    <>
      {Boolean(plan?.isHistory) && !isKeyboardUp && (
        <Notice
          icon="time-outline"
          text={t('slots.history', { name: plan.name })}
          action={{ label: t('common.clear'), onPress: onClear }}
        />
      )}
      <Loaded result={result}>{renderForm}</Loaded>
    </>
  );
}
