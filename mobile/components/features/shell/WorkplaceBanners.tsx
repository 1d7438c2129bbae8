import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { OfflineBanner } from './OfflineBanner';
import { WaitingOrderBanner } from './WaitingOrderBanner';

/** Rendered above every signed-in page. It also applies the top inset, so pages do not. */
export function WorkplaceBanners(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      <NotificationPermissionBanner />
      <WaitingOrderBanner />
    </View>
  );
}
