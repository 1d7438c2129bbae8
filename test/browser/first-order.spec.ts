import { expect } from '@playwright/test';

import { alertsOf, ledgerOf } from '../support/records';
import { newOwner, openShop } from '../support/shop';
import { getButton, getField, getVisibleText, selectTab, test } from './fixtures';

test('check 2: Open stays disabled until all three required items are ticked', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await newOwner(stack));
  await page.getByRole('switch', { name: 'Open for orders' }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await expect(getButton(page, 'Open')).toBeDisabled();

  await page.getByRole('checkbox').nth(2).click();
  await getButton(page, 'Open').click();
  await expect(page.getByRole('switch', { name: 'Open for orders' })).toBeChecked();
});

test('check 3: accepting the last two units makes the product unavailable and sends an alert', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack, { stock: 2 });
  await shop.paidOrder({ qty: 2 });
  await signInAs(shop);
  await getButton(page, 'Accept').last().click();
  await getButton(page, 'Accept order').click();
  await expect(getVisibleText(page, 'Out of stock')).toBeVisible();

  await page.goto('/products');
  await expect(getVisibleText(page, 'Unavailable')).toBeVisible();
  expect(await alertsOf(stack, shop, 'stock')).toHaveLength(1);
});

test('check 4: an order left for 10 minutes is rejected and refunded', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack);
  const order = await shop.paidOrder();
  await signInAs(shop);
  await page.goto(`/orders/${order.id}`);
  await expect(getVisibleText(page, 'Paid').first()).toBeVisible();
  await stack.passTime(10);

  await expect(getVisibleText(page, 'Rejected').first()).toBeVisible();
  expect(await ledgerOf(stack, shop)).toContainEqual(['refund', -350_000, 'available']);
});

test('check 5: a preparation time of 200 minutes shows the allowed range', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack);
  await shop.paidOrder();
  await signInAs(shop);
  await getButton(page, 'Accept').last().click();
  await getField(page, 'Minutes').fill('200');
  await getButton(page, 'Accept order').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'Preparation time must be 5–180 minutes.',
  );
});

test('an order arrives without a reload and counts as revenue once completed', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack);
  await signInAs(shop);
  await selectTab(page, 'Orders');
  await expect(getVisibleText(page, 'No new orders')).toBeVisible();

  await shop.paidOrder({ qty: 2 });
  await getVisibleText(page, '2 × Party jollof').click();
  await page.getByRole('heading', { name: 'Timeline' }).waitFor();
  await getButton(page, 'Accept').last().click();
  await getButton(page, 'Accept order').click();
  await getButton(page, 'Mark ready').click();
  await getButton(page, 'Complete').click();
  await expect(getVisibleText(page, 'Completed').first()).toBeVisible();

  await page.goto('/');
  await expect(getVisibleText(page, "Today's revenue").locator('..')).toContainText('₦7,000.00');
  await expect(getVisibleText(page, '1 sale · ₦6,650.00 net')).toBeVisible();
});
