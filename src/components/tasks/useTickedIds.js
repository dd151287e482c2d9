import { useState } from 'react';
import { toggle } from './taskActions';

/** `[tickedIds, onToggle]`, for a list of open tasks that keeps a ticked row until it is left. */
export default function useTickedIds() {
  const [tickedIds, setTickedIds] = useState([]);

  function keepAndToggle(task) {
    setTickedIds((ids) => (ids.includes(task.id) ? ids : [...ids, task.id]));
    toggle(task);
  }
  return [tickedIds, keepAndToggle];
}
