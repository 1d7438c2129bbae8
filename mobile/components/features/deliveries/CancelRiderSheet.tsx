import type { Delivery } from '@rumfa/contract/deliveries/schemas';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useDeliveryCancel } from '@/lib/endpoints/deliveries';
import { showToast } from '@/lib/toast';

export function CancelRiderSheet({
  delivery,
  onClose,
}: {
  delivery: Delivery;
  onClose(): void;
}): ReactNode {
  const { id: deliveryId, branchId, orderId, partnerName, riderName } = delivery;
  const deliveryCancel = useDeliveryCancel();
  const consequence = partnerName
    ? `${partnerName} may refuse or charge you if the rider has set off.`
    : `The link you sent to ${riderName} will stop working.`;

  async function cancelRider(): Promise<void> {
    const cancelledDelivery = await deliveryCancel.mutate({ branchId, orderId, deliveryId });
    if (cancelledDelivery) showToast('good', 'Rider cancelled. You can request another.');
    onClose();
  }

  return (
    <ConfirmSheet
      icon="bicycle-outline"
      title="Cancel this rider?"
      message={`${consequence} The order stays open.`}
      confirmLabel="Yes, cancel rider"
      cancelLabel="Keep rider"
      isDestructive
      isLoading={deliveryCancel.isPending}
      onConfirm={cancelRider}
      onClose={onClose}
    />
  );
}
