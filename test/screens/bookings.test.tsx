import { describe, expect, test } from '@jest/globals';
import { calendarEndpoints } from '@rumfa/contract/bookings/calendar-endpoints';
import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import type { Booking } from '@rumfa/contract/bookings/schemas';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { datesBetween, lagosInstant } from '@rumfa/contract/core/lagos-time';
import { Refusal } from '@rumfa/contract/core/refusal';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import { DEFAULT_SERVICE_FIELDS, type Service } from '@rumfa/contract/services/schemas';
import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  createWorkplacePorts,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { BRANCH, NOW, WORKPLACE } from './support/workplace-fixtures';

const toIsoTime = (time: string, date = '2027-03-01') => lagosInstant(date, time).toISOString();
const toPage = (items) => ({ items, nextCursor: null });

const STYLIST = { id: '00000000-0000-4000-8000-000000000042', name: 'Bisi' };
const SERVICE: Service = {
  ...DEFAULT_SERVICE_FIELDS,
  id: '00000000-0000-4000-8000-000000000040',
  branchId: WORKPLACE.branchId,
  name: 'Wash and set',
  priceKobo: 800_000,
  resourceIds: [STYLIST.id],
};
const BOOKING: Booking = {
  id: '00000000-0000-4000-8000-000000000041',
  branchId: WORKPLACE.branchId,
  version: 1,
  serviceId: SERVICE.id,
  serviceName: SERVICE.name,
  pricingType: 'fixed',
  resourceId: STYLIST.id,
  resourceName: STYLIST.name,
  customerId: null,
  customerName: 'Ngozi Eze',
  customerPhone: '+2348035550112',
  note: null,
  start: toIsoTime('11:00'),
  end: toIsoTime('12:00'),
  status: 'confirmed',
  respondBy: null,
  roomNumber: null,
  priceKobo: 800_000,
  rateKobo: 800_000,
  paymentRef: null,
  paidPaymentRefs: [],
  paidKobo: 0,
  venuePaidKobo: 0,
  balanceKobo: 800_000,
  refundableKobo: 0,
  cancelWindowHr: 24,
  endReason: null,
  timeline: [],
  createdAt: NOW.toISOString(),
};

const ALL_DAY_BLOCK = {
  id: '00000000-0000-4000-8000-000000000044',
  start: toIsoTime('00:00'),
  end: toIsoTime('00:00', '2027-03-02'),
  serviceId: null,
  resourceId: null,
  roomCount: null,
  reason: 'Spa closed',
};
const SUMMARY = { hasServices: true, todayCount: 1, pendingCount: 0, overdueCount: 0 };

function createBookingPorts({
  service = SERVICE,
  booking = BOOKING,
  role = 'owner' as Workplace['role'],
} = {}) {
  const ports = createWorkplacePorts({ category: 'salon', role });
  ports.backend.setResponse(serviceEndpoints.serviceList, toPage([service]));
  ports.backend.setResponse(serviceEndpoints.serviceDetail, service);
  ports.backend.setResponse(serviceEndpoints.resourceList, { items: [STYLIST] });
  ports.backend.setResponse(calendarEndpoints.calendarBookingList, toPage([booking]));
  ports.backend.setResponse(calendarEndpoints.timeBlockList, toPage([]));
  ports.backend.setResponse(bookingEndpoints.bookingList, toPage([booking]));
  ports.backend.setResponse(bookingEndpoints.bookingDetail, booking);
  return ports;
}

test('the day view shows the bookings of every page', async () => {
  const ports = createBookingPorts();
  const secondBooking = {
    ...BOOKING,
    id: '00000000-0000-4000-8000-000000000043',
    customerName: 'Aisha Mohammed',
  };
  ports.backend.setResponse(calendarEndpoints.calendarBookingList, ({ query }) =>
    query.cursor ? toPage([secondBooking]) : { items: [BOOKING], nextCursor: 'page-2' },
  );
  await renderApp('/bookings', ports);

  expect(
    await screen.findByRole('button', {
      name: 'Wash and set, Aisha Mohammed, 11:00–12:00, Confirmed, Bisi',
    }),
  ).toBeOnTheScreen();
});

