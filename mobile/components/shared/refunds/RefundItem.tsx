import { describeMoment } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import type { RefundStatus } from '@rumfa/contract/payments/schemas';
import type { Refund } from '@rumfa/contract/refunds/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CopyReferenceButton } from '@/components/shared/CopyReferenceButton';
import { MutationButton } from '@/components/shared/MutationButton';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useEmailSupport } from '@/hooks/use-email-support';
import { useServerTime } from '@/hooks/use-server-time';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { useRefundRetry } from '@/lib/endpoints/refunds';
import { showToast } from '@/lib/toast';

const STUCK_ADVICE: Partial<Record<RefundStatus, string>> = {
  requested:
    'Paystack has not accepted this refund yet. We try again every hour, so do not pay the customer yourself.',
  processing: 'This is taking longer than usual. Rumfa support can trace it with Paystack.',
  failed: 'The money did not reach the customer. Send it again; your wallet is not charged twice.',
  needs_attention:
    "Paystack needs the customer's bank and account number. Send them to Rumfa support.",
};

function getRefundBadge({ kind, status, stuck }: Refund): BadgeProps {
  if (kind === 'dispute') return { label: 'Lost dispute', tone: 'neutral' };
  if (status === 'processed') return { label: 'Refunded', tone: 'good' };
  if (status === 'failed') return { label: 'Failed', tone: 'bad' };
  if (status === 'needs_attention') return { label: 'Needs attention', tone: 'bad' };
  return stuck ? { label: 'Delayed', tone: 'bad' } : { label: 'On its way', tone: 'caution' };
}

function RetryRefundButton({ reference }: { reference: string }): ReactNode {
  const { branchId } = useWorkplace();
  const refundRetry = useRefundRetry();

  async function retryRefund(): Promise<void> {
    if (await refundRetry.mutate({ branchId, reference }))
      showToast('good', 'The refund is on its way again.');
  }

  return (
    <MutationButton
      label="Send again"
      shape="compact"
      isLoading={refundRetry.isPending}
      onPress={retryRefund}
    />
  );
}

function SupportButtons({ reference }: { reference: string }): ReactNode {
  const emailSupport = useEmailSupport();
  return (
    <>
      <Button
        label="E-mail Rumfa support"
        icon="mail-outline"
        shape="compact"
        onPress={() => emailSupport(`Refund ${reference}`)}
      />
      <CopyReferenceButton reference={reference} />
    </>
  );
}

/** A refund's amount and status. For a stuck refund, a manager also sees what to do. */
export function RefundItem({ refund }: { refund: Refund }): ReactNode {
  const now = useServerTime();
  const hasRefundPermission = usePermission('refund');
  const advice = refund.stuck && hasRefundPermission ? STUCK_ADVICE[refund.status] : undefined;
  const Actions = refund.status === 'failed' ? RetryRefundButton : SupportButtons;

  return (
    <View className="gap-3">
      <View accessible className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading">{formatNaira(refund.amountKobo)}</Text>
          <Badge {...getRefundBadge(refund)} />
        </View>
        <Text>{refund.reason}</Text>
        <Text variant="caption">
          {[describeMoment(refund.createdAt, now), refund.requestedByName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {advice !== undefined && (
        <>
          <Notice message={advice} />
          <Actions key={refund.id} reference={refund.id} />
        </>
      )}
    </View>
  );
}
