import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { addressOf } from '@rumfa/contract/core/contact';
import { finishTransfer, requestPayout } from '@rumfa/dev/actors/payouts';

import { availableOf, refundsAtPaystack } from '../support/records';
import { createFundedShop } from '../support/wallet';
import { getButton, getField, getVisibleText, test } from './fixtures';

function getBalanceCard(page) {
  return getVisibleText(page, 'Available balance').locator('..');
}

test('check 8: a payout above the balance is blocked, and one of the whole balance is processing', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await createFundedShop(stack);
  await signInAs(shop);
  await page.goto('/wallet');
  await expect(getBalanceCard(page)).toContainText('Available balance₦5,000.00');
  await getButton(page, 'Request payout').click();

  await getField(page, 'Amount').fill('6,000');
  await getButton(page, 'Review payout').click();
  await expect(getVisibleText(page, 'You have only ₦5,000.00 available.')).toBeVisible();
  expect(await availableOf(stack, shop)).toBe(500_000);

  await getField(page, 'Amount').fill('5,000');
  await getButton(page, 'Review payout').click();
  await getButton(page, 'Send to my bank').click();
  await expect(getVisibleText(page, 'Payout processing')).toBeVisible();
  await expect(getBalanceCard(page)).toContainText('Available balance₦0.00');
});

test('check 9: a failure event marks the payout failed and restores the balance', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await createFundedShop(stack);
  const payout = await requestPayout(shop, 500_000);
  await signInAs(shop);
  await page.goto('/wallet');
  await getVisibleText(page, 'Payout processing').click();
  await expect(getVisibleText(page, 'Processing')).toBeVisible();

  await finishTransfer(stack, payout, 'failed');
  await expect(getVisibleText(page, 'Failed')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getBalanceCard(page)).toContainText('Available balance₦5,000.00');
});

test('a new bank account is verified by name and needs a code when sign-in is old', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await createFundedShop(stack);
  await signInAs(shop);
  await stack.passTime(20);
  await page.goto('/payouts/new');
  await getButton(page, 'Add a bank account').click();
  await getField(page, 'Search banks').fill('uba');
  await page.getByRole('radio', { name: 'United Bank For Africa' }).click();
  await getField(page, 'Account number').fill('8030000006');
  await expect(getVisibleText(page, 'HAUWA BELLO')).toBeVisible();
  await getButton(page, 'Use this account').click();

  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(stack.inbox.latestCode(addressOf(shop.contact)));
  await expect(page.getByRole('radio', { name: 'HAUWA BELLO' })).toBeChecked();
});

test('a sale opened from the wallet is refunded, and the refund is followed to its end', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await createFundedShop(stack, 1_000_000);
  await signInAs(shop);
  await page.goto('/wallet');
  await getVisibleText(page, '+₦10,000.00').click();
  await getButton(page, 'Open order').click();
  await getButton(page, 'Refund the customer').click();
  await getField(page, 'Amount').fill('2000');
  await getField(page, 'Reason').fill('Arrived cold');
  await getButton(page, 'Refund ₦2,000.00').click();
  await expect(getVisibleText(page, 'On its way')).toBeVisible();

  await stack.passTime(0);
  await stack.paystack.account.moveRefund(
    refundsAtPaystack(stack, shop.paymentRef)[0],
    'processed',
  );
  await stack.passTime(0);
  await expect(getVisibleText(page, 'Refunded')).toBeVisible();
});

test("this month's statement downloads as CSV", async ({ page, stack, signInAs }) => {
  await signInAs(await createFundedShop(stack));
  await page.goto('/statements');
  await getButton(page, 'Get statement').click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to phone').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    '2027-03-02,,Closing balance,,,,,,5000.00',
  );
});