test("the week view counts each day's bookings", async () => {
  await renderApp('/bookings', createBookingPorts());
  await pressControl('Week', 'tab');

  expect(
    await screen.findByRole('button', { name: 'Monday 1 March, 1 booking' }),
  ).toBeOnTheScreen();
});

test('a branch with room types opens on the front desk', async () => {
  const ports = createBookingPorts({
    service: { ...SERVICE, pricingType: 'per_night' },
    booking: { ...BOOKING, pricingType: 'per_night', end: toIsoTime('12:00', '2027-03-03') },
  });
  ports.backend.setResponse(calendarEndpoints.roomNights, {
    roomTypes: [
      {
        serviceId: SERVICE.id,
        name: 'Suite',
        capacity: 2,
        nights: [{ date: '2027-03-01', roomsLeft: 1 }],
      },
    ],
  });
  await renderApp('/bookings', ports);

  expect(await screen.findByText('Arrivals · 1')).toBeOnTheScreen();
  expect(await screen.findByText('1 of 2 left')).toBeOnTheScreen();
});

test('staff can reschedule a confirmed booking but not cancel it', async () => {
  await renderApp(`/bookings/${BOOKING.id}`, createBookingPorts({ role: 'staff' }));

  expect(await screen.findByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).not.toBeOnTheScreen();
});

test('staff are told that a manager can cancel', async () => {
  await renderApp(`/bookings/${BOOKING.id}`, createBookingPorts({ role: 'staff' }));

  expect(await screen.findByText('A manager can cancel this booking.')).toBeOnTheScreen();
});

test('an unpaid request cannot be confirmed', async () => {
  await renderApp(
    '/bookings/list?tab=requests',
    createBookingPorts({ booking: { ...BOOKING, status: 'pending' } }),
  );

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a walk-in needs only a name', async () => {
  const ports = createBookingPorts();
  await renderApp('/bookings/new', ports);
  await typeText("Customer's name", 'Kemi');
  await pressControl('Add booking');

  expect(ports.backend.getRequests(bookingEndpoints.bookingCreate)).toMatchObject([
    { body: { serviceId: SERVICE.id, isWalkIn: true, customerName: 'Kemi' } },
  ]);
});

test("a retry that returns an earlier attempt's booking says who was booked", async () => {
  const ports = createBookingPorts();
  ports.backend.setResponse(bookingEndpoints.bookingCreate, BOOKING);
  await renderApp('/bookings/new', ports);
  await typeText("Customer's name", 'Kemi');
  await pressControl('Add booking');

  expect(screen.getByText(/Ngozi Eze was already booked/)).toBeOnTheScreen();
});

test('a walk-in who finds no free place is offered the next free times', async () => {
  const ports = createBookingPorts();
  ports.backend.setResponse(bookingEndpoints.bookingCreate, () => {
    throw new Refusal(409, { code: 'slot_full', message: 'That time is full. Choose another.' });
  });
  ports.backend.setResponse(calendarEndpoints.serviceSlots, {
    slots: [{ start: toIsoTime('10:00'), end: toIsoTime('11:00'), placesLeft: 1 }],
  });
  await renderApp('/bookings/new', ports);
  await typeText("Customer's name", 'Kemi');
  await pressControl('Add booking');

  expect(screen.getByText(/Choose one of the next free times/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: '10:00, 1 left' })).toBeOnTheScreen();
});

