import { serviceUpdated } from '@rumfa/contract/services/events';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import type { Tx } from '../../platform/runtime';

export function publishServiceUpdate(tx: Tx, branchId: string): void {
  tellBranch(tx, serviceUpdated, { branchId });
  tellMarketplace(tx, serviceUpdated, { branchId });
}
