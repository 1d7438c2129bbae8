import { formatNaira } from '@rumfa/contract/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { StackPage } from '@/components/shared/StackPage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { usePayoutInProgress } from '@/hooks/use-payout-in-progress';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBankAccountList } from '@/lib/endpoints/payouts';
import { useWalletSummary } from '@/lib/endpoints/wallet';

import { PayoutForm } from './PayoutForm';

export function NewPayoutPage({ isClosing }: { isClosing: boolean }): ReactNode {
  const { businessId } = useWorkplace();
  const summaryQuery = useWalletSummary({ businessId });
  const accountsQuery = useBankAccountList({ businessId });
  const payoutInProgress = usePayoutInProgress();
  const title = isClosing ? 'Closing payout' : 'Request payout';

  if (payoutInProgress) {
    return (
      <StackPage title={title}>
        <StatusMessage
          icon="time-outline"
          tone="caution"
          title="A payout is on its way"
          message={`You can request another when your ${formatNaira(payoutInProgress.amountKobo)} payout ends.`}
          action={{
            label: 'See the payout',
            onPress: () => router.replace(`/payouts/${payoutInProgress.id}`),
          }}
        />
      </StackPage>
    );
  }
  if (!summaryQuery.data || !accountsQuery.data) {
    return <FallbackPage title={title} query={summaryQuery.data ? accountsQuery : summaryQuery} />;
  }
  return (
    <PayoutForm
      title={title}
      summary={summaryQuery.data}
      accounts={accountsQuery.data.accounts}
      isClosing={isClosing}
    />
  );
}
