/** No field holds more than this, which is far above every limit. A text of this length may have been cut. */
export const FIELD_CAPACITY = 50_000;

// Spaces, controls, lone accents, and what Unicode lists as ignorable: fillers, joiners, selectors and tags.
const VISIBLE =
  /[^\s\0-\x1f\x7f-\x9f\xad\u0300-\u036f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\ufff0-\ufff8\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]/u;

const LIST_MARK = /^(?:(?:[-–—*+]|\d{1,3}[.)])(?:\s+|$)|[•◦▪‣·●☐☑✓✔]\s*)?(?:\[[ x]?\]\s*)?/i;

export const isVisible = (text) => VISIBLE.test(text);

/** Counts as SQLite does, so an emoji is one character and not two. */
export const characterCount = (text) => Array.from(text).length;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Equal for names that differ only by letter case, spacing or a ligature. Accents count: "pâte" is not "pâté". */
export const matchKey = (text) =>
  text
    .normalize('NFC')
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[’‘ʼ`´]/g, "'")
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');

/** Like `matchKey`, without accents, for searching and sorting. */
export const searchKey = (text) =>
  matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** The items of a pasted list, without bullets, numbers and blank lines; null for a text that is not a whole list. */
export function listItems(text) {
  if (text.length >= FIELD_CAPACITY) return null;
  const items = text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim().replace(LIST_MARK, ''))
    .filter(isVisible);
  return items.length > 1 ? items : null;
}
