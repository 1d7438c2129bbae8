import { expect } from '@playwright/test';

import { newMember, newOwner } from '../support/shop';
import { getButton, selectTab, test } from './fixtures';

const OWNER_ONLY_ITEMS = /^(Wallet|Ads|Branches|Staff) /;

test('check 10: staff see no Wallet, Ads or Branches in the menu', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await newMember(stack, await newOwner(stack), 'staff'));
  await selectTab(page, 'More');

  await expect(getButton(page, /^Collect a payment/)).toBeVisible();
  await expect(getButton(page, OWNER_ONLY_ITEMS)).toHaveCount(0);
});

test('the owner sees Wallet, Ads, Branches and Staff in the menu', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await newOwner(stack));
  await selectTab(page, 'More');

  await expect(getButton(page, OWNER_ONLY_ITEMS)).toHaveCount(4);
});
