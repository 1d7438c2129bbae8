import { calendarEndpoints } from '@rumfa/contract/bookings/calendar-endpoints';
import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';

import type { CacheTag } from '@/lib/store/cache-tags';
import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

const AVAILABILITY_TAGS: CacheTag[] = ['booking', 'service', 'branch'];

export const useBookingSummary = defineQuery(
  bookingEndpoints.bookingSummary,
  ['booking', 'service'],
  { offlinePriority: 'high' },
);
export const useBookingList = definePagedQuery(bookingEndpoints.bookingList, ['booking']);
export const useBookingDetail = defineQuery(bookingEndpoints.bookingDetail, ['booking', 'refund']);
export const useBookingCreate = defineMutation(bookingEndpoints.bookingCreate, ['booking']);
export const useBookingConfirm = defineMutation(bookingEndpoints.bookingConfirm, ['booking']);
export const useBookingDecline = defineMutation(bookingEndpoints.bookingDecline, [
  'booking',
  'refund',
]);
export const useBookingCancel = defineMutation(bookingEndpoints.bookingCancel, [
  'booking',
  'refund',
]);
export const useBookingReschedule = defineMutation(bookingEndpoints.bookingReschedule, ['booking']);
export const useBookingReassign = defineMutation(bookingEndpoints.bookingReassign, ['booking']);
export const useBookingNoShow = defineMutation(bookingEndpoints.bookingNoShow, ['booking']);
export const useBookingComplete = defineMutation(bookingEndpoints.bookingComplete, ['booking']);
export const useBookingCheckIn = defineMutation(bookingEndpoints.bookingCheckIn, ['booking']);
export const useBookingExtend = defineMutation(bookingEndpoints.bookingExtend, ['booking']);
export const useBookingVenuePayment = defineMutation(bookingEndpoints.bookingVenuePayment, [
  'booking',
]);
export const useBookingBalanceCheckout = defineMutation(bookingEndpoints.bookingBalanceCheckout, [
  'booking',
]);

export const useCalendarBookingList = definePagedQuery(calendarEndpoints.calendarBookingList, [
  'booking',
]);
export const useRoomNights = defineQuery(calendarEndpoints.roomNights, AVAILABILITY_TAGS);
export const useServiceSlots = defineQuery(calendarEndpoints.serviceSlots, AVAILABILITY_TAGS, {
  offlinePriority: 'none',
});
export const useBookingSlots = defineQuery(calendarEndpoints.bookingSlots, AVAILABILITY_TAGS, {
  offlinePriority: 'none',
});
export const useAffectedBookingList = defineQuery(
  calendarEndpoints.affectedBookingList,
  ['booking'],
  { offlinePriority: 'none' },
);
export const useTimeBlockList = definePagedQuery(calendarEndpoints.timeBlockList, ['booking']);
export const useTimeBlockCreate = defineMutation(calendarEndpoints.timeBlockCreate, ['booking']);
export const useTimeBlockDelete = defineMutation(calendarEndpoints.timeBlockDelete, ['booking']);
