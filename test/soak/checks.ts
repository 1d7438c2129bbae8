import { SECOND_MS } from '@rumfa/contract/core/lagos-time';
import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { createPaystackClient } from '@rumfa/server/adapters/paystack/client';
import { createMovementGateway } from '@rumfa/server/adapters/paystack/movements';
import { reconcileLedger } from '@rumfa/server/modules/operations/reconcile-ledger';
import { sum, sumBy, xor } from 'es-toolkit';
import { sql } from 'kysely';

import type { Figure } from '../../bench/support/report';
import type { Cluster } from './cluster';
import { INITIAL_STOCK, type Shop, type Workload } from './workload';

/** A lock left by a killed process expires after 60 s. */
const MAX_LAPSE_DELAY_SECONDS = 90;

/** Counts waiting orders, uncleared sales, unsettled refunds and payouts, and failed jobs. */
export async function countUnfinishedWork({ db }: Cluster): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from orders where status = 'new' and accept_by is not null
    union all select count(*) from payments where clears_at is not null and not cleared
    union all select count(*) from refunds where status <> 'processed'
    union all select count(*) from payouts where status in ('requested', 'processing')
    union all select count(*) from graphile_worker.jobs where last_error is not null`.execute(db);
  return sumBy(rows, ({ count }) => count);
}

/** Counts the records that only one of the lists holds. */
function countMismatches(expectedRecords: unknown[][], actualRecords: unknown[][]): number {
  return xor(expectedRecords.map(String), actualRecords.map(String)).length;
}

export async function checkWrites(
  { db }: Cluster,
  { orders, payouts, shops }: Workload,
): Promise<Figure[]> {
  const orderRows = await db
    .selectFrom('orders')
    .innerJoin('payments', 'payments.reference', 'orders.paymentRef')
    .select(['id', 'orders.status', 'paid', 'totalKobo', 'refundedKobo'])
    .execute();
  const payoutRows = await db.selectFrom('payouts').select(['id', 'amountKobo']).execute();
  const productRows = await db.selectFrom('products').select(['id', 'stock']).execute();
  const getSoldQuantity = (shop: Shop): number =>
    sumBy(orders, (order) => (order.shop === shop && order.status === 'completed' ? order.qty : 0));

  const mismatchCount = sum([
    countMismatches(
      orders.map(({ key, status, totalKobo, refundedKobo }) => [
        key.orderId,
        status,
        true,
        totalKobo,
        refundedKobo,
      ]),
      orderRows.map(({ id, status, paid, totalKobo, refundedKobo }) => [
        id,
        status,
        paid,
        totalKobo,
        refundedKobo,
      ]),
    ),
    countMismatches(
      payouts.map(({ id, amountKobo }) => [id, amountKobo]),
      payoutRows.map(({ id, amountKobo }) => [id, amountKobo]),
    ),
    countMismatches(
      shops.map((shop) => [shop.product.id, INITIAL_STOCK - getSoldQuantity(shop)]),
      productRows.map(({ id, stock }) => [id, stock]),
    ),
  ]);
  return [{ name: 'Writes lost or repeated', value: mismatchCount, unit: '', max: 0 }];
}

/** Computed from acknowledged writes, without the server's own fee function. */
function computeExpectedBalanceKobo(
  { standIns }: Cluster,
  { orders, payouts }: Workload,
  shop: Shop,
): number {
  const earnedKobo = sumBy(
    orders.filter((order) => order.shop === shop),
    ({ totalKobo, refundedKobo }) => {
      const saleKobo = totalKobo - refundedKobo;
      return saleKobo - Math.floor((saleKobo * 5 + 50) / 100);
    },
  );
  const paidPayouts = payouts.filter(
    (payout) =>
      payout.shop === shop &&
      standIns.paystack.account.findTransfer(payout.reference)?.status === 'success',
  );
  return earnedKobo - sumBy(paidPayouts, ({ amountKobo }) => amountKobo);
}

async function sumWalletDifferencesKobo(cluster: Cluster, workload: Workload): Promise<number> {
  const differences = await Promise.all(
    workload.shops.map(async (shop) => {
      const { availableKobo, pendingKobo } = await shop.call(walletEndpoints.walletSummary, shop);
      return (
        Math.abs(availableKobo - computeExpectedBalanceKobo(cluster, workload, shop)) +
        Math.abs(pendingKobo)
      );
    }),
  );
  return sum(differences);
}

/** Compares what the stand-in charged and refunded with what the clients asked for. */
function sumPaystackDifferencesKobo({ standIns }: Cluster, { orders }: Workload): number {
  const { charges, refunds } = standIns.paystack.account.records;
  const chargedKobo = sumBy(Object.values(charges), ({ status, amount }) =>
    status === 'success' ? amount : 0,
  );
  const refundedKobo = sumBy(refunds, ({ amount }) => amount);
  return (
    Math.abs(chargedKobo - sumBy(orders, (order) => order.totalKobo)) +
    Math.abs(refundedKobo - sumBy(orders, (order) => order.refundedKobo))
  );
}

async function sumReconciliationDifferencesKobo(cluster: Cluster): Promise<number> {
  const paystack = createMovementGateway(
    createPaystackClient(cluster.standIns.paystack.url, LOCAL_SECRETS.PAYSTACK_SECRET_KEY),
  );
  const now = new Date();
  const { differences } = await reconcileLedger(
    cluster,
    paystack,
    { start: new Date(0), end: now },
    now,
  );
  for (const difference of differences) console.error(difference);
  return sumBy(differences, ({ ledgerKobo, actualKobo }) => Math.abs(ledgerKobo - actualKobo));
}

export async function checkMoney(cluster: Cluster, workload: Workload): Promise<Figure[]> {
  const exactKobo = { unit: 'kobo', max: 0 };
  return [
    {
      name: 'Wallets against acknowledged writes',
      value: await sumWalletDifferencesKobo(cluster, workload),
      ...exactKobo,
    },
    {
      name: 'Paystack against acknowledged writes',
      value: sumPaystackDifferencesKobo(cluster, workload),
      ...exactKobo,
    },
    {
      name: 'Reconciliation differences',
      value: await sumReconciliationDifferencesKobo(cluster),
      ...exactKobo,
    },
  ];
}

export async function checkDeadlines(
  cluster: Cluster,
  { unansweredOrderIds }: Workload,
): Promise<Figure[]> {
  const { rows: lapses } = await sql<{ delayMs: number; isEscalated: boolean }>`
    select extract(epoch from ended_at - accept_by) * 1000 as delay_ms, escalate_at is null as is_escalated
    from orders
    where id = any(${unansweredOrderIds}) and status = 'rejected' and ended_at >= accept_by`.execute(
    cluster.db,
  );
  const everyOrder = { unit: '', min: unansweredOrderIds.length };
  return [
    {
      name: 'Unanswered orders escalated',
      value: lapses.filter(({ isEscalated }) => isEscalated).length,
      ...everyOrder,
    },
    { name: 'Unanswered orders lapsed', value: lapses.length, ...everyOrder },
    {
      name: 'Longest delay of a lapse',
      value: Math.max(0, ...lapses.map(({ delayMs }) => delayMs)) / SECOND_MS,
      unit: 's',
      max: MAX_LAPSE_DELAY_SECONDS,
    },
    {
      name: 'Unfinished sales, refunds, payouts, jobs',
      value: await countUnfinishedWork(cluster),
      unit: '',
      max: 0,
    },
  ];
}
