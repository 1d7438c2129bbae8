import type { Point } from '@rumfa/contract/core/fields';
import { deliveryLocation, deliveryUpdated } from '@rumfa/contract/deliveries/events';
import { type DeliveryStatus, isDeliveryLive } from '@rumfa/contract/deliveries/status';
import type { Insertable, Updateable } from 'kysely';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import type { Tables } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import type { DeliveryRow } from './tables';

type DeliveryChanges = Updateable<Tables['deliveries']>;
export type NewDelivery = Omit<Insertable<Tables['deliveries']>, 'createdAt' | 'updatedAt'>;

function emitDeliveryUpdated(tx: Tx, { id, branchId, orderId, status }: DeliveryRow): void {
  const payload = { branchId, orderId, deliveryId: id, status };
  tellBranch(tx, deliveryUpdated, payload);
  tellMarketplace(tx, deliveryUpdated, payload);
}

export async function insertDelivery(tx: Tx, values: NewDelivery): Promise<DeliveryRow> {
  const delivery = await tx.db
    .insertInto('deliveries')
    .values({ ...values, createdAt: tx.now, updatedAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  emitDeliveryUpdated(tx, delivery);
  return delivery;
}

export async function updateDelivery(
  tx: Tx,
  deliveryId: string,
  changes: DeliveryChanges,
): Promise<DeliveryRow> {
  const delivery = await tx.db
    .updateTable('deliveries')
    .set({ ...changes, updatedAt: tx.now })
    .where('id', '=', deliveryId)
    .returningAll()
    .executeTakeFirstOrThrow();
  emitDeliveryUpdated(tx, delivery);
  return delivery;
}

/**
 * The order must be locked. Clears the ETA, which referred to the previous stop. An ended delivery
 * also drops the rider's position.
 */
export function setDeliveryStatus(
  tx: Tx,
  deliveryId: string,
  status: DeliveryStatus,
  changes: DeliveryChanges = {},
): Promise<DeliveryRow> {
  const endChanges = isDeliveryLive(status)
    ? {}
    : { endedAt: tx.now, riderLat: null, riderLng: null, locatedAt: null };
  return updateDelivery(tx, deliveryId, { ...changes, ...endChanges, status, etaMin: null });
}

interface RiderLocation extends Point {
  etaMin: number | null;
  locatedAt: Date;
}

/** Ignores a location that is older than the stored one, and any location of an ended delivery. */
export async function recordRiderLocation(
  tx: Tx,
  deliveryId: string,
  { lat, lng, etaMin, locatedAt }: RiderLocation,
): Promise<void> {
  const delivery = await tx.db
    .updateTable('deliveries')
    .set({ riderLat: lat, riderLng: lng, etaMin, locatedAt, updatedAt: tx.now })
    .where('id', '=', deliveryId)
    .where('endedAt', 'is', null)
    .where((eb) => eb('locatedAt', 'is', null).or('locatedAt', '<=', locatedAt))
    .returning(['branchId', 'orderId', 'status'])
    .executeTakeFirst();
  if (!delivery) return;
  const payload = { ...delivery, deliveryId, lat, lng, etaMin, locatedAt };
  tellBranch(tx, deliveryLocation, payload);
  tellMarketplace(tx, deliveryLocation, payload);
}
