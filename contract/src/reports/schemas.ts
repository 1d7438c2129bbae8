import { z } from 'zod';

import { calendarDate, id } from '../core/fields';
import { periodSchema } from './periods';

export const revenueQuerySchema = z.object({
  period: periodSchema,
  date: calendarDate.optional().describe('Any Lagos date in the period; today by default'),
});
export type RevenueQuery = z.infer<typeof revenueQuerySchema>;

const revenueTotalsSchema = z.object({
  saleCount: z.int(),
  grossKobo: z.int(),
  serviceFeesKobo: z.int().describe('Less the fees given back on refunds, so it can be negative'),
  riderChargesKobo: z.int(),
  refundsKobo: z.int(),
  netKobo: z.int(),
});
export type RevenueTotals = z.infer<typeof revenueTotalsSchema>;

const rangeTotalsSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date().describe('The first date after the range'),
  totals: revenueTotalsSchema,
});

const bestSellerSchema = z.object({
  id,
  kind: z.enum(['product', 'service']),
  name: z.string(),
  quantity: z.int().describe('Units of a product, or bookings of a service'),
  amountKobo: z.int(),
});
export type BestSeller = z.infer<typeof bestSellerSchema>;

export const revenueReportSchema = rangeTotalsSchema.extend({
  period: periodSchema,
  previous: rangeTotalsSchema.describe(
    'The period before; the same number of days for a period in progress',
  ),
  grossSeriesKobo: z
    .array(z.int())
    .describe('Gross for each hour of a day, or each day of a week or month'),
  bestSellers: z
    .array(bestSellerSchema)
    .describe('From orders and bookings completed in the period'),
});
export type RevenueReport = z.infer<typeof revenueReportSchema>;
