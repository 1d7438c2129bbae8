import { type Stay, staySchema } from '@rumfa/contract/bookings/schemas';
import { formatDate } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import type { ReactNode } from 'react';

import { getFewestRoomsLeft, useRoomTypeNights } from '@/components/shared/bookings/room-nights';
import { Notice } from '@/components/ui/Notice';

interface StayAvailabilityProps {
  serviceId: string;
  stay: Stay;
  excludedBookingId?: string;
}

function RoomsLeftNotice({ serviceId, stay, excludedBookingId }: StayAvailabilityProps): ReactNode {
  const { data, error } = useRoomTypeNights(
    { from: stay.checkIn, to: stay.checkOut, excludedBookingId },
    serviceId,
  );
  if (!data)
    return (
      <Notice tone="neutral" icon="bed-outline" message={error?.message ?? 'Checking the rooms…'} />
    );
  const [roomType] = data;
  if (!roomType) return null;
  const fullNight = roomType.nights.find(({ roomsLeft }) => roomsLeft === 0);
  return fullNight ? (
    <Notice
      tone="bad"
      icon="bed-outline"
      message={`Full on the night of ${formatDate(fullNight.date, 'ddd D MMM')}.`}
    />
  ) : (
    <Notice
      tone="good"
      icon="bed-outline"
      message={`${countOf(getFewestRoomsLeft(roomType), 'room')} left. Check-out is ${formatDate(stay.checkOut, 'ddd D MMM')}.`}
    />
  );
}

/** Says whether a room is free on every night of `stay`, or why `stay` is invalid. */
export function StayAvailability(props: StayAvailabilityProps): ReactNode {
  const message = staySchema.safeParse(props.stay).error?.issues[0]?.message;
  return message ? (
    <Notice tone="bad" icon="alert-circle-outline" message={message} />
  ) : (
    <RoomsLeftNotice {...props} />
  );
}
