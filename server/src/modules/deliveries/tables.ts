import type { DeliveryStatus } from '@rumfa/contract/deliveries/status';
import type { Generated, Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    deliveries: {
      id: string;
      orderId: string;
      branchId: string;
      attempt: number;
      status: DeliveryStatus;
      partnerId: string | null;
      partnerName: string | null;
      quoteId: string | null;
      isSent: Generated<boolean>;
      externalId: string | null;
      reportVersion: Generated<number>;
      reportStatus: DeliveryStatus | null;
      trackingUrl: string | null;
      riderName: string | null;
      riderPhone: string | null;
      riderLat: number | null;
      riderLng: number | null;
      etaMin: number | null;
      locatedAt: Date | null;
      feeKobo: Generated<number>;
      isBilled: Generated<boolean>;
      failureReason: string | null;
      cancelRequestedBy: string | null;
      isCancelRefused: Generated<boolean>;
      syncAt: Date | null;
      createdAt: Date;
      updatedAt: Date;
      endedAt: Date | null;
    };
  }
}

export type DeliveryRow = Selectable<Tables['deliveries']>;
