import { walletEndpoints as endpoints } from '@rumfa/contract/wallet/endpoints';
import { getStatementFileName } from '@rumfa/contract/wallet/labels';

import { sendCsv } from '../../platform/csv';
import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import { readBalances } from './balances';
import { listTxns } from './list-txns';
import { readSaleBreakdown } from './sale-breakdown';
import { readStatementSummary } from './statement';
import { streamStatementCsv } from './statement-csv';
import { renderStatementDocument } from './statement-document';

export const wallet: Module = {
  routes: [
    route(endpoints.walletSummary, ({ params }, runtime) =>
      readBalances(runtime, params.businessId),
    ),
    route(endpoints.walletTxnList, ({ params, query }, runtime) =>
      listTxns(runtime, params.businessId, query, 'desc'),
    ),
    route(endpoints.saleBreakdown, ({ params }, runtime) => readSaleBreakdown(runtime, params)),
    route(endpoints.statementSummary, ({ params, query }, runtime) =>
      readStatementSummary(runtime, params.businessId, query),
    ),
    route(endpoints.statementCsv, ({ params, query, reply }, runtime) =>
      sendCsv(
        reply,
        getStatementFileName(query, 'csv'),
        streamStatementCsv(runtime, params.businessId, query),
      ),
    ),
    route(endpoints.statementDocument, async ({ params, query }, runtime) => ({
      html: await renderStatementDocument(runtime, params.businessId, query),
    })),
  ],
};
