import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { tradingState } from '@rumfa/contract/opening/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookingsToday } from '@/components/shared/bookings/BookingsToday';
import { PauseNotice } from '@/components/shared/opening/PauseNotice';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { PendingInvitations } from '@/components/shared/staff/PendingInvitations';
import { IconButton } from '@/components/ui/IconButton';
import { PageScroll } from '@/components/ui/PageScroll';
import { TabPage } from '@/components/ui/TabPage';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBookingSummary } from '@/lib/endpoints/bookings';
import { useBranchDetail } from '@/lib/endpoints/businesses';
import { useChatSummary } from '@/lib/endpoints/chat';
import { useDashboard } from '@/lib/endpoints/home';
import { useNotificationSummary } from '@/lib/endpoints/notifications';
import { refetchAllQueries } from '@/lib/store/api';
import { useAppDispatch } from '@/lib/store/store-hooks';

import { AttentionList } from './AttentionList';
import { BranchSwitcher } from './BranchSwitcher';
import { CountTile } from './CountTile';
import { NextSteps } from './NextSteps';
import { OpeningCard } from './OpeningCard';
import { RevenueCard } from './RevenueCard';

export function HomePage(): ReactNode {
  const dispatch = useAppDispatch();
  const { branchId, businessName, category } = useWorkplace();
  const now = useServerTime();
  const branchQuery = useBranchDetail({ branchId });
  const dashboardQuery = useDashboard({ branchId });
  const bookingSummary = useBookingSummary({ branchId }).data;
  const chatSummary = useChatSummary({ branchId }).data;
  const notificationSummary = useNotificationSummary({}).data;
  const branch = branchQuery.data;
  const dashboard = dashboardQuery.data;
  const hasServices = bookingSummary?.hasServices === true;
  const hasCatalogue = dashboard?.hasProducts === true || hasServices;
  const nextSteps = branch && bookingSummary && (
    <NextSteps branch={branch} hasCatalogue={hasCatalogue} />
  );

  return (
    <TabPage
      overline={formatLagos(now, 'dddd, D MMMM')}
      title={businessName}
      actions={
        <IconButton
          icon="notifications-outline"
          label="Notifications"
          count={notificationSummary?.unreadCount}
          onPress={() => router.push('/notifications')}
        />
      }
    >
      <View className="-mt-2 px-5 pb-2">
        <BranchSwitcher />
      </View>
      {branch && dashboard ? (
        <PageScroll onRefresh={() => dispatch(refetchAllQueries())}>
          <PendingInvitations />
          <OpeningCard
            branch={branch}
            hasServices={hasServices}
            activeOrderCount={Object.values(dashboard.orderCounts).reduce(
              (sum, count) => sum + count,
              0,
            )}
          />
          {tradingState(branch, now) === 'paused' && <PauseNotice branch={branch} />}
          {!hasCatalogue && nextSteps}
          {category !== 'restaurant' && hasServices && <BookingsToday />}
          {dashboard.today && <RevenueCard {...dashboard.today} />}
          <View className="flex-row gap-3">
            <CountTile
              icon="receipt-outline"
              label="Pending orders"
              count={dashboard.orderCounts.new}
              onPress={() => router.navigate('/orders?tab=new')}
            />
            <CountTile
              icon="calendar-outline"
              label="Bookings today"
              count={bookingSummary?.todayCount}
              onPress={() => router.navigate('/bookings')}
            />
            <CountTile
              icon="chatbubbles-outline"
              label="Unread messages"
              count={chatSummary?.unreadCount}
              onPress={() => router.navigate('/inbox')}
            />
          </View>
          <AttentionList
            dashboard={dashboard}
            pendingBookingCount={bookingSummary?.pendingCount ?? 0}
          />
          {category === 'restaurant' && hasServices && <BookingsToday />}
          {hasCatalogue && nextSteps}
        </PageScroll>
      ) : (
        <QueryFallback query={branch ? dashboardQuery : branchQuery} />
      )}
    </TabPage>
  );
}
