import { z } from 'zod';

import { id } from '../core/fields';

/** Identifies the order or booking that a chat or a review is about. */
export const purchaseKeySchema = z.object({ type: z.enum(['order', 'booking']), id });
export type PurchaseKey = z.infer<typeof purchaseKeySchema>;

export const purchaseLinkSchema = purchaseKeySchema.extend({
  label: z.string().describe('Such as "Order #1042" or "Booking: Knotless braids"'),
});
export type PurchaseLink = z.infer<typeof purchaseLinkSchema>;
