import { z } from 'zod';

import { id } from '../core/fields';

export const adUpdated = {
  name: 'ad:updated',
  access: 'ads',
  payload: z.object({ branchId: id, campaignId: id }),
} as const;
