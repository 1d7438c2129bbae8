import { can } from '@rumfa/contract/core/roles';
import { NOTIFICATION_ACCESS, notificationTypeSchema } from '@rumfa/contract/notifications/schemas';
import { sql } from 'kysely';

import type { Tx } from '../../platform/runtime';

export async function deleteUnreadThreadNotifications(tx: Tx, threadId: string): Promise<void> {
  await tx.db
    .deleteFrom('notifications')
    .where('type', '=', sql.lit('message' as const))
    .where('read', '=', sql.lit(false))
    .where('targetId', '=', threadId)
    .execute();
}

/** Call after changing or deleting a membership. Keeps what the remaining memberships may open. */
export async function deleteInaccessibleNotifications(
  tx: Tx,
  { userId, businessId }: { userId: string; businessId: string },
): Promise<void> {
  const memberships = await tx.db
    .selectFrom('memberships')
    .select(['branchId', 'role'])
    .where('userId', '=', userId)
    .where('businessId', '=', businessId)
    .execute();
  if (memberships.some(({ role }) => role === 'owner')) return;

  let deletion = tx.db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('businessId', '=', businessId);
  for (const { branchId, role } of memberships) {
    const allowedTypes = notificationTypeSchema.options.filter((type) =>
      can(role, NOTIFICATION_ACCESS[type]),
    );
    deletion = deletion.where((eb) =>
      eb('branchId', 'is distinct from', branchId).or('type', 'not in', allowedTypes),
    );
  }
  await deletion.execute();
}

/** Call before deleting the business's memberships, through which the rows are found by index. */
export async function deleteBusinessNotifications({ db }: Tx, businessId: string): Promise<void> {
  const memberIds = db
    .selectFrom('memberships')
    .select('userId')
    .where('businessId', '=', businessId);
  await db
    .deleteFrom('notifications')
    .where('userId', 'in', memberIds)
    .where('businessId', '=', businessId)
    .execute();
}
