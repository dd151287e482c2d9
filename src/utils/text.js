/** Counts as SQLite does, so an emoji is one character and not two. */
export const characterCount = (text) => Array.from(text).length;

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Equal for names that differ only by letter case or spacing. Accents count: "pâte" is not "pâté". */
export const matchKey = (text) =>
  text.normalize('NFC').trim().toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'");

/** Like `matchKey`, without accents, for searching and sorting. */
export const searchKey = (text) =>
  matchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae');
