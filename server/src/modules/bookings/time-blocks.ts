import type { DateRange } from '@rumfa/contract/bookings/calendar-endpoints';
import { timeBlocksUpdated } from '@rumfa/contract/bookings/events';
import { type BlockScope, bookingRefusal, MAX_DAYS_AHEAD } from '@rumfa/contract/bookings/schemas';
import { addMinutes, DAY_MINUTES, lagosInstant } from '@rumfa/contract/core/lagos-time';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { idTaken, notFound } from '@rumfa/contract/core/refusal';
import { countNights, isNightly } from '@rumfa/contract/services/pricing';

import { tellBranch } from '../../platform/announce';
import { paginate } from '../../platform/paging';
import { invalidInput } from '../../platform/refusals';
import type { Reader, Tx } from '../../platform/runtime';
import { readService } from '../services/queries';
import { readResource } from '../services/resources';
import { BY_START } from './queries';
import { lockSchedule } from './schedule';
import type { TimeBlockRow } from './tables';

export function listTimeBlocks(
  { db }: Reader,
  branchId: string,
  query: PageQuery & DateRange,
): Promise<Paged<TimeBlockRow>> {
  const blocks = db
    .selectFrom('timeBlocks')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('end', '>', lagosInstant(query.from))
    .where('start', '<', lagosInstant(query.to));
  return paginate(blocks, query, { by: BY_START, direction: 'asc' });
}

async function validateBlock(tx: Tx, branchId: string, block: BlockScope): Promise<void> {
  const { serviceId, resourceId } = block;
  if (resourceId) await readResource(tx, { branchId, resourceId });
  const isRoomType =
    serviceId !== null && isNightly(await readService(tx, { branchId, serviceId }));
  if (block.end <= tx.now) throw bookingRefusal('time_past', 'That time has already passed.');
  if (block.start > addMinutes(tx.now, MAX_DAYS_AHEAD * DAY_MINUTES))
    throw bookingRefusal(
      'too_far_ahead',
      `Time can be blocked at most ${MAX_DAYS_AHEAD} days ahead.`,
    );
  if (block.roomCount !== null && !isRoomType)
    throw invalidInput([
      { path: 'roomCount', message: 'Only a room type has rooms to take out of service.' },
    ]);
  if (isRoomType && countNights(block) === 0)
    throw invalidInput([{ path: 'end', message: 'Block a room for at least one night.' }]);
}

export async function createTimeBlock(tx: Tx, block: TimeBlockRow): Promise<TimeBlockRow> {
  const { id, branchId } = block;
  await lockSchedule(tx, branchId);
  const existing = await tx.db
    .selectFrom('timeBlocks')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing) return existing;
  await validateBlock(tx, branchId, block);
  tellBranch(tx, timeBlocksUpdated, { branchId });
  return tx.db
    .insertInto('timeBlocks')
    .values(block)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(idTaken);
}

export async function deleteTimeBlock(
  tx: Tx,
  { branchId, blockId }: { branchId: string; blockId: string },
): Promise<void> {
  await tx.db
    .deleteFrom('timeBlocks')
    .where('branchId', '=', branchId)
    .where('id', '=', blockId)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('blocked time'));
  tellBranch(tx, timeBlocksUpdated, { branchId });
}
