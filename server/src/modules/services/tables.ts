import type { Service } from '@rumfa/contract/services/schemas';
import type { Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    services: Service & { searchName: string; deletedAt: Date | null };
    resources: { id: string; branchId: string; name: string; deletedAt: Date | null };
  }
}

export type ServiceRow = Selectable<Tables['services']>;
