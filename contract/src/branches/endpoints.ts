import { z } from 'zod';

import { branchSchema } from '../businesses/schemas';
import { defineEndpoints } from '../core/endpoint';
import { branchSummarySchema, MAX_BRANCHES, newBranchSchema } from './schemas';

export const branchEndpoints = defineEndpoints({
  branchList: {
    method: 'GET',
    path: '/businesses/:businessId/branches',
    access: 'branches',
    summary: `List all branches, of which there are at most ${MAX_BRANCHES}`,
    response: z.object({ branches: z.array(branchSummarySchema) }),
  },
  branchCreate: {
    method: 'POST',
    path: '/businesses/:businessId/branches',
    access: 'branches',
    summary: 'Add a branch with the default hours and checklist',
    body: newBranchSchema,
    response: branchSchema,
  },
  branchArchive: {
    method: 'POST',
    path: '/branches/:branchId/archive',
    access: 'branches',
    summary: 'Close a branch and hide it from customers and its staff',
    response: branchSchema,
  },
  branchRestore: {
    method: 'POST',
    path: '/branches/:branchId/restore',
    access: 'branches',
    summary: 'Restore an archived branch',
    response: branchSchema,
  },
});
