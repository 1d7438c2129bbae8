import { expect, test } from 'vitest';

import { describeChange, describeDateRange } from './revenue-labels';

test.each([
  ['2027-01-08', '2027-01-09', 'today'],
  ['2027-01-07', '2027-01-08', 'yesterday'],
  ['2027-01-04', '2027-01-11', '4–10 January'],
  ['2026-12-28', '2027-01-04', '28 Dec – 3 Jan'],
  ['2026-12-01', '2027-01-01', 'December 2026'],
])('[%s, %s) reads as "%s" on 8 January 2027', (from, to, expected) => {
  expect(describeDateRange({ from, to }, '2027-01-08')).toBe(expected);
});

test.each([
  [112_000, 100_000, 'Up 12%'],
  [0, 100_000, 'Down 100%'],
  [50_000, 0, 'Up ₦500.00'],
  [50_000, -10_000, 'Up ₦600.00'],
  [0, 0, 'No change'],
])('a net of %d kobo after %d reads as "%s"', (netKobo, previousNetKobo, expected) => {
  expect(describeChange(netKobo, previousNetKobo)).toBe(expected);
});
