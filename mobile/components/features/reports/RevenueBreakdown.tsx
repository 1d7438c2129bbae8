import { formatCompactNaira } from '@rumfa/contract/core/compact-numbers';
import { formatNaira, shareOf } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import type { RevenueReport } from '@rumfa/contract/reports/schemas';
import type { ReactNode } from 'react';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';

import { BestSellersCard } from './BestSellersCard';
import { getChartBars, getChartTitle, getTotalsLines } from './revenue-labels';

export function RevenueBreakdown({ report }: { report: RevenueReport }): ReactNode {
  const { saleCount, grossKobo, netKobo } = report.totals;
  const chartTitle = getChartTitle(report);
  return (
    <>
      {saleCount > 0 ? (
        <Card title={chartTitle}>
          <BarChart
            label={chartTitle}
            bars={getChartBars(report)}
            formatValue={formatNaira}
            formatTick={formatCompactNaira}
          />
        </Card>
      ) : (
        <Card>
          <StatusMessage
            icon="bar-chart-outline"
            title="No sales in this period"
            message="Orders, bookings and QR payments show here as soon as they are paid."
          />
        </Card>
      )}
      <Card>
        <Totals
          lines={getTotalsLines(report.totals)}
          total={{ label: 'Net', value: formatNaira(netKobo) }}
        />
        {saleCount > 0 && (
          <Text variant="caption">
            {countOf(saleCount, 'sale')} · {formatNaira(shareOf(grossKobo, 1, saleCount))} on
            average
          </Text>
        )}
      </Card>
      <BestSellersCard bestSellers={report.bestSellers} />
    </>
  );
}
