// The phone's pickers run in UTC, so a picked day or clock time never passes through a zone.
import { readMoment } from '../../../store/moment';
import { asUtcDate, fromUtcDate, hourAfter, timeOfHour } from '../../../utils/days';

export const PICKER_ZONE = 'UTC';

/** An empty time opens on the next full hour. */
export function toPickerDate(mode, value) {
  const { today, time } = readMoment();
  if (mode === 'date') return asUtcDate(value || today);
  return asUtcDate(today, value || timeOfHour(hourAfter(time) % 24));
}

export const fromPickerDate = (mode, date) => fromUtcDate(date)[mode === 'date' ? 'day' : 'time'];
