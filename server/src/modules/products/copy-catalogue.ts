import { randomUUID } from 'node:crypto';

import { notFound, refusal } from '@rumfa/contract/core/refusal';

import type { BranchMember } from '../../platform/callers';
import type { Tx } from '../../platform/runtime';
import { readBranch } from '../businesses/queries';
import { setMediaUses } from '../media/media-uses';
import { getNaturalKey } from './natural-key';
import { productsOf } from './queries';
import { lockCatalogue, type ProductRecord, writeProducts } from './write-products';

/** Stock belongs to the source branch, so a tracked count starts at 0 in the copy. */
function resetStock<Holder extends { stock: number | null }>(holder: Holder): Holder {
  return { ...holder, stock: holder.stock === null ? null : 0 };
}

function copyProduct(product: ProductRecord): ProductRecord {
  return {
    ...resetStock(product),
    id: randomUUID(),
    variations: product.variations.map(resetStock),
  };
}

/** Skips each product whose name and category the target already has, so a repeat adds nothing. */
export async function copyCatalogue(
  tx: Tx,
  caller: BranchMember,
  targetBranchId: string,
): Promise<{ addedCount: number; skippedCount: number }> {
  if (targetBranchId === caller.branchId)
    throw refusal('invalid_input', 'Choose another branch to copy to.');
  const targetBranch = await readBranch(tx, targetBranchId);
  if (targetBranch.businessId !== caller.businessId || targetBranch.archived)
    throw notFound('branch');

  await lockCatalogue(tx, targetBranchId);
  const sourceProducts = await productsOf(tx, caller.branchId).execute();
  const targetProducts = await productsOf(tx, targetBranchId).execute();
  const targetKeys = new Set(targetProducts.map(getNaturalKey));
  const copies = sourceProducts
    .filter((product) => !targetKeys.has(getNaturalKey(product)))
    .map(copyProduct);

  await writeProducts(tx, targetBranchId, copies);
  await setMediaUses(
    tx,
    caller,
    'product',
    copies.map(({ id, images }) => ({ id, urls: images })),
  );
  return { addedCount: copies.length, skippedCount: sourceProducts.length - copies.length };
}
