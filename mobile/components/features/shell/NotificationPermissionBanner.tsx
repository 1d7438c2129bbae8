import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsForeground } from '@/hooks/use-is-foreground';
import type { LocalNotifications, NotificationPermission } from '@/lib/ports/notifications';
import { usePorts } from '@/lib/ports/ports-context';
import { updateConnection } from '@/lib/store/connection-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/store-hooks';

async function resolvePermission(
  notifications: LocalNotifications,
): Promise<NotificationPermission> {
  const permission = await notifications.getPermission();
  return permission === 'undetermined' ? notifications.requestPermission() : permission;
}

export function NotificationPermissionBanner(): ReactNode {
  const { notifications, openSettings } = usePorts();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const permission = useAppSelector((state) => state.connection.notificationPermission);

  // Runs on every foregrounding, because the user changes the permission in the system settings.
  useEffect(() => {
    if (!isForeground) return;
    void resolvePermission(notifications).then((notificationPermission) =>
      dispatch(updateConnection({ notificationPermission })),
    );
  }, [notifications, dispatch, isForeground]);

  if (permission !== 'denied') return null;
  return (
    <View className="flex-row items-center gap-2 bg-caution-soft pl-5 pr-2">
      <Icon name="notifications-off-outline" size={18} color="caution" />
      <Text variant="label" color="caution" className="flex-1 py-1">
        Notifications are off, so you may miss orders.
      </Text>
      <Button label="Turn on" shape="compact" fill="none" onPress={openSettings} />
    </View>
  );
}
