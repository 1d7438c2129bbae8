import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { navigateBack } from '@/lib/navigation';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Set to true after a save or delete: the guard then lifts and navigates back. */
  isFinished: boolean;
}

/** Asks before the back button, a swipe or Android's system back discards an edited form. */
export function UnsavedChangesGuard({ isDirty, isFinished }: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      icon="create-outline"
      title="Leave without saving?"
      message="The changes that you made here will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      isLocal
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
