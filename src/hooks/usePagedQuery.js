import { useState } from 'react';
import useLiveQuery from './useLiveQuery';

const PAGE_SIZE = 30;

/** A live list that grows as it is scrolled. The query takes a limit as its last argument and returns `{ rows }`. */
export default function usePagedQuery(query, ...args) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const result = useLiveQuery(query, ...args, limit);

  function loadMore() {
    if (result.data?.rows.length >= limit) setLimit(limit * 2);
  }
  return { ...result, loadMore };
}
