// What an hour stands for. Each function gets a pattern's named groups and the reader's clues, and gives
// `{ time }`, or nothing when in doubt. The `part` among the clues is the one named in "tomorrow evening".
import { isTime } from '../../days';

export const PARTS_OF_DAY = ['morning', 'afternoon', 'night'];

const LAST_SMALL_HOUR = 5;
const LAST_LIKELY_EVENING_HOUR = 8;

export const twoDigits = (number) => String(number).padStart(2, '0');

function asWritten({ hour, minute = 0 }) {
  const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
  return isTime(time) && { time };
}

const morning = ({ hour, minute }, { part = 'morning' }) =>
  part === 'morning' && hour <= 12 && asWritten({ hour: hour % 12, minute });

const afternoon = ({ hour, minute }, { part }) =>
  part !== 'morning' && hour > 0 && asWritten({ hour: hour < 12 ? Number(hour) + 12 : hour, minute });

const isMidnight = ({ hour }) => hour % 12 === 0;

const IN_PART = {
  morning: (clock) => clock.hour < 12 && asWritten(clock),
  afternoon,
  // "Friday night at 2" is on Saturday.
  night: (clock, clues) => clock.hour > LAST_SMALL_HOUR && !isMidnight(clock) && afternoon(clock, clues),
};

const fullClock = (clock, clues) => (IN_PART[clues.part] ?? asWritten)(clock, clues);

/** Nobody means three in the night by "at 3", or breakfast time by "dinner at 8". */
function halfClock(clock, clues) {
  const { part, table, wholeText, namesToday, time: now } = clues;
  if (part || table.dawn.test(wholeText)) return fullClock(clock, clues);
  if (table.evening.test(wholeText)) return !isMidnight(clock) && afternoon(clock, clues);

  const likelyLate = table.countsToTwelve && afternoon(clock, clues);
  if (table.maybeEvening.test(wholeText)) return clock.hour <= LAST_LIKELY_EVENING_HOUR && likelyLate;
  if (clock.hour < table.firstMorningHour) return likelyLate;
  return (namesToday && asWritten(clock).time <= now && likelyLate) || asWritten(clock);
}

export const CLOCKS = { noon: () => asWritten({ hour: 12 }), morning, afternoon, fullClock, halfClock };
