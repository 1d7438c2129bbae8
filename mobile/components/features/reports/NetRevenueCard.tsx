import { formatNaira } from '@rumfa/contract/core/money';
import type { DateRange, Period } from '@rumfa/contract/reports/periods';
import type { RevenueReport } from '@rumfa/contract/reports/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

import { describeChange, describeDateRange } from './revenue-labels';

interface NetRevenueCardProps {
  period: Period;
  range: DateRange;
  today: string;
  /** Undefined while loading. The card stays mounted, so that its arrows can be tapped repeatedly. */
  report: RevenueReport | undefined;
  onStep(periodCount: -1 | 1): void;
}

export function NetRevenueCard({
  period,
  range,
  today,
  report,
  onStep,
}: NetRevenueCardProps): ReactNode {
  return (
    <View className="min-h-[128px] rounded-24 bg-night px-3 pb-4 pt-3">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label={`Previous ${period}`}
          fill="onDark"
          onPress={() => onStep(-1)}
        />
        <Text variant="caption" color="night-quiet" className="flex-1 text-center">
          Net · {describeDateRange(range, today)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={`Next ${period}`}
          fill="onDark"
          disabled={range.to > today}
          onPress={() => onStep(1)}
        />
      </View>
      <Text
        variant="amount"
        color="paper"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {report ? formatNaira(report.totals.netKobo) : '–'}
      </Text>
      {report && (
        <Text variant="caption" color="night-quiet" className="text-center">
          <Text variant="chip" color="brand">
            {describeChange(report.totals.netKobo, report.previous.totals.netKobo)}
          </Text>
          {` vs ${describeDateRange(report.previous, today)}`}
        </Text>
      )}
    </View>
  );
}
