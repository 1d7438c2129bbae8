import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { useDeliveryLatest } from '@/lib/endpoints/deliveries';

import { DELIVERY_BADGES, describeDelivery } from './delivery-labels';

/** The order's latest delivery, as a link to tracking. Renders nothing when the order has none. */
export function RiderCard({
  order: { id: orderId, branchId, deliveryStatus },
}: {
  order: OrderSummary;
}): ReactNode {
  const delivery = useDeliveryLatest(deliveryStatus ? { branchId, orderId } : null).data?.delivery;
  if (!deliveryStatus) return null;

  const badge = DELIVERY_BADGES[delivery?.status ?? deliveryStatus];
  return (
    <Row
      leading={<IconDisc icon="map-outline" tone={badge.tone} />}
      title={delivery?.riderName ?? delivery?.partnerName ?? 'Rider'}
      caption={delivery ? describeDelivery(delivery) : undefined}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={() => router.push(`/orders/${orderId}/rider`)}
    >
      <View className="flex-row pt-1">
        <Badge {...badge} />
      </View>
    </Row>
  );
}
