// Reads a day, a time and a repeat from the end of a title. Each language's words are in a table,
// meanings.js says what they stand for, and ending.js decides when not to guess.
import { addDays } from '../../days';
import { FIELD_CAPACITY, isVisible } from '../../text';
import { PLAIN_REPEAT } from '../repeat';
import { endingPhrases } from './ending';

/** With no day named: the first one from the form's own that fits the repeat, and whose time has not passed. */
function impliedDay({ time, firstFrom = (from) => from }, { day, today, time: now }) {
  const hasPassed = day === today && Boolean(time) && time <= now;
  return firstFrom(hasPassed ? addDays(today, 1) : day);
}

const typedText = ({ words }) => words.map(({ typed }) => typed).join(' ');

function withoutSeparator(text) {
  let end = text.length;
  while (/[\s,;:@–—-]/.test(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** A monthly repeat takes its day from the date, so "every 15th" cannot hold with another date. */
function isOverruled(value, byHand) {
  const needsItsDay = value.firstFrom && value.repeat.unit === 'month';
  return (
    Object.keys(value).some((field) => byHand[field] !== undefined) ||
    (needsItsDay && byHand.date !== undefined && value.firstFrom(byHand.date) !== byHand.date)
  );
}

/**
 * Null, or `{ fields, phrases }`: the `title` that is left with any `date`, `time` and `repeat`, and the words
 * that were taken. `context` is { language, isDayFirst, today, time, day }, where `day` is the form's own.
 * A field that `byHand` has is not read, and its words stay in the title.
 */
export function readTitle(typed, context, byHand = {}) {
  const title = typed.trimEnd();
  const phrases = typed.length < FIELD_CAPACITY ? endingPhrases(title, context) : [];
  const taken = phrases.filter(({ value }) => !isOverruled(value, byHand));
  if (taken.length === 0) return null;
  const head = withoutSeparator(title.slice(0, phrases[0].words[0].at));
  if (!isVisible(head)) return null;

  const { firstFrom, ...fields } = Object.assign({}, ...taken.map(({ value }) => value));
  const kept = phrases.filter((phrase) => !taken.includes(phrase));
  return {
    phrases: taken.map(typedText),
    fields: {
      date: byHand.date ?? impliedDay({ time: fields.time ?? byHand.time, firstFrom }, context),
      ...fields,
      title: [head.trim(), ...kept.map(typedText)].join(' '),
      ...(fields.repeat && { repeat: { ...PLAIN_REPEAT, ...fields.repeat } }),
    },
  };
}
