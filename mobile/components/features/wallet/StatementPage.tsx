import { formatDate, lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { describePeriod } from '@rumfa/contract/wallet/labels';
import type { StatementPeriod, StatementSummary } from '@rumfa/contract/wallet/schemas';
import { type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { PageScroll } from '@/components/ui/PageScroll';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useStatementSummary } from '@/lib/endpoints/wallet';

import { DateRangeFields } from './DateRangeFields';
import { StatementExportSheet } from './StatementExportSheet';

const PRESET_OPTIONS = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'custom', label: 'Other dates' },
] as const;
type Preset = (typeof PRESET_OPTIONS)[number]['value'];

const SUMMARY_LINES: { key: keyof StatementSummary; label: string }[] = [
  { key: 'openingKobo', label: 'Opening balance' },
  { key: 'salesKobo', label: 'Sales' },
  { key: 'feesKobo', label: 'Fees and riders' },
  { key: 'refundsKobo', label: 'Refunds' },
  { key: 'adsKobo', label: 'Ads' },
  { key: 'payoutsKobo', label: 'Payouts' },
];

function getMonthToDate(lastDate: string): StatementPeriod {
  return { firstDate: formatDate(lastDate, 'YYYY-MM-01'), lastDate };
}

export function StatementPage(): ReactNode {
  const { businessId } = useWorkplace();
  const thisMonth = getMonthToDate(lagosDate(useServerTime()));
  const lastMonth = getMonthToDate(shiftDate(thisMonth.firstDate, -1));
  const [preset, setPreset] = useState<Preset>('thisMonth');
  const [customPeriod, setCustomPeriod] = useState(thisMonth);
  const exportSheet = useDisclosure();
  const period = { thisMonth, lastMonth, custom: customPeriod }[preset];
  const summaryQuery = useStatementSummary({ businessId, query: period });
  const summary = summaryQuery.data;

  return (
    <StackPage
      title="Statements"
      footer={<MutationButton label="Get statement" shape="block" onPress={exportSheet.open} />}
    >
      <PageScroll onRefresh={summaryQuery.refetch}>
        <Segments label="Period" options={PRESET_OPTIONS} value={preset} onChange={setPreset} />
        {preset === 'custom' && (
          <Card>
            <DateRangeFields
              value={customPeriod}
              onChange={(changes) => setCustomPeriod({ ...customPeriod, ...changes })}
            />
          </Card>
        )}
        {summary ? (
          <>
            <FeatureCard
              label="Closing balance"
              amount={formatNaira(summary.closingKobo)}
              caption={describePeriod(period)}
            />
            <Card>
              <Totals
                lines={SUMMARY_LINES.map(({ key, label }) => ({
                  label,
                  value: formatNaira(summary[key]),
                }))}
                total={{ label: 'Closing', value: formatNaira(summary.closingKobo) }}
              />
            </Card>
            <Text variant="caption" className="px-1">
              A sale counts on the day that it was paid, so these balances include pending money.
            </Text>
          </>
        ) : (
          <QueryFallback query={summaryQuery} />
        )}
      </PageScroll>
      {exportSheet.isOpen && <StatementExportSheet period={period} onClose={exportSheet.close} />}
    </StackPage>
  );
}
