import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { addBranch } from '@rumfa/dev/actors/profile';

import { createImage } from '../support/images';
import { newOwner, openShop } from '../support/shop';
import { getButton, getField, getVisibleText, selectTab, test } from './fixtures';

async function openProducts(page: Page) {
  await selectTab(page, 'More');
  await getButton(page, /^Products/).click();
}

async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

function createCsvFile(text: string) {
  return { name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function listProducts({ call, branchId }) {
  return (await call(productEndpoints.productList, { branchId, query: {} })).items;
}

test('a product is saved with a variation and an option group', async ({
  page,
  stack,
  signInAs,
}) => {
  const owner = await newOwner(stack);
  await signInAs(owner);
  await openProducts(page);
  await getButton(page, 'Add product').click();
  await getField(page, 'Name').fill('Ofada rice');
  await getField(page, 'Price').fill('1,524.35');
  await getButton(page, 'Add variation').click();
  await getButton(page, 'Add variation').click();
  await getField(page, 'Variation 2').fill('Small');
  await getField(page, 'Price difference, Variation 2').fill('-500');
  await getButton(page, 'Remove variation 1').click();
  await getButton(page, 'Add option group').click();
  await getField(page, 'Group 1').fill('Protein');
  await getField(page, 'Option 1, Group 1').fill('Chicken');
  await getField(page, 'Extra price, Option 1, Group 1').fill('800');
  await getButton(page, 'Save product').click();

  await expect(getVisibleText(page, '₦1,024.35')).toBeVisible();
  expect(await listProducts(owner)).toMatchObject([
    {
      variations: [{ name: 'Small', priceDeltaKobo: -50_000 }],
      optionGroups: [{ name: 'Protein', options: [{ name: 'Chicken', priceKobo: 80_000 }] }],
    },
  ]);
});

test('an offline draft survives a restart and uploads its photo on reconnect', async ({
  page,
  stack,
  network,
  signInAs,
}) => {
  const owner = await newOwner(stack);
  await signInAs(owner);
  await openProducts(page);
  await getButton(page, 'Add your first product').click();
  network.setSignal('offline');
  await getField(page, 'Name').fill('Ofada rice');
  await getField(page, 'Price').fill('4200');
  await getButton(page, 'Add photos').click();
  await chooseFile(page, 'Choose from gallery', {
    name: 'ofada.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  });
  await expect(
    getVisibleText(page, 'New photos will upload when you are back online.'),
  ).toBeVisible();

  await page.goto('/products');
  await getVisibleText(page, 'Draft · not on sale yet').click();
  await expect(getButton(page, 'Save product')).toBeDisabled();
  network.setSignal('online');
  await getButton(page, 'Photos 1 of 1').waitFor();
  await getButton(page, 'Save product').click();

  await expect(getVisibleText(page, '₦4,200.00')).toBeVisible();
  await expect(getVisibleText(page, 'Draft · not on sale yet')).toBeHidden();
  expect(await listProducts(owner)).toMatchObject([
    { images: [expect.stringMatching(/^\/media\//)] },
  ]);
});

test('saving a name while units sell keeps the remaining stock', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack, { stock: 10 });
  await signInAs(shop);
  await openProducts(page);
  await getVisibleText(page, 'Party jollof').click();
  await getField(page, 'Name').fill('Smoky jollof');
  await serveOrder(shop, (await shop.paidOrder({ qty: 4 })).id);
  await getButton(page, 'Save product').click();

  await expect(getButton(page, /^Smoky jollof.*6 in stock/)).toBeVisible();
});

test('an edited export is imported once its refused row is corrected', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await openShop(stack));
  await openProducts(page);
  await getButton(page, 'Import, export or copy').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Export CSV/).click();
  const editedCsv = (await readFile(await (await download).path(), 'utf8')).replace(
    '3500.00',
    '3900',
  );

  await getButton(page, /^Import CSV/).click();
  await chooseFile(page, 'Choose a CSV file', createCsvFile(`${editedCsv}Zobo,,Drinks,"800,50"`));
  await expect(getVisibleText(page, /has a decimal comma/)).toBeVisible();
  await chooseFile(page, 'Choose another file', createCsvFile(`${editedCsv}Zobo,,Drinks,800.50`));
  await getButton(page, 'Import 2 products').click();

  await expect(getButton(page, /^Party jollof ₦3,900.00/)).toBeVisible();
  await expect(getButton(page, /^Zobo ₦800.50/)).toBeVisible();
});

test('the owner copies the catalogue to another branch', async ({ page, stack, signInAs }) => {
  const shop = await openShop(stack);
  await addBranch(shop, { name: 'Ikeja GRA' });
  await signInAs(shop);
  await openProducts(page);
  await getButton(page, 'Import, export or copy').click();
  await getButton(page, /^Copy to another branch/).click();
  await getButton(page, 'Copy products').click();

  await expect(getVisibleText(page, 'Copied 1 product to Ikeja GRA.')).toBeVisible();
});
