import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { getPeriodRange, type Period } from '@rumfa/contract/reports/periods';
import { type ReactNode, useState } from 'react';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { ContextPill } from '@/components/ui/ContextPill';
import { IconButton } from '@/components/ui/IconButton';
import { type Option, OptionSheet } from '@/components/ui/OptionSheet';
import { PageScroll } from '@/components/ui/PageScroll';
import { Segments } from '@/components/ui/Segments';
import { useBranchOptions } from '@/hooks/use-branch-options';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useDocuments } from '@/hooks/use-documents';
import { useServerTime } from '@/hooks/use-server-time';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { useBranchRevenue, useBusinessRevenue } from '@/lib/endpoints/reports';

import { NetRevenueCard } from './NetRevenueCard';
import { createRevenuePdf } from './revenue-document';
import { RevenueBreakdown } from './RevenueBreakdown';

const PERIOD_OPTIONS: Option<Period>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

const ALL_BRANCHES = { value: null, label: 'All branches' };

export function RevenuePage({ initialPeriod }: { initialPeriod: Period }): ReactNode {
  const { businessId, branchId: currentBranchId, businessName } = useWorkplace();
  const canSeeAllBranches = usePermission('wallet');
  const today = lagosDate(useServerTime());
  const documents = useDocuments();
  const branchSheet = useDisclosure();
  const [branchId, setBranchId] = useState<string | null>(currentBranchId);
  const [period, setPeriod] = useState(initialPeriod);
  const [periodOffset, setPeriodOffset] = useState(0);

  const range = getPeriodRange(period, shiftDate(today, periodOffset, period));
  const query = { period, date: range.from };
  const branchQuery = useBranchRevenue(branchId ? { branchId, query } : null);
  const businessQuery = useBusinessRevenue(branchId ? null : { businessId, query });
  const reportQuery = branchId ? branchQuery : businessQuery;
  const report = reportQuery.data;

  const branchOptions = useBranchOptions();
  const branchName = (branchOptions.find(({ value }) => value === branchId) ?? ALL_BRANCHES).label;

  function selectPeriod(selectedPeriod: Period): void {
    setPeriod(selectedPeriod);
    setPeriodOffset(0);
  }

  function shareReport(): void {
    if (report)
      void documents.shareFile(createRevenuePdf(report, `${businessName} · ${branchName}`));
  }

  return (
    <StackPage
      title="Revenue"
      action={
        <IconButton
          icon="share-outline"
          label="Share this report"
          disabled={!report || documents.isBusy}
          onPress={shareReport}
        />
      }
    >
      <PageScroll onRefresh={reportQuery.refetch}>
        {canSeeAllBranches && (
          <ContextPill
            icon="location-outline"
            label="Showing"
            value={branchName}
            onPress={branchSheet.open}
          />
        )}
        <Segments label="Period" options={PERIOD_OPTIONS} value={period} onChange={selectPeriod} />
        <NetRevenueCard
          period={period}
          range={range}
          today={today}
          report={report}
          onStep={(periodCount) => setPeriodOffset(periodOffset + periodCount)}
        />
        {report ? <RevenueBreakdown report={report} /> : <QueryFallback query={reportQuery} />}
      </PageScroll>
      {branchSheet.isOpen && (
        <OptionSheet<string | null>
          title="Show revenue for"
          options={[ALL_BRANCHES, ...branchOptions]}
          value={branchId}
          onSelect={setBranchId}
          onClose={branchSheet.close}
        />
      )}
    </StackPage>
  );
}
