import { randomUUID } from 'node:crypto';

import { branchEndpoints } from '@rumfa/contract/branches/endpoints';
import { collectionEndpoints } from '@rumfa/contract/collections/endpoints';
import { paymentUpdated } from '@rumfa/contract/collections/events';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import {
  completeCheckout,
  payCollection,
  requestCounterPayment,
  resolvePayUrl,
} from '@rumfa/dev/actors/collections';
import { addBranch } from '@rumfa/dev/actors/profile';
import { expect, test } from 'vitest';

import { alertsOf, availableOf, ledgerOf, refundsAtPaystack } from '../support/records';
import { newMember, newOwner } from '../support/shop';
import { listenAs, serverForTests } from './harness';

const stack = await serverForTests();

/** A new business with an unpaid request for ₦8,000. */
async function createRequest() {
  const owner = await newOwner(stack);
  const collection = await requestCounterPayment(owner, { payerName: 'Tunde Bakare' });
  const key = { branchId: owner.branchId, collectionId: collection.id };
  return {
    owner,
    collection,
    readCollection: () => owner.call(collectionEndpoints.collectionDetail, key),
    cancelCollection: () => owner.call(collectionEndpoints.collectionCancel, key),
  };
}

async function archiveBranch(owner) {
  await addBranch(owner);
  await owner.call(branchEndpoints.branchArchive, { branchId: owner.branchId });
}

test('a payment whose webhook comes twice posts one pending sale and one fee', async () => {
  const { owner, collection } = await createRequest();
  stack.paystack.account.webhookCopies = 2;
  await payCollection(collection);
  expect(await ledgerOf(stack, owner)).toEqual([
    ['qr', 800_000, 'pending'],
    ['service_fee', -40_000, 'pending'],
  ]);
});

test('the money clears 24 hours after paying', async () => {
  const { owner, collection } = await createRequest();
  await stack.passTime(60);
  await payCollection(collection);
  await stack.passTime(DAY_MINUTES - 1);
  expect(await availableOf(stack, owner)).toBe(0);
  await stack.passTime(1);
  expect(await availableOf(stack, owner)).toBe(760_000);
});

test('staff get one alert with the amount and the payer', async () => {
  const { owner, collection } = await createRequest();
  const staff = await newMember(stack, owner, 'staff');
  stack.paystack.account.webhookCopies = 2;
  await payCollection(collection);
  expect(await alertsOf(stack, staff, 'payment')).toEqual(['₦8,000.00 received from Tunde Bakare']);
});

test('a payment emits a socket event to the branch', async () => {
  const { owner, collection } = await createRequest();
  const listener = await listenAs(stack, owner.token);
  await payCollection(collection);
  await expect
    .poll(() => listener.heard(paymentUpdated.name))
    .toContainEqual({ branchId: owner.branchId, collectionId: collection.id });
});

test('concurrent requests with one id make one payment', async () => {
  const owner = await newOwner(stack);
  const id = randomUUID();
  const [first, second] = await Promise.all([
    requestCounterPayment(owner, { id }),
    requestCounterPayment(owner, { id }),
  ]);
  expect(second).toEqual(first);
});

test("another business's collection id cannot be reused", async () => {
  const { collection } = await createRequest();
  await expect(
    requestCounterPayment(await newOwner(stack), { id: collection.id }),
  ).rejects.toMatchObject({ code: 'id_taken' });
});

test.each(['collectionDetail', 'collectionCancel'] as const)(
  "%s does not find another business's collection",
  async (endpointName) => {
    const { collection } = await createRequest();
    const { call, branchId } = await newOwner(stack);
    await expect(
      call(collectionEndpoints[endpointName], { branchId, collectionId: collection.id }),
    ).rejects.toMatchObject({ status: 404 });
  },
);

test('an unpaid request expires after 24 hours', async () => {
  const { readCollection } = await createRequest();
  await stack.passTime(DAY_MINUTES);
  expect(await readCollection()).toMatchObject({ status: 'expired' });
});

test('a checkout that is paid after expiry counts as a sale', async () => {
  const { collection, readCollection } = await createRequest();
  const checkoutUrl = await resolvePayUrl(collection.payUrl);
  await stack.passTime(DAY_MINUTES);
  await completeCheckout(checkoutUrl);
  expect(await readCollection()).toMatchObject({ status: 'paid', refundedKobo: 0 });
});

test('the link of a cancelled request says that it has ended', async () => {
  const { collection, cancelCollection } = await createRequest();
  await cancelCollection();
  expect(await (await fetch(collection.payUrl)).text()).toContain('This payment link has ended');
});

test('a checkout that is paid after cancellation is refunded', async () => {
  const { collection, cancelCollection } = await createRequest();
  const checkoutUrl = await resolvePayUrl(collection.payUrl);
  await cancelCollection();
  await completeCheckout(checkoutUrl);
  await stack.passTime(0);
  expect(refundsAtPaystack(stack, collection.paymentRef)).toMatchObject([{ amount: 800_000 }]);
});

test('a paid request cannot be cancelled', async () => {
  const { collection, cancelCollection } = await createRequest();
  await payCollection(collection);
  await expect(cancelCollection()).rejects.toMatchObject({ code: 'payment_closed' });
});

test('when a cancellation races a payment, the money is kept only if the cancellation fails', async () => {
  const { collection, cancelCollection, readCollection } = await createRequest();
  const checkoutUrl = await resolvePayUrl(collection.payUrl);
  const [, cancellation] = await Promise.allSettled([
    completeCheckout(checkoutUrl),
    cancelCollection(),
  ]);
  const expectedStatus = cancellation.status === 'fulfilled' ? 'refunded' : 'paid';
  expect(await readCollection()).toMatchObject({ status: expectedStatus });
});

test('an archived branch cannot request a payment', async () => {
  const owner = await newOwner(stack);
  await archiveBranch(owner);
  await expect(requestCounterPayment(owner)).rejects.toMatchObject({ code: 'branch_not_trading' });
});

test('the link of a request opens no checkout once the branch is archived', async () => {
  const { owner, collection } = await createRequest();
  await archiveBranch(owner);
  expect(await fetch(collection.payUrl, { redirect: 'manual' })).toMatchObject({ status: 410 });
});

test('a checkout that is paid after the branch is archived is refunded', async () => {
  const { owner, collection } = await createRequest();
  const checkoutUrl = await resolvePayUrl(collection.payUrl);
  await archiveBranch(owner);
  await completeCheckout(checkoutUrl);
  await stack.passTime(0);
  expect(refundsAtPaystack(stack, collection.paymentRef)).toMatchObject([{ amount: 800_000 }]);
});

test('staff page through the list, in which a request moves to the top when it is paid', async () => {
  const { owner, collection: older } = await createRequest();
  const { call, branchId } = await newMember(stack, owner, 'staff');
  stack.clock.advance(1);
  const newer = await requestCounterPayment(owner);
  stack.clock.advance(1);
  await payCollection(older);

  const firstPage = await call(collectionEndpoints.collectionList, {
    branchId,
    query: { limit: 1 },
  });
  const secondPage = await call(collectionEndpoints.collectionList, {
    branchId,
    query: { limit: 1, cursor: firstPage.nextCursor! },
  });
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
    older.id,
    newer.id,
  ]);
});
