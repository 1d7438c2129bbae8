import { expect } from '@playwright/test';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { signIn } from '@rumfa/dev/actors/merchant';

import { newContact, newOwner } from '../support/shop';
import { getButton, getField, getVisibleText, selectTab, submitSignInCode, test } from './fixtures';

test('check 1: a new business has one closed branch, zero revenue and empty lists', async ({
  page,
  stack,
}) => {
  await submitSignInCode(page, stack, newContact());
  await getField(page, 'Your name').fill('Ngozi Eze');
  await getButton(page, 'Continue').click();
  await getField(page, 'Business name').fill('Mama Ngozi');
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await getField(page, 'Town or area').fill('yaba');
  await page.getByRole('radio', { name: 'Yaba Lagos' }).click();
  await getField(page, 'Street and landmark').fill('3 Commercial Avenue');
  await getButton(page, 'Create business').click();

  await expect(getVisibleText(page, 'Closed')).toBeVisible();
  await expect(getVisibleText(page, '₦0.00')).toBeVisible();
  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  await getButton(page, /^Branch:/).click();
  await expect(page.getByRole('radio')).toHaveCount(1);
  await getButton(page, 'Close').click();
  await selectTab(page, 'Orders');
  await expect(getVisibleText(page, 'No new orders')).toBeVisible();
});

test('a wrong code shows an inline error', async ({ page, stack }) => {
  const { phone } = newContact();
  await page.goto('/');
  await getField(page, 'Phone number').fill(phone);
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  await getField(page, '6-digit code').fill(
    stack.inbox.latestCode(phone) === '000000' ? '111111' : '000000',
  );

  await expect(page.getByRole('alert')).toContainText('code');
});

test('sign-in asks for a retry when the server is unreachable', async ({ page, network }) => {
  await page.goto('/');
  network.setSignal('offline');
  await getField(page, 'Phone number').fill(newContact().phone);
  await getButton(page, 'Send code').click();

  await expect(page.getByRole('alert')).toHaveText(
    'We could not reach Rumfa. Check your connection and try again.',
  );
});

test('a revoked session returns to sign-in', async ({ page, stack, signInAs }) => {
  const owner = await newOwner(stack);
  await signInAs(owner);
  await owner.call(identityEndpoints.sessionEnd, { body: { everywhere: true } });

  await expect(page.getByRole('heading', { name: 'Sign in or sign up' })).toBeVisible();
});

test('the current location fills in the nearest area', async ({ page, context, stack }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 6.509, longitude: 3.378 });
  const { contact } = await signIn(stack, newContact(), 'Ngozi Eze');
  await submitSignInCode(page, stack, contact);
  await getButton(page, 'Use my location').click();

  await expect(getField(page, 'Town or area')).toHaveValue('Yaba, Lagos');
});
