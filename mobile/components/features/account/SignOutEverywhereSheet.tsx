import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useSessionEnd } from '@/lib/endpoints/identity';
import { signOut } from '@/lib/store/end-session';
import { useAppDispatch } from '@/lib/store/store-hooks';

export function SignOutEverywhereSheet({ onClose }: { onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const sessionEnd = useSessionEnd();

  async function endAllSessions(): Promise<void> {
    if (await sessionEnd.mutate({ body: { everywhere: true } })) dispatch(signOut());
  }

  return (
    <ConfirmSheet
      icon="phone-portrait-outline"
      title="Sign out everywhere?"
      message="Every phone on your account, this one included, will be signed out and will stop alerting you. Your team stays signed in."
      confirmLabel="Sign out all phones"
      isDestructive
      isLoading={sessionEnd.isPending}
      onConfirm={endAllSessions}
      onClose={onClose}
    />
  );
}
