import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged, calendarDate, id, instant } from '../core/fields';
import { daysBetween } from '../core/lagos-time';
import { pageOf, pageQuery } from '../core/paging';
import { serviceFields } from '../services/schemas';
import {
  bookingSummarySchema,
  MAX_RANGE_DAYS,
  scheduleChangeSchema,
  timeBlockSchema,
} from './schemas';

const dateRangeFields = z.object({ from: calendarDate, to: calendarDate.describe('Exclusive') });
export type DateRange = z.infer<typeof dateRangeFields>;

function validateDateRange({ from, to }: DateRange, context: z.RefinementCtx): void {
  if (to <= from) {
    context.addIssue({ code: 'custom', path: ['to'], message: 'The end must be after the start.' });
  } else if (daysBetween(from, to) > MAX_RANGE_DAYS) {
    context.addIssue({
      code: 'custom',
      path: ['to'],
      message: `Ask for at most ${MAX_RANGE_DAYS} days at a time.`,
    });
  }
}

const pagedRangeQuery = pageQuery.extend(dateRangeFields.shape).superRefine(validateDateRange);

const slotFields = dateRangeFields.extend({
  durationMin: z.coerce
    .number<number>()
    .pipe(serviceFields.shape.durationMin)
    .optional()
    .describe('For a `per_hour` service'),
  resourceId: id.optional(),
});
export type SlotQuery = z.infer<typeof slotFields>;

const slotListSchema = z.object({
  slots: z.array(
    z.object({
      start: instant,
      end: instant,
      placesLeft: z.int().describe('0 when the slot is full'),
    }),
  ),
});
export type SlotList = z.input<typeof slotListSchema>;

const roomTypeNightsSchema = z.object({
  serviceId: id,
  name: z.string(),
  capacity: z.int(),
  nights: z.array(z.object({ date: z.string(), roomsLeft: z.int() })),
});
export type RoomTypeNights = z.infer<typeof roomTypeNightsSchema>;

const roomNightsSchema = z.object({ roomTypes: z.array(roomTypeNightsSchema) });

export const calendarEndpoints = defineEndpoints({
  calendarBookingList: {
    method: 'GET',
    path: '/branches/:branchId/calendar',
    access: 'bookings',
    summary: 'List the bookings in a date range, except declined and cancelled ones',
    query: pagedRangeQuery,
    response: pageOf(bookingSummarySchema),
  },
  serviceSlots: {
    method: 'GET',
    path: '/branches/:branchId/services/:serviceId/slots',
    access: 'bookings',
    summary: 'List the slots of the shifts that start in a date range',
    query: slotFields.superRefine(validateDateRange),
    response: slotListSchema,
  },
  bookingSlots: {
    method: 'GET',
    path: '/branches/:branchId/bookings/:bookingId/slots',
    access: 'bookings',
    summary: 'List the slots to which a booking could move',
    query: slotFields.omit({ durationMin: true }).superRefine(validateDateRange),
    response: slotListSchema,
  },
  roomNights: {
    method: 'GET',
    path: '/branches/:branchId/room-nights',
    access: 'bookings',
    summary: 'Count the rooms left per room type and night',
    query: dateRangeFields
      .extend({ excludedBookingId: id.optional().describe('A booking that is being moved') })
      .superRefine(validateDateRange),
    response: roomNightsSchema,
  },
  timeBlockList: {
    method: 'GET',
    path: '/branches/:branchId/time-blocks',
    access: 'bookings',
    summary: 'List the time blocks in a date range',
    query: pagedRangeQuery,
    response: pageOf(timeBlockSchema),
  },
  timeBlockCreate: {
    method: 'POST',
    path: '/branches/:branchId/time-blocks',
    access: 'blocks',
    summary: 'Block time, or take rooms out of service. No booking is cancelled',
    body: timeBlockSchema,
    response: timeBlockSchema,
  },
  timeBlockDelete: {
    method: 'DELETE',
    path: '/branches/:branchId/time-blocks/:blockId',
    access: 'blocks',
    summary: 'Remove a time block',
    response: acknowledged,
  },
  affectedBookingList: {
    method: 'POST',
    path: '/branches/:branchId/affected-bookings',
    access: 'bookings',
    summary:
      'Count the upcoming bookings that conflict with a proposed change, and list the first 20. Nothing is saved',
    body: scheduleChangeSchema,
    response: z.object({ count: z.int(), items: z.array(bookingSummarySchema) }),
  },
  listingSlots: {
    method: 'GET',
    path: '/marketplace/branches/:branchId/services/:serviceId/slots',
    access: 'marketplace',
    summary: 'List the slots of the shifts that start in a date range',
    query: slotFields.superRefine(validateDateRange),
    response: slotListSchema,
  },
  listingRoomNights: {
    method: 'GET',
    path: '/marketplace/branches/:branchId/room-nights',
    access: 'marketplace',
    summary: 'Count the rooms left per available room type and night',
    query: dateRangeFields.superRefine(validateDateRange),
    response: roomNightsSchema,
  },
});
