import { notFound } from '@rumfa/contract/core/refusal';
import { notificationRead } from '@rumfa/contract/notifications/events';
import type { NotificationType } from '@rumfa/contract/notifications/schemas';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';

import { tellUser } from '../../platform/announce';
import { type Placeholders, precompile } from '../../platform/precompile';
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

const markTargetReadQuery = precompile(
  (db, { type, targetId }: Placeholders<{ type: NotificationType; targetId: string }>) =>
    db
      .updateTable('notifications')
      .set({ read: true })
      .where('targetId', '=', targetId)
      .where('type', '=', type)
      .where('read', '=', sql.lit(false))
      .returning('userId'),
);

/** Applies to every recipient, because one member's answer settles the matter for the whole branch. */
export function markTargetNotificationsRead(
  tx: Tx,
  type: NotificationType,
  targetId: string,
): void {
  markTargetReadQuery.enqueue(tx, { type, targetId }, (rows) => {
    for (const { userId } of uniqBy(rows, (row) => row.userId))
      tellUser(tx, userId, notificationRead, {});
  });
}
