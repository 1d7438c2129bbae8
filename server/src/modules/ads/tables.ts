import type { AdTargetType } from '@rumfa/contract/ads/schemas';
import type { CampaignStatus } from '@rumfa/contract/ads/status';
import type { Generated, Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    adCampaigns: {
      id: string;
      businessId: string;
      branchId: string;
      targetType: AdTargetType;
      targetId: string;
      dailyBudgetKobo: number;
      radiusKm: number;
      startDate: string;
      endDate: string;
      status: CampaignStatus;
      paidDate: string | null;
      billAt: Date | null;
      spendKobo: Generated<number>;
      impressions: Generated<number>;
      reach: Generated<number>;
      createdAt: Date;
    };
    adDays: { campaignId: string; date: string; spendKobo: number; impressions: Generated<number> };
    adImpressions: { campaignId: string; id: string };
    adViewers: { campaignId: string; viewerId: string };
  }
}

export type CampaignRow = Selectable<Tables['adCampaigns']>;
