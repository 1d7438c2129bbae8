import type { Refund } from '@rumfa/contract/refunds/schemas';
import { describeSale } from '@rumfa/contract/wallet/labels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { PagedList } from '@/components/shared/PagedList';
import { RefundItem } from '@/components/shared/refunds/RefundItem';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWorkplace } from '@/hooks/use-workplace';
import { useRefundList } from '@/lib/endpoints/refunds';
import { getSaleHref } from '@/lib/sale-href';

function RefundListCard({ refund }: { refund: Refund }): ReactNode {
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(getSaleHref(refund.purpose, refund.subjectId))}
        className="-my-3 min-h-[44px] flex-row items-center gap-2 active:opacity-60"
      >
        <Text variant="strong" numberOfLines={1} className="flex-1">
          {describeSale(refund)}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Pressable>
      <Divider />
      <RefundItem refund={refund} />
    </Card>
  );
}

export function RefundsPage(): ReactNode {
  const { branchId } = useWorkplace();
  const refundsQuery = useRefundList({ branchId, query: {} });

  return (
    <StackPage title="Refunds">
      <PagedList
        query={refundsQuery}
        emptyState={{
          icon: 'arrow-undo-outline',
          title: 'No refunds yet',
          message: 'To refund a finished sale, open its order, booking or payment.',
        }}
        renderItem={(refund) => <RefundListCard refund={refund} />}
      />
    </StackPage>
  );
}
