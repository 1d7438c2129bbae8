import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OpeningCard } from '@/components/shared/opening/OpeningCard';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { PageScroll } from '@/components/ui/PageScroll';
import { TabPage } from '@/components/ui/TabPage';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail } from '@/lib/endpoints/businesses';
import { useDashboard } from '@/lib/endpoints/home';

import { AttentionList } from './AttentionList';
import { BranchSwitcher } from './BranchSwitcher';
import { CountTile } from './CountTile';

export function HomePage(): ReactNode {
  const { branchId, businessName } = useWorkplace();
  const now = useServerTime();
  const branchQuery = useBranchDetail({ branchId });
  const dashboardQuery = useDashboard({ branchId });
  const branch = branchQuery.data;
  const dashboard = dashboardQuery.data;

  return (
    <TabPage overline={formatLagos(now, 'dddd, D MMMM')} title={businessName}>
      <View className="-mt-2 px-5 pb-2">
        <BranchSwitcher />
      </View>
      {branch && dashboard ? (
        <PageScroll
          onRefresh={() => Promise.all([branchQuery.refetch(), dashboardQuery.refetch()])}
        >
          <OpeningCard
            branch={branch}
            activeOrderCount={Object.values(dashboard.orderCounts).reduce(
              (sum, count) => sum + count,
              0,
            )}
          />
          {dashboard.today && (
            <FeatureCard
              label="Today's revenue"
              amount={formatNaira(dashboard.today.takingsKobo)}
              caption={`${countOf(dashboard.today.sales, 'sale')} · ${formatNaira(dashboard.today.netKobo)} net`}
            />
          )}
          <View className="flex-row gap-3">
            <CountTile
              icon="receipt-outline"
              label="Pending orders"
              count={dashboard.orderCounts.new}
              onPress={() => router.navigate('/orders')}
            />
          </View>
          <AttentionList dashboard={dashboard} />
        </PageScroll>
      ) : (
        <QueryFallback query={branch ? dashboardQuery : branchQuery} />
      )}
    </TabPage>
  );
}
