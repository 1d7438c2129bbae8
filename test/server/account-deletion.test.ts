import { randomUUID } from 'node:crypto';

import { accountDeletionEndpoints } from '@rumfa/contract/account-deletion/endpoints';
import { branchEndpoints } from '@rumfa/contract/branches/endpoints';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { DAY_MINUTES, lagosInstant } from '@rumfa/contract/core/lagos-time';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import { addCampaign } from '@rumfa/dev/actors/ads';
import { addService, addStaffBooking, completeBooking } from '@rumfa/dev/actors/bookings';
import { sendCustomerMessage } from '@rumfa/dev/actors/chat';
import { requestCounterPayment } from '@rumfa/dev/actors/collections';
import { marketplaceOf, payAtCheckout } from '@rumfa/dev/actors/customer';
import { uploadMedia } from '@rumfa/dev/actors/media';
import { foundBusiness, openForOrders, signIn } from '@rumfa/dev/actors/merchant';
import { DELIVERY_TO_IKATE, placePaidOrder, serveOrder } from '@rumfa/dev/actors/orders';
import { addBankAccount, finishTransfer, requestPayout } from '@rumfa/dev/actors/payouts';
import { addProduct, usualLine } from '@rumfa/dev/actors/products';
import { updateBranch } from '@rumfa/dev/actors/profile';
import { postReview } from '@rumfa/dev/actors/reviews';
import { hire } from '@rumfa/dev/actors/team';
import { listDeletedBusinessDebts } from '@rumfa/server/modules/account-deletion/debts';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { createImage } from '../support/images';
import { ledgerOf, refundsAtPaystack } from '../support/records';
import { newMember, newOwner, openShop } from '../support/shop';
import { createFundedShop } from '../support/wallet';
import { listenAs, serverForTests } from './harness';

const stack = await serverForTests();
const { db } = stack.server.runtime;

const BOOKING_START = lagosInstant('2027-03-01', '14:00').toISOString();

function deleteAccount({ call }, forfeitKobo = 0) {
  return call(accountDeletionEndpoints.accountDelete, { body: { forfeitKobo } });
}

async function listBlockers({ call }) {
  const { blockers } = await call(accountDeletionEndpoints.accountDeletionCheck, {});
  return blockers.map(({ kind, quantity }) => [kind, quantity]);
}

