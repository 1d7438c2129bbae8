import { instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Tables } from '../../platform/database';
import { mapPage, paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import type { NotificationRow } from './tables';

/** Omits an archived branch's notifications for its managers and staff, who cannot open them. */
function selectNotifications(
  { db }: Reader,
  userId: string,
): SelectQueryBuilder<Tables, 'notifications', object> {
  const archivedBranchIds = db
    .selectFrom('memberships')
    .innerJoin('branches', 'branches.id', 'memberships.branchId')
    .select('branches.id')
    .where('memberships.userId', '=', userId)
    .where('branches.archived', '=', sql.lit(true));
  return db
    .selectFrom('notifications')
    .where('userId', '=', userId)
    .where((eb) => eb('branchId', 'is', null).or('branchId', 'not in', archivedBranchIds));
}

async function getReadSequence({ db }: Reader, userId: string): Promise<number> {
  const mark = await db
    .selectFrom('notificationReadMarks')
    .select('sequence')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return mark?.sequence ?? 0;
}

export async function listNotifications(
  reader: Reader,
  userId: string,
  query: PageQuery,
): Promise<Paged<NotificationRow>> {
  const readSequence = await getReadSequence(reader, userId);
  const page = await paginate(selectNotifications(reader, userId).selectAll(), query, {
    by: { createdAt: instant, sequence: z.int() },
    direction: 'desc',
  });
  return mapPage(page, (row) => ({ ...row, read: row.read || row.sequence <= readSequence }));
}

/** Returns at most `limit` sequences, highest first. */
export async function listUnreadSequences(
  reader: Reader,
  userId: string,
  limit: number,
): Promise<number[]> {
  const readSequence = await getReadSequence(reader, userId);
  const rows = await selectNotifications(reader, userId)
    .select('sequence')
    .where('read', '=', sql.lit(false))
    .where('sequence', '>', readSequence)
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ sequence }) => sequence);
}
