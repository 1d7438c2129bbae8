import { z } from 'zod';

import { id } from '../core/fields';

export const serviceUpdated = {
  name: 'service:updated',
  access: 'bookings',
  payload: z.object({ branchId: id }),
} as const;
