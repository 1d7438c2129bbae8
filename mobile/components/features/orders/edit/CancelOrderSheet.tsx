import { formatNaira } from '@rumfa/contract/core/money';
import type { Order } from '@rumfa/contract/orders/schemas';
import { type ReactNode, useState } from 'react';

import { ReasonSheet } from '@/components/shared/ReasonSheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useOrderCancel } from '@/lib/endpoints/orders';

const SUGGESTED_REASONS = ['The customer asked', 'An item ran out', 'No rider is available'];

export function CancelOrderSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const orderCancel = useOrderCancel();
  const [restock, setRestock] = useState(false);

  async function cancelOrder(reason: string): Promise<void> {
    if (
      await orderCancel.mutate({
        branchId: order.branchId,
        orderId: order.id,
        body: { reason, restock },
      })
    )
      onClose();
  }

  return (
    <ReasonSheet
      title={`Cancel order #${order.number}`}
      message={`${order.customerName} gets ${formatNaira(order.totalKobo)} back and sees your reason.`}
      suggestions={SUGGESTED_REASONS}
      confirmLabel="Cancel and refund"
      isLoading={orderCancel.isPending}
      onConfirm={cancelOrder}
      onClose={onClose}
    >
      <ToggleRow
        label="Put the items back in stock"
        caption="Only if they can still be sold."
        value={restock}
        onChange={setRestock}
      />
    </ReasonSheet>
  );
}
