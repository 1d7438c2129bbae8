import { randomUUID } from 'node:crypto';

import { branchEndpoints } from '@rumfa/contract/branches/endpoints';
import { MAX_BRANCHES } from '@rumfa/contract/branches/schemas';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { branchUpdated } from '@rumfa/contract/businesses/events';
import { accessChanged } from '@rumfa/contract/core/events';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';
import { tradingState } from '@rumfa/contract/opening/rules';
import { addService, addStaffBooking } from '@rumfa/dev/actors/bookings';
import { payAtCheckout } from '@rumfa/dev/actors/customer';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { addBranch } from '@rumfa/dev/actors/profile';
import { expect, test } from 'vitest';

import { newMember, newOwner, openShop } from '../support/shop';
import { listenAs, outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

function archiveBranch({ call, branchId }) {
  return call(branchEndpoints.branchArchive, { branchId });
}

async function listWorkplaceNames({ call }) {
  const { workplaces } = await call(businessEndpoints.accountDetail, {});
  return workplaces.map(({ branchName }) => branchName);
}

async function openShopWithSecondBranch() {
  const shop = await openShop(stack);
  await addBranch(shop);
  return shop;
}

test('the branch list carries what is needed to show a pause', async () => {
  const { call, branchId, businessId } = await openShop(stack);
  await call(openingEndpoints.branchPause, { branchId, body: { minutes: 30 } });
  const { branches } = await call(branchEndpoints.branchList, { businessId });

  expect(branches.map((branch) => tradingState(branch, stack.clock.now()))).toEqual(['paused']);
});

test('a repeated request adds one branch', async () => {
  const owner = await newOwner(stack);
  const id = randomUUID();
  await Promise.all([addBranch(owner, { id }), addBranch(owner, { id })]);

  expect((await listWorkplaceNames(owner)).sort()).toEqual(['Ikeja GRA', 'Lekki Phase 1']);
});

test("a new branch cannot take the id of another business's branch", async () => {
  const { branchId } = await newOwner(stack);

  await expect(addBranch(await newOwner(stack), { id: branchId })).rejects.toMatchObject({
    code: 'id_taken',
  });
});

test('concurrent requests cannot exceed the branch limit', async () => {
  const owner = await newOwner(stack);
  const outcomes = await outcomesOf(Array.from({ length: MAX_BRANCHES }, () => addBranch(owner)));

  expect(outcomes.filter((outcome) => outcome !== 'ok')).toEqual(['branch_limit']);
});

test("the owner's open socket receives the events of a new branch", async () => {
  const owner = await newOwner(stack);
  const listener = await listenAs(stack, owner.token);
  const secondBranch = await addBranch(owner);
  await expect.poll(() => listener.heard(accessChanged.name)).toHaveLength(2);
  await openForOrders(secondBranch);

  await expect
    .poll(() => listener.heard(branchUpdated.name))
    .toEqual([{ branchId: secondBranch.branchId }]);
});

test('of two branches archived concurrently, one remains', async () => {
  const owner = await newOwner(stack);
  const secondBranch = await addBranch(owner);

  expect(await outcomesOf([archiveBranch(owner), archiveBranch(secondBranch)])).toEqual([
    'last_branch',
    'ok',
  ]);
});

test('a branch with an active order cannot be archived', async () => {
  const shop = await openShopWithSecondBranch();
  await shop.paidOrder();

  await expect(archiveBranch(shop)).rejects.toThrow('1 active order');
});

test('a branch with a future booking cannot be archived', async () => {
  const shop = await openShopWithSecondBranch();
  await addStaffBooking(shop, await addService(shop), { start: '2027-03-02T13:00:00Z' });

  await expect(archiveBranch(shop)).rejects.toThrow('1 open booking');
});

test('an archived branch leaves the marketplace', async () => {
  const shop = await openShopWithSecondBranch();
  await archiveBranch(shop);

  await expect(
    shop.marketplace(marketplaceEndpoints.listingDetail, { branchId: shop.branchId }),
  ).rejects.toMatchObject({ status: 404 });
});

test('an order paid after its branch was archived is cancelled', async () => {
  const shop = await openShopWithSecondBranch();
  const order = await shop.unpaidOrder();
  await archiveBranch(shop);
  await payAtCheckout(shop.marketplace, order.paymentRef);

  expect(
    await shop.marketplace(marketplaceEndpoints.customerOrderDetail, { orderId: order.id }),
  ).toMatchObject({ status: 'cancelled' });
});

test('staff lose access to an archived branch', async () => {
  const shop = await openShopWithSecondBranch();
  const member = await newMember(stack, shop, 'staff');
  await archiveBranch(shop);

  await expect(
    member.call(businessEndpoints.branchDetail, { branchId: shop.branchId }),
  ).rejects.toMatchObject({ status: 403 });
  expect(await listWorkplaceNames(member)).toEqual([]);
});

test('staff regain access to a restored branch', async () => {
  const shop = await openShopWithSecondBranch();
  const member = await newMember(stack, shop, 'staff');
  await archiveBranch(shop);
  await shop.call(branchEndpoints.branchRestore, { branchId: shop.branchId });

  expect(await listWorkplaceNames(member)).toEqual(['Lekki Phase 1']);
});

test('restoring a branch that is not archived leaves it open', async () => {
  const { call, branchId } = await openShop(stack);

  expect(await call(branchEndpoints.branchRestore, { branchId })).toMatchObject({ status: 'open' });
});
