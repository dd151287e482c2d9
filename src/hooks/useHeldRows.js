import { useEffect, useState } from 'react';

const HOLD_MS = 450;

/**
 * `[shownRows, hold]`, for a list whose rows have a button that removes them. After `hold()` the rows stay as they
 * are for a moment, so a double tap lands twice on the same row. Another `listName` shows its own rows at once.
 */
export default function useHeldRows(rows, listName = null) {
  const [holds, setHolds] = useState(0);
  const [held, setHeld] = useState(null);
  if (holds > 0 && held?.listName !== listName) setHeld({ listName, rows });
  if (holds === 0 && held) setHeld(null);

  useEffect(() => {
    if (holds === 0) return;
    const timer = setTimeout(() => setHolds(0), HOLD_MS);
    return () => clearTimeout(timer);
  }, [holds]);

  // `hold` stays the same function, or every row that has it would redraw with each change.
  return [held?.rows ?? rows, () => setHolds((count) => count + 1)];
}
