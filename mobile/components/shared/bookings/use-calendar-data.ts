import type { DateRange } from '@rumfa/contract/bookings/calendar-endpoints';
import type { BookingSummary, TimeBlock } from '@rumfa/contract/bookings/schemas';
import type { Service } from '@rumfa/contract/services/schemas';

import { useAllPages } from '@/hooks/use-all-pages';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCalendarBookingList, useTimeBlockList } from '@/lib/endpoints/bookings';
import { useServiceList } from '@/lib/endpoints/services';
import type { QueryState } from '@/lib/store/define-query';

const PAGE_SIZE = 100;

export interface CalendarData {
  bookings: BookingSummary[];
  blocks: TimeBlock[];
}

export function useAllServices(): QueryState<Service[]> {
  const { branchId } = useWorkplace();
  return useAllPages(useServiceList({ branchId, query: { limit: PAGE_SIZE } }));
}

/** Home and the calendar both use this hook, so that they share one cached copy of today. */
export function useCalendarData({ from, to }: DateRange): QueryState<CalendarData> {
  const { branchId } = useWorkplace();
  const input = { branchId, query: { from, to, limit: PAGE_SIZE } };
  const bookingsQuery = useAllPages(useCalendarBookingList(input));
  const blocksQuery = useAllPages(useTimeBlockList(input));
  return {
    data: bookingsQuery.data &&
      blocksQuery.data && { bookings: bookingsQuery.data, blocks: blocksQuery.data },
    error: bookingsQuery.error ?? blocksQuery.error,
    isFetching: bookingsQuery.isFetching || blocksQuery.isFetching,
    refetch: () => Promise.all([bookingsQuery.refetch(), blocksQuery.refetch()]),
  };
}
