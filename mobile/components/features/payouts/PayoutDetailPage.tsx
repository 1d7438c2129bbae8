import { formatNaira } from '@rumfa/contract/core/money';
import type { TimelineEntry } from '@rumfa/contract/orders/schemas';
import type { Payout } from '@rumfa/contract/payouts/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CopyReferenceButton } from '@/components/shared/CopyReferenceButton';
import { FallbackPage } from '@/components/shared/FallbackPage';
import { StackPage } from '@/components/shared/StackPage';
import { TimelineCard } from '@/components/shared/TimelineCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { PageScroll } from '@/components/ui/PageScroll';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';
import { useWorkplace } from '@/hooks/use-workplace';
import { usePayoutDetail } from '@/lib/endpoints/payouts';

import { getBankAccountLines, PAYOUT_STATUS_STYLES } from './payout-labels';

function describeStatus({ status, failureReason }: Payout): string {
  if (status === 'failed') return `${failureReason} The full amount is back in your wallet.`;
  if (status === 'paid') return 'Your bank has received this money.';
  return 'On its way to your bank. We will alert you when it arrives.';
}

function getTimelineEntries({ createdAt, paidAt, failedAt }: Payout): TimelineEntry[] {
  const entries = [{ at: createdAt, what: 'Requested', by: null }];
  if (paidAt) entries.push({ at: paidAt, what: 'Received by the bank', by: null });
  if (failedAt) entries.push({ at: failedAt, what: 'Returned to your wallet', by: null });
  return entries;
}

export function PayoutDetailPage({ payoutId }: { payoutId: string }): ReactNode {
  const { businessId } = useWorkplace();
  const payoutQuery = usePayoutDetail({ businessId, payoutId });
  const payout = payoutQuery.data;

  if (!payout) {
    return <FallbackPage title="Payout" query={payoutQuery} />;
  }

  const { icon, tone, label } = PAYOUT_STATUS_STYLES[payout.status];
  const retryHref = payout.closing ? '/payouts/new?closing=1' : '/payouts/new';
  return (
    <StackPage
      title={payout.closing ? 'Closing payout' : 'Payout'}
      footer={
        payout.status === 'failed' && (
          <Button
            label="Request a new payout"
            shape="block"
            onPress={() => router.push(retryHref)}
          />
        )
      }
    >
      <PageScroll onRefresh={payoutQuery.refetch}>
        <Card className="items-center">
          <IconDisc icon={icon} tone={tone} size={64} />
          <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {formatNaira(payout.amountKobo)}
          </Text>
          <Badge label={label} tone={tone} />
          <Text className="text-center">{describeStatus(payout)}</Text>
        </Card>
        <Card>
          <Totals lines={getBankAccountLines(payout)} />
          <CopyReferenceButton reference={payout.reference} />
        </Card>
        <TimelineCard entries={getTimelineEntries(payout)} />
      </PageScroll>
    </StackPage>
  );
}
