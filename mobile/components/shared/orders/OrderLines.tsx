import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

/** What the kitchen must know. Nothing is truncated, because a note may name an allergy. */
export function OrderLines({ order }: { order: OrderSummary }): ReactNode {
  return (
    <View className="gap-1.5">
      {order.items.map(({ qty, name, choices, note }, index) => (
        <View key={index} accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="strong">
            {qty} × {name}
          </Text>
          {choices.length > 0 && <Text>{choices.join(' · ')}</Text>}
          {note ? <Text color="ink">“{note}”</Text> : null}
        </View>
      ))}
      {order.note ? <Notice icon="chatbox-ellipses-outline" message={order.note} /> : null}
    </View>
  );
}
