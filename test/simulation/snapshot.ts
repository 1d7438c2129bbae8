import type { Stack } from '@rumfa/dev/stack';
import { groupBy, keyBy } from 'es-toolkit';
import { sql } from 'kysely';

export type Snapshot = Awaited<ReturnType<typeof readSnapshot>>;

function indexById<Row extends { id: string }>(rows: Row[]): Record<string, Row> {
  return keyBy(rows, ({ id }) => id);
}

/** Reads the server's state. No request or job may be running. */
export async function readSnapshot({ server }: Stack) {
  const { db } = server.runtime;
  const [
    orders,
    deliveries,
    bookings,
    products,
    payments,
    refunds,
    payouts,
    campaigns,
    adDays,
    ledger,
    failedJobs,
  ] = await Promise.all([
    db.selectFrom('orders').select(['id', 'status']).execute(),
    db.selectFrom('deliveries').select(['id', 'endedAt', 'isBilled']).execute(),
    db.selectFrom('bookings').select(['id', 'status', 'start', 'end']).execute(),
    db.selectFrom('products').select(['id', 'stock', 'variations']).execute(),
    db.selectFrom('payments').select(['reference', 'status']).execute(),
    db
      .selectFrom('refunds')
      .select(['reference', 'businessId', 'branchId', 'status'])
      .where('status', '!=', 'processed')
      .orderBy('createdAt')
      .orderBy('amountKobo')
      .execute(),
    db.selectFrom('payouts').select(['reference', 'status']).execute(),
    db.selectFrom('adCampaigns').select(['id', 'status']).execute(),
    db.selectFrom('adDays').select(['campaignId', 'date']).execute(),
    db.selectFrom('walletTxns').select(['paymentRef', 'type', 'reason', 'amountKobo']).execute(),
    sql`select key, last_error from graphile_worker.jobs where last_error is not null`.execute(db),
  ]);
  const ledgerByPaymentRef = groupBy(ledger, ({ paymentRef }) => paymentRef ?? '');
  return {
    orders: indexById(orders),
    deliveries: indexById(deliveries),
    bookings: indexById(bookings),
    products: indexById(products),
    campaigns: indexById(campaigns),
    payments: keyBy(payments, ({ reference }) => reference),
    payouts: keyBy(payouts, ({ reference }) => reference),
    unfinishedRefunds: refunds,
    adDays,
    ledger,
    listSaleRows: ({ paymentRef }: { paymentRef: string }) => ledgerByPaymentRef[paymentRef] ?? [],
    failedJobs: failedJobs.rows,
  };
}
