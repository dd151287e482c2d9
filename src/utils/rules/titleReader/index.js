// Reads a day, a time and a repeat from the end of a title. A wrong guess is worse than none, so in doubt
// it reads nothing. Each language's words are in a table; meanings.js says what they stand for.
import { addDays } from '../../days';
import { memoize } from '../../memoize';
import { FIELD_CAPACITY, isVisible, searchKey } from '../../text';
import { PLAIN_REPEAT } from '../repeat';
import en from './en';
import fr from './fr';
import { MEANINGS } from './meanings';

const LANGUAGES = { en, fr };
const LONGEST_PHRASE_WORDS = 12;
const LONGEST_ENDING = 200;

const patternsOf = memoize((language) =>
  Object.values(MEANINGS).flatMap((meanings) =>
    Object.entries(meanings).flatMap(([name, mean]) =>
      LANGUAGES[language].phrases[name].map((source) => ({
        mean,
        pattern: new RegExp(`^(?:${source})$`),
      })),
    ),
  ),
);

// A hyphen before a digit stays, as it makes a range: "18h-20".
const fold = (word) =>
  searchKey(word)
    .replace(/[,;.!]+$/, '')
    .replace(/'|-(?!\d)/g, ' ');

const joined = (words) => searchKey(words.map(({ folded }) => folded).join(' '));

function lastWords(title) {
  const offset = Math.max(0, title.length - LONGEST_ENDING);
  const matches = [...title.slice(offset).matchAll(/\S+/g)].slice(offset > 0 ? 1 : 0);
  return matches.map((match) => ({ typed: match[0], folded: fold(match[0]), at: offset + match.index }));
}

/** The longest phrase that `words` end with. It has no `value` if it names nothing, as "31 February" does. */
function lastPhrase(words, context) {
  for (let count = Math.min(words.length, LONGEST_PHRASE_WORDS); count > 0; count -= 1) {
    const text = joined(words.slice(-count));
    for (const { mean, pattern } of patternsOf(context.language)) {
      const match = pattern.exec(text);
      if (match) return { words: words.slice(-count), value: mean(match.groups ?? {}, context) };
    }
  }
  return null;
}

/** The phrases that end a title, in order, or none if any of them is in doubt. */
function endingPhrases(title, context) {
  const table = LANGUAGES[context.language];
  const words = lastWords(title);
  const clues = { ...context, table, wholeText: joined(words) };
  const phrases = [];
  let head = words;
  for (let phrase = lastPhrase(head, clues); phrase; phrase = lastPhrase(head, clues)) {
    if (!phrase.value) return [];
    phrases.unshift(phrase);
    head = head.slice(0, -phrase.words.length);
  }
  const seam = ` ${joined(head)} > ${joined(words.slice(head.length))}`;
  const fields = phrases.flatMap(({ value }) => Object.keys(value));
  const setsOneTwice = new Set(fields).size < fields.length;
  return setsOneTwice || table.staysText.some((pattern) => pattern.test(seam)) ? [] : phrases;
}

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

/**
 * Null, or `{ fields, phrases }`: the `title` that is left with any `date`, `time` and `repeat`, and the words
 * that were taken. `context` is { language, isDayFirst, today, time, day }, where `day` is the form's own.
 * A field that `byHand` has is not read, and its words stay in the title.
 */
export function readTitle(typed, context, byHand = {}) {
  const title = typed.trimEnd();
  const phrases = typed.length < FIELD_CAPACITY ? endingPhrases(title, context) : [];
  const taken = phrases.filter(({ value }) =>
    Object.keys(value).every((field) => byHand[field] === undefined),
  );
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
