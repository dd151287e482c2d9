import { memo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import useLocale from '../../../hooks/useLocale';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { attempt } from '../../../services/failures';
import { openForm } from '../../../services/navigation';
import AddButton from '../AddButton';
import confirmDelete from '../confirmDelete';
import EmptyState from '../EmptyState';
import List from '../List';
import Loaded from '../Loaded';
import RecordRow from '../RecordRow';
import Screen from '../Screen';
import SearchField from '../SearchField';

const CatalogueRow = memo(function CatalogueRow({ catalogue, item, onEdit }) {
  const { t } = useLocale();
  const { id, name } = item;

  async function askToDelete() {
    const count = await catalogue.countUses(id);
    const message = count > 0 ? t(`${catalogue.scope}.inUse`, { count }) : undefined;
    await confirmDelete({ name, message, onDelete: () => catalogue.remove(id) });
  }

  return (
    <RecordRow
      name={name}
      detail={catalogue.detailOf(item, t)}
      onOpen={() => onEdit(id)}
      onDelete={() => attempt(askToDelete(), 'failures.read')}
    />
  );
});

/**
 * The screen that lists recipes or workouts. A `catalogue` is
 * { route, scope, icon, query, detailOf, countUses, remove }, worded by the strings under `scope`.
 */
export default function CatalogueList({ catalogue }) {
  const { t } = useLocale();
  const [filter, setFilter] = useState({ search: '' });
  const result = usePagedQuery(catalogue.query, filter);
  const { route, scope } = catalogue;

  // What was just saved goes to the top, where neither the search nor the alphabet can hide it.
  const add = () => openForm(route, {}, (firstId) => setFilter({ search: '', firstId }));
  const edit = useLatestCallback((id) =>
    openForm(route, { id }, () => filter.search !== '' && setFilter({ ...filter, firstId: id })),
  );

  const renderRow = ({ item }) => <CatalogueRow catalogue={catalogue} item={item} onEdit={edit} />;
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
      <SearchField value={filter.search} onChange={(search) => setFilter({ search })} className="mx-4 mb-3" />
      <Loaded result={result}>
        {({ rows, search }) => (
          <List
            key={filter.firstId}
            data={rows}
            renderItem={renderRow}
            windowSize={3}
            onEndReached={result.loadMore}
            empty={search === '' ? nothingYet : noMatch}
          />
        )}
      </Loaded>
      <AddButton label={t(`${scope}.add`)} onPress={add} />
    </Screen>
  );
}
