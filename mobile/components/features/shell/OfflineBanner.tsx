import { describeMoment } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/lib/store/store-hooks';

function CacheAge(): ReactNode {
  const now = useServerTime();
  const lastFetchedAt = useAppSelector((state) => state.offlineCache.lastFetchedAt);
  if (lastFetchedAt === null) return null;
  return (
    <Text variant="caption" color="night-quiet" className="flex-1 text-right">
      Last updated: {describeMoment(lastFetchedAt, now)}
    </Text>
  );
}

export function OfflineBanner(): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-night px-5 py-2"
    >
      <Icon name="cloud-offline-outline" size={18} color="brand" />
      <Text variant="strong" color="paper">
        Offline
      </Text>
      <CacheAge />
    </View>
  );
}
