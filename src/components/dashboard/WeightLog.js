import useLocale from '../../hooks/useLocale';
import usePagedQuery from '../../hooks/usePagedQuery';
import useToday from '../../hooks/useToday';
import { openForm } from '../../services/navigation';
import { deleteWeight, readWeights } from '../../services/weights';
import confirmDelete from '../common/confirmDelete';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import Loaded from '../common/Loaded';
import RecordRow from '../common/RecordRow';

export default function WeightLog() {
  const { t, format } = useLocale();
  const today = useToday();
  const result = usePagedQuery(readWeights);

  function renderEntry({ item: { id, date, kg } }) {
    const day = format.dayFrom(today, date);
    return (
      <RecordRow
        name={day}
        detail={format.kg(kg)}
        onOpen={() => openForm('weight', { id })}
        onDelete={() => confirmDelete({ name: `${format.kg(kg)}, ${day}`, onDelete: () => deleteWeight(id) })}
      />
    );
  }

  const empty = <EmptyState icon="scale-outline" text={t('weight.empty')} />;
  return (
    <Loaded result={result}>
      {({ rows }) => (
        <List data={rows} renderItem={renderEntry} onEndReached={result.loadMore} empty={empty} />
      )}
    </Loaded>
  );
}
