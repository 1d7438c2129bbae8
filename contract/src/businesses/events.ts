import { z } from 'zod';

import { id } from '../core/fields';

export const branchUpdated = {
  name: 'branch:updated',
  access: 'branchView',
  payload: z.object({ branchId: id }),
} as const;
