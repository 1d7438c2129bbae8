import { notFound } from '@rumfa/contract/core/refusal';
import { notificationRead } from '@rumfa/contract/notifications/events';
import { sql } from 'kysely';

import { tellUser } from '../../platform/announce';
import type { Tx } from '../../platform/runtime';
import { listUnreadSequences } from './queries';

export async function markNotificationRead(
  tx: Tx,
  userId: string,
  notificationId: string,
): Promise<void> {
  await tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where('id', '=', notificationId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('notification'));
  tellUser(tx, userId, notificationRead, {});
}

export async function markAllNotificationsRead(tx: Tx, userId: string): Promise<void> {
  const [sequence] = await listUnreadSequences(tx, userId, 1);
  if (sequence === undefined) return;
  await tx.db
    .insertInto('notificationReadMarks')
    .values({ userId, sequence })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ sequence })
        .where('notificationReadMarks.sequence', '<', sequence),
    )
    .execute();
  tellUser(tx, userId, notificationRead, {});
}

/** Applies to every recipient, because the members of a branch share one inbox. */
export async function markThreadNotificationsRead(tx: Tx, threadId: string): Promise<void> {
  const rows = await tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where('type', '=', sql.lit('message' as const))
    .where('read', '=', sql.lit(false))
    .where('targetId', '=', threadId)
    .returning('userId')
    .execute();
  for (const { userId } of rows) tellUser(tx, userId, notificationRead, {});
}
