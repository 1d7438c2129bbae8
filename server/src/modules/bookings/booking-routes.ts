import { bookingEndpoints as endpoints } from '@rumfa/contract/bookings/endpoints';
import { getPayPath } from '@rumfa/contract/public-pages/paths';
import { notFound } from '@rumfa/contract/core/refusal';

import { changeRoute, type Route, route } from '../../platform/routes';
import { type Reader, transact, type Tx } from '../../platform/runtime';
import { holdBranch } from '../businesses/change-branch';

import {
  type PaymentSummary,
  readPaymentSummary,
  recordVenuePayment,
  requestBalancePayment,
} from './booking-payments';
import { cancelAsCustomer, endBookingWithRefund } from './cancel-booking';
import { completeBooking, markNoShow } from './complete-booking';
import { createCustomerBooking, createStaffBooking } from './create-booking';
import { reassignBooking, rescheduleBooking } from './move-booking';
import {
  type BookingKey,
  type BookingView,
  listBookings,
  lockBooking,
  readBooking,
} from './queries';
import { confirmBooking, declineBooking } from './requests';
import { lockSchedule } from './schedule';
import { searchBookings } from './search-bookings';
import { checkInGuest, extendStay } from './stays';
import { readBookingSummary } from './summary';
import type { BookingRow } from './tables';

type BookingDetail = BookingView & PaymentSummary;
type Action = (booking: BookingRow) => Promise<void>;

async function readBookingDetail(reader: Reader, key: BookingKey): Promise<BookingDetail> {
  const booking = await readBooking(reader, key);
  return { ...booking, ...(await readPaymentSummary(reader, booking.id)) };
}

/** Runs `action` on the locked booking and returns the result. */
async function runAction(tx: Tx, key: BookingKey, action: Action): Promise<BookingDetail> {
  await action(await lockBooking(tx, key));
  return readBookingDetail(tx, key);
}

/** Like `runAction`, for an action that takes capacity or a room number. */
async function runScheduleAction(
  tx: Tx,
  key: Required<BookingKey>,
  action: Action,
): Promise<BookingDetail> {
  await lockSchedule(tx, key.branchId);
  return runAction(tx, key, action);
}

/** A booking that staff entered has no marketplace customer, so the marketplace API must not find it. */
function requireCustomerBooking<Booking extends BookingRow>(booking: Booking): Booking {
  if (booking.customerId === null) throw notFound('booking');
  return booking;
}

export const bookingRoutes: Route[] = [
  route(endpoints.bookingSummary, ({ params }, runtime) =>
    readBookingSummary(runtime, params.branchId),
  ),
  route(endpoints.bookingList, ({ params, query }, runtime) =>
    query.search
      ? searchBookings(runtime, params.branchId, query.search, query)
      : listBookings(runtime, params.branchId, query),
  ),
  route(endpoints.bookingDetail, ({ params }, runtime) => readBookingDetail(runtime, params)),
  changeRoute(endpoints.bookingCreate, async ({ caller, body }, tx) => {
    await createStaffBooking(tx, caller, body);
    return readBookingDetail(tx, { bookingId: body.id });
  }),
  changeRoute(endpoints.bookingConfirm, ({ caller, params }, tx) =>
    runAction(tx, params, (booking) => confirmBooking(tx, booking, caller.userName)),
  ),
  changeRoute(endpoints.bookingDecline, ({ caller, params, body }, tx) =>
    runAction(tx, params, (booking) => declineBooking(tx, booking, body.reason, caller.userName)),
  ),
  changeRoute(endpoints.bookingCancel, ({ caller, params, body }, tx) =>
    runAction(tx, params, (booking) =>
      endBookingWithRefund(tx, booking, 'cancel', { ...body, by: caller.userName }),
    ),
  ),
  changeRoute(endpoints.bookingNoShow, ({ caller, params }, tx) =>
    runAction(tx, params, (booking) => markNoShow(tx, booking, caller.userName)),
  ),
  changeRoute(endpoints.bookingComplete, ({ caller, params, body }, tx) =>
    runAction(tx, params, (booking) => completeBooking(tx, booking, body, caller.userName)),
  ),
  changeRoute(endpoints.bookingVenuePayment, ({ caller, params }, tx) =>
    runAction(tx, params, (booking) => recordVenuePayment(tx, booking, caller.userName)),
  ),
  changeRoute(endpoints.bookingReschedule, ({ caller, params, body }, tx) =>
    runScheduleAction(tx, params, (booking) =>
      rescheduleBooking(tx, booking, body, caller.userName),
    ),
  ),
  changeRoute(endpoints.bookingReassign, ({ caller, params, body }, tx) =>
    runScheduleAction(tx, params, (booking) =>
      reassignBooking(tx, booking, body.resourceId, caller.userName),
    ),
  ),
  changeRoute(endpoints.bookingCheckIn, ({ caller, params, body }, tx) =>
    runScheduleAction(tx, params, (booking) =>
      checkInGuest(tx, booking, body.roomNumber, caller.userName),
    ),
  ),
  changeRoute(endpoints.bookingExtend, ({ caller, params, body }, tx) =>
    runScheduleAction(tx, params, (booking) =>
      extendStay(tx, booking, body.checkOut, caller.userName),
    ),
  ),
  route(endpoints.bookingBalanceCheckout, async ({ params }, runtime) => {
    const { reference, amountKobo } = await transact(runtime, async (tx) => {
      await holdBranch(tx, params.branchId);
      return requestBalancePayment(tx, await lockBooking(tx, params));
    });
    return { checkoutUrl: runtime.settings.PUBLIC_URL + getPayPath(reference), amountKobo };
  }),
  changeRoute(endpoints.customerBookingCreate, async ({ body }, tx) => {
    await createCustomerBooking(tx, body);
    return readBookingDetail(tx, { bookingId: body.id });
  }),
  route(endpoints.customerBookingDetail, async ({ params }, runtime) =>
    requireCustomerBooking(await readBookingDetail(runtime, params)),
  ),
  changeRoute(endpoints.customerBookingCancel, ({ params }, tx) =>
    runAction(tx, params, (booking) => cancelAsCustomer(tx, requireCustomerBooking(booking))),
  ),
];
