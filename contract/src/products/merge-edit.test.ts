import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeProductEdit } from './merge-edit';
import { DEFAULT_PRODUCT_FIELDS } from './schemas';

const LARGE = { id: 'large', name: 'Large', priceDeltaKobo: 100_000, stock: 10 };
const SMALL = { id: 'small', name: 'Small', priceDeltaKobo: 0, stock: null };

function mergeVariationLists({ base, edited, current }) {
  const { fields, conflicts } = mergeProductEdit({
    base: { ...DEFAULT_PRODUCT_FIELDS, variations: base },
    edited: { ...DEFAULT_PRODUCT_FIELDS, variations: edited },
    current: { ...DEFAULT_PRODUCT_FIELDS, variations: current },
  });
  return { variations: fields.variations, conflicts };
}

const stockArbitrary = fc.option(fc.nat(2));
const variationArbitrary = fc.record(
  {
    id: fc.constantFrom('a', 'b', 'c'),
    name: fc.constantFrom('Large', 'Small'),
    priceDeltaKobo: fc.nat(1),
    stock: stockArbitrary,
  },
  { noNullPrototype: true },
);
const productArbitrary = fc
  .record({
    priceKobo: fc.nat(2),
    stock: stockArbitrary,
    variations: fc.uniqueArray(variationArbitrary, { selector: ({ id }) => id }),
  })
  .map((fields) => ({ ...DEFAULT_PRODUCT_FIELDS, ...fields }));

test('an edit of an unchanged product is applied as it is', () => {
  const property = fc.property(productArbitrary, productArbitrary, (base, edited) => {
    expect(mergeProductEdit({ base, edited, current: base })).toEqual({
      fields: edited,
      conflicts: [],
    });
  });
  fc.assert(property, { seed: 1 });
});

test('an empty edit leaves the current product as it is', () => {
  const property = fc.property(productArbitrary, productArbitrary, (base, current) => {
    expect(mergeProductEdit({ base, edited: base, current })).toEqual({
      fields: current,
      conflicts: [],
    });
  });
  fc.assert(property, { seed: 1 });
});

test('a repeated edit has no conflict with its own result', () => {
  const property = fc.property(
    productArbitrary,
    productArbitrary,
    productArbitrary,
    (base, edited, current) => {
      const { fields } = mergeProductEdit({ base, edited, current });
      expect(mergeProductEdit({ base, edited, current: fields })).toEqual({
        fields,
        conflicts: [],
      });
    },
  );
  fc.assert(property, { seed: 1 });
});

test('variations added on both sides are all kept', () => {
  expect(mergeVariationLists({ base: [], edited: [LARGE], current: [SMALL] })).toEqual({
    variations: [LARGE, SMALL],
    conflicts: [],
  });
});

test('a variation that someone else removed stays removed', () => {
  const renamedSmall = { ...SMALL, name: 'Regular' };
  expect(
    mergeVariationLists({ base: [LARGE, SMALL], edited: [LARGE, renamedSmall], current: [SMALL] }),
  ).toEqual({ variations: [renamedSmall], conflicts: [] });
});

test('editing a variation that someone else removed is a conflict', () => {
  const { conflicts } = mergeVariationLists({
    base: [LARGE],
    edited: [{ ...LARGE, stock: 20 }],
    current: [],
  });
  expect(conflicts).toMatchObject([{ field: 'variations', variationName: 'Large' }]);
});
