const GENERATION = 10_000;

/** Remembers the results of a pure function whose arguments are strings, numbers or booleans. */
export function memoize(compute) {
  // Two generations, so that making room forgets only what has not been asked for lately.
  let recent = new Map();
  let older = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!recent.has(key)) {
      const result = older.has(key) ? older.get(key) : compute(...args);
      if (recent.size >= GENERATION) [older, recent] = [recent, new Map()];
      recent.set(key, result);
    }
    return recent.get(key);
  };
}
