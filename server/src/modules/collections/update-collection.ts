import { paymentUpdated } from '@rumfa/contract/collections/events';

import { tellBranch } from '../../platform/announce';
import type { Tx } from '../../platform/runtime';
import type { CollectionRow } from './tables';

/** Emits nothing for an unlisted collection, so abandoned forms cause no refetch on phones. */
export function emitPaymentUpdated(
  tx: Tx,
  { id, branchId, listedAt }: Pick<CollectionRow, 'id' | 'branchId' | 'listedAt'>,
): void {
  if (listedAt) tellBranch(tx, paymentUpdated, { branchId, collectionId: id });
}

export async function updateCollection(
  tx: Tx,
  collection: CollectionRow,
  changes: Partial<Pick<CollectionRow, 'cancelled' | 'listedAt'>>,
): Promise<void> {
  await tx.db.updateTable('collections').set(changes).where('id', '=', collection.id).execute();
  emitPaymentUpdated(tx, { ...collection, ...changes });
}
