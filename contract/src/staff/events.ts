import { z } from 'zod';

import { id } from '../core/fields';

export const staffUpdated = {
  name: 'staff:updated',
  access: 'staff',
  payload: z.object({ branchId: id }),
} as const;
