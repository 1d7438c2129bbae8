import { z } from 'zod';

import { timetableSchema } from '../businesses/hours';
import { phone } from '../core/contact';
import { calendarDate, id, instant, requiredText, text } from '../core/fields';
import { addMinutes, DAY_MINUTES, daysBetween, lagosDate } from '../core/lagos-time';
import { defineRefusals } from '../core/refusal';
import { customerSchema } from '../marketplace/customer';
import { orderSchema } from '../orders/schemas';
import { pricingTypeSchema, serviceFields, serviceSchema } from '../services/schemas';
import { bookingStatusSchema } from './status';

/** The longest date range, stay or time block. */
export const MAX_RANGE_DAYS = 92;
export const MAX_DAYS_AHEAD = 365;

/** An instant in a request, limited to the years that `calendarDate` allows. */
export const boundedInstant = instant.refine(
  (date) => calendarDate.safeParse(lagosDate(date)).success,
  'That date is out of range.',
);

export const bookingSummarySchema = z.object({
  id,
  branchId: id,
  serviceId: id,
  serviceName: z.string(),
  pricingType: pricingTypeSchema,
  resourceId: id.nullable(),
  resourceName: z.string().nullable(),
  customerName: z.string(),
  customerPhone: z.string().nullable(),
  start: instant,
  end: instant,
  status: bookingStatusSchema,
  priceKobo: z.int(),
  balanceKobo: z.int().describe('Still to be paid'),
  respondBy: instant
    .nullable()
    .describe('When a pending request is declined. Empty while it awaits payment'),
  roomNumber: z.string().nullable().describe('Set at check-in'),
});
export type BookingSummary = z.input<typeof bookingSummarySchema>;

export const bookingSchema = bookingSummarySchema.extend({
  version: z.int(),
  customerId: z.string().nullable().describe('Empty for a booking that staff entered'),
  note: z.string().nullable(),
  rateKobo: z.int().describe("The service's price when the booking was made"),
  paymentRef: z.string().nullable().describe('Empty when nothing is paid in advance'),
  paidKobo: z.int().describe('Paid through Paystack, before refunds'),
  venuePaidKobo: z.int(),
  refundableKobo: z.int(),
  paidPaymentRefs: z
    .array(z.string())
    .describe('The advance payment and any payments of a balance'),
  cancelWindowHr: z.int(),
  endReason: z.string().nullable().describe('Why it was declined or cancelled'),
  timeline: orderSchema.shape.timeline,
  createdAt: instant,
});
export type Booking = z.input<typeof bookingSchema>;

export const staySchema = z
  .object({ checkIn: calendarDate, checkOut: calendarDate })
  .refine(({ checkIn, checkOut }) => checkOut > checkIn, {
    path: ['checkOut'],
    message: 'Check-out must be after check-in.',
  })
  .refine(({ checkIn, checkOut }) => daysBetween(checkIn, checkOut) <= MAX_RANGE_DAYS, {
    path: ['checkOut'],
    message: `A stay can be at most ${MAX_RANGE_DAYS} nights.`,
  });
export type Stay = z.infer<typeof staySchema>;

const newBookingFields = z.object({
  id,
  serviceId: id,
  start: boundedInstant
    .optional()
    .describe("A slot's start. Required unless the service is a room type"),
  durationMin: serviceFields.shape.durationMin.optional().describe('For a `per_hour` service'),
  resourceId: id.optional().describe('By default, the first free resource'),
  stay: staySchema.optional().describe('Required for a room type'),
  note: text(500).optional(),
});
export type NewBookingFields = z.infer<typeof newBookingFields>;

export const newCustomerBookingSchema = newBookingFields.extend({
  branchId: id,
  customer: customerSchema,
});
export type NewCustomerBooking = z.infer<typeof newCustomerBookingSchema>;

export const newStaffBookingSchema = newBookingFields.extend({
  isWalkIn: z
    .boolean()
    .describe('Starts now, so `start`, the slot grid and the lead time do not apply'),
  customerName: requiredText(80, "Enter the customer's name."),
  customerPhone: phone.optional(),
});
export type NewStaffBooking = z.infer<typeof newStaffBookingSchema>;

export const roomNumberSchema = requiredText(20, 'Enter the room number.');

const blockScopeFields = z.object({
  start: boundedInstant,
  end: boundedInstant,
  serviceId: id.nullable().describe('Empty blocks every service except room types'),
  resourceId: id.nullable().describe('Empty blocks every resource'),
  roomCount: serviceFields.shape.capacity
    .nullable()
    .describe('For a room type, the rooms out of service. Empty means all'),
});
export type BlockScope = z.infer<typeof blockScopeFields>;

function validateBlockPeriod({ start, end }: BlockScope, context: z.RefinementCtx): void {
  if (end <= start) {
    context.addIssue({
      code: 'custom',
      path: ['end'],
      message: 'The end must be after the start.',
    });
  } else if (end > addMinutes(start, MAX_RANGE_DAYS * DAY_MINUTES)) {
    context.addIssue({
      code: 'custom',
      path: ['end'],
      message: `Block at most ${MAX_RANGE_DAYS} days at a time.`,
    });
  }
}

export const timeBlockSchema = blockScopeFields
  .extend({ id, reason: requiredText(120, 'Say why, so that the team knows.') })
  .superRefine(validateBlockPeriod);
export type TimeBlock = z.input<typeof timeBlockSchema>;

/** A change that is not saved yet. */
export const scheduleChangeSchema = z.object({
  timetable: timetableSchema.optional(),
  block: blockScopeFields.superRefine(validateBlockPeriod).optional(),
  service: serviceSchema.pick({ id: true, capacity: true, resourceIds: true }).optional(),
  deletedResourceId: id.optional(),
});
export type ScheduleChange = z.input<typeof scheduleChangeSchema>;

export const bookingRefusal = defineRefusals({
  time_past: 400,
  too_far_ahead: 400,
  slot_off_grid: 400,
  too_soon: 409,
  outside_hours: 409,
  slot_blocked: 409,
  slot_full: 409,
  service_unavailable: 409,
  booking_unpaid: 409,
  booking_expired: 409,
  booking_not_started: 409,
  booking_state_conflict: 409,
  stay_ended: 409,
  room_occupied: 409,
});
