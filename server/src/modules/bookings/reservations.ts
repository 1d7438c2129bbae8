import { checkSlot, type SlotError, type SlotRequest } from '@rumfa/contract/bookings/availability';
import { getCurrentNight } from '@rumfa/contract/bookings/nights';
import { bookingRefusal, MAX_DAYS_AHEAD, type Stay } from '@rumfa/contract/bookings/schemas';
import { formatDuration } from '@rumfa/contract/bookings/format';
import {
  addMinutes,
  daysBetween,
  formatDate,
  lagosDate,
  lagosInstant,
} from '@rumfa/contract/core/lagos-time';
import type { Refusal } from '@rumfa/contract/core/refusal';
import type { Service } from '@rumfa/contract/services/schemas';

import type { Tx } from '../../platform/runtime';
import { assertServiceResource, listRoomNights, readSchedule } from './schedule';
import type { BookingRow } from './tables';

/** Capacity that was free under `lockSchedule`. The caller writes it in the same transaction. */
export type Reservation = Pick<BookingRow, 'start' | 'end' | 'occupiedUntil' | 'resourceId'>;

function createSlotRefusal(error: SlotError, service: Service): Refusal {
  const messages: Record<SlotError, string> = {
    time_past: 'That time has already passed.',
    too_soon: `${service.name} must be booked at least ${formatDuration(service.leadTimeMin)} ahead.`,
    too_far_ahead: `Bookings can be at most ${MAX_DAYS_AHEAD} days ahead.`,
    outside_hours: 'That booking would fall outside the opening hours.',
    slot_off_grid: `${service.name} starts every ${formatDuration(service.slotMin)} from opening. Choose one of those times.`,
    slot_blocked: 'That time is blocked. Choose another.',
    slot_full: 'That time is full. Choose another.',
  };
  return bookingRefusal(error, messages[error]);
}

export async function reserveSlot(
  tx: Tx,
  service: Service,
  request: SlotRequest,
  movedBooking?: BookingRow,
): Promise<Reservation> {
  assertServiceResource(service, request.resourceId);
  const period = { start: request.start, end: addMinutes(request.start, request.durationMin) };
  const { error, freeResourceIds } = checkSlot(
    await readSchedule(tx, service, period, movedBooking?.id),
    request,
  );
  if (error) throw createSlotRefusal(error, service);
  const currentResourceId = freeResourceIds.find(
    (resourceId) => resourceId === movedBooking?.resourceId,
  );
  return {
    ...period,
    occupiedUntil: addMinutes(period.end, service.bufferMin),
    resourceId: currentResourceId ?? freeResourceIds[0] ?? null,
  };
}

/** The date of the stay's first night on which `roomType` has no room left. */
export async function findFullNight(
  tx: Tx,
  roomType: Service,
  { checkIn, checkOut }: Stay,
  excludedBookingId?: string,
): Promise<string | undefined> {
  const roomTypes = await listRoomNights(tx, roomType.branchId, [roomType], {
    from: checkIn,
    to: checkOut,
    excludedBookingId,
  });
  return roomTypes.flatMap(({ nights }) => nights).find(({ roomsLeft }) => roomsLeft === 0)?.date;
}

export async function assertRoomFree(
  tx: Tx,
  roomType: Service,
  stay: Stay,
  excludedBookingId?: string,
): Promise<void> {
  const fullNight = await findFullNight(tx, roomType, stay, excludedBookingId);
  if (fullNight)
    throw bookingRefusal(
      'slot_full',
      `${roomType.name} is full on the night of ${formatDate(fullNight, 'ddd D MMM')}.`,
    );
}

function findCheckInError(
  roomType: Service,
  { checkIn, isWalkIn }: Stay & { isWalkIn?: boolean },
  now: Date,
): SlotError | null {
  const today = lagosDate(now);
  if (isWalkIn && [getCurrentNight(now), today].includes(checkIn)) return null;
  if (checkIn < today) return 'time_past';
  if (checkIn < lagosDate(addMinutes(now, roomType.leadTimeMin))) return 'too_soon';
  if (daysBetween(today, checkIn) > MAX_DAYS_AHEAD) return 'too_far_ahead';
  return null;
}

export async function reserveStay(
  tx: Tx,
  roomType: Service,
  stay: Stay & { isWalkIn?: boolean },
  movedBooking?: BookingRow,
): Promise<Reservation> {
  const error = findCheckInError(roomType, stay, tx.now);
  if (error) throw createSlotRefusal(error, roomType);
  await assertRoomFree(tx, roomType, stay, movedBooking?.id);
  const end = lagosInstant(stay.checkOut, roomType.checkOutTime);
  return {
    start: lagosInstant(stay.checkIn, roomType.checkInTime),
    end,
    occupiedUntil: end,
    resourceId: null,
  };
}
