import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { MutationButton } from '@/components/shared/MutationButton';
import { CheckoutLinkCard } from '@/components/shared/payments/CheckoutLinkCard';
import { RefundsCard } from '@/components/shared/refunds/RefundsCard';
import { StackPage } from '@/components/shared/StackPage';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCollectionDetail } from '@/lib/endpoints/collections';

import { CancelCollectionSheet } from './CancelCollectionSheet';
import { CollectionDetailsCard } from './CollectionDetailsCard';
import { CollectionOutcomeCard } from './CollectionOutcomeCard';

export function CollectionDetailPage({ collectionId }: { collectionId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const collectionQuery = useCollectionDetail({ branchId, collectionId });
  const cancelSheet = useDisclosure();
  const collection = collectionQuery.data;

  if (!collection) {
    return <FallbackPage title="Payment" query={collectionQuery} />;
  }
  const isAwaiting = collection.status === 'awaiting';
  return (
    <StackPage
      title="Payment"
      action={
        <IconButton
          icon="add"
          label="Collect another payment"
          fill="brand"
          onPress={() => router.replace('/collections/new')}
        />
      }
    >
      <PageScroll onRefresh={collectionQuery.refetch}>
        {isAwaiting ? (
          <>
            <Notice
              icon="time-outline"
              message="Not paid yet. This page changes as soon as the money arrives."
            />
            <CheckoutLinkCard url={collection.payUrl} amountKobo={collection.amountKobo} />
          </>
        ) : (
          <CollectionOutcomeCard collection={collection} />
        )}
        <CollectionDetailsCard collection={collection} />
        {!isAwaiting && <RefundsCard paymentRef={collection.paymentRef} />}
        {isAwaiting && (
          <MutationButton
            label="Cancel request"
            icon="close-circle-outline"
            shape="compact"
            fill="white"
            onPress={cancelSheet.open}
          />
        )}
      </PageScroll>
      {isAwaiting && cancelSheet.isOpen && (
        <CancelCollectionSheet collection={collection} onClose={cancelSheet.close} />
      )}
    </StackPage>
  );
}
