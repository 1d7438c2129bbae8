import { z } from 'zod';

import { branchSchema } from '../businesses/schemas';
import { defineEndpoints } from '../core/endpoint';
import { id } from '../core/fields';

export const openingEndpoints = defineEndpoints({
  branchOpen: {
    method: 'POST',
    path: '/branches/:branchId/open',
    access: 'opening',
    summary: 'Open for orders, with every required readiness item ticked',
    body: z.object({ tickedIds: z.array(id).max(50) }),
    response: branchSchema,
  },
  branchClose: {
    method: 'POST',
    path: '/branches/:branchId/close',
    access: 'opening',
    summary: 'Stop taking orders; active ones can still be finished',
    response: branchSchema,
  },
});
