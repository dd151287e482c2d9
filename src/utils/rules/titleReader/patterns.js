// Patterns are matched against folded words: lower case, no accents, and a space for an apostrophe or a hyphen.

export const anyOf = (sources) => `(?:${sources.join('|')})`;

const oneOf = (words) => anyOf(words.trim().split(/\s+/));

/** The place, from 1, of the pattern in `list` that `word` is. */
export const rankIn = (list, word) =>
  list.findIndex((source) => new RegExp(`^(?:${source})s?$`).test(word)) + 1;

export const dashBetween = (source) => new RegExp(`(${source}) ?- ?(?=${source})`, 'g');

/** A text that has one of the space-separated `words`, or one of the `phrases`. */
export const mentions = (words, ...phrases) => new RegExp(`\\b${anyOf([oneOf(words), ...phrases])}\\b`);

/** For `staysText`: one of the space-separated `words` comes just before an ending that starts like `ending`. */
export const after = (words, ending = '') => new RegExp(` ${oneOf(words)} > (?:${ending})`);

/** Like `after`, with any words between. */
export const anywhereAfter = (words, ending = '') => new RegExp(` ${oneOf(words)} .*> (?:${ending})`);
