import { memo } from 'react';
import TaskRow from '../tasks/TaskRow';
import AgendaRow from './AgendaRow';
import useDay from './useDay';

function DayRow({ id, isHighlighted }) {
  const { kind, item, isNext } = useDay(({ rowsById, nextId }) => ({
    ...rowsById.get(id),
    isNext: id === nextId,
  }));
  return kind === 'task' ? (
    <TaskRow task={item} isNext={isNext} isHighlighted={isHighlighted} />
  ) : (
    <AgendaRow kind={kind} item={item} isNext={isNext} />
  );
}

export default memo(DayRow);
