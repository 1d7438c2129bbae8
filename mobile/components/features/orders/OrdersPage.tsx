import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { type OrderTab, orderTabSchema } from '@rumfa/contract/orders/status';
import { type ReactNode, useState } from 'react';

import { AcceptOrderSheet } from '@/components/shared/orders/AcceptOrderSheet';
import { PagedList } from '@/components/shared/PagedList';
import { ChipTabs } from '@/components/ui/ChipTabs';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { TabPage } from '@/components/ui/TabPage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useDashboard } from '@/lib/endpoints/home';
import { useOrderList } from '@/lib/endpoints/orders';

import { OrderActions } from './OrderActions';
import { OrderCard } from './OrderCard';
import { RejectOrderSheet } from './RejectOrderSheet';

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

export function OrdersPage(): ReactNode {
  const { branchId, branchName } = useWorkplace();
  const [tab, setTab] = useState<OrderTab>('new');
  const [orderToAccept, setOrderToAccept] = useState<OrderSummary | null>(null);
  const [orderToReject, setOrderToReject] = useState<OrderSummary | null>(null);
  const orderCounts = useDashboard({ branchId }).data?.orderCounts;
  const ordersQuery = useOrderList({ branchId, query: { tab } });
  const tabOptions = orderTabSchema.options.map((value) => ({
    value,
    label: TABS[value].label,
    count: value === 'done' ? undefined : orderCounts?.[value],
  }));

  return (
    <TabPage overline={branchName} title="Orders">
      <ChipTabs label="Order stage" options={tabOptions} value={tab} onChange={setTab} />
      <PagedList
        key={tab}
        query={ordersQuery}
        emptyState={TABS[tab].emptyState}
        renderItem={(order) => (
          <OrderCard order={order}>
            <OrderActions
              key={order.id}
              order={order}
              shape="compact"
              onAccept={() => setOrderToAccept(order)}
              onReject={() => setOrderToReject(order)}
            />
          </OrderCard>
        )}
      />
      {orderToAccept && (
        <AcceptOrderSheet order={orderToAccept} onClose={() => setOrderToAccept(null)} />
      )}
      {orderToReject && (
        <RejectOrderSheet order={orderToReject} onClose={() => setOrderToReject(null)} />
      )}
    </TabPage>
  );
}
