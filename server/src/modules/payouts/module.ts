import { payoutEndpoints as endpoints } from '@rumfa/contract/payouts/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { addBankAccount, resolveBankAccount } from './add-bank-account';
import { deleteBankAccount, listBankAccounts } from './bank-accounts';
import { listPayouts, readPayout } from './queries';
import { requestPayout } from './request-payout';
import { sendPayoutJob } from './send-payout';

export const payouts: Module = {
  routes: [
    route(endpoints.bankList, async (_, { ports }) => ({
      banks: await ports.transfers.listBanks(),
    })),
    route(endpoints.bankAccountResolve, ({ caller, body }, runtime) =>
      resolveBankAccount(runtime, caller.userId, body),
    ),
    route(endpoints.bankAccountList, async ({ params }, runtime) => ({
      accounts: await listBankAccounts(runtime, params.businessId),
    })),
    route(endpoints.bankAccountCreate, ({ caller, body }, runtime) =>
      addBankAccount(runtime, caller, body),
    ),
    changeRoute(endpoints.bankAccountDelete, async ({ params }, tx) => {
      await deleteBankAccount(tx, params);
      return OK;
    }),
    route(endpoints.payoutList, ({ params, query }, runtime) =>
      listPayouts(runtime, params.businessId, query),
    ),
    route(endpoints.payoutDetail, ({ params }, runtime) => readPayout(runtime, params)),
    changeRoute(endpoints.payoutCreate, ({ params, body }, tx) =>
      requestPayout(tx, params.businessId, body),
    ),
  ],
  jobs: [sendPayoutJob],
};
