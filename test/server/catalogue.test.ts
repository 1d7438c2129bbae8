import { randomUUID } from 'node:crypto';

import { pathFor } from '@rumfa/contract/core/endpoint';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { BYTES_PER_MEGABYTE } from '@rumfa/contract/media/schemas';
import { catalogueEndpoints } from '@rumfa/contract/products/catalogue-endpoints';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { uploadFile, uploadMedia } from '@rumfa/dev/actors/media';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { addProduct, createOptionGroup, createVariation } from '@rumfa/dev/actors/products';
import { addBranch } from '@rumfa/dev/actors/profile';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createImage } from '../support/images';
import { newMember, newOwner, openShop } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();

async function exportCsv({ token, branchId }) {
  const response = await fetch(
    stack.url + pathFor(catalogueEndpoints.catalogueExport, { branchId }),
    { headers: { authorization: `Bearer ${token}` } },
  );
  return response.text();
}

function previewCsv({ token, branchId }, csv) {
  return uploadFile(
    { url: stack.url, token },
    catalogueEndpoints.catalogueImportPreview,
    { branchId, query: {} },
    csv,
  );
}

function importCsv({ token, branchId }, csv, id = randomUUID()) {
  return uploadFile(
    { url: stack.url, token },
    catalogueEndpoints.catalogueImport,
    { branchId, query: { id } },
    csv,
  );
}

function copyCatalogue({ call, branchId }, target) {
  return call(catalogueEndpoints.catalogueCopy, {
    branchId,
    body: { targetBranchId: target.branchId },
  });
}

async function listProducts({ call, branchId }) {
  return (await call(productEndpoints.productList, { branchId, query: {} })).items;
}

async function addFullProduct(owner) {
  return addProduct(owner, {
    stock: 10,
    images: [
      await uploadMedia(
        { url: stack.url, token: owner.token },
        await createImage().jpeg().toBuffer(),
      ),
    ],
    variations: [createVariation('Small', -50_000), createVariation('Large', 100_000, 4)],
    optionGroups: [
      createOptionGroup('Protein', { minChoices: 1, maxChoices: 1 }, { Chicken: 150_000 }),
    ],
  });
}

describe('export', () => {
  test('an export has a row for each product and variation', async () => {
    const owner = await newOwner(stack);
    const { id } = await addFullProduct(owner);
    expect((await exportCsv(owner)).trim().split('\r\n')).toEqual([
      'Name,Variation,Category,Price,Stock,Low stock at,Available,ID',
      `Party jollof,,Rice,3500.00,10,5,Yes,${id}`,
      `Party jollof,Small,Rice,3000.00,,,,${id}`,
      `Party jollof,Large,Rice,4500.00,4,,,${id}`,
    ]);
  });

  test('a cell that would run as a formula is escaped', async () => {
    const owner = await newOwner(stack);
    await addProduct(owner, {
      name: '=1+1',
      categoryName: '@SUM(A1)',
      variations: [createVariation('+Large')],
    });
    expect(await exportCsv(owner)).toContain(`"'=1+1","'+Large","'@SUM(A1)"`);
  });

  test('an export of arbitrary products re-imports with no change', async () => {
    const name = fc
      .string({ unit: fc.constantFrom(...`=+-@'",; \n5aẸ₦`), maxLength: 4 })
      .filter((value) => value.trim() !== '');
    const stock = fc.option(fc.nat(1_000_000));
    const variation = fc
      .tuple(name, fc.integer({ min: -100, max: 100 }), stock)
      .map((values) => createVariation(...values));
    const product = fc.record({
      name,
      categoryName: fc.option(name, { nil: '' }),
      priceKobo: fc.integer({ min: 100 }),
      stock,
      switchedOn: fc.boolean(),
      variations: fc.array(variation, { maxLength: 1 }),
    });
    const owner = await newOwner(stack);
    await Promise.all(
      fc.sample(product, { seed: 1, numRuns: 80 }).map((fields) => addProduct(owner, fields)),
    );

    expect(await previewCsv(owner, await exportCsv(owner))).toMatchObject({
      unchangedCount: 80,
      added: { entries: [] },
      changed: { entries: [] },
      refused: { entries: [] },
    });
  });
});

