// Finds the phrases that end a title. A wrong guess is worse than none, so in doubt there are none.
import { memoize } from '../../memoize';
import { searchKey } from '../../text';
import { PARTS_OF_DAY } from './clocks';
import en from './en';
import fr from './fr';
import { MEANINGS } from './meanings';
import { rankIn } from './patterns';

const LANGUAGES = { en, fr };
const LONGEST_PHRASE_WORDS = 12;
const LONGEST_ENDING = 200;

const patternsOf = memoize((language) =>
  Object.entries(LANGUAGES[language].phrases).flatMap(([name, sources]) =>
    sources.map((source) => ({ name, pattern: new RegExp(`^(?:${source})$`) })),
  ),
);

const fold = (word) =>
  searchKey(word)
    .replace(/[,;:.!]+$/, '')
    .replace(/[–—]/g, '-');

// A dash stays where it makes a range: "18h-20", and "Monday-Friday" as "monday~friday".
function joined(words, { weekdaySpan }) {
  const text = words.map(({ folded }) => folded).join(' ');
  return searchKey(text.replace(weekdaySpan, '$1~').replace(/'|-(?!\d)/g, ' '));
}

function lastWords(title) {
  const offset = Math.max(0, title.length - LONGEST_ENDING);
  const matches = [...title.slice(offset).matchAll(/\S+/g)].slice(offset > 0 ? 1 : 0);
  return matches.map((match) => ({ typed: match[0], folded: fold(match[0]), at: offset + match.index }));
}

/** The longest phrase that `words` end with. */
function lastPhrase(words, language) {
  for (let count = Math.min(words.length, LONGEST_PHRASE_WORDS); count > 0; count -= 1) {
    const text = joined(words.slice(-count), LANGUAGES[language]);
    for (const { name, pattern } of patternsOf(language)) {
      const match = pattern.exec(text);
      if (match) return { name, groups: match.groups ?? {}, words: words.slice(-count) };
    }
  }
  return null;
}

function splitOffPhrases(head, language, phrases = []) {
  const phrase = lastPhrase(head, language);
  if (!phrase) return { head, phrases };
  return splitOffPhrases(head.slice(0, -phrase.words.length), language, [phrase, ...phrases]);
}

// "2 - 3pm" is a range, though its first figure is not a phrase.
const opensRange = (head, words) =>
  /^\d+ - \d/.test(
    words
      .slice(head.length - 1)
      .map(({ folded }) => folded)
      .join(' '),
  );

function isInDoubt(phrases, { table, part, subject }, ending) {
  // Such as "31 February", which names nothing.
  if (phrases.some(({ value }) => !value)) return true;
  const fields = phrases.flatMap(({ value }) => Object.keys(value));
  const isTimeAlone = fields.every((field) => field === 'time');
  return (
    new Set(fields).size < fields.length ||
    // No field would hold the "evening" of "tomorrow evening".
    (part !== undefined && !fields.includes('time')) ||
    // A day or a repeat that was not read would leave the time on the wrong day.
    (isTimeAlone && table.dayOrRepeat.test(subject)) ||
    table.staysText.some((pattern) => pattern.test(` ${subject} > ${ending}`))
  );
}

/** In order, each as `{ words, value }`, where `value` holds the fields that it sets. */
export function endingPhrases(title, context) {
  const table = LANGUAGES[context.language];
  const words = lastWords(title);
  const { head, phrases } = splitOffPhrases(words, context.language);
  if (phrases.length === 0 || opensRange(head, words)) return [];

  const partWord = phrases.find(({ groups }) => groups.part)?.groups.part;
  const clues = {
    ...context,
    table,
    subject: joined(head, table),
    part: partWord && PARTS_OF_DAY[rankIn(table.parts, partWord) - 1],
    namesToday: phrases.some(({ name }) => name === 'today'),
  };
  const meant = phrases.map((phrase) => ({ ...phrase, value: MEANINGS[phrase.name](phrase.groups, clues) }));
  return isInDoubt(meant, clues, joined(words.slice(head.length), table)) ? [] : meant;
}
