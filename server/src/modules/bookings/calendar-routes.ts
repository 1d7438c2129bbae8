import { calendarEndpoints as endpoints } from '@rumfa/contract/bookings/calendar-endpoints';
import { notFound, refusal } from '@rumfa/contract/core/refusal';
import { countMinutes, isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';

import { changeRoute, OK, type Route, route } from '../../platform/routes';
import type { Reader } from '../../platform/runtime';
import { readBranch } from '../businesses/queries';
import { listRoomTypes, readService, readServiceIncludingDeleted } from '../services/queries';
import { listAffectedBookings } from './affected-bookings';
import { listCalendarBookings, readBooking } from './queries';
import { listRoomNights, listServiceSlots, resolveDuration } from './schedule';
import { createTimeBlock, deleteTimeBlock, listTimeBlocks } from './time-blocks';

function assertHasSlots(service: Service): void {
  if (isNightly(service))
    throw refusal('invalid_input', 'A room type is booked by the night, so it has no slots.');
}

async function assertBranchListed(reader: Reader, branchId: string): Promise<void> {
  if ((await readBranch(reader, branchId)).archived) throw notFound('branch');
}

export const calendarRoutes: Route[] = [
  route(endpoints.calendarBookingList, ({ params, query }, runtime) =>
    listCalendarBookings(runtime, params.branchId, query),
  ),
  route(endpoints.serviceSlots, async ({ params, query }, runtime) => {
    const service = await readService(runtime, params);
    assertHasSlots(service);
    return listServiceSlots(runtime, service, {
      ...query,
      durationMin: resolveDuration(service, query.durationMin),
    });
  }),
  route(endpoints.bookingSlots, async ({ params, query }, runtime) => {
    const booking = await readBooking(runtime, params);
    const service = await readServiceIncludingDeleted(runtime, booking.serviceId);
    assertHasSlots(service);
    return listServiceSlots(
      runtime,
      service,
      { ...query, durationMin: countMinutes(booking) },
      booking.id,
    );
  }),
  route(endpoints.listingSlots, async ({ params, query }, runtime) => {
    await assertBranchListed(runtime, params.branchId);
    const service = await readService(runtime, params);
    assertHasSlots(service);
    if (!service.available) return { slots: [] };
    return listServiceSlots(runtime, service, {
      ...query,
      durationMin: resolveDuration(service, query.durationMin),
    });
  }),
  route(endpoints.roomNights, async ({ params: { branchId }, query }, runtime) => ({
    roomTypes: await listRoomNights(
      { db: runtime.db, now: runtime.now() },
      branchId,
      await listRoomTypes(runtime, branchId),
      query,
    ),
  })),
  route(endpoints.listingRoomNights, async ({ params: { branchId }, query }, runtime) => {
    await assertBranchListed(runtime, branchId);
    const roomTypes = (await listRoomTypes(runtime, branchId)).filter(({ available }) => available);
    return {
      roomTypes: await listRoomNights(
        { db: runtime.db, now: runtime.now() },
        branchId,
        roomTypes,
        query,
      ),
    };
  }),
  route(endpoints.timeBlockList, ({ params, query }, runtime) =>
    listTimeBlocks(runtime, params.branchId, query),
  ),
  changeRoute(endpoints.timeBlockCreate, ({ params, body }, tx) =>
    createTimeBlock(tx, { ...body, branchId: params.branchId }),
  ),
  changeRoute(endpoints.timeBlockDelete, async ({ params }, tx) => {
    await deleteTimeBlock(tx, params);
    return OK;
  }),
  route(endpoints.affectedBookingList, ({ params, body }, runtime) =>
    listAffectedBookings(runtime, params.branchId, body),
  ),
];
