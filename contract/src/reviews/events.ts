import { z } from 'zod';

import { id } from '../core/fields';

const payload = z.object({ branchId: id, reviewId: id, customerId: z.string() });

export const reviewNew = { name: 'review:new', access: 'reviews', payload } as const;
export const reviewUpdated = { name: 'review:updated', access: 'reviews', payload } as const;
