import type { Point } from '@rumfa/contract/core/fields';
import type { Delivery } from '@rumfa/contract/deliveries/schemas';
import type { ReactNode } from 'react';

import { MapMarkerIcon } from '@/components/shared/location/MapMarkerIcon';
import type { MapMarker } from '@/lib/ports/maps';
import { usePorts } from '@/lib/ports/ports-context';

import { useRiderLocation } from './use-rider-location';

const BRANCH_MARKER = {
  id: 'branch',
  label: 'Your branch',
  icon: <MapMarkerIcon icon="storefront" fill="dark" />,
};
const CUSTOMER_MARKER = {
  id: 'customer',
  label: 'Customer',
  icon: <MapMarkerIcon icon="home" fill="dark" />,
};
const RIDER_MARKER = {
  id: 'rider',
  label: 'Rider',
  icon: <MapMarkerIcon icon="bicycle" fill="brand" />,
};

interface DeliveryMapProps {
  pickup: Point;
  dropoff: Point;
  delivery: Delivery | null;
}

export function DeliveryMap({ pickup, dropoff, delivery }: DeliveryMapProps): ReactNode {
  const { MapView } = usePorts();
  const riderLocation = useRiderLocation(delivery);
  const stopMarkers: MapMarker[] = [
    { ...BRANCH_MARKER, position: pickup },
    { ...CUSTOMER_MARKER, position: dropoff },
  ];

  if (!riderLocation) return <MapView markers={stopMarkers} path={[pickup, dropoff]} />;
  const remainingStops = delivery?.status === 'picked_up' ? [dropoff] : [pickup, dropoff];
  return (
    <MapView
      markers={[...stopMarkers, { ...RIDER_MARKER, position: riderLocation }]}
      path={[riderLocation, ...remainingStops]}
    />
  );
}
