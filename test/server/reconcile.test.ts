import { randomUUID } from 'node:crypto';

import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import { finishTransfer, requestPayout } from '@rumfa/dev/actors/payouts';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { createPaystackClient } from '@rumfa/server/adapters/paystack/client';
import { createMovementGateway } from '@rumfa/server/adapters/paystack/movements';
import { formatReconciliation } from '@rumfa/server/modules/operations/format-reconciliation';
import { reconcileLedger } from '@rumfa/server/modules/operations/reconcile-ledger';
import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { refundsAtPaystack } from '../support/records';
import { openShop } from '../support/shop';
import { createFundedShop, createShopWithSale } from '../support/wallet';
import { serverForTests, START } from './harness';

const stack = await serverForTests();
const { runtime } = stack.server;
const { account } = stack.paystack;
const callPaystack = createPaystackClient(stack.paystack.url, LOCAL_SECRETS.PAYSTACK_SECRET_KEY);

// Each test has its own week, so that it sees no other test's differences.
let weekStart = START;
beforeEach(() => {
  weekStart = addMinutes(weekStart, 7 * DAY_MINUTES);
  stack.clock.freezeAt(weekStart);
});

function reconcileRange(start = weekStart, end = addMinutes(weekStart, 6 * DAY_MINUTES)) {
  return reconcileLedger(
    runtime,
    createMovementGateway(callPaystack),
    { start, end },
    stack.clock.now(),
  );
}

/** Returns `[subject, ledgerKobo, actualKobo]` for each difference. */
async function listDifferences(start?: Date, end?: Date) {
  const { differences } = await reconcileRange(start, end);
  return differences.map(({ subject, ledgerKobo, actualKobo }) => [
    subject,
    ledgerKobo,
    actualKobo,
  ]);
}

async function refundSale({ call, branchId, paymentRef }, amountKobo: number) {
  const body = { id: randomUUID(), amountKobo, reason: 'Arrived cold' };
  const { id: reference } = await call(refundEndpoints.refundCreate, {
    branchId,
    paymentRef,
    body,
  });
  await stack.passTime(0);
  return { reference, providerRefund: refundsAtPaystack(stack, paymentRef)[0] };
}

async function openCheckout() {
  const shop = await openShop(stack, { priceKobo: 400_000 });
  const { paymentRef: reference } = await shop.unpaidOrder();
  await shop.marketplace(marketplaceEndpoints.checkoutOpen, { reference });
  return reference;
}

describe('no difference is reported for', () => {
  test('a sale with a refund, a lost dispute, a paid payout and a failed payout', async () => {
    const shop = await createFundedShop(stack, 1_000_000);
    await refundSale(shop, 100_000);
    await account.disputeCharge(shop.paymentRef, { refund_amount: 50_000 });
    await finishTransfer(stack, await requestPayout(shop, 200_000), 'success');
    await finishTransfer(stack, await requestPayout(shop, 200_000), 'failed');
    expect(await listDifferences()).toEqual([]);
  });

  test('a charge of the wrong amount that was refunded', async () => {
    await account.pay(await openCheckout(), { amount: 300_000 });
    await stack.passTime(0);
    expect(await listDifferences()).toEqual([]);
  });

  test('a refunded charge that Paystack marks as reversed', async () => {
    const shop = await createShopWithSale(stack, 400_000);
    await refundSale(shop, 400_000);
    Object.assign(account.records.charges[shop.paymentRef], { status: 'reversed' });
    expect(await listDifferences()).toEqual([]);
  });

  test('a checkout opened in one range and paid in the next', async () => {
    const reference = await openCheckout();
    const boundary = addMinutes(weekStart, 5);
    stack.clock.advance(10);
    await account.pay(reference);
    expect(await listDifferences(weekStart, boundary)).toEqual([]);
    expect(await listDifferences(boundary)).toEqual([]);
  });

  test('a payout that has not been sent yet', async () => {
    const payout = await requestPayout(await createFundedShop(stack), 200_000);
    onTestFinished(() => finishTransfer(stack, payout, 'success'));
    expect(await listDifferences()).toEqual([]);
  });
});

