import { formatBookingPeriod, formatTimeRange } from '@rumfa/contract/bookings/format';
import type { BookingSummary } from '@rumfa/contract/bookings/schemas';
import { hasMissedCheckIn, isInHouse } from '@rumfa/contract/bookings/status';
import { formatNaira } from '@rumfa/contract/core/money';
import { isNightly } from '@rumfa/contract/services/pricing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallButton } from '@/components/shared/CallButton';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';

import { describeBookedService, getBookingBadge } from './booking-labels';

interface BookingRowProps {
  booking: BookingSummary;
  /** For a list that is not grouped by day. A stay always shows its dates. */
  showsDate?: boolean;
}

export function BookingRow({ booking, showsDate }: BookingRowProps): ReactNode {
  const now = useServerTime();
  const owesBalance =
    booking.balanceKobo > 0 && (booking.status === 'completed' || isInHouse(booking));
  return (
    <Row
      title={booking.customerName}
      caption={describeBookedService(booking)}
      control={<CallButton name={booking.customerName} phone={booking.customerPhone} />}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
        <Text variant="chip">
          {showsDate || isNightly(booking)
            ? formatBookingPeriod(booking)
            : formatTimeRange(booking)}
        </Text>
        {hasMissedCheckIn(booking, now) ? (
          <Badge label="Missed check-in" tone="caution" />
        ) : (
          <Badge {...getBookingBadge(booking)} />
        )}
        {owesBalance && <Badge label={`Owes ${formatNaira(booking.balanceKobo)}`} tone="caution" />}
      </View>
    </Row>
  );
}
