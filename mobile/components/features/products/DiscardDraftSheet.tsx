import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';

export function DiscardDraftSheet({
  onDiscard,
  onClose,
}: {
  onDiscard(): void;
  onClose(): void;
}): ReactNode {
  function discardDraft(): void {
    onDiscard();
    onClose();
  }

  return (
    <ConfirmSheet
      icon="create-outline"
      title="Discard this draft?"
      message="The changes that you have not saved will be lost."
      confirmLabel="Discard draft"
      cancelLabel="Keep it"
      isDestructive
      isLocal
      onConfirm={discardDraft}
      onClose={onClose}
    />
  );
}
