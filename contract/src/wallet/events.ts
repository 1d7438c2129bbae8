import { z } from 'zod';

import { id } from '../core/fields';

/** Sent to the owner for a ledger change that has no event of its own, such as a sale clearing. */
export const walletUpdated = {
  name: 'wallet:updated',
  payload: z.object({ businessId: id }),
} as const;
