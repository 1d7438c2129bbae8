import { randomUUID } from 'node:crypto';

import { formatNaira } from '@rumfa/contract/core/money';
import { MIN_TRANSFER_KOBO } from '@rumfa/contract/payouts/schemas';
import { walletRefusal } from '@rumfa/contract/wallet/schemas';

import type { Tx } from '../../platform/runtime';
import { lockBalance, post } from './ledger';

/** Writes off a positive available balance below `MIN_TRANSFER_KOBO`, which no payout can move. */
export async function forfeitBalance(tx: Tx, businessId: string): Promise<void> {
  const availableKobo = await lockBalance(tx, businessId);
  if (availableKobo <= 0) return;
  if (availableKobo >= MIN_TRANSFER_KOBO) {
    throw walletRefusal(
      'balance_too_large',
      `Your wallet holds ${formatNaira(availableKobo)}. Pay it out first.`,
    );
  }
  post(
    tx,
    {
      businessId,
      branchId: null,
      paymentRef: null,
      targetId: businessId,
      status: 'available',
      availableAt: tx.now,
    },
    [{ reason: 'forfeit', amountKobo: -availableKobo, ref: `forfeit-${randomUUID()}` }],
  );
}
