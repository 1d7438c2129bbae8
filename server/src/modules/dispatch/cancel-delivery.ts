import { notFound } from '@rumfa/contract/core/refusal';
import { deliveryRefusal } from '@rumfa/contract/deliveries/schemas';
import { isDeliveryLive } from '@rumfa/contract/deliveries/status';

import { type Runtime, transact } from '../../platform/runtime';
import { ProviderFault, ProviderRefusal } from '../../ports/provider-fault';
import { cancelLiveDelivery } from '../deliveries/live-delivery';
import { getPartner } from '../deliveries/partners';
import { readDelivery } from '../deliveries/queries';
import { updateSyncState } from '../deliveries/sync-state';
import type { DeliveryRow } from '../deliveries/tables';
import { changeOrder } from '../orders/change-order';
import { lockDelivery } from './transition-delivery';

interface DeliveryKey {
  branchId: string;
  orderId: string;
  deliveryId: string;
}

/**
 * Throws only when the partner refuses. An unreachable partner must not stop the branch from
 * finding another rider, so the sync job repeats the cancellation.
 */
async function cancelAtPartner(
  runtime: Runtime,
  deliveryId: string,
  partnerId: string,
  by: string,
): Promise<void> {
  // The partner's `cancelled` event can arrive before its response.
  await updateSyncState(runtime, deliveryId, { cancelRequestedBy: by });
  try {
    await getPartner(runtime, partnerId).cancelDelivery(deliveryId);
  } catch (error) {
    if (error instanceof ProviderRefusal) {
      await updateSyncState(runtime, deliveryId, { cancelRequestedBy: null });
      throw deliveryRefusal(
        'cancellation_refused',
        `${error.provider} could not cancel: ${error.detail}`,
      );
    }
    if (!(error instanceof ProviderFault)) throw error;
    runtime.log.warn(error.message);
  }
}

/** With `force`, the delivery ends whatever the partner says. The sync job still asks it to cancel. */
export async function cancelDelivery(
  runtime: Runtime,
  key: DeliveryKey,
  { force, by }: { force?: boolean; by: string },
): Promise<DeliveryRow> {
  const unlockedDelivery = await readDelivery(runtime, key.deliveryId);
  const { id, branchId, orderId, partnerId, status } = unlockedDelivery;
  if (branchId !== key.branchId || orderId !== key.orderId) throw notFound('delivery');
  if (partnerId && isDeliveryLive(status) && !force)
    await cancelAtPartner(runtime, id, partnerId, by);

  return transact(runtime, async (tx) => {
    const { order, delivery } = await lockDelivery(tx, unlockedDelivery);
    if (delivery.status === 'cancelled') return delivery;
    if (!isDeliveryLive(delivery.status))
      throw deliveryRefusal('delivery_ended', 'This delivery has already ended.');
    await cancelLiveDelivery(tx, orderId);
    await changeOrder(tx, order, {}, { what: 'Rider cancelled', by });
    return readDelivery(tx, id);
  });
}
