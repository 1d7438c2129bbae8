import { formatNaira } from '@rumfa/contract/core/money';
import { paymentRefusal } from '@rumfa/contract/payments/schemas';
import { sumBy } from 'es-toolkit';

import type { Reader, Tx } from '../../platform/runtime';
import { closePayment, lockPayment, requestPayment } from '../payments/payment-rows';
import { refundPayment } from '../payments/refund-payment';
import { startClearing } from '../payments/sale';
import type { PaymentRow } from '../payments/tables';
import type { BookingRow } from './tables';
import { assertActionAllowed, updateBooking } from './update-booking';

const BALANCE_LINK_MINUTES = 60;

/** The advance payment and every payment of a balance, oldest first. */
function listPayments({ db }: Reader, bookingId: string): Promise<PaymentRow[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('subjectId', '=', bookingId)
    .where('purpose', '=', 'booking')
    .orderBy('createdAt')
    .orderBy('reference')
    .execute();
}

/** Locks all of them up front, because the first refund takes the wallet, which is locked last. */
async function lockPayments(tx: Tx, bookingId: string): Promise<PaymentRow[]> {
  const payments: PaymentRow[] = [];
  for (const { reference } of await listPayments(tx, bookingId))
    payments.push(await lockPayment(tx, reference));
  return payments;
}

export interface PaymentSummary {
  paidPaymentRefs: string[];
  refundableKobo: number;
}

export async function readPaymentSummary(
  reader: Reader,
  bookingId: string,
): Promise<PaymentSummary> {
  const paidPayments = (await listPayments(reader, bookingId)).filter(
    ({ status }) => status === 'paid',
  );
  return {
    paidPaymentRefs: paidPayments.map(({ reference }) => reference),
    refundableKobo: sumBy(
      paidPayments,
      ({ amountKobo, refundedKobo }) => amountKobo - refundedKobo,
    ),
  };
}

export async function refundAllPayments(
  tx: Tx,
  booking: BookingRow,
  reason: string,
): Promise<void> {
  for (const { reference } of await lockPayments(tx, booking.id))
    await refundPayment(tx, reference, { reason });
}

export async function startClearingPayments(tx: Tx, booking: BookingRow): Promise<void> {
  for (const { reference } of await lockPayments(tx, booking.id)) startClearing(tx, reference);
}

async function closeUnpaidPayments(tx: Tx, booking: BookingRow): Promise<void> {
  for (const { reference } of await listPayments(tx, booking.id)) await closePayment(tx, reference);
}

export async function recordVenuePayment(tx: Tx, booking: BookingRow, by: string): Promise<void> {
  assertActionAllowed(booking, 'collect', tx.now);
  if (booking.balanceKobo === 0) return;
  await closeUnpaidPayments(tx, booking);
  await updateBooking(
    tx,
    booking,
    { venuePaidKobo: booking.venuePaidKobo + booking.balanceKobo },
    { what: `${formatNaira(booking.balanceKobo)} paid at the venue`, by },
  );
}

/** Returns the open payment for the current balance, and creates it if there is none. */
export async function requestBalancePayment(
  tx: Tx,
  booking: BookingRow,
): Promise<Pick<PaymentRow, 'reference' | 'amountKobo'>> {
  assertActionAllowed(booking, 'collect', tx.now);
  const { id, businessId, branchId, balanceKobo: amountKobo } = booking;
  if (amountKobo === 0) throw paymentRefusal('payment_closed', 'This booking is paid in full.');
  const payments = await listPayments(tx, id);
  const openPayment = payments.find(
    (payment) => payment.status === 'awaiting' && payment.amountKobo === amountKobo,
  );
  if (openPayment) return openPayment;

  await closeUnpaidPayments(tx, booking);
  const payerEmail = payments[0]?.payerEmail ?? null;
  const reference = requestPayment(
    tx,
    {
      purpose: 'booking',
      subjectId: id,
      businessId,
      branchId,
      payerName: booking.customerName,
      payerEmail,
      amountKobo,
    },
    BALANCE_LINK_MINUTES,
  );
  return { reference, amountKobo };
}
