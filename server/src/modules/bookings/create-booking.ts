import {
  bookingRefusal,
  type NewBookingFields,
  type NewCustomerBooking,
  type NewStaffBooking,
} from '@rumfa/contract/bookings/schemas';
import { lagosDate, lagosInstant, lagosTime } from '@rumfa/contract/core/lagos-time';
import { idTaken } from '@rumfa/contract/core/refusal';
import { calculatePrice, isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';

import type { BranchMember } from '../../platform/callers';
import { json } from '../../platform/database';
import { invalidInput } from '../../platform/refusals';
import type { Tx } from '../../platform/runtime';
import { requestPayment } from '../payments/payment-rows';
import { readService } from '../services/queries';
import { findBooking } from './queries';
import { submitRequest } from './requests';
import { type Reservation, reserveSlot, reserveStay } from './reservations';
import { lockSchedule, resolveDuration } from './schedule';
import { insertSearchTerms } from './search-bookings';
import type { BookingRow } from './tables';
import { publishBookingUpdate } from './update-booking';

const UNPAID_HOLD_MINUTES = 15;

type NewBookingRow = Reservation &
  Pick<
    BookingRow,
    | 'id'
    | 'businessId'
    | 'status'
    | 'customerId'
    | 'customerName'
    | 'customerPhone'
    | 'note'
    | 'paymentRef'
  >;

function reserveCapacity(
  tx: Tx,
  service: Service,
  request: NewBookingFields & { isWalkIn?: boolean },
): Promise<Reservation> {
  const { stay, isWalkIn } = request;
  if (isNightly(service)) {
    if (!stay)
      throw invalidInput([{ path: 'stay', message: 'Choose the check-in and check-out dates.' }]);
    return reserveStay(tx, service, { ...stay, isWalkIn });
  }
  const currentMinute = lagosInstant(lagosDate(tx.now), lagosTime(tx.now));
  const start = isWalkIn ? currentMinute : request.start;
  if (!start) throw invalidInput([{ path: 'start', message: 'Choose a time.' }]);
  return reserveSlot(tx, service, {
    ...request,
    start,
    durationMin: resolveDuration(service, request.durationMin),
  });
}

async function insertBooking(
  tx: Tx,
  service: Service,
  row: NewBookingRow,
  entry: { what: string; by: string },
): Promise<BookingRow> {
  const booking = await tx.db
    .insertInto('bookings')
    .values({
      ...row,
      branchId: service.branchId,
      serviceId: service.id,
      serviceName: service.name,
      pricingType: service.pricingType,
      rateKobo: service.priceKobo,
      cancelWindowHr: service.cancelWindowHr,
      priceKobo: calculatePrice(service, row),
      timeline: json([{ at: tx.now.toISOString(), ...entry }]),
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(idTaken);
  await insertSearchTerms(tx, booking);
  publishBookingUpdate(tx, booking);
  return booking;
}

/** True when this request already created its booking. Refuses an id that another request used. */
async function isRepeatedRequest(
  tx: Tx,
  expected: Pick<BookingRow, 'id' | 'branchId' | 'customerId'>,
): Promise<boolean> {
  const existing = await findBooking(tx, { bookingId: expected.id });
  if (!existing) return false;
  if (existing.branchId !== expected.branchId || existing.customerId !== expected.customerId)
    throw idTaken();
  return true;
}

export async function createCustomerBooking(tx: Tx, request: NewCustomerBooking): Promise<void> {
  const { id, branchId, customer } = request;
  const { businessId } = await lockSchedule(tx, branchId);
  if (await isRepeatedRequest(tx, { id, branchId, customerId: customer.id })) return;

  const service = await readService(tx, request);
  if (!service.available)
    throw bookingRefusal('service_unavailable', `${service.name} cannot be booked right now.`);
  const reservation = await reserveCapacity(tx, service, request);
  const amountKobo = calculatePrice(service, reservation);
  const paymentRef =
    amountKobo === 0
      ? null
      : requestPayment(
          tx,
          {
            purpose: 'booking',
            subjectId: id,
            businessId,
            branchId,
            payerName: customer.name,
            payerEmail: customer.email ?? null,
            amountKobo,
          },
          UNPAID_HOLD_MINUTES,
        );
  const booking = await insertBooking(
    tx,
    service,
    {
      ...reservation,
      id,
      businessId,
      status: 'pending',
      customerId: customer.id,
      customerName: customer.name,
      customerPhone: customer.phone ?? null,
      note: request.note || null,
      paymentRef,
    },
    { what: 'Booked', by: customer.name },
  );
  if (!paymentRef) await submitRequest(tx, booking);
}

export async function createStaffBooking(
  tx: Tx,
  { branchId, businessId, userName }: BranchMember,
  request: NewStaffBooking,
): Promise<void> {
  const { id, customerName } = request;
  await lockSchedule(tx, branchId);
  if (await isRepeatedRequest(tx, { id, branchId, customerId: null })) return;

  const service = await readService(tx, { branchId, serviceId: request.serviceId });
  const reservation = await reserveCapacity(tx, service, request);
  await insertBooking(
    tx,
    service,
    {
      ...reservation,
      id,
      businessId,
      status: 'confirmed',
      customerId: null,
      customerName,
      customerPhone: request.customerPhone ?? null,
      note: request.note || null,
      paymentRef: null,
    },
    { what: request.isWalkIn ? 'Added as a walk-in' : 'Booked for the customer', by: userName },
  );
}
