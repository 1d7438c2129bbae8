import { PERMISSIONS, type Role } from '@rumfa/contract/core/roles';
import { notificationNew } from '@rumfa/contract/notifications/events';
import { NOTIFICATION_ACCESS, type NotificationType } from '@rumfa/contract/notifications/schemas';
import { sql } from 'kysely';

import { tellUser } from '../../platform/announce';
import { type Placeholders, precompile } from '../../platform/precompile';
import type { Tx } from '../../platform/runtime';
import { pushNotifications } from './push';

interface Alert {
  type: NotificationType;
  businessId: string;
  /** Empty for news about the whole business, which only its owner gets. */
  branchId: string | null;
  targetId: string;
  title: string;
}

type NotifyParams = Alert & { roles: readonly Role[]; now: Date };

const insertNotificationsQuery = precompile(
  (
    _db,
    { type, businessId, branchId, targetId, title, roles, now }: Placeholders<NotifyParams>,
  ) => sql<{ id: string; userId: string }>`
    insert into notifications (user_id, business_id, branch_id, type, target_id, title, created_at)
    select user_id, business_id, ${branchId}, ${type}, ${targetId}, ${title}, ${now}
    from memberships
    where business_id = ${businessId}
      and (role = 'owner' or branch_id = (select id from branches where id = ${branchId} and not archived))
      and role in (${sql.join(roles)})
    returning id, user_id`,
);

/** Alerts everyone who may open the target, once each. */
export function notify(tx: Tx, alert: Alert): void {
  const roles = PERMISSIONS[NOTIFICATION_ACCESS[alert.type]];
  insertNotificationsQuery.enqueue(tx, { ...alert, roles, now: tx.now }, (rows) => {
    for (const { id, userId } of rows) tellUser(tx, userId, notificationNew, { id, ...alert });
    tx.afterCommit((runtime) => pushNotifications(runtime, rows, alert));
  });
}
