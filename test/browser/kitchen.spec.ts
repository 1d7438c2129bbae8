import { expect } from '@playwright/test';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { DELIVERY_TO_IKATE } from '@rumfa/dev/actors/orders';

import { openShop } from '../support/shop';
import { getButton, getField, getVisibleText, selectTab, test } from './fixtures';

test.describe('an accepted delivery order', () => {
  test.beforeEach(async ({ page, stack, signInAs }) => {
    const shop = await openShop(stack);
    const { id: orderId } = await shop.paidOrder({
      qty: 3,
      delivery: DELIVERY_TO_IKATE,
      note: '<b>No pepper</b>',
    });
    await shop.call(orderEndpoints.orderAccept, {
      branchId: shop.branchId,
      orderId,
      body: { prepMinutes: 20 },
    });
    await signInAs(shop);
    await selectTab(page, 'Orders');
    await getButton(page, 'Search orders').click();
    await getField(page, 'Number, name or phone').fill('bakare');
    await getVisibleText(page, '3 × Party jollof').click();
  });

  test('records each edit in its timeline', async ({ page }) => {
    await getButton(page, 'Add time').click();
    await getButton(page, 'Add 10 minutes').click();
    await getButton(page, 'Edit address').click();
    await getField(page, 'Address').fill('9 Kusenla Road');
    await getButton(page, 'Save details').click();
    await getButton(page, 'Remove item').click();
    await getButton(page, 'Remove and refund ₦3,500.00').click();
    await getButton(page, 'Cancel order').click();
    await page.getByRole('radio', { name: 'The customer asked' }).click();
    await getButton(page, 'Cancel and refund').click();

    for (const entry of [
      'Added 10 min',
      'Delivery details corrected',
      'Removed 1 × Party jollof and refunded ₦3,500.00',
      'Cancelled: The customer asked',
    ]) {
      await expect(getVisibleText(page, entry)).toBeVisible();
    }
  });

  test("prints a ticket on which the customer's note stays text", async ({ page }) => {
    await getButton(page, 'Print ticket').click();
    await getButton(page, '58 mm paper').click();

    await expect(page.frameLocator('#print-frame').locator('body')).toContainText(
      'Note: <b>No pepper</b>',
    );
  });
});

test('a paused branch can be resumed from Orders', async ({ page, stack, signInAs }) => {
  await signInAs(await openShop(stack));
  await selectTab(page, 'Orders');
  await getButton(page, 'Pause new orders').click();
  await getButton(page, 'Pause for 15 minutes').click();
  await expect(getVisibleText(page, /^New orders are paused until/)).toBeVisible();

  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Pause new orders')).toBeVisible();
});
