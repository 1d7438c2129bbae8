import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { isDeliveryAborted, isDeliveryLive } from '@rumfa/contract/deliveries/status';

import type { Job } from '../../platform/jobs';
import { type Runtime, transact } from '../../platform/runtime';
import type { PartnerReport } from '../../ports/delivery-partner';
import { ProviderFault, ProviderRefusal } from '../../ports/provider-fault';
import { getPartner } from '../deliveries/partners';
import {
  claimDueDelivery,
  type PartnerDeliveryRow,
  updateSyncState,
} from '../deliveries/sync-state';
import type { DeliveryRow } from '../deliveries/tables';
import { changeOrder } from '../orders/change-order';
import { readOrder } from '../orders/queries';
import { applyPartnerReport } from './apply-partner-report';
import { lockDelivery, notifyAboutOrder, transitionDelivery } from './transition-delivery';
import { readTrip } from './trip';

/** After this, an unconfirmed request fails, so that the branch can find another rider. */
const CONFIRMATION_TIMEOUT_MINUTES = 2;

function isUnconfirmed({ status, externalId }: DeliveryRow): boolean {
  return status === 'requested' && externalId === null;
}

async function failUnconfirmedDelivery(
  runtime: Runtime,
  delivery: DeliveryRow,
  failureReason: string,
): Promise<void> {
  await transact(runtime, async (tx) => {
    const locked = await lockDelivery(tx, delivery);
    if (isUnconfirmed(locked.delivery))
      await transitionDelivery(tx, locked, { status: 'failed', failureReason });
  });
}

/** An earlier create may have succeeded although its response was lost, so a retry looks first. */
async function findOrCreateAtPartner(
  runtime: Runtime,
  { id, orderId, partnerId, quoteId, isSent }: PartnerDeliveryRow,
): Promise<PartnerReport> {
  const partner = getPartner(runtime, partnerId);
  const existingReport = isSent ? await partner.findDelivery(id) : null;
  if (existingReport) return existingReport;
  const trip = await readTrip(runtime, await readOrder(runtime, { orderId }), runtime.now());
  return partner.createDelivery({ ...trip, reference: id, quoteId });
}

async function submitDelivery(
  runtime: Runtime,
  delivery: PartnerDeliveryRow,
): Promise<PartnerReport | null> {
  try {
    return await findOrCreateAtPartner(runtime, delivery);
  } catch (error) {
    const hasTimedOut =
      addMinutes(delivery.createdAt, CONFIRMATION_TIMEOUT_MINUTES) <= runtime.now();
    if (error instanceof ProviderRefusal) {
      await failUnconfirmedDelivery(runtime, delivery, error.detail);
    } else if (error instanceof ProviderFault && hasTimedOut) {
      await failUnconfirmedDelivery(runtime, delivery, `${delivery.partnerName} did not answer`);
    } else {
      throw error;
    }
    return null;
  }
}

async function recordRefusedCancellation(
  runtime: Runtime,
  delivery: DeliveryRow,
  reason: string,
): Promise<void> {
  await transact(runtime, async (tx) => {
    const { order } = await lockDelivery(tx, delivery);
    await updateSyncState(tx, delivery.id, { isCancelRefused: true });
    await changeOrder(
      tx,
      order,
      {},
      { what: `The rider could not be cancelled: ${reason}`, by: delivery.partnerName },
    );
    notifyAboutOrder(
      tx,
      order,
      `${delivery.partnerName} could not cancel the rider for order #${order.number}, and may charge for the trip`,
    );
  });
}

/** Also cancels a delivery that was aborted here and is still live at the partner. */
async function pollDelivery(
  runtime: Runtime,
  delivery: PartnerDeliveryRow,
): Promise<PartnerReport | null> {
  const partner = getPartner(runtime, delivery.partnerId);
  const report = await partner.findDelivery(delivery.id);
  const isLiveAtPartner = report !== null && isDeliveryLive(report.status);
  if (!isLiveAtPartner || !isDeliveryAborted(delivery.status) || delivery.isCancelRefused)
    return report;
  try {
    return await partner.cancelDelivery(delivery.id);
  } catch (error) {
    if (!(error instanceof ProviderRefusal)) throw error;
    await recordRefusedCancellation(runtime, delivery, error.detail);
    return report;
  }
}

/** Reconciles a delivery with its partner, from the request until the bill. */
export const syncDeliveryJob: Job = {
  name: 'sync-delivery',
  due: (db, now) => db.selectFrom('deliveries').select('id').where('syncAt', '<=', now),
  async run(runtime, deliveryId) {
    const delivery = await transact(runtime, (tx) => claimDueDelivery(tx, deliveryId));
    if (!delivery) return;
    const report = isUnconfirmed(delivery)
      ? await submitDelivery(runtime, delivery)
      : await pollDelivery(runtime, delivery);
    if (report) await transact(runtime, (tx) => applyPartnerReport(tx, delivery, report));
  },
};
