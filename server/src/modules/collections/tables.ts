import type { Collection } from '@rumfa/contract/collections/schemas';
import type { Generated, Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    collections: {
      id: string;
      branchId: string;
      paymentRef: string;
      source: Collection['source'];
      note: string;
      requestedBy: string | null;
      cancelled: Generated<boolean>;
      listedAt: Date | null;
    };
  }
}

export type CollectionRow = Selectable<Tables['collections']>;
