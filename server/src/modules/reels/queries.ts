import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import type { CatalogueItem, CatalogueRef } from '@rumfa/contract/reels/schemas';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Tables } from '../../platform/database';
import { mapPage, type PageOrder, paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import { loadCatalogueItems } from './catalogue-items';
import type { ReelRow } from './tables';

interface ReelKey {
  branchId: string;
  reelId: string;
}

export type LinkedReel<Row = ReelRow> = Row & { linkedItem: CatalogueItem | null };

const NEWEST_FIRST: PageOrder = {
  by: { 'reels.createdAt': instant, 'reels.id': id },
  direction: 'desc',
};

function getLinkRefs({ linkedType, linkedId }: ReelRow): CatalogueRef[] {
  return linkedType && linkedId ? [{ type: linkedType, id: linkedId }] : [];
}

function attachLinkedItem<Row extends ReelRow>(reel: Row, items: CatalogueItem[]): LinkedReel<Row> {
  const linkedItem = items.find(
    (item) => item.type === reel.linkedType && item.id === reel.linkedId,
  );
  return { ...reel, linkedItem: linkedItem ?? null };
}

export async function loadLinkedReel(reader: Reader, reel: ReelRow): Promise<LinkedReel> {
  return attachLinkedItem(reel, await loadCatalogueItems(reader, getLinkRefs(reel)));
}

/** Includes removed reels, which an old campaign may still refer to. */
export async function loadReels(reader: Reader, ids: string[]): Promise<LinkedReel[]> {
  if (ids.length === 0) return [];
  const reels = await reader.db.selectFrom('reels').selectAll().where('id', 'in', ids).execute();
  const items = await loadCatalogueItems(reader, reels.flatMap(getLinkRefs));
  return reels.map((reel) => attachLinkedItem(reel, items));
}

/** Returns one page of `reels`, newest first, each with its linked item. */
export async function paginateReels<DB, Table extends keyof DB, Row extends ReelRow>(
  reader: Reader,
  reels: SelectQueryBuilder<DB, Table, Row>,
  query: PageQuery,
): Promise<Paged<LinkedReel<Row>>> {
  const page = await paginate(reels, query, NEWEST_FIRST);
  const items = await loadCatalogueItems(reader, page.items.flatMap(getLinkRefs));
  return mapPage(page, (reel) => attachLinkedItem(reel, items));
}

function selectBranchReels(
  { db }: Reader,
  branchId: string,
): SelectQueryBuilder<Tables, 'reels', ReelRow> {
  return db
    .selectFrom('reels')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('status', '<>', sql.lit('removed'));
}

export function listReels(
  reader: Reader,
  branchId: string,
  query: PageQuery & { status?: 'live' },
): Promise<Paged<LinkedReel>> {
  let reels = selectBranchReels(reader, branchId);
  if (query.status) reels = reels.where('status', '=', query.status);
  return paginateReels(reader, reels, query);
}

export async function readReel(reader: Reader, { branchId, reelId }: ReelKey): Promise<LinkedReel> {
  const reel = await selectBranchReels(reader, branchId)
    .where('id', '=', reelId)
    .executeTakeFirstOrThrow(() => notFound('reel'));
  return loadLinkedReel(reader, reel);
}
