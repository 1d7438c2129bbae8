import { NOTIFICATION_HEADINGS } from '@/lib/notification-targets';
import type { LocalNotifications, NotificationPayload } from '@/lib/ports/notifications';

const PERMISSION_NAMES = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

const pressListeners = new Set<(payload: NotificationPayload) => void>();

export const browserNotifications: LocalNotifications = {
  getPermission: async () => PERMISSION_NAMES[Notification.permission],
  requestPermission: async () => PERMISSION_NAMES[await Notification.requestPermission()],

  async showNotification(payload) {
    const notification = new Notification(NOTIFICATION_HEADINGS[payload.type], {
      body: payload.title,
      tag: payload.id,
    });
    notification.addEventListener('click', () => {
      window.focus();
      for (const listener of pressListeners) listener(payload);
    });
  },

  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
