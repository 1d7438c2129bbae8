import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged } from '../core/fields';
import { branchUpdateSchema, businessUpdateSchema } from './profile';
import { accountSchema, branchSchema, businessSchema, newBusinessSchema } from './schemas';

export const businessEndpoints = defineEndpoints({
  accountDetail: {
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'The user, the branches in which they work and their pending invitations',
    response: accountSchema,
  },
  businessCreate: {
    method: 'POST',
    path: '/businesses',
    access: 'user',
    summary: 'Create a business with its first branch',
    body: newBusinessSchema,
    response: z.object({ business: businessSchema, branch: branchSchema }),
  },
  businessDetail: {
    method: 'GET',
    path: '/businesses/:businessId',
    access: 'branchView',
    summary: 'Read a business',
    response: businessSchema,
  },
  businessUpdate: {
    method: 'PATCH',
    path: '/businesses/:businessId',
    access: 'branches',
    summary: 'Change the name, category, description or logo that all branches share',
    body: businessUpdateSchema,
    response: businessSchema,
  },
  branchDetail: {
    method: 'GET',
    path: '/branches/:branchId',
    access: 'branchView',
    summary: 'Read a branch',
    response: branchSchema,
  },
  branchUpdate: {
    method: 'PATCH',
    path: '/branches/:branchId',
    access: 'profile',
    summary: "Change a branch's profile; only the owner can change its name",
    body: branchUpdateSchema,
    response: branchSchema,
  },
  branchVisit: {
    method: 'POST',
    path: '/branches/:branchId/visit',
    access: 'branchView',
    summary: 'Remember the branch in which the user last worked',
    response: acknowledged,
  },
});
