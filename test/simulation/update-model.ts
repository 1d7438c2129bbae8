import { getLagosDate, HOUR_MS } from './model/time';
import type { Booking, Purchase } from './model/types';
import type { World } from './world';

export const FINAL_STATUSES = ['completed', 'rejected', 'cancelled', 'declined', 'no_show'];

function updateStatus(purchase: Purchase, status: string, now: number): void {
  if (purchase.endedAt) return;
  purchase.status = status;
  if (FINAL_STATUSES.includes(status)) purchase.endedAt = now;
}

function updateSales({ model, snapshot }: World): void {
  for (const sale of model.sales) {
    if (snapshot.payments[sale.paymentRef].status === 'paid') sale.paidAt ??= model.now;
    if (sale.finishesWhenPaid) sale.finishedAt = sale.paidAt;
    if (sale.dispute)
      sale.dispute.isRecorded = snapshot
        .listSaleRows(sale)
        .some(({ reason }) => reason === 'dispute');
  }
}

function updateOrders({ model, snapshot }: World): void {
  for (const order of model.orders) {
    updateStatus(order, snapshot.orders[order.id].status, model.now);
    if (order.status === 'completed') order.sale.finishedAt = order.endedAt;
    else if (order.endedAt) order.sale.isVoid = true;
  }
}

function updateDeliveries({ model, snapshot, courier }: World): void {
  for (const delivery of model.deliveries) {
    const { endedAt, isBilled } = snapshot.deliveries[delivery.id];
    delivery.isLive = endedAt === null;
    if (isBilled) delivery.billKobo = courier.fleet.getTrip(delivery.id).report.billedKobo ?? 0;
  }
}

function isLateCancellation(booking: Booking): boolean {
  const { service, period, endedAt, customerCancellation } = booking;
  if (!endedAt || !customerCancellation?.wasPaid) return false;
  if (booking.wasMoved || booking.wasCancelledByMerchant) return false;
  if (booking.advanceSale!.paidAt! >= period.end) return false;
  const wasConfirmed = service.autoConfirm || booking.acknowledgedStatuses.includes('confirmed');
  return wasConfirmed && period.start - endedAt < service.cancelWindowHr * HOUR_MS;
}

function updateBookings({ model, snapshot }: World): void {
  for (const booking of model.bookings) {
    updateStatus(booking, snapshot.bookings[booking.id].status, model.now);
    const { advanceSale, balanceSale, status, endedAt } = booking;
    if (balanceSale) balanceSale.isVoid = booking.wasPaidAtVenue;
    if (!advanceSale || !endedAt) continue;
    if (status === 'completed' || status === 'no_show' || isLateCancellation(booking))
      advanceSale.finishedAt = endedAt;
    else advanceSale.isVoid = true;
  }
}

function updateCampaigns({ model, snapshot }: World): void {
  for (const campaign of model.campaigns) {
    const wasRunning = campaign.status === 'active' || campaign.status === 'insufficient_funds';
    if (wasRunning) campaign.runningDates.add(getLagosDate(model.now));
    campaign.status = snapshot.campaigns[campaign.id].status;
    campaign.chargedDates = snapshot.adDays
      .filter(({ campaignId }) => campaignId === campaign.id)
      .map(({ date }) => date);
  }
}

/**
 * Copies statuses from the snapshot, because races and lost webhooks make their timing unpredictable.
 * It copies no amount, and the invariants check that each status has a cause.
 */
export function updateModel(world: World): void {
  updateSales(world);
  updateOrders(world);
  updateDeliveries(world);
  updateBookings(world);
  updateCampaigns(world);
  for (const payout of world.model.payouts)
    payout.status = world.snapshot.payouts[payout.reference].status;
}
