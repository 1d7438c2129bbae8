import { basename } from 'node:path/posix';

import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';

import { DAY_MS } from '../model/time';
import type { Sale } from '../model/types';
import type { Random } from '../random';
import type { World } from '../world';
import { ActionSkipped } from './action';

/** The server polls an abandoned checkout for this long. After that it depends on the webhook. */
const CHECKOUT_POLLING_MS = 3 * DAY_MS;

/** An open checkout can still be paid after its purchase has ended. */
export function isPayable({ model, snapshot }: World, sale: Sale | undefined): boolean {
  if (!sale || sale.chargeRef || model.now - sale.createdAt >= CHECKOUT_POLLING_MS) return false;
  return sale.checkoutRef !== undefined || snapshot.payments[sale.paymentRef].status === 'awaiting';
}

async function openCheckout({ marketplace }: World, sale: Sale): Promise<string> {
  if (sale.checkoutRef) return sale.checkoutRef;
  const { checkoutUrl } = await marketplace(marketplaceEndpoints.checkoutOpen, {
    reference: sale.paymentRef,
  });
  sale.checkoutRef = basename(checkoutUrl);
  return sale.checkoutRef;
}

export async function paySale(
  world: World,
  sale: Sale,
  { isWrongAmount = false } = {},
): Promise<void> {
  const chargeRef = await openCheckout(world, sale);
  sale.checkoutRef = undefined;
  if (world.paystack.records.charges[chargeRef].status === 'success') throw new ActionSkipped();
  if (isWrongAmount) return world.paystack.pay(chargeRef, { amount: sale.amountKobo - 1 });
  sale.chargeRef = chargeRef;
  await world.paystack.pay(chargeRef);
}

/** Most customers pay at once. Some only open the checkout, and some do nothing. */
export async function startPayment(world: World, sale: Sale, random: Random): Promise<void> {
  if (random.getBoolean(0.7)) await paySale(world, sale);
  else if (random.getBoolean(0.7)) await openCheckout(world, sale);
}
