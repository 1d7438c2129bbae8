import type { Stack } from '@rumfa/dev/stack';

/** A business's ledger, oldest first, as `[reason, amount, status]`. */
export async function ledgerOf({ server }: Stack, { businessId }: { businessId: string }) {
  const rows = await server.runtime.db
    .selectFrom('walletTxns')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('id')
    .execute();
  return rows.map((row) => [row.reason, row.amountKobo, row.status]);
}

export async function availableOf({ server }: Stack, { businessId }: { businessId: string }) {
  const wallet = await server.runtime.db
    .selectFrom('wallets')
    .selectAll()
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  return wallet?.availableKobo ?? 0;
}

/** The titles of a person's alerts of one type. */
export async function alertsOf({ server }: Stack, { userId }: { userId: string }, type) {
  const rows = await server.runtime.db
    .selectFrom('notifications')
    .select('title')
    .where('userId', '=', userId)
    .where('type', '=', type)
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => row.title);
}

/** What Paystack was asked to give back on a payment. */
export function refundsAtPaystack({ paystack }: Stack, paymentRef: string) {
  return paystack.account.records.refunds.filter(
    (refund) => refund.transaction_reference === paymentRef,
  );
}
