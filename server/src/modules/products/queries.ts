import { id, text } from '@rumfa/contract/core/fields';
import type { Paged } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { foldForSearch } from '@rumfa/contract/core/words';
import type { ProductQuery } from '@rumfa/contract/products/endpoints';
import type { Product } from '@rumfa/contract/products/schemas';
import { isAvailable } from '@rumfa/contract/products/stock';
import { type Expression, type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Database, Tables } from '../../platform/database';
import { mapPage, type PageOrder, paginate } from '../../platform/paging';
import type { Placeholders } from '../../platform/precompile';
import type { Reader } from '../../platform/runtime';
import { paginateSearch } from './paginate-search';
import type { ProductRow } from './tables';

const BY_NAME: PageOrder = { by: { searchName: text(400), id }, direction: 'asc' };
const BY_STOCK: PageOrder = { by: { lowStockLeft: z.int32(), id }, direction: 'asc' };
const MAX_CATEGORY_COUNT = 100;

/** Matches the predicate of the partial index on low_stock_left. */
const IS_LOW_IN_STOCK = sql<boolean>`low_stock_left is not null and switched_on`;

export function toProduct(row: Omit<Product, 'available'>): Product {
  return { ...row, available: isAvailable(row) };
}

export function productsOf(
  { db }: Reader,
  branchId: string | Expression<string>,
): SelectQueryBuilder<Tables, 'products', ProductRow> {
  return db
    .selectFrom('products')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('deletedAt', 'is', null);
}

export type ProductIdParams = Placeholders<{ branchId: string; productIds: string[] }>;

export function selectProductsById(
  db: Database,
  { branchId, productIds }: ProductIdParams,
): SelectQueryBuilder<Tables, 'products', ProductRow> {
  return productsOf({ db }, branchId).where('id', 'in', productIds);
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
  branchId: string | Expression<string>,
  query: ProductQuery,
): Promise<Paged<Product>> {
  let products = productsOf(reader, branchId);
  if (query.category) products = products.where('categoryKey', '=', foldForSearch(query.category));
  if (query.stockLevel) products = products.where(IS_LOW_IN_STOCK);
  const order = query.stockLevel ? BY_STOCK : BY_NAME;
  const term = foldForSearch(query.search ?? '');
  const page = term
    ? await paginateSearch(products, term, query, order)
    : await paginate(products, query, order);
  return mapPage(page, toProduct);
}

/** A loose index scan: it reads one row for each category, however many products there are. */
export async function listCategories({ db }: Reader, branchId: string): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    with recursive categories (key, name) as (
      select '' collate "C", ''
      union all
      select following.category_key, following.category_name
      from categories, lateral (
        select category_key, category_name from products
        where branch_id = ${branchId} and deleted_at is null and category_key > categories.key
        order by category_key, search_name
        limit 1
      ) following
    )
    select name from categories where key <> '' limit ${MAX_CATEGORY_COUNT}`.execute(db);
  return rows.map(({ name }) => name);
}

export function listLowStock(
  reader: Reader,
  branchId: string,
  limit: number,
): Promise<{ id: string; name: string; left: number }[]> {
  return productsOf(reader, branchId)
    .clearSelect()
    .select(['id', 'name', 'lowStockLeft as left'])
    .where(IS_LOW_IN_STOCK)
    .orderBy('lowStockLeft')
    .limit(limit)
    .$narrowType<{ left: NotNull }>()
    .execute();
}
