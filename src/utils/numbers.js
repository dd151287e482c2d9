const SPACED_THOUSANDS = /^-?\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}([.,])\d{3}$/;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const clamp = (number, min, max) => Math.min(max, Math.max(min, number));

/**
 * Reads a typed number, with a decimal comma or dot. Returns `{ value }` or `{ problem }`.
 * "1,250" is 1250 where only whole numbers fit, a decimal where that is the locale's mark, and otherwise unclear.
 */
export function readNumber(typed, { whole, decimalMark }) {
  const trimmed = typed.trim();
  const text = SPACED_THOUSANDS.test(trimmed) ? trimmed.replace(/\s/g, '') : trimmed;
  if (!PLAIN.test(text)) return { problem: 'notNumber' };

  const mark = THOUSANDS_OR_DECIMAL.exec(text)?.[1];
  if (mark && whole) return { value: Number(text.replace(mark, '')) };
  if (mark && mark !== decimalMark) return { problem: 'unclearNumber' };

  const value = Number(text.replace(',', '.'));
  return whole && !Number.isInteger(value) ? { problem: 'notWhole' } : { value };
}
