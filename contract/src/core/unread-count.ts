import { z } from 'zod';

/** Counting stops here, because a badge shows any count above 99 as "99+". */
export const MAX_UNREAD_COUNT = 100;

export const unreadSummarySchema = z.object({
  unreadCount: z.int().describe(`Capped at ${MAX_UNREAD_COUNT}`),
});
