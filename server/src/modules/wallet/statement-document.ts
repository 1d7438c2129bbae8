import colors from '@rumfa/contract/core/colors.json' with { type: 'json' };
import { html, type Markup, renderHtmlDocument } from '@rumfa/contract/core/html';
import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { describePeriod, describeSale, TXN_REASON_LABELS } from '@rumfa/contract/wallet/labels';
import { MAX_PDF_ROWS, type StatementPeriod, walletRefusal } from '@rumfa/contract/wallet/schemas';

import type { Reader } from '../../platform/runtime';
import { readBusiness } from '../businesses/queries';
import { readOpeningBalance, type StatementRow, streamStatementRows } from './statement';

const CSS = `
  @page { margin: 10mm }
  body { margin: 16px; font: 11px/1.4 system-ui, sans-serif; color: ${colors.ink} }
  header { border-top: 6px solid ${colors.brand}; padding: 12px 0 }
  h1 { margin: 0; font-size: 24px; font-weight: 900 }
  p { margin: 2px 0 }
  small, header p { color: ${colors['ink-quiet']} }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  tr { break-inside: avoid }
  th, td { padding: 5px 6px; border-bottom: 1px solid ${colors.edge}; text-align: left; vertical-align: top }
  td:first-child, .amount { white-space: nowrap }
  .amount { text-align: right }`;

function renderRow(row: StatementRow): Markup {
  const details = [
    TXN_REASON_LABELS[row.reason],
    describeSale(row),
    row.branchName,
    row.status === 'pending' && 'Pending',
  ];
  return html`<tr>
    <td>${formatLagos(row.createdAt, 'D MMM YYYY, HH:mm')}</td>
    <td>${details.filter(Boolean).join(' · ')}<br /><small>${row.ref}</small></td>
    <td class="amount">${formatNaira(row.amountKobo)}</td>
    <td class="amount">${formatNaira(row.balanceKobo)}</td>
  </tr>`;
}

function renderBalanceRow(label: string, balanceKobo: number): Markup {
  return html`<tr>
    <th colspan="3">${label}</th>
    <th class="amount">${formatNaira(balanceKobo)}</th>
  </tr>`;
}

/** Refuses a period with more than `MAX_PDF_ROWS` rows, so that a PDF is never incomplete. */
export async function renderStatementDocument(
  reader: Reader,
  businessId: string,
  period: StatementPeriod,
): Promise<string> {
  const business = await readBusiness(reader, businessId);
  const openingKobo = await readOpeningBalance(reader, businessId, period.firstDate);
  const rows: StatementRow[] = [];
  for await (const batch of streamStatementRows(reader, businessId, period, openingKobo)) {
    rows.push(...batch);
    if (rows.length > MAX_PDF_ROWS) {
      throw walletRefusal(
        'statement_too_long',
        `A PDF holds up to ${MAX_PDF_ROWS} transactions. Choose a shorter period, or use CSV.`,
      );
    }
  }

  return renderHtmlDocument({
    title: `${business.name} statement`,
    css: CSS,
    body: html`<header>
        <h1>${business.name}</h1>
        <p>Rumfa wallet statement, ${describePeriod(period)}</p>
        <p>Times are Lagos time. Balances include pending money.</p>
      </header>
      <table>
        <thead>
          <tr>
            <th>Date</th>
            <th>Details and reference</th>
            <th class="amount">Amount</th>
            <th class="amount">Balance</th>
          </tr>
        </thead>
        <tbody>
          ${renderBalanceRow('Opening balance', openingKobo)} ${rows.map(renderRow)}
          ${renderBalanceRow('Closing balance', rows.at(-1)?.balanceKobo ?? openingKobo)}
        </tbody>
      </table>`,
  });
}
