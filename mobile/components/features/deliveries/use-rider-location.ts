import type { Point } from '@rumfa/contract/core/fields';
import { deliveryLocation } from '@rumfa/contract/deliveries/events';
import type { Delivery } from '@rumfa/contract/deliveries/schemas';
import { type DeliveryStatus, isDeliveryLive } from '@rumfa/contract/deliveries/status';
import { useState } from 'react';

import { useSocketEvent } from '@/hooks/use-socket-event';

interface RiderLocation extends Point {
  deliveryId: string;
  /** The delivery's status at `locatedAt`, which determines the stop that `etaMin` refers to. */
  status: DeliveryStatus;
  etaMin: number | null;
  locatedAt: string;
}

function getFetchedLocation({
  id,
  status,
  riderLat,
  riderLng,
  etaMin,
  locatedAt,
}: Delivery): RiderLocation | null {
  if (riderLat === null || riderLng === null || locatedAt === null) return null;
  return { deliveryId: id, status, lat: riderLat, lng: riderLng, etaMin, locatedAt };
}

/** Returns `location`, unless `other` is a newer location of the same delivery. */
function selectNewerLocation(location: RiderLocation, other: RiderLocation | null): RiderLocation {
  if (other?.deliveryId !== location.deliveryId) return location;
  return Date.parse(other.locatedAt) > Date.parse(location.locatedAt) ? other : location;
}

/** The newest location from the query or the socket. An event re-renders only the caller. */
export function useRiderLocation(delivery: Delivery | null): RiderLocation | null {
  const [eventLocation, setEventLocation] = useState<RiderLocation | null>(null);

  useSocketEvent(deliveryLocation, (location) => {
    if (location.deliveryId === delivery?.id)
      setEventLocation((previous) => selectNewerLocation(location, previous));
  });

  if (!delivery || !isDeliveryLive(delivery.status)) return null;
  const fetchedLocation = getFetchedLocation(delivery);
  return eventLocation?.deliveryId === delivery.id
    ? selectNewerLocation(eventLocation, fetchedLocation)
    : fetchedLocation;
}
