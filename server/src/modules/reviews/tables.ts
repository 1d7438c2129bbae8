import type { PurchaseLink } from '@rumfa/contract/marketplace/purchase';
import type { GeneratedAlways, Selectable } from 'kysely';

import type { Json, Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    reviews: {
      id: string;
      branchId: string;
      customerId: string;
      customerName: string;
      purchase: Json<PurchaseLink>;
      purchaseId: GeneratedAlways<string>;
      rating: number;
      text: string;
      reply: string | null;
      repliedAt: Date | null;
      createdAt: Date;
    };
    ratingCounts: {
      branchId: string;
      rating: number;
      reviewCount: number;
      unansweredCount: number;
    };
  }
}

export type ReviewRow = Selectable<Tables['reviews']>;
