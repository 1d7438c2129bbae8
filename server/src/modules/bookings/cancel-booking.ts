import {
  BOOKING_STATUS_NAMES,
  isAwaitingPayment,
  isCancellationFree,
} from '@rumfa/contract/bookings/status';

import type { Tx } from '../../platform/runtime';
import { refundAllPayments, startClearingPayments } from './booking-payments';
import type { BookingRow } from './tables';
import { assertActionAllowed, sendBookingAlert, updateBooking } from './update-booking';

export async function endBookingWithRefund(
  tx: Tx,
  booking: BookingRow,
  action: 'decline' | 'cancel',
  { reason, by }: { reason: string; by: string | null },
): Promise<void> {
  assertActionAllowed(booking, action, tx.now);
  const status = action === 'decline' ? 'declined' : 'cancelled';
  await refundAllPayments(tx, booking, reason);
  await updateBooking(
    tx,
    booking,
    { status, endReason: reason },
    { what: `${BOOKING_STATUS_NAMES[status]}: ${reason}`, by },
  );
}

async function cancelWithoutRefund(tx: Tx, booking: BookingRow): Promise<void> {
  assertActionAllowed(booking, 'cancel', tx.now);
  await startClearingPayments(tx, booking);
  await updateBooking(
    tx,
    booking,
    { status: 'cancelled', endReason: 'The customer cancelled too late for a refund' },
    { what: 'Cancelled too late for a refund', by: booking.customerName },
  );
}

export async function cancelAsCustomer(tx: Tx, booking: BookingRow): Promise<void> {
  if (booking.status === 'cancelled') return;
  if (isCancellationFree(booking, tx.now)) {
    await endBookingWithRefund(tx, booking, 'cancel', {
      reason: 'The customer changed their plans',
      by: booking.customerName,
    });
  } else {
    await cancelWithoutRefund(tx, booking);
  }
  // The merchant was never alerted to an unpaid booking.
  if (!isAwaitingPayment(booking))
    sendBookingAlert(tx, booking, `${booking.customerName} cancelled`);
}
