import { randomUUID } from 'node:crypto';

import { DEFAULT_PRODUCT_FIELDS } from '@rumfa/contract/products/schemas';
import { expect, test } from 'vitest';

import { parseImportFile } from './parse-import-file';
import { planImport } from './plan-import';

const SMALL = { id: randomUUID(), name: 'Small', priceDeltaKobo: -100_000, stock: 3 };
const BEANS = {
  ...DEFAULT_PRODUCT_FIELDS,
  id: randomUUID(),
  name: 'Ẹ̀wà àgọ̀yìn',
  categoryName: 'Beans',
  priceKobo: 250_000,
  stock: 6,
  variations: [SMALL],
};

function planText(text: string, { products = [BEANS], stockMode = 'replace' } = {}) {
  return planImport(parseImportFile(Buffer.from(text)), products, stockMode);
}

test('a row matched by name changes only the cells that have a value', () => {
  const { changed } = planText('Name,Category,Price,Stock\nEWA AGOYIN,,,9');
  expect(changed).toMatchObject([{ product: { ...BEANS, stock: 9 }, detail: 'Stock: 6 → 9' }]);
});

test('a row matched by id can rename the product', () => {
  expect(planText(`Name,ID\nBeans and sauce,${BEANS.id}`).changed).toMatchObject([
    { product: { id: BEANS.id, name: 'Beans and sauce' } },
  ]);
});

test("a row with another branch's id is added under a new id", () => {
  const foreignId = randomUUID();
  const { added } = planText(`Name,Price,ID\nZobo,800,${foreignId}`);
  expect(added).toMatchObject([{ product: { id: expect.not.stringContaining(foreignId) } }]);
});

test.each([
  ['Available', 'Yes', 'No'],
  ['Low stock at', '2', '5'],
])('variation rows that disagree on %s are refused', (header, firstValue, secondValue) => {
  const { refused } = planText(
    `Name,Size,Price,${header}\nZobo,Cup,800,${firstValue}\nZobo,Litre,2000,${secondValue}`,
  );
  expect(refused).toMatchObject([
    { detail: expect.stringContaining(`${header} applies to the whole product`) },
  ]);
});

test("Available on a later variation's row applies to the product, and the preview says so", () => {
  const { added } = planText('Name,Size,Price,Available\nZobo,Cup,800,\nZobo,Litre,2000,No');
  expect(added).toMatchObject([
    { product: { switchedOn: false }, detail: expect.stringContaining('Not available') },
  ]);
});

test('variation rows under one name make one product', () => {
  const { added } = planText(
    'Name,Category,Size,Price,Stock\nZobo,Drinks,Cup,800,\n,,Litre,2000,12',
  );
  const expectedVariations = [
    { name: 'Cup', priceDeltaKobo: 0, stock: null },
    { name: 'Litre', priceDeltaKobo: 120_000, stock: 12 },
  ];
  expect(added).toMatchObject([
    {
      product: {
        name: 'Zobo',
        categoryName: 'Drinks',
        priceKobo: 80_000,
        stock: null,
        variations: expectedVariations,
      },
    },
  ]);
});

test('a changed variation keeps its id', () => {
  const { changed } = planText('Name,Variation,Price\nEwa agoyin,small,2000');
  expect(changed).toMatchObject([
    {
      product: { variations: [{ ...SMALL, priceDeltaKobo: -50_000 }] },
      detail: 'Small price: ₦1,500.00 → ₦2,000.00',
    },
  ]);
});

test('one name in two categories makes two products', () => {
  expect(
    planText('Name,Category,Price\nChicken,Grills,3000\nChicken,Shawarma,2500').added,
  ).toHaveLength(2);
});

test('stock mode "keep" ignores the stock of existing products and variations', () => {
  const plan = planText(
    'Name,Variation,Price,Stock\nEwa agoyin,,,10\nEwa agoyin,Small,,10\nZobo,,800,10',
    { stockMode: 'keep' },
  );
  expect(plan).toMatchObject({
    added: [{ product: { stock: 10 } }],
    changed: [],
    unchangedCount: 1,
    changesStock: false,
  });
});

test.each([
  ['a duplicate row', 'Name,Price\nZobo,800\nzobo,900', 3, 'Row 2 is the same product'],
  ['a copied id', `Name,ID\nEwa,${BEANS.id}\nZobo,${BEANS.id}`, 3, 'clear the ID'],
  ['a new product without a price', 'Name,Price\nSOUPS,', 2, 'needs a price'],
  [
    'a price that takes a variation below zero',
    'Name,Price\nEwa agoyin,500',
    2,
    'Small cannot cost less than ₦0.00',
  ],
  [
    'an overlong name',
    `Name,Price\n${'a'.repeat(121)},500`,
    2,
    'Name: Use 120 characters or fewer',
  ],
])('%s is refused', (_case, text, rowNumber, expectedCause) => {
  expect(planText(text).refused).toMatchObject([
    { rowNumber, detail: expect.stringContaining(expectedCause) },
  ]);
});

test('a name that two products share is refused as ambiguous', () => {
  const { refused } = planText('Name,Price\nEwa agoyin,3000', {
    products: [BEANS, { ...BEANS, id: randomUUID() }],
  });
  expect(refused).toMatchObject([{ detail: expect.stringContaining('More than one product') }]);
});
