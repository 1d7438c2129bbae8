import type { Tx } from '../../platform/runtime';

/** Ended deliveries already hold no position. */
export async function eraseDeliveryPersonalData(tx: Tx, businessId: string): Promise<void> {
  const branchIds = tx.db.selectFrom('branches').select('id').where('businessId', '=', businessId);
  await tx.db
    .updateTable('deliveries')
    .set({
      riderName: null,
      riderPhone: null,
      trackingUrl: null,
      failureReason: null,
      cancelRequestedBy: null,
    })
    .where('branchId', 'in', branchIds)
    .execute();
}
