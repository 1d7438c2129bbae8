import { randomUUID } from 'node:crypto';

import { payoutEndpoints } from '@rumfa/contract/payouts/endpoints';
import type {
  BankAccount,
  BankAccountFields,
  NewPayout,
  Payout,
} from '@rumfa/contract/payouts/schemas';

import type { Stack } from '../stack';
import type { TransferRecord } from '../stand-ins/paystack/account';
import type { Merchant } from './merchant';

/** The owner must have entered a code in the last 15 minutes. */
export function addBankAccount(
  { call, businessId }: Merchant,
  fields: Partial<BankAccountFields> = {},
): Promise<BankAccount> {
  return call(payoutEndpoints.bankAccountCreate, {
    businessId,
    body: { id: randomUUID(), bankCode: '058', accountNumber: '0123456789', ...fields },
  });
}

/** Requests a payout, by default to the bank account that was used last. */
export async function requestPayout(
  { call, businessId }: Merchant,
  amountKobo: number,
  overrides: Partial<NewPayout> = {},
): Promise<Payout> {
  const { accounts } = await call(payoutEndpoints.bankAccountList, { businessId });
  if (!accounts[0])
    throw new Error(`Business ${businessId} has no bank account. Call addBankAccount first.`);
  return call(payoutEndpoints.payoutCreate, {
    businessId,
    body: { id: randomUUID(), bankAccountId: accounts[0].id, amountKobo, ...overrides },
  });
}

/** Runs the job that sends the payout, then sets its transfer's status at Paystack. */
export async function finishTransfer(
  stack: Stack,
  { reference }: Pick<Payout, 'reference'>,
  status: TransferRecord['status'],
): Promise<void> {
  await stack.passTime(0);
  await stack.paystack.account.setTransferStatus(reference, status);
}
