// Extras belong to no one week: they stay on the shopping list, newest first, until they are cleared or deleted.
import { randomUUID } from 'expo-crypto';
import { defineQuery, write } from '../store/database';
import { joinedExtra } from '../utils/rules/shopping';
import { matchKey } from '../utils/text';
import { edit } from './changeSets';
import { parseDraft, parseList } from './schemas/fields';
import { extraSchema } from './schemas/menu';
import { writeWithUndo } from './undo';

const TOPICS = ['extras'];

export const readExtras = defineQuery(TOPICS, async (db, _filter, limit) => {
  const findOne = (checked) => db.first('SELECT id FROM extras WHERE checked = ? LIMIT 1', checked);
  const [rows, ticked, open] = await Promise.all([
    db.all('SELECT * FROM extras ORDER BY position DESC LIMIT ?', limit),
    findOne(true),
    findOne(false),
  ]);
  return { rows, hasTicked: ticked !== null, isAllBought: ticked !== null && open === null };
});

/** Puts an extra at the top, joined with the same one if that is there already, and resolves to that edit. */
async function putOnTop(db, extra) {
  const nameKey = matchKey(extra.name);
  const namesakes = await db.all('SELECT * FROM extras WHERE nameKey = ? ORDER BY checked', nameKey);
  const { position } = await db.first('SELECT coalesce(max(position), 0) + 1 AS position FROM extras');
  const after = {
    ...(joinedExtra(extra, namesakes) ?? { ...extra, id: randomUUID(), nameKey, checked: false }),
    position,
  };
  await db.putAll('extras', [after]);
  return edit(
    'extras',
    namesakes.find(({ id }) => id === after.id),
    after,
  );
}

export async function addExtra(draft) {
  const extra = parseDraft(extraSchema, draft);
  await write(TOPICS, (db) => putOnTop(db, extra));
}

/** Adds the items of a pasted list, in its order and with one Undo. */
export async function addExtras(names) {
  const extras = parseList(extraSchema, names, (name) => ({ name, quantity: '' }), 'name');
  await writeWithUndo(TOPICS, { message: 'shopping.addedMany' }, async (db) => {
    const changeSets = [];
    for (const extra of extras.toReversed()) changeSets.push([await putOnTop(db, extra)]);
    return changeSets;
  });
}

export const toggleExtra = (id) => write(TOPICS, (db) => db.toggle('extras', id, 'checked'));

const removals = (extras) => extras.map((extra) => [edit('extras', extra, null)]);

export const deleteExtra = (id) =>
  writeWithUndo(TOPICS, { message: 'shopping.deleted', joinsItsKind: true }, async (db) =>
    removals(await db.findAll('extras', [id])),
  );

export const clearTickedExtras = () =>
  writeWithUndo(TOPICS, { message: 'shopping.cleared' }, async (db) =>
    removals(await db.all('SELECT * FROM extras WHERE checked = 1')),
  );
