import type { Delivery } from '@rumfa/contract/deliveries/schemas';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import type { RequestError } from '@/lib/backend/request-errors';
import { useDeliveryCancel } from '@/lib/endpoints/deliveries';
import { showRequestError } from '@/lib/store/define-mutation';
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
  const [partnerRefusal, setPartnerRefusal] = useState<string | null>(null);
  const consequence = partnerName
    ? `${partnerName} may refuse or charge you if the rider has set off.`
    : `The link you sent to ${riderName} will stop working.`;

  const wording = partnerRefusal
    ? {
        title: 'Cancel anyway?',
        message: `${partnerRefusal}\n\nYou can cancel anyway and send another rider. ${partnerName} may still deliver and charge you, so call the rider first.`,
        confirmLabel: 'Cancel anyway',
      }
    : {
        title: 'Cancel this rider?',
        message: `${consequence} The order stays open.`,
        confirmLabel: 'Yes, cancel rider',
      };

  function handleError(error: RequestError): void {
    if (error.code === 'cancellation_refused') return setPartnerRefusal(error.message);
    showRequestError(error);
    onClose();
  }

  async function cancelRider(): Promise<void> {
    const query = { force: String(partnerRefusal !== null) };
    const cancelledDelivery = await deliveryCancel.mutate(
      { branchId, orderId, deliveryId, query },
      handleError,
    );
    if (!cancelledDelivery) return;
    showToast('good', 'Rider cancelled. You can request another.');
    onClose();
  }

  return (
    <ConfirmSheet
      icon="bicycle-outline"
      {...wording}
      cancelLabel="Keep rider"
      isDestructive
      isLoading={deliveryCancel.isPending}
      onConfirm={cancelRider}
      onClose={onClose}
    />
  );
}