describe('a difference is reported for', () => {
  test('a charge that the ledger lacks', async () => {
    const reference = await openCheckout();
    account.webhookCopies = 0;
    await account.pay(reference);
    onTestFinished(async () => {
      await stack.passTime(1);
      await stack.passTime(10);
    });
    expect(await listDifferences()).toEqual([[expect.stringContaining(reference), 0, 400_000]]);
  });

  test('a sale that Paystack lacks', async () => {
    const { paymentRef } = await createShopWithSale(stack, 400_000);
    delete account.records.charges[paymentRef];
    expect(await listDifferences()).toEqual([[expect.stringContaining(paymentRef), 400_000, 0]]);
  });

  test("each refund made outside Rumfa, on every page of Paystack's list", async () => {
    const { paymentRef } = await createShopWithSale(stack);
    const refund = { transaction: paymentRef, amount: 100 };
    await Promise.all(Array.from({ length: 101 }, () => callPaystack('/refund', refund)));
    expect(await listDifferences()).toEqual(
      Array(101).fill([expect.stringContaining('refund'), 0, 100]),
    );
  });

  test('a lost dispute whose webhook never came', async () => {
    const { paymentRef } = await createShopWithSale(stack);
    account.webhookCopies = 0;
    await account.disputeCharge(paymentRef, { refund_amount: 70_000 });
    expect(await listDifferences()).toEqual([[expect.stringContaining('dispute'), 0, 70_000]]);
  });

  test('a restored payout that Paystack paid after all', async () => {
    const payout = await requestPayout(await createFundedShop(stack), 200_000);
    await finishTransfer(stack, payout, 'failed');
    await account.setTransferStatus(payout.reference, 'success');
    expect(await listDifferences()).toEqual([
      [`Paystack transfer ${payout.reference}`, 0, 200_000],
    ]);
  });

  test.each([
    ['wallets', 'available_kobo', /^wallet of business/],
    ['revenue_days', 'gross_kobo', /^sales of branch/],
    ['spending_days', 'payouts_kobo', /^payouts of business/],
  ])('one kobo too many in %s.%s', async (table, column, subjectPattern) => {
    const shop = await createFundedShop(stack);
    await finishTransfer(stack, await requestPayout(shop, 200_000), 'success');
    const addKobo = (amountKobo: number) =>
      sql`
        update ${sql.table(table)} set ${sql.ref(column)} = ${sql.ref(column)} + ${amountKobo}
        where business_id = ${shop.businessId}`.execute(runtime.db);
    await addKobo(1);
    onTestFinished(async () => void (await addKobo(-1)));

    const { differences } = await reconcileRange();
    expect(
      differences.map(({ subject, actualKobo, ledgerKobo }) => [subject, actualKobo - ledgerKobo]),
    ).toEqual([[expect.stringMatching(subjectPattern), 1]]);
  });
});

describe('the report lists', () => {
  const createReport = async () => formatReconciliation(await reconcileRange());

  test('a payout once it has been in progress for an hour', async () => {
    const { reference } = await requestPayout(await createFundedShop(stack), 200_000);
    await stack.passTime(59);
    expect(await createReport()).not.toContain(reference);
    await stack.passTime(1);
    expect(await createReport()).toContain(`Stuck payouts: 1\n  ${reference}: ₦2,000.00`);
  });

  test('a failed refund', async () => {
    const { reference, providerRefund } = await refundSale(
      await createShopWithSale(stack),
      100_000,
    );
    await account.moveRefund(providerRefund, 'failed');
    await stack.passTime(0);
    expect(await createReport()).toMatch(new RegExp(`${reference}: ₦1,000.00 .* status failed`));
  });

  test('a failed job', async () => {
    await sql`
      select graphile_worker.permanently_fail_jobs(
        array[(graphile_worker.add_job('clear-sale', job_key => 'clear-sale:1')).id], 'disk full'
      )`.execute(runtime.db);
    const report = await createReport();
    await sql`select graphile_worker.remove_job('clear-sale:1')`.execute(runtime.db);
    expect(report).toMatch(/Failed jobs: 1\n {2}clear-sale:1, .*: disk full/);
  });
});
