import { z } from 'zod';

import { addMinutes, lagosDate, type Moment } from '../core/lagos-time';
import { isNightly } from '../services/pricing';
import type { PricingType } from '../services/schemas';

export const bookingStatusSchema = z.enum([
  'pending',
  'confirmed',
  'declined',
  'rescheduled',
  'completed',
  'no_show',
  'cancelled',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const BOOKING_STATUS_NAMES: Record<BookingStatus, string> = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  declined: 'Declined',
  rescheduled: 'Rescheduled',
  completed: 'Completed',
  no_show: 'No-show',
  cancelled: 'Cancelled',
};

export const bookingTabSchema = z.enum(['requests', 'confirmed', 'done']);
export type BookingTab = z.infer<typeof bookingTabSchema>;

const CONFIRMED_STATUSES: BookingStatus[] = ['confirmed', 'rescheduled'];

/** The statuses that hold capacity. */
const ACTIVE_STATUSES: BookingStatus[] = ['pending', ...CONFIRMED_STATUSES];

export interface BookingState {
  status: BookingStatus;
  pricingType: PricingType;
  start: Moment;
  end: Moment;
  respondBy: Moment | null;
  roomNumber: string | null;
}

export function isAwaitingPayment({ status, respondBy }: BookingState): boolean {
  return status === 'pending' && respondBy === null;
}

export function isActiveBooking({ status }: BookingState): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function isConfirmed({ status }: BookingState): boolean {
  return CONFIRMED_STATUSES.includes(status);
}

export function isInHouse(booking: BookingState): boolean {
  return isConfirmed(booking) && booking.roomNumber !== null;
}

export function hasStarted({ start }: BookingState, now: Moment): boolean {
  return new Date(start) <= new Date(now);
}

/** True for a confirmed stay whose check-out time has passed without a check-in. */
export function hasMissedCheckIn(booking: BookingState, now: Moment): boolean {
  return (
    isNightly(booking) &&
    isConfirmed(booking) &&
    !isInHouse(booking) &&
    new Date(booking.end) <= new Date(now)
  );
}

export function isEarlyCheckOut(booking: BookingState, now: Moment): boolean {
  return isNightly(booking) && lagosDate(now) < lagosDate(booking.end);
}

export type BookingAction =
  | 'confirm'
  | 'decline'
  | 'reschedule'
  | 'reassign'
  | 'cancel'
  | 'noShow'
  | 'complete'
  | 'checkIn'
  | 'extend'
  | 'collect';

interface ActionRule {
  from: BookingStatus[];
  when?: (booking: BookingState, now: Moment) => boolean;
}

/** Decides both which buttons the app shows and what the server allows. */
const ACTION_RULES: Record<BookingAction, ActionRule> = {
  confirm: {
    from: ['pending'],
    when: ({ respondBy }, now) => respondBy !== null && new Date(respondBy) > new Date(now),
  },
  decline: { from: ['pending'] },
  reschedule: {
    from: ACTIVE_STATUSES,
    when: (booking) => !isInHouse(booking) && !isAwaitingPayment(booking),
  },
  reassign: { from: ACTIVE_STATUSES, when: (booking) => !isNightly(booking) },
  cancel: { from: ACTIVE_STATUSES, when: (booking) => !isInHouse(booking) },
  noShow: {
    from: CONFIRMED_STATUSES,
    when: (booking, now) => hasStarted(booking, now) && !isInHouse(booking),
  },
  complete: { from: CONFIRMED_STATUSES, when: hasStarted },
  checkIn: {
    from: CONFIRMED_STATUSES,
    when: (booking, now) =>
      isNightly(booking) &&
      lagosDate(booking.start) <= lagosDate(now) &&
      !hasMissedCheckIn(booking, now),
  },
  extend: { from: CONFIRMED_STATUSES, when: isNightly },
  collect: { from: [...CONFIRMED_STATUSES, 'completed'] },
};

export function isActionAllowed(
  booking: BookingState,
  action: BookingAction,
  now: Moment,
): boolean {
  const { from, when } = ACTION_RULES[action];
  return from.includes(booking.status) && (when?.(booking, now) ?? true);
}

/** Whether a customer who cancels at `now` gets a full refund. */
export function isCancellationFree(
  booking: BookingState & { cancelWindowHr: number; wasMoved: boolean },
  now: Date,
): boolean {
  const deadline = addMinutes(booking.start, -60 * booking.cancelWindowHr);
  return booking.status === 'pending' || booking.wasMoved || now <= deadline;
}
