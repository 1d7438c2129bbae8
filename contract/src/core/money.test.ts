import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatNaira, MAX_KOBO, parseNaira, shareOf } from './money';

test.each(['1024.35', '₦1,024.35', 'N1024.35', ' 1,024.35 ', 'ngn 1 024.35'])(
  '"%s" is 102,435 kobo',
  (typed) => {
    expect(parseNaira(typed)).toBe(102_435);
  },
);

test.each(['1024.355', '', '.', '1,02', '1.024,35', '1e3', 'free'])('"%s" is refused', (typed) => {
  expect(parseNaira(typed)).toBeNull();
});

test('amounts are shown with two decimals and read back unchanged', () => {
  expect([0, 5, -3_245_000, 1_234_567_800].map(formatNaira)).toEqual([
    '₦0.00',
    '₦0.05',
    '−₦32,450.00',
    '₦12,345,678.00',
  ]);
  const roundTrips = (kobo) => parseNaira(formatNaira(kobo)) === kobo;
  fc.assert(fc.property(fc.integer({ min: -MAX_KOBO, max: MAX_KOBO }), roundTrips), { seed: 1 });
});

test('a share rounds half up', () => {
  expect([9, 10, 29, 30].map((kobo) => shareOf(kobo, 5, 100))).toEqual([0, 1, 1, 2]);
});
