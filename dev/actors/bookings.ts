import { randomUUID } from 'node:crypto';

import { calendarEndpoints, type SlotList } from '@rumfa/contract/bookings/calendar-endpoints';
import { bookingEndpoints, type CustomerBooking } from '@rumfa/contract/bookings/endpoints';
import type { Booking, BookingSummary, TimeBlock } from '@rumfa/contract/bookings/schemas';
import type { InputOf } from '@rumfa/contract/core/endpoint';
import { shiftDate } from '@rumfa/contract/core/lagos-time';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import {
  DEFAULT_SERVICE_FIELDS,
  type Resource,
  type Service,
  type ServiceFields,
} from '@rumfa/contract/services/schemas';

import type { Call } from '../api-client';
import { payAtCheckout, REGULAR_CUSTOMER } from './customer';
import type { Merchant } from './merchant';

export type CustomerBookingRequest = Partial<
  InputOf<typeof bookingEndpoints.customerBookingCreate>['body']
>;
type StaffBookingRequest = Partial<InputOf<typeof bookingEndpoints.bookingCreate>['body']>;

/** By default: ₦8,000, 60 minutes on a 30-minute grid, capacity 1, confirmed automatically. */
export function addService(
  { call, branchId }: Merchant,
  fields: Partial<ServiceFields> = {},
): Promise<Service> {
  return call(serviceEndpoints.serviceCreate, {
    branchId,
    body: {
      ...DEFAULT_SERVICE_FIELDS,
      id: randomUUID(),
      name: 'Wash and set',
      priceKobo: 800_000,
      ...fields,
    },
  });
}

export function addResource({ call, branchId }: Merchant, name: string): Promise<Resource> {
  return call(serviceEndpoints.resourceCreate, { branchId, body: { id: randomUUID(), name } });
}

export function addTimeBlock(
  { call, branchId }: Merchant,
  block: Pick<TimeBlock, 'start' | 'end'> & Partial<TimeBlock>,
): Promise<TimeBlock> {
  return call(calendarEndpoints.timeBlockCreate, {
    branchId,
    body: {
      id: randomUUID(),
      reason: 'Generator service',
      serviceId: null,
      resourceId: null,
      roomCount: null,
      ...block,
    },
  });
}

/** The first available service whose name contains `search`. */
export async function findService(
  marketplace: Call,
  branchId: string,
  search = '',
): Promise<Service> {
  const { items } = await marketplace(serviceEndpoints.listingServices, {
    branchId,
    query: { search },
  });
  const service = items.find(({ available }) => available);
  if (!service)
    throw new Error(`That branch has no available service${search && ` like "${search}"`}.`);
  return service;
}

export async function fetchDayBookings(
  { call, branchId }: Merchant,
  date: string,
): Promise<BookingSummary[]> {
  const { items } = await call(calendarEndpoints.calendarBookingList, {
    branchId,
    query: { from: date, to: shiftDate(date, 1), limit: 100 },
  });
  return items;
}

export async function fetchSlots(
  marketplace: Call,
  service: Service,
  date: string,
  durationMin?: number,
): Promise<SlotList['slots']> {
  const { slots } = await marketplace(calendarEndpoints.listingSlots, {
    branchId: service.branchId,
    serviceId: service.id,
    query: { from: date, to: shiftDate(date, 1), durationMin },
  });
  return slots;
}

/** `request` needs `start`, or `stay` for a room type. */
export function placeBooking(
  marketplace: Call,
  service: Service,
  request: CustomerBookingRequest,
): Promise<CustomerBooking> {
  return marketplace(bookingEndpoints.customerBookingCreate, {
    body: {
      id: randomUUID(),
      branchId: service.branchId,
      serviceId: service.id,
      customer: REGULAR_CUSTOMER,
      ...request,
    },
  });
}

export async function placePaidBooking(
  marketplace: Call,
  service: Service,
  request: CustomerBookingRequest,
): Promise<CustomerBooking> {
  const { id: bookingId, paymentRef } = await placeBooking(marketplace, service, request);
  if (paymentRef) await payAtCheckout(marketplace, paymentRef);
  return marketplace(bookingEndpoints.customerBookingDetail, { bookingId });
}

export function addStaffBooking(
  { call, branchId }: Merchant,
  service: Service,
  request: StaffBookingRequest,
): Promise<Booking> {
  return call(bookingEndpoints.bookingCreate, {
    branchId,
    body: {
      id: randomUUID(),
      serviceId: service.id,
      isWalkIn: false,
      customerName: 'Ngozi Eze',
      ...request,
    },
  });
}

/** Completes a confirmed booking at its current price. The clock must have reached its start. */
export function completeBooking(
  { call, branchId }: Merchant,
  booking: Pick<Booking, 'id' | 'priceKobo'>,
): Promise<Booking> {
  return call(bookingEndpoints.bookingComplete, {
    branchId,
    bookingId: booking.id,
    body: { finalPriceKobo: booking.priceKobo, isBalancePaidAtVenue: true },
  });
}
