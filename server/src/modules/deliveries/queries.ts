import type { Reader } from '../../platform/runtime';
import type { DeliveryRow } from './tables';

export function findDelivery({ db }: Reader, deliveryId: string): Promise<DeliveryRow | undefined> {
  return db.selectFrom('deliveries').selectAll().where('id', '=', deliveryId).executeTakeFirst();
}

export function findLatestDelivery(
  { db }: Reader,
  orderId: string,
): Promise<DeliveryRow | undefined> {
  return db
    .selectFrom('deliveries')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** A delivery's status changes only under its order's lock, so the result holds while that lock does. */
export function findLiveDelivery(
  { db }: Reader,
  orderId: string,
): Promise<DeliveryRow | undefined> {
  return db
    .selectFrom('deliveries')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}
