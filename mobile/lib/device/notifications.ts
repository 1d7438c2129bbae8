import { notificationNew } from '@rumfa/contract/notifications/events';
import * as Notifications from 'expo-notifications';

import { NOTIFICATION_HEADINGS } from '@/lib/notification-targets';
import type { LocalNotifications } from '@/lib/ports/notifications';

const CHANNEL_ID = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Idempotent, and does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Orders, bookings and payments',
    importance: Notifications.AndroidImportance.MAX,
  });
}

export const deviceNotifications: LocalNotifications = {
  getPermission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    // Android 13 shows the permission prompt only after a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async showNotification(payload) {
    // Before Android 13 the permission is granted at install, so requestPermission never runs.
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: payload.id,
      content: {
        title: NOTIFICATION_HEADINGS[payload.type],
        body: payload.title,
        data: payload,
        sound: true,
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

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
