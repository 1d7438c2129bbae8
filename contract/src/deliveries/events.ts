import { z } from 'zod';

import { id, instant, point } from '../core/fields';
import { deliveryStatusSchema } from './status';

const payload = z.object({
  branchId: id,
  orderId: id,
  deliveryId: id,
  status: deliveryStatusSchema,
});

export const deliveryUpdated = { name: 'delivery:updated', access: 'orders', payload } as const;

/** Events can arrive out of order, so a listener keeps the one with the latest `locatedAt`. */
export const deliveryLocation = {
  name: 'delivery:location',
  access: 'orders',
  payload: payload.extend({ ...point.shape, etaMin: z.int().nullable(), locatedAt: instant }),
} as const;
