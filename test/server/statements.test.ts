import { pathFor, requestFor } from '@rumfa/contract/core/endpoint';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';
import { MAX_PDF_ROWS } from '@rumfa/contract/wallet/schemas';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { requestPayout } from '@rumfa/dev/actors/payouts';
import { post } from '@rumfa/server/modules/wallet/ledger';
import { transact } from '@rumfa/server/platform/runtime';
import { expect, test } from 'vitest';

import { newOwner, openShop } from '../support/shop';
import { createFundedShop } from '../support/wallet';
import { serverForTests } from './harness';

const stack = await serverForTests();

const FIRST_DAY = { firstDate: '2027-03-01', lastDate: '2027-03-01' };
const SECOND_DAY = { firstDate: '2027-03-02', lastDate: '2027-03-02' };

async function downloadCsvLines({ businessId, token }, query) {
  const input = { businessId, query };
  const { statementCsv } = walletEndpoints;
  const response = await fetch(
    stack.url + pathFor(statementCsv, input),
    requestFor(statementCsv, input, token),
  );
  return (await response.text()).trim().split('\r\n');
}

/** Posts `rowCount` debits of ₦1.00 at the current time. */
function postAdDebits({ businessId, branchId }, rowCount: number) {
  const entries = Array.from({ length: rowCount }, () => ({
    reason: 'ad_day',
    amountKobo: -100,
    ref: crypto.randomUUID(),
  }));
  return transact(stack.server.runtime, (tx) =>
    post(
      tx,
      {
        businessId,
        branchId,
        paymentRef: null,
        targetId: branchId,
        status: 'available',
        availableAt: tx.now,
      },
      entries,
    ),
  );
}

/** ₦5,000 from the first day; a ₦2,000 payout and a pending sale on the second. */
async function createShopWithTwoDays() {
  const shop = await createFundedShop(stack);
  const payout = await requestPayout(shop, 200_000);
  await openForOrders(shop);
  return { shop, payout, order: await shop.paidOrder() };
}

test("a period opens with the earlier days' balance and closes with its own totals added", async () => {
  const { shop } = await createShopWithTwoDays();
  await postAdDebits(shop, 1);
  expect(await shop.call(walletEndpoints.statementSummary, { ...shop, query: SECOND_DAY })).toEqual(
    {
      openingKobo: 500_000,
      salesKobo: 526_316,
      feesKobo: -26_316,
      refundsKobo: 0,
      adsKobo: -100,
      payoutsKobo: -200_000,
      closingKobo: 799_900,
    },
  );
});

test('the CSV lists each row with its reference between the opening and closing balances', async () => {
  const { shop, payout, order } = await createShopWithTwoDays();
  const saleCells = `Order #1002 · Tunde Bakare,Lekki Phase 1,${order.paymentRef}`;
  expect(await downloadCsvLines(shop, SECOND_DAY)).toEqual([
    'Date,Time,Type,Details,Branch,Reference,Status,Amount (NGN),Balance (NGN)',
    '2027-03-02,,Opening balance,,,,,,5000.00',
    `2027-03-02,09:00,Payout,,,${payout.reference},Available,-2000.00,3000.00`,
    `2027-03-02,09:00,Sale,${saleCells},Pending,5263.16,8263.16`,
    `2027-03-02,09:00,Service fee,${saleCells}-fee,Pending,-263.16,8000.00`,
    '2027-03-02,,Closing balance,,,,,,8000.00',
  ]);
});

test('a row posted at Lagos midnight belongs to the new day', async () => {
  const owner = await newOwner(stack);
  stack.clock.freezeAt(lagosInstant('2027-03-01', '23:59'));
  await postAdDebits(owner, 1);
  stack.clock.advance(1);
  await postAdDebits(owner, 1);
  const balances = (await downloadCsvLines(owner, SECOND_DAY)).map((line) =>
    line.split(',').at(-1),
  );
  expect(balances).toEqual(['Balance (NGN)', '-1.00', '-2.00', '-2.00']);
});

test('a CSV of several batches holds each row once', async () => {
  const owner = await newOwner(stack);
  await postAdDebits(owner, 1201);
  const lines = await downloadCsvLines(owner, FIRST_DAY);
  expect(new Set(lines).size).toBe(1204);
  expect(lines.at(-1)).toBe('2027-03-01,,Closing balance,,,,,,-1201.00');
});

test('the PDF document shows the references between both balances', async () => {
  const { shop, payout } = await createShopWithTwoDays();
  const { html } = await shop.call(walletEndpoints.statementDocument, {
    ...shop,
    query: SECOND_DAY,
  });
  expect(html).toMatch(
    new RegExp(`Opening balance.*₦5,000.00.*${payout.reference}.*Closing balance.*₦8,000.00`, 's'),
  );
});

test("the PDF document escapes a customer's name", async () => {
  const shop = await openShop(stack);
  await shop.paidOrder({ customer: { id: 'customer-markup', name: '<b>Ada</b>' } });
  const { html } = await shop.call(walletEndpoints.statementDocument, {
    ...shop,
    query: FIRST_DAY,
  });
  expect(html).toContain('&lt;b&gt;Ada&lt;/b&gt;');
});

test('a PDF above the row limit is refused instead of being truncated', async () => {
  const owner = await newOwner(stack);
  await postAdDebits(owner, MAX_PDF_ROWS + 1);
  await expect(
    owner.call(walletEndpoints.statementDocument, { ...owner, query: FIRST_DAY }),
  ).rejects.toMatchObject({ code: 'statement_too_long' });
});

test('a period that ends before it starts is refused', async () => {
  const owner = await newOwner(stack);
  const query = { firstDate: '2027-03-02', lastDate: '2027-03-01' };
  await expect(
    owner.call(walletEndpoints.statementSummary, { ...owner, query }),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});
