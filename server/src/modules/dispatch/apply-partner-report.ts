import { formatNaira } from '@rumfa/contract/core/money';
import { isDeliveryAborted, isDeliveryLive } from '@rumfa/contract/deliveries/status';
import { hasOrderEnded } from '@rumfa/contract/orders/edit-rules';
import { isEqual, pick } from 'es-toolkit';

import type { Tx } from '../../platform/runtime';
import type { PartnerReport } from '../../ports/delivery-partner';
import { billDelivery } from '../deliveries/bill-delivery';
import { recordRiderLocation, updateDelivery } from '../deliveries/change-delivery';
import { updateSyncState } from '../deliveries/sync-state';
import type { DeliveryRow } from '../deliveries/tables';
import { changeOrder } from '../orders/change-order';
import {
  lockDelivery,
  type LockedDelivery,
  notifyAboutOrder,
  transitionDelivery,
} from './transition-delivery';

/** Allows for a return trip. A ledger row is final, so a mistaken bill must not empty the wallet. */
const MAX_CHARGE_TO_QUOTE_RATIO = 2;

/** Writes only on a difference, so that a report with just a new position triggers no refetch. */
async function applyDetails(
  tx: Tx,
  delivery: DeliveryRow,
  { id, rider, trackingUrl }: PartnerReport,
): Promise<DeliveryRow> {
  if (!isDeliveryLive(delivery.status)) return delivery;
  const storedDetails = pick(delivery, ['externalId', 'trackingUrl', 'riderName', 'riderPhone']);
  const details = {
    ...storedDetails,
    externalId: id,
    trackingUrl,
    ...(rider && { riderName: rider.name, riderPhone: rider.phone }),
  };
  return isEqual(details, storedDetails) ? delivery : updateDelivery(tx, delivery.id, details);
}

async function applyPosition(
  tx: Tx,
  delivery: DeliveryRow,
  { status, position }: PartnerReport,
): Promise<void> {
  if (!position) return;
  await recordRiderLocation(tx, delivery.id, {
    lat: position.lat,
    lng: position.lng,
    // When staff marked the pickup before the partner did, the partner's ETA is for the wrong stop.
    etaMin: status === delivery.status ? position.etaMin : null,
    // A timestamp in the future would block every later position.
    locatedAt: position.recordedAt < tx.now ? position.recordedAt : tx.now,
  });
}

/** Staff completed the order manually, so the failure cannot change its status any more. */
function notifyOfLateFailure(
  tx: Tx,
  { order, delivery }: LockedDelivery,
  report: PartnerReport,
): void {
  if (report.status !== 'failed' || delivery.status !== 'delivered') return;
  notifyAboutOrder(
    tx,
    order,
    `${delivery.partnerName} says order #${order.number} was not delivered. Call the customer`,
  );
}

/** The branch gave this delivery up and may have sent another rider, so the order is left to staff. */
function notifyOfLateDelivery(
  tx: Tx,
  { order, delivery }: LockedDelivery,
  report: PartnerReport,
): void {
  if (report.status !== 'delivered' || !isDeliveryAborted(delivery.status)) return;
  if (hasOrderEnded(order)) return;
  notifyAboutOrder(
    tx,
    order,
    `${delivery.partnerName} says order #${order.number} was delivered after all. Call the customer`,
  );
}

async function applyBill(
  tx: Tx,
  { order, delivery }: LockedDelivery,
  { status, billedKobo }: PartnerReport,
): Promise<void> {
  if (billedKobo === null || isDeliveryLive(status) || delivery.isBilled) return;
  const feeKobo = Math.min(billedKobo, delivery.feeKobo * MAX_CHARGE_TO_QUOTE_RATIO);
  await billDelivery(tx, delivery.id, { paymentRef: order.paymentRef, feeKobo });
  if (billedKobo === 0) return;

  const isCapped = feeKobo < billedKobo;
  const capNote = isCapped ? `, reduced from a bill of ${formatNaira(billedKobo)}` : '';
  await changeOrder(
    tx,
    order,
    {},
    { what: `Rider charge: ${formatNaira(feeKobo)}${capNote}`, by: delivery.partnerName },
  );
  if (isCapped) {
    const details = { deliveryId: delivery.id, partnerId: delivery.partnerId, billedKobo, feeKobo };
    tx.afterCommit(({ log }) => log.warn(details, "a delivery partner's bill was capped"));
  }
}

/** Applies a report from an event or a poll. A report that is not newer than the last is ignored. */
export async function applyPartnerReport(
  tx: Tx,
  unlockedDelivery: DeliveryRow,
  report: PartnerReport,
): Promise<void> {
  const { order, delivery } = await lockDelivery(tx, unlockedDelivery);
  if (report.version <= delivery.reportVersion) return;
  await updateSyncState(tx, delivery.id, {
    reportVersion: report.version,
    reportStatus: report.status,
  });

  const detailedDelivery = await applyDetails(tx, delivery, report);
  const transitioned = await transitionDelivery(tx, { order, delivery: detailedDelivery }, report);
  await applyPosition(tx, transitioned.delivery, report);
  // A later report can repeat the status to add the bill.
  if (report.status !== delivery.reportStatus) {
    notifyOfLateFailure(tx, transitioned, report);
    notifyOfLateDelivery(tx, transitioned, report);
  }
  await applyBill(tx, transitioned, report);
}
