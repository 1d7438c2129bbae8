import { formatNaira } from '@rumfa/contract/core/money';
import { hasOrderEnded } from '@rumfa/contract/orders/edit-rules';
import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { RIDER_PROGRESS_LABELS } from '@/components/shared/deliveries/delivery-labels';
import { OrderLines } from '@/components/shared/orders/OrderLines';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { FULFILMENT_LABELS, getOrderBadge } from './order-labels';
import { OrderStatusIcon } from './OrderStatusIcon';
import { ReadyTime } from './ReadyTime';

export function OrderCard({
  order,
  children,
}: {
  order: OrderSummary;
  children: ReactNode;
}): ReactNode {
  const hasEnded = hasOrderEnded(order);
  const riderColor = order.deliveryStatus === 'failed' ? 'bad' : 'ink-body';
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(`/orders/${order.id}`)}
        className="gap-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          <OrderStatusIcon order={order} />
          <View className="flex-1 gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="heading">#{order.number}</Text>
              <Text variant="heading">{formatNaira(order.totalKobo)}</Text>
            </View>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="caption">{FULFILMENT_LABELS[order.fulfilment]}</Text>
              <Badge {...getOrderBadge(order)} />
            </View>
          </View>
        </View>
        <View className="gap-0.5">
          <Text variant="label" numberOfLines={1}>
            {order.customerName}
          </Text>
          {hasEnded ? (
            <Text color="ink" numberOfLines={2}>
              {order.items.map(({ qty, name }) => `${qty} × ${name}`).join(', ')}
            </Text>
          ) : (
            <OrderLines order={order} />
          )}
        </View>
        <ReadyTime order={order} />
        {order.deliveryStatus && !hasEnded && (
          <View className="flex-row items-center gap-2">
            <Icon name="bicycle-outline" size={18} color={riderColor} />
            <Text variant="label" color={riderColor} className="flex-1">
              {RIDER_PROGRESS_LABELS[order.deliveryStatus]}
            </Text>
          </View>
        )}
      </Pressable>
      {children}
    </Card>
  );
}
