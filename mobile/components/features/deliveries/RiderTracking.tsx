import type { Point } from '@rumfa/contract/core/fields';
import type { Delivery } from '@rumfa/contract/deliveries/schemas';
import { canRequestRider, isDeliveryLive } from '@rumfa/contract/deliveries/status';
import type { Order } from '@rumfa/contract/orders/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RequestRiderSheet } from '@/components/shared/deliveries/RequestRiderSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { usePermission } from '@/hooks/use-workplace';

import { CancelRiderSheet } from './CancelRiderSheet';
import { DeliveryDetailsCard } from './DeliveryDetailsCard';
import { DeliveryMap } from './DeliveryMap';
import { DeliveryStatusCard } from './DeliveryStatusCard';
import { RiderLinkActions } from './RiderLinkActions';

interface RiderTrackingProps {
  order: Order;
  delivery: Delivery | null;
  pickup: Point;
  dropoff: Point;
}

export function RiderTracking({ order, delivery, pickup, dropoff }: RiderTrackingProps): ReactNode {
  const canChangeDelivery = usePermission('deliveryChange');
  const requestSheet = useDisclosure();
  // Holds the delivery itself, so that the sheet never cancels one that replaced it meanwhile.
  const [deliveryToCancel, setDeliveryToCancel] = useState<Delivery | null>(null);
  const isRequestable = canRequestRider(order, delivery?.status ?? null);

  const footer = delivery?.riderLink ? (
    <RiderLinkActions riderLink={delivery.riderLink} orderNumber={order.number} />
  ) : (
    isRequestable && (
      <MutationButton
        label={delivery ? 'Request another rider' : 'Request a rider'}
        shape="block"
        onPress={requestSheet.open}
      />
    )
  );
  return (
    <StackPage title={`Rider for #${order.number}`} footer={footer}>
      {/* Outside the scroll view, so that a drag pans the map. */}
      <View className="mx-4 mb-3 h-[42%] overflow-hidden rounded-24 bg-paper">
        <DeliveryMap pickup={pickup} dropoff={dropoff} delivery={delivery} />
      </View>
      <PageScroll>
        {delivery ? (
          <DeliveryStatusCard delivery={delivery} />
        ) : (
          <Notice
            icon="bicycle-outline"
            message={
              isRequestable
                ? 'No rider yet. Request one to follow them here.'
                : 'A rider can be requested while an order is preparing or ready.'
            }
          />
        )}
        {delivery?.status === 'requested' && !canChangeDelivery && (
          <Text variant="caption" className="text-center">
            Taking too long? A manager can cancel this rider, and then you can request another.
          </Text>
        )}
        <DeliveryDetailsCard order={order} delivery={delivery} />
        {delivery && isDeliveryLive(delivery.status) && canChangeDelivery && (
          <MutationButton
            label="Cancel rider"
            icon="close-circle-outline"
            shape="compact"
            fill="white"
            onPress={() => setDeliveryToCancel(delivery)}
          />
        )}
      </PageScroll>
      {requestSheet.isOpen && <RequestRiderSheet order={order} onClose={requestSheet.close} />}
      {deliveryToCancel && (
        <CancelRiderSheet delivery={deliveryToCancel} onClose={() => setDeliveryToCancel(null)} />
      )}
    </StackPage>
  );
}
