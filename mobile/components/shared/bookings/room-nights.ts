import type { DateRange, RoomTypeNights } from '@rumfa/contract/bookings/calendar-endpoints';

import type { Tone } from '@/constants/theme';
import { useWorkplace } from '@/hooks/use-workplace';
import { useRoomNights } from '@/lib/endpoints/bookings';
import type { QueryState } from '@/lib/store/define-query';

/** The rooms left per night, for every room type or only for `serviceId`. */
export function useRoomTypeNights(
  query: DateRange & { excludedBookingId?: string },
  serviceId?: string,
): QueryState<RoomTypeNights[]> {
  const { branchId } = useWorkplace();
  const nightsQuery = useRoomNights({ branchId, query });
  return {
    ...nightsQuery,
    data: nightsQuery.data?.roomTypes.filter(
      (roomType) => !serviceId || roomType.serviceId === serviceId,
    ),
  };
}

export function getFewestRoomsLeft({ nights }: RoomTypeNights): number {
  return Math.min(...nights.map(({ roomsLeft }) => roomsLeft));
}

export function getRoomsLeftTone(roomsLeft: number): Tone {
  if (roomsLeft === 0) return 'bad';
  return roomsLeft === 1 ? 'caution' : 'good';
}
