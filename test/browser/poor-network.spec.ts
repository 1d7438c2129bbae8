import { expect } from '@playwright/test';

import { openShop } from '../support/shop';
import { getButton, getVisibleText, selectTab, test } from './fixtures';

test.describe('after a cold start without a network', () => {
  let shop;

  test.beforeEach(async ({ page, stack, network, signInAs }) => {
    shop = await openShop(stack);
    const order = await shop.paidOrder({ qty: 2, note: 'Extra pepper' });
    await signInAs(shop);
    await page.waitForFunction(
      (path) => localStorage.getItem('rumfa.offlineCache')?.includes(path),
      `/orders/${order.id}`,
    );
    network.setSignal('offline');
    await page.reload();
    await selectTab(page, 'Orders');
  });

  test('check 12: Orders shows cached orders and the offline banner, with Accept disabled', async ({
    page,
  }) => {
    await expect(getVisibleText(page, '2 × Party jollof')).toBeVisible();
    await expect(getVisibleText(page, 'Offline')).toBeVisible();
    await expect(getButton(page, 'Accept')).toBeDisabled();
  });

  test('an active order that was never opened can be read', async ({ page }) => {
    await getVisibleText(page, '2 × Party jollof').click();

    await expect(getVisibleText(page, 'Total')).toBeVisible();
    await expect(getVisibleText(page, 'Extra pepper')).toBeVisible();
  });

  test('reconnecting fetches the orders that arrived meanwhile', async ({ page, network }) => {
    await shop.paidOrder({ qty: 3 });
    network.setSignal('online');

    await expect(getVisibleText(page, '3 × Party jollof')).toBeVisible();
    await expect(getVisibleText(page, 'Offline')).toBeHidden();
  });
});

test('with the socket cut, a paid order rings within 30 seconds and until it is accepted', async ({
  page,
  stack,
  network,
  signInAs,
}) => {
  const shop = await openShop(stack);
  const alarm = page.locator('#order-alarm');
  network.setSignal('no-socket');
  await page.clock.install();
  await signInAs(shop);
  await selectTab(page, 'More');
  await shop.paidOrder();
  await page.clock.fastForward(30_000);
  await expect(alarm).toHaveJSProperty('paused', false);

  await getButton(page, 'Accept order #1001').click();
  await getButton(page, 'Accept order').click();
  await expect(alarm).toHaveCount(0);
});
