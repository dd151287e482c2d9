import * as fc from 'fast-check';
import { localeFor } from '../../src/i18n';
import {
  freeQuantity,
  kcal,
  minutes,
  people,
  quantity,
  weightKg,
} from '../../src/services/schemas/numberFields';
import { readNumber } from '../../src/utils/numbers';
import { kcalBurnedBy } from '../../src/utils/rules/calories';
import { linkLabel } from '../../src/utils/rules/dreams';
import { joinedExtra, sumIngredients } from '../../src/utils/rules/shopping';
import { dayPercent } from '../../src/utils/rules/tasks';
import { goalPercent } from '../../src/utils/rules/weight';
import { levelOf } from '../../src/utils/rules/xp';

const anyKg = fc.integer({ min: 300, max: 3000 }).map((tenths) => tenths / 10);

test('only an untouched day is 0%, and only a finished one 100%', () => {
  fc.assert(
    fc.property(fc.nat(1000), fc.nat(1000), (doneCount, open) => {
      const percent = dayPercent({ doneCount, total: doneCount + open });
      expect([percent === 0, percent === 100]).toEqual([doneCount === 0, doneCount > 0 && open === 0]);
    }),
    {
      examples: [
        [199, 1],
        [1, 999],
        [0, 0],
      ],
    },
  );
});

test('a level and its bar add up to the total XP', () => {
  fc.assert(
    fc.property(fc.nat(100_000), (xp) => {
      const { level, percent, xpToNext } = levelOf(xp);
      expect([(level - 1) * 100 + percent, percent + xpToNext]).toEqual([xp, 100]);
    }),
  );
});

test('goal progress stays within 0 and 100, and is 100 only at or past the target', () => {
  fc.assert(
    fc.property(anyKg, anyKg, anyKg, (start, target, latest) => {
      const percent = goalPercent({ startWeightKg: start, targetWeightKg: target }, latest);
      const isReached =
        latest === target || (target < start && latest < target) || (target > start && latest > target);
      expect(percent >= 0 && percent <= 100).toBe(true);
      expect(percent === 100).toBe(isReached);
    }),
    {
      examples: [
        [80, 80, 80],
        [80, 80, 81],
        [200, 80, 80.1],
      ],
    },
  );
});

test.each([
  ['low', 120],
  ['medium', 210],
  ['high', 300],
])('30 minutes at %s intensity burn %d kcal', (intensity, kcal) => {
  expect(kcalBurnedBy({ durationMin: 30, intensity })).toBe(kcal);
});

describe('shopping lines', () => {
  const linesOf = (...uses) =>
    sumIngredients(
      uses.map(([name, quantity, unit = 'pcs']) => ({ name, quantity, unit, people: 1, baseServings: 1 })),
    ).map(({ name, quantity, unit }) => `${name} ${quantity} ${unit}`);

  test('300 g for 4, planned for 6, is 450 g', () => {
    expect(
      sumIngredients([{ name: 'rice', unit: 'g', quantity: 300, baseServings: 4, people: 6 }]),
    ).toMatchObject([{ quantity: 450 }]);
  });

  test('match across case, spaces and the two ways to write an accent', () => {
    expect(linesOf(['Eggs', 3], ['eggs ', 2], ['Échalote', 1], ['e\u0301chalote', 1])).toEqual([
      'Échalote 2 pcs',
      'Eggs 5 pcs',
    ]);
  });

  test('keep different accents and units apart', () => {
    expect(linesOf(['pâte', 1], ['pâté', 1], ['rice', 1, 'kg'], ['rice', 1, 'g'])).toHaveLength(4);
  });
});

describe('typed numbers', () => {
  test('read the same with a comma or a dot, and with stray spaces', () => {
    fc.assert(
      fc.property(
        fc.nat(999_999),
        fc.constantFrom(',', '.'),
        fc.constantFrom(',', '.'),
        (cents, typedMark, decimalMark) => {
          const typed = ` ${String(cents / 100).replace('.', typedMark)}\u00a0`;
          expect(readNumber(typed, { decimalMark })).toEqual({ value: cents / 100 });
        },
      ),
    );
  });

  test.each([
    ['2 000', true, { value: 2000 }],
    ['2,000', true, { value: 2000 }],
    ['1\u202f250,5', false, { value: 1250.5 }],
    ['1.250', false, { value: 1.25 }],
    ['0,125', false, { value: 0.125 }],
    ['1,250', false, { problem: 'unclearNumber' }],
    ['1 1/2', false, { value: 1.5 }],
    ['¾', false, { value: 0.75 }],
    ['1/0', false, { problem: 'notNumber' }],
    ['2,5', true, { problem: 'notWhole' }],
    ['8 4', false, { problem: 'notNumber' }],
    ['84,5,1', false, { problem: 'notNumber' }],
    ['1e3', false, { problem: 'notNumber' }],
  ])('"%s" (whole: %s) in English is %j', (typed, whole, result) => {
    expect(readNumber(typed, { whole, decimalMark: '.' })).toEqual(result);
  });
});

test.each([
  ['1h30', 90, minutes],
  ['1 H 05 min', 65, minutes],
  ['1,5 h', 90, minutes],
  ['45 min', 45, minutes],
  ['45 kg', undefined, minutes],
  ['72 kg', 72, weightKg],
  ['72 kilogrammes', 72, weightKg],
  ['160 lb', undefined, weightKg],
  ['2 000 Kcal', 2000, kcal],
  ['4 pers.', 4, people],
  ['2 c. à soupe', { value: 2, unit: 'tbsp' }, quantity],
  ['20 cl', { value: 200, unit: 'ml' }, quantity],
  ['500 cc', { value: 500, unit: 'cc' }, freeQuantity],
])('"%s" in its field is %j', (typed, value, field) => {
  expect(field().safeParse(typed).data).toEqual(value);
});

test('a third is shown for editing as it was typed', () => {
  expect([1 / 3, 4 / 3, 0.5, 0.333].map(localeFor('fr', 'fr', true).format.editable)).toEqual([
    '1/3',
    '4/3',
    '0,5',
    '0,333',
  ]);
});

test('an extra of 1 bottle joins one of 2 bottles', () => {
  expect(joinedExtra({ quantity: 1, unit: 'bottle' }, [{ quantity: 2, unit: 'bottles' }])).toEqual({
    quantity: 3,
    unit: 'bottles',
  });
});

test('an extra of 2 joins one of 4 pieces', () => {
  expect(joinedExtra({ quantity: 2, unit: '' }, [{ quantity: 4, unit: 'pcs' }])).toEqual({
    quantity: 6,
    unit: 'pcs',
  });
});

test('a link whose label cannot be seen shows its host', () => {
  expect(linkLabel({ label: '\u3164\ufff0', url: 'https://example.org/a' })).toBe('example.org');
});
