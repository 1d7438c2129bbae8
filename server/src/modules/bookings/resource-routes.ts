import { serviceEndpoints as endpoints } from '@rumfa/contract/services/endpoints';

import { changeRoute, OK, type Route } from '../../platform/routes';
import { deleteResource } from '../services/resources';
import { updateService } from '../services/save-service';
import { assignMissingResources } from './assign-resources';
import { lockSchedule } from './schedule';

/** The catalogue edits that can leave a booking without a resource. */
export const resourceRoutes: Route[] = [
  changeRoute(endpoints.serviceUpdate, async ({ params, body }, tx) => {
    await lockSchedule(tx, params.branchId);
    const service = await updateService(tx, params, body);
    await assignMissingResources(tx, params.branchId);
    return service;
  }),
  changeRoute(endpoints.resourceDelete, async ({ params }, tx) => {
    await lockSchedule(tx, params.branchId);
    await deleteResource(tx, params);
    await assignMissingResources(tx, params.branchId);
    return OK;
  }),
];
