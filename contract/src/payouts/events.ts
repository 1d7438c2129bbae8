import { z } from 'zod';

import { id } from '../core/fields';
import { payoutStatusSchema } from './schemas';

/** Sent to the owner. */
export const payoutUpdated = {
  name: 'payout:updated',
  payload: z.object({ businessId: id, payoutId: id, status: payoutStatusSchema }),
} as const;
