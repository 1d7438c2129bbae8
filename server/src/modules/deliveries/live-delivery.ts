import { deliveryRefusal } from '@rumfa/contract/deliveries/schemas';
import { canTransitionDelivery } from '@rumfa/contract/deliveries/status';

import type { Tx } from '../../platform/runtime';
import { setDeliveryStatus } from './change-delivery';
import { findLiveDelivery } from './queries';

/** Cancels the locked order's live delivery, if any. The sync job then cancels it at the partner. */
export async function cancelLiveDelivery(tx: Tx, orderId: string): Promise<void> {
  const delivery = await findLiveDelivery(tx, orderId);
  if (!delivery) return;
  await setDeliveryStatus(tx, delivery.id, 'cancelled', {
    syncAt: delivery.partnerId ? tx.now : null,
  });
}

/**
 * Moves the locked order's live delivery, if any, to `status` when staff dispatch or complete the
 * order manually. The sync job still collects the partner's bill.
 */
export async function advanceLiveDelivery(
  tx: Tx,
  orderId: string,
  status: 'picked_up' | 'delivered',
): Promise<void> {
  const delivery = await findLiveDelivery(tx, orderId);
  if (!delivery || !canTransitionDelivery(delivery.status, status)) return;
  if (delivery.status === 'requested') {
    throw deliveryRefusal(
      'rider_not_assigned',
      `${delivery.partnerName} is still finding a rider. Wait for the rider, or cancel the request first.`,
    );
  }
  await setDeliveryStatus(tx, delivery.id, status);
}
