// Finds the phone's side of the events that the app wrote there, and keeps the app's copies in line.
import { read, write } from '../../store/database';
import { storePreferences, usePreferences } from '../../store/preferences';
import { DAY_MS } from '../../utils/days';
import { agreeOn, groupRows } from '../../utils/records';
import { adrift, followPhone, isOwnEvent, looksTheSame } from '../../utils/rules/phoneCopy';
import { ZONE_SLACK_DAYS } from '../../utils/rules/recurrence';
import { applyChangeSets, edit } from '../changeSets';
import { DeviceCalendar } from '../device/deviceCalendar';

function eventsAround({ startDay }) {
  const slack = ZONE_SLACK_DAYS * DAY_MS;
  return DeviceCalendar.events(Date.parse(startDay) - slack, Date.parse(startDay) + slack);
}

/** Another copy's id may be as stale as this one's, so holding it is not enough. */
async function isTaken(found) {
  const holders = await read((db) =>
    db.all('SELECT * FROM events WHERE followsPhone AND deviceEventId = ?', found.id),
  );
  return holders.some((holder) => isOwnEvent(holder, found));
}

async function findByTitleAndStart(copy, listed) {
  const ids = listed.filter(({ title }) => title === copy.title).map(({ seriesId }) => seriesId);
  for (const id of new Set(ids)) {
    const found = await DeviceCalendar.find(id);
    if (found && looksTheSame(copy, found) && !(await isTaken(found))) return found;
  }
  return null;
}

/** `{ found, isIdUnused }`: a copy's own event on the phone or null, and whether nothing there has its id. */
export async function locate(copy, listed = []) {
  if (!copy.deviceEventId) return { found: await findByTitleAndStart(copy, listed) };
  const holder = await DeviceCalendar.find(copy.deviceEventId);
  if (holder && isOwnEvent(copy, holder)) return { found: holder };
  const found =
    (await findByTitleAndStart(copy, listed)) ?? (await findByTitleAndStart(copy, await eventsAround(copy)));
  return { found, isIdUnused: !holder };
}

// An event that is adrift may have been edited meanwhile, and is then the person's own.
const store = (before, after) =>
  write([], async (db) => {
    if ((await db.find('events', before.id))?.followsPhone) {
      await applyChangeSets(db, [[edit('events', before, after)]]);
    }
  });

/** A direct transfer to a new phone brings the database as it was. */
async function noticeNewPhone() {
  const [known, phoneName] = [usePreferences.getState().phoneName, DeviceCalendar.phoneName()];
  if (known === phoneName) return;
  if (known !== null) await write([], (db) => db.run('UPDATE events SET seenOnPhone = 0'));
  await storePreferences({ phoneName });
}

/** A copy goes only when an event that this phone had has left a calendar that it still has. */
export async function followOwnEvents({ calendars, events, firstDay }) {
  await noticeNewPhone();
  const listedById = groupRows(events, 'id');
  const copies = await read((db) =>
    db.all(
      `SELECT * FROM events WHERE followsPhone
       AND (iif(recurrence = 'none', endDay, until) >= ? OR deviceEventId IN (SELECT value FROM json_each(?)))`,
      firstDay,
      JSON.stringify(events.map(({ seriesId }) => seriesId)),
    ),
  );

  for (const copy of copies) {
    const { found, isIdUnused } = await locate(copy, events);
    const isDeleted =
      isIdUnused && copy.seenOnPhone && calendars.some(({ id }) => id === copy.deviceCalendarId);
    const kept = found ? followPhone(copy, found, listedById.get(found.id) ?? []) : adrift(copy);
    if (!found && isDeleted) await store(copy, null);
    else if (!agreeOn(Object.keys(copy), copy, kept)) await store(copy, kept);
  }
}
