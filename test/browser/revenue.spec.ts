import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { addService } from '@rumfa/dev/actors/bookings';
import { fetchPageUrl, payCollection, requestCounterPayment } from '@rumfa/dev/actors/collections';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { uploadMedia } from '@rumfa/dev/actors/media';
import { addProduct } from '@rumfa/dev/actors/products';
import { addBranch, updateBranch } from '@rumfa/dev/actors/profile';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { createImage } from '../support/images';
import { newMember, newOwner } from '../support/shop';
import { getButton, getField, getVisibleText, test } from './fixtures';

/** `image` is a PNG, or the path of one. */
async function decodeQrCode(image: Buffer | string) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const qrCode = jsQR(new Uint8ClampedArray(data), info.width, info.height);
  if (!qrCode) throw new Error('The image contains no readable QR code.');
  return qrCode.data;
}

/** Decodes the code that `page` draws, and opens its URL in a new tab. */
async function scanQrCode(page: Page) {
  const url = await decodeQrCode(await page.getByRole('img', { name: /^QR code/ }).screenshot());
  const customerPage = await page.context().newPage();
  await customerPage.goto(url);
  return customerPage;
}

async function fillPayForm(page: Page, amount: string) {
  await getField(page, 'Amount (₦)').fill(amount);
  await getField(page, 'Your name').fill('Chioma Nwosu');
  await getButton(page, 'Pay with Paystack').click();
}

async function expectNoAxeViolations(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('paying through the drawn QR code raises an alert and the pending balance', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await newOwner(stack));
  await page.goto('/qr-code');
  const customerPage = await scanQrCode(page);
  await page.goto('/notifications');

  await fillPayForm(customerPage, '8,000');
  await getButton(customerPage, 'Pay ₦8,000.00').click();
  await expect(getVisibleText(customerPage, 'Payment received')).toBeVisible();

  await getButton(page, /₦8,000\.00 received from Chioma Nwosu/).click();
  await expect(getVisibleText(page, 'Paystack has confirmed this payment.')).toBeVisible();
  await page.goto('/wallet');
  await expect(getVisibleText(page, '₦7,600.00 pending')).toBeVisible();
});

test("the saved image decodes to the branch's page", async ({ page, stack, signInAs }) => {
  const owner = await newOwner(stack);
  await signInAs(owner);
  await page.goto('/qr-code');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save').click(),
  ]);

  expect(await decodeQrCode(await download.path())).toBe(
    await fetchPageUrl(marketplaceOf(stack), owner.branchId),
  );
});

test('staff collect a payment at the counter and see it arrive', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await newMember(stack, await newOwner(stack), 'staff'));
  await page.goto('/collections');
  await getButton(page, 'Collect a payment').click();
  await getField(page, 'Amount').fill('1,024.35');
  await getButton(page, 'Show payment code').click();
  await getButton(await scanQrCode(page), 'Pay ₦1,024.35').click();

  await expect(getVisibleText(page, 'Paystack has confirmed this payment.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /₦1,024\.35.*Paid$/)).toBeVisible();
});

test('the owner compares weeks across all branches', async ({ page, stack, signInAs }) => {
  const owner = await newOwner(stack);
  const secondBranch = await addBranch(owner);
  await payCollection(await requestCounterPayment(secondBranch, { amountKobo: 1_000_000 }));
  stack.clock.advance(7 * DAY_MINUTES);
  await payCollection(await requestCounterPayment(owner, { amountKobo: 1_200_000 }));
  await signInAs(owner);
  await page.goto('/revenue');
  await getButton(page, /^Showing/).click();
  await page.getByRole('radio', { name: 'All branches' }).click();

  await expect(getVisibleText(page, 'Up 20% vs 1 March')).toBeVisible();
  await getButton(page, 'Previous week').click();
  await expect(page.getByRole('slider', { name: 'Gross by day' })).toHaveAttribute(
    'aria-valuetext',
    'Mon 1 Mar: ₦10,000.00',
  );
});

test('the branch page, its form errors, the menu and the receipt pass axe', async ({
  page,
  stack,
}) => {
  const owner = await newOwner(stack);
  const photoUrl = await uploadMedia(
    { url: stack.url, token: owner.token },
    await createImage().jpeg().toBuffer(),
  );
  await updateBranch(owner, { photos: [photoUrl] });
  await addProduct(owner, { images: [photoUrl] });
  await addService(owner, { available: false });
  const pageUrl = await fetchPageUrl(marketplaceOf(stack), owner.branchId);

  await page.goto(`${pageUrl}/products`);
  await expectNoAxeViolations(page);
  await page.goto(pageUrl);
  await expectNoAxeViolations(page);
  await fillPayForm(page, '5');
  await getVisibleText(page, 'Enter at least ₦50.00.').waitFor();
  await expectNoAxeViolations(page);
  await fillPayForm(page, '500');
  await getButton(page, 'Pay ₦500.00').click();
  await getVisibleText(page, 'Payment received').waitFor();
  await expectNoAxeViolations(page);
});
