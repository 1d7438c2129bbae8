import type { NotificationType } from '@rumfa/contract/notifications/schemas';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Tables } from '../../platform/database';

declare module '../../platform/database' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      sequence: GeneratedAlways<number>;
      userId: string;
      businessId: string;
      branchId: string | null;
      type: NotificationType;
      targetId: string;
      title: string;
      read: Generated<boolean>;
      createdAt: Date;
    };
    notificationReadMarks: { userId: string; sequence: number };
    deviceTokens: { sessionId: string; token: string };
  }
}

export type NotificationRow = Selectable<Tables['notifications']>;
