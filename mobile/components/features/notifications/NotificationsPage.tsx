import type { ReactNode } from 'react';

import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenNotification } from '@/hooks/use-open-notification';
import { useServerTime } from '@/hooks/use-server-time';
import {
  useNotificationList,
  useNotificationMarkAllRead,
  useNotificationSummary,
} from '@/lib/endpoints/notifications';

import { NotificationRow } from './NotificationRow';

const EMPTY_STATE = {
  icon: 'notifications-outline',
  title: 'No notifications yet',
  message: 'Alerts about orders, bookings, payments and messages are kept here.',
} as const;

export function NotificationsPage(): ReactNode {
  const now = useServerTime();
  const isOnline = useIsOnline();
  const openNotification = useOpenNotification();
  const notificationsQuery = useNotificationList({ query: {} });
  const unreadCount = useNotificationSummary({}).data?.unreadCount ?? 0;
  const markAllRead = useNotificationMarkAllRead();

  return (
    <StackPage
      title="Notifications"
      action={
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            disabled={!isOnline || markAllRead.isPending}
            onPress={() => markAllRead.mutate({})}
          />
        )
      }
    >
      <PagedList
        query={notificationsQuery}
        emptyState={EMPTY_STATE}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            now={now}
            onPress={() => openNotification(notification)}
          />
        )}
      />
    </StackPage>
  );
}
