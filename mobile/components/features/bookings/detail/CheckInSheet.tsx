import { zodResolver } from '@hookform/resolvers/zod';
import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormText } from '@/components/shared/form/FormText';
import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { useBookingCheckIn } from '@/lib/endpoints/bookings';

import { type BookingSheetProps, closeOnSuccess, getBookingKey } from './booking-sheet';

export function CheckInSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const { mutate, isPending } = useBookingCheckIn();
  // Fixed at mount, because the refetch after a check-in arrives before the sheet closes.
  const [title] = useState(booking.roomNumber ? 'Move to another room' : 'Check in guest');
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(bookingEndpoints.bookingCheckIn.body),
    defaultValues: { roomNumber: '' },
  });
  const checkInGuest = handleSubmit((body) =>
    closeOnSuccess(
      mutate({ ...getBookingKey(booking), body }, ({ message }) =>
        setError('roomNumber', { message }),
      ),
      `${booking.customerName} is in room ${body.roomNumber}.`,
      onClose,
    ),
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<MutationButton label={title} isLoading={isPending} onPress={checkInGuest} />}
    >
      <FormText
        control={control}
        name="roomNumber"
        label="Room number"
        hint={`${booking.customerName} booked: ${booking.serviceName}`}
        autoFocus
        autoCapitalize="characters"
      />
    </Sheet>
  );
}
