import { describeMoment } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import type { Payout } from '@rumfa/contract/payouts/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { AmountRow } from '@/components/ui/AmountRow';
import { IconButton } from '@/components/ui/IconButton';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { usePayoutList } from '@/lib/endpoints/payouts';

import { PAYOUT_STATUS_STYLES } from './payout-labels';

const REQUEST_ACTION = {
  label: 'Request payout',
  onPress: (): void => router.push('/payouts/new'),
};

function PayoutRow({ payout, now }: { payout: Payout; now: number }): ReactNode {
  const { icon, tone, label } = PAYOUT_STATUS_STYLES[payout.status];
  return (
    <AmountRow
      icon={icon}
      tone={tone}
      title={label}
      caption={`${describeMoment(payout.createdAt, now)} · ${payout.bankName}`}
      amount={formatNaira(payout.amountKobo)}
      amountColor={payout.status === 'failed' ? 'ink-quiet' : 'ink'}
      onPress={() => router.push(`/payouts/${payout.id}`)}
    />
  );
}

export function PayoutsPage(): ReactNode {
  const { businessId } = useWorkplace();
  const now = useServerTime();
  const payoutsQuery = usePayoutList({ businessId, query: {} });

  return (
    <StackPage
      title="Payout history"
      action={<IconButton icon="add" fill="brand" {...REQUEST_ACTION} />}
    >
      <PagedList
        query={payoutsQuery}
        emptyState={{
          icon: 'business-outline',
          title: 'No payouts yet',
          message: 'Move your available balance to your bank, at no charge.',
          action: REQUEST_ACTION,
        }}
        renderItem={(payout) => <PayoutRow payout={payout} now={now} />}
      />
    </StackPage>
  );
}
