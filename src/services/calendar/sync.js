import { announce, onChange } from '../../store/changes';
import { readMoment } from '../../store/moment';
import { noReading, usePhoneCalendar } from '../../store/phoneCalendar';
import { addDays } from '../../utils/days';
import { createQueue } from '../../utils/queue';
import { syncWindow } from '../../utils/rules/phoneCopy';
import { instantAt } from '../../utils/zones';
import { DeviceCalendar } from '../device/deviceCalendar';
import { changeProfile, readProfile } from '../profile';
import { followOwnEvents } from './copies';

/** Readings and writes take turns, so that an older reading never overwrites a newer edit. */
export const inCalendarTurn = createQueue();

export async function connectionStatus() {
  const permission = await DeviceCalendar.permission();
  if (permission === 'unavailable') return 'unavailable';
  if (!(await readProfile()).calendarSync) return 'off';
  return permission === 'granted' ? 'connected' : 'denied';
}

async function takeReading() {
  const status = await connectionStatus();
  if (status !== 'connected') return noReading(status);

  const { today, zone } = readMoment();
  const { firstDay, lastDay } = syncWindow(today);
  const calendars = await DeviceCalendar.list();
  const events = await DeviceCalendar.events(
    instantAt(firstDay, '00:00', zone),
    instantAt(addDays(lastDay, 1), '00:00', zone),
  );
  await followOwnEvents({ calendars, events, firstDay });
  return { status, calendars, events, firstDay, lastDay };
}

/** Reads the phone's calendar again. A failure shows as the banner, with no events, and never rejects. */
export const syncCalendar = () =>
  inCalendarTurn(async () => {
    const reading = await takeReading().catch((error) => {
      console.error(error);
      return noReading('failed');
    });
    const { status: statusBefore } = usePhoneCalendar.getState();
    usePhoneCalendar.setState(reading);
    if (reading.status === 'connected' || reading.status !== statusBefore) announce(['events']);
  });

/** Syncs now and on each return to the foreground, until the returned function is called. */
export function startCalendarSync() {
  syncCalendar();
  return onChange(['foreground'], syncCalendar);
}

export async function switchCalendarSync(isOn) {
  await changeProfile({ calendarSync: isOn });
  if (isOn && (await DeviceCalendar.permission()) === 'askable') await DeviceCalendar.requestPermission();
  await syncCalendar();
}
