import { refundUpdated } from '@rumfa/contract/refunds/events';
import { type Insertable, sql, type Updateable } from 'kysely';

import { tellBranch } from '../../platform/announce';
import type { Tables } from '../../platform/database';
import type { Reader, Tx } from '../../platform/runtime';
import type { PaymentRow, RefundRow } from './tables';

type NewRefund = Pick<
  Insertable<Tables['refunds']>,
  'reference' | 'chargeId' | 'amountKobo' | 'reason' | 'requestedBy' | 'kind' | 'status' | 'checkAt'
>;

/** By default the row is due at once, so `sendRefundJob` sends it to Paystack. */
export async function insertRefund(tx: Tx, payment: PaymentRow, refund: NewRefund): Promise<void> {
  const inserted = await tx.db
    .insertInto('refunds')
    .values({
      paymentRef: payment.reference,
      businessId: payment.businessId,
      branchId: payment.branchId,
      providerRef: refund.reference,
      queuedAt: tx.now,
      checkAt: tx.now,
      createdAt: tx.now,
      ...refund,
    })
    .returning(['branchId', 'reference', 'status'])
    .executeTakeFirstOrThrow();
  tellBranch(tx, refundUpdated, inserted);
}

export function lockRefund(tx: Tx, reference: string): Promise<RefundRow | undefined> {
  return tx.db
    .selectFrom('refunds')
    .selectAll()
    .where('reference', '=', reference)
    .forUpdate()
    .executeTakeFirst();
}

/** Updates a locked refund, and emits `refund:updated` if `status` or `stuck` changed. */
export async function updateRefund(
  tx: Tx,
  refund: RefundRow,
  changes: Updateable<Tables['refunds']>,
): Promise<void> {
  const updated = await tx.db
    .updateTable('refunds')
    .set(changes)
    .where('reference', '=', refund.reference)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (updated.status !== refund.status || updated.stuck !== refund.stuck)
    tellBranch(tx, refundUpdated, updated);
}

/** Counts the refunds that customers are still owed, including stuck ones. */
export async function countRefundsInProgress(
  { db }: Reader,
  { businessId, branchId }: { businessId: string; branchId: string },
): Promise<number> {
  const { count } = await db
    .selectFrom('refunds')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('businessId', '=', businessId)
    .where('branchId', '=', branchId)
    .where('status', '<>', sql.lit('processed'))
    .executeTakeFirstOrThrow();
  return count;
}
