import { notFound } from '@rumfa/contract/core/refusal';

import type { Reader } from '../../platform/runtime';
import type { DeliveryRow } from './tables';

export function findDelivery({ db }: Reader, deliveryId: string): Promise<DeliveryRow | undefined> {
  return db.selectFrom('deliveries').selectAll().where('id', '=', deliveryId).executeTakeFirst();
}

export async function readDelivery(reader: Reader, deliveryId: string): Promise<DeliveryRow> {
  const delivery = await findDelivery(reader, deliveryId);
  if (!delivery) throw notFound('delivery');
  return delivery;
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
