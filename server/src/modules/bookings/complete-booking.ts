import { isEarlyCheckOut } from '@rumfa/contract/bookings/status';
import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { isNightly } from '@rumfa/contract/services/pricing';

import { invalidInput } from '../../platform/refusals';
import type { Tx } from '../../platform/runtime';
import { recordVenuePayment, startClearingPayments } from './booking-payments';
import type { BookingRow } from './tables';
import { assertActionAllowed, updateBooking } from './update-booking';

interface Completion {
  finalPriceKobo?: number;
  isBalancePaidAtVenue?: boolean;
}

function findFinalPriceError(
  booking: BookingRow,
  finalPriceKobo: number | undefined,
  now: Date,
): string | null {
  const isFromPrice = booking.pricingType === 'from';
  if (finalPriceKobo === undefined) return isFromPrice ? 'Enter the final price.' : null;
  if (finalPriceKobo === booking.priceKobo) return null;
  if (!isFromPrice && !isEarlyCheckOut(booking, now)) return 'The price of this booking is fixed.';
  const totalPaidKobo = booking.paidKobo + booking.venuePaidKobo;
  return finalPriceKobo < totalPaidKobo
    ? `Enter at least the ${formatNaira(totalPaidKobo)} already paid.`
    : null;
}

/** The period of a stay that ends at `now`. It lasts at least a minute, so that it is never empty. */
function truncateStay({ start }: BookingRow, now: Date): Pick<BookingRow, 'end' | 'occupiedUntil'> {
  const end = now > start ? now : addMinutes(start, 1);
  return { end, occupiedUntil: end };
}

export async function completeBooking(
  tx: Tx,
  booking: BookingRow,
  { finalPriceKobo, isBalancePaidAtVenue }: Completion,
  by: string,
): Promise<void> {
  assertActionAllowed(booking, 'complete', tx.now);
  const priceError = findFinalPriceError(booking, finalPriceKobo, tx.now);
  if (priceError) throw invalidInput([{ path: 'finalPriceKobo', message: priceError }]);

  const isEarly = isEarlyCheckOut(booking, tx.now);
  const checkOutEntry = isEarly ? 'Checked out early' : 'Checked out';
  await startClearingPayments(tx, booking);
  const completed = await updateBooking(
    tx,
    booking,
    {
      status: 'completed',
      priceKobo: finalPriceKobo ?? booking.priceKobo,
      ...(isEarly && truncateStay(booking, tx.now)),
    },
    { what: isNightly(booking) ? checkOutEntry : 'Completed', by },
  );
  if (isBalancePaidAtVenue) await recordVenuePayment(tx, completed, by);
}

export async function markNoShow(tx: Tx, booking: BookingRow, by: string): Promise<void> {
  assertActionAllowed(booking, 'noShow', tx.now);
  await startClearingPayments(tx, booking);
  await updateBooking(tx, booking, { status: 'no_show' }, { what: 'Marked as a no-show', by });
}
