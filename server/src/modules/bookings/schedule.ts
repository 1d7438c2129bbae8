import {
  listSlots,
  type Occupancy,
  type Schedule,
  type Slot,
} from '@rumfa/contract/bookings/availability';
import type {
  DateRange,
  RoomTypeNights,
  SlotQuery,
} from '@rumfa/contract/bookings/calendar-endpoints';
import { countRoomsLeft, getCurrentNight } from '@rumfa/contract/bookings/nights';
import {
  addMinutes,
  datesBetween,
  DAY_MINUTES,
  lagosDate,
  lagosInstant,
  shiftDate,
  type TimeRange,
} from '@rumfa/contract/core/lagos-time';
import { notFound } from '@rumfa/contract/core/refusal';
import type { Service } from '@rumfa/contract/services/schemas';
import { sql } from 'kysely';

import { lockRequestId } from '../../platform/locks';
import { invalidInput } from '../../platform/refusals';
import type { Reader, Runtime, Tx } from '../../platform/runtime';
import { holdBranch } from '../businesses/change-branch';
import { readBranch } from '../businesses/queries';
import { matchOverlap } from './queries';

/** Serializes every write that takes capacity in a branch. Take it before locking a booking. */
export async function lockSchedule(tx: Tx, branchId: string): Promise<{ businessId: string }> {
  const branch = await holdBranch(tx, branchId);
  if (branch.archived) throw notFound('branch');
  await lockRequestId(tx, `schedule:${branchId}`);
  return branch;
}

/** The active bookings and the blocks that overlap `period`. */
async function readOccupancy(
  { db }: Reader,
  branchId: string,
  period: TimeRange,
  excludedBookingId?: string,
): Promise<Pick<Schedule, 'occupancies' | 'blocks'>> {
  const bookings = await db
    .selectFrom('bookings')
    .innerJoin('services', 'services.id', 'bookings.serviceId')
    .select([
      'bookings.id',
      'serviceId',
      'resourceId',
      'resourceIds',
      'start',
      'occupiedUntil as end',
    ])
    .where('bookings.branchId', '=', branchId)
    .where('tab', '<>', sql.lit('done'))
    .where(matchOverlap(period))
    .execute();
  const blocks = await db
    .selectFrom('timeBlocks')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('end', '>', period.start)
    .where('start', '<', period.end)
    .execute();
  const occupancies = bookings
    .filter(({ id }) => id !== excludedBookingId)
    .map(({ resourceIds, ...booking }) => ({
      ...booking,
      awaitedResourceIds: booking.resourceId ? [] : resourceIds,
    }));
  return { occupancies, blocks };
}

/**
 * The nights that checked-in guests hold outside their stays. A guest who is still in after the
 * stay's end holds a room from then through tonight. One who arrived after midnight holds the
 * night in progress.
 */
async function listUnbookedOccupancies(
  { db, now }: Reader & { now: Date },
  branchId: string,
  excludedBookingId?: string,
): Promise<Occupancy[]> {
  const currentNight = getCurrentNight(now);
  const nightPeriod = {
    start: lagosInstant(currentNight),
    end: lagosInstant(shiftDate(currentNight, 1)),
  };
  const stays = await db
    .selectFrom('bookings')
    .select(['id', 'serviceId', 'resourceId', 'end'])
    .where('branchId', '=', branchId)
    .where('tab', '=', sql.lit('confirmed'))
    .where('roomNumber', 'is not', null)
    .where((eb) => eb('end', '<', now).or('start', '>=', nightPeriod.end))
    .execute();
  const nextMidnight = lagosInstant(shiftDate(lagosDate(now), 1));
  return stays
    .filter(({ id }) => id !== excludedBookingId)
    .map((stay) => ({
      ...stay,
      ...(stay.end < now ? { start: stay.end, end: nextMidnight } : nightPeriod),
    }));
}

/** Everything that decides whether a booking of `service` within `period` fits. */
export async function readSchedule(
  reader: Reader & { now: Date },
  service: Service,
  period: TimeRange,
  excludedBookingId?: string,
): Promise<Schedule> {
  const bufferedPeriod = { start: period.start, end: addMinutes(period.end, service.bufferMin) };
  return {
    service,
    timetable: await readBranch(reader, service.branchId),
    ...(await readOccupancy(reader, service.branchId, bufferedPeriod, excludedBookingId)),
    now: reader.now,
  };
}

/** Only a `per_hour` service can be booked for longer than its own duration. */
export function resolveDuration(service: Service, requestedMin = service.durationMin): number {
  const isHourly = service.pricingType === 'per_hour';
  if (isHourly ? requestedMin >= service.durationMin : requestedMin === service.durationMin)
    return requestedMin;
  throw invalidInput([
    {
      path: 'durationMin',
      message: `${service.name} takes ${isHourly ? 'at least ' : ''}${service.durationMin} minutes.`,
    },
  ]);
}

export function assertServiceResource(service: Service, resourceId: string | undefined): void {
  if (resourceId && !service.resourceIds.includes(resourceId))
    throw notFound('person or place for this service');
}

export async function listServiceSlots(
  runtime: Runtime,
  service: Service,
  query: SlotQuery & { durationMin: number },
  excludedBookingId?: string,
): Promise<{ slots: Slot[] }> {
  assertServiceResource(service, query.resourceId);
  // The last shift can run through the next day, and its last slot can end later still.
  const period = {
    start: lagosInstant(query.from),
    end: addMinutes(lagosInstant(query.to), DAY_MINUTES + query.durationMin),
  };
  const schedule = await readSchedule(
    { db: runtime.db, now: runtime.now() },
    service,
    period,
    excludedBookingId,
  );
  return {
    slots: datesBetween(query.from, query.to).flatMap((date) => listSlots(schedule, date, query)),
  };
}

export async function listRoomNights(
  reader: Reader & { now: Date },
  branchId: string,
  roomTypes: Service[],
  { from, to, excludedBookingId }: DateRange & { excludedBookingId?: string },
): Promise<RoomTypeNights[]> {
  const occupancy = await readOccupancy(
    reader,
    branchId,
    { start: lagosInstant(from), end: lagosInstant(to) },
    excludedBookingId,
  );
  occupancy.occupancies.push(
    ...(await listUnbookedOccupancies(reader, branchId, excludedBookingId)),
  );
  const dates = datesBetween(from, to);
  return roomTypes.map((roomType) => ({
    serviceId: roomType.id,
    name: roomType.name,
    capacity: roomType.capacity,
    nights: dates.map((date) => ({
      date,
      roomsLeft: Math.max(0, countRoomsLeft(roomType, occupancy, date)),
    })),
  }));
}
