import { z } from 'zod';

import { id } from '../core/fields';

export const productUpdated = {
  name: 'product:updated',
  access: 'catalogue',
  payload: z.object({
    branchId: id,
    productId: id.nullable().describe('Null when several products changed'),
  }),
} as const;
