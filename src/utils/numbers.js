const SPACED_THOUSANDS = /^-?\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const PLAIN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}([.,])\d{3}$/;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const clamp = (number, min, max) => Math.min(max, Math.max(min, number));

/**
 * Reads a typed number, with a decimal comma or dot, or as a fraction. Returns `{ value }` or `{ problem }`.
 * "1,250" is 1250 where only whole numbers fit, a decimal where that is the locale's mark, and otherwise unclear.
 */
export function readNumber(typed, { whole, decimalMark }) {
  const trimmed = typed.replace(/[¼-¾⅐-⅞]/, (sign) => ` ${sign.normalize('NFKD')}`).trim();
  const checked = (value) => (whole && !Number.isInteger(value) ? { problem: 'notWhole' } : { value });
  const [, units = 0, numerator, denominator] = FRACTION.exec(trimmed) ?? [];
  if (denominator) return checked(Number(units) + numerator / denominator);

  const text = SPACED_THOUSANDS.test(trimmed) ? trimmed.replace(/\s/g, '') : trimmed;
  if (!PLAIN.test(text)) return { problem: 'notNumber' };

  const mark = THOUSANDS_OR_DECIMAL.exec(text)?.[1];
  if (mark && whole) return { value: Number(text.replace(mark, '')) };
  if (mark && mark !== decimalMark) return { problem: 'unclearNumber' };

  return checked(Number(text.replace(',', '.')));
}

/** "2 kg" as ['2 ', 'kg']: what comes before the first letter, and the rest. */
export function splitUnit(typed) {
  const index = typed.search(/[a-zà-öø-ÿœ]|$/i);
  return [typed.slice(0, index), typed.slice(index).trim()];
}

/** "1/3" for a number whose decimals never end, if it is such a fraction. */
export function asFraction(value) {
  if (Number(value.toFixed(6)) === value) return null;
  const denominator = [3, 6, 7, 9, 12].find((each) => Number.isInteger(Number((value * each).toFixed(9))));
  return denominator ? `${Math.round(value * denominator)}/${denominator}` : null;
}
