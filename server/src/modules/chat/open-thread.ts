import { notFound } from '@rumfa/contract/core/refusal';
import type { PurchaseKey, PurchaseLink } from '@rumfa/contract/marketplace/purchase';

import { json } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import { holdBranch } from '../businesses/change-branch';
import { readPurchase } from '../purchases/queries';
import type { ThreadRow } from './tables';

interface ThreadFields {
  branchId: string;
  customerId: string;
  customerName: string;
  customerPhone: string | undefined;
  purchase: PurchaseLink | undefined;
}

/** Returns the customer's one thread at the branch, locked. An undefined field keeps its stored value. */
export async function upsertThread(
  tx: Tx,
  { branchId, customerId, purchase, ...contact }: ThreadFields,
): Promise<ThreadRow> {
  const { businessId, archived } = await holdBranch(tx, branchId);
  if (archived) throw notFound('branch');
  const changes = { ...contact, purchase: purchase && json(purchase) };
  return tx.db
    .insertInto('chatThreads')
    .values({ businessId, branchId, customerId, ...changes })
    .onConflict((conflict) => conflict.columns(['branchId', 'customerId']).doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function openPurchaseThread(
  tx: Tx,
  branchId: string,
  key: PurchaseKey,
): Promise<ThreadRow> {
  const { link, customerId, customerName, customerPhone } = await readPurchase(tx, key, {
    branchId,
  });
  // A booking entered by staff has no marketplace customer to receive a message.
  if (customerId === null) throw notFound('customer on the marketplace');
  return upsertThread(tx, {
    branchId,
    customerId,
    customerName,
    customerPhone: customerPhone ?? undefined,
    purchase: link,
  });
}
