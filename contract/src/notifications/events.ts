import { z } from 'zod';

import { notificationSchema } from './schemas';

export const notificationNew = {
  name: 'notification:new',
  payload: notificationSchema.omit({ read: true, createdAt: true }),
} as const;

/** Keeps the unread count current on all of a user's devices. */
export const notificationRead = { name: 'notification:read', payload: z.object({}) } as const;
