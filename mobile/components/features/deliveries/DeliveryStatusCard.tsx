import { describeMoment, MINUTE_MS, SECOND_MS } from '@rumfa/contract/core/lagos-time';
import type { Delivery } from '@rumfa/contract/deliveries/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DELIVERY_BADGES, describeDelivery } from '@/components/shared/deliveries/delivery-labels';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';

import { useRiderLocation } from './use-rider-location';

/** The ETA of an older location is hidden. */
const STALE_AFTER_MS = 3 * MINUTE_MS;
const AGE_REFRESH_MS = 5 * SECOND_MS;

function describeLocationAge(locatedAt: string, now: number): string {
  const ageMs = now - Date.parse(locatedAt);
  if (ageMs < AGE_REFRESH_MS) return 'Seen just now';
  if (ageMs < MINUTE_MS) return `Seen ${Math.floor(ageMs / SECOND_MS)} seconds ago`;
  if (ageMs < 60 * MINUTE_MS) return `Last seen ${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return `Last seen: ${describeMoment(locatedAt, now)}`;
}

function describeMissingLocation({ status, partnerName, endedAt }: Delivery, now: number): string {
  if (endedAt) return describeMoment(endedAt, now);
  if (status === 'requested') return `Waiting for ${partnerName}`;
  return partnerName
    ? `${partnerName} has not shared a position`
    : 'On the map once they open the link';
}

/** The status, the ETA and the age of the rider's position. */
export function DeliveryStatusCard({ delivery }: { delivery: Delivery }): ReactNode {
  const now = useServerTime(AGE_REFRESH_MS);
  const location = useRiderLocation(delivery);
  const isStale = location !== null && now - Date.parse(location.locatedAt) >= STALE_AFTER_MS;
  const etaMin = location?.status === delivery.status && !isStale ? location.etaMin : null;
  const captionColor = isStale ? 'brand' : 'night-quiet';

  return (
    <View className="gap-1 rounded-24 bg-night p-5">
      <View className="flex-row items-start gap-3">
        {etaMin === null ? (
          <Text variant="section" color="paper" className="flex-1">
            {describeDelivery(delivery)}
          </Text>
        ) : (
          <Text variant="amount" color="paper" isTabular className="flex-1">
            {etaMin === 0 ? 'Arriving' : `${etaMin} min`}
          </Text>
        )}
        <Badge {...DELIVERY_BADGES[delivery.status]} />
      </View>
      {etaMin !== null && (
        <Text variant="strong" color="paper">
          {describeDelivery(delivery)}
        </Text>
      )}
      <View className="flex-row items-center gap-1.5 pt-1">
        <Icon
          name={location ? 'navigate-outline' : 'time-outline'}
          size={14}
          color={captionColor}
        />
        <Text variant="caption" color={captionColor} className="flex-1">
          {location
            ? describeLocationAge(location.locatedAt, now)
            : describeMissingLocation(delivery, now)}
        </Text>
      </View>
    </View>
  );
}
