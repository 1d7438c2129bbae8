import { notFound } from '@rumfa/contract/core/refusal';
import type { PurchaseKey, PurchaseLink } from '@rumfa/contract/marketplace/purchase';
import { orderTabSchema } from '@rumfa/contract/orders/status';

import type { Reader } from '../../platform/runtime';

/** A read-only view of an order or a booking, for the modules that treat both alike. */
interface Purchase {
  link: PurchaseLink;
  branchId: string;
  customerId: string | null;
  customerName: string;
  customerPhone: string | null;
  status: string;
}

const COLUMNS = ['branchId', 'customerId', 'customerName', 'customerPhone', 'status'] as const;
const ACTIVE_ORDER_TABS = orderTabSchema.exclude(['done']).options;

function createOrderLink({ id, number }: { id: string; number: number }): PurchaseLink {
  return { type: 'order', id, label: `Order #${number}` };
}

async function findPurchase(
  { db }: Reader,
  { type, id }: PurchaseKey,
): Promise<Purchase | undefined> {
  if (type === 'order') {
    const order = await db
      .selectFrom('orders')
      .select([...COLUMNS, 'id', 'number'])
      .where('id', '=', id)
      .executeTakeFirst();
    return order && { ...order, link: createOrderLink(order) };
  }
  const booking = await db
    .selectFrom('bookings')
    .select([...COLUMNS, 'serviceName'])
    .where('id', '=', id)
    .executeTakeFirst();
  return booking && { ...booking, link: { type, id, label: `Booking: ${booking.serviceName}` } };
}

/** Throws `not_found` unless the purchase matches each id given in `scope`. */
export async function readPurchase(
  reader: Reader,
  key: PurchaseKey,
  scope: { branchId?: string; customerId?: string },
): Promise<Purchase> {
  const purchase = await findPurchase(reader, key);
  if (!purchase) throw notFound(key.type);
  if (scope.branchId && scope.branchId !== purchase.branchId) throw notFound(key.type);
  if (scope.customerId && scope.customerId !== purchase.customerId) throw notFound(key.type);
  return purchase;
}

export async function findActiveOrderLink(
  { db }: Reader,
  { branchId, customerId }: { branchId: string; customerId: string },
): Promise<PurchaseLink | undefined> {
  // With ORDER BY and LIMIT, the planner may scan the branch's whole history by number.
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'number'])
    .where('branchId', '=', branchId)
    .where('tab', 'in', ACTIVE_ORDER_TABS)
    .where('customerId', '=', customerId)
    .execute();
  const [newestOrder] = orders.sort((a, b) => b.number - a.number);
  return newestOrder && createOrderLink(newestOrder);
}
