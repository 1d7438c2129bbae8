import type { OrderSummary } from '@rumfa/contract/orders/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { useDeliveryLatest } from '@/lib/endpoints/deliveries';

import { DELIVERY_BADGES, describeDelivery, getCarrierName } from './delivery-labels';

/** The order's latest delivery, as a link to tracking. Renders nothing when the order has none. */
export function RiderCard({ order }: { order: OrderSummary }): ReactNode {
  const canHaveDelivery = order.fulfilment === 'delivery' && order.status !== 'new';
  const { data, error } = useDeliveryLatest(
    canHaveDelivery ? { branchId: order.branchId, orderId: order.id } : null,
  );

  function openTracking(): void {
    router.push(`/orders/${order.id}/rider`);
  }

  if (error && !data) {
    return (
      <LinkRow
        icon="bicycle-outline"
        tone="neutral"
        title="Rider"
        caption="The details did not load"
        onPress={openTracking}
      />
    );
  }
  const delivery = data?.delivery;
  if (!delivery) return null;
  const badge = DELIVERY_BADGES[delivery.status];
  return (
    <Row
      leading={<IconDisc icon="bicycle-outline" tone={badge.tone} />}
      title={delivery.riderName ?? getCarrierName(delivery)}
      caption={describeDelivery(delivery)}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={openTracking}
    >
      <View className="flex-row pt-1">
        <Badge {...badge} />
      </View>
    </Row>
  );
}
