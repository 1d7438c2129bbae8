import type { BookingSummary } from '@rumfa/contract/bookings/schemas';
import { isActionAllowed } from '@rumfa/contract/bookings/status';
import { describeMoment } from '@rumfa/contract/core/lagos-time';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { useBookingConfirm } from '@/lib/endpoints/bookings';
import { showToast } from '@/lib/toast';

interface RequestActionsProps {
  booking: BookingSummary;
  shape: 'compact' | 'block';
  onDecline(): void;
}

/** The deadline and the two answers for a pending booking. */
export function RequestActions({ booking, shape, onDecline }: RequestActionsProps): ReactNode {
  const now = useServerTime();
  const bookingConfirm = useBookingConfirm();

  async function confirmBooking(): Promise<void> {
    if (!(await bookingConfirm.mutate({ branchId: booking.branchId, bookingId: booking.id })))
      return;
    void notificationAsync(NotificationFeedbackType.Success);
    showToast('good', `${booking.customerName} is confirmed.`);
  }

  return (
    <View className="gap-2">
      <Text variant="label" color="caution">
        {booking.respondBy
          ? `Answer by: ${describeMoment(booking.respondBy, now)}`
          : 'The time is held while the customer pays.'}
      </Text>
      <View className="flex-row gap-2">
        <MutationButton
          label="Decline"
          shape={shape}
          fill="grey"
          className="flex-1"
          onPress={onDecline}
        />
        <MutationButton
          label="Confirm"
          shape={shape}
          className="flex-[2]"
          disabled={!isActionAllowed(booking, 'confirm', now)}
          isLoading={bookingConfirm.isPending}
          onPress={confirmBooking}
        />
      </View>
    </View>
  );
}
