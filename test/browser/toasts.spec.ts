import { expect } from '@playwright/test';

import { openShop } from '../support/shop';
import { getButton, getVisibleText, test } from './fixtures';

const ACCEPTED_MESSAGE = 'Order #1001 is now in Preparing.';

test.describe('after the first of two orders takes the last unit in stock', () => {
  test.beforeEach(async ({ page, stack, signInAs }) => {
    const shop = await openShop(stack, { stock: 1 });
    await shop.paidOrder();
    await shop.paidOrder();
    await signInAs(shop);
    await getButton(page, 'Accept order #1001').click();
    await getButton(page, 'Accept order').click();
  });

  test("the toast does not cover the second order's banner", async ({ page }) => {
    const bannerButton = getButton(page, 'Accept order #1002');

    await expect(async () => {
      const toastBox = await getVisibleText(page, ACCEPTED_MESSAGE).boundingBox();
      const buttonBox = await bannerButton.boundingBox();
      expect(toastBox.y).toBeGreaterThan(buttonBox.y + buttonBox.height);
    }).toPass({ intervals: [50], timeout: 20_000 });
  });

  test('a refusal shows above a sheet that outlived an earlier toast', async ({ page }) => {
    await getButton(page, 'Accept order #1002').click();
    await expect(getVisibleText(page, ACCEPTED_MESSAGE)).toBeHidden();
    await getButton(page, 'Accept order').click();

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Party jollof');
  });
});
