import { z } from 'zod';

import { id } from '../core/fields';
import { refundStatusSchema } from '../payments/schemas';

export const refundUpdated = {
  name: 'refund:updated',
  access: 'branchView',
  payload: z.object({ branchId: id, reference: z.string(), status: refundStatusSchema }),
} as const;
