import { ORDER_STATUS_NAMES } from '@rumfa/contract/orders/status';

import type { Tx } from '../../platform/runtime';
import { refundPayment } from '../payments/refund-payment';
import { changeOrder, statusAfter } from './change-order';
import type { OrderRow } from './tables';

/** Ends a locked order that will not be served, and gives back whatever was paid. */
export async function endWithRefund(
  tx: Tx,
  order: OrderRow,
  move: 'reject' | 'withdraw' | 'cancel',
  { reason, by }: { reason: string; by: string | null },
): Promise<OrderRow> {
  const status = statusAfter(order, move);
  await refundPayment(tx, order.paymentRef, { reason });
  return changeOrder(
    tx,
    order,
    { status, rejectReason: reason, endedAt: tx.now },
    { what: `${ORDER_STATUS_NAMES[status]}: ${reason}`, by },
  );
}
