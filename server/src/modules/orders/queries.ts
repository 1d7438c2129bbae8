import { instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import type { OrderTab } from '@rumfa/contract/orders/status';
import type { Expression, Selectable, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import type { Database, Tables } from '../../platform/database';
import { precompilePage } from '../../platform/paging';
import { type Placeholders, precompile } from '../../platform/precompile';
import type { Executor, Reader, Tx } from '../../platform/runtime';
import type { OrderRow } from './tables';

/** A merchant's call always carries the branch, so that another branch's order is not found. */
export interface OrderKey {
  orderId: string;
  branchId?: string;
}

function selectOrder(
  db: Database,
  { orderId, branchId }: Placeholders<OrderKey>,
): SelectQueryBuilder<Tables, 'orders', OrderRow> {
  const order = db.selectFrom('orders').selectAll().where('id', '=', orderId);
  return branchId ? order.where('branchId', '=', branchId) : order;
}

const findOrderQuery = precompile(selectOrder);
const lockOrderQuery = precompile((db, key: Placeholders<OrderKey>) =>
  selectOrder(db, key).forNoKeyUpdate(),
);

export function findOrder(executor: Executor, key: OrderKey): Promise<OrderRow | undefined> {
  return findOrderQuery.executeTakeFirst(executor, key);
}

export function readOrder(executor: Executor, key: OrderKey): Promise<OrderRow> {
  return findOrderQuery.executeTakeFirstOrThrow(executor, key, () => notFound('order'));
}

export function lockOrder(tx: Tx, key: OrderKey): Promise<OrderRow> {
  return lockOrderQuery.executeTakeFirstOrThrow(tx, key, () => notFound('order'));
}

export const SUMMARY_COLUMNS = [
  'id',
  'branchId',
  'number',
  'version',
  'status',
  'fulfilment',
  'deliveryStatus',
  'paid',
  'customerName',
  'items',
  'note',
  'totalKobo',
  'acceptBy',
  'readyBy',
  'createdAt',
  'sortAt',
] as const;
export type OrderSummaryRow = Pick<Selectable<Tables['orders']>, (typeof SUMMARY_COLUMNS)[number]>;

const BY_DEADLINE = { sortAt: instant, number: z.int32() };

function selectTab(
  db: Database,
  { branchId, tab }: Placeholders<{ branchId: string; tab: OrderTab }>,
): SelectQueryBuilder<Tables, 'orders', OrderSummaryRow> {
  return db
    .selectFrom('orders')
    .select(SUMMARY_COLUMNS)
    .where('branchId', '=', branchId)
    .where('tab', '=', tab);
}

const listEarliestFirst = precompilePage(selectTab, { by: BY_DEADLINE, direction: 'asc' });
const listLatestFirst = precompilePage(selectTab, { by: BY_DEADLINE, direction: 'desc' });

export function listOrders(
  executor: Executor,
  branchId: string,
  query: PageQuery & { tab: OrderTab },
): Promise<Paged<OrderSummaryRow>> {
  const listPage = query.tab === 'done' ? listLatestFirst : listEarliestFirst;
  return listPage(executor, { branchId, tab: query.tab }, query);
}

type ActiveTab = Exclude<OrderTab, 'done'>;
const ACTIVE_TABS: ActiveTab[] = ['new', 'preparing', 'ready', 'out_for_delivery'];

/** The paid orders that still need work. */
export function selectActiveOrders(
  { db }: Reader,
  branchId: string | Expression<string>,
): SelectQueryBuilder<Tables, 'orders', object> {
  return db
    .selectFrom('orders')
    .where('branchId', '=', branchId)
    .where('tab', 'in', ACTIVE_TABS)
    .where('paid', '=', true);
}

export async function countActiveOrders(
  reader: Reader,
  branchId: string,
): Promise<Record<ActiveTab, number>> {
  const counts = { new: 0, preparing: 0, ready: 0, out_for_delivery: 0 };
  const rows = await selectActiveOrders(reader, branchId)
    .select((eb) => ['tab', eb.fn.countAll<number>().as('count')])
    .groupBy('tab')
    .$narrowType<{ tab: ActiveTab }>()
    .execute();
  for (const { tab, count } of rows) counts[tab] = count;
  return counts;
}
