// A day is a YYYY-MM-DD string. Arithmetic runs in UTC, where no clock change can bend it.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

const toDay = (date) => date.format('YYYY-MM-DD');

export const isDay = (value) => /^(19|2\d)\d\d-\d\d-\d\d$/.test(value) && toDay(dayjs.utc(value)) === value;

export const isTime = (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

export const addDays = (day, count) => toDay(dayjs.utc(day).add(count, 'day'));

/** Lands on the last day of a month that is too short. */
export const addMonths = (day, count) => toDay(dayjs.utc(day).add(count, 'month'));

export const dayGap = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const monthGap = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'month');

export const mondayOf = (day) => addDays(day, -((dayjs.utc(day).day() + 6) % 7));

export const sundayOf = (day) => addDays(mondayOf(day), 6);

export const weekFrom = (monday) => Array.from({ length: 7 }, (_, index) => addDays(monday, index));

export const dayOfMonth = (day) => Number(day.slice(8));

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const hourAfter = (time) => Math.floor(minutesOf(time) / 60) + 1;

export const timeOfHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

/** A Date that reads as this day and time in UTC, for formatters and pickers set to UTC. */
export const asUtcDate = (day, time = '00:00') => new Date(`${day}T${time}:00Z`);

export function fromUtcDate(date) {
  const iso = date.toISOString();
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
}
