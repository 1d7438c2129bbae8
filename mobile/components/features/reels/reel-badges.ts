import type { ReelStatus } from '@rumfa/contract/reels/schemas';

import type { BadgeProps } from '@/components/ui/Badge';

export const REEL_BADGES: Record<ReelStatus, BadgeProps> = {
  processing: { label: 'Processing', tone: 'caution' },
  live: { label: 'Live', tone: 'good' },
  rejected: { label: 'Rejected', tone: 'bad' },
  removed: { label: 'Removed', tone: 'neutral' },
};
