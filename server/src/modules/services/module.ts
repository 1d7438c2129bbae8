import { serviceEndpoints as endpoints } from '@rumfa/contract/services/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { listServices, readService } from './queries';
import { createResource, listResources, updateResource } from './resources';
import { createService } from './save-service';

export const services: Module = {
  routes: [
    route(endpoints.serviceList, ({ params, query }, runtime) =>
      listServices(runtime, params.branchId, query),
    ),
    route(endpoints.listingServices, ({ params, query }, runtime) =>
      listServices(runtime, params.branchId, query),
    ),
    route(endpoints.serviceDetail, ({ params }, runtime) => readService(runtime, params)),
    changeRoute(endpoints.serviceCreate, ({ params, body }, tx) =>
      createService(tx, params.branchId, body),
    ),
    route(endpoints.resourceList, async ({ params }, runtime) => ({
      items: await listResources(runtime, params.branchId),
    })),
    changeRoute(endpoints.resourceCreate, ({ params, body }, tx) =>
      createResource(tx, params.branchId, body),
    ),
    changeRoute(endpoints.resourceRename, ({ params, body }, tx) =>
      updateResource(tx, params, body),
    ),
  ],
};
