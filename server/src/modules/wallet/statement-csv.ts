import { lagosDate, lagosTime } from '@rumfa/contract/core/lagos-time';
import { plainAmount } from '@rumfa/contract/core/money';
import { describeSale, TXN_REASON_LABELS, TXN_STATUS_LABELS } from '@rumfa/contract/wallet/labels';
import type { StatementPeriod } from '@rumfa/contract/wallet/schemas';

import type { Reader } from '../../platform/runtime';
import { readOpeningBalance, type StatementRow, streamStatementRows } from './statement';

const HEADER = [
  'Date',
  'Time',
  'Type',
  'Details',
  'Branch',
  'Reference',
  'Status',
  'Amount (NGN)',
  'Balance (NGN)',
];

function formatBalanceCells(date: string, label: string, balanceKobo: number): string[] {
  return [date, '', label, '', '', '', '', '', plainAmount(balanceKobo)];
}

function formatRowCells(row: StatementRow): string[] {
  return [
    lagosDate(row.createdAt),
    lagosTime(row.createdAt),
    TXN_REASON_LABELS[row.reason],
    describeSale(row),
    row.branchName ?? '',
    row.ref,
    TXN_STATUS_LABELS[row.status],
    plainAmount(row.amountKobo),
    plainAmount(row.balanceKobo),
  ];
}

/** The closing balance is the last running balance, so the file adds up even if sales arrive meanwhile. */
export async function* streamStatementCsv(
  reader: Reader,
  businessId: string,
  period: StatementPeriod,
): AsyncIterable<string[][]> {
  const openingKobo = await readOpeningBalance(reader, businessId, period.firstDate);
  yield [HEADER, formatBalanceCells(period.firstDate, 'Opening balance', openingKobo)];

  let closingKobo = openingKobo;
  for await (const rows of streamStatementRows(reader, businessId, period, openingKobo)) {
    yield rows.map(formatRowCells);
    closingKobo = rows.at(-1)?.balanceKobo ?? closingKobo;
  }
  yield [formatBalanceCells(period.lastDate, 'Closing balance', closingKobo)];
}
