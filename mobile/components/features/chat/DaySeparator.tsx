import { daysBetween, formatDate, lagosDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';

function describeDay(date: string, today: string): string {
  if (date === today) return 'Today';
  return daysBetween(date, today) === 1 ? 'Yesterday' : formatDate(date, 'ddd, D MMM YYYY');
}

export function DaySeparator({ date }: { date: string }): ReactNode {
  const today = lagosDate(useServerTime());
  return (
    <Text variant="label" className="pb-2 pt-3 text-center">
      {describeDay(date, today)}
    </Text>
  );
}
