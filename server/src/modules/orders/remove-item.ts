import { formatNaira } from '@rumfa/contract/core/money';
import { refusal } from '@rumfa/contract/core/refusal';
import { canRemoveItem, countUnits } from '@rumfa/contract/orders/edit-rules';
import type { ItemRemoval } from '@rumfa/contract/orders/schemas';

import type { Tx } from '../../platform/runtime';
import { refundPayment } from '../payments/refund-payment';
import { moveStock } from '../products/move-stock';
import { changeOrder, createMovedOnRefusal } from './change-order';
import type { OrderRow } from './tables';

/** Removes `qty` units of one line from a locked order and refunds their price. */
export async function removeItem(
  tx: Tx,
  order: OrderRow,
  { version, itemIndex, qty, restock }: ItemRemoval,
  by: string,
): Promise<OrderRow> {
  if (version !== order.version) {
    throw refusal(
      'changed_meanwhile',
      `Order #${order.number} has just changed. Check its items and try again.`,
    );
  }
  const item = order.items[itemIndex];
  if (!item || qty > item.qty)
    throw refusal('invalid_input', 'The order does not have that many of this item.');
  if (qty === countUnits(order.items))
    throw refusal('invalid_input', 'That is the whole order. Reject or cancel it instead.');
  if (!canRemoveItem(order)) throw createMovedOnRefusal(order);

  const amountKobo = qty * item.unitKobo;
  const description = `Removed ${qty} × ${item.name}`;
  await refundPayment(tx, order.paymentRef, { reason: description, amountKobo });
  if (restock && order.acceptedAt) await moveStock(tx, order, [{ ...item, qty: -qty }]);

  const items = order.items
    .with(itemIndex, { ...item, qty: item.qty - qty })
    .filter((line) => line.qty > 0);
  return changeOrder(
    tx,
    order,
    { items, subtotalKobo: order.subtotalKobo - amountKobo },
    { what: `${description} and refunded ${formatNaira(amountKobo)}`, by },
  );
}
