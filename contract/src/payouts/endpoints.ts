import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged, id } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import {
  bankAccountFields,
  bankAccountSchema,
  bankSchema,
  newPayoutSchema,
  payoutSchema,
} from './schemas';

export const payoutEndpoints = defineEndpoints({
  bankList: {
    method: 'GET',
    path: '/businesses/:businessId/banks',
    access: 'wallet',
    summary: 'List the banks that accept transfers, by name',
    response: z.object({ banks: z.array(bankSchema) }),
  },
  bankAccountResolve: {
    method: 'POST',
    path: '/businesses/:businessId/bank-accounts/resolve',
    access: 'wallet',
    summary: "Look up an account holder's name",
    body: bankAccountFields,
    response: z.object({ accountName: z.string() }),
  },
  bankAccountList: {
    method: 'GET',
    path: '/businesses/:businessId/bank-accounts',
    access: 'wallet',
    summary: 'List the saved bank accounts, the last used first',
    response: z.object({ accounts: z.array(bankAccountSchema) }),
  },
  bankAccountCreate: {
    method: 'POST',
    path: '/businesses/:businessId/bank-accounts',
    access: 'wallet',
    summary: 'Verify and save a bank account; needs a code entered in the last 15 minutes',
    body: bankAccountFields.extend({ id }),
    response: bankAccountSchema,
  },
  bankAccountDelete: {
    method: 'DELETE',
    path: '/businesses/:businessId/bank-accounts/:bankAccountId',
    access: 'wallet',
    summary: 'Remove a saved bank account',
    response: acknowledged,
  },
  payoutList: {
    method: 'GET',
    path: '/businesses/:businessId/payouts',
    access: 'wallet',
    summary: 'List payouts, newest first',
    query: pageQuery,
    response: pageOf(payoutSchema),
  },
  payoutDetail: {
    method: 'GET',
    path: '/businesses/:businessId/payouts/:payoutId',
    access: 'wallet',
    summary: 'Read a payout',
    response: payoutSchema,
  },
  payoutCreate: {
    method: 'POST',
    path: '/businesses/:businessId/payouts',
    access: 'wallet',
    summary: 'Debit the available balance and transfer the amount to a saved bank account',
    body: newPayoutSchema,
    response: payoutSchema,
  },
});
