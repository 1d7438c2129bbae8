import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';
import { payAtCheckout } from '@rumfa/dev/actors/customer';
import { signedWebhook } from '@rumfa/dev/stand-ins/paystack/account';
import { expect, onTestFinished, test, vi } from 'vitest';

import { alertsOf, ledgerOf, refundsAtPaystack } from '../support/records';
import { openShop } from '../support/shop';
import { serverForTests } from './harness';

const stack = await serverForTests();
const { account } = stack.paystack;
const { db } = stack.server.runtime;

async function orderAtCheckout() {
  const shop = await openShop(stack, { priceKobo: 800_000 });
  const { id: orderId, paymentRef: reference } = await shop.unpaidOrder();
  await shop.marketplace(marketplaceEndpoints.checkoutOpen, { reference });
  return {
    shop,
    reference,
    read: () => shop.marketplace(marketplaceEndpoints.customerOrderDetail, { orderId }),
    cancel: () => shop.marketplace(marketplaceEndpoints.customerOrderCancel, { orderId }),
  };
}

test('a webhook that comes twice during a verify call books one sale and one alert', async () => {
  const { shop, reference } = await orderAtCheckout();
  account.webhookCopies = 2;
  await Promise.all([account.pay(reference), stack.passTime(1)]);
  expect(await ledgerOf(stack, shop)).toEqual([
    ['order', 800_000, 'pending'],
    ['service_fee', -40_000, 'pending'],
  ]);
  expect(await alertsOf(stack, shop, 'order')).toHaveLength(1);
});

test('a payment whose webhook is lost is found, and the ten minutes run from then', async () => {
  const { reference, read } = await orderAtCheckout();
  account.webhookCopies = 0;
  await account.pay(reference);
  await stack.passTime(1);
  expect(await read()).toMatchObject({ paid: true, acceptBy: '2027-03-01T08:11:00.000Z' });
});

test('an unpaid order is held while Paystack is down, and cancelled once it answers', async () => {
  const { read } = await orderAtCheckout();
  stack.paystack.outage = 'down';
  await stack.passTime(45);
  expect(await read()).toMatchObject({ status: 'new', paid: false });
  stack.paystack.outage = 'none';
  await stack.passTime(1);
  expect(await read()).toMatchObject({ status: 'cancelled', paid: false });
});

test.each([
  ['after the order expired', () => stack.passTime(30)],
  ['after the branch closed', ({ shop }) => shop.call(openingEndpoints.branchClose, shop)],
])('money that comes %s is refunded, with no webhook and no ringing', async (_, spoil) => {
  const order = await orderAtCheckout();
  await spoil(order);
  account.webhookCopies = 0;
  await account.pay(order.reference);
  await stack.passTime(30);
  expect((await order.read()).status).toBe('cancelled');
  expect(refundsAtPaystack(stack, order.reference)).toMatchObject([{ amount: 800_000 }]);
  expect(await alertsOf(stack, order.shop, 'order')).toEqual([]);
});

test('a checkout opened while its order expires is still polled', async () => {
  const shop = await openShop(stack, { priceKobo: 800_000 });
  const { paymentRef: reference } = await shop.unpaidOrder();
  const { charges } = stack.server.runtime.ports;
  const { findCharge } = charges;
  const spy = vi.spyOn(charges, 'findCharge').mockImplementation(async (chargeRef) => {
    if (chargeRef === reference && !account.records.charges[reference])
      await shop.marketplace(marketplaceEndpoints.checkoutOpen, { reference });
    return findCharge(chargeRef);
  });
  onTestFinished(() => spy.mockRestore());
  await stack.passTime(30);

  account.webhookCopies = 0;
  await account.pay(reference);
  await stack.passTime(30);
  expect(refundsAtPaystack(stack, reference)).toMatchObject([{ amount: 800_000 }]);
});

test.each([{ amount: 700_000 }, { currency: 'USD' }])(
  'a charge with %o pays for nothing, is refunded once, and can be paid properly',
  async (actual) => {
    const { shop, reference, read } = await orderAtCheckout();
    account.webhookCopies = 2;
    await account.pay(reference, actual);
    await stack.passTime(1);
    expect(await ledgerOf(stack, shop)).toEqual([]);
    expect(refundsAtPaystack(stack, reference)).toMatchObject([
      { amount: actual.amount ?? 800_000 },
    ]);
    await payAtCheckout(shop.marketplace, reference);
    expect((await read()).paid).toBe(true);
  },
);

test('fees borne by the customer do not count as another amount', async () => {
  const { shop, reference } = await orderAtCheckout();
  await account.pay(reference, { amount: 822_000 });
  expect((await ledgerOf(stack, shop))[0]).toEqual(['order', 800_000, 'pending']);
});

test('a checkout whose answer was lost can be opened again', async () => {
  const shop = await openShop(stack);
  const { paymentRef } = await shop.unpaidOrder();
  stack.paystack.outage = 'lose-answers';
  await expect(payAtCheckout(shop.marketplace, paymentRef)).rejects.toMatchObject({
    code: 'provider_unreachable',
  });
  stack.paystack.outage = 'none';
  await payAtCheckout(shop.marketplace, paymentRef);
  expect(await ledgerOf(stack, shop)).toHaveLength(2);
});

test.each([
  ['lose-requests', true],
  ['lose-answers', false],
  ['lose-answers', true],
])(
  'a refund is sent once through %s (reference kept: %s) and followed to its end',
  async (outage, keepsReference) => {
    const { reference, cancel } = await orderAtCheckout();
    account.keepsRefundReferences = keepsReference;
    await account.pay(reference);
    await cancel();
    stack.paystack.outage = outage;
    await stack.passTime(0);
    stack.paystack.outage = 'none';
    await stack.passTime(1);
    const sent = refundsAtPaystack(stack, reference);
    expect(sent).toHaveLength(1);

    await account.moveRefund(sent[0], 'processed');
    await stack.passTime(0);
    expect(
      await db.selectFrom('refunds').select('status').where('paymentRef', '=', reference).execute(),
    ).toEqual([{ status: 'processed' }]);
  },
);

test('a webhook with a wrong signature is refused, and an unknown event is accepted', async () => {
  const { reference, read } = await orderAtCheckout();
  const harmless = signedWebhook('subscription.create', {});
  const { body } = signedWebhook('charge.success', {
    ...account.records.charges[reference],
    status: 'success',
  });
  expect((await fetch(account.webhookUrl, { ...harmless, body })).status).toBe(401);
  expect((await fetch(account.webhookUrl, harmless)).status).toBe(200);
  expect((await read()).paid).toBe(false);
});

test('the database refuses to edit or delete a ledger row', async () => {
  await (await openShop(stack)).paidOrder();
  await expect(db.updateTable('walletTxns').set({ amountKobo: 1 }).execute()).rejects.toThrow(
    'never rewritten',
  );
  await expect(db.deleteFrom('walletTxns').execute()).rejects.toThrow('never rewritten');
});
