import { z } from 'zod';

import { id } from '../core/fields';
import { orderStatusSchema } from './status';

const payload = z.object({
  branchId: id,
  orderId: id,
  number: z.int(),
  status: orderStatusSchema,
  paid: z.boolean(),
  version: z.int(),
});

export type OrderEvent = z.infer<typeof payload>;

export const orderNew = { name: 'order:new', access: 'orders', payload } as const;
export const orderUpdated = { name: 'order:updated', access: 'orders', payload } as const;
