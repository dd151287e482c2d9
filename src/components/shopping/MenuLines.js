import useChosenWeek from '../../hooks/useChosenWeek';
import useHeldRows from '../../hooks/useHeldRows';
import useLiveQuery from '../../hooks/useLiveQuery';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { buyTheRest, clearBought, markBought, readMenuLines } from '../../services/shopping';
import Loaded from '../common/Loaded';
import WeekPicker from '../common/week/WeekPicker';
import ShoppingRow from './ShoppingRow';
import ShoppingTab from './ShoppingTab';

function WeekLines({ list, week }) {
  const { t } = useLocale();
  const { monday } = list;
  const [rows, holdRows] = useHeldRows(list.rows, monday);

  function toggle({ lineKey, checked }) {
    // A ticked line and its "more" are about to become one.
    const isPaired = rows.filter((row) => row.lineKey === lineKey).length > 1;
    if (isPaired) holdRows();
    attempt(isPaired && !checked ? buyTheRest(monday, lineKey) : markBought(monday, lineKey, !checked));
  }

  return (
    <ShoppingTab
      list={list}
      emptyText={t('shopping.empty.menu')}
      onClear={() => clearBought(monday)}
      data={rows}
      renderItem={({ item }) => <ShoppingRow item={item} onToggle={toggle} />}
    >
      <WeekPicker monday={monday} week={week} />
    </ShoppingTab>
  );
}

export default function MenuLines() {
  const week = useChosenWeek();
  const result = useLiveQuery(readMenuLines, week.monday);
  return <Loaded result={result}>{(list) => <WeekLines list={list} week={week} />}</Loaded>;
}
