import type { NotificationType } from '@rumfa/contract/notifications/schemas';
import type { Generated } from 'kysely';

declare module '../../platform/database' {
  interface Tables {
    notifications: {
      id: Generated<string>;
      userId: string;
      businessId: string;
      branchId: string | null;
      type: NotificationType;
      targetId: string;
      title: string;
      read: Generated<boolean>;
      createdAt: Date;
    };
  }
}
