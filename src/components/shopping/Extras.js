import useHeldRows from '../../hooks/useHeldRows';
import useLocale from '../../hooks/useLocale';
import usePagedQuery from '../../hooks/usePagedQuery';
import { clearTickedExtras, deleteExtra, readExtras, toggleExtra } from '../../services/extras';
import { attempt } from '../../services/failures';
import Loaded from '../common/Loaded';
import ExtraForm from './ExtraForm';
import ShoppingRow from './ShoppingRow';
import ShoppingTab from './ShoppingTab';

const toggle = ({ id }) => attempt(toggleExtra(id));

export default function Extras() {
  const { t } = useLocale();
  const result = usePagedQuery(readExtras);
  const [rows, holdRows] = useHeldRows(result.data?.rows);

  function remove({ id }) {
    holdRows();
    attempt(deleteExtra(id));
  }

  return (
    <Loaded result={result}>
      {(list) => (
        <ShoppingTab
          list={list}
          emptyText={t('shopping.empty.extra')}
          onClear={clearTickedExtras}
          data={rows}
          renderItem={({ item }) => <ShoppingRow item={item} onToggle={toggle} onDelete={remove} />}
          onEndReached={result.loadMore}
        >
          <ExtraForm />
        </ShoppingTab>
      )}
    </Loaded>
  );
}
