import type { Collection } from '@rumfa/contract/collections/schemas';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useCollectionCancel } from '@/lib/endpoints/collections';

interface CancelCollectionSheetProps {
  collection: Collection;
  onClose(): void;
}

export function CancelCollectionSheet({
  collection,
  onClose,
}: CancelCollectionSheetProps): ReactNode {
  const collectionCancel = useCollectionCancel();

  async function cancelCollection(): Promise<void> {
    await collectionCancel.mutate({ branchId: collection.branchId, collectionId: collection.id });
    onClose();
  }

  return (
    <ConfirmSheet
      icon="close-circle-outline"
      title="Cancel this request?"
      message="Its code and link stop working. If the customer is paying right now, the money goes back to them."
      confirmLabel="Yes, cancel request"
      cancelLabel="Keep waiting"
      isDestructive
      isLoading={collectionCancel.isPending}
      onConfirm={cancelCollection}
      onClose={onClose}
    />
  );
}
