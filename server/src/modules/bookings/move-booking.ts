import { formatBookingPeriod } from '@rumfa/contract/bookings/format';
import { bookingRefusal } from '@rumfa/contract/bookings/schemas';
import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { countMinutes, countNights, isNightly } from '@rumfa/contract/services/pricing';

import type { Tx } from '../../platform/runtime';
import { readServiceIncludingDeleted } from '../services/queries';
import { readResource } from '../services/resources';
import { checkAssignment } from './assign-resources';
import { calculateResponseDeadline } from './requests';
import { type Reservation, reserveSlot, reserveStay } from './reservations';
import { assertServiceResource } from './schedule';
import type { BookingRow } from './tables';
import { assertActionAllowed, updateBooking } from './update-booking';

interface MoveTarget {
  start: Date;
  resourceId?: string;
}

async function reserveTarget(
  tx: Tx,
  booking: BookingRow,
  target: MoveTarget,
): Promise<Reservation> {
  const service = await readServiceIncludingDeleted(tx, booking.serviceId);
  if (!isNightly(booking))
    return reserveSlot(tx, service, { ...target, durationMin: countMinutes(booking) }, booking);
  const checkIn = lagosDate(target.start);
  return reserveStay(
    tx,
    service,
    { checkIn, checkOut: shiftDate(checkIn, countNights(booking)) },
    booking,
  );
}

/** The caller holds `lockSchedule`. */
export async function reassignBooking(
  tx: Tx,
  booking: BookingRow,
  resourceId: string,
  by: string,
): Promise<void> {
  assertActionAllowed(booking, 'reassign', tx.now);
  if (resourceId === booking.resourceId) return;
  const service = await readServiceIncludingDeleted(tx, booking.serviceId);
  assertServiceResource(service, resourceId);
  const { name } = await readResource(tx, { branchId: booking.branchId, resourceId });
  const { error } = await checkAssignment(tx, service, booking, resourceId);
  if (error) throw bookingRefusal(error, `${name} is not free at that time.`);
  await updateBooking(tx, booking, { resourceId }, { what: `Given to ${name}`, by });
}

/** The caller holds `lockSchedule`. */
export async function rescheduleBooking(
  tx: Tx,
  booking: BookingRow,
  target: MoveTarget,
  by: string,
): Promise<void> {
  assertActionAllowed(booking, 'reschedule', tx.now);
  const reservation = await reserveTarget(tx, booking, target);
  // An unchanged time is not a move, so it gives the customer no right to a late refund.
  if (reservation.start.getTime() === booking.start.getTime()) {
    if (reservation.resourceId) await reassignBooking(tx, booking, reservation.resourceId, by);
    return;
  }
  await updateBooking(
    tx,
    booking,
    {
      ...reservation,
      wasMoved: true,
      status: booking.status === 'pending' ? 'pending' : 'rescheduled',
      respondBy:
        booking.requestedAt &&
        calculateResponseDeadline({ ...booking, ...reservation }, booking.requestedAt, tx.now),
    },
    { what: `Moved from ${formatBookingPeriod(booking)}`, by },
  );
}
