import { expect } from '@playwright/test';

import { newOwner } from '../support/shop';
import { getButton, getField, getVisibleText, selectTab, test } from './fixtures';

test('a saved product appears in the list', async ({ page, stack, signInAs }) => {
  await signInAs(await newOwner(stack));
  await selectTab(page, 'More');
  await getButton(page, /^Products/).click();
  await getButton(page, 'Add product').click();
  await getField(page, 'Name').fill('Ofada rice');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getField(page, 'Price').fill('1,024.35');
  await getButton(page, 'Save product').click();

  await expect(getVisibleText(page, '₦1,024.35')).toBeVisible();
});
