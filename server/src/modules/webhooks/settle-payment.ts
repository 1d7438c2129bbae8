import { addMinutes, DAY_MINUTES, MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import type { PaymentPurpose } from '@rumfa/contract/payments/schemas';

import type { Job } from '../../platform/jobs';
import { type Runtime, transact } from '../../platform/runtime';
import type { Charge } from '../../ports/paystack';
import { bookingPayable } from '../bookings/booking-payable';
import { collectionPayable } from '../collections/collection-payable';
import { orderPayable } from '../orders/order-payable';
import type { Payable } from '../payments/payable';
import { findPaymentByCharge, readPayment, scheduleCheck } from '../payments/payment-rows';
import type { PaymentRow } from '../payments/tables';

const PAYABLES: Record<PaymentPurpose, Payable> = {
  order: orderPayable,
  booking: bookingPayable,
  qr: collectionPayable,
};

const WATCH_CLOSED_MINUTES = 3 * DAY_MINUTES;

/** Hands a successful charge to whatever it pays for. A charge that is not ours is ignored. */
export function settleCharge(runtime: Runtime, charge: Charge): Promise<void> {
  return transact(runtime, async (tx) => {
    const payment = await findPaymentByCharge(tx, charge.reference);
    if (payment) await PAYABLES[payment.purpose].receive(tx, payment, charge);
  });
}

/** Every minute for the first 30 minutes, then at growing intervals, and always at `expiresAt`. */
function getNextAwaitingCheck({ createdAt, expiresAt }: PaymentRow, now: Date): Date {
  const ageMinutes = (now.getTime() - createdAt.getTime()) / MINUTE_MS;
  const checkAt = addMinutes(now, Math.max(1, ageMinutes / 30));
  return checkAt < expiresAt ? checkAt : expiresAt;
}

/** A checkout link still works after we stop waiting, so we look at it again, ever less often. */
function nextLateCheck(payment: PaymentRow, now: Date): Date | null {
  const ageMinutes = (now.getTime() - payment.createdAt.getTime()) / MINUTE_MS;
  const worthWatching = payment.checkoutUrl && ageMinutes < WATCH_CLOSED_MINUTES;
  return worthWatching ? addMinutes(now, Math.max(ageMinutes, 1)) : null;
}

/** Asks Paystack about an unpaid payment, in case its webhook was lost. */
export async function verifyPayment(runtime: Runtime, reference: string): Promise<void> {
  const payment = await readPayment(runtime, reference);
  if (payment.status === 'paid') return;
  const now = runtime.now();
  // Booked first, so that while Paystack is unreachable the payment is held and asked about again.
  await scheduleCheck(runtime, reference, addMinutes(now, 1));

  const charge = await runtime.ports.charges.findCharge(payment.chargeRef);
  if (charge) return settleCharge(runtime, charge);
  if (payment.status === 'awaiting') {
    if (payment.expiresAt > now)
      return scheduleCheck(runtime, reference, getNextAwaitingCheck(payment, now));
    await transact(runtime, async (tx) => PAYABLES[payment.purpose].expire(tx, payment));
  }
  // Read again, because the customer may have opened a checkout during the call to Paystack.
  const closedPayment = await readPayment(runtime, reference);
  await scheduleCheck(runtime, reference, nextLateCheck(closedPayment, now));
}

export const verifyPaymentJob: Job = {
  name: 'verify-payment',
  due: (db, now) => db.selectFrom('payments').select('reference as id').where('checkAt', '<=', now),
  run: verifyPayment,
};
