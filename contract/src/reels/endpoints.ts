import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { newReelSchema, reelSchema } from './schemas';

export const reelEndpoints = defineEndpoints({
  reelList: {
    method: 'GET',
    path: '/branches/:branchId/reels',
    access: 'reels',
    summary: 'List the reels that are not removed, newest first',
    query: pageQuery.extend({ status: z.literal('live').optional() }),
    response: pageOf(reelSchema),
  },
  reelDetail: {
    method: 'GET',
    path: '/branches/:branchId/reels/:reelId',
    access: 'reels',
    summary: 'Read a reel',
    response: reelSchema,
  },
  reelCreate: {
    method: 'POST',
    path: '/branches/:branchId/reels',
    access: 'reels',
    summary: 'Post an uploaded video, which is checked and then goes live or is rejected',
    body: newReelSchema,
    response: reelSchema,
  },
  reelRemove: {
    method: 'DELETE',
    path: '/branches/:branchId/reels/:reelId',
    access: 'reels',
    summary: 'Remove a reel',
    response: acknowledged,
  },
});
