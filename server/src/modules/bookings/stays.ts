import { getCurrentNight, NIGHT_END_TIME } from '@rumfa/contract/bookings/nights';
import { bookingRefusal, staySchema } from '@rumfa/contract/bookings/schemas';
import { isInHouse } from '@rumfa/contract/bookings/status';
import { addMinutes, DAY_MINUTES, daysBetween, lagosDate } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { sql } from 'kysely';

import { invalidInput } from '../../platform/refusals';
import type { Tx } from '../../platform/runtime';
import { readServiceIncludingDeleted } from '../services/queries';
import { assertRoomFree, findFullNight } from './reservations';
import type { BookingRow } from './tables';
import { assertActionAllowed, updateBooking } from './update-booking';

/** A guest who arrives before the previous night has ended needs a room on that night too. */
async function assertRoomFreeUntilMorning(tx: Tx, booking: BookingRow): Promise<void> {
  const currentNight = getCurrentNight(tx.now);
  const arrivalDate = lagosDate(booking.start);
  if (arrivalDate <= currentNight) return;
  const roomType = await readServiceIncludingDeleted(tx, booking.serviceId);
  if (await findFullNight(tx, roomType, { checkIn: currentNight, checkOut: arrivalDate }))
    throw bookingRefusal(
      'slot_full',
      `${roomType.name} is full until morning. Check this guest in after ${NIGHT_END_TIME}, once a room is free.`,
    );
}

/** The caller holds `lockSchedule`. */
export async function checkInGuest(
  tx: Tx,
  booking: BookingRow,
  roomNumber: string,
  by: string,
): Promise<void> {
  assertActionAllowed(booking, 'checkIn', tx.now);
  if (roomNumber === booking.roomNumber) return;
  if (!isInHouse(booking)) await assertRoomFreeUntilMorning(tx, booking);
  const occupant = await tx.db
    .selectFrom('bookings')
    .select('customerName')
    .where('branchId', '=', booking.branchId)
    .where('id', '<>', booking.id)
    .where(sql<boolean>`tab = 'confirmed' and lower(room_number) = lower(${roomNumber})`)
    .executeTakeFirst();
  if (occupant)
    throw bookingRefusal(
      'room_occupied',
      `${occupant.customerName} is still in room ${roomNumber}.`,
    );
  // An early arrival starts the stay, so that the guest can also be checked out.
  const start = tx.now < booking.start ? tx.now : booking.start;
  await updateBooking(
    tx,
    booking,
    { roomNumber, start },
    { what: `${booking.roomNumber ? 'Moved' : 'Checked in'} to room ${roomNumber}`, by },
  );
}

/** The caller holds `lockSchedule`. */
export async function extendStay(
  tx: Tx,
  booking: BookingRow,
  checkOut: string,
  by: string,
): Promise<void> {
  assertActionAllowed(booking, 'extend', tx.now);
  const currentCheckOut = lagosDate(booking.end);
  const extraNights = daysBetween(currentCheckOut, checkOut);
  if (extraNights === 0) return;
  const message =
    extraNights < 0
      ? 'Choose a date after the current check-out.'
      : staySchema.safeParse({ checkIn: lagosDate(booking.start), checkOut }).error?.issues[0]
          ?.message;
  if (message) throw invalidInput([{ path: 'checkOut', message }]);

  const roomType = await readServiceIncludingDeleted(tx, booking.serviceId);
  await assertRoomFree(tx, roomType, { checkIn: currentCheckOut, checkOut }, booking.id);
  const end = addMinutes(booking.end, extraNights * DAY_MINUTES);
  await updateBooking(
    tx,
    booking,
    { end, occupiedUntil: end, priceKobo: booking.priceKobo + extraNights * booking.rateKobo },
    { what: `Extended by ${countOf(extraNights, 'night')}`, by },
  );
}
