import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { pageOf, pageQuery } from '../core/paging';
import {
  MAX_PDF_ROWS,
  statementPeriodSchema,
  statementSummarySchema,
  txnFilterSchema,
  walletSummarySchema,
  walletTxnSchema,
} from './schemas';

const ownerQuery = { method: 'GET', access: 'wallet' } as const;

export const walletEndpoints = defineEndpoints({
  walletSummary: {
    ...ownerQuery,
    path: '/businesses/:businessId/wallet',
    summary: 'Read the available and pending balances, and when the pending money clears',
    response: walletSummarySchema,
  },
  walletTxnList: {
    ...ownerQuery,
    path: '/businesses/:businessId/wallet/transactions',
    summary: 'List ledger rows, newest first',
    query: pageQuery.extend(txnFilterSchema.shape),
    response: pageOf(walletTxnSchema),
  },
  saleBreakdown: {
    ...ownerQuery,
    path: '/businesses/:businessId/wallet/sales/:paymentRef',
    summary: "Sum one sale's ledger rows by reason",
    response: z.object({
      lines: z.array(walletTxnSchema.pick({ reason: true, amountKobo: true })),
      netKobo: z.int(),
    }),
  },
  statementSummary: {
    ...ownerQuery,
    path: '/businesses/:businessId/statement',
    summary: "Read a period's opening balance, totals and closing balance",
    query: statementPeriodSchema,
    response: statementSummarySchema,
  },
  statementCsv: {
    ...ownerQuery,
    path: '/businesses/:businessId/statement/csv',
    summary: "Download a period's statement as CSV, of any length",
    query: statementPeriodSchema,
    response: z.string(),
  },
  statementDocument: {
    ...ownerQuery,
    path: '/businesses/:businessId/statement/document',
    summary: `Render a statement of up to ${MAX_PDF_ROWS} rows as HTML, for printing to PDF`,
    query: statementPeriodSchema,
    response: z.object({ html: z.string() }),
  },
});
