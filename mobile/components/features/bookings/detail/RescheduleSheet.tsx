import { formatBookingPeriod } from '@rumfa/contract/bookings/format';
import { MAX_DAYS_AHEAD } from '@rumfa/contract/bookings/schemas';
import { formatLagos, lagosDate, lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import { countNights, isNightly } from '@rumfa/contract/services/pricing';
import { type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { useBookingReschedule, useBookingSlots } from '@/lib/endpoints/bookings';

import { ResourcePicker } from '../ResourcePicker';
import { getSlotRange, SlotPicker } from '../SlotPicker';
import { StayAvailability } from '../StayAvailability';
import { type BookingSheetProps, closeOnSuccess, getBookingKey } from './booking-sheet';

export function RescheduleSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const today = lagosDate(useServerTime());
  const { mutate, isPending } = useBookingReschedule();
  const currentDate = lagosDate(booking.start);
  const [date, setDate] = useState(currentDate < today ? today : currentDate);
  const [slotStart, setSlotStart] = useState<string>();
  const [resourceId, setResourceId] = useState<string>();
  const isStay = isNightly(booking);
  const slotsQuery = useBookingSlots(
    isStay ? null : { ...getBookingKey(booking), query: { ...getSlotRange(date), resourceId } },
  );
  const start = isStay && date !== currentDate ? lagosInstant(date).toISOString() : slotStart;
  const startLabel = start && formatLagos(start, isStay ? 'ddd D MMM' : 'ddd D MMM, HH:mm');

  function changeDate(newDate: string): void {
    setDate(newDate);
    setSlotStart(undefined);
  }

  async function moveBooking(): Promise<void> {
    if (!start) return;
    await closeOnSuccess(
      mutate({ ...getBookingKey(booking), body: { start, resourceId } }),
      `Moved to ${startLabel}.`,
      onClose,
    );
  }

  return (
    <Sheet
      title="Reschedule"
      onClose={onClose}
      footer={
        <MutationButton
          label={startLabel ? `Move to ${startLabel}` : 'Move booking'}
          disabled={!start}
          isLoading={isPending}
          onPress={moveBooking}
        />
      }
    >
      <Text color="ink-quiet" className="text-center">
        Booked for {formatBookingPeriod(booking)}
      </Text>
      {isStay ? (
        <>
          <DateField
            label="New check-in"
            value={date}
            minDate={today}
            maxDate={shiftDate(today, MAX_DAYS_AHEAD)}
            onChange={changeDate}
          />
          <StayAvailability
            serviceId={booking.serviceId}
            stay={{ checkIn: date, checkOut: shiftDate(date, countNights(booking)) }}
            excludedBookingId={booking.id}
          />
        </>
      ) : (
        <>
          <ResourcePicker
            serviceId={booking.serviceId}
            value={resourceId}
            onChange={setResourceId}
          />
          <SlotPicker
            date={date}
            slotsQuery={slotsQuery}
            selectedStart={slotStart}
            onChangeDate={changeDate}
            onSelect={setSlotStart}
          />
        </>
      )}
    </Sheet>
  );
}
