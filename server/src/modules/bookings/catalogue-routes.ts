import { countOf } from '@rumfa/contract/core/words';
import { serviceEndpoints as endpoints } from '@rumfa/contract/services/endpoints';
import { serviceRefusal } from '@rumfa/contract/services/schemas';

import { changeRoute, OK, type Route } from '../../platform/routes';
import type { Tx } from '../../platform/runtime';
import { readService, type ServiceKey } from '../services/queries';
import { deleteResource } from '../services/resources';
import { deleteService, updateService } from '../services/save-service';
import { assignMissingResources } from './assign-resources';
import { countUpcomingBookings } from './queries';
import { lockSchedule } from './schedule';

/** The caller holds `lockSchedule`, so that no booking is added after the count. */
async function assertNoOpenBookings(tx: Tx, key: ServiceKey): Promise<void> {
  const { name } = await readService(tx, key);
  const bookingCount = await countUpcomingBookings(tx, key.branchId, key.serviceId);
  if (bookingCount > 0)
    throw serviceRefusal(
      'service_has_bookings',
      `${name} has ${countOf(bookingCount, 'open booking')} to finish or cancel first. To stop new ones, switch off Available and save.`,
    );
}

/** The catalogue edits that affect existing bookings. */
export const catalogueRoutes: Route[] = [
  changeRoute(endpoints.serviceUpdate, async ({ params, body }, tx) => {
    await lockSchedule(tx, params.branchId);
    const service = await updateService(tx, params, body);
    await assignMissingResources(tx, params.branchId);
    return service;
  }),
  changeRoute(endpoints.serviceDelete, async ({ params }, tx) => {
    await lockSchedule(tx, params.branchId);
    await assertNoOpenBookings(tx, params);
    await deleteService(tx, params);
    return OK;
  }),
  changeRoute(endpoints.resourceDelete, async ({ params }, tx) => {
    await lockSchedule(tx, params.branchId);
    await deleteResource(tx, params);
    await assignMissingResources(tx, params.branchId);
    return OK;
  }),
];
