import type { Collection } from '@rumfa/contract/collections/schemas';
import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { getPayPath } from '@rumfa/contract/public-pages/paths';
import type { SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../platform/database';
import { mapPage, type PageOrder, paginate } from '../../platform/paging';
import type { Runtime, Tx } from '../../platform/runtime';
import type { PaymentRow } from '../payments/tables';
import type { CollectionRow } from './tables';

const NEWEST_FIRST: PageOrder = { by: { listedAt: instant, id }, direction: 'desc' };

export interface CollectionKey {
  branchId: string;
  collectionId: string;
}

type CollectionWithPayment = CollectionRow & PaymentRow;
type CollectionView = Omit<CollectionWithPayment, 'status'> & Pick<Collection, 'status' | 'payUrl'>;

function selectCollections(
  { db }: Runtime,
  branchId: string,
): SelectQueryBuilder<Tables, 'collections' | 'payments', CollectionWithPayment> {
  return db
    .selectFrom('collections')
    .innerJoin('payments', 'payments.reference', 'collections.paymentRef')
    .selectAll()
    .where('collections.branchId', '=', branchId);
}

function getStatus(row: CollectionWithPayment): Collection['status'] {
  if (row.status === 'paid') return row.refundedKobo === row.amountKobo ? 'refunded' : 'paid';
  if (row.status === 'closed') return row.cancelled ? 'cancelled' : 'expired';
  return 'awaiting';
}

function toCollectionView({ settings }: Runtime, row: CollectionWithPayment): CollectionView {
  return {
    ...row,
    status: getStatus(row),
    payUrl: settings.PUBLIC_URL + getPayPath(row.paymentRef),
  };
}

export async function readCollection(
  runtime: Runtime,
  { branchId, collectionId }: CollectionKey,
): Promise<CollectionView> {
  const row = await selectCollections(runtime, branchId)
    .where('id', '=', collectionId)
    .executeTakeFirstOrThrow(() => notFound('payment'));
  return toCollectionView(runtime, row);
}

export async function listCollections(
  runtime: Runtime,
  branchId: string,
  query: PageQuery,
): Promise<Paged<CollectionView>> {
  const listedRows = selectCollections(runtime, branchId).where('listedAt', 'is not', null);
  return mapPage(await paginate(listedRows, query, NEWEST_FIRST), (row) =>
    toCollectionView(runtime, row),
  );
}

export function lockCollection(
  tx: Tx,
  { branchId, collectionId }: CollectionKey,
): Promise<CollectionRow> {
  return tx.db
    .selectFrom('collections')
    .selectAll()
    .where('id', '=', collectionId)
    .where('branchId', '=', branchId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('payment'));
}
