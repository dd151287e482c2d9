import * as fc from 'fast-check';
import { keepUnchanged } from '../../src/utils/keepUnchanged';

const anyData = fc.json({ maxDepth: 3 }).filter((json) => !json.includes('__proto__'));

test('the result always equals the new value, and is the old one when nothing changed', () => {
  fc.assert(
    fc.property(anyData, anyData, (before, after) => {
      const previous = JSON.parse(before);
      expect(keepUnchanged(previous, JSON.parse(after))).toEqual(JSON.parse(after));
      expect(keepUnchanged(previous, JSON.parse(before))).toBe(previous);
    }),
  );
});

test('rows are reused when one before them goes', () => {
  const rowsOf = (ids) => ({ rows: [...ids].map((id) => ({ id })) });
  const previous = rowsOf('abc');
  const { rows } = keepUnchanged(previous, rowsOf('bc'));
  expect(rows.map((row) => previous.rows.indexOf(row))).toEqual([1, 2]);
});
