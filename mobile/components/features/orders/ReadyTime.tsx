import { lagosTime, MINUTE_MS } from '@rumfa/contract/core/lagos-time';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';

function ReadyDeadline({ readyBy }: { readyBy: string }): ReactNode {
  const lateMinutes = Math.floor((useServerTime() - Date.parse(readyBy)) / MINUTE_MS);
  if (lateMinutes < 1) return <Text variant="strong">Ready by {lagosTime(readyBy)}</Text>;
  return (
    <Text variant="strong" color="bad">
      Late by {lateMinutes} min · was due at {lagosTime(readyBy)}
    </Text>
  );
}

export function ReadyTime({ order: { status, readyBy } }: { order: OrderSummary }): ReactNode {
  return status === 'preparing' && readyBy ? <ReadyDeadline readyBy={readyBy} /> : null;
}
