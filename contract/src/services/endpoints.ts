import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged, id, text } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { MAX_RESOURCE_COUNT, resourceSchema, serviceFields, serviceSchema } from './schemas';

const serviceQuery = pageQuery.extend({ search: text(120).optional() });

export const serviceEndpoints = defineEndpoints({
  serviceList: {
    method: 'GET',
    path: '/branches/:branchId/services',
    access: 'bookings',
    summary: 'List or search services and room types by name',
    query: serviceQuery,
    response: pageOf(serviceSchema),
  },
  serviceDetail: {
    method: 'GET',
    path: '/branches/:branchId/services/:serviceId',
    access: 'bookings',
    summary: 'Read a service',
    response: serviceSchema,
  },
  serviceCreate: {
    method: 'POST',
    path: '/branches/:branchId/services',
    access: 'catalogue',
    summary: 'Add a service or a room type',
    body: serviceFields.extend({ id }),
    response: serviceSchema,
  },
  serviceUpdate: {
    method: 'PATCH',
    path: '/branches/:branchId/services/:serviceId',
    access: 'catalogue',
    summary: 'Change only the given fields of a service. No booking is cancelled',
    body: serviceFields.partial(),
    response: serviceSchema,
  },
  serviceDelete: {
    method: 'DELETE',
    path: '/branches/:branchId/services/:serviceId',
    access: 'catalogue',
    summary: 'Delete a service that has no open bookings. Its past bookings stay',
    response: acknowledged,
  },
  resourceList: {
    method: 'GET',
    path: '/branches/:branchId/resources',
    access: 'bookings',
    summary: `List the shared resources (stylists, chairs, tables), at most ${MAX_RESOURCE_COUNT}`,
    response: z.object({ items: z.array(resourceSchema) }),
  },
  resourceCreate: {
    method: 'POST',
    path: '/branches/:branchId/resources',
    access: 'catalogue',
    summary: 'Add a shared resource',
    body: resourceSchema,
    response: resourceSchema,
  },
  resourceRename: {
    method: 'PATCH',
    path: '/branches/:branchId/resources/:resourceId',
    access: 'catalogue',
    summary: 'Rename a shared resource',
    body: resourceSchema.pick({ name: true }),
    response: resourceSchema,
  },
  resourceDelete: {
    method: 'DELETE',
    path: '/branches/:branchId/resources/:resourceId',
    access: 'catalogue',
    summary: 'Delete a shared resource and remove it from every service. Its bookings stay',
    response: acknowledged,
  },
  listingServices: {
    method: 'GET',
    path: '/marketplace/branches/:branchId/services',
    access: 'marketplace',
    summary: "List or search a branch's services and room types",
    query: serviceQuery,
    response: pageOf(serviceSchema),
  },
});
