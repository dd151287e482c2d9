// The menu's lines are never stored. They are what a week needs, set against what was bought for it:
// a purchase is { bought, cleared }, where `cleared` is the part of `bought` that has left the list.
import { ascending } from '../records';
import { matchKey, searchKey } from '../text';

const UNIT_NAMES = {
  g: /^(g|gr|gram|gramme)s?$/,
  kg: /^(kg|kilo|kilogram|kilogramme)s?$/,
  ml: /^(ml|millilitre|milliliter)s?$/,
  l: /^(l|litres?|liters?)$/,
  pcs: /^(pc|piece)s?$/,
  tbsp: /^(tbsps?|tablespoons?|cas|cs|(c|cuil+|cuilleres?)asoupe)$/,
  tsp: /^(tsps?|teaspoons?|cac|cc|(c|cuil+|cuilleres?)acafe)$/,
};

export const UNITS = Object.keys(UNIT_NAMES);
export const MAX_INGREDIENTS = 100;
export const NOTHING_BOUGHT = { bought: 0, cleared: 0 };

// Sums of fractions differ in their last digits, depending on the order of the meals.
const ROUNDING_NOISE = 1e-9;

const isMore = (quantity, than) => quantity > than * (1 + ROUNDING_NOISE);

/** The one of `UNITS` that a word of either language names, if any. */
export const unitNamed = (word) =>
  UNITS.find((unit) => UNIT_NAMES[unit].test(searchKey(word).replace(/[. ]/g, '')));

/** Pieces are bought whole. */
export const toBuy = ({ quantity, unit }) =>
  unit === 'pcs' ? Math.ceil(quantity * (1 - ROUNDING_NOISE)) : quantity;

/**
 * What is needed of each name and unit among the ingredients of a week's meals, scaled to each meal's people.
 * Something without a quantity, such as salt, has no unit and is needed once.
 */
export function sumIngredients(uses) {
  const needs = new Map();
  for (const { name, quantity, people, baseServings, ...use } of uses) {
    const unit = quantity === null ? '' : use.unit;
    const lineKey = `${unit} ${matchKey(name)}`;
    if (!needs.has(lineKey)) needs.set(lineKey, { lineKey, name, unit, quantity: unit ? 0 : 1 });
    if (unit) needs.get(lineKey).quantity += (quantity * people) / baseServings;
  }
  return [...needs.values()].sort(
    ascending(
      ({ name }) => searchKey(name),
      ({ unit }) => unit,
    ),
  );
}

/** A ticked line for what was bought and not cleared, then an open one for the rest; either may be missing. */
export function linesOf(need, { bought, cleared } = NOTHING_BOUGHT) {
  const line = (id, quantity, state) => ({ ...need, id, quantity: need.unit ? quantity : null, ...state });
  const covered = Math.min(bought, need.quantity);
  const isTicked = isMore(covered, cleared);
  const openId = isTicked ? `more/${need.lineKey}` : need.lineKey;
  return [
    isTicked && line(need.lineKey, covered - cleared, { checked: true, isMore: false }),
    isMore(need.quantity, bought) &&
      line(openId, need.quantity - bought, { checked: false, isMore: bought > 0 }),
  ].filter(Boolean);
}

const singular = (word) => matchKey(word).replace(/(e?s|x|e)+$/, '');

/** The one of `namesakes` that a new extra joins, as it then is; undefined if its unit keeps it apart. */
export function joinedExtra(extra, namesakes) {
  const agrees = ({ quantity, unit }) =>
    quantity === null || extra.quantity === null || singular(unit || 'pcs') === singular(extra.unit || 'pcs');
  const same = namesakes.find(agrees);
  if (!same) return undefined;
  if (same.checked) return { ...same, ...extra, checked: false };
  return extra.quantity === null
    ? same
    : {
        ...same,
        quantity: (same.quantity ?? 0) + extra.quantity,
        unit: same.quantity > extra.quantity ? same.unit : extra.unit,
      };
}

/** Two decimals, or as many more as it takes for a small quantity to keep three digits. */
export const quantityDigits = (quantity) => Math.max(2, 2 - Math.floor(Math.log10(quantity)));
