import { randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';

import { bookingEndpoints, type CustomerBooking } from '@rumfa/contract/bookings/endpoints';
import { REGULAR_CUSTOMER } from '@rumfa/dev/actors/customer';

import { addSale, calculateBookingPrice } from '../model/money';
import { DAY_MS, getDayIndex, getLagosDate, MINUTE_MS } from '../model/time';
import type { Booking, Service } from '../model/types';
import type { Random } from '../random';
import type { World } from '../world';
import { ActionSkipped, defineAction, sendWithDuplicate } from './action';
import { isPayable, paySale, startPayment } from './checkout';

const SLOT_MS = 30 * MINUTE_MS;

/** Picks from few times, so that bookings compete for them. */
function pickStart({ model }: World, service: Service, random: Random): number {
  if (service.pricingType === 'per_night') return model.now + random.getInteger(0, 2) * DAY_MS;
  const nextSlotStart = Math.ceil(model.now / SLOT_MS) * SLOT_MS;
  return nextSlotStart + random.getInteger(0, 5) * SLOT_MS + random.pickItem([0, 0, DAY_MS]);
}

function createRequest(world: World, service: Service, random: Random) {
  const request = { id: randomUUID(), serviceId: service.id };
  const start = pickStart(world, service, random);
  if (service.pricingType === 'per_night') {
    const end = start + random.getInteger(1, 3) * DAY_MS;
    return { ...request, stay: { checkIn: getLagosDate(start), checkOut: getLagosDate(end) } };
  }
  const extraMinutes = service.pricingType === 'per_hour' ? random.pickItem([0, 10, 30]) : 0;
  return {
    ...request,
    start: new Date(start).toISOString(),
    durationMin: service.durationMin + extraMinutes,
  };
}

function parsePeriod({ version, start, end, resourceId }: CustomerBooking): Booking['period'] {
  return { version, resourceId, start: new Date(start).getTime(), end: new Date(end).getTime() };
}

function addBooking({ model }: World, service: Service, response: CustomerBooking): Booking {
  const booking: Booking = {
    shop: service.shop,
    id: response.id,
    service,
    period: parsePeriod(response),
    status: response.status,
    acknowledgedStatuses: [response.status],
    wasMoved: false,
    wasCancelledByMerchant: false,
    wasPaidAtVenue: false,
  };
  model.bookings.push(booking);
  return booking;
}

async function callBookingEndpoint(
  world: World,
  booking: Booking,
  name: keyof typeof bookingEndpoints,
  body?: object,
): Promise<CustomerBooking> {
  const { call, branchId } = world.getOwner(booking.shop);
  const response = await call(bookingEndpoints[name], { branchId, bookingId: booking.id, body });
  booking.acknowledgedStatuses.push(response.status);
  // An early check-out shortens the period, but the price is still that of the nights booked.
  if (response.status !== 'completed' && response.version > booking.period.version)
    booking.period = parsePeriod(response);
  return response;
}

function listActiveBookings({ model }: World): Booking[] {
  return model.bookings.filter(({ endedAt }) => !endedAt);
}

function listPendingBookings(world: World): Booking[] {
  return listActiveBookings(world).filter(({ status }) => status === 'pending');
}

function listConfirmedBookings(world: World): Booking[] {
  return listActiveBookings(world).filter(({ status }) => status !== 'pending');
}

function listStartedBookings(world: World): Booking[] {
  return listConfirmedBookings(world).filter(({ period }) => period.start <= world.model.now);
}

function listConfirmedStays(world: World): Booking[] {
  return listConfirmedBookings(world).filter(({ service }) => service.pricingType === 'per_night');
}

function calculateBalance(booking: Booking): number {
  return (
    (booking.finalPriceKobo ?? calculateBookingPrice(booking)) -
    (booking.advanceSale?.amountKobo ?? 0)
  );
}

function listBookingsWithBalance({ model }: World): Booking[] {
  return model.bookings.filter(
    (booking) =>
      booking.status === 'completed' &&
      calculateBalance(booking) > 0 &&
      !booking.wasPaidAtVenue &&
      !booking.balanceSale?.paidAt,
  );
}

export const bookingActions = {
  placeBooking: defineAction({
    weight: 12,
    listTargets: ({ model }) => model.services,
    async run(world, service, random) {
      const { shop } = service;
      const body = {
        ...createRequest(world, service, random),
        branchId: shop.branchId,
        customer: REGULAR_CUSTOMER,
      };
      const response = await sendWithDuplicate(random, () =>
        world.marketplace(bookingEndpoints.customerBookingCreate, { body }),
      );
      const booking = addBooking(world, service, response);
      booking.advanceSale = addSale(world.model, {
        shop,
        paymentRef: response.paymentRef!,
        amountKobo: calculateBookingPrice(booking),
        finishesWhenPaid: false,
      });
      await startPayment(world, booking.advanceSale, random);
    },
  }),

  addStaffBooking: defineAction({
    weight: 3,
    listTargets: ({ model }) => model.services,
    async run(world, service, random) {
      const { call, branchId } = world.getOwner(service.shop);
      const body = {
        ...createRequest(world, service, random),
        isWalkIn: random.getBoolean(),
        customerName: 'Ngozi Eze',
      };
      addBooking(
        world,
        service,
        await sendWithDuplicate(random, () =>
          call(bookingEndpoints.bookingCreate, { branchId, body }),
        ),
      );
    },
  }),

  payBooking: defineAction({
    weight: 3,
    listTargets: (world) =>
      world.model.bookings.filter(({ advanceSale }) => isPayable(world, advanceSale)),
    run: (world, { advanceSale }) => paySale(world, advanceSale!),
  }),

  confirmBooking: defineAction({
    weight: 6,
    listTargets: (world) =>
      listPendingBookings(world).filter(({ advanceSale }) => advanceSale?.chargeRef),
    run: (world, booking) => callBookingEndpoint(world, booking, 'bookingConfirm'),
  }),

  declineBooking: defineAction({
    weight: 1,
    listTargets: listPendingBookings,
    run: (world, booking) =>
      callBookingEndpoint(world, booking, 'bookingDecline', { reason: 'Fully booked' }),
  }),

  moveBooking: defineAction({
    weight: 3,
    listTargets: listActiveBookings,
    async run(world, booking, random) {
      const previousStart = booking.period.start;
      const start = new Date(pickStart(world, booking.service, random)).toISOString();
      const response = await callBookingEndpoint(world, booking, 'bookingReschedule', { start });
      if (parsePeriod(response).start !== previousStart) booking.wasMoved = true;
    },
  }),

  cancelBooking: defineAction({
    weight: 1,
    listTargets: listActiveBookings,
    async run(world, booking) {
      await callBookingEndpoint(world, booking, 'bookingCancel', { reason: 'Power cut' });
      booking.wasCancelledByMerchant = true;
    },
  }),

  cancelBookingAsCustomer: defineAction({
    weight: 3,
    listTargets: (world) => listActiveBookings(world).filter(({ advanceSale }) => advanceSale),
    async run({ marketplace }, booking) {
      const { status, paidKobo } = await marketplace(bookingEndpoints.customerBookingCancel, {
        bookingId: booking.id,
      });
      booking.acknowledgedStatuses.push(status);
      booking.customerCancellation = { wasPaid: paidKobo > 0 };
    },
  }),

  checkInGuest: defineAction({
    weight: 1,
    listTargets: (world) =>
      listConfirmedStays(world).filter(
        ({ period }) =>
          getDayIndex(period.start) <= getDayIndex(world.model.now) && period.end > world.model.now,
      ),
    run: (world, booking, random) =>
      callBookingEndpoint(world, booking, 'bookingCheckIn', {
        roomNumber: random.pickItem(['101', '102']),
      }),
  }),

  extendStay: defineAction({
    weight: 2,
    listTargets: listConfirmedStays,
    async run(world, booking) {
      const checkOut = getLagosDate(booking.period.end + DAY_MS);
      await callBookingEndpoint(world, booking, 'bookingExtend', { checkOut }).catch((error) => {
        // A concurrent move can take the stay past `checkOut`.
        throw error.body?.fields?.checkOut ? new ActionSkipped() : error;
      });
    },
  }),

  markNoShow: defineAction({
    weight: 1,
    listTargets: listStartedBookings,
    run: (world, booking) => callBookingEndpoint(world, booking, 'bookingNoShow'),
  }),

  completeBooking: defineAction({
    weight: 6,
    listTargets: listStartedBookings,
    async run(world, booking, random) {
      const { pricingType, priceKobo } = booking.service;
      const finalPriceKobo =
        pricingType === 'from' ? priceKobo + random.getInteger(10_000, 500_000) : undefined;
      await callBookingEndpoint(world, booking, 'bookingComplete', { finalPriceKobo });
      booking.finalPriceKobo = finalPriceKobo;
    },
  }),

  requestBalancePayment: defineAction({
    weight: 6,
    listTargets: (world) =>
      listBookingsWithBalance(world).filter(({ balanceSale }) => !balanceSale),
    async run(world, booking, random) {
      const { call, branchId } = world.getOwner(booking.shop);
      const { checkoutUrl } = await call(bookingEndpoints.bookingBalanceCheckout, {
        branchId,
        bookingId: booking.id,
      });
      booking.balanceSale ??= addSale(world.model, {
        shop: booking.shop,
        paymentRef: basename(checkoutUrl),
        amountKobo: calculateBalance(booking),
        finishesWhenPaid: true,
      });
      await startPayment(world, booking.balanceSale, random);
    },
  }),

  payBalanceAtVenue: defineAction({
    weight: 3,
    listTargets: listBookingsWithBalance,
    async run(world, booking) {
      const { venuePaidKobo } = await callBookingEndpoint(world, booking, 'bookingVenuePayment');
      if (venuePaidKobo === 0) throw new ActionSkipped();
      booking.wasPaidAtVenue = true;
    },
  }),
};