/** The names of the tables with a row that matches the case-insensitive regular expression `pattern`. */
async function findTablesMatching(pattern: string) {
  const tables = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  const matchingNames: string[] = [];
  for (const { name } of tables.rows) {
    const { rows } =
      await sql`select from ${sql.table(name)} as record where record::text ~* ${pattern}`.execute(
        db,
      );
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}

describe.each(['staff', 'manager'] as const)('a deleted %s account', (role) => {
  test('leaves the team', async () => {
    const owner = await newOwner(stack);
    await deleteAccount(await newMember(stack, owner, role));

    expect(
      await owner.call(staffEndpoints.memberList, { businessId: owner.businessId, query: {} }),
    ).toMatchObject({ items: [] });
  });

  test('leaves the branch open, even with an active order', async () => {
    const shop = await openShop(stack);
    await shop.paidOrder();
    await deleteAccount(await newMember(stack, shop, role));

    expect(
      await shop.call(businessEndpoints.branchDetail, { branchId: shop.branchId }),
    ).toMatchObject({ status: 'open' });
  });
});

describe('any deleted account', () => {
  test('loses its sessions and sockets', async () => {
    const owner = await newOwner(stack);
    const { socket } = await listenAs(stack, owner.token);
    await deleteAccount(owner);

    await expect(owner.call(businessEndpoints.accountDetail, {})).rejects.toMatchObject({
      status: 401,
    });
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('leaves its e-mail address in no table', async () => {
    const contact = { email: 'leaver@example.com' };
    await deleteAccount(
      await hire(stack, await newOwner(stack), { role: 'staff', name: 'Sade Coker', contact }),
    );

    expect(await findTablesMatching(contact.email)).toEqual([]);
  });
});

describe("what blocks an owner's deletion", () => {
  test('an active order and its pending money', async () => {
    const shop = await openShop(stack, { priceKobo: 800_000 });
    await shop.paidOrder();

    expect(await listBlockers(shop)).toEqual([
      ['orders', 1],
      ['pending_money', 760_000],
    ]);
  });

  test('a future booking', async () => {
    const owner = await newOwner(stack);
    await addStaffBooking(owner, await addService(owner), { start: BOOKING_START });

    expect(await listBlockers(owner)).toEqual([['bookings', 1]]);
  });

  test('a refund in progress', async () => {
    const shop = await openShop(stack);
    const order = await shop.paidOrder();
    await shop.call(orderEndpoints.orderReject, {
      branchId: shop.branchId,
      orderId: order.id,
      body: { reason: 'Sold out' },
    });

    expect(await listBlockers(shop)).toEqual([['refunds', 1]]);
  });

  test('a scheduled ad', async () => {
    const shop = await openShop(stack);
    await addCampaign(shop, {
      targetType: 'product',
      targetId: shop.product.id,
      startDate: '2027-03-05',
      endDate: '2027-03-06',
    });

    expect(await listBlockers(shop)).toEqual([['ads', 1]]);
  });

  test('a balance of exactly ₦100', async () => {
    expect(await listBlockers(await createFundedShop(stack, 10_526))).toEqual([
      ['balance', 10_000],
    ]);
  });

  test('a payout in progress', async () => {
    const shop = await createFundedShop(stack);
    await requestPayout(shop, 500_000);

    expect(await listBlockers(shop)).toEqual([['payouts', 1]]);
  });

  test("a blocker in one business keeps the owner's other business trading", async () => {
    const shop = await createFundedShop(stack);
    const secondBusiness = await foundBusiness(shop, { name: 'Irun Studio' });
    await openForOrders(secondBusiness);

    await expect(deleteAccount(shop)).rejects.toMatchObject({ code: 'deletion_blocked' });
    expect(
      await shop.marketplace(marketplaceEndpoints.listingDetail, {
        branchId: secondBusiness.branchId,
      }),
    ).toMatchObject({ takingOrders: true });
  });
});

describe("an owner's last balance", () => {
  test('under ₦100 it is not given up without consent', async () => {
    await expect(deleteAccount(await createFundedShop(stack, 10_000))).rejects.toMatchObject({
      code: 'forfeit_unconfirmed',
    });
  });

  test('under ₦100 it is written off with consent, and the ledger stays', async () => {
    const shop = await createFundedShop(stack, 10_000);
    await deleteAccount(shop, 9500);
    await stack.passTime(0);

    expect(await ledgerOf(stack, shop)).toMatchObject([
      [expect.any(String), 10_000, 'available'],
      ['service_fee', -500, 'available'],
      ['forfeit', -9500, 'available'],
    ]);
  });

  test('under ₦1,000 a closing payout clears it', async () => {
    const shop = await createFundedShop(stack, 50_000);
    await finishTransfer(stack, await requestPayout(shop, 47_500, { closing: true }), 'success');

    expect(await deleteAccount(shop)).toEqual({ ok: true });
  });

  test('after a closing payout the owner keeps access but cannot restore a branch', async () => {
    const shop = await createFundedShop(stack, 50_000);
    await requestPayout(shop, 47_500, { closing: true });

    expect((await shop.call(businessEndpoints.accountDetail, {})).workplaces).toHaveLength(1);
    await expect(
      shop.call(branchEndpoints.branchRestore, { branchId: shop.branchId }),
    ).rejects.toMatchObject({ code: 'business_closed' });
  });

  test('a debt is listed for the operator', async () => {
    const shop = await createFundedShop(stack);
    const { branchId, paymentRef } = shop;
    await finishTransfer(stack, await requestPayout(shop, 500_000), 'success');
    await shop.call(refundEndpoints.refundCreate, {
      branchId,
      paymentRef,
      body: { id: randomUUID(), amountKobo: 100_000, reason: 'Cold food' },
    });
    await stack.passTime(0);
    await stack.paystack.account.moveRefund(refundsAtPaystack(stack, paymentRef)[0], 'processed');
    await stack.passTime(0);
    await deleteAccount(shop);

    expect(await listDeletedBusinessDebts({ db })).toMatchObject([
      { businessId: shop.businessId, debtKobo: 95_000 },
    ]);
  });
});

describe("a deleted owner's business", () => {
  test('leaves the marketplace', async () => {
    const shop = await openShop(stack);
    await deleteAccount(shop);

    await expect(
      shop.marketplace(marketplaceEndpoints.listingDetail, { branchId: shop.branchId }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('is closed to its staff, who keep their accounts', async () => {
    const owner = await newOwner(stack);
    const manager = await newMember(stack, owner, 'manager');
    await deleteAccount(owner);

    expect(await manager.call(businessEndpoints.accountDetail, {})).toMatchObject({
      workplaces: [],
    });
  });

  test('refunds a payment that arrives afterwards', async () => {
    const shop = await openShop(stack);
    const order = await shop.unpaidOrder();
    await deleteAccount(shop);
    await payAtCheckout(shop.marketplace, order.paymentRef);
    await stack.passTime(0);

    expect(refundsAtPaystack(stack, order.paymentRef)).toMatchObject([{ amount: order.totalKobo }]);
  });

  test('has its photos deleted', async () => {
    const owner = await newOwner(stack);
    const photoUrl = await uploadMedia(
      { url: stack.url, token: owner.token },
      await createImage().jpeg().toBuffer(),
    );
    await updateBranch(owner, { photos: [photoUrl] });
    await deleteAccount(owner);
    await stack.passTime(0);

    expect((await fetch(stack.url + photoUrl)).status).toBe(404);
  });

  test("leaves the owner's and customers' details in no table", async () => {
    const personalDataPattern = 'zulaihat|777000';
    const customer = {
      id: 'zulaihat',
      name: 'Zulaihat',
      phone: '+2348057770001',
      email: 'zulaihat@example.com',
    };
    const marketplace = marketplaceOf(stack);
    const owner = await foundBusiness(
      await signIn(stack, { phone: '0805 777 0002' }, 'Mama Zulaihat'),
      { phone: '0805 777 0003' },
    );
    const { branchId } = owner;
    await addBankAccount(owner, { accountNumber: '0127770004' });
    await openForOrders(owner);
    const lines = [{ ...usualLine(await addProduct(owner)), note: 'For Zulaihat' }];
    const order = await placePaidOrder(marketplace, {
      branchId,
      customer,
      lines,
      delivery: { ...DELIVERY_TO_IKATE, address: 'Zulaihat House' },
    });
    await serveOrder(owner, order.id);
    await postReview(marketplace, {
      customerId: customer.id,
      purchase: { type: 'order', id: order.id },
    });
    await sendCustomerMessage(marketplace, { branchId, customer, text: 'Thank you' });
    await requestCounterPayment(owner, { note: 'Zulaihat, table 4' });
    const booking = await addStaffBooking(owner, await addService(owner), {
      start: BOOKING_START,
      customerName: customer.name,
    });
    await stack.passTime(DAY_MINUTES);
    await completeBooking(owner, booking);
    await finishTransfer(stack, await requestPayout(owner, 475_000), 'success');
    expect(await findTablesMatching(personalDataPattern)).toContain('orders');

    await deleteAccount(owner);
    await stack.passTime(0);

    expect(await findTablesMatching(personalDataPattern)).toEqual([]);
  });
});
