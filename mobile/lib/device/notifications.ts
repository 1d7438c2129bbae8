import { notificationNew } from '@rumfa/contract/notifications/events';
import * as Notifications from 'expo-notifications';

import { NOTIFICATION_HEADINGS } from '@/lib/notification-targets';
import type { LocalNotifications, NotificationPermission } from '@/lib/ports/notifications';

/** Orders have their own Android channel, so that muting other alerts does not mute them. */
const CHANNEL_NAMES = { orders: 'Orders', alerts: 'Bookings, payments and messages' };

let hasRequestedPermission = false;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent, and does nothing on iOS. */
async function createChannel(channelId: keyof typeof CHANNEL_NAMES): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: CHANNEL_NAMES[channelId],
    importance: Notifications.AndroidImportance.MAX,
  });
}

/** Android 13 reports `denied` before its first prompt. It may prompt at most once per launch. */
async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain && !hasRequestedPermission ? 'undetermined' : status;
}

export const deviceNotifications: LocalNotifications = {
  getPermission,

  async requestPermission() {
    hasRequestedPermission = true;
    // Android 13 shows the permission prompt only after a channel exists.
    await createChannel('orders');
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async showNotification(payload) {
    const channelId = payload.type === 'order' ? 'orders' : 'alerts';
    await createChannel(channelId);
    await Notifications.scheduleNotificationAsync({
      identifier: payload.id,
      content: {
        title: NOTIFICATION_HEADINGS[payload.type],
        body: payload.title,
        data: payload,
        sound: true,
      },
      trigger: { channelId },
    });
  },

  dismissAllNotifications: Notifications.dismissAllNotificationsAsync,

  addPressListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const { data: payload } = notificationNew.payload.safeParse(
        response?.notification.request.content.data,
      );
      if (!payload) return;
      Notifications.clearLastNotificationResponse();
      listener(payload);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
