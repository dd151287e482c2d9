// What an hour stands for. Each function gets a pattern's named groups and the reader's clues, and gives
// `{ time }`, or nothing when in doubt. The `part` among the clues is the one named in "tomorrow evening".
import { isTime } from '../../days';

export const PARTS_OF_DAY = ['morning', 'afternoon', 'night'];

const LAST_SMALL_HOUR = 5;
const FIRST_EVENING_HOUR = 4;
// These are as likely in the morning as in the evening.
const EITHER_WAY = { from: 8, to: 9 };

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
  const { part, table, subject, namesToday, time: now } = clues;
  const { hour } = clock;
  if (part || table.dawn.test(subject)) return fullClock(clock, clues);
  if (table.evening.test(subject)) {
    return hour >= FIRST_EVENING_HOUR && !isMidnight(clock) && afternoon(clock, clues);
  }

  const likelyLate = table.countsToTwelve && afternoon(clock, clues);
  if (hour > EITHER_WAY.to) return asWritten(clock);
  if (table.maybeEvening.test(subject)) return hour < EITHER_WAY.from && likelyLate;
  if (hour < table.firstMorningHour) return likelyLate;
  const hasPassed = namesToday && hour <= EITHER_WAY.from && asWritten(clock).time <= now;
  return (hasPassed && likelyLate) || asWritten(clock);
}

export const CLOCKS = { noon: () => asWritten({ hour: 12 }), morning, afternoon, fullClock, halfClock };
