import { randomUUID } from 'node:crypto';

import { calendarEndpoints } from '@rumfa/contract/bookings/calendar-endpoints';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import {
  addResource,
  addService,
  addStaffBooking,
  addTimeBlock,
  placeBooking,
} from '@rumfa/dev/actors/bookings';
import { createWeeklyHours, updateBranch } from '@rumfa/dev/actors/profile';
import { describe, expect, test } from 'vitest';

import { createSalon, TODAY, toIsoTime } from '../support/venue';
import { outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

const updateService = ({ call, branchId, service }, body) =>
  call(serviceEndpoints.serviceUpdate, { branchId, serviceId: service.id, body });

const deleteService = ({ call, branchId, service }) =>
  call(serviceEndpoints.serviceDelete, { branchId, serviceId: service.id });

async function listAffectedIds({ call, branchId }, body) {
  const { items } = await call(calendarEndpoints.affectedBookingList, { branchId, body });
  return items.map(({ id }) => id);
}

async function createSalonWithStylists(...names: string[]) {
  const salon = await createSalon(stack, { capacity: 5 });
  const stylistIds = (await Promise.all(names.map((name) => addResource(salon, name)))).map(
    ({ id }) => id,
  );
  await updateService(salon, { resourceIds: stylistIds });
  return { ...salon, stylistIds };
}

describe('capacity', () => {
  test('ten simultaneous requests for the last place give one booking', async () => {
    const salon = await createSalon(stack);
    const outcomes = await outcomesOf(Array.from({ length: 10 }, () => salon.holdSlot('10:00')));
    expect(outcomes).toEqual(['ok', ...Array(9).fill('slot_full')]);
  });

  test('a move and a new booking cannot both take the last place', async () => {
    const salon = await createSalon(stack);
    const booking = await salon.bookSlot('14:00');
    const outcomes = await outcomesOf([
      salon.callBooking('bookingReschedule', booking, { start: toIsoTime('10:00') }),
      salon.holdSlot('10:00'),
    ]);
    expect(outcomes).toEqual(['ok', 'slot_full']);
  });

  test('a repeated request returns the first booking', async () => {
    const salon = await createSalon(stack);
    const id = randomUUID();
    const [first, second] = await Promise.all([
      salon.holdSlot('10:00', { id }),
      salon.holdSlot('10:00', { id }),
    ]);
    expect(second).toEqual(first);
  });

  test('with 60 minutes, a 30-minute buffer and 09:00 taken, the next start is 10:30', async () => {
    const salon = await createSalon(stack, { bufferMin: 30, slotMin: 15 });
    await salon.bookSlot('09:00');
    expect((await salon.listFreeTimes())[0]).toBe('10:30');
    await expect(salon.holdSlot('10:15')).rejects.toMatchObject({ code: 'slot_full' });
  });

  test('a slot after midnight in an overnight shift is sold once', async () => {
    const salon = await createSalon(stack, { slotMin: 60 });
    await updateBranch(salon, { hours: createWeeklyHours('23:00', '03:00') });
    await salon.holdSlot('01:00', { start: toIsoTime('01:00', '2027-03-04') });
    expect(await salon.listFreeTimes()).toEqual(['23:00', '00:00', '02:00']);
  });
});

describe('impossible input', () => {
  test.each([
    ['off the grid', toIsoTime('10:10'), 'slot_off_grid'],
    ['in the past', toIsoTime('10:00', '2027-02-28'), 'time_past'],
    ['within the lead time', toIsoTime('10:30', TODAY), 'too_soon'],
    ['ending after closing', toIsoTime('18:30'), 'outside_hours'],
    ['more than a year ahead', toIsoTime('10:00', '2028-03-03'), 'too_far_ahead'],
    ['in year 0', '0000-01-01T00:00:00Z', 'invalid_input'],
    ['at the end of year 9999', '9999-12-31T23:59:00Z', 'invalid_input'],
  ])('a start %s is refused', async (_, start, code) => {
    const salon = await createSalon(stack, { leadTimeMin: 120 });
    await expect(placeBooking(salon.marketplace, salon.service, { start })).rejects.toMatchObject({
      code,
    });
  });

  test('a range of 93 days is refused', async () => {
    const { call, branchId } = await createSalon(stack);
    await expect(
      call(calendarEndpoints.calendarBookingList, {
        branchId,
        query: { from: TODAY, to: '2027-06-02' },
      }),
    ).rejects.toThrow('Ask for at most 92 days at a time.');
  });

  test('a block that ends before it starts is refused', async () => {
    await expect(
      addTimeBlock(await createSalon(stack), {
        start: toIsoTime('14:00'),
        end: toIsoTime('13:00'),
      }),
    ).rejects.toThrow('The end must be after the start.');
  });

  test('a fixed-price service cannot be booked for longer than it takes', async () => {
    const salon = await createSalon(stack);
    await expect(salon.holdSlot('10:00', { durationMin: 240 })).rejects.toThrow(
      'Wash and set takes 60 minutes.',
    );
  });
});

describe('rescheduling', () => {
  test('a booking does not block its own move, and keeps its id and payment', async () => {
    const salon = await createSalon(stack);
    const { id, paymentRef } = await salon.bookSlot('10:00');
    const moved = await salon.callBooking(
      'bookingReschedule',
      { id },
      { start: toIsoTime('10:30') },
    );
    expect(moved).toMatchObject({
      id,
      paymentRef,
      status: 'rescheduled',
      start: toIsoTime('10:30'),
    });
  });

  test('a rescheduled booking holds its new slot and frees the old one', async () => {
    const salon = await createSalon(stack, { slotMin: 60 });
    await salon.callBooking('bookingReschedule', await salon.bookSlot('09:00'), {
      start: toIsoTime('10:00'),
    });
    expect((await salon.listFreeTimes()).slice(0, 2)).toEqual(['09:00', '11:00']);
  });

  test('a moved request stays pending, and must be answered by its new start', async () => {
    const salon = await createSalon(stack, { autoConfirm: false });
    const start = toIsoTime('15:00', TODAY);
    const moved = await salon.callBooking('bookingReschedule', await salon.bookSlot('10:00'), {
      start,
    });
    expect(moved).toMatchObject({ status: 'pending', respondBy: start });
  });

  test('a move must respect the lead time', async () => {
    const salon = await createSalon(stack, { leadTimeMin: 120 });
    await expect(
      salon.callBooking('bookingReschedule', await salon.bookSlot('10:00'), {
        start: toIsoTime('10:00', TODAY),
      }),
    ).rejects.toMatchObject({ code: 'too_soon' });
  });
});

describe('walk-ins', () => {
  test('a walk-in starts now, off the grid and within the lead time', async () => {
    const salon = await createSalon(stack, { leadTimeMin: 120, autoConfirm: false });
    stack.clock.advance(7);
    expect(await addStaffBooking(salon, salon.service, { isWalkIn: true })).toMatchObject({
      status: 'confirmed',
      start: toIsoTime('09:07', TODAY),
    });
  });

  test('a walk-in cannot take an occupied chair', async () => {
    const salon = await createSalon(stack);
    await addStaffBooking(salon, salon.service, { start: toIsoTime('09:30', TODAY) });
    await expect(addStaffBooking(salon, salon.service, { isWalkIn: true })).rejects.toMatchObject({
      code: 'slot_full',
    });
  });
});

describe('resources', () => {
  test('a stylist with braids from 09:00 to 13:00 takes the first wash at 13:00', async () => {
    const salon = await createSalonWithStylists('Bisi');
    const braids = await addService(salon, {
      name: 'Braids',
      durationMin: 240,
      resourceIds: salon.stylistIds,
    });
    await placeBooking(salon.marketplace, braids, { start: toIsoTime('09:00') });
    await expect(salon.holdSlot('11:00')).rejects.toMatchObject({ code: 'slot_full' });
    expect((await salon.listFreeTimes())[0]).toBe('13:00');
  });

  test('two services cannot sell one stylist at the same moment', async () => {
    const salon = await createSalonWithStylists('Bisi');
    const braids = await addService(salon, { name: 'Braids', resourceIds: salon.stylistIds });
    const outcomes = await outcomesOf([
      salon.holdSlot('10:00'),
      placeBooking(salon.marketplace, braids, { start: toIsoTime('10:00') }),
    ]);
    expect(outcomes).toEqual(['ok', 'slot_full']);
  });

  test('a booking goes to the stylist who is not blocked', async () => {
    const salon = await createSalonWithStylists('Bisi', 'Amaka');
    await addTimeBlock(salon, {
      start: toIsoTime('09:00'),
      end: toIsoTime('12:00'),
      resourceId: salon.stylistIds[0],
    });
    expect((await salon.holdSlot('10:00')).resourceName).toBe('Amaka');
  });

  test('a booking can be reassigned to a free stylist without being moved', async () => {
    const salon = await createSalonWithStylists('Bisi', 'Amaka');
    const reassigned = await salon.callBooking('bookingReassign', await salon.bookSlot('10:00'), {
      resourceId: salon.stylistIds[1],
    });
    expect(reassigned).toMatchObject({ resourceName: 'Amaka', status: 'confirmed' });
  });

  test('a booking cannot be reassigned to a busy stylist', async () => {
    const salon = await createSalonWithStylists('Bisi', 'Amaka');
    const booking = await salon.bookSlot('10:00');
    await salon.holdSlot('10:30');
    await expect(
      salon.callBooking('bookingReassign', booking, { resourceId: salon.stylistIds[1] }),
    ).rejects.toThrow('Amaka is not free at that time.');
  });

  test('ticking a stylist on a service gives her its upcoming bookings', async () => {
    const salon = await createSalon(stack);
    const booking = await salon.bookSlot('10:00');
    await updateService(salon, { resourceIds: [(await addResource(salon, 'Bisi')).id] });
    expect((await salon.callBooking('bookingDetail', booking)).resourceName).toBe('Bisi');
  });

  test("a deleted stylist's bookings go to one who is free", async () => {
    const salon = await createSalonWithStylists('Bisi', 'Amaka');
    const resourceId = salon.stylistIds[0];
    const booking = await salon.bookSlot('10:00', { resourceId });
    await salon.call(serviceEndpoints.resourceDelete, { branchId: salon.branchId, resourceId });
    expect((await salon.callBooking('bookingDetail', booking)).resourceName).toBe('Amaka');
  });

  describe('a booking for which no stylist was free', () => {
    /** Bisi becomes free at 10:00 only after she was ticked on the service. */
    async function createUnassignedBooking() {
      const salon = await createSalon(stack, { capacity: 5 });
      const earlierBooking = await salon.bookSlot('09:30');
      const booking = await salon.bookSlot('10:00');
      const { id: resourceId } = await addResource(salon, 'Bisi');
      await updateService(salon, { resourceIds: [resourceId] });
      await salon.cancelAsCustomer(earlierBooking);
      return { salon, booking, resourceId };
    }

    test('keeps a stylist who becomes free from being sold', async () => {
      const { salon } = await createUnassignedBooking();
      await expect(salon.holdSlot('10:00')).rejects.toMatchObject({ code: 'slot_full' });
    });

    test('can be reassigned to a stylist who becomes free', async () => {
      const { salon, booking, resourceId } = await createUnassignedBooking();
      expect(
        (await salon.callBooking('bookingReassign', booking, { resourceId })).resourceName,
      ).toBe('Bisi');
    });
  });

  test('a deleted stylist is removed from every service', async () => {
    const { call, branchId, service, stylistIds } = await createSalonWithStylists('Bisi', 'Amaka');
    await call(serviceEndpoints.resourceDelete, { branchId, resourceId: stylistIds[0] });
    expect(
      (await call(serviceEndpoints.serviceDetail, { branchId, serviceId: service.id })).resourceIds,
    ).toEqual([stylistIds[1]]);
  });

  test("a service cannot use another business's stylist", async () => {
    const { stylistIds } = await createSalonWithStylists('Bisi');
    await expect(
      updateService(await createSalon(stack), { resourceIds: stylistIds }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('time blocks', () => {
  const lunch = { start: toIsoTime('10:00'), end: toIsoTime('12:00') };

  test('a block removes its slots, and a buffer may overrun it', async () => {
    const salon = await createSalon(stack, { bufferMin: 30 });
    await addTimeBlock(salon, lunch);
    expect((await salon.listFreeTimes()).slice(0, 2)).toEqual(['09:00', '12:00']);
  });

  test('removing a block restores its slots', async () => {
    const salon = await createSalon(stack);
    const block = await addTimeBlock(salon, lunch);
    await salon.call(calendarEndpoints.timeBlockDelete, {
      branchId: salon.branchId,
      blockId: block.id,
    });
    expect(await salon.listFreeTimes()).toContain('10:00');
  });

  test('a block cancels no booking', async () => {
    const salon = await createSalon(stack);
    const booking = await salon.bookSlot('10:00');
    await addTimeBlock(salon, lunch);
    expect((await salon.callBooking('bookingDetail', booking)).status).toBe('confirmed');
  });
});

describe('affected bookings', () => {
  test('a proposed block lists the bookings that it overlaps', async () => {
    const salon = await createSalon(stack);
    const [overlapping] = await Promise.all([salon.holdSlot('10:00'), salon.holdSlot('11:00')]);
    const block = {
      start: toIsoTime('10:30'),
      end: toIsoTime('11:00'),
      serviceId: null,
      resourceId: null,
      roomCount: null,
    };
    expect(await listAffectedIds(salon, { block })).toEqual([overlapping.id]);
  });

  test('shorter hours list the bookings that would end after closing', async () => {
    const salon = await createSalon(stack);
    const [late] = await Promise.all([salon.holdSlot('17:00'), salon.holdSlot('16:00')]);
    const timetable = { hours: createWeeklyHours('09:00', '17:30'), exceptions: [] };
    expect(await listAffectedIds(salon, { timetable })).toEqual([late.id]);
  });

  test('less capacity lists the bookings that would exceed it', async () => {
    const salon = await createSalon(stack, { capacity: 2 });
    const [first, second] = await Promise.all(
      ['10:00', '10:30', '14:00'].map((time) => salon.holdSlot(time)),
    );
    expect(await listAffectedIds(salon, { service: { ...salon.service, capacity: 1 } })).toEqual([
      first.id,
      second.id,
    ]);
  });
});

describe('services', () => {
  test('customers cannot book an unavailable service', async () => {
    const salon = await createSalon(stack, { available: false });
    expect(await salon.listFreeTimes()).toEqual([]);
    await expect(salon.holdSlot('10:00')).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  test('editing a service leaves the name and price of its bookings unchanged', async () => {
    const salon = await createSalon(stack);
    const booking = await salon.bookSlot('10:00');
    await updateService(salon, { name: 'Deluxe wash', priceKobo: 1_200_000 });
    expect(await salon.callBooking('bookingDetail', booking)).toMatchObject({
      serviceName: 'Wash and set',
      priceKobo: 800_000,
    });
  });

  test('a service with an open booking cannot be deleted', async () => {
    const salon = await createSalon(stack);
    await salon.bookSlot('10:00');
    await expect(deleteService(salon)).rejects.toThrow(
      'Wash and set has 1 open booking to finish or cancel first. To stop new ones, switch off Available and save.',
    );
  });

  test("a cancelled booking and another service's booking do not prevent a deletion", async () => {
    const salon = await createSalon(stack);
    await salon.cancelAsCustomer(await salon.bookSlot('10:00'));
    await addStaffBooking(salon, await addService(salon, { name: 'Braids' }), { isWalkIn: true });
    await deleteService(salon);
    await expect(salon.holdSlot('10:00')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('only one of a simultaneous deletion and booking succeeds', async () => {
    const salon = await createSalon(stack);
    const outcomes = await outcomesOf([salon.holdSlot('10:00'), deleteService(salon)]);
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  });

  test('a timed service cannot become a room type', async () => {
    await expect(
      updateService(await createSalon(stack), { pricingType: 'per_night' }),
    ).rejects.toMatchObject({ code: 'service_kind_locked' });
  });
});
