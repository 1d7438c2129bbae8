import type { BookingSummary } from '@rumfa/contract/bookings/schemas';
import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ReasonSheet } from '@/components/shared/ReasonSheet';
import { Notice } from '@/components/ui/Notice';
import { useBookingCancel, useBookingDecline, useBookingNoShow } from '@/lib/endpoints/bookings';

import { type BookingSheetProps, closeOnSuccess, getBookingKey } from './booking-sheet';

export function DeclineSheet({ booking, onClose }: BookingSheetProps<BookingSummary>): ReactNode {
  const { mutate, isPending } = useBookingDecline();
  return (
    <ReasonSheet
      title="Decline this request"
      message={`${booking.customerName} sees your reason and gets back anything they paid.`}
      suggestions={['We are fully booked', 'We are closed then', 'We are short of staff']}
      confirmLabel="Decline request"
      isLoading={isPending}
      onConfirm={(reason) =>
        closeOnSuccess(
          mutate({ ...getBookingKey(booking), body: { reason } }),
          'The request was declined.',
          onClose,
        )
      }
      onClose={onClose}
    />
  );
}

export function CancelSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const { mutate, isPending } = useBookingCancel();
  return (
    <ReasonSheet
      title="Cancel this booking"
      message={
        booking.refundableKobo > 0
          ? `${booking.customerName} gets ${formatNaira(booking.refundableKobo)} back and sees your reason.`
          : 'Its time becomes free for others.'
      }
      suggestions={['The customer asked', 'We are short of staff', 'Entered by mistake']}
      confirmLabel="Cancel booking"
      isLoading={isPending}
      onConfirm={(reason) =>
        closeOnSuccess(
          mutate({ ...getBookingKey(booking), body: { reason } }),
          'The booking was cancelled.',
          onClose,
        )
      }
      onClose={onClose}
    >
      {booking.venuePaidKobo > 0 && (
        <Notice
          message={`Return the ${formatNaira(booking.venuePaidKobo)} paid at the venue yourself.`}
        />
      )}
    </ReasonSheet>
  );
}

export function NoShowSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const { mutate, isPending } = useBookingNoShow();
  const outcome =
    booking.refundableKobo > 0
      ? `You keep the ${formatNaira(booking.refundableKobo)} paid.`
      : 'The time becomes free for others.';
  return (
    <ConfirmSheet
      icon="person-remove-outline"
      title="Mark as a no-show?"
      message={`${booking.customerName} did not come. ${outcome}`}
      confirmLabel="Mark as no-show"
      isDestructive
      isLoading={isPending}
      onConfirm={() =>
        closeOnSuccess(mutate(getBookingKey(booking)), 'Marked as a no-show.', onClose)
      }
      onClose={onClose}
    />
  );
}
