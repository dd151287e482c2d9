const isContainer = (value) => typeof value === 'object' && value !== null;

/** `next`, reusing every part of `previous` that is equal, so React redraws only what differs. */
export function keepUnchanged(previous, next) {
  if (!isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;

  const keys = Object.keys(next);
  const merged = Array.isArray(next) ? [] : {};
  let isSame = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    merged[key] = keepUnchanged(previous[key], next[key]);
    isSame &&= key in previous && merged[key] === previous[key];
  }
  return isSame ? previous : merged;
}
