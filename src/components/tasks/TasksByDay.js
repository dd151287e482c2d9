import useLocale from '../../hooks/useLocale';
import useToday from '../../hooks/useToday';
import { dayGap } from '../../utils/days';
import { groupRows } from '../../utils/records';
import { capitalize } from '../../utils/text';
import GroupedList, { toItems } from '../common/GroupedList';
import TaskRow from './TaskRow';

function headingOf(date, today, { t, format }) {
  const word = format.dayWord(today, date);
  if (word) return { title: capitalize(word), detail: format.dayFrom(today, date) };
  const gap = dayGap(today, date);
  return {
    title: capitalize(format.dayFrom(today, date, 'long')),
    detail: t(gap > 0 ? 'days.ahead' : 'days.ago', { days: Math.abs(gap) }),
  };
}

/** Tasks of several days, under a heading for each. */
export default function TasksByDay({ tasks, onToggle, onMoveToToday, ...props }) {
  const locale = useLocale();
  const today = useToday();
  const groups = Array.from(groupRows(tasks, 'date'), ([id, rows]) => ({
    id,
    rows,
    ...headingOf(id, today, locale),
  }));
  return (
    <GroupedList
      data={toItems(groups)}
      renderRow={(task) => <TaskRow isAway task={task} onToggle={onToggle} onMoveToToday={onMoveToToday} />}
      {...props}
    />
  );
}
