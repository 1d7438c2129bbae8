import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged } from '../core/fields';
import { accountSchema, branchSchema, businessSchema, newBusinessSchema } from './schemas';

export const businessEndpoints = defineEndpoints({
  accountDetail: {
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'The user and the branches in which they work',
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
  branchDetail: {
    method: 'GET',
    path: '/branches/:branchId',
    access: 'branchView',
    summary: 'Read a branch',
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
