// A change that reaches the phone's calendar. No transaction spans both sides, so each step leaves a way back.
import { read, write } from '../../store/database';
import { agreeOn } from '../../utils/records';
import { TIMES } from '../../utils/rules/eventTimes';
import { linkedTo } from '../../utils/rules/phoneCopy';
import { clockAt } from '../../utils/zones';
import { applyChangeSets, undoChangeSets } from '../changeSets';
import { DeviceCalendar } from '../device/deviceCalendar';
import { ExplainedError, InvalidDraftError } from '../failures';
import { locate } from './copies';
import { connectionStatus, inCalendarTurn, syncCalendar } from './sync';

// The library cannot change these in place.
const KIND = ['deviceCalendarId', 'recurrence', 'allDay'];
const SCHEDULE = [...KIND, ...TIMES, 'until'];

const explaining = (messageKey) => (call) =>
  call.catch((error) => {
    throw new ExplainedError(messageKey, error);
  });
const onPhone = explaining('failures.phoneWrite');
const onWayBack = explaining('failures.phoneHalfway');

function checkSchedule({ before, after }) {
  if (!after || (before && agreeOn(SCHEDULE, before, after))) return;
  // Writing a rule that the app cannot read would destroy it.
  if ([before?.recurrence, after.recurrence].includes('custom')) {
    throw new ExplainedError('failures.phoneRule');
  }
  if (!after.deviceCalendarId) return;
  const { allDay, recurrence, startsAt, startTime, timeZone } = after;
  // The phone would repeat the time to which a skipped one moves.
  if (recurrence !== 'none' && !allDay && clockAt(startsAt, timeZone).time !== startTime) {
    throw new InvalidDraftError({ startTime: { key: 'skippedTime', causes: [...KIND, 'startDate'] } });
  }
  if (!DeviceCalendar.canHold(after)) {
    throw new InvalidDraftError({ deviceCalendarId: { key: 'phoneCannotHold', causes: KIND } });
  }
}

/** Gives the phone an event's new state, and resolves to its id there. `ownId` is the id of its old state. */
async function send({ before, after }, ownId, waysBack) {
  if (!after?.deviceCalendarId) return null;
  if (!ownId || !agreeOn(KIND, before, after)) {
    const id = await DeviceCalendar.create(
      after.deviceCalendarId,
      after,
      before ? ownId : after.deviceEventId,
    );
    waysBack.push(() => DeviceCalendar.remove(id));
    return id;
  }
  const [keepsTitle, keepsSchedule] = [['title'], SCHEDULE].map((keys) => agreeOn(keys, before, after));
  const update = (event) =>
    DeviceCalendar.update(ownId, { title: !keepsTitle && event.title, schedule: !keepsSchedule && event });
  if (!keepsTitle || !keepsSchedule) {
    await update(after);
    waysBack.push(() => update(before));
  }
  return ownId;
}

// New events, which end the list, go first and removals last, so that no failure on the way can lose an event.
async function writeBothSides({ eventEdits, skipEdits }, waysBack) {
  const edits = [...skipEdits];
  const outgoing = [];
  for (const { before, after, ...place } of eventEdits.toReversed()) {
    const own = before?.deviceEventId && (await onPhone(locate(before))).found;
    const id = await onPhone(send({ before, after }, own?.id, waysBack));
    edits.push({ ...place, before, after: after && linkedTo(id, after) });
    if (own && own.id !== id) outgoing.push([own.id, before]);
  }
  await write([], (db) => applyChangeSets(db, [edits]));
  waysBack.push(() => undoChangeSets([], [edits]));
  for (const [id, event] of outgoing) {
    await onPhone(DeviceCalendar.remove(id));
    waysBack.push(() => DeviceCalendar.create(event.deviceCalendarId, event));
  }
}

/** Makes the edits that `plan(db)` resolves to on both sides or on neither, then reads the phone again. */
export const writeWithPhone = (plan) =>
  inCalendarTurn(async () => {
    const status = await connectionStatus();
    if (status !== 'connected') {
      throw new ExplainedError(status === 'denied' ? 'failures.phoneDenied' : 'failures.phoneOff');
    }
    const planned = await read(plan);
    planned.eventEdits.forEach(checkSchedule);

    const waysBack = [];
    try {
      await writeBothSides(planned, waysBack);
    } catch (error) {
      for (const goBack of waysBack.toReversed()) await onWayBack(goBack());
      throw error;
    }
  }).finally(syncCalendar);
