import { id, text } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { foldForSearch } from '@rumfa/contract/core/words';
import type { Product } from '@rumfa/contract/products/schemas';
import { isAvailable } from '@rumfa/contract/products/stock';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';

import { contains, type Tables } from '../../platform/database';
import { mapPage, type PageOrder, paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import type { ProductRow } from './tables';

const BY_NAME: PageOrder = { by: { searchName: text(400), id }, direction: 'asc' };

export function toProduct(row: ProductRow): Product {
  return { ...row, available: isAvailable(row) };
}

export function productsOf(
  { db }: Reader,
  branchId: string,
): SelectQueryBuilder<Tables, 'products', ProductRow> {
  return db
    .selectFrom('products')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('deletedAt', 'is', null);
}

export async function readProduct(
  reader: Reader,
  branchId: string,
  productId: string,
): Promise<Product> {
  return toProduct(
    await productsOf(reader, branchId)
      .where('id', '=', productId)
      .executeTakeFirstOrThrow(() => notFound('product')),
  );
}

export async function listProducts(
  reader: Reader,
  branchId: string,
  query: PageQuery & { search?: string },
): Promise<Paged<Product>> {
  let products = productsOf(reader, branchId);
  if (query.search) products = products.where(contains('searchName', foldForSearch(query.search)));
  return mapPage(await paginate(products, query, BY_NAME), toProduct);
}

export function listLowStock(
  reader: Reader,
  branchId: string,
  limit: number,
): Promise<{ id: string; name: string; left: number }[]> {
  return productsOf(reader, branchId)
    .clearSelect()
    .select(['id', 'name', 'lowStockLeft as left'])
    .where('lowStockLeft', 'is not', null)
    .where('switchedOn', '=', sql.lit(true))
    .orderBy('lowStockLeft')
    .limit(limit)
    .$narrowType<{ left: NotNull }>()
    .execute();
}
