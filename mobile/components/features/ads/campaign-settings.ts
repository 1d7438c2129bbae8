import { clampToToday, countCampaignDays } from '@rumfa/contract/ads/cost';
import type { Campaign } from '@rumfa/contract/ads/schemas';
import { shiftDate } from '@rumfa/contract/core/lagos-time';

const DEFAULT_DAY_COUNT = 7;

export type CampaignSettings = Pick<
  Campaign,
  'dailyBudgetKobo' | 'radiusKm' | 'startDate' | 'endDate'
>;

export interface SettingsStepProps {
  settings: CampaignSettings;
  onChange(changes: Partial<CampaignSettings>): void;
}

export function getDateRange(
  startDate: string,
  dayCount: number,
): Pick<CampaignSettings, 'startDate' | 'endDate'> {
  return { startDate, endDate: shiftDate(startDate, dayCount - 1) };
}

/** A `draft` whose first day has passed moves to `today` and keeps its length. */
export function getInitialSettings(draft: Campaign | undefined, today: string): CampaignSettings {
  if (!draft)
    return { dailyBudgetKobo: 100_000, radiusKm: 5, ...getDateRange(today, DEFAULT_DAY_COUNT) };
  const { dailyBudgetKobo, radiusKm, startDate } = draft;
  return {
    dailyBudgetKobo,
    radiusKm,
    ...getDateRange(clampToToday(startDate, today), countCampaignDays(draft)),
  };
}
