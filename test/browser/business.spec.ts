import { expect } from '@playwright/test';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import { signIn } from '@rumfa/dev/actors/merchant';
import { inviteMember } from '@rumfa/dev/actors/team';
import sharp from 'sharp';

import { createImage } from '../support/images';
import { newContact, newOwner, openShop } from '../support/shop';
import { getButton, getField, getVisibleText, selectTab, submitSignInCode, test } from './fixtures';

async function createPhotoFile(width: number) {
  return {
    name: `${width}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await createImage(width).jpeg().toBuffer(),
  };
}

async function fetchImageWidth(url: string) {
  const response = await fetch(url);
  return (await sharp(await response.arrayBuffer()).metadata()).width;
}

test('uploaded photos are saved in the chosen order', async ({ page, stack, signInAs }) => {
  const owner = await newOwner(stack);
  await signInAs(owner);
  await page.goto('/profile');
  await getButton(page, /^Photos/).click();
  await getButton(page, 'Add branch photos').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles([await createPhotoFile(400), await createPhotoFile(600)]);
  await getButton(page, 'Branch photos 2 of 2').click();
  await getButton(page, 'Move earlier').click();
  await expect(page.locator('img[src*="/media/"]')).toHaveCount(2);
  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, '2 of 10')).toBeVisible();
  const { photos } = await owner.call(businessEndpoints.branchDetail, { branchId: owner.branchId });
  expect(await Promise.all(photos.map((url) => fetchImageWidth(stack.url + url)))).toEqual([
    600, 400,
  ]);
});

test('overnight hours move the closing time on Home', async ({ page, stack, signInAs }) => {
  await signInAs(await openShop(stack));
  await page.goto('/profile/hours');
  await getButton(page, /^Monday/).click();
  await getButton(page, 'Closes: 22:00').click();
  await page.getByRole('radio', { name: '03' }).click();
  await getButton(page, 'Set 03:00').click();
  await getButton(page, 'Copy to all days').click();
  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, /^Taking orders until .*03:00/)).toBeVisible();
});

test('an owner adds, archives and restores a branch', async ({ page, stack, signInAs }) => {
  await signInAs(await newOwner(stack));
  await page.goto('/branches');
  await getButton(page, 'Add a branch').click();
  await getField(page, 'Branch name').fill('Sabo');
  await getField(page, 'Branch phone').fill('0803 555 0102');
  await getField(page, 'Town or area').fill('yaba');
  await page.getByRole('radio', { name: 'Yaba Lagos' }).click();
  await getField(page, 'Street and landmark').fill('3 Commercial Avenue');
  await getButton(page, 'Add branch').click();
  await getButton(page, /^Sabo/).click();
  await getButton(page, 'Archive this branch').click();
  await getButton(page, 'Archive branch').click();
  await expect(getVisibleText(page, 'Archived')).toBeVisible();

  await getButton(page, /^Sabo/).click();
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Archive this branch')).toBeVisible();
});

test('an owner invites someone and sees them join', async ({ page, stack, signInAs }) => {
  const contact = newContact();
  await signInAs(await newOwner(stack));
  await page.goto('/staff');
  await getButton(page, 'Invite someone').click();
  await getField(page, 'Phone number').fill(contact.phone);
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await getButton(page, 'Send invitation').click();
  await expect(getVisibleText(page, 'Invited')).toBeVisible();

  const invitee = await signIn(stack, contact, 'Musa Garba');
  const { invitations } = await invitee.call(businessEndpoints.accountDetail, {});
  await invitee.call(staffEndpoints.invitationAccept, { invitationId: invitations[0].id });
  await expect(getButton(page, /^Musa Garba.*Manager/)).toBeVisible();
});

test('an invited person joins after sign-in and loses access when removed', async ({
  page,
  stack,
}) => {
  const owner = await newOwner(stack);
  const { call, businessId } = owner;
  const contact = newContact();
  await inviteMember(owner, { role: 'manager', contact });
  await submitSignInCode(page, stack, contact);
  await getField(page, 'Your name').fill('Musa Garba');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Join Ata Kitchen').click();
  await expect(getVisibleText(page, 'Needs you')).toBeVisible();

  await selectTab(page, 'More');
  await getButton(page, /^Profile/).click();
  await getButton(page, /^Contact details/).click();
  await getField(page, 'Phone').fill('0803');
  const { items: members } = await call(staffEndpoints.memberList, { businessId, query: {} });
  await call(staffEndpoints.memberRemove, { businessId, memberId: members[0].id });
  await expect(getVisibleText(page, 'Create your business')).toBeVisible();
});

test('an owner deletes their account', async ({ page, stack, signInAs }) => {
  const owner = await newOwner(stack);
  await signInAs(owner);
  await page.goto('/account');
  await getButton(page, /^Delete account/).click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(getVisibleText(page, 'Sign in or sign up')).toBeVisible();
  await expect(owner.call(businessEndpoints.accountDetail, {})).rejects.toMatchObject({
    status: 401,
  });
});
