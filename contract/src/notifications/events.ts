import { z } from 'zod';

import { id } from '../core/fields';
import { notificationTypeSchema } from './schemas';

export const notificationNew = {
  name: 'notification:new',
  payload: z.object({
    id,
    type: notificationTypeSchema,
    branchId: id.nullable(),
    targetId: z.string(),
    title: z.string(),
  }),
} as const;
