import type { CatalogueRef, ReelStatus } from '@rumfa/contract/reels/schemas';
import type { Generated, Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    reels: {
      id: string;
      branchId: string;
      videoUrl: string;
      thumbUrl: string;
      caption: string;
      linkedType: CatalogueRef['type'] | null;
      linkedId: string | null;
      status: ReelStatus;
      rejectReason: string | null;
      views: Generated<number>;
      createdAt: Date;
    };
    reelViews: { reelId: string; id: string };
  }
}

export type ReelRow = Selectable<Tables['reels']>;