test('a refused deletion stays explained and offers the bookings', async () => {
  const ports = createBookingPorts();
  ports.backend.setResponse(serviceEndpoints.serviceDelete, () => {
    throw new Refusal(409, { code: 'service_has_bookings', message: 'It has 1 open booking.' });
  });
  await renderApp(`/services/${SERVICE.id}`, ports);
  await pressControl('Delete service');
  await pressControl('Delete');
  await advanceTimers(10_000);

  expect(screen.getByText('It has 1 open booking.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();

  await pressControl('See bookings');
  expect(await screen.findByText('Ngozi Eze')).toBeOnTheScreen();
});

test('the slot preview follows the timing fields', async () => {
  await renderApp('/services/new', createBookingPorts());
  await typeText('Gap afterwards', '30');

  expect(
    await screen.findByText('A place that is booked at 08:00 is free again at 09:30.'),
  ).toBeOnTheScreen();
});

test('an invalid duration does not prevent saving once the service becomes a room type', async () => {
  const ports = createBookingPorts();
  await renderApp('/services/new', ports);
  await typeText('Name', 'Suite');
  await typeText('Price', '45,000');
  await typeText('How long it takes', '');
  await pressControl('Per night', 'radio');
  await pressControl('Save room type');

  expect(ports.backend.getRequests(serviceEndpoints.serviceCreate)).toMatchObject([
    { body: { pricingType: 'per_night' } },
  ]);
});

test('saving a service sends only the edited fields', async () => {
  const ports = createBookingPorts();
  await renderApp('/services', ports);
  await pressControl(/Wash and set/);
  await typeText('Price', '9,000');
  await pressControl('Save service');

  expect(ports.backend.getRequests(serviceEndpoints.serviceUpdate).map(({ body }) => body)).toEqual(
    [{ priceKobo: 900_000 }],
  );
});

test('removing a stylist first lists their bookings', async () => {
  const ports = createBookingPorts();
  ports.backend.setResponse(calendarEndpoints.affectedBookingList, { count: 1, items: [BOOKING] });
  await renderApp('/services/resources', ports);
  await pressControl('Remove Bisi');

  expect(await screen.findByText('This affects 1 booking')).toBeOnTheScreen();
});

test("today's booking opens offline without having been opened before", async () => {
  const ports = createBookingPorts({ booking: { ...BOOKING, note: 'Tender scalp' } });
  ports.backend.setResponse(bookingEndpoints.bookingSummary, SUMMARY);
  await renderApp('/', ports);
  await advanceTimers(50);
  ports.backend.isReachable = false;
  await pressControl(/^Ngozi Eze/);

  expect(await screen.findByText('Tender scalp')).toBeOnTheScreen();
});

test('adding a walk-in guest leads straight to check-in', async () => {
  const stay: Booking = {
    ...BOOKING,
    pricingType: 'per_night',
    end: toIsoTime('12:00', '2027-03-02'),
  };
  const ports = createBookingPorts({
    service: { ...SERVICE, pricingType: 'per_night' },
    booking: stay,
  });
  ports.backend.setResponse(bookingEndpoints.bookingCreate, stay);
  await renderApp('/bookings/new', ports);
  await typeText("Customer's name", 'Ngozi Eze');
  await pressControl('Add booking');

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('declining a request sends the chosen reason', async () => {
  const ports = createBookingPorts({
    booking: { ...BOOKING, status: 'pending', respondBy: BOOKING.start },
  });
  await renderApp(`/bookings/${BOOKING.id}`, ports);
  await pressControl('Decline');
  await pressControl('We are fully booked', 'radio');
  await pressControl('Decline request');

  expect(ports.backend.getRequests(bookingEndpoints.bookingDecline)).toMatchObject([
    { bookingId: BOOKING.id, body: { reason: 'We are fully booked' } },
  ]);
});

test('a booking that has started can be marked as a no-show', async () => {
  const ports = createBookingPorts({ booking: { ...BOOKING, start: toIsoTime('08:30') } });
  await renderApp(`/bookings/${BOOKING.id}`, ports);
  await pressControl('No-show');
  await pressControl('Mark as no-show');

  expect(ports.backend.getRequests(bookingEndpoints.bookingNoShow)).toMatchObject([
    { bookingId: BOOKING.id },
  ]);
});

test('"Bookings today" on Home opens today after the calendar was left on another date', async () => {
  const ports = createBookingPorts();
  ports.backend.setResponse(bookingEndpoints.bookingSummary, SUMMARY);
  await renderApp('/bookings', ports);
  await pressControl('Previous week');
  await screen.findByText('February 2027');
  await pressControl(/^Home/, 'tab');
  await pressControl('Bookings today: 1');

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

test("Home's next bookings include an unanswered request for today", async () => {
  const ports = createBookingPorts({
    booking: { ...BOOKING, status: 'pending', respondBy: BOOKING.start },
  });
  ports.backend.setResponse(bookingEndpoints.bookingSummary, SUMMARY);
  await renderApp('/', ports);

  expect(await screen.findByText('Ngozi Eze')).toBeOnTheScreen();
});

test('an occupied room stays reported beside the room number', async () => {
  const ports = createBookingPorts({ booking: { ...BOOKING, pricingType: 'per_night' } });
  ports.backend.setResponse(bookingEndpoints.bookingCheckIn, () => {
    throw new Refusal(409, { code: 'room_occupied', message: 'Room 4 is occupied.' });
  });
  await renderApp(`/bookings/${BOOKING.id}`, ports);
  await pressControl('Check in');
  await typeText('Room number', '4');
  await pressControl('Check in guest');
  await advanceTimers(10_000);

  expect(screen.getByText('Room 4 is occupied.')).toBeOnTheScreen();
});

test('a stay that ended without a check-in offers check-out instead', async () => {
  const ports = createBookingPorts({ booking: { ...BOOKING, pricingType: 'per_night' } });
  await renderApp(`/bookings/${BOOKING.id}`, ports, { now: lagosInstant('2027-03-01', '13:00') });

  expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
});

test('the front desk does not list a block on all services', async () => {
  const ports = createBookingPorts({
    service: { ...SERVICE, pricingType: 'per_night' },
    booking: { ...BOOKING, pricingType: 'per_night' },
  });
  ports.backend.setResponse(calendarEndpoints.timeBlockList, toPage([ALL_DAY_BLOCK]));
  await renderApp('/bookings', ports);
  await screen.findByText('Arrivals · 1');

  expect(screen.queryByText(/Spa closed/)).not.toBeOnTheScreen();
});

test('the timeline labels an all-day block as such', async () => {
  const ports = createBookingPorts();
  ports.backend.setResponse(calendarEndpoints.timeBlockList, toPage([ALL_DAY_BLOCK]));
  await renderApp('/bookings', ports);

  expect(
    await screen.findByRole('button', { name: 'Blocked, Mon 1 Mar, all day, Spa closed' }),
  ).toBeOnTheScreen();
});

test('the front desk marks a stay that ended without a check-in', async () => {
  const ports = createBookingPorts({
    service: { ...SERVICE, pricingType: 'per_night' },
    booking: { ...BOOKING, pricingType: 'per_night' },
  });
  await renderApp('/bookings', ports, { now: lagosInstant('2027-03-01', '13:00') });

  expect(await screen.findByText('Missed check-in')).toBeOnTheScreen();
});

describe("a new booking follows the calendar's filter", () => {
  const SUITE: Service = {
    ...SERVICE,
    id: '00000000-0000-4000-8000-000000000045',
    name: 'Suite',
    pricingType: 'per_night',
    resourceIds: [],
  };

  test.each([
    ['All rooms', { serviceId: SUITE.id }],
    ['Bisi', { serviceId: SERVICE.id, resourceId: STYLIST.id }],
  ])('%s', async (filterLabel, expectedBody) => {
    const ports = createBookingPorts();
    ports.backend.setResponse(serviceEndpoints.serviceList, toPage([SERVICE, SUITE]));
    await renderApp('/bookings', ports);
    await pressControl(/^Show/);
    await pressControl(filterLabel, 'radio');
    await pressControl('New booking');
    await typeText("Customer's name", 'Kemi');
    await pressControl('Add booking');

    expect(ports.backend.getRequests(bookingEndpoints.bookingCreate)).toMatchObject([
      { body: expectedBody },
    ]);
  });
});

test('opening hours list the affected bookings only after an edit', async () => {
  const ports = createBookingPorts();
  ports.backend.setResponse(calendarEndpoints.affectedBookingList, { count: 1, items: [BOOKING] });
  await renderApp('/profile/hours', ports);
  await pressControl(/^Monday/);
  expect(ports.backend.getRequests(calendarEndpoints.affectedBookingList)).toEqual([]);

  await pressControl('Open on this day', 'switch');
  await pressControl('Done');
  expect(await screen.findByText('This affects 1 booking')).toBeOnTheScreen();
});

describe('an unpaid balance', () => {
  async function renderStartedBooking(changes: Partial<Booking> = {}) {
    const booking = { ...BOOKING, start: toIsoTime('08:30'), ...changes };
    const ports = createBookingPorts({ booking });
    await renderApp(`/bookings/${BOOKING.id}`, ports);
    return ports.backend;
  }

  test('stops completion until the user says whether it was paid', async () => {
    const backend = await renderStartedBooking();
    await pressControl('Complete');
    await pressControl('Complete booking');

    expect(screen.getByText('Choose whether it has been paid.')).toBeOnTheScreen();
    expect(backend.getRequests(bookingEndpoints.bookingComplete)).toEqual([]);
  });

  test.each([
    ['Paid ₦8,000.00 at the venue', true],
    ['Not paid yet', false],
  ])('is completed as "%s" when that is chosen', async (choice, isBalancePaidAtVenue) => {
    const backend = await renderStartedBooking();
    await pressControl('Complete');
    await pressControl(choice, 'radio');
    await pressControl('Complete booking');

    expect(backend.getRequests(bookingEndpoints.bookingComplete)).toMatchObject([
      { body: { isBalancePaidAtVenue } },
    ]);
  });

  test('is not asked about when the booking is paid in full', async () => {
    const backend = await renderStartedBooking({ paidKobo: 800_000, balanceKobo: 0 });
    await pressControl('Complete');
    await pressControl('Complete booking');

    expect(backend.getRequests(bookingEndpoints.bookingComplete)).toHaveLength(1);
  });

  test('is recorded as paid at the venue only after its amount is confirmed', async () => {
    const backend = await renderStartedBooking();
    await pressControl('Collect ₦8,000.00');
    await pressControl('Paid at the venue');
    expect(backend.getRequests(bookingEndpoints.bookingVenuePayment)).toEqual([]);

    await pressControl('Record ₦8,000.00 as paid');
    expect(backend.getRequests(bookingEndpoints.bookingVenuePayment)).toHaveLength(1);
  });
});

describe('a branch that is open 18:00–03:00 and closed on Monday', () => {
  function createNightBranchPorts() {
    const ports = createBookingPorts();
    const hours = BRANCH.hours.map((_, weekday) => ({
      open: '18:00',
      close: '03:00',
      closed: weekday === 1,
    }));
    ports.backend.setResponse(businessEndpoints.branchDetail, { ...BRANCH, hours });
    ports.backend.setResponse(calendarEndpoints.calendarBookingList, toPage([]));
    return ports;
  }

  test("shows the end of Sunday's shift on Monday", async () => {
    await renderApp('/bookings', createNightBranchPorts());

    expect(await screen.findByText(/^You are open until 03:00/)).toBeOnTheScreen();
  });

  test('suggests blocking the first hour of the shift', async () => {
    await renderApp('/bookings?date=2027-03-05', createNightBranchPorts());
    await pressControl('Block time');

    expect(screen.getByRole('button', { name: 'Start time: 18:00' })).toBeOnTheScreen();
  });

  test("blocks Friday's whole shift and none of Thursday's with All day", async () => {
    const ports = createNightBranchPorts();
    await renderApp('/bookings?date=2027-03-05', ports);
    await pressControl('Block time');
    await pressControl('All day', 'switch');
    await typeText('Reason', 'Private party');
    await pressControl('Save block');

    expect(ports.backend.getRequests(calendarEndpoints.timeBlockCreate)).toMatchObject([
      { body: { start: toIsoTime('03:00', '2027-03-05'), end: toIsoTime('03:00', '2027-03-06') } },
    ]);
  });
});

describe('at 02:00 on Tuesday, the rooms left are those of Monday night', () => {
  function renderHotelAtNight(url: string) {
    const ports = createBookingPorts({ service: { ...SERVICE, pricingType: 'per_night' } });
    ports.backend.setResponse(bookingEndpoints.bookingSummary, SUMMARY);
    ports.backend.setResponse(calendarEndpoints.roomNights, ({ query }) => {
      const nights = datesBetween(query.from, query.to).map((date) => ({
        date,
        roomsLeft: date === '2027-03-01' ? 1 : 3,
      }));
      return { roomTypes: [{ serviceId: SERVICE.id, name: 'Suite', capacity: 3, nights }] };
    });
    return renderApp(url, ports, { now: lagosInstant('2027-03-02', '02:00') });
  }

  test.each([
    ['/', '1 room left tonight'],
    ['/bookings', '1 of 3 left'],
  ])('%s shows "%s"', async (url, expectedText) => {
    await renderHotelAtNight(url);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the week view does not mark that night as past', async () => {
    await renderHotelAtNight('/bookings');
    await pressControl('Week', 'tab');

    expect(
      await screen.findByRole('button', { name: 'Suite, Monday 1 March, 1 left' }),
    ).toBeOnTheScreen();
  });
});
