import { lagosTime } from '@rumfa/contract/core/lagos-time';
import type { Order } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';

import { AcceptOrderSheet } from '@/components/shared/orders/AcceptOrderSheet';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { TimelineCard } from '@/components/shared/TimelineCard';
import { Badge } from '@/components/ui/Badge';
import { PageScroll } from '@/components/ui/PageScroll';
import { Row } from '@/components/ui/Row';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useWorkplace } from '@/hooks/use-workplace';
import { useOrderDetail } from '@/lib/endpoints/orders';

import { FULFILMENT_LABELS, getOrderBadge } from './order-labels';
import { hasOrderActions, OrderActions } from './OrderActions';
import { OrderCustomerCard } from './OrderCustomerCard';
import { OrderItemsCard } from './OrderItemsCard';
import { OrderStatusIcon } from './OrderStatusIcon';
import { RejectOrderSheet } from './RejectOrderSheet';

function describeStatus({ status, paid, readyBy, rejectReason }: Order): string | undefined {
  if (status === 'new') return paid ? 'Refunded if not accepted in time' : 'Do not prepare it yet';
  if (status === 'preparing' && readyBy) return `Ready by ${lagosTime(readyBy)}`;
  return rejectReason ?? undefined;
}

export function OrderDetailPage({ orderId }: { orderId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const orderQuery = useOrderDetail({ branchId, orderId });
  const acceptSheet = useDisclosure();
  const rejectSheet = useDisclosure();
  const order = orderQuery.data;

  if (!order) {
    return (
      <StackPage title="Order">
        <QueryFallback query={orderQuery} />
      </StackPage>
    );
  }
  return (
    <StackPage
      title={`Order #${order.number}`}
      footer={
        hasOrderActions(order) && (
          <OrderActions
            order={order}
            shape="block"
            onAccept={acceptSheet.open}
            onReject={rejectSheet.open}
          />
        )
      }
    >
      <PageScroll onRefresh={orderQuery.refetch}>
        <Row
          leading={<OrderStatusIcon order={order} />}
          title={FULFILMENT_LABELS[order.fulfilment]}
          caption={describeStatus(order)}
          trailing={<Badge {...getOrderBadge(order)} />}
        />
        <OrderItemsCard order={order} />
        <OrderCustomerCard order={order} />
        <TimelineCard entries={order.timeline} />
      </PageScroll>
      {acceptSheet.isOpen && <AcceptOrderSheet order={order} onClose={acceptSheet.close} />}
      {rejectSheet.isOpen && <RejectOrderSheet order={order} onClose={rejectSheet.close} />}
    </StackPage>
  );
}
