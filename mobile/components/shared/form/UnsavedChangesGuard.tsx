import { useNavigation, useNavigationContainerRef, useRoute } from 'expo-router';
import {
  type NavigationAction,
  StackActions,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useLeavePage } from '@/hooks/use-leave-page';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Set to true after a save or delete: the guard then lifts and navigates back. */
  isFinished: boolean;
}

/** Asks before the back button, a swipe or Android's system back discards an edited form. */
export function UnsavedChangesGuard({ isDirty, isFinished }: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  // `navigation` marks an action as this page's, and the root stack then ignores a dismissal.
  const rootNavigation = useNavigationContainerRef();
  const route = useRoute();
  const leavePage = useEffectEvent(useLeavePage());
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isFinished, ({ data }) => {
    setBlockedAction(data.action);
    // The question shows only on the focused page.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
  });

  useEffect(() => {
    if (isFinished) leavePage();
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
      onConfirm={() => rootNavigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
