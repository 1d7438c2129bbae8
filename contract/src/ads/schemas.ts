import { z } from 'zod';

import { calendarDate, id, instant, wholeNumber } from '../core/fields';
import { formatNaira } from '../core/money';
import { defineRefusals } from '../core/refusal';
import { catalogueItemSchema } from '../reels/schemas';
import { countCampaignDays } from './cost';
import { campaignStatusSchema } from './status';

export const DAILY_BUDGET_KOBO = { min: 50_000, max: 5_000_000 };
export const RADIUS_KM = { min: 1, max: 50 };
export const MAX_CAMPAIGN_DAYS = 90;

const adTargetTypeSchema = z.enum(['reel', 'product', 'service']);
export type AdTargetType = z.infer<typeof adTargetTypeSchema>;

const adTargetSchema = catalogueItemSchema
  .omit({ priceLabel: true })
  .extend({ type: adTargetTypeSchema });
export type AdTarget = z.infer<typeof adTargetSchema>;

const campaignSettingsSchema = z.object({
  targetType: adTargetTypeSchema,
  targetId: id,
  dailyBudgetKobo: wholeNumber(
    DAILY_BUDGET_KOBO.min,
    DAILY_BUDGET_KOBO.max,
    `Choose a daily budget from ${formatNaira(DAILY_BUDGET_KOBO.min)} to ${formatNaira(DAILY_BUDGET_KOBO.max)}.`,
  ),
  radiusKm: wholeNumber(RADIUS_KM.min, RADIUS_KM.max),
  startDate: calendarDate,
  endDate: calendarDate.describe('The last day on which the ad runs'),
});

export const campaignFieldsSchema = campaignSettingsSchema
  .extend({ status: z.enum(['draft', 'active']).describe('`active` also starts the campaign') })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The last day cannot be before the first day.',
  })
  .refine((dates) => countCampaignDays(dates) <= MAX_CAMPAIGN_DAYS, {
    path: ['endDate'],
    message: `An ad can run for at most ${MAX_CAMPAIGN_DAYS} days.`,
  });
export type CampaignFields = z.infer<typeof campaignFieldsSchema>;

export const campaignSchema = campaignSettingsSchema.extend({
  id,
  branchId: id,
  target: adTargetSchema,
  status: campaignStatusSchema,
  spendKobo: z.int().describe('Days charged, less days paid back'),
  impressions: z.int(),
  reach: z.int().describe('Distinct viewers'),
  createdAt: instant,
});
export type Campaign = z.input<typeof campaignSchema>;

const campaignDaySchema = z.object({
  date: calendarDate,
  spendKobo: z.int().describe('0 once the day is paid back'),
  impressions: z.int(),
});
export type CampaignDay = z.infer<typeof campaignDaySchema>;

export const campaignDetailSchema = campaignSchema.extend({
  days: z.array(campaignDaySchema).describe('The days that were charged, oldest first'),
});

export const adFundingSchema = z.object({
  activeCount: z.int().describe('Active campaigns that run tomorrow'),
  dailyBudgetKobo: z.int().describe('The sum of their daily budgets'),
});
export type AdFunding = z.infer<typeof adFundingSchema>;

export const adRefusal = defineRefusals({
  ad_status_conflict: 409,
  ad_dates_passed: 409,
  ad_target_unavailable: 409,
});
