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
        <View key={index} accessible>
          <View className="flex-row gap-3">
            <Text variant="strong" className="flex-1">
              {qty} × {name}
            </Text>
            <Text variant="strong">{formatNaira(qty * unitKobo)}</Text>
          </View>
          {choices.length > 0 && <Text>{choices.join(' · ')}</Text>}
          {note ? <Text color="ink">“{note}”</Text> : null}
        </View>
      ))}
      {order.note ? <Notice icon="chatbox-ellipses-outline" message={order.note} /> : null}
      <Divider />
      <Totals lines={feeLines} total={{ label: 'Total', value: formatNaira(order.totalKobo) }} />
    </Card>
  );
}
