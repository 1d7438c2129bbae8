import type { Collection } from '@rumfa/contract/collections/schemas';
import { describeMoment } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { AmountRow } from '@/components/ui/AmountRow';
import { Button } from '@/components/ui/Button';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCollectionList } from '@/lib/endpoints/collections';

import { getStatusStyle, SOURCE_LABELS } from './collection-labels';

const NO_COLLECTIONS: StatusMessageProps = {
  icon: 'cash-outline',
  title: 'No payments yet',
  message: 'QR code and counter payments show here as soon as they arrive.',
  action: { label: 'Show your QR code', onPress: () => router.navigate('/qr-code') },
};

function CollectionRow({ collection, now }: { collection: Collection; now: number }): ReactNode {
  const { id, amountKobo, payerName, source, paidAt, createdAt } = collection;
  const { icon, ...badge } = getStatusStyle(collection);
  return (
    <AmountRow
      icon={icon}
      tone={badge.tone}
      title={payerName}
      caption={`${describeMoment(paidAt ?? createdAt, now)} · ${SOURCE_LABELS[source]}`}
      amount={formatNaira(amountKobo)}
      badge={badge}
      onPress={() => router.push(`/collections/${id}`)}
    />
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
