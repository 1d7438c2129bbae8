import type { BranchSummary } from '@rumfa/contract/branches/schemas';
import { tradingState } from '@rumfa/contract/opening/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { Thumbnail } from '@/components/shared/media/Thumbnail';
import { TRADING_STATE_STYLES } from '@/components/shared/opening/trading-state-styles';
import { StackPage } from '@/components/shared/StackPage';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { PageScroll } from '@/components/ui/PageScroll';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchList } from '@/lib/endpoints/branches';

function TradingBadge({ branch }: { branch: BranchSummary }): ReactNode {
  const { title, tone } = TRADING_STATE_STYLES[tradingState(branch, useServerTime())];
  return <Badge label={title} tone={tone} />;
}

function renderBranchRow(branch: BranchSummary): ReactNode {
  return (
    <Row
      key={branch.id}
      title={branch.name}
      caption={`${branch.address}, ${branch.area}`}
      leading={<Thumbnail uri={branch.photos[0]} size={64} placeholderIcon="storefront-outline" />}
      trailing={branch.archived ? null : <TradingBadge branch={branch} />}
      onPress={() => router.push(`/branches/${branch.id}`)}
    />
  );
}

export function BranchesPage(): ReactNode {
  const { businessId } = useWorkplace();
  const branchesQuery = useBranchList({ businessId });

  if (!branchesQuery.data) {
    return <FallbackPage title="Branches" query={branchesQuery} />;
  }
  const activeBranches = branchesQuery.data.branches.filter(({ archived }) => !archived);
  const archivedBranches = branchesQuery.data.branches.filter(({ archived }) => archived);
  return (
    <StackPage
      title="Branches"
      action={
        <IconButton
          icon="add"
          label="Add a branch"
          fill="brand"
          onPress={() => router.push('/branches/new')}
        />
      }
    >
      <PageScroll onRefresh={branchesQuery.refetch}>
        {activeBranches.map(renderBranchRow)}
        {archivedBranches.length > 0 && (
          <Section title="Archived">{archivedBranches.map(renderBranchRow)}</Section>
        )}
      </PageScroll>
    </StackPage>
  );
}
