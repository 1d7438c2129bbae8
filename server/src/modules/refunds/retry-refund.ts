import { notFound } from '@rumfa/contract/core/refusal';

import type { Tx } from '../../platform/runtime';
import { newReference } from '../payments/payment-rows';
import { lockRefund, updateRefund } from '../payments/refund-rows';
import { readRefund, type RefundDetail } from './queries';

/** Queues a failed refund again. Any other status is left unchanged, so a repeat sends nothing twice. */
export async function retryRefund(
  tx: Tx,
  { branchId, reference }: { branchId: string; reference: string },
): Promise<RefundDetail> {
  const refund = await lockRefund(tx, reference);
  if (refund?.branchId !== branchId) throw notFound('refund');
  if (refund.status === 'failed') {
    await updateRefund(tx, refund, {
      status: 'requested',
      stuck: false,
      providerRef: newReference('refund'),
      providerId: null,
      // Above 0, so that the job first looks for a refund that the operator made by hand.
      attempts: 1,
      queuedAt: tx.now,
      checkAt: tx.now,
    });
  }
  return readRefund(tx, reference);
}
