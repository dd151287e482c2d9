// A day is a YYYY-MM-DD string. Arithmetic runs in UTC, where no clock change can bend it.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { memoize } from './memoize';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

/** The last day that can be chosen, and so the end of whatever has no end. */
export const LAST_DAY = '2999-12-31';

export const MONDAY = 1;
export const SATURDAY = 6;

const toDay = (date) => date.format('YYYY-MM-DD');

export const isDay = (value) => /^(19|2\d)\d\d-\d\d-\d\d$/.test(value) && toDay(dayjs.utc(value)) === value;

export const isTime = (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Lands on the last day of a month that is too short. */
export const addMonths = memoize((day, count) => toDay(dayjs.utc(day).add(count, 'month')));

export const dayGap = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

const monthNumber = (day) => 12 * Number(day.slice(0, 4)) + Number(day.slice(5, 7));

/** How many pages of a calendar lie between two days. */
export const monthGap = (from, to) => monthNumber(to) - monthNumber(from);

export const lastOfMonth = memoize((day) => toDay(dayjs.utc(day).endOf('month')));

export const earlierOf = (a, b) => (a < b ? a : b);

export const laterOf = (a, b) => (a > b ? a : b);

/** 1 for Monday, to 7 for Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

/** The first such weekday after `day`. */
export const weekdayAfter = (day, weekday) => addDays(day, ((weekday - weekdayOf(day) + 6) % 7) + 1);

export const mondayOf = (day) => addDays(day, MONDAY - weekdayOf(day));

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
