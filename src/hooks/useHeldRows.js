import { useEffect, useState } from 'react';

const HOLD_MS = 450;

/**
 * `[shownRows, hold]`, for a list whose rows have a button that removes them. After `hold()` the rows stay as they
 * are for a moment, so a double tap lands twice on the same row. Another `listName` shows its own rows at once.
 */
export default function useHeldRows(rows, listName = null) {
  const [held, setHeld] = useState(null);

  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(null), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const shownRows = held && held.listName === listName ? held.rows : rows;
  return [shownRows, () => setHeld({ listName, rows: shownRows })];
}
