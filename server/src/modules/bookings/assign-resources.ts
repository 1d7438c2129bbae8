import { checkCapacity, type Slot } from '@rumfa/contract/bookings/availability';
import type { Service } from '@rumfa/contract/services/schemas';

import type { Tx } from '../../platform/runtime';
import { readServiceIncludingDeleted } from '../services/queries';
import { readResource } from '../services/resources';
import { readSchedule } from './schedule';
import type { BookingRow } from './tables';
import { updateBooking } from './update-booking';

/** Finds the resources that are free for an existing booking. Bookings that await one do not block it. */
export async function checkAssignment(
  tx: Tx,
  service: Service,
  booking: BookingRow,
  requestedResourceId?: string,
): Promise<Slot> {
  const schedule = await readSchedule(tx, service, booking, booking.id);
  const occupancies = schedule.occupancies.map((occupancy) => ({
    ...occupancy,
    awaitedResourceIds: [],
  }));
  // The booking already holds its capacity, even if `capacity` has since been reduced.
  return checkCapacity(
    { ...schedule, service: { ...service, capacity: Infinity }, occupancies },
    booking,
    requestedResourceId,
  );
}

async function assignFreeResource(tx: Tx, booking: BookingRow): Promise<void> {
  const service = await readServiceIncludingDeleted(tx, booking.serviceId);
  const [resourceId] = (await checkAssignment(tx, service, booking)).freeResourceIds;
  if (resourceId) {
    const { name } = await readResource(tx, { branchId: booking.branchId, resourceId });
    await updateBooking(tx, booking, { resourceId }, { what: `Given to ${name}`, by: null });
  } else if (booking.resourceId) {
    await updateBooking(
      tx,
      booking,
      { resourceId: null },
      { what: 'Its person or place was removed', by: null },
    );
  }
}

/**
 * Gives a free resource to each upcoming booking that has none or a deleted one, earliest first.
 * The caller holds `lockSchedule`.
 */
export async function assignMissingResources(tx: Tx, branchId: string): Promise<void> {
  const bookings = await tx.db
    .selectFrom('bookings')
    .innerJoin('services', 'services.id', 'bookings.serviceId')
    .leftJoin('resources', 'resources.id', 'bookings.resourceId')
    .selectAll('bookings')
    .where('bookings.branchId', '=', branchId)
    .where('tab', 'in', ['requests', 'confirmed'])
    .where('end', '>', tx.now)
    .where('services.deletedAt', 'is', null)
    .where((eb) =>
      eb('resources.deletedAt', 'is not', null).or(
        eb('resourceId', 'is', null).and(eb.fn<number>('cardinality', ['resourceIds']), '>', 0),
      ),
    )
    .orderBy('start')
    .forNoKeyUpdate('bookings')
    .execute();
  for (const booking of bookings) await assignFreeResource(tx, booking);
}
