import type { Tx } from '../../platform/runtime';
import { cancelLiveDelivery } from '../deliveries/live-delivery';
import { moveStock } from '../products/move-stock';
import { endWithRefund } from './end-order';
import type { OrderRow } from './tables';

/** Cancels a locked order after acceptance and refunds what is left of its payment. */
export async function cancelAcceptedOrder(
  tx: Tx,
  order: OrderRow,
  { reason, restock }: { reason: string; restock: boolean },
  by: string,
): Promise<OrderRow> {
  await cancelLiveDelivery(tx, order.id);
  const cancelledOrder = await endWithRefund(tx, order, 'cancel', { reason, by });
  if (restock)
    await moveStock(
      tx,
      order,
      order.items.map((item) => ({ ...item, qty: -item.qty })),
    );
  return cancelledOrder;
}
