import { notFound } from '@rumfa/contract/core/refusal';
import { sql } from 'kysely';

import type { Reader, Tx } from '../../platform/runtime';
import type { BankAccountRow, BankDetails } from './tables';

interface BankAccountKey {
  businessId: string;
  bankAccountId: string;
}

export function listBankAccounts({ db }: Reader, businessId: string): Promise<BankAccountRow[]> {
  return db
    .selectFrom('bankAccounts')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('lastUsedAt', 'desc')
    .execute();
}

/** Moves the account to the top of the list, and returns the details that a payout copies. */
export function markBankAccountUsed(
  tx: Tx,
  { businessId, bankAccountId }: BankAccountKey,
): Promise<BankDetails> {
  return tx.db
    .updateTable('bankAccounts')
    .set({ lastUsedAt: tx.now })
    .where('businessId', '=', businessId)
    .where('id', '=', bankAccountId)
    .returning(['bankCode', 'bankName', 'accountNumber', 'accountName', 'recipientCode'])
    .executeTakeFirstOrThrow(() => notFound('bank account'));
}

export async function deleteBankAccount(
  tx: Tx,
  { businessId, bankAccountId }: BankAccountKey,
): Promise<void> {
  await tx.db
    .deleteFrom('bankAccounts')
    .where('businessId', '=', businessId)
    .where('id', '=', bankAccountId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('bank account'));
}

/** For account deletion. Past payouts keep only the bank and the account number's last four digits. */
export async function eraseBankDetails(tx: Tx, businessId: string): Promise<void> {
  await tx.db.deleteFrom('bankAccounts').where('businessId', '=', businessId).execute();
  await tx.db
    .updateTable('payouts')
    .set({ accountName: '', recipientCode: '', accountNumber: sql`right(account_number, 4)` })
    .where('businessId', '=', businessId)
    .execute();
}
