import { Stack } from 'expo-router';
import { type ReactNode, use } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';
import { WorkplaceContext } from '@/lib/workplace-context';

/** Exposes only the first step that the user has not completed. */
export function SignInLayout(): ReactNode {
  const { account } = use(WorkplaceContext);
  const hasName = Boolean(account?.user.name);
  const isInvited = Boolean(account?.invitations.length);
  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Protected guard={account === undefined}>
        <Stack.Screen name="index" />
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={account?.user.name === ''}>
        <Stack.Screen name="name" />
      </Stack.Protected>
      <Stack.Protected guard={hasName && isInvited}>
        <Stack.Screen name="invitation" />
      </Stack.Protected>
      <Stack.Protected guard={hasName && !isInvited}>
        <Stack.Screen name="business" />
      </Stack.Protected>
    </Stack>
  );
}
