import type { Campaign } from '@rumfa/contract/ads/schemas';
import type { CampaignStatus } from '@rumfa/contract/ads/status';
import { formatDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';

import type { BadgeProps } from '@/components/ui/Badge';

import type { CampaignSettings } from './campaign-settings';

const STATUS_BADGES: Record<CampaignStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  active: { label: 'Active', tone: 'good' },
  paused: { label: 'Paused', tone: 'caution' },
  insufficient_funds: { label: 'Insufficient funds', tone: 'bad' },
  ended: { label: 'Ended', tone: 'neutral' },
};

function isScheduled({ status, startDate }: Campaign, today: string): boolean {
  return status === 'active' && startDate > today;
}

export function getCampaignBadge(campaign: Campaign, today: string): BadgeProps {
  return isScheduled(campaign, today)
    ? { label: 'Scheduled', tone: 'brand' }
    : STATUS_BADGES[campaign.status];
}

export function formatCampaignDates({ startDate, endDate }: CampaignSettings): string {
  const lastDay = formatDate(endDate, 'D MMM');
  return startDate === endDate ? lastDay : `${formatDate(startDate, 'D MMM')} – ${lastDay}`;
}

/** Returns why customers do not see `campaign`, or null when there is nothing to explain. */
export function getHiddenReason(campaign: Campaign, today: string): string | null {
  const { status, target, dailyBudgetKobo, startDate } = campaign;
  if (status === 'ended') return null;
  if (status === 'draft')
    return `Once you start this ad, it takes ${formatNaira(dailyBudgetKobo)} from your wallet for each day that it runs.`;
  if (target.availability === 'deleted')
    return `The ${target.type} was removed, so this ad no longer shows. It ends at midnight.`;
  if (status === 'insufficient_funds')
    return `This ad runs by itself once your available balance reaches ${formatNaira(dailyBudgetKobo)}.`;
  if (status === 'paused')
    return 'Nothing more is taken from your wallet until you resume this ad.';
  if (target.availability === 'unavailable')
    return `This ad does not show while the ${target.type} is unavailable. A day on which nobody sees it is paid back.`;
  return isScheduled(campaign, today)
    ? `Nothing is taken from your wallet before ${formatDate(startDate, 'D MMMM')}.`
    : null;
}
