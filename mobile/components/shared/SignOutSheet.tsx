import type { ReactNode } from 'react';

import { signOut } from '@/lib/store/end-session';
import { useAppDispatch } from '@/lib/store/store-hooks';

import { ConfirmSheet } from './ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      icon="log-out-outline"
      title="Sign out?"
      message="This phone will stop alerting you, and anything that you have not saved will be removed from it."
      confirmLabel="Sign out"
      isDestructive
      isLocal
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
