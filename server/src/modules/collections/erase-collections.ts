import type { Tx } from '../../platform/runtime';

/** Erases notes and staff names. Payers' names and e-mail addresses are in `payments`. */
export async function eraseCollectionPayers(tx: Tx, businessId: string): Promise<void> {
  const branchIds = tx.db.selectFrom('branches').select('id').where('businessId', '=', businessId);
  await tx.db
    .updateTable('collections')
    .set({ note: '', requestedBy: null })
    .where('branchId', 'in', branchIds)
    .execute();
}
