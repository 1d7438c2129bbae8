import { daysBetween, formatDate } from '@rumfa/contract/core/lagos-time';

/** `Today`, `Yesterday`, or `date` in the dayjs `pattern`. */
export function formatDayHeading(date: string, today: string, pattern: string): string {
  const daysAgo = daysBetween(date, today);
  if (daysAgo === 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : formatDate(date, pattern);
}
