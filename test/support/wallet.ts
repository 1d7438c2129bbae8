import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { addBankAccount } from '@rumfa/dev/actors/payouts';
import type { Stack } from '@rumfa/dev/stack';

import { openShop } from './shop';

/** Leaves exactly ₦5,000.00 after the service fee. */
const DEFAULT_PRICE_KOBO = 526_316;

/** A shop with one completed order, whose money is still pending. */
export async function createShopWithSale(stack: Stack, priceKobo = DEFAULT_PRICE_KOBO) {
  const shop = await openShop(stack, { priceKobo });
  const order = await shop.paidOrder();
  await serveOrder(shop, order.id);
  return { ...shop, orderId: order.id, paymentRef: order.paymentRef };
}

/** A shop with one cleared sale and a bank account. It advances the clock by a day. */
export async function createFundedShop(stack: Stack, priceKobo = DEFAULT_PRICE_KOBO) {
  const shop = await createShopWithSale(stack, priceKobo);
  const bankAccount = await addBankAccount(shop);
  await stack.passTime(DAY_MINUTES);
  return { ...shop, bankAccountId: bankAccount.id };
}
