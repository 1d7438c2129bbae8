import { notFound } from '@rumfa/contract/core/refusal';
import { convertProductToItem, convertServiceToItem } from '@rumfa/contract/reels/catalogue-items';
import type { CatalogueItem, CatalogueRef } from '@rumfa/contract/reels/schemas';

import type { Reader } from '../../platform/runtime';
import { toProduct } from '../products/queries';

function applyDeletion(item: CatalogueItem, deletedAt: Date | null): CatalogueItem {
  return deletedAt ? { ...item, imageUrl: null, availability: 'deleted' } : item;
}

async function loadProductItems({ db }: Reader, ids: string[]): Promise<CatalogueItem[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('products').selectAll().where('id', 'in', ids).execute();
  return rows.map((row) => applyDeletion(convertProductToItem(toProduct(row)), row.deletedAt));
}

async function loadServiceItems({ db }: Reader, ids: string[]): Promise<CatalogueItem[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('services').selectAll().where('id', 'in', ids).execute();
  return rows.map((row) => applyDeletion(convertServiceToItem(row), row.deletedAt));
}

/** Includes deleted items, which an old reel or campaign may still refer to. */
export async function loadCatalogueItems(
  reader: Reader,
  refs: CatalogueRef[],
): Promise<CatalogueItem[]> {
  const getIds = (type: CatalogueRef['type']): string[] =>
    refs.filter((ref) => ref.type === type).map(({ id }) => id);
  const products = await loadProductItems(reader, getIds('product'));
  const services = await loadServiceItems(reader, getIds('service'));
  return [...products, ...services];
}

/** Throws `not_found` unless the item is in the branch's catalogue. */
export async function assertInCatalogue(
  { db }: Reader,
  branchId: string,
  { type, id }: CatalogueRef,
): Promise<void> {
  await db
    .selectFrom(type === 'product' ? 'products' : 'services')
    .select('id')
    .where('id', '=', id)
    .where('branchId', '=', branchId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound(type));
}
