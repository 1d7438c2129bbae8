import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import type { Booking, BookingSummary } from '@rumfa/contract/bookings/schemas';
import { isActiveBooking } from '@rumfa/contract/bookings/status';
import { pathFor } from '@rumfa/contract/core/endpoint';
import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import isDeepEqual from 'fast-deep-equal';
import { type ReactNode, useMemo } from 'react';

import { useCalendarData } from '@/components/shared/bookings/use-calendar-data';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBookingSummary } from '@/lib/endpoints/bookings';
import { fetchAndCache } from '@/lib/store/fetch-and-cache';
import type { AppThunk } from '@/lib/store/store-hooks';

import { usePrefetch } from './use-prefetch';

const MAX_PREFETCHED_BOOKINGS = 50;

function prefetchBookingIfOutdated(summary: BookingSummary): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const input = { branchId: summary.branchId, bookingId: summary.id, query: {} };
    const path = pathFor(bookingEndpoints.bookingDetail, input);
    const cachedBooking = getState().offlineCache.entriesByPath[path]?.data as Booking | undefined;
    const matchesSummary = isDeepEqual(cachedBooking, { ...cachedBooking, ...summary });
    if (!matchesSummary) await dispatch(fetchAndCache(bookingEndpoints.bookingDetail, input, {}));
  };
}

function TodayPrefetch(): ReactNode {
  const today = lagosDate(useServerTime());
  const bookings = useCalendarData({ from: today, to: shiftDate(today, 1) }).data?.bookings;

  const activeBookings = useMemo(
    () => (bookings ?? []).filter(isActiveBooking).slice(0, MAX_PREFETCHED_BOOKINGS),
    [bookings],
  );
  usePrefetch(activeBookings, prefetchBookingIfOutdated);

  return null;
}

/** Keeps today's unfinished bookings in the offline cache, even if never opened. It draws nothing. */
export function BookingPrefetch(): ReactNode {
  const { branchId } = useWorkplace();
  return useBookingSummary({ branchId }).data?.hasServices === true && <TodayPrefetch />;
}
