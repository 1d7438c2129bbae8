import type { Collection } from '@rumfa/contract/collections/schemas';
import { describeMoment } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCollectionList } from '@/lib/endpoints/collections';

import { getStatusStyle, SOURCE_LABELS } from './collection-labels';

const NO_COLLECTIONS: StatusMessageProps = {
  icon: 'cash-outline',
  title: 'No payments yet',
  message:
    'When a customer pays by your QR code or at the counter, it shows here. You never need to trust a screenshot.',
  action: { label: 'Show your QR code', onPress: () => router.navigate('/qr-code') },
};

function CollectionRow({ collection, now }: { collection: Collection; now: number }): ReactNode {
  const { id, amountKobo, payerName, source, paidAt, createdAt } = collection;
  return (
    <Row
      title={formatNaira(amountKobo)}
      trailing={<Badge {...getStatusStyle(collection)} />}
      onPress={() => router.push(`/collections/${id}`)}
    >
      <Text numberOfLines={1}>{payerName}</Text>
      <Text variant="caption">
        {SOURCE_LABELS[source]} · {describeMoment(paidAt ?? createdAt, now)}
      </Text>
    </Row>
  );
}

export function CollectionsPage(): ReactNode {
  const { branchId } = useWorkplace();
  const now = useServerTime();
  const collectionsQuery = useCollectionList({ branchId, query: {} });
  return (
    <StackPage
      title="Payments"
      footer={
        <Button
          label="Collect a payment"
          shape="block"
          onPress={() => router.push('/collections/new')}
        />
      }
    >
      <PagedList
        query={collectionsQuery}
        emptyState={NO_COLLECTIONS}
        renderItem={(collection) => <CollectionRow collection={collection} now={now} />}
      />
    </StackPage>
  );
}
