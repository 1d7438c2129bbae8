import { foldForSearch } from '@rumfa/contract/core/words';
import { productUpdated } from '@rumfa/contract/products/events';
import type { ProductFields } from '@rumfa/contract/products/schemas';
import { lowStockLeft } from '@rumfa/contract/products/stock';
import { sql } from 'kysely';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import { json } from '../../platform/database';
import { lockRequestId } from '../../platform/locks';
import type { Tx } from '../../platform/runtime';
import { holdBranch } from '../businesses/change-branch';

export type ProductRecord = ProductFields & { id: string };

export function emitProductEvent(
  tx: Tx,
  branchId: string,
  [firstProduct, ...otherProducts]: { id: string }[],
): void {
  if (!firstProduct) return;
  const payload = { branchId, productId: otherProducts.length === 0 ? firstProduct.id : null };
  tellBranch(tx, productUpdated, payload);
  tellMarketplace(tx, productUpdated, payload);
}

/** Serializes the imports and copies into one branch, which would otherwise add a product twice. */
export async function lockCatalogue(tx: Tx, branchId: string): Promise<void> {
  await holdBranch(tx, branchId);
  await lockRequestId(tx, `catalogue:${branchId}`);
}

/** Upserts `products` in one statement. The caller has locked those that already exist. */
export async function writeProducts(
  tx: Tx,
  branchId: string,
  products: ProductRecord[],
): Promise<void> {
  const rows = products.map((product) => ({
    id: product.id,
    branch_id: branchId,
    name: product.name,
    search_name: foldForSearch(product.name),
    category_name: product.categoryName,
    category_key: foldForSearch(product.categoryName),
    price_kobo: product.priceKobo,
    images: product.images,
    variations: product.variations,
    option_groups: product.optionGroups,
    stock: product.stock,
    low_stock_at: product.lowStockAt,
    low_stock_left: lowStockLeft(product),
    switched_on: product.switchedOn,
  }));
  const [firstRow] = rows;
  if (!firstRow) return;

  const assignments = Object.keys(firstRow).map(
    (column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`,
  );
  await sql`
    insert into products
    select * from jsonb_populate_recordset(null::products, ${json(rows)})
    on conflict (id) do update set ${sql.join(assignments)}`.execute(tx.db);
  emitProductEvent(tx, branchId, products);
}
