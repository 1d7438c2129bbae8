import { expect } from '@playwright/test';

import { newOwner } from '../support/shop';
import { getButton, getVisibleText, test } from './fixtures';

test('an unknown link shows a page that leads to Home', async ({ page, stack, signInAs }) => {
  await signInAs(await newOwner(stack));
  await page.goto('/no-such-page');
  await expect(getVisibleText(page, 'This page does not exist')).toBeVisible();

  await getButton(page, 'Go to Home').click();
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
});

test('the app recovers from a crash that a cached response caused', async ({
  page,
  stack,
  signInAs,
}) => {
  await signInAs(await newOwner(stack));
  await page.route('**/dashboard', (route) => route.fulfill({ json: {} }));
  await page.reload();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Open again').click();
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();
});
