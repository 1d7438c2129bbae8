import { html, type Markup, renderHtmlDocument } from '@rumfa/contract/core/html';
import { formatNaira } from '@rumfa/contract/core/money';
import type { RevenueReport } from '@rumfa/contract/reports/schemas';

import type { TotalsLine } from '@/components/ui/Totals';
import { COLORS } from '@/constants/theme';
import type { OutputFile } from '@/lib/ports/documents';

import {
  describeQuantity,
  formatDateRange,
  getChartBars,
  getChartTitle,
  getTotalsLines,
} from './revenue-labels';

const CSS = `
body{margin:32px;color:${COLORS.ink};font:13px/1.4 system-ui,sans-serif}
h1{margin:0}
h2{margin:24px 0 4px;font-size:16px}
table{width:100%;border-collapse:collapse}
td{padding:5px 0;border-bottom:1px solid ${COLORS.edge}}
td+td{font-weight:700;text-align:right;white-space:nowrap}
`;

function renderTable(title: string, lines: TotalsLine[]): Markup {
  const rows = lines.map(
    ({ label, value }) =>
      html`<tr>
        <td>${label}</td>
        <td>${value}</td>
      </tr>`,
  );
  return html`<h2>${title}</h2>
    <table>
      ${rows}
    </table>`;
}

/** `scopeName` names the business and the branch that `report` covers. */
export function createRevenuePdf(report: RevenueReport, scopeName: string): OutputFile {
  const title = `Revenue, ${formatDateRange(report)}`;
  const totalsLines = [
    ...getTotalsLines(report.totals),
    { label: 'Net', value: formatNaira(report.totals.netKobo) },
  ];
  const grossLines = getChartBars(report)
    .filter(({ value }) => value > 0)
    .map(({ label, value }) => ({ label, value: formatNaira(value) }));
  const bestSellerLines = report.bestSellers.map((item) => ({
    label: `${item.name} (${describeQuantity(item)})`,
    value: formatNaira(item.amountKobo),
  }));
  const body = html`<h1>${title}</h1>
    <p>${scopeName}</p>
    ${renderTable('Totals', totalsLines)}
    ${grossLines.length > 0 && renderTable(getChartTitle(report), grossLines)}
    ${bestSellerLines.length > 0 && renderTable('Best sellers', bestSellerLines)}`;
  return {
    name: `revenue-${report.period}-${report.from}.pdf`,
    mimeType: 'application/pdf',
    content: { pdfFromHtml: renderHtmlDocument({ title, body, css: CSS }) },
  };
}
