// Patterns are matched against folded words: lower case, no accents, and a space for an apostrophe or a hyphen.

export const anyOf = (sources) => `(?:${sources.join('|')})`;

/** For `staysText`: one of the space-separated `words` comes just before an ending that starts like `ending`. */
export const after = (words, ending = '') =>
  new RegExp(` ${anyOf(words.trim().split(/\s+/))} > (?:${ending})`);
