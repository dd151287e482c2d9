import { useState } from 'react';
import useLocale from '../../hooks/useLocale';
import usePagedQuery from '../../hooks/usePagedQuery';
import useToday from '../../hooks/useToday';
import { readUpcoming } from '../../services/tasks/upcoming';
import EmptyState from '../common/EmptyState';
import Loaded from '../common/Loaded';
import SearchField from '../common/SearchField';
import TasksByDay from './TasksByDay';
import useTickedIds from './useTickedIds';

export default function Upcoming() {
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const [tickedIds, onToggle] = useTickedIds();
  const result = usePagedQuery(readUpcoming, { search, today: useToday(), tickedIds });

  const noMatch = <EmptyState icon="search-outline" text={t('common.noMatch')} />;
  const nothingAhead = <EmptyState icon="calendar-clear-outline" text={t('tasks.nothingAhead')} />;
  return (
    <>
      <SearchField
        placeholder={t('tasks.searchAll')}
        value={search}
        onChange={setSearch}
        className="mx-4 mb-1"
      />
      <Loaded result={result}>
        {({ rows, isSearch }) => (
          <TasksByDay
            tasks={rows}
            onToggle={onToggle}
            onEndReached={result.loadMore}
            keyboardDismissMode="on-drag"
            empty={isSearch ? noMatch : nothingAhead}
          />
        )}
      </Loaded>
    </>
  );
}
