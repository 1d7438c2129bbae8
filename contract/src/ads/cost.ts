import { daysBetween } from '../core/lagos-time';

interface CampaignDates {
  startDate: string;
  endDate: string;
}

/** Includes both `startDate` and `endDate`. */
export function countCampaignDays({ startDate, endDate }: CampaignDates): number {
  return daysBetween(startDate, endDate) + 1;
}

export function getMaxCostKobo(campaign: CampaignDates & { dailyBudgetKobo: number }): number {
  return countCampaignDays(campaign) * campaign.dailyBudgetKobo;
}

/** Returns `today` for a `date` in the past. */
export function clampToToday(date: string, today: string): string {
  return date < today ? today : date;
}
