const isContainer = (value) => typeof value === 'object' && value !== null;

/** Rows are matched by id, so that one that comes or goes does not renew all those after it. */
function keepItems(previous, next) {
  const byId = new Map(previous.map((item, index) => [item?.id ?? index, item]));
  const merged = next.map((item, index) => keepUnchanged(byId.get(item?.id ?? index), item));
  const isSame = merged.length === previous.length && merged.every((item, index) => item === previous[index]);
  return isSame ? previous : merged;
}

function keepFields(previous, next) {
  const keys = Object.keys(next);
  const merged = {};
  let isSame = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    merged[key] = keepUnchanged(previous[key], next[key]);
    isSame &&= key in previous && merged[key] === previous[key];
  }
  return isSame ? previous : merged;
}

/** `next`, reusing every part of `previous` that is equal, so React redraws only what differs. */
export function keepUnchanged(previous, next) {
  if (previous === next || !isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;
  return Array.isArray(next) ? keepItems(previous, next) : keepFields(previous, next);
}

/** Returns a function that applies `keepUnchanged` to each value that it is given, after the one before. */
export function createKeeper() {
  let kept;
  return (next) => (kept = keepUnchanged(kept, next));
}
