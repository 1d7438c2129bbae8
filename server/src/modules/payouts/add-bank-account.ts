import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { idTaken, refusal } from '@rumfa/contract/core/refusal';
import { type BankAccountFields, payoutRefusal } from '@rumfa/contract/payouts/schemas';

import type { BusinessMember } from '../../platform/callers';
import type { RateLimit } from '../../platform/rate-limit';
import type { Runtime } from '../../platform/runtime';
import { listBankAccounts } from './bank-accounts';
import type { BankAccountRow, BankDetails } from './tables';

const MAX_CODE_AGE_MINUTES = 15;
const MAX_BANK_ACCOUNTS = 10;

// A lookup reveals a stranger's name and counts against the platform's Paystack rate limit.
const LOOKUP_RATE_LIMIT: RateLimit = { name: 'bank-account-lookup', times: 30, perMinutes: 60 };

export async function resolveBankAccount(
  runtime: Runtime,
  userId: string,
  { bankCode, accountNumber }: BankAccountFields,
): Promise<Omit<BankDetails, 'recipientCode'>> {
  const banks = await runtime.ports.transfers.listBanks();
  const bank = banks.find(({ code }) => code === bankCode);
  if (!bank) throw refusal('invalid_input', 'Choose a bank from the list.');

  await runtime.limiter.spend(LOOKUP_RATE_LIMIT, userId);
  const accountName = await runtime.ports.transfers.resolveAccount({ bankCode, accountNumber });
  if (!accountName) {
    throw payoutRefusal(
      'account_not_found',
      `${bank.name} did not find that account. Check the number and the bank.`,
    );
  }
  return { bankCode, bankName: bank.name, accountNumber, accountName };
}

/** Saves an account under the name that its bank returns. An account already saved is returned as it is. */
export async function addBankAccount(
  runtime: Runtime,
  { businessId, userId, codeEnteredAt }: BusinessMember,
  request: BankAccountFields & { id: string },
): Promise<BankAccountRow> {
  const matchesRequest = ({ id, bankCode, accountNumber }: BankAccountRow): boolean =>
    id === request.id || (bankCode === request.bankCode && accountNumber === request.accountNumber);

  const accounts = await listBankAccounts(runtime, businessId);
  const existingAccount = accounts.find(matchesRequest);
  if (existingAccount) return existingAccount;
  if (accounts.length >= MAX_BANK_ACCOUNTS) {
    throw payoutRefusal(
      'too_many_accounts',
      `You can keep ${MAX_BANK_ACCOUNTS} bank accounts. Remove one first.`,
    );
  }
  if (runtime.now() >= addMinutes(codeEnteredAt, MAX_CODE_AGE_MINUTES)) {
    throw payoutRefusal('code_required', 'Enter a new code to add a bank account.');
  }

  const details = await resolveBankAccount(runtime, userId, request);
  const recipientCode = await runtime.ports.transfers.saveRecipient(details);
  await runtime.db
    .insertInto('bankAccounts')
    .values({ id: request.id, businessId, ...details, recipientCode, lastUsedAt: runtime.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const savedAccount = (await listBankAccounts(runtime, businessId)).find(matchesRequest);
  if (!savedAccount) throw idTaken();
  return savedAccount;
}
