import assert from 'node:assert/strict';

import { DAY_MS, MINUTE_MS } from '../model/time';
import type { Booking, Order, Sale } from '../model/types';
import { FINAL_STATUSES } from '../update-model';
import type { World } from '../world';
import type { Invariants } from './invariant';

/** The statuses of an order, then those of a booking, each in the order in which they occur. */
const ACTIVE_STATUSES = [
  'new',
  'preparing',
  'ready',
  'out_for_delivery',
  'pending',
  'confirmed',
  'rescheduled',
];

function canFollow(earlierStatus: string, status: string): boolean {
  if (FINAL_STATUSES.includes(earlierStatus)) return status === earlierStatus;
  return (
    FINAL_STATUSES.includes(status) ||
    ACTIVE_STATUSES.indexOf(status) >= ACTIVE_STATUSES.indexOf(earlierStatus)
  );
}

function getAcceptDeadline({ sale: { paidAt = Infinity } }: Order): number {
  return paidAt + 10 * MINUTE_MS;
}

function getResponseDeadline({ advanceSale, period }: Booking): number {
  return advanceSale?.paidAt ? Math.min(advanceSale.paidAt + DAY_MS, period.start) : Infinity;
}

function hasExpiredUnpaid(
  { createdAt, paidAt = Infinity }: Sale,
  holdMinutes: number,
  time: number,
): boolean {
  return createdAt + holdMinutes * MINUTE_MS <= time && time <= paidAt;
}

function hasOrderStatusCause({ model, courier }: World, order: Order): boolean {
  const { status, sale, endedAt = model.now } = order;
  if (order.acknowledgedStatuses.includes(status)) return true;
  if (status === 'rejected') return getAcceptDeadline(order) <= endedAt;
  if (status === 'cancelled') return hasExpiredUnpaid(sale, 30, endedAt);
  const tripStatuses = model.deliveries
    .filter((delivery) => delivery.order === order)
    .map(({ id }) => courier.fleet.tripsByReference[id]?.report.status);
  if (status === 'completed') return tripStatuses.includes('delivered');
  return (
    status === 'out_for_delivery' &&
    tripStatuses.some((tripStatus) => ['picked_up', 'delivered', 'failed'].includes(tripStatus))
  );
}

function hasBookingStatusCause({ model }: World, booking: Booking): boolean {
  const { status, service, advanceSale, endedAt = model.now } = booking;
  if (booking.acknowledgedStatuses.includes(status)) return true;
  if (!advanceSale) return false;
  if (status === 'declined') return getResponseDeadline(booking) <= endedAt;
  if (status === 'cancelled') return hasExpiredUnpaid(advanceSale, 15, endedAt);
  return status === 'confirmed' && service.autoConfirm && advanceSale.paidAt !== undefined;
}

export const lifecycleInvariants: Invariants = {
  'no job fails'({ snapshot }) {
    assert.deepEqual(snapshot.failedJobs, []);
  },

  'no webhook is refused'({ network }) {
    assert.deepEqual(network.unexpectedResponses, []);
  },

  'no transaction deadlocks'({ listWarnings }) {
    assert.deepEqual(
      listWarnings().filter(([, message]) => message?.includes('deadlock')),
      [],
    );
  },

  'no acknowledged status is lost, and a final status never changes'({ model, snapshot }) {
    for (const { id, status, acknowledgedStatuses } of [...model.orders, ...model.bookings]) {
      const storedStatus = (snapshot.orders[id] ?? snapshot.bookings[id]).status;
      for (const earlierStatus of [...acknowledgedStatuses, status])
        assert.ok(
          canFollow(earlierStatus, storedStatus),
          `${id} was ${earlierStatus} and is ${storedStatus}`,
        );
    }
  },

  'a status changes only by request, payment, deadline or rider'(world) {
    for (const order of world.model.orders)
      assert.ok(hasOrderStatusCause(world, order), `order ${order.id} is ${order.status}`);
    for (const booking of world.model.bookings)
      assert.ok(
        hasBookingStatusCause(world, booking),
        `booking ${booking.id} is ${booking.status}`,
      );
  },

  'an order is accepted at most once, after payment and before its deadline'({ model }) {
    for (const order of model.orders.filter(({ acceptTimes }) => acceptTimes.length > 0)) {
      assert.equal(order.acceptTimes.length, 1);
      assert.ok(order.sale.paidAt && order.acceptTimes[0] < getAcceptDeadline(order), order.id);
    }
  },

  'no order or booking request waits past its deadline'({ model }) {
    for (const order of model.orders.filter(({ status }) => status === 'new'))
      assert.ok(model.now < getAcceptDeadline(order), `order ${order.id}`);
    for (const booking of model.bookings.filter(({ status }) => status === 'pending'))
      assert.ok(model.now < getResponseDeadline(booking), `booking ${booking.id}`);
  },

  'an ended order has no live delivery'({ model }) {
    for (const { id, order } of model.deliveries.filter(({ isLive }) => isLive))
      assert.equal(order.endedAt, undefined, `delivery ${id}`);
  },
};
