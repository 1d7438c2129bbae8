import { idTaken, notFound, refusal } from '@rumfa/contract/core/refusal';
import { mergeProductEdit } from '@rumfa/contract/products/merge-edit';
import {
  type Product,
  type ProductEdit,
  type ProductFields,
  validProductFields,
} from '@rumfa/contract/products/schemas';
import { isEqual } from 'es-toolkit';

import type { BranchMember } from '../../platform/callers';
import { lockRequestId } from '../../platform/locks';
import { invalidInput } from '../../platform/refusals';
import type { Tx } from '../../platform/runtime';
import { setMediaUses } from '../media/media-uses';
import { productsOf, toProduct } from './queries';
import { emitProductEvent, type ProductRecord, writeProducts } from './write-products';

export async function createProduct(
  tx: Tx,
  caller: BranchMember,
  product: ProductRecord,
): Promise<Product> {
  const { branchId } = caller;
  await lockRequestId(tx, product.id);
  const existing = await tx.db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', product.id)
    .executeTakeFirst();
  if (existing) {
    if (existing.branchId !== branchId) throw idTaken();
    return toProduct(existing);
  }

  await writeProducts(tx, branchId, [product]);
  await setMediaUses(tx, caller, 'product', [{ id: product.id, urls: product.images }]);
  return toProduct({ ...product, branchId });
}

function applyEdit(
  current: ProductFields,
  { base: baseValues, ...editedValues }: ProductEdit,
): ProductFields {
  const base = { ...current, ...baseValues };
  const { fields, conflicts } = mergeProductEdit({
    base,
    edited: { ...base, ...editedValues },
    current,
  });
  if (conflicts.length > 0) {
    throw refusal(
      'changed_meanwhile',
      `${current.name} changed while you were editing it. Check it and save again.`,
    );
  }
  // Two valid edits can merge into an invalid product, such as a variation priced below zero.
  const { data, error } = validProductFields.safeParse(fields);
  if (error)
    throw invalidInput(
      error.issues.map(({ path, message }) => ({ path: path.join('.'), message })),
    );
  return data;
}

export async function updateProduct(
  tx: Tx,
  caller: BranchMember,
  productId: string,
  edit: ProductEdit,
): Promise<Product> {
  const current = await productsOf(tx, caller.branchId)
    .where('id', '=', productId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('product'));
  const updated = { ...current, ...applyEdit(current, edit) };
  await writeProducts(tx, caller.branchId, [updated]);
  if (!isEqual(updated.images, current.images))
    await setMediaUses(tx, caller, 'product', [{ id: productId, urls: updated.images }]);
  return toProduct(updated);
}

/** A soft delete, which is idempotent. Orders keep their own copy of the name and price. */
export async function deleteProduct(
  tx: Tx,
  caller: BranchMember,
  productId: string,
): Promise<void> {
  const { branchId } = caller;
  const deleted = await tx.db
    .updateTable('products')
    .set({ deletedAt: tx.now, images: [] })
    .where('branchId', '=', branchId)
    .where('id', '=', productId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('product'));
  await setMediaUses(tx, caller, 'product', [{ id: productId, urls: [] }]);
  emitProductEvent(tx, branchId, [deleted]);
}
