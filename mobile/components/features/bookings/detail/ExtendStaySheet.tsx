import { MAX_RANGE_DAYS } from '@rumfa/contract/bookings/schemas';
import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { countOf } from '@rumfa/contract/core/words';
import { countNights } from '@rumfa/contract/services/pricing';
import { type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Totals } from '@/components/ui/Totals';
import { useBookingExtend } from '@/lib/endpoints/bookings';

import { StayAvailability } from '../StayAvailability';
import { type BookingSheetProps, closeOnSuccess, getBookingKey } from './booking-sheet';

export function ExtendStaySheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const { mutate, isPending } = useBookingExtend();
  // Fixed at mount, so that a retry after a timeout does not add the nights twice.
  const [originalCheckOut] = useState(lagosDate(booking.end));
  const [nightCount, setNightCount] = useState(1);
  const checkOut = shiftDate(originalCheckOut, nightCount);
  const nights = countOf(nightCount, 'night');

  function extendStay(): Promise<void> {
    return closeOnSuccess(
      mutate({ ...getBookingKey(booking), body: { checkOut } }),
      `The stay is ${nights} longer.`,
      onClose,
    );
  }

  return (
    <Sheet
      title="Extra nights"
      onClose={onClose}
      footer={
        <MutationButton
          label={`Add ${nights}`}
          disabled={nightCount === 0}
          isLoading={isPending}
          onPress={extendStay}
        />
      }
    >
      <Stepper
        label="Extra nights"
        min={1}
        max={MAX_RANGE_DAYS - countNights(booking)}
        value={nightCount}
        onChange={setNightCount}
      />
      <StayAvailability
        serviceId={booking.serviceId}
        stay={{ checkIn: originalCheckOut, checkOut }}
        excludedBookingId={booking.id}
      />
      <Totals
        lines={[
          {
            label: `${nights} at ${formatNaira(booking.rateKobo)}`,
            value: formatNaira(nightCount * booking.rateKobo),
          },
        ]}
      />
    </Sheet>
  );
}
