import { z } from 'zod';

import { id } from '../core/fields';
import { bookingStatusSchema } from './status';

export const bookingUpdated = {
  name: 'booking:updated',
  access: 'bookings',
  payload: z.object({ branchId: id, bookingId: id, status: bookingStatusSchema, version: z.int() }),
} as const;

export const timeBlocksUpdated = {
  name: 'booking:blocks-updated',
  access: 'bookings',
  payload: z.object({ branchId: id }),
} as const;