describe('import', () => {
  const MIXED_CSV = 'Name,Price\nZobo,800\nParty jollof,4000\nKunu,free';

  test('a preview lists added, changed and refused rows', async () => {
    expect(await previewCsv(await openShop(stack), MIXED_CSV)).toMatchObject({
      added: { entries: [{ rowNumber: 2, name: 'Zobo', detail: '₦800.00' }] },
      changed: {
        entries: [{ rowNumber: 3, name: 'Party jollof', detail: 'Price: ₦3,500.00 → ₦4,000.00' }],
      },
      refused: { entries: [{ rowNumber: 4, name: 'Kunu' }] },
    });
  });

  test('one refused row stops the whole import', async () => {
    const shop = await openShop(stack);
    await expect(importCsv(shop, MIXED_CSV)).rejects.toThrow('Nothing was imported. Row 4');
    expect(await listProducts(shop)).toEqual([shop.product]);
  });

  test('an edited export keeps photos, options and variation ids', async () => {
    const owner = await newOwner(stack);
    const product = await addFullProduct(owner);
    await importCsv(owner, (await exportCsv(owner)).replaceAll('Party jollof', 'Smoky jollof'));
    expect(await listProducts(owner)).toEqual([{ ...product, name: 'Smoky jollof' }]);
  });

  test("importing another business's export leaves that business unchanged", async () => {
    const shop = await openShop(stack);
    await importCsv(await newOwner(stack), (await exportCsv(shop)).replace('3500.00', '1.00'));
    expect(await listProducts(shop)).toEqual([shop.product]);
  });

  test('a retry returns the first result and keeps the stock left after sales', async () => {
    const shop = await openShop(stack);
    const [csv, importId] = ['Name,Stock\nParty jollof,10', randomUUID()];
    await importCsv(shop, csv, importId);
    await serveOrder(shop, (await shop.paidOrder({ qty: 4 })).id);
    expect(await importCsv(shop, csv, importId)).toEqual({ addedCount: 0, changedCount: 1 });
    expect(await listProducts(shop)).toMatchObject([{ stock: 6 }]);
  });

  test('two concurrent imports of one file add each product once', async () => {
    const owner = await newOwner(stack);
    await Promise.all([
      importCsv(owner, 'Name,Price\nZobo,800'),
      importCsv(owner, 'Name,Price\nZobo,800'),
    ]);
    expect(await listProducts(owner)).toHaveLength(1);
  });

  test('10,000 rows import, export and preview as unchanged', async () => {
    const owner = await newOwner(stack);
    const rows = Array.from({ length: 10_000 }, (_, index) => `Dish ${index},${index}.50`);
    await importCsv(owner, ['Name,Price', ...rows].join('\n'));
    expect((await previewCsv(owner, await exportCsv(owner))).unchangedCount).toBe(10_000);
  });

  test('a file over 5 MB is refused', async () => {
    const preview = previewCsv(await newOwner(stack), 'a'.repeat(5 * BYTES_PER_MEGABYTE + 1));
    await expect(preview).rejects.toMatchObject({ code: 'too_large' });
  });
});

describe('copy', () => {
  test('a copy has the photos, variations and options, with tracked stock at 0', async () => {
    const owner = await newOwner(stack);
    const { name, priceKobo, images, optionGroups } = await addFullProduct(owner);
    const target = await addBranch(owner);
    await copyCatalogue(owner, target);
    expect(await listProducts(target)).toMatchObject([
      {
        name,
        priceKobo,
        images,
        optionGroups,
        stock: 0,
        variations: [
          { name: 'Small', stock: null },
          { name: 'Large', stock: 0 },
        ],
      },
    ]);
  });

  test('a product that the target already has is left unchanged', async () => {
    const shop = await openShop(stack);
    const target = await addBranch(shop);
    const targetProduct = await addProduct(target, { priceKobo: 400_000 });
    expect(await copyCatalogue(shop, target)).toEqual({ addedCount: 0, skippedCount: 1 });
    expect(await listProducts(target)).toEqual([targetProduct]);
  });

  test('two concurrent copies add each product once', async () => {
    const shop = await openShop(stack);
    const target = await addBranch(shop);
    await Promise.all([copyCatalogue(shop, target), copyCatalogue(shop, target)]);
    expect(await listProducts(target)).toHaveLength(1);
  });

  test("a copy's photo outlives the deleted original", async () => {
    const owner = await newOwner(stack);
    const product = await addFullProduct(owner);
    await copyCatalogue(owner, await addBranch(owner));
    await owner.call(productEndpoints.productDelete, {
      branchId: owner.branchId,
      productId: product.id,
    });
    await stack.passTime(DAY_MINUTES);
    expect((await fetch(stack.url + product.images[0], { method: 'HEAD' })).status).toBe(200);
  });

  test("another business's branch is not found as a target", async () => {
    await expect(copyCatalogue(await openShop(stack), await newOwner(stack))).rejects.toMatchObject(
      { code: 'not_found' },
    );
  });

  test('a manager cannot copy into another branch', async () => {
    const owner = await newOwner(stack);
    const manager = await newMember(stack, owner, 'manager');
    await expect(copyCatalogue(manager, await addBranch(owner))).rejects.toMatchObject({
      code: 'not_allowed',
    });
  });
});
