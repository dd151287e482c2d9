/** Rows by the value of one column, in their order. Hermes has no Map.groupBy. */
export function groupRows(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return groups;
}
