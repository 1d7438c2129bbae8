import { bookingUpdated } from '@rumfa/contract/bookings/events';
import { formatBookingPeriod } from '@rumfa/contract/bookings/format';
import { bookingRefusal } from '@rumfa/contract/bookings/schemas';
import {
  BOOKING_STATUS_NAMES,
  type BookingAction,
  hasMissedCheckIn,
  hasStarted,
  isActionAllowed,
  isAwaitingPayment,
  isInHouse,
} from '@rumfa/contract/bookings/status';
import type { TimelineEntry } from '@rumfa/contract/orders/schemas';
import type { Updateable } from 'kysely';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import { json, type Tables } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import { notify } from '../notifications/notify';
import type { BookingRow } from './tables';

export function assertActionAllowed(booking: BookingRow, action: BookingAction, now: Date): void {
  if (isActionAllowed(booking, action, now)) return;
  if (isAwaitingPayment(booking))
    throw bookingRefusal('booking_unpaid', 'This booking has not been paid for yet.');
  if (action === 'confirm' && booking.status === 'pending')
    throw bookingRefusal(
      'booking_expired',
      'Time ran out for this request, so it is being declined.',
    );
  if (action === 'checkIn' && hasMissedCheckIn(booking, now))
    throw bookingRefusal(
      'stay_ended',
      'This stay has ended. Reschedule or extend it before you check the guest in.',
    );
  if (!hasStarted(booking, now) && isActionAllowed(booking, action, booking.start))
    throw bookingRefusal('booking_not_started', 'This booking has not started yet.');
  const state = isInHouse(booking) ? 'Checked in' : BOOKING_STATUS_NAMES[booking.status];
  throw bookingRefusal(
    'booking_state_conflict',
    `That cannot be done to this booking. It is marked “${state}”.`,
  );
}

export function publishBookingUpdate(tx: Tx, { id, branchId, status, version }: BookingRow): void {
  const payload = { bookingId: id, branchId, status, version };
  tellBranch(tx, bookingUpdated, payload);
  tellMarketplace(tx, bookingUpdated, payload);
}

/** Applies `changes` to a locked booking, appends `entry` to its timeline and publishes the update. */
export async function updateBooking(
  tx: Tx,
  booking: BookingRow,
  changes: Updateable<Tables['bookings']>,
  entry: Omit<TimelineEntry, 'at'>,
): Promise<BookingRow> {
  const timeline = [...booking.timeline, { at: tx.now.toISOString(), ...entry }];
  const updated = await tx.db
    .updateTable('bookings')
    .set({ ...changes, version: booking.version + 1, timeline: json(timeline) })
    .where('id', '=', booking.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishBookingUpdate(tx, updated);
  return updated;
}

export function sendBookingAlert(tx: Tx, booking: BookingRow, headline: string): void {
  notify(tx, {
    type: 'booking',
    businessId: booking.businessId,
    branchId: booking.branchId,
    targetId: booking.id,
    title: `${headline}: ${booking.serviceName}, ${formatBookingPeriod(booking)}`,
  });
}
