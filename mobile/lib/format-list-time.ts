import {
  daysBetween,
  formatLagos,
  lagosDate,
  lagosTime,
  type Moment,
} from '@rumfa/contract/core/lagos-time';

/** `14:05`, `Yesterday`, `3 Mar` or `3 Mar 2026`: short enough to share a line with a name. */
export function formatListTime(moment: Moment, now: Moment): string {
  const daysAgo = daysBetween(lagosDate(moment), lagosDate(now));
  if (daysAgo <= 0) return lagosTime(moment);
  if (daysAgo === 1) return 'Yesterday';
  const isThisYear = formatLagos(moment, 'YYYY') === formatLagos(now, 'YYYY');
  return formatLagos(moment, isThisYear ? 'D MMM' : 'D MMM YYYY');
}
