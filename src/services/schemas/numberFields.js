// Numbers as people type them: with a comma or a dot, as a fraction, or followed by their field's own unit.
import * as z from 'zod';
import { currentLocale } from '../../store/preferences';
import { readNumber, splitUnit } from '../../utils/numbers';
import { unitNamed } from '../../utils/rules/shopping';
import { FIELD_CAPACITY, searchKey } from '../../utils/text';
import { isBlank, refuse } from './fields';

const HOURS_AND_MINUTES = /^(?:h|hrs?|hours?|heures?)(?: ?([0-5]?\d) ?(?:m|mn|mins?|minutes?)?)?$/;
const QUANTITY_RANGE = { min: 0.000001, max: 100_000, problem: 'notQuantity' };
const LONGEST_UNIT = 20;
const MILLILITRES_IN = new Map(Object.entries({ cl: 10, dl: 100 }));

// "500 cc" on a shopping list is not 500 teaspoons.
const SPOONS = ['tbsp', 'tsp'];

const readDigits = (text, whole) =>
  readNumber(text, { whole, decimalMark: currentLocale().format.decimalMark });

/** A field that gives { value, unit }. `read(digits, unit)` gives that too, or a { problem }. */
const measure = ({ min, max, problem: rangeProblem = 'outOfRange' }, read) =>
  z.string().transform((typed, context) => {
    if (isBlank(typed)) return refuse(context, 'required');
    if (typed.length >= FIELD_CAPACITY) return refuse(context, 'notNumber');
    const { problem, ...result } = read(...splitUnit(typed));
    if (problem) return refuse(context, problem);
    return result.value >= min && result.value <= max
      ? result
      : refuse(context, rangeProblem, { params: { min, max } });
  });

/** `units` is the pattern of the words, in either language, that may follow the number. */
const readIn = (units, whole) => (digits, unit) =>
  new RegExp(`^(?:(?:${units})s?\\.?)?$`).test(searchKey(unit))
    ? readDigits(digits, whole)
    : { problem: 'notNumber' };

const number = (range, read) => measure(range, read).transform(({ value }) => value);

export const wholeNumber = (min, max, units) => number({ min, max }, readIn(units, true));

export const MAX_KCAL = 5000;

export const kcal = () => wholeNumber(0, MAX_KCAL, 'k?cal|calorie');

const PEOPLE = 'p|pers|person|personne|people';

export const people = () => wholeNumber(1, 20, PEOPLE);

export const servings = () => wholeNumber(1, 1000, `${PEOPLE}|serving|portion|part`);

export const weightKg = () =>
  number({ min: 30, max: 300 }, (digits, unit) =>
    unit === '' || unitNamed(unit) === 'kg' ? readDigits(digits, false) : { problem: 'notNumber' },
  );

export const minutes = () =>
  number({ min: 1, max: 1440 }, (digits, unit) => {
    const [isInHours, rest = 0] = HOURS_AND_MINUTES.exec(searchKey(unit)) ?? [];
    if (!isInHours) return readIn('m|mn|min|minute', true)(digits, unit);
    const { value, problem } = readDigits(digits, false);
    return { problem, value: Math.round(60 * value) + Number(rest) };
  });

/** An ingredient's. Its `unit` is one of the list's, if one was typed. */
export const quantity = () =>
  measure(QUANTITY_RANGE, (digits, typedUnit) => {
    const read = readDigits(digits, false);
    const millilitres = MILLILITRES_IN.get(searchKey(typedUnit));
    if (millilitres) return { ...read, value: read.value * millilitres, unit: 'ml' };
    const unit = unitNamed(typedUnit);
    return { unit, problem: typedUnit && !unit && 'unknownUnit', ...read };
  });

/** An extra's, in any unit or none: "2 kg", "3 bottles". */
export const freeQuantity = () =>
  measure(QUANTITY_RANGE, (digits, typedUnit) => {
    const unit = unitNamed(typedUnit);
    return {
      unit: unit && !SPOONS.includes(unit) ? unit : typedUnit.replace(/[\s\0]+/g, ' '),
      problem: typedUnit.length > LONGEST_UNIT && 'unitTooLong',
      ...readDigits(digits, false),
    };
  });
