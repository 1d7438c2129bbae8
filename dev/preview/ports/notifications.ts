import { NOTIFICATION_HEADINGS } from '@/lib/notification-targets';
import type { LocalNotifications, NotificationPayload } from '@/lib/ports/notifications';

const PERMISSION_NAMES = { default: 'undetermined', granted: 'granted', denied: 'denied' } as const;

const pressListeners = new Set<(payload: NotificationPayload) => void>();

const shownNotifications = new Set<Notification>();

export const browserNotifications: LocalNotifications = {
  getPermission: async () => PERMISSION_NAMES[Notification.permission],
  requestPermission: async () => PERMISSION_NAMES[await Notification.requestPermission()],

  async showNotification(payload) {
    const notification = new Notification(NOTIFICATION_HEADINGS[payload.type], {
      body: payload.title,
      tag: payload.id,
    });
    shownNotifications.add(notification);
    notification.addEventListener('close', () => shownNotifications.delete(notification));
    notification.addEventListener('click', () => {
      window.focus();
      for (const listener of pressListeners) listener(payload);
    });
  },

  async dismissAllNotifications() {
    for (const notification of shownNotifications) notification.close();
  },

  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
