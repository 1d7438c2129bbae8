import { z } from 'zod';

import { id, instant } from '../core/fields';
import type { Permission } from '../core/roles';

export const notificationTypeSchema = z.enum([
  'order',
  'booking',
  'payment',
  'payout',
  'message',
  'review',
  'stock',
  'branch',
  'refund',
  'ad',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationSchema = z.object({
  id,
  type: notificationTypeSchema,
  businessId: id,
  branchId: id.nullable().describe('Null when it concerns the whole business'),
  targetId: z.string(),
  title: z.string(),
  read: z.boolean(),
  createdAt: instant,
});

/** An alert goes to those who may open its target. */
export const NOTIFICATION_ACCESS: Record<NotificationType, Permission> = {
  order: 'orders',
  booking: 'bookings',
  payment: 'collect',
  payout: 'wallet',
  message: 'chat',
  review: 'reviews',
  stock: 'catalogue',
  branch: 'opening',
  refund: 'refund',
  ad: 'ads',
};
