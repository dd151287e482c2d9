const CAPACITY = 4000;

/** Remembers the results of a pure function whose arguments are strings, numbers or booleans. */
export function memoize(compute) {
  const results = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!results.has(key)) {
      if (results.size === CAPACITY) results.clear();
      results.set(key, compute(...args));
    }
    return results.get(key);
  };
}
