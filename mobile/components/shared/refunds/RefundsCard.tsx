import { randomUUID } from 'expo-crypto';
import { Fragment, type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { RetryNotice } from '@/components/shared/RetryNotice';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { useDisclosure } from '@/hooks/use-disclosure';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { NO_RESPONSE_STATUS } from '@/lib/backend/request-errors';
import { usePaymentRefunds } from '@/lib/endpoints/refunds';

import { RefundItem } from './RefundItem';
import { RefundSheet } from './RefundSheet';

/** A payment's refunds. It renders nothing while there are none and the user cannot make one. */
export function RefundsCard({ paymentRef }: { paymentRef: string }): ReactNode {
  const { branchId } = useWorkplace();
  const hasRefundPermission = usePermission('refund');
  const { data, error, refetch } = usePaymentRefunds({ branchId, paymentRef });
  const refundSheet = useDisclosure();
  // The id outlives the sheet, so that reopening it before a response cannot refund twice.
  const [requestId, setRequestId] = useState(randomUUID);

  if (!data) {
    // The offline banner already explains a request that got no response.
    if (!error || error.status === NO_RESPONSE_STATUS) return null;
    return <RetryNotice message="Refunds did not load." onRetry={refetch} />;
  }

  const canRefund = hasRefundPermission && data.refundableKobo > 0;
  if (data.refunds.length === 0 && !canRefund) return null;
  return (
    <>
      <Card title="Refunds">
        {data.refunds.map((refund, index) => (
          <Fragment key={refund.id}>
            {index > 0 && <Divider />}
            <RefundItem refund={refund} />
          </Fragment>
        ))}
        {canRefund && (
          <MutationButton
            label="Refund the customer"
            icon="arrow-undo-outline"
            shape="compact"
            fill="grey"
            onPress={refundSheet.open}
          />
        )}
      </Card>
      {canRefund && refundSheet.isOpen && (
        <RefundSheet
          requestId={requestId}
          paymentRef={paymentRef}
          refundableKobo={data.refundableKobo}
          onRefunded={() => setRequestId(randomUUID())}
          onClose={refundSheet.close}
        />
      )}
    </>
  );
}
