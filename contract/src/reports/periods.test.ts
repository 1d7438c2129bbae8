import fc from 'fast-check';
import { expect, test } from 'vitest';

import { shiftDate } from '../core/lagos-time';
import { getComparisonRange, getPeriodRange, periodSchema } from './periods';

test('a Sunday belongs to the week that began on Monday', () => {
  expect(getPeriodRange('week', '2027-01-10')).toEqual({ from: '2027-01-04', to: '2027-01-11' });
});

test('periods contain their date and follow one another without a gap', () => {
  const dates = fc.nat(3000).map((dayCount) => shiftDate('2024-01-01', dayCount));
  const property = fc.property(fc.constantFrom(...periodSchema.options), dates, (period, date) => {
    const { from, to } = getPeriodRange(period, date);
    return from <= date && date < to && getPeriodRange(period, to).from === to;
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['on 10 March', '2027-03-10', '2027-02-11'],
  ['on 30 March', '2027-03-30', '2027-03-01'],
  ['once it has ended', '2027-04-02', '2027-03-01'],
])('March is compared with the matching days of February %s', (_description, today, expectedTo) => {
  const march = getPeriodRange('month', '2027-03-01');
  expect(getComparisonRange('month', march, today)).toEqual({ from: '2027-02-01', to: expectedTo });
});
