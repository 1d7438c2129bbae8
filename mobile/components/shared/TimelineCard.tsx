import { describeMoment } from '@rumfa/contract/core/lagos-time';
import type { TimelineEntry } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';

export function TimelineCard({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const now = useServerTime();
  return (
    <Card title="Timeline">
      {entries.map(({ at, what, by }, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View className="mt-1.5 h-2 w-2 rounded-full bg-brand" />
          <View className="flex-1">
            <Text color="ink">{what}</Text>
            {by ? <Text variant="caption">{by}</Text> : null}
          </View>
          <Text variant="caption">{describeMoment(at, now)}</Text>
        </View>
      ))}
    </Card>
  );
}
