import { formatDuration, formatTimeRange } from '@rumfa/contract/bookings/format';
import type { Booking } from '@rumfa/contract/bookings/schemas';
import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { countMinutes, countNights, isNightly } from '@rumfa/contract/services/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getBookingBadge } from '@/components/shared/bookings/booking-labels';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Totals, type TotalsLine } from '@/components/ui/Totals';

function listStayLines(stay: Booking): TotalsLine[] {
  return [
    { label: 'Check-in', value: formatLagos(stay.start, 'ddd D MMM, HH:mm') },
    { label: 'Check-out', value: formatLagos(stay.end, 'ddd D MMM, HH:mm') },
    { label: 'Nights', value: String(countNights(stay)) },
    ...(stay.roomNumber ? [{ label: 'Room', value: stay.roomNumber }] : []),
  ];
}

function listAppointmentLines(appointment: Booking): TotalsLine[] {
  return [
    { label: 'Date', value: formatLagos(appointment.start, 'dddd, D MMM YYYY') },
    {
      label: 'Time',
      value: `${formatTimeRange(appointment)} · ${formatDuration(countMinutes(appointment))}`,
    },
    ...(appointment.resourceName
      ? [{ label: 'Assigned to', value: appointment.resourceName }]
      : []),
  ];
}

export function BookingOverviewCard({ booking }: { booking: Booking }): ReactNode {
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <Text role="heading" variant="section" className="flex-1">
          {booking.serviceName}
        </Text>
        <Badge {...getBookingBadge(booking)} />
      </View>
      <Totals lines={isNightly(booking) ? listStayLines(booking) : listAppointmentLines(booking)} />
      {booking.endReason ? <Notice tone="neutral" message={booking.endReason} /> : null}
    </Card>
  );
}
