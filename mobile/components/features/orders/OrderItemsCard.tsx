import { formatNaira } from '@rumfa/contract/core/money';
import type { Order } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';

export function OrderItemsCard({ order }: { order: Order }): ReactNode {
  const feeLines =
    order.fulfilment === 'delivery'
      ? [{ label: 'Delivery', value: formatNaira(order.deliveryFeeKobo) }]
      : [];
  return (
    <Card>
      {order.items.map(({ qty, name, choices, note, unitKobo }, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View className="flex-1">
            <Text variant="strong">
              {qty} × {name}
            </Text>
            {choices.length > 0 && <Text variant="caption">{choices.join(' · ')}</Text>}
            {note ? <Text variant="caption">“{note}”</Text> : null}
          </View>
          <Text variant="strong">{formatNaira(qty * unitKobo)}</Text>
        </View>
      ))}
      {order.note ? <Notice icon="chatbox-ellipses-outline" message={order.note} /> : null}
      <Divider />
      <Totals lines={feeLines} total={{ label: 'Total', value: formatNaira(order.totalKobo) }} />
    </Card>
  );
}
