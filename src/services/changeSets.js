// A change set is what one action does to one thing, as a list of edits: { table, id, before, after }.
// A row that is added has no `before`, and one that is removed no `after`. Being data, it can be taken back.
// An edit that `isIncidental` does not keep the rest from being taken back when its own row has changed.
import { write } from '../store/database';
import { agreeOn, byId, groupRows } from '../utils/records';

export const edit = (table, before = null, after = null) => ({
  table,
  id: (before ?? after).id,
  before,
  after,
});

/** The edits that turn one list of rows into another. A row that is the same object in both is left alone. */
export function editsBetween(table, rowsBefore, rowsAfter) {
  const [before, after] = [rowsBefore, rowsAfter].map(byId);
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((id) => before.get(id) !== after.get(id))
    .map((id) => edit(table, before.get(id), after.get(id)));
}

/** Writes any number of change sets in two statements a table, and returns those that do something. */
export async function applyChangeSets(db, changeSets) {
  for (const [table, edits] of groupRows(changeSets.flat(), 'table')) {
    const outcomes = [...byId(edits).values()];
    const removedIds = outcomes.filter(({ after }) => !after).map(({ id }) => id);
    if (removedIds.length > 0) await db.removeAll(table, removedIds);
    await db.putAll(table, outcomes.map(({ after }) => after).filter(Boolean));
  }
  return changeSets.filter((edits) => edits.length > 0);
}

function isAsLeft(row, left) {
  if (!row || !left) return !row && !left;
  // The reminder engine keeps this column, so it is nobody's change.
  const { notifId, ...fields } = left;
  return agreeOn(Object.keys(fields), row, left);
}

/** Takes change sets back, last first, and resolves to how many. What was ticked or edited since is left alone. */
export const undoChangeSets = (topics, changeSets) =>
  write(topics, async (db) => {
    const rows = {};
    for (const [table, edits] of groupRows(changeSets.flat(), 'table')) {
      rows[table] = byId(await db.findAll(table, [...byId(edits).keys()]));
    }

    const stands = ({ table, id, after }) => isAsLeft(rows[table].get(id), after);
    const reversals = [];
    for (const edits of changeSets.toReversed()) {
      if (!edits.every((each) => each.isIncidental || stands(each))) continue;
      const standing = edits.filter(stands);
      for (const { table, id, before } of standing) rows[table].set(id, before);
      reversals.push(standing.map(({ table, before, after }) => edit(table, after, before)));
    }
    return (await applyChangeSets(db, reversals)).length;
  });
