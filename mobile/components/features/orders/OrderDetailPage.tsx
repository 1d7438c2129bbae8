import type { Order } from '@rumfa/contract/orders/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RiderCard } from '@/components/shared/deliveries/RiderCard';
import { FallbackPage } from '@/components/shared/FallbackPage';
import { RefundsCard } from '@/components/shared/refunds/RefundsCard';
import { StackPage } from '@/components/shared/StackPage';
import { TimelineCard } from '@/components/shared/TimelineCard';
import { Badge } from '@/components/ui/Badge';
import { PageScroll } from '@/components/ui/PageScroll';
import { Row } from '@/components/ui/Row';
import { useWorkplace } from '@/hooks/use-workplace';
import { useOrderDetail } from '@/lib/endpoints/orders';

import { OrderEditButtons } from './edit/OrderEditButtons';
import { FULFILMENT_LABELS, getOrderBadge } from './order-labels';
import {
  type ActionSheetName,
  hasOrderActions,
  OrderActions,
  OrderActionSheet,
} from './OrderActions';
import { OrderCustomerCard } from './OrderCustomerCard';
import { OrderItemsCard } from './OrderItemsCard';
import { OrderStatusIcon } from './OrderStatusIcon';
import { PrintTicketButton } from './PrintTicketButton';
import { ReadyTime } from './ReadyTime';

function describeStatus({ status, paid, rejectReason }: Order): string | undefined {
  if (status === 'new') return paid ? 'Refunded if not accepted in time' : 'Do not prepare it yet';
  return rejectReason ?? undefined;
}

export function OrderDetailPage({ orderId }: { orderId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const orderQuery = useOrderDetail({ branchId, orderId });
  const [openSheetName, setOpenSheetName] = useState<ActionSheetName | null>(null);
  const order = orderQuery.data;

  if (!order) {
    return <FallbackPage title="Order" query={orderQuery} />;
  }
  return (
    <StackPage
      title={`Order #${order.number}`}
      action={order.paid && <PrintTicketButton order={order} />}
      footer={
        hasOrderActions(order) && (
          <OrderActions order={order} shape="block" onOpenSheet={setOpenSheetName} />
        )
      }
    >
      <PageScroll onRefresh={orderQuery.refetch}>
        <Row
          leading={<OrderStatusIcon order={order} />}
          title={FULFILMENT_LABELS[order.fulfilment]}
          caption={describeStatus(order)}
        >
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
            <Badge {...getOrderBadge(order)} />
            <ReadyTime order={order} />
          </View>
        </Row>
        <RiderCard order={order} />
        <OrderItemsCard order={order} />
        <OrderCustomerCard order={order} />
        <OrderEditButtons order={order} />
        {order.paid && <RefundsCard paymentRef={order.paymentRef} />}
        <TimelineCard entries={order.timeline} />
      </PageScroll>
      {openSheetName && (
        <OrderActionSheet
          name={openSheetName}
          order={order}
          onClose={() => setOpenSheetName(null)}
        />
      )}
    </StackPage>
  );
}
