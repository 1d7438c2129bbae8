import { datesBetween, lagosDate } from '@rumfa/contract/core/lagos-time';
import type { Dashboard } from '@rumfa/contract/home/endpoints';
import {
  type DateRange,
  getComparisonRange,
  getPeriodRange,
} from '@rumfa/contract/reports/periods';
import type { RevenueQuery, RevenueReport, RevenueTotals } from '@rumfa/contract/reports/schemas';
import { range, sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Reader, Runtime } from '../../platform/runtime';
import { listBestSellers } from './best-sellers';
import { matchScope, type ReportScope } from './scope';

const HOURS_OF_DAY = range(24);

/** One branch's revenue on one Lagos date. */
interface RevenueDay extends Omit<RevenueTotals, 'netKobo'> {
  day: string;
  hourlyGrossKobo: number[];
}

function listRevenueDays(
  { db }: Reader,
  scope: ReportScope,
  { from, to }: DateRange,
): Promise<RevenueDay[]> {
  return db
    .selectFrom('revenueDays')
    .select([
      'day',
      'sales as saleCount',
      'grossKobo',
      'serviceFeesKobo',
      'riderChargesKobo',
      'refundsKobo',
      // As JSON, because pg parses the elements of a bigint array as strings.
      sql<number[]>`to_json(hourly_gross_kobo)`.as('hourlyGrossKobo'),
    ])
    .where(matchScope(scope))
    .where('day', '>=', from)
    .where('day', '<', to)
    .execute();
}

function sumRevenue(rows: RevenueDay[]): RevenueTotals {
  const grossKobo = sumBy(rows, (row) => row.grossKobo);
  const serviceFeesKobo = sumBy(rows, (row) => row.serviceFeesKobo);
  const riderChargesKobo = sumBy(rows, (row) => row.riderChargesKobo);
  const refundsKobo = sumBy(rows, (row) => row.refundsKobo);
  return {
    saleCount: sumBy(rows, (row) => row.saleCount),
    grossKobo,
    serviceFeesKobo,
    riderChargesKobo,
    refundsKobo,
    netKobo: grossKobo - serviceFeesKobo - riderChargesKobo - refundsKobo,
  };
}

function sumGrossByHour(rows: RevenueDay[]): number[] {
  return HOURS_OF_DAY.map((hour) => sumBy(rows, (row) => row.hourlyGrossKobo[hour] ?? 0));
}

function sumGrossByDate(rows: RevenueDay[], { from, to }: DateRange): number[] {
  return datesBetween(from, to).map((date) =>
    sumBy(rows, (row) => (row.day === date ? row.grossKobo : 0)),
  );
}

export async function readRevenueReport(
  runtime: Runtime,
  scope: ReportScope,
  { period, date }: RevenueQuery,
): Promise<RevenueReport> {
  const today = lagosDate(runtime.now());
  const periodRange = getPeriodRange(period, date ?? today);
  const previousRange = getComparisonRange(period, periodRange, today);
  const [rows, previousRows, bestSellers] = await Promise.all([
    listRevenueDays(runtime, scope, periodRange),
    listRevenueDays(runtime, scope, previousRange),
    listBestSellers(runtime, scope, period, periodRange),
  ]);
  return {
    ...periodRange,
    period,
    totals: sumRevenue(rows),
    previous: { ...previousRange, totals: sumRevenue(previousRows) },
    grossSeriesKobo: period === 'day' ? sumGrossByHour(rows) : sumGrossByDate(rows, periodRange),
    bestSellers,
  };
}

/** The figures on Home. `takingsKobo` is gross less refunds. */
export async function readTodayRevenue(
  runtime: Runtime,
  scope: Required<ReportScope>,
): Promise<NonNullable<Dashboard['today']>> {
  const rows = await listRevenueDays(
    runtime,
    scope,
    getPeriodRange('day', lagosDate(runtime.now())),
  );
  const { grossKobo, refundsKobo, netKobo, saleCount } = sumRevenue(rows);
  return { takingsKobo: grossKobo - refundsKobo, netKobo, sales: saleCount };
}
