import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useAccountDelete } from '@/lib/endpoints/account-deletion';
import { signOut } from '@/lib/store/end-session';
import { useAppDispatch } from '@/lib/store/store-hooks';
import { showToast } from '@/lib/toast';

interface DeleteAccountSheetProps {
  /** The balance that the user has agreed to give up. */
  forfeitKobo: number;
  onClose(): void;
}

export function DeleteAccountSheet({ forfeitKobo, onClose }: DeleteAccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const accountDelete = useAccountDelete();
  const forfeitWarning = forfeitKobo > 0 ? ` You give up ${formatNaira(forfeitKobo)}.` : '';

  async function deleteAccount(): Promise<void> {
    if (!(await accountDelete.mutate({ body: { forfeitKobo } }))) return;
    dispatch(signOut());
    showToast('good', 'Your account is deleted.');
  }

  return (
    <ConfirmSheet
      icon="trash-outline"
      title="Delete your account?"
      message={`Your account will be erased from Rumfa.${forfeitWarning} This cannot be undone.`}
      confirmLabel="Delete for good"
      isDestructive
      isLoading={accountDelete.isPending}
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}
