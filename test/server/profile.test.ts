import { randomUUID } from 'node:crypto';

import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { uploadMedia } from '@rumfa/dev/actors/media';
import { createWeeklyHours, updateBranch, updateBusiness } from '@rumfa/dev/actors/profile';
import { expect, test } from 'vitest';

import { createImage } from '../support/images';
import { newMember, newOwner, openShop } from '../support/shop';
import { outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

const INITIAL_PHONE = '+2348035550100';
const HOLIDAY = {
  date: '2027-03-01',
  label: 'Holiday',
  open: '08:00',
  close: '13:00',
  closed: false,
};

async function uploadPhoto({ token }) {
  return uploadMedia({ url: stack.url, token }, await createImage().jpeg().toBuffer());
}

function changeInitialPhone({ call, branchId }, phone: string) {
  return call(businessEndpoints.branchUpdate, {
    branchId,
    body: { changes: { phone }, expected: { phone: INITIAL_PHONE } },
  });
}

test('profile changes reach the marketplace listing', async () => {
  const owner = await newOwner(stack);
  const [logoUrl, photoUrl] = await Promise.all([uploadPhoto(owner), uploadPhoto(owner)]);
  await updateBusiness(owner, { name: 'Ata Grill', logoUrl });
  await updateBranch(owner, { photos: [photoUrl], whatsapp: '0803 555 0199' });

  expect(
    await marketplaceOf(stack)(marketplaceEndpoints.listingDetail, { branchId: owner.branchId }),
  ).toMatchObject({
    businessName: 'Ata Grill',
    logoUrl,
    photos: [photoUrl],
    whatsapp: '+2348035550199',
  });
});

test('renaming a business keeps its QR slug', async () => {
  const owner = await newOwner(stack);
  const { qrSlug } = await owner.call(businessEndpoints.businessDetail, {
    businessId: owner.businessId,
  });

  expect(await updateBusiness(owner, { name: 'Ata Grill' })).toMatchObject({
    name: 'Ata Grill',
    qrSlug,
  });
});

test('of two concurrent edits of one field, the second is refused', async () => {
  const owner = await newOwner(stack);

  expect(
    await outcomesOf([
      changeInitialPhone(owner, '0803 555 0111'),
      changeInitialPhone(owner, '0803 555 0222'),
    ]),
  ).toEqual(['changed_meanwhile', 'ok']);
});

test('an edit keeps what someone else changed in another field', async () => {
  const owner = await newOwner(stack);
  await updateBranch(owner, { email: 'hello@example.com' });

  expect(await changeInitialPhone(owner, '0803 555 0111')).toMatchObject({
    phone: '+2348035550111',
    email: 'hello@example.com',
  });
});

test('a repeated edit is not a conflict', async () => {
  const owner = await newOwner(stack);
  const firstResponse = await changeInitialPhone(owner, '0803 555 0111');

  expect(await changeInitialPhone(owner, '0803 555 0111')).toEqual(firstResponse);
});

test('new hours move the closing time of an open branch', async () => {
  const branch = await updateBranch(await openShop(stack), {
    hours: createWeeklyHours('08:00', '03:00'),
  });

  expect(branch.closesAt).toBe(lagosInstant('2027-03-02', '03:00').toISOString());
});

test("today's exception moves the closing time of an open branch", async () => {
  const branch = await updateBranch(await openShop(stack), { exceptions: [HOLIDAY] });

  expect(branch.closesAt).toBe(lagosInstant('2027-03-01', '13:00').toISOString());
});

test('marking today as closed stops new orders', async () => {
  const shop = await openShop(stack);
  await updateBranch(shop, { exceptions: [{ ...HOLIDAY, closed: true }] });

  await expect(shop.unpaidOrder()).rejects.toMatchObject({ code: 'branch_closed' });
});

test('new hours do not open a closed branch', async () => {
  expect(
    await updateBranch(await newOwner(stack), { hours: createWeeklyHours('06:00', '23:00') }),
  ).toMatchObject({ status: 'closed', closesAt: null });
});

test('a date cannot have two exceptions', async () => {
  await expect(
    updateBranch(await newOwner(stack), { exceptions: [HOLIDAY, HOLIDAY] }),
  ).rejects.toThrow('List each date only once.');
});

test('opening follows the edited checklist', async () => {
  const owner = await newOwner(stack);
  await updateBranch(owner, {
    readinessItems: [{ id: randomUUID(), label: 'Generator fuelled', required: true }],
  });

  await expect(
    owner.call(openingEndpoints.branchOpen, { branchId: owner.branchId, body: { tickedIds: [] } }),
  ).rejects.toThrow('Generator fuelled');
});

test("a branch cannot show another user's upload", async () => {
  const photoUrl = await uploadPhoto(await newOwner(stack));

  await expect(updateBranch(await newOwner(stack), { photos: [photoUrl] })).rejects.toMatchObject({
    code: 'media_not_found',
  });
});

test('an eleventh photo is refused', async () => {
  const owner = await newOwner(stack);

  await expect(
    updateBranch(owner, { photos: Array(11).fill(await uploadPhoto(owner)) }),
  ).rejects.toThrow('Use 10 photos or fewer.');
});

test("a manager can add a photo to the owner's photos", async () => {
  const owner = await newOwner(stack);
  const manager = await newMember(stack, owner, 'manager');
  const { photos } = await updateBranch(owner, { photos: [await uploadPhoto(owner)] });

  expect(
    (await updateBranch(manager, { photos: [...photos, await uploadPhoto(manager)] })).photos,
  ).toHaveLength(2);
});

test.each([
  ['branch', updateBranch],
  ['business', updateBusiness],
])('a manager cannot rename the %s', async (_resource, updateProfile) => {
  const manager = await newMember(stack, await newOwner(stack), 'manager');

  await expect(updateProfile(manager, { name: 'Musa Kitchen' })).rejects.toMatchObject({
    code: 'not_allowed',
  });
});
