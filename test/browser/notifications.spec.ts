import { expect } from '@playwright/test';
import { sendCustomerMessage } from '@rumfa/dev/actors/chat';
import { addBranch } from '@rumfa/dev/actors/profile';

import { openShop } from '../support/shop';
import { getButton, getVisibleText, test } from './fixtures';

const MESSAGE = 'Are you open in Ikeja?';

/** Playwright cannot reach the system tray, so the page records the notifications that it creates. */
function recordNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.shownNotifications.push(this);
    }
  };
}

test('a history item opens its target in another branch', async ({ page, stack, signInAs }) => {
  const shop = await openShop(stack);
  const { branchId } = await addBranch(shop);
  await sendCustomerMessage(shop.marketplace, { branchId, text: MESSAGE });
  await signInAs(shop);
  await getButton(page, 'Notifications, 1').click();
  await getButton(page, /Ikeja GRA/).click();

  await expect(getVisibleText(page, 'Switched to Ikeja GRA.')).toBeVisible();
  await expect(getVisibleText(page, MESSAGE)).toBeVisible();
});

test("a system notification from another branch replaces the first branch's pages", async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack);
  const { branchId } = await addBranch(shop);
  await page.addInitScript(recordNotifications);
  await signInAs(shop);
  await getButton(page, /Unread messages/).click();
  await getVisibleText(page, 'No chats yet').waitFor();
  await sendCustomerMessage(shop.marketplace, { branchId: shop.branchId, text: 'Hello, Lekki.' });
  await getButton(page, /Hello, Lekki/).click();

  await sendCustomerMessage(shop.marketplace, { branchId, text: MESSAGE });
  const notification = await page.waitForFunction(
    (text) => window.shownNotifications.find(({ body }) => body.endsWith(text)),
    MESSAGE,
  );
  await notification.evaluate((shown) => shown.dispatchEvent(new Event('click')));
  await expect(getVisibleText(page, MESSAGE)).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Branch: Ikeja GRA')).toBeVisible();
});
