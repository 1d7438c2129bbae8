import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ToastHost } from '@/components/ui/ToastHost';
import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';
import { useServerSync } from '@/hooks/use-server-sync';
import { useAccountDetail } from '@/lib/endpoints/businesses';
import { useAppSelector } from '@/lib/store/store-hooks';
import { selectWorkplace, WorkplaceContext } from '@/lib/workplace-context';

import { AccountLoadingPage } from './AccountLoadingPage';
import { useAccessChange } from './use-access-change';
import { WorkplaceBanners } from './WorkplaceBanners';
import { WorkplaceEffects } from './WorkplaceEffects';

/** Routes to the sign-in flow until the user has a session, a name and a branch. */
export function SessionNavigator(): ReactNode {
  const { token, branchId } = useAppSelector((state) => state.session);
  const accountQuery = useAccountDetail(token ? {} : null);
  const account = accountQuery.data;
  const workplace = account?.user.name ? selectWorkplace(account, branchId) : undefined;
  useServerSync(token);
  useAccessChange({ account, workplace });

  if (token && !account) return <AccountLoadingPage query={accountQuery} />;
  return (
    <WorkplaceContext value={{ account, workplace }}>
      <View className="flex-1 bg-canvas">
        {workplace && <WorkplaceBanners />}
        {workplace && <WorkplaceEffects />}
        <View className="flex-1">
          <Stack screenOptions={STACK_SCREEN_OPTIONS}>
            <Stack.Protected guard={workplace !== undefined}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={workplace === undefined}>
              <Stack.Screen name="auth" />
            </Stack.Protected>
          </Stack>
          <ToastHost appliesTopInset={workplace === undefined} />
        </View>
      </View>
    </WorkplaceContext>
  );
}
