import { instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { sql } from 'kysely';
import { z } from 'zod';

import { mapPage, paginate } from '../../platform/paging';
import type { Reader } from '../../platform/runtime';
import type { NotificationRow } from './tables';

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
  const page = await paginate(
    reader.db.selectFrom('notifications').selectAll().where('userId', '=', userId),
    query,
    {
      by: { createdAt: instant, sequence: z.int() },
      direction: 'desc',
    },
  );
  return mapPage(page, (row) => ({ ...row, read: row.read || row.sequence <= readSequence }));
}

/** Returns at most `limit` sequences, highest first. */
export async function listUnreadSequences(
  reader: Reader,
  userId: string,
  limit: number,
): Promise<number[]> {
  const readSequence = await getReadSequence(reader, userId);
  const rows = await reader.db
    .selectFrom('notifications')
    .select('sequence')
    .where('userId', '=', userId)
    .where('read', '=', sql.lit(false))
    .where('sequence', '>', readSequence)
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ sequence }) => sequence);
}
