import {
  countPeakOverlap,
  hasOverlap,
  isInBlockScope,
  isWithinHours,
  type Occupancy,
  type Schedule,
} from '@rumfa/contract/bookings/availability';
import { countRoomsLeft, filterByNight, isRoomBlock } from '@rumfa/contract/bookings/nights';
import type { scheduleChangeSchema } from '@rumfa/contract/bookings/schemas';
import { datesBetween, lagosDate } from '@rumfa/contract/core/lagos-time';
import { isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';
import type { z } from 'zod';

import type { Runtime } from '../../platform/runtime';
import { listRoomTypes } from '../services/queries';
import { type BookingView, selectBookings } from './queries';
import type { BookingRow } from './tables';

const MAX_LISTED_BOOKINGS = 20;

type Change = z.output<typeof scheduleChangeSchema>;

function getOccupancy({ serviceId, resourceId, start, occupiedUntil }: BookingRow): Occupancy {
  return { serviceId, resourceId, start, end: occupiedUntil };
}

function isAppointmentAffected(
  booking: BookingRow,
  { timetable, block, service, deletedResourceId }: Change,
  occupancies: Occupancy[],
): boolean {
  if (timetable && !isWithinHours(timetable, booking)) return true;
  if (block && hasOverlap(block, booking) && isInBlockScope(block, booking)) return true;
  if (deletedResourceId === booking.resourceId) return true;
  if (service?.id !== booking.serviceId) return false;
  const lacksResource =
    service.resourceIds.length > 0 && !service.resourceIds.some((id) => id === booking.resourceId);
  const sameService = occupancies.filter(({ serviceId }) => serviceId === service.id);
  return lacksResource || countPeakOverlap(sameService, getOccupancy(booking)) > service.capacity;
}

/** A stay is affected when the change applies to one of its nights and leaves that night overbooked. */
function isStayAffected(
  booking: BookingRow,
  { block, service }: Change,
  roomType: Service,
  { occupancies, blocks }: Pick<Schedule, 'occupancies' | 'blocks'>,
): boolean {
  const newBlocks = block && isRoomBlock(block, roomType.id) ? [block] : [];
  const changedRoomType = service?.id === roomType.id ? service : undefined;
  const occupancy = { occupancies, blocks: [...blocks, ...newBlocks] };
  return datesBetween(lagosDate(booking.start), lagosDate(booking.end))
    .filter((date) => changedRoomType !== undefined || filterByNight(newBlocks, date).length > 0)
    .some((date) => countRoomsLeft(changedRoomType ?? roomType, occupancy, date) < 0);
}

export async function listAffectedBookings(
  runtime: Runtime,
  branchId: string,
  change: Change,
): Promise<{ count: number; items: BookingView[] }> {
  const now = runtime.now();
  const [bookings, blocks, roomTypes] = await Promise.all([
    selectBookings(runtime)
      .where('branchId', '=', branchId)
      .where('tab', 'in', ['requests', 'confirmed'])
      .where('end', '>', now)
      .orderBy('start')
      .execute(),
    runtime.db
      .selectFrom('timeBlocks')
      .selectAll()
      .where('branchId', '=', branchId)
      .where('end', '>', now)
      .execute(),
    listRoomTypes(runtime, branchId),
  ]);
  const occupancies = bookings.map(getOccupancy);
  const affected = bookings.filter((booking) => {
    if (!isNightly(booking)) return isAppointmentAffected(booking, change, occupancies);
    const roomType = roomTypes.find(({ id }) => id === booking.serviceId);
    return (
      roomType !== undefined && isStayAffected(booking, change, roomType, { occupancies, blocks })
    );
  });
  return { count: affected.length, items: affected.slice(0, MAX_LISTED_BOOKINGS) };
}
