import { z } from 'zod';

import { id } from '../core/fields';

export const paymentUpdated = {
  name: 'payment:updated',
  access: 'collect',
  payload: z.object({ branchId: id, collectionId: id }),
} as const;
