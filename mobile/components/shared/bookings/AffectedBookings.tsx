import { formatBookingPeriod } from '@rumfa/contract/bookings/format';
import { type ScheduleChange, scheduleChangeSchema } from '@rumfa/contract/bookings/schemas';
import { countOf } from '@rumfa/contract/core/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWorkplace } from '@/hooks/use-workplace';
import { useAffectedBookingList } from '@/lib/endpoints/bookings';

interface AffectedBookingsProps {
  /** The unsaved change. Nothing is requested while it is invalid. */
  change: ScheduleChange;
  /** Defaults to the selected branch. */
  branchId?: string;
}

/** Warns about the upcoming bookings that conflict with `change`. Renders nothing when there are none. */
export function AffectedBookings({ change, branchId }: AffectedBookingsProps): ReactNode {
  const workplace = useWorkplace();
  const isValid = scheduleChangeSchema.safeParse(change).success;
  // Cloned, because the store freezes query arguments and react-hook-form mutates its values.
  const { data, error } = useAffectedBookingList(
    isValid ? { branchId: branchId ?? workplace.branchId, body: structuredClone(change) } : null,
  );

  if (isValid && error) return <Notice message="We could not check which bookings this affects." />;
  if (!data || data.count === 0) return null;
  return (
    <View className="gap-2 rounded-16 bg-caution-soft p-4">
      <Text role="alert" variant="heading" color="caution">
        This affects {countOf(data.count, 'booking')}
      </Text>
      <Text variant="caption" color="caution">
        Nothing is cancelled. Move or cancel each one yourself in Bookings.
      </Text>
      {data.items.map((booking) => (
        <View key={booking.id} accessible>
          <Text variant="strong" numberOfLines={1}>
            {booking.customerName} · {booking.serviceName}
          </Text>
          <Text variant="caption" color="ink-body">
            {formatBookingPeriod(booking)}
          </Text>
        </View>
      ))}
      {data.count > data.items.length && (
        <Text variant="label" color="caution">
          and {data.count - data.items.length} more
        </Text>
      )}
    </View>
  );
}
