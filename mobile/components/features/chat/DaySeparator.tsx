import { lagosDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { formatDayHeading } from '@/lib/format-day-heading';

export function DaySeparator({ date }: { date: string }): ReactNode {
  const today = lagosDate(useServerTime());
  return (
    <Text variant="label" className="pb-2 pt-3 text-center">
      {formatDayHeading(date, today, 'ddd, D MMM YYYY')}
    </Text>
  );
}
