import type { Tx } from '../../platform/runtime';
import { lockPayment } from '../payments/payment-rows';
import { postToSale } from '../payments/sale';
import { updateDelivery } from './change-delivery';

/**
 * Posts a partner's bill to the order's sale and ends polling. The charge clears with the sale. If
 * the sale has cleared or was refunded in full, it comes out of the available balance at once.
 */
export async function billDelivery(
  tx: Tx,
  deliveryId: string,
  { paymentRef, feeKobo }: { paymentRef: string; feeKobo: number },
): Promise<void> {
  await updateDelivery(tx, deliveryId, { feeKobo, isBilled: true, syncAt: null });
  const payment = await lockPayment(tx, paymentRef);
  postToSale(tx, payment, [{ reason: 'rider', amountKobo: -feeKobo, ref: `rider-${deliveryId}` }]);
}
