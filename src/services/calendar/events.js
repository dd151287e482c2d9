import { randomUUID } from 'expo-crypto';
import { defineQuery, write } from '../../store/database';
import { readZone } from '../../utils/clock';
import { isDay } from '../../utils/days';
import { IS_BROWSER } from '../../utils/platform';
import { editsOf } from '../../utils/rules/eventDraft';
import {
  asOpened,
  deleteFromSeries,
  newEvent,
  NO_SERIES,
  scopesOf,
  targetOn,
} from '../../utils/rules/eventSeries';
import { editSeries } from '../../utils/rules/eventSeriesChanges';
import { linkedTo } from '../../utils/rules/phoneCopy';
import { applyChangeSets, editsBetween } from '../changeSets';
import { NOT_SAVED } from '../failures';
import { eventSchema } from '../schemas/event';
import { parseDraft } from '../schemas/fields';
import { writeWithPhone } from './phoneWrites';

/** `{ series, target }`, with no target if the event is gone. */
async function selectTarget(db, id, day) {
  const [events, skipped] = await Promise.all(
    ['events', 'skippedDays'].map((table) =>
      db.all(`SELECT * FROM ${table} WHERE seriesId = (SELECT seriesId FROM events WHERE id = ?)`, id),
    ),
  );
  const event = events.find((each) => each.id === id);
  return { series: { events, skipped }, target: event && targetOn(isDay(day) ? day : event.startDay, event) };
}

/** An occurrence for its form. `key` is an event's id, and after an @ the day of the occurrence. */
export const readEvent = defineQuery([], async (db, key) => {
  const { series, target } = await selectTarget(db, ...key.split('@'));
  return target ? asOpened(series, target) : null;
});

// A backup can bring linked events to a browser, which has no phone to tell.
const touchesPhone = ({ before, after }) =>
  !IS_BROWSER && Boolean(before?.deviceEventId ?? after?.deviceCalendarId);

/** Stores what `change(series, target)` makes of the series of `opened`. It waits for the phone only if it must. */
async function changeSeries(opened, change) {
  async function plan(db) {
    const { series, target } = opened
      ? await selectTarget(db, opened.id, opened.startDay)
      : { series: NO_SERIES };
    const changed = change(series, target);
    return {
      eventEdits: editsBetween('events', series.events, changed.events),
      skipEdits: editsBetween('skippedDays', series.skipped, changed.skipped),
    };
  }

  const needsPhone = await write(['events'], async (db) => {
    const { eventEdits, skipEdits } = await plan(db);
    if (eventEdits.some(touchesPhone)) return true;
    const appOnly = eventEdits.map((each) => ({ ...each, after: each.after && linkedTo(null, each.after) }));
    await applyChangeSets(db, [appOnly, skipEdits]);
    return false;
  });
  if (needsPhone) await writeWithPhone(plan);
}

/**
 * `opened` is the reply of `readEvent`, or null. Only edits are applied, as the phone may have changed the rest
 * since. For a series, `askScope(scopes)` resolves to one of them, or to null for no save.
 */
export async function saveEvent(draft, opened, askScope) {
  const form = parseDraft(eventSchema(readZone(), opened), draft);
  const edits = opened ? editsOf(form, opened) : form;
  if (Object.keys(edits).length === 0) return draft;
  const scopes = opened ? scopesOf(opened, edits) : [];
  const scope = scopes.length > 0 ? await askScope(scopes) : 'all';
  if (!scope) return NOT_SAVED;

  const newId = randomUUID();
  await changeSeries(opened, (series, target) =>
    target
      ? editSeries(series, target, { scope, edits, newId })
      : { ...series, events: [newEvent(newId, form)] },
  );
  return draft;
}

export const deleteEvent = (opened, scope) =>
  changeSeries(opened, (series, target) => (target ? deleteFromSeries(series, target, scope) : series));
