import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';

import { type Merchant, openForOrders } from '../../actors/merchant';
import { placePaidOrder, serveOrder } from '../../actors/orders';
import { addBankAccount, finishTransfer, requestPayout } from '../../actors/payouts';
import { usualLine } from '../../actors/products';
import { SAMPLE_LOGINS } from '../logins';
import { inTurn, SAMPLE_CUSTOMERS, type Story, type World } from '../world';

const BANK_CODES = { restaurant: '058', salon: '044', hotel: '057', stall: '999991' };
const BUSINESS_KEYS = Object.keys(BANK_CODES) as (keyof typeof BANK_CODES)[];

const GRILL_FINAL_BALANCE_KOBO = 500_000;
/** Each grill order is at least this large, so that one night's sales cover the final payout. */
const GRILL_MIN_ORDER_KOBO = 400_000;
/** Left in a wallet by a weekly payout, for ads and refunds. */
const RESERVE_KOBO = 3_000_000;
const PAYOUT_STEP_KOBO = 500_000;

async function readAvailableKobo({ call, businessId }: Merchant): Promise<number> {
  return (await call(walletEndpoints.walletSummary, { businessId })).availableKobo;
}

async function serveGrillOrders({ marketplace, stall }: World, firstIndex: number): Promise<void> {
  const { branchId } = stall;
  const { items } = await marketplace(marketplaceEndpoints.listingProducts, {
    branchId,
    query: {},
  });
  const untrackedProducts = items.filter(
    (product) =>
      product.available && [product, ...product.variations].every(({ stock }) => stock === null),
  );
  await openForOrders(stall);
  for (const index of [firstIndex, firstIndex + 1]) {
    const product = inTurn(untrackedProducts, index);
    const order = await placePaidOrder(marketplace, {
      branchId,
      customer: inTurn(SAMPLE_CUSTOMERS, index),
      lines: [usualLine(product, Math.ceil(GRILL_MIN_ORDER_KOBO / product.priceKobo))],
    });
    await serveOrder(stall, order.id);
  }
}

async function payOutSurplus(
  { stack }: World,
  owner: Merchant,
  transferStatus: 'success' | 'failed',
): Promise<void> {
  const surplusKobo = (await readAvailableKobo(owner)) - RESERVE_KOBO;
  const amountKobo = surplusKobo - (surplusKobo % PAYOUT_STEP_KOBO);
  if (amountKobo > 0)
    await finishTransfer(stack, await requestPayout(owner, amountKobo), transferStatus);
}

async function finishPendingRefunds({ stack }: World): Promise<void> {
  const { account } = stack.paystack;
  for (const refund of account.records.refunds.filter(({ status }) => status === 'pending'))
    await account.moveRefund(refund, 'processed');
}

const money: Story = {
  async setUp(world) {
    for (const key of BUSINESS_KEYS) {
      const accountNumber = SAMPLE_LOGINS[key].phone.replaceAll(' ', '').slice(1);
      await addBankAccount(world[key], { bankCode: BANK_CODES[key], accountNumber });
    }
    // Backdated, so that the grill has cleared sales however short the history is.
    world.stack.clock.advance(-1.5 * DAY_MINUTES);
    await serveGrillOrders(world, 0);
    world.stack.clock.advance(1.5 * DAY_MINUTES);
  },

  async eachDay(world, { daysAgo }) {
    await finishPendingRefunds(world);
    if (daysAgo === 3) await payOutSurplus(world, world.restaurant, 'failed');
    if (daysAgo % 7 === 2) {
      for (const key of BUSINESS_KEYS) await payOutSurplus(world, world[key], 'success');
    }
    // The last of these nights is three days ago, so nothing is pending today.
    if (daysAgo % 3 === 0) {
      world.stack.clock.advance(9 * 60);
      await serveGrillOrders(world, daysAgo / 3);
    }
  },

  async today(world) {
    const { stack, stall } = world;
    await finishPendingRefunds(world);
    const amountKobo = (await readAvailableKobo(stall)) - GRILL_FINAL_BALANCE_KOBO;
    await finishTransfer(stack, await requestPayout(stall, amountKobo), 'success');
  },
};
export default money;
