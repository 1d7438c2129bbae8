import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { payoutEndpoints } from '@rumfa/contract/payouts/endpoints';
import { finishTransfer, requestPayout } from '@rumfa/dev/actors/payouts';
import { afterEach, expect, test } from 'vitest';

import { alertsOf, availableOf, ledgerOf } from '../support/records';
import { createFundedShop } from '../support/wallet';
import { listenAs, serverForTests } from './harness';

const stack = await serverForTests();
const { account } = stack.paystack;

const PROCESSING = { status: 'processing', availableKobo: 0 };
const PAID = { status: 'paid', availableKobo: 0 };
const RESTORED = { status: 'failed', availableKobo: 500_000 };

afterEach(() => {
  account.hasLowBalance = false;
  account.isRateLimited = false;
});

/** Requests the whole ₦5,000 of a new shop. The transfer is sent when jobs next run. */
async function createPayout() {
  const shop = await createFundedShop(stack);
  const payout = await requestPayout(shop, 500_000);
  async function readState() {
    const { status } = await shop.call(payoutEndpoints.payoutDetail, {
      ...shop,
      payoutId: payout.id,
    });
    return { status, availableKobo: await availableOf(stack, shop) };
  }
  return { shop, payout, readState };
}

test('a payout sends its amount to the chosen account', async () => {
  const { payout } = await createPayout();
  await stack.passTime(0);
  expect(account.findTransfer(payout.reference)).toMatchObject({
    amount: 500_000,
    recipient: { bank_code: '058', account_number: '0123456789' },
  });
});

test('a success event that comes twice marks the payout paid with one alert', async () => {
  const { shop, payout, readState } = await createPayout();
  account.webhookCopies = 2;
  await finishTransfer(stack, payout, 'success');
  expect(await readState()).toEqual(PAID);
  expect(await alertsOf(stack, shop, 'payout')).toEqual([
    '₦5,000.00 was paid to your Guaranty Trust Bank account',
  ]);
});

test('a failure event that comes twice adds one adjustment and leaves the debit', async () => {
  const { shop, payout, readState } = await createPayout();
  account.webhookCopies = 2;
  await finishTransfer(stack, payout, 'failed');
  expect(await readState()).toEqual(RESTORED);
  expect((await ledgerOf(stack, shop)).slice(2)).toEqual([
    ['payout', -500_000, 'available'],
    ['payout_restored', 500_000, 'available'],
  ]);
});

test('the owner receives an event when the payout fails', async () => {
  const { shop, payout } = await createPayout();
  const listener = await listenAs(stack, shop.token);
  await finishTransfer(stack, payout, 'failed');
  await expect
    .poll(() => listener.heard('payout:updated'))
    .toContainEqual({ businessId: shop.businessId, payoutId: payout.id, status: 'failed' });
});

test('a reversal after success restores the balance', async () => {
  const { payout, readState } = await createPayout();
  await finishTransfer(stack, payout, 'success');
  await finishTransfer(stack, payout, 'reversed');
  expect(await readState()).toEqual(RESTORED);
});

test.each(['success', 'failed'])(
  'a %s event that arrives after a reversal changes nothing',
  async (status) => {
    const { payout, readState } = await createPayout();
    await finishTransfer(stack, payout, 'reversed');
    await account.announce(`transfer.${status}`, { reference: payout.reference, status });
    expect(await readState()).toEqual(RESTORED);
  },
);

test.each([
  ['success', PAID],
  ['failed', RESTORED],
  ['reversed', RESTORED],
  ['abandoned', RESTORED],
  ['blocked', RESTORED],
  ['rejected', RESTORED],
  ['otp', PROCESSING],
  ['received', PROCESSING],
])(
  'with no webhook, polling applies the transfer status %s',
  async (transferStatus, expectedState) => {
    const { payout, readState } = await createPayout();
    account.webhookCopies = 0;
    await finishTransfer(stack, payout, transferStatus);
    await stack.passTime(1);
    expect(await readState()).toEqual(expectedState);
  },
);

test('polling finds a reversal days after success when its webhook is lost', async () => {
  const { payout, readState } = await createPayout();
  await finishTransfer(stack, payout, 'success');
  await stack.passTime(3 * DAY_MINUTES);
  account.webhookCopies = 0;
  await finishTransfer(stack, payout, 'reversed');
  await stack.passTime(DAY_MINUTES);
  expect(await readState()).toEqual(RESTORED);
});

test('a failure seen by a poll and a webhook at once restores the balance once', async () => {
  const { payout, readState } = await createPayout();
  await stack.passTime(0);
  await Promise.all([account.setTransferStatus(payout.reference, 'failed'), stack.passTime(1)]);
  expect(await readState()).toEqual(RESTORED);
});

test.each(['down', 'lose-requests', 'lose-answers'])(
  'after the outage %s the payout is still processing, under its first reference',
  async (outage) => {
    const { payout, readState } = await createPayout();
    const earlierTransferCount = account.records.transfers.length;
    stack.paystack.outage = outage;
    await stack.passTime(0);
    await stack.passTime(DAY_MINUTES);
    stack.paystack.outage = 'none';
    await stack.passTime(2);
    expect(await readState()).toEqual(PROCESSING);
    expect(account.records.transfers.slice(earlierTransferCount)).toMatchObject([
      { reference: payout.reference },
    ]);
  },
);

test('a rate-limited transfer is sent later', async () => {
  const { payout, readState } = await createPayout();
  account.isRateLimited = true;
  await stack.passTime(0);
  account.isRateLimited = false;
  await stack.passTime(1);
  await finishTransfer(stack, payout, 'success');
  expect(await readState()).toEqual(PAID);
});

test("a transfer refused for the platform's low balance fails and is never sent later", async () => {
  const { payout, readState } = await createPayout();
  account.hasLowBalance = true;
  await stack.passTime(0);
  account.hasLowBalance = false;
  await stack.passTime(60);
  expect(await readState()).toEqual(RESTORED);
  expect(account.findTransfer(payout.reference)).toBeUndefined();
});

test.each([false, true])(
  "a refused resend reports the first transfer's status (low balance: %s)",
  async (hasLowBalance) => {
    const { payout } = await createPayout();
    await stack.passTime(0);
    account.hasLowBalance = hasLowBalance;
    const recipientCode = account.findTransfer(payout.reference).recipient.recipient_code;
    expect(
      await stack.server.runtime.ports.transfers.sendTransfer({ ...payout, recipientCode }),
    ).toBe('pending');
  },
);
