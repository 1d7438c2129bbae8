import {
  addMinutes,
  lagosDate,
  lagosInstant,
  type Moment,
  shiftDate,
  type TimeRange,
} from '../core/lagos-time';
import type { Service } from '../services/schemas';
import { isInBlockScope, type Schedule } from './availability';
import type { BlockScope } from './schemas';

/** A guest who arrives before this hour takes the night that began the day before. */
const NIGHT_END_HOUR = 6;
export const NIGHT_END_TIME = `${String(NIGHT_END_HOUR).padStart(2, '0')}:00`;

export function getCurrentNight(now: Moment): string {
  return lagosDate(addMinutes(now, -60 * NIGHT_END_HOUR));
}

/** A stay or a block takes the night of `date` when it reaches the midnight that ends `date`. */
export function filterByNight<Range extends TimeRange>(ranges: Range[], date: string): Range[] {
  const midnight = lagosInstant(shiftDate(date, 1)).getTime();
  return ranges.filter(({ start, end }) => start.getTime() < midnight && midnight <= end.getTime());
}

/** Only a block that names a room type takes its rooms off sale. A block on all services does not. */
export function isRoomBlock(block: BlockScope, roomTypeId: string): boolean {
  return (
    block.serviceId !== null && isInBlockScope(block, { serviceId: roomTypeId, resourceId: null })
  );
}

/** The rooms of `roomType` that are free on the night of `date`. Negative when it is overbooked. */
export function countRoomsLeft(
  roomType: Pick<Service, 'id' | 'capacity'>,
  { occupancies, blocks }: Pick<Schedule, 'occupancies' | 'blocks'>,
  date: string,
): number {
  const stayCount = filterByNight(occupancies, date).filter(
    ({ serviceId }) => serviceId === roomType.id,
  ).length;
  const blockedCount = filterByNight(blocks, date)
    .filter((block) => isRoomBlock(block, roomType.id))
    .reduce((sum, block) => sum + (block.roomCount ?? roomType.capacity), 0);
  return roomType.capacity - stayCount - blockedCount;
}
