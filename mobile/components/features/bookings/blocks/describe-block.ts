import { formatTimeRange } from '@rumfa/contract/bookings/format';
import type { TimeBlock } from '@rumfa/contract/bookings/schemas';
import { addMinutes, DAY_MINUTES, formatLagos, lagosTime } from '@rumfa/contract/core/lagos-time';

const DATE_PATTERN = 'ddd D MMM';

export function describeBlockPeriod(block: Pick<TimeBlock, 'start' | 'end' | 'roomCount'>): string {
  const { start, end } = block;
  const firstDate = formatLagos(start, DATE_PATTERN);
  const lastDate = formatLagos(addMinutes(end, -1), DATE_PATTERN);
  const isAllDay = lagosTime(start) === '00:00' && lagosTime(end) === '00:00';
  if (firstDate === lastDate)
    return `${firstDate}, ${isAllDay ? 'all day' : formatTimeRange(block)}`;
  if (isAllDay || block.roomCount !== null) return `${firstDate} to ${lastDate}`;
  return `${firstDate}, ${lagosTime(start)} to ${formatLagos(end, `${DATE_PATTERN}, HH:mm`)}`;
}

/** Clock times alone would not say how long a block of a day or more lasts. */
export function describeBlockTimes(block: TimeBlock): string {
  const isShorterThanDay = new Date(block.end) < addMinutes(block.start, DAY_MINUTES);
  return isShorterThanDay ? formatTimeRange(block) : describeBlockPeriod(block);
}
