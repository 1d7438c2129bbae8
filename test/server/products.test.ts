import { randomUUID } from 'node:crypto';

import { MARKETPLACE_NAMESPACE } from '@rumfa/contract/core/events';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { productUpdated } from '@rumfa/contract/products/events';
import { uploadMedia } from '@rumfa/dev/actors/media';
import { serveOrder } from '@rumfa/dev/actors/orders';
import {
  addProduct,
  createOptionGroup,
  createVariation,
  usualLine,
} from '@rumfa/dev/actors/products';
import { readAllPages } from '@rumfa/dev/customer/visit';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { describe, expect, test } from 'vitest';

import { createImage } from '../support/images';
import { alertsOf } from '../support/records';
import { newOwner, openShop } from '../support/shop';
import { listenAs, outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

function readProduct({ call, branchId, product }) {
  return call(productEndpoints.productDetail, { branchId, productId: product.id });
}

/** Saves every field, as an editor that was opened when the product was created does. */
function saveEditor({ call, branchId, product }, changes) {
  return call(productEndpoints.productUpdate, {
    branchId,
    productId: product.id,
    body: { ...product, ...changes, base: product },
  });
}

function patchProduct({ call, branchId, product }, body) {
  return call(productEndpoints.productUpdate, { branchId, productId: product.id, body });
}

function deleteProduct({ call, branchId, product }) {
  return call(productEndpoints.productDelete, { branchId, productId: product.id });
}

async function sellUnits(shop, qty) {
  await serveOrder(shop, (await shop.paidOrder({ qty })).id);
}

async function listNames({ call, branchId }, query = {}) {
  const products = await readAllPages((cursor) =>
    call(productEndpoints.productList, { branchId, query: { ...query, cursor, limit: 2 } }),
  );
  return products.map(({ name }) => name);
}

async function uploadPhoto({ token }) {
  return uploadMedia({ url: stack.url, token }, await createImage().jpeg().toBuffer());
}

describe('saving an editor', () => {
  test('saving only the name keeps the stock left after sales', async () => {
    const shop = await openShop(stack, { stock: 10 });
    await sellUnits(shop, 4);
    await saveEditor(shop, { name: 'Smoky jollof' });
    expect(await readProduct(shop)).toMatchObject({ name: 'Smoky jollof', stock: 6 });
  });

  test("renaming a variation keeps that variation's stock left after sales", async () => {
    const large = createVariation('Large', 100_000, 10);
    const shop = await openShop(stack, { variations: [large] });
    await sellUnits(shop, 4);
    await saveEditor(shop, { variations: [{ ...large, name: 'Family' }] });
    expect((await readProduct(shop)).variations).toEqual([{ ...large, name: 'Family', stock: 6 }]);
  });

  test('a new stock count is refused when units sold since the editor opened', async () => {
    const shop = await openShop(stack, { stock: 10 });
    await sellUnits(shop, 4);
    await expect(saveEditor(shop, { stock: 20 })).rejects.toMatchObject({
      code: 'changed_meanwhile',
    });
    expect((await readProduct(shop)).stock).toBe(6);
  });

  test('concurrent edits of different fields are both kept', async () => {
    const shop = await openShop(stack);
    await Promise.all([
      saveEditor(shop, { name: 'Smoky jollof' }),
      saveEditor(shop, { priceKobo: 400_000 }),
    ]);
    expect(await readProduct(shop)).toMatchObject({ name: 'Smoky jollof', priceKobo: 400_000 });
  });

  test('of two concurrent edits of one field, one is refused', async () => {
    const shop = await openShop(stack);
    const saves = [400_000, 500_000].map((priceKobo) => saveEditor(shop, { priceKobo }));
    expect(await outcomesOf(saves)).toEqual(['changed_meanwhile', 'ok']);
  });

  test('a repeated create returns the first product', async () => {
    const shop = await openShop(stack);
    expect(await addProduct(shop, { ...shop.product, name: 'Another name' })).toEqual(shop.product);
  });

  test("a create with the id of another business's product is refused", async () => {
    const { product } = await openShop(stack);
    await expect(addProduct(await newOwner(stack), product)).rejects.toMatchObject({
      code: 'id_taken',
    });
  });

  test('a change is emitted to the branch and to the marketplace', async () => {
    const shop = await openShop(stack);
    const listeners = [
      await listenAs(stack, shop.token),
      await listenAs(stack, LOCAL_SECRETS.MARKETPLACE_API_KEY, MARKETPLACE_NAMESPACE),
    ];
    await patchProduct(shop, { switchedOn: false });
    for (const listener of listeners) {
      await expect
        .poll(() => listener.heard(productUpdated.name))
        .toContainEqual({ branchId: shop.branchId, productId: shop.product.id });
    }
  });
});

describe('variations and stock', () => {
  test('a new variation priced below zero is refused', async () => {
    const creation = addProduct(await newOwner(stack), {
      priceKobo: 100_000,
      variations: [createVariation('Small', -100_001)],
    });
    await expect(creation).rejects.toThrow('Small cannot cost less than ₦0.00.');
  });

  test('a price cut that takes a variation below zero is refused', async () => {
    const shop = await openShop(stack, { variations: [createVariation('Small', -100_000)] });
    await expect(patchProduct(shop, { priceKobo: 50_000 })).rejects.toThrow(
      'Small cannot cost less than ₦0.00.',
    );
  });

  test("a variation without its own stock draws on the product's", async () => {
    const shop = await openShop(stack, {
      stock: 10,
      variations: [createVariation('Regular'), createVariation('Large', 0, 8)],
    });
    await sellUnits(shop, 3);
    expect(await readProduct(shop)).toMatchObject({
      stock: 7,
      variations: [{ stock: null }, { stock: 8 }],
    });
  });

  test('falling through the threshold alerts once', async () => {
    const shop = await openShop(stack, { stock: 7, lowStockAt: 5 });
    await sellUnits(shop, 3);
    await sellUnits(shop, 1);
    expect(await alertsOf(stack, shop, 'stock')).toEqual(['Party jollof is running low: 4 left']);
  });

  test('selling out is emitted to the marketplace', async () => {
    const shop = await openShop(stack, { stock: 1 });
    const marketplace = await listenAs(
      stack,
      LOCAL_SECRETS.MARKETPLACE_API_KEY,
      MARKETPLACE_NAMESPACE,
    );
    await sellUnits(shop, 1);
    await expect
      .poll(() => marketplace.heard(productUpdated.name))
      .toContainEqual({ branchId: shop.branchId, productId: shop.product.id });
  });

  test.each([true, false])(
    'after a restock, availability follows the switch (%s)',
    async (switchedOn) => {
      const shop = await openShop(stack, { stock: 0, switchedOn });
      expect((await patchProduct(shop, { stock: 9 })).available).toBe(switchedOn);
    },
  );
});

describe('option groups', () => {
  const protein = createOptionGroup(
    'Protein',
    { minChoices: 1, maxChoices: 1 },
    { Chicken: 150_000, Beef: 100_000 },
  );
  const sides = createOptionGroup(
    'Sides',
    { minChoices: 0, maxChoices: 2 },
    { Plantain: 70_000, Coleslaw: 50_000, 'Moi moi': 80_000 },
  );
  const [chickenId] = protein.options.map(({ id }) => id);
  const sideIds = sides.options.map(({ id }) => id);

  async function orderOptions(optionIds) {
    const shop = await openShop(stack, {
      priceKobo: 350_000,
      variations: [createVariation('Large', 100_000)],
      optionGroups: [protein, sides],
    });
    return shop.unpaidOrder({
      lines: [{ ...usualLine(shop.product, 2), optionIds, note: 'Less pepper' }],
    });
  }

  test('an order line is priced from the variation and the chosen options', async () => {
    expect(await orderOptions([sideIds[0], chickenId])).toMatchObject({
      items: [
        { choices: ['Large', 'Chicken', 'Plantain'], note: 'Less pepper', unitKobo: 670_000 },
      ],
      totalKobo: 1_340_000,
    });
  });

  test.each([
    ['too few options', [], 'Choose at least 1 option from “Protein” for Party jollof.'],
    [
      'too many options',
      [chickenId, ...sideIds],
      'Choose at most 2 options from “Sides” for Party jollof.',
    ],
    ['an unknown option', [chickenId, randomUUID()], 'is not offered'],
    ['a duplicate option', [chickenId, chickenId], 'only once'],
  ])('an order with %s is refused', async (_case, optionIds, expectedMessage) => {
    await expect(orderOptions(optionIds)).rejects.toThrow(expectedMessage);
  });

  test.each([
    [{ minChoices: 3, maxChoices: 3 }, 'The group does not have that many options.'],
    [{ minChoices: 2, maxChoices: 1 }, 'This cannot be less than the minimum.'],
  ])('a group with the unsatisfiable limits %o is refused', async (limits, expectedMessage) => {
    await expect(
      addProduct(await newOwner(stack), { optionGroups: [{ ...protein, ...limits }] }),
    ).rejects.toThrow(expectedMessage);
  });
});

describe('listing', async () => {
  const owner = await newOwner(stack);
  await addProduct(owner, { name: 'Ẹ̀wà àgọ̀yìn', categoryName: 'Beans', stock: 4 });
  await addProduct(owner, { name: 'Ƙosai', categoryName: 'beans', stock: 1 });
  await addProduct(owner, { name: 'Party jollof', categoryName: 'Rice', stock: 50 });
  await addProduct(owner, {
    name: '100% zobo',
    categoryName: '',
    variations: [createVariation('Litre', 0, 2)],
  });

  test.each([
    ['EWA', ['Ẹ̀wà àgọ̀yìn']],
    ['kosai', ['Ƙosai']],
    ['jóllòf party', ['Party jollof']],
    ['llof', ['Party jollof']],
    ['a', ['Ẹ̀wà àgọ̀yìn']],
    ['%', ['100% zobo']],
    ['pizza', []],
  ])('a search for "%s" finds %o', async (search, expectedNames) => {
    expect(await listNames(owner, { search })).toEqual(expectedNames);
  });

  test.each([[['Suya']], [['Suya', 'Suya wrap']], [['Suya', 'Suya pizza', 'Suya wrap']]])(
    'a search pages through the prefix matches %o before the others',
    async (prefixNames) => {
      const grillOwner = await newOwner(stack);
      const expectedNames = [...prefixNames, 'Beef suya', 'Ram suya', 'Turkey suya'];
      for (const name of expectedNames) await addProduct(grillOwner, { name });
      expect(await listNames(grillOwner, { search: 'suya' })).toEqual(expectedNames);
    },
  );

  test('categories are listed once each, ignoring case', async () => {
    expect(await owner.call(productEndpoints.productCategoryList, owner)).toEqual({
      names: ['Beans', 'Rice'],
    });
  });

  test('the category filter ignores case', async () => {
    expect(await listNames(owner, { category: 'Beans' })).toEqual(['Ẹ̀wà àgọ̀yìn', 'Ƙosai']);
  });

  test('the low-stock filter includes variations and lists the lowest count first', async () => {
    expect(await listNames(owner, { stockLevel: 'low' })).toEqual([
      'Ƙosai',
      '100% zobo',
      'Ẹ̀wà àgọ̀yìn',
    ]);
  });
});

describe('deleting', () => {
  test('a deleted product leaves the list', async () => {
    const shop = await openShop(stack);
    await deleteProduct(shop);
    expect(await listNames(shop)).toEqual([]);
  });

  test('a deleted product cannot be ordered', async () => {
    const shop = await openShop(stack);
    await deleteProduct(shop);
    await expect(shop.unpaidOrder()).rejects.toMatchObject({ code: 'item_unavailable' });
  });

  test('an order paid before the delete can still be completed', async () => {
    const shop = await openShop(stack, { stock: 5 });
    const order = await shop.paidOrder();
    await deleteProduct(shop);
    expect(await serveOrder(shop, order.id)).toMatchObject({
      status: 'completed',
      items: [{ name: 'Party jollof' }],
    });
  });
});

describe('photos', () => {
  test('only the photo removed from a product is deleted', async () => {
    const owner = await newOwner(stack);
    const images = [await uploadPhoto(owner), await uploadPhoto(owner)];
    const product = await addProduct(owner, { images });
    await patchProduct({ ...owner, product }, { images: images.slice(1) });
    await stack.passTime(DAY_MINUTES);
    const responses = await Promise.all(
      images.map((url) => fetch(stack.url + url, { method: 'HEAD' })),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 200]);
  });

  test("another business's upload cannot be attached", async () => {
    const images = [await uploadPhoto(await newOwner(stack))];
    await expect(addProduct(await newOwner(stack), { images })).rejects.toMatchObject({
      code: 'media_not_found',
    });
  });
});
