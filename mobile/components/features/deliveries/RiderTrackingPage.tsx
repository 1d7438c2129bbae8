import type { ReactNode } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { StackPage } from '@/components/shared/StackPage';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail } from '@/lib/endpoints/businesses';
import { useDeliveryLatest } from '@/lib/endpoints/deliveries';
import { useOrderDetail } from '@/lib/endpoints/orders';
import { navigateBack } from '@/lib/navigation';

import { RiderTracking } from './RiderTracking';

export function RiderTrackingPage({ orderId }: { orderId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const orderQuery = useOrderDetail({ branchId, orderId });
  const deliveryQuery = useDeliveryLatest({ branchId, orderId });
  const branchQuery = useBranchDetail({ branchId });

  if (!orderQuery.data) return <FallbackPage title="Rider" query={orderQuery} />;
  if (!deliveryQuery.data) return <FallbackPage title="Rider" query={deliveryQuery} />;
  if (!branchQuery.data) return <FallbackPage title="Rider" query={branchQuery} />;

  const order = orderQuery.data;
  if (order.addressLat === null || order.addressLng === null) {
    return (
      <StackPage title="Rider">
        <StatusMessage
          icon="bag-check-outline"
          title="No rider needed"
          message={`The customer collects order #${order.number}.`}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </StackPage>
    );
  }
  return (
    <RiderTracking
      order={order}
      delivery={deliveryQuery.data.delivery}
      pickup={branchQuery.data}
      dropoff={{ lat: order.addressLat, lng: order.addressLng }}
    />
  );
}
