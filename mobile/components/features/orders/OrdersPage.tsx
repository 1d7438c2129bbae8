import { tradingState } from '@rumfa/contract/opening/rules';
import { type OrderTab, orderTabSchema } from '@rumfa/contract/orders/status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PauseNotice } from '@/components/shared/opening/PauseNotice';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { IconButton } from '@/components/ui/IconButton';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { TabPage } from '@/components/ui/TabPage';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useServerTime } from '@/hooks/use-server-time';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail } from '@/lib/endpoints/businesses';
import { useDashboard } from '@/lib/endpoints/home';
import { useOrderList } from '@/lib/endpoints/orders';

import { OrderList } from './OrderList';
import { PauseOrdersSheet } from './PauseOrdersSheet';

const TABS: Record<OrderTab, { label: string; emptyState: StatusMessageProps }> = {
  new: {
    label: 'New',
    emptyState: {
      icon: 'receipt-outline',
      title: 'No new orders',
      message: 'Orders arrive here while the branch is open.',
    },
  },
  preparing: {
    label: 'Preparing',
    emptyState: {
      icon: 'flame-outline',
      title: 'Nothing in preparation',
      message: 'Accept a new order and it moves here.',
    },
  },
  ready: {
    label: 'Ready',
    emptyState: {
      icon: 'bag-check-outline',
      title: 'Nothing is ready yet',
      message: 'Mark an order as ready and it waits here.',
    },
  },
  out_for_delivery: {
    label: 'Out for delivery',
    emptyState: {
      icon: 'bicycle-outline',
      title: 'Nothing on the road',
      message: 'Orders that a rider has picked up show here.',
    },
  },
  done: {
    label: 'Done',
    emptyState: {
      icon: 'checkmark-done-outline',
      title: 'No past orders',
      message: 'Completed, rejected and cancelled orders are kept here.',
    },
  },
};

export function OrdersPage({ tab }: { tab: OrderTab }): ReactNode {
  const { branchId, branchName } = useWorkplace();
  const now = useServerTime();
  const canPause = usePermission('opening');
  const pauseSheet = useDisclosure();
  const branch = useBranchDetail({ branchId }).data;
  const orderCounts = useDashboard({ branchId }).data?.orderCounts;
  const ordersQuery = useOrderList({ branchId, query: { tab } });
  const branchState = branch && tradingState(branch, now);
  const tabOptions = orderTabSchema.options.map((value) => ({
    value,
    label: TABS[value].label,
    count: value === 'done' ? undefined : orderCounts?.[value],
  }));

  const actions = (
    <>
      {canPause && branchState === 'open' && (
        <IconButton icon="pause-outline" label="Pause new orders" onPress={pauseSheet.open} />
      )}
      <IconButton
        icon="search-outline"
        label="Search orders"
        onPress={() => router.push('/orders/search')}
      />
    </>
  );
  return (
    <TabPage overline={branchName} title="Orders" actions={actions}>
      <ChipTabs
        label="Order stage"
        options={tabOptions}
        value={tab}
        onChange={(newTab) => router.setParams({ tab: newTab })}
      />
      <OrderList
        key={tab}
        query={ordersQuery}
        emptyState={TABS[tab].emptyState}
        header={branch && branchState === 'paused' && <PauseNotice branch={branch} />}
      />
      {pauseSheet.isOpen && <PauseOrdersSheet branchId={branchId} onClose={pauseSheet.close} />}
    </TabPage>
  );
}
