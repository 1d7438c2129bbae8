import { z } from 'zod';

import { branchSchema } from '../businesses/schemas';
import { defineEndpoints } from '../core/endpoint';
import { id } from '../core/fields';
import { PAUSE_MINUTES } from './rules';

export const openingEndpoints = defineEndpoints({
  branchOpen: {
    method: 'POST',
    path: '/branches/:branchId/open',
    access: 'opening',
    summary: 'Open for orders, with every required readiness item ticked',
    body: z.object({ tickedIds: z.array(id).max(50) }),
    response: branchSchema,
  },
  branchPause: {
    method: 'POST',
    path: '/branches/:branchId/pause',
    access: 'opening',
    summary: 'Stop taking orders for a fixed time',
    body: z.object({ minutes: z.literal(PAUSE_MINUTES) }),
    response: branchSchema,
  },
  branchResume: {
    method: 'POST',
    path: '/branches/:branchId/resume',
    access: 'opening',
    summary: 'End a manual or automatic pause',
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
