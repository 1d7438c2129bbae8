import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import { lagosInstant, lagosTime } from '@rumfa/contract/core/lagos-time';
import type { ServiceFields } from '@rumfa/contract/services/schemas';
import {
  addService,
  type CustomerBookingRequest,
  fetchSlots,
  placeBooking,
  placePaidBooking,
} from '@rumfa/dev/actors/bookings';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import type { Stack } from '@rumfa/dev/stack';

import { newOwner } from './shop';

/** Tests start on Monday 1 March at 09:00. */
export const TODAY = '2027-03-01';
const WEDNESDAY = '2027-03-03';

export function toIsoTime(time: string, date = WEDNESDAY) {
  return lagosInstant(date, time).toISOString();
}

async function createVenue(
  stack: Stack,
  category: 'salon' | 'hotel',
  serviceFields: Partial<ServiceFields>,
) {
  const owner = await newOwner(stack, { category });
  const service = await addService(owner, serviceFields);
  const marketplace = marketplaceOf(stack);
  return {
    ...owner,
    service,
    marketplace,
    /** Calls one of a booking's merchant endpoints. */
    callBooking: (
      endpointName: keyof typeof bookingEndpoints,
      booking: { id: string },
      body?: object,
    ) =>
      owner.call(bookingEndpoints[endpointName], {
        branchId: owner.branchId,
        bookingId: booking.id,
        body,
      }),
    cancelAsCustomer: (booking: { id: string }) =>
      marketplace(bookingEndpoints.customerBookingCancel, { bookingId: booking.id }),
  };
}

/** A salon that is open 09:00–19:00 with one ₦8,000 service. Times are on Wednesday by default. */
export async function createSalon(stack: Stack, serviceFields: Partial<ServiceFields> = {}) {
  const venue = await createVenue(stack, 'salon', serviceFields);
  const { marketplace, service } = venue;
  return {
    ...venue,
    holdSlot: (time: string, request?: CustomerBookingRequest) =>
      placeBooking(marketplace, service, { start: toIsoTime(time), ...request }),
    bookSlot: (time: string, request?: CustomerBookingRequest) =>
      placePaidBooking(marketplace, service, { start: toIsoTime(time), ...request }),
    async listFreeTimes(otherService = service) {
      const slots = await fetchSlots(marketplace, otherService, WEDNESDAY);
      return slots.filter(({ placesLeft }) => placesLeft > 0).map(({ start }) => lagosTime(start));
    },
  };
}

/** A hotel with one ₦45,000 suite. */
export async function createHotel(stack: Stack, serviceFields: Partial<ServiceFields> = {}) {
  const venue = await createVenue(stack, 'hotel', {
    name: 'Suite',
    pricingType: 'per_night',
    priceKobo: 4_500_000,
    ...serviceFields,
  });
  return {
    ...venue,
    bookStay: (checkIn: string, checkOut: string) =>
      placePaidBooking(venue.marketplace, venue.service, { stay: { checkIn, checkOut } }),
  };
}
