import { useState } from 'react';
import useLiveQuery from './useLiveQuery';

const PAGE_SIZE = 30;

/** A live list that grows as it is scrolled. `query(filter, limit)` returns `{ rows }`. */
export default function usePagedQuery(query, filter = null) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const result = useLiveQuery(query, filter, limit);

  function loadMore() {
    if (result.data?.rows.length >= limit) setLimit(limit * 2);
  }
  return { ...result, loadMore };
}
