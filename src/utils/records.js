export const pick = (record, keys) => Object.fromEntries(keys.map((key) => [key, record[key]]));

export const agreeOn = (keys, a, b) => keys.every((key) => a[key] === b[key]);

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** A comparator by the strings or numbers that `keyOf` functions give, the first of them first. */
export const ascending =
  (...keyOfs) =>
  (a, b) => {
    for (const keyOf of keyOfs) {
      const [first, second] = [keyOf(a), keyOf(b)];
      if (first !== second) return first < second ? -1 : 1;
    }
    return 0;
  };

/** Rows by the value of one column, in their order. Hermes has no Map.groupBy. */
export function groupRows(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return groups;
}
