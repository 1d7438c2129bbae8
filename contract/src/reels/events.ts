import { z } from 'zod';

import { id } from '../core/fields';

export const reelUpdated = {
  name: 'reel:updated',
  access: 'reels',
  payload: z.object({ branchId: id, reelId: id }),
} as const;
