import { expect } from '@playwright/test';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { postReview } from '@rumfa/dev/actors/reviews';

import { openShop } from '../support/shop';
import { getButton, getField, getVisibleText, selectTab, test } from './fixtures';

test('check 11: an edited reply is shown once, with the updated text', async ({
  page,
  stack,
  signInAs,
}) => {
  const shop = await openShop(stack);
  const { id } = await serveOrder(shop, (await shop.paidOrder()).id);
  await postReview(shop.marketplace, {
    purchase: { type: 'order', id },
    rating: 4,
    text: 'Great jollof.',
  });
  await signInAs(shop);
  await selectTab(page, 'Inbox');
  await getButton(page, 'Reviews').click();

  await getButton(page, 'Reply').click();
  await getField(page, 'Your reply').fill('Thanks.');
  await getButton(page, 'Post reply').click();
  await getButton(page, 'Edit reply').click();
  await expect(getField(page, 'Your reply')).toHaveValue('Thanks.');
  await getField(page, 'Your reply').fill('Thank you, come again!');
  await getButton(page, 'Save reply').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(getVisibleText(page, /^Your reply ·/)).toHaveCount(1);
  await expect(getVisibleText(page, 'Thank you, come again!')).toBeVisible();
  await expect(getVisibleText(page, 'Thanks.')).toBeHidden();
});
