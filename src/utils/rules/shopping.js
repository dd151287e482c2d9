import { memoize } from '../memoize';
import { matchKey } from '../text';

export const UNITS = ['g', 'kg', 'ml', 'l', 'pcs', 'tbsp', 'tsp'];
export const MAX_INGREDIENTS = 100;

// Sums of fractions differ in their last digits, depending on the order of the meals.
const ROUNDING_NOISE = 1e-9;

const isMore = (quantity, than) => quantity > than * (1 + ROUNDING_NOISE);

const nameKey = memoize(matchKey);
const lineKey = ({ name, unit }) => `${unit} ${nameKey(name)}`;

/** One line for each name and unit among the ingredients of a week's meals, scaled to each meal's people. */
export function sumIngredients(uses) {
  const lines = new Map();
  for (const { name, unit, quantity, people, baseServings } of uses) {
    const key = lineKey({ name, unit });
    if (!lines.has(key)) lines.set(key, { name, unit, quantity: 0 });
    lines.get(key).quantity += (quantity * people) / baseServings;
  }
  return [...lines.values()];
}

/** New lines with the id and tick of the item they match. A cleared one stays away until more is needed. */
export function carryOver(lines, items) {
  const itemsByKey = new Map(items.map((item) => [lineKey(item), item]));
  return lines.map((line) => {
    const { id = null, checked = false, clearedQuantity = null } = itemsByKey.get(lineKey(line)) ?? {};
    const staysCleared = clearedQuantity !== null && !isMore(line.quantity, clearedQuantity);
    return { ...line, id, checked, clearedQuantity: staysCleared ? clearedQuantity : null };
  });
}

/** Two decimals, or as many more as it takes for a small quantity to keep three digits. */
export const quantityDigits = (quantity) => Math.max(2, 2 - Math.floor(Math.log10(quantity)));
