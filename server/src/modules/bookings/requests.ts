import {
  addMinutes,
  DAY_MINUTES,
  lagosDate,
  lagosInstant,
  shiftDate,
} from '@rumfa/contract/core/lagos-time';
import { isNightly } from '@rumfa/contract/services/pricing';
import { sql } from 'kysely';

import type { Job } from '../../platform/jobs';
import { transact, type Tx } from '../../platform/runtime';
import { markTargetNotificationsRead } from '../notifications/mark-read';
import { readServiceIncludingDeleted } from '../services/queries';
import { endBookingWithRefund } from './cancel-booking';
import { lockBooking } from './queries';
import type { BookingRow } from './tables';
import { assertActionAllowed, sendBookingAlert, updateBooking } from './update-booking';

/** 24 hours after `requestedAt`, or the booking's start if that is earlier. */
export function calculateResponseDeadline(
  booking: Pick<BookingRow, 'pricingType' | 'start'>,
  requestedAt: Date,
  now = requestedAt,
): Date {
  // A room can be requested for tonight after its check-in time. That request lasts until midnight.
  const isLateArrival = isNightly(booking) && booking.start <= now;
  const startDeadline = isLateArrival
    ? lagosInstant(shiftDate(lagosDate(booking.start), 1))
    : booking.start;
  const timeoutDeadline = addMinutes(requestedAt, DAY_MINUTES);
  return startDeadline < timeoutDeadline ? startDeadline : timeoutDeadline;
}

/** Passes a paid or free booking to the merchant: confirms it, or starts the response deadline. */
export async function submitRequest(tx: Tx, booking: BookingRow): Promise<void> {
  const { autoConfirm } = await readServiceIncludingDeleted(tx, booking.serviceId);
  if (autoConfirm) {
    await updateBooking(
      tx,
      booking,
      { status: 'confirmed' },
      { what: 'Confirmed automatically', by: null },
    );
  } else {
    await updateBooking(
      tx,
      booking,
      { requestedAt: tx.now, respondBy: calculateResponseDeadline(booking, tx.now) },
      { what: 'Sent to you to confirm', by: null },
    );
  }
  sendBookingAlert(
    tx,
    booking,
    `${autoConfirm ? 'New booking' : 'Booking request'} from ${booking.customerName}`,
  );
}

export async function confirmBooking(tx: Tx, booking: BookingRow, by: string): Promise<void> {
  assertActionAllowed(booking, 'confirm', tx.now);
  await updateBooking(tx, booking, { status: 'confirmed' }, { what: 'Confirmed', by });
  markTargetNotificationsRead(tx, 'booking', booking.id);
}

export async function declineBooking(
  tx: Tx,
  booking: BookingRow,
  reason: string,
  by: string,
): Promise<void> {
  await endBookingWithRefund(tx, booking, 'decline', { reason, by });
  markTargetNotificationsRead(tx, 'booking', booking.id);
}

export const expireRequestJob: Job = {
  name: 'expire-booking-request',
  isDeadline: true,
  due: (db, now) =>
    db
      .selectFrom('bookings')
      .select('id')
      .where('status', '=', sql.lit('pending'))
      .where('respondBy', '<=', now),
  run: (runtime, bookingId) =>
    transact(runtime, async (tx) => {
      const booking = await lockBooking(tx, { bookingId });
      if (booking.status !== 'pending' || !booking.respondBy || booking.respondBy > tx.now) return;
      await endBookingWithRefund(tx, booking, 'decline', {
        reason: 'Not answered in time',
        by: null,
      });
      sendBookingAlert(tx, booking, `Missed request from ${booking.customerName}`);
    }),
};
