import { payoutUpdated } from '@rumfa/contract/payouts/events';

import type { Tx } from '../../platform/runtime';
import { emitToOwner } from '../wallet/emit-to-owner';
import { type Entry, post } from '../wallet/ledger';
import type { PayoutRow } from './tables';

/** A payout's rows belong to no branch and are available at once. */
export function postToPayout(tx: Tx, { id, businessId }: PayoutRow, entry: Entry): void {
  post(
    tx,
    {
      businessId,
      branchId: null,
      paymentRef: null,
      targetId: id,
      status: 'available',
      availableAt: tx.now,
    },
    [entry],
  );
}

export function emitPayoutUpdated(tx: Tx, { id, businessId, status }: PayoutRow): Promise<void> {
  return emitToOwner(tx, payoutUpdated, { businessId, payoutId: id, status });
}
