import { clockAt } from '../../utils/zones';

/** Such as "tomorrow at 09:00". */
export function describeInstant(instant, { today, zone }, { t, format }) {
  const { day, time } = clockAt(instant, zone);
  return t('days.at', { day: format.theDay(today, day), time: format.time(time) });
}

export const describeOffset = (minutes, hasTime, t) =>
  t(`reminders.offsets.${minutes === 0 && !hasTime ? 'onTheDay' : (minutes ?? 'none')}`);
