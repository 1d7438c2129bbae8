import { formatDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import { type DateRange, getPeriodRange } from '@rumfa/contract/reports/periods';
import type { BestSeller, RevenueReport, RevenueTotals } from '@rumfa/contract/reports/schemas';

import type { ChartBar } from '@/components/ui/BarChart';
import type { TotalsLine } from '@/components/ui/Totals';

/** `8 January`, `4–10 January`, `28 Dec – 3 Jan` or `January`, with the year unless it is `currentYear`. */
export function formatDateRange({ from, to }: DateRange, currentYear?: string): string {
  const lastDate = shiftDate(to, -1);
  const month = getPeriodRange('month', from);
  const year = formatDate(lastDate, 'YYYY') === currentYear ? '' : ' YYYY';
  if (from === lastDate) return formatDate(from, `D MMMM${year}`);
  if (from === month.from && to === month.to) return formatDate(from, `MMMM${year}`);
  if (to <= month.to) return `${formatDate(from, 'D')}–${formatDate(lastDate, `D MMMM${year}`)}`;
  return `${formatDate(from, 'D MMM')} – ${formatDate(lastDate, `D MMM${year}`)}`;
}

export function describeDateRange(range: DateRange, today: string): string {
  if (range.from === today && range.to === shiftDate(today, 1)) return 'today';
  if (range.from === shiftDate(today, -1) && range.to === today) return 'yesterday';
  return formatDateRange(range, formatDate(today, 'YYYY'));
}

/** Uses an amount where a percentage would mislead: from a base of zero or less, or below 1%. */
export function describeChange(netKobo: number, previousNetKobo: number): string {
  const differenceKobo = Math.abs(netKobo - previousNetKobo);
  if (differenceKobo === 0) return 'No change';
  const percent = previousNetKobo > 0 ? Math.round((differenceKobo / previousNetKobo) * 100) : 0;
  return `${netKobo > previousNetKobo ? 'Up' : 'Down'} ${percent > 0 ? `${percent}%` : formatNaira(differenceKobo)}`;
}

export function describeQuantity({ kind, quantity }: BestSeller): string {
  return kind === 'product' ? `${quantity} sold` : countOf(quantity, 'booking');
}

export function getChartTitle({ period }: RevenueReport): string {
  return period === 'day' ? 'Gross by hour' : 'Gross by day';
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function getChartBars({ period, from, grossSeriesKobo }: RevenueReport): ChartBar[] {
  return grossSeriesKobo.map((value, index) => {
    if (period === 'day') {
      return {
        value,
        axisLabel: formatHour(index),
        label: `${formatHour(index)}–${formatHour(index + 1)}`,
      };
    }
    const date = shiftDate(from, index);
    return {
      value,
      axisLabel: formatDate(date, period === 'week' ? 'ddd' : 'D'),
      label: formatDate(date, 'ddd D MMM'),
    };
  });
}

export function getTotalsLines(totals: RevenueTotals): TotalsLine[] {
  return [
    { label: 'Gross', value: formatNaira(totals.grossKobo) },
    { label: 'Service fees', value: formatNaira(-totals.serviceFeesKobo) },
    { label: 'Rider charges', value: formatNaira(-totals.riderChargesKobo) },
    { label: 'Refunds', value: formatNaira(-totals.refundsKobo) },
  ];
}
