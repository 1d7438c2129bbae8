import type { CampaignDay } from '@rumfa/contract/ads/schemas';
import { formatCompactNaira, formatCompactNumber } from '@rumfa/contract/core/compact-numbers';
import { formatCount } from '@rumfa/contract/core/format-count';
import { datesBetween, daysBetween, formatDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { type ReactNode, useState } from 'react';

import { BarChart, type ChartBar } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';

const MIN_BAR_COUNT = 7;

type Metric = 'impressions' | 'spendKobo';

const METRIC_OPTIONS = [
  { value: 'impressions', label: 'Impressions' },
  { value: 'spendKobo', label: 'Spend' },
] as const;

const CHART_PROPS = {
  impressions: {
    label: 'Impressions by day',
    formatValue: formatCount,
    formatTick: formatCompactNumber,
  },
  spendKobo: { label: 'Spend by day', formatValue: formatNaira, formatTick: formatCompactNaira },
};

interface CampaignChartProps {
  startDate: string;
  days: CampaignDay[];
}

/** A day that was not charged gets an empty bar. */
function createBars({ startDate, days }: CampaignChartProps, metric: Metric): ChartBar[] {
  const lastDate = days.at(-1)?.date ?? startDate;
  const barCount = Math.max(daysBetween(startDate, lastDate) + 1, MIN_BAR_COUNT);
  return datesBetween(startDate, shiftDate(startDate, barCount)).map((date) => ({
    axisLabel: formatDate(date, 'D'),
    label: formatDate(date, 'dddd, D MMMM'),
    value: days.find((day) => day.date === date)?.[metric] ?? 0,
  }));
}

export function CampaignChart(props: CampaignChartProps): ReactNode {
  const [metric, setMetric] = useState<Metric>('impressions');
  return (
    <Card title="By day">
      <Segments
        label="Figure"
        track="grey"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      <BarChart {...CHART_PROPS[metric]} bars={createBars(props, metric)} />
    </Card>
  );
}
