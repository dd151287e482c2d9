import { useState } from 'react';
import { View } from 'react-native';
import useLocale from '../../../hooks/useLocale';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { attempt } from '../../../services/failures';
import { openForm } from '../../../services/navigation';
import AddButton from '../AddButton';
import confirmDelete from '../confirmDelete';
import EmptyState from '../EmptyState';
import TextField from '../form/TextField';
import List from '../List';
import Loaded from '../Loaded';
import RecordRow from '../RecordRow';
import Screen from '../Screen';

/**
 * The screen that lists recipes or workouts. A `catalogue` is
 * { route, scope, icon, query, detailOf, countUses, remove }, worded by the strings under `scope`.
 */
export default function CatalogueList({ catalogue, isSearchable = false }) {
  const { t } = useLocale();
  const [typed, setTyped] = useState('');
  const result = usePagedQuery(catalogue.query, typed);
  const { route, scope } = catalogue;
  const add = () => openForm(route);

  async function askToDelete({ id, name }) {
    const count = await catalogue.countUses(id);
    const message = count > 0 ? t(`${scope}.inUse`, { count }) : undefined;
    await confirmDelete({ name, message, onDelete: () => catalogue.remove(id) });
  }

  const renderRow = ({ item }) => (
    <RecordRow
      name={item.name}
      detail={catalogue.detailOf(item, t)}
      onOpen={() => openForm(route, { id: item.id })}
      onDelete={() => attempt(askToDelete(item), 'failures.read')}
    />
  );
  const nothingYet = (
    <EmptyState
      icon={catalogue.icon}
      text={t(`${scope}.empty`)}
      action={{ label: t(`${scope}.addFirst`), onPress: add }}
    />
  );
  const noMatch = <EmptyState icon="search-outline" text={t('common.noMatch')} />;

  return (
    <Screen title={t(`${scope}.title`)}>
      {isSearchable && (
        <View className="px-4 pb-3">
          <TextField label={t('common.search')} value={typed} onChange={setTyped} />
        </View>
      )}
      <Loaded result={result}>
        {({ rows, search }) => (
          <List
            data={rows}
            renderItem={renderRow}
            onEndReached={result.loadMore}
            empty={search === '' ? nothingYet : noMatch}
          />
        )}
      </Loaded>
      <AddButton label={t(`${scope}.add`)} onPress={add} />
    </Screen>
  );
}
