import type { notificationNew } from '@rumfa/contract/notifications/events';
import type { z } from 'zod';

import type { Unsubscribe } from './realtime';

export type NotificationPayload = z.infer<typeof notificationNew.payload>;
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(payload: NotificationPayload): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports the notification whose tap launched the app. */
  addPressListener(listener: (payload: NotificationPayload) => void): Unsubscribe;
}

export interface PushGateway {
  /** Subscribes this device to pushes addressed to `token`, replacing any earlier subscription. */
  register(token: string): Promise<void>;
  onReceive(handler: (payload: NotificationPayload) => void): Unsubscribe;
  unregister(): Promise<void>;
}
