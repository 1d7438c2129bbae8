import { formatNaira } from '@rumfa/contract/core/money';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';

import { ReasonSheet } from '@/components/shared/ReasonSheet';
import { useOrderReject } from '@/lib/endpoints/orders';
import { showToast } from '@/lib/toast';

const SUGGESTED_REASONS = [
  'An item is sold out',
  'We are too busy',
  'We are closing soon',
  'Too far to deliver',
];

export function RejectOrderSheet({
  order,
  onClose,
}: {
  order: OrderSummary;
  onClose(): void;
}): ReactNode {
  const orderReject = useOrderReject();

  async function rejectOrder(reason: string): Promise<void> {
    const rejectedOrder = await orderReject.mutate({
      branchId: order.branchId,
      orderId: order.id,
      body: { reason },
    });
    if (!rejectedOrder) return;
    showToast('good', `Order #${order.number} is rejected.`);
    onClose();
  }

  return (
    <ReasonSheet
      title={`Reject order #${order.number}`}
      message={`${order.customerName} gets ${formatNaira(order.totalKobo)} back and sees your reason.`}
      suggestions={SUGGESTED_REASONS}
      confirmLabel="Reject order"
      isLoading={orderReject.isPending}
      onConfirm={rejectOrder}
      onClose={onClose}
    />
  );
}
