import type { Booking } from '@rumfa/contract/bookings/schemas';
import { formatPhone } from '@rumfa/contract/core/contact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallButton } from '@/components/shared/CallButton';
import { MessageCustomerButton } from '@/components/shared/chat/MessageCustomerButton';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export function BookingCustomerCard({ booking }: { booking: Booking }): ReactNode {
  const { customerId, customerName, customerPhone, note } = booking;
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">{customerName}</Text>
          <Text variant="caption">
            {customerPhone ? formatPhone(customerPhone) : 'No phone number'}
          </Text>
        </View>
        {customerId !== null && <MessageCustomerButton bookingId={booking.id} />}
        <CallButton name={customerName} phone={customerPhone} />
      </View>
      {note ? <Notice icon="chatbox-ellipses-outline" message={note} /> : null}
    </Card>
  );
}
