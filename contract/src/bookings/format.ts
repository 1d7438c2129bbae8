import { DAY_MINUTES, formatLagos, lagosTime, type Moment } from '../core/lagos-time';
import { countOf } from '../core/words';
import { isNightly } from '../services/pricing';
import type { PricingType } from '../services/schemas';

/** `45 min`, `1 hr 30 min` or `2 days`. */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  if (minutes % DAY_MINUTES === 0) return countOf(minutes / DAY_MINUTES, 'day');
  const hours = `${Math.floor(minutes / 60)} hr`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** `09:00–10:30`. */
export function formatTimeRange({ start, end }: { start: Moment; end: Moment }): string {
  return `${lagosTime(start)}–${lagosTime(end)}`;
}

/** `Fri 12 Mar, 09:00–10:30`, or `Fri 12 Mar to Sun 14 Mar` for a stay. */
export function formatBookingPeriod(booking: {
  pricingType: PricingType;
  start: Moment;
  end: Moment;
}): string {
  const startDate = formatLagos(booking.start, 'ddd D MMM');
  return isNightly(booking)
    ? `${startDate} to ${formatLagos(booking.end, 'ddd D MMM')}`
    : `${startDate}, ${formatTimeRange(booking)}`;
}
