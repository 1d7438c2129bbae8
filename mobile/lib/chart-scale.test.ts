import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getAxisTicks } from './chart-scale';

test.each([
  [0, [0]],
  [1, [0, 1, 2]],
  [3, [0, 2, 4]],
  [18_450_000, [0, 10_000_000, 20_000_000]],
])('a maximum of %d has the ticks %j', (maxValue, expected) => {
  expect(getAxisTicks(maxValue)).toEqual(expected);
});

test('the tallest bar fills between half and all of the axis', () => {
  const fitsAxis = (maxValue: number) => {
    const axisMax = Math.max(...getAxisTicks(maxValue));
    return maxValue <= axisMax && maxValue >= axisMax / 2;
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 1e14 }), fitsAxis), { seed: 1 });
});
