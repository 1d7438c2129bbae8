import { MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import { notificationNew } from '@rumfa/contract/notifications/events';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useNotificationList } from '@/lib/endpoints/notifications';
import { getTargetHref } from '@/lib/notification-targets';
import type { NotificationPayload } from '@/lib/ports/notifications';
import { usePorts } from '@/lib/ports/ports-context';
import { api } from '@/lib/store/api';
import { CACHE_TAGS } from '@/lib/store/cache-tags';
import { registerDevice, unregisterDeviceIfSignedOut } from '@/lib/store/push-registration';
import { useAppDispatch, useAppSelector } from '@/lib/store/store-hooks';
import { showToast } from '@/lib/toast';

import { useIsForeground } from './use-is-foreground';
import { useIsOnline } from './use-is-online';
import { useOpenNotification } from './use-open-notification';
import { useServerTime } from './use-server-time';
import { useSocketEvent } from './use-socket-event';

const MAX_RECENT_IDS = 500;
const POLLED_NOTIFICATION_COUNT = 5;
const MAX_POLLED_AGE_MS = 10 * MINUTE_MS;

/** Registration is idempotent, so it repeats on each reconnection, which also retries a failure. */
function usePushRegistration(): void {
  const { push } = usePorts();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const sessionToken = useAppSelector((state) => state.session.token);

  useEffect(() => {
    if (!push || !sessionToken) return;
    if (isOnline) void dispatch(registerDevice(push, sessionToken));
    return () => dispatch(unregisterDeviceIfSignedOut(push, sessionToken));
  }, [push, dispatch, sessionToken, isOnline]);
}

/** After each refetch, calls `handler` with the recent unread notifications created since mount. */
function usePolledNotifications(handler: (notification: NotificationPayload) => void): void {
  const now = useServerTime();
  const [mountedAt] = useState(now);
  const newestFirst = useNotificationList({ query: { limit: POLLED_NOTIFICATION_COUNT } }).data;

  const handleRefetch = useEffectEvent((notifications: NonNullable<typeof newestFirst>) => {
    const cutoffTime = Math.max(mountedAt, now - MAX_POLLED_AGE_MS);
    for (const { read, createdAt, ...notification } of [...notifications].reverse())
      if (!read && Date.parse(createdAt) > cutoffTime) handler(notification);
  });

  useEffect(() => {
    if (newestFirst) handleRefetch(newestFirst);
  }, [newestFirst]);
}

function useIncomingNotifications(): void {
  const { alarm, notifications, push } = usePorts();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const isDenied = useAppSelector((state) => state.connection.notificationPermission === 'denied');
  // The same notification can arrive by socket, by push and by polling, in any order.
  const recentIdsRef = useRef<string[]>([]);

  function showFallback({ type, title }: NotificationPayload): void {
    showToast('caution', title);
    // In the background the toast is hidden and the order alarm is off.
    if (type === 'order' && !isForeground) alarm.ringOnce();
  }

  function showOnce(notification: NotificationPayload): void {
    if (recentIdsRef.current.includes(notification.id)) return;
    recentIdsRef.current = [notification.id, ...recentIdsRef.current].slice(0, MAX_RECENT_IDS);
    const isChatVisible =
      notification.type === 'message' && isForeground && pathname === getTargetHref(notification);
    if (isChatVisible) return;
    if (isDenied) showFallback(notification);
    else notifications.showNotification(notification).catch(() => showFallback(notification));
  }

  const handlePush = useEffectEvent((notification: NotificationPayload) => {
    // The socket has not delivered this notification, so it may have missed the change behind it.
    if (!recentIdsRef.current.includes(notification.id))
      dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    showOnce(notification);
  });

  useSocketEvent(notificationNew, showOnce);
  usePolledNotifications(showOnce);
  useEffect(() => push?.onReceive((notification) => handlePush(notification)), [push]);
}

function useNotificationPresses(): void {
  const { notifications } = usePorts();
  const handlePress = useEffectEvent(useOpenNotification());
  useEffect(
    () => notifications.addPressListener((notification) => handlePress(notification)),
    [notifications],
  );
}

/** Mount once while a workplace is selected. It re-renders its caller on every navigation. */
export function useNotificationDelivery(): void {
  usePushRegistration();
  useIncomingNotifications();
  useNotificationPresses();
}
