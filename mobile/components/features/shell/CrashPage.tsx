import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusMessage } from '@/components/ui/StatusMessage';
import { useIsOnline } from '@/hooks/use-is-online';
import { api } from '@/lib/store/api';
import { clearOfflineCache } from '@/lib/store/offline-cache-slice';
import { useAppDispatch } from '@/lib/store/store-hooks';

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  function restartApp(): void {
    // A cached response that caused the crash would cause it again. Offline, it cannot be replaced.
    if (isOnline) {
      dispatch(clearOfflineCache());
      dispatch(api.util.resetApiState());
    }
    void retry();
  }

  return (
    <View className="flex-1 justify-center bg-canvas">
      <StatusMessage
        icon="construct-outline"
        tone="bad"
        title="Something went wrong"
        message="Your orders and money are safe. Open Rumfa again to carry on."
        action={{ label: 'Open again', onPress: restartApp }}
      />
    </View>
  );
}
