import { isActionAllowed, isAwaitingPayment } from '@rumfa/contract/bookings/status';
import { formatNaira } from '@rumfa/contract/core/money';

import type { Tx } from '../../platform/runtime';
import { holdBranch } from '../businesses/change-branch';
import type { Payable } from '../payments/payable';
import { closePayment } from '../payments/payment-rows';
import { recordCharge } from '../payments/record-charge';
import { refundPayment } from '../payments/refund-payment';
import { startClearing } from '../payments/sale';
import { endBookingWithRefund } from './cancel-booking';
import { lockBooking } from './queries';
import { submitRequest } from './requests';
import type { BookingRow } from './tables';
import { sendBookingAlert, updateBooking } from './update-booking';

/** A hold lasts as long as Paystack is unreachable, so its payment can be recorded after `end`. */
function submitOrRefundBooking(tx: Tx, booking: BookingRow): Promise<void> {
  if (tx.now < booking.end) return submitRequest(tx, booking);
  return endBookingWithRefund(tx, booking, 'cancel', {
    reason: 'The payment came through after the booked time',
    by: null,
  });
}

export const bookingPayable: Payable = {
  async receive(tx, payment, charge) {
    const branch = await holdBranch(tx, payment.branchId);
    const booking = await lockBooking(tx, { bookingId: payment.subjectId });
    if (!(await recordCharge(tx, payment, charge))) return;

    const amount = formatNaira(payment.amountKobo);
    const isAdvancePayment = isAwaitingPayment(booking);
    const isBalancePayment =
      isActionAllowed(booking, 'collect', tx.now) && payment.amountKobo <= booking.balanceKobo;
    if (branch.archived || (!isAdvancePayment && !isBalancePayment)) {
      await refundPayment(tx, payment.reference, { reason: 'Paid when it was no longer owed' });
      await updateBooking(
        tx,
        booking,
        {},
        { what: `${amount} was paid when no longer owed, and refunded`, by: null },
      );
      return;
    }

    const paidBooking = await updateBooking(
      tx,
      booking,
      { paidKobo: booking.paidKobo + payment.amountKobo },
      { what: `${amount} paid by Paystack`, by: null },
    );
    if (isAdvancePayment) return submitOrRefundBooking(tx, paidBooking);
    if (booking.status === 'completed') startClearing(tx, payment.reference);
    sendBookingAlert(tx, booking, `${booking.customerName} paid ${amount}`);
  },

  async expire(tx, payment) {
    const booking = await lockBooking(tx, { bookingId: payment.subjectId });
    await closePayment(tx, payment.reference);
    if (isAwaitingPayment(booking))
      await endBookingWithRefund(tx, booking, 'cancel', { reason: 'Not paid in time', by: null });
  },
};
