import { idTaken, notFound } from '@rumfa/contract/core/refusal';
import { foldForSearch } from '@rumfa/contract/core/words';
import type { Product, ProductFields } from '@rumfa/contract/products/schemas';
import { lowStockLeft } from '@rumfa/contract/products/stock';
import type { Insertable } from 'kysely';

import { json, type Tables } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import { productsOf, toProduct } from './queries';

function toColumns(
  product: ProductFields,
): Omit<Insertable<Tables['products']>, 'id' | 'branchId'> {
  return {
    ...product,
    searchName: foldForSearch(product.name),
    variations: json(product.variations),
    lowStockLeft: lowStockLeft(product),
  };
}

export async function createProduct(
  tx: Tx,
  branchId: string,
  product: ProductFields & { id: string },
): Promise<Product> {
  await tx.db
    .insertInto('products')
    .values({ ...toColumns(product), id: product.id, branchId })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return toProduct(
    await productsOf(tx, branchId).where('id', '=', product.id).executeTakeFirstOrThrow(idTaken),
  );
}

export async function updateProduct(
  tx: Tx,
  branchId: string,
  productId: string,
  changes: Partial<ProductFields>,
): Promise<Product> {
  const current = await productsOf(tx, branchId)
    .where('id', '=', productId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('product'));
  const changed = { ...current, ...changes };
  await tx.db.updateTable('products').set(toColumns(changed)).where('id', '=', productId).execute();
  return toProduct(changed);
}
