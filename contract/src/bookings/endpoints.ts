import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { calendarDate, id, text } from '../core/fields';
import { koboAmount } from '../core/money';
import { pageOf, pageQuery } from '../core/paging';
import { reasonSchema } from '../orders/schemas';
import {
  bookingSchema,
  bookingSummarySchema,
  boundedInstant,
  newCustomerBookingSchema,
  newStaffBookingSchema,
  roomNumberSchema,
} from './schemas';
import { bookingTabSchema } from './status';

const action = { method: 'POST', access: 'bookings', response: bookingSchema } as const;

// The timeline names members of staff, so customers do not get it.
const customerBookingSchema = bookingSchema.omit({ timeline: true });
export type CustomerBooking = z.input<typeof customerBookingSchema>;

export const bookingEndpoints = defineEndpoints({
  bookingSummary: {
    method: 'GET',
    path: '/branches/:branchId/booking-summary',
    access: 'bookings',
    summary: "Count today's bookings and those that need attention",
    response: z.object({
      todayCount: z.int().describe('Bookings that start today, except declined and cancelled ones'),
      pendingCount: z.int().describe('Requests that await an answer'),
      overdueCount: z.int().describe('Confirmed bookings whose end has passed'),
      hasServices: z.boolean(),
    }),
  },
  bookingList: {
    method: 'GET',
    path: '/branches/:branchId/bookings',
    access: 'bookings',
    summary: 'List one tab of bookings by start, the latest first for `done`',
    query: pageQuery.extend({
      tab: bookingTabSchema,
      search: text(120)
        .optional()
        .describe(
          "The start of the customer's name, surname or phone number. It searches every tab",
        ),
    }),
    response: pageOf(bookingSummarySchema),
  },
  bookingDetail: {
    method: 'GET',
    path: '/branches/:branchId/bookings/:bookingId',
    access: 'bookings',
    summary: 'Read a booking with its timeline',
    response: bookingSchema,
  },
  bookingCreate: {
    ...action,
    path: '/branches/:branchId/bookings',
    summary: 'Enter a walk-in or phone booking, which is confirmed at once',
    body: newStaffBookingSchema,
  },
  bookingConfirm: {
    ...action,
    path: '/branches/:branchId/bookings/:bookingId/confirm',
    summary: 'Confirm a pending request',
  },
  bookingDecline: {
    ...action,
    path: '/branches/:branchId/bookings/:bookingId/decline',
    summary: 'Decline a pending request and refund it',
    body: z.object({ reason: reasonSchema }),
  },
  bookingCancel: {
    ...action,
    access: 'refund',
    path: '/branches/:branchId/bookings/:bookingId/cancel',
    summary: 'Cancel a booking and refund it in full',
    body: z.object({ reason: reasonSchema }),
  },
  bookingReschedule: {
    ...action,
    path: '/branches/:branchId/bookings/:bookingId/reschedule',
    summary: 'Move a booking, keeping its length, price and payment',
    body: z.object({
      start: boundedInstant.describe(
        "A free slot's start, or for a stay any time on the new check-in date",
      ),
      resourceId: id
        .optional()
        .describe('By default the current resource, or else the first free one'),
    }),
  },
  bookingReassign: {
    ...action,
    path: '/branches/:branchId/bookings/:bookingId/reassign',
    summary: 'Give a booking to another resource at the same time',
    body: z.object({ resourceId: id }),
  },
  bookingNoShow: {
    ...action,
    path: '/branches/:branchId/bookings/:bookingId/no-show',
    summary: 'Record that the customer did not come; the money clears 24 hours later',
  },
  bookingComplete: {
    ...action,
    path: '/branches/:branchId/bookings/:bookingId/complete',
    summary: 'Complete a booking or check a guest out; the money clears 24 hours later',
    body: z.object({
      finalPriceKobo: koboAmount()
        .optional()
        .describe('Required for a `from` price, allowed for an early check-out'),
      isBalancePaidAtVenue: z.boolean().optional(),
    }),
  },
  bookingCheckIn: {
    ...action,
    path: '/branches/:branchId/bookings/:bookingId/check-in',
    summary: 'Check a guest in, or move them to another room',
    body: z.object({ roomNumber: roomNumberSchema }),
  },
  bookingExtend: {
    ...action,
    path: '/branches/:branchId/bookings/:bookingId/extend',
    summary: 'Add nights to a stay at its original rate',
    body: z.object({ checkOut: calendarDate }),
  },
  bookingVenuePayment: {
    ...action,
    access: 'collect',
    path: '/branches/:branchId/bookings/:bookingId/venue-payment',
    summary: 'Record that the balance was paid at the venue, outside the wallet',
  },
  bookingBalanceCheckout: {
    method: 'POST',
    access: 'collect',
    path: '/branches/:branchId/bookings/:bookingId/checkout',
    summary: 'Get a Paystack checkout link for the balance',
    response: z.object({ checkoutUrl: z.string(), amountKobo: z.int() }),
  },
  customerBookingCreate: {
    method: 'POST',
    path: '/marketplace/bookings',
    access: 'marketplace',
    summary: 'Book a slot or a stay. With a `paymentRef`, it is held for 15 minutes',
    body: newCustomerBookingSchema,
    response: customerBookingSchema,
  },
  customerBookingDetail: {
    method: 'GET',
    path: '/marketplace/bookings/:bookingId',
    access: 'marketplace',
    summary: 'Read a booking',
    response: customerBookingSchema,
  },
  customerBookingCancel: {
    method: 'POST',
    path: '/marketplace/bookings/:bookingId/cancel',
    access: 'marketplace',
    summary: 'Cancel a booking. A late cancellation is not refunded',
    response: customerBookingSchema,
  },
});
