import { closingTime, shiftOn, type Timetable } from '../businesses/hours';
import {
  addMinutes,
  DAY_MINUTES,
  lagosDate,
  MINUTE_MS,
  shiftDate,
  type TimeRange,
} from '../core/lagos-time';
import type { Service } from '../services/schemas';
import { type BlockScope, MAX_DAYS_AHEAD } from './schemas';

/** The time that an active booking holds: `end` includes its buffer. */
export interface Occupancy extends TimeRange {
  serviceId: string;
  resourceId: string | null;
  /** A booking that needs a resource and has none holds all of its service's, until it is given one. */
  awaitedResourceIds?: string[];
}

export interface Schedule {
  service: Pick<
    Service,
    'id' | 'slotMin' | 'capacity' | 'bufferMin' | 'leadTimeMin' | 'resourceIds'
  >;
  timetable: Timetable;
  /** Of every service in the branch, because services share resources. */
  occupancies: Occupancy[];
  blocks: BlockScope[];
  now: Date;
}

export interface SlotRequest {
  start: Date;
  durationMin: number;
  resourceId?: string;
  /** Skips the slot grid and the lead time. */
  isWalkIn?: boolean;
}

export type SlotError =
  | 'time_past'
  | 'too_soon'
  | 'too_far_ahead'
  | 'outside_hours'
  | 'slot_off_grid'
  | 'slot_blocked'
  | 'slot_full';

export interface Slot extends TimeRange {
  /** Null when the slot can be booked. */
  error: SlotError | null;
  placesLeft: number;
  freeResourceIds: string[];
}

interface Shift extends TimeRange {
  /** Later than `end` when the next shift follows without a gap, and null when every shift does. */
  closesAt: Date | null;
}

export function hasOverlap(a: TimeRange, b: TimeRange): boolean {
  return a.start.getTime() < b.end.getTime() && b.start.getTime() < a.end.getTime();
}

/** The largest number of `ranges` that are in progress at one instant of `period`. */
export function countPeakOverlap(ranges: TimeRange[], period: TimeRange): number {
  const edges = ranges
    .filter((range) => hasOverlap(range, period))
    .flatMap(({ start, end }) => [
      { time: start.getTime(), delta: 1 },
      { time: end.getTime(), delta: -1 },
    ])
    .sort((a, b) => a.time - b.time || a.delta - b.delta);
  let count = 0;
  let peak = 0;
  for (const { delta } of edges) {
    count += delta;
    peak = Math.max(peak, count);
  }
  return peak;
}

export function isInBlockScope(
  block: BlockScope,
  { serviceId, resourceId }: Pick<Occupancy, 'serviceId' | 'resourceId'>,
): boolean {
  return (
    (block.serviceId === null || block.serviceId === serviceId) &&
    (block.resourceId === null || block.resourceId === resourceId)
  );
}

function rejectSlot(period: TimeRange, error: SlotError): Slot {
  return { ...period, error, placesLeft: 0, freeResourceIds: [] };
}

/** Checks `period` against blocks, capacity and resources, but not against the clock or the hours. */
export function checkCapacity(
  { service, occupancies, blocks }: Schedule,
  period: TimeRange,
  requestedResourceId?: string,
): Slot {
  const bufferedPeriod = { start: period.start, end: addMinutes(period.end, service.bufferMin) };
  const overlapping = occupancies.filter((occupancy) => hasOverlap(occupancy, bufferedPeriod));
  const isBlocked = (resourceId: string | null): boolean =>
    blocks.some(
      (block) =>
        hasOverlap(block, period) && isInBlockScope(block, { serviceId: service.id, resourceId }),
    );

  const needsResource = service.resourceIds.length > 0;
  const candidateIds = requestedResourceId ? [requestedResourceId] : service.resourceIds;
  const unblockedIds = candidateIds.filter((resourceId) => !isBlocked(resourceId));
  if (needsResource ? unblockedIds.length === 0 : isBlocked(null))
    return rejectSlot(period, 'slot_blocked');

  const freeResourceIds = unblockedIds.filter((resourceId) =>
    overlapping.every(
      (occupancy) =>
        occupancy.resourceId !== resourceId && !occupancy.awaitedResourceIds?.includes(resourceId),
    ),
  );
  const sameService = overlapping.filter(({ serviceId }) => serviceId === service.id);
  const freeCapacity = service.capacity - countPeakOverlap(sameService, bufferedPeriod);
  const placesLeft = needsResource ? Math.min(freeCapacity, freeResourceIds.length) : freeCapacity;
  if (placesLeft <= 0) return rejectSlot(period, 'slot_full');
  return { ...period, error: null, placesLeft, freeResourceIds };
}

function findClockError(
  { service, now }: Schedule,
  { start, isWalkIn }: SlotRequest,
): SlotError | null {
  if (isWalkIn) return null;
  if (start < now) return 'time_past';
  if (start < addMinutes(now, service.leadTimeMin)) return 'too_soon';
  if (start > addMinutes(now, MAX_DAYS_AHEAD * DAY_MINUTES)) return 'too_far_ahead';
  return null;
}

function isWithinShift(shift: Shift, { start, end }: TimeRange): boolean {
  return (
    shift.start <= start && start < shift.end && (shift.closesAt === null || end <= shift.closesAt)
  );
}

/** The single decision behind both the slot list and every write. */
function evaluateSlot(schedule: Schedule, shifts: Shift[], request: SlotRequest): Slot {
  const { start } = request;
  const period = { start, end: addMinutes(start, request.durationMin) };
  const clockError = findClockError(schedule, request);
  if (clockError) return rejectSlot(period, clockError);

  const openShifts = shifts.filter((shift) => isWithinShift(shift, period));
  if (openShifts.length === 0) return rejectSlot(period, 'outside_hours');

  const gridMs = schedule.service.slotMin * MINUTE_MS;
  const isOnGrid = openShifts.some(
    (shift) => (start.getTime() - shift.start.getTime()) % gridMs === 0,
  );
  if (!isOnGrid && !request.isWalkIn) return rejectSlot(period, 'slot_off_grid');

  return checkCapacity(schedule, period, request.resourceId);
}

function findShift(timetable: Timetable, date: string): Shift | null {
  const shift = shiftOn(timetable, date);
  return shift && { ...shift, closesAt: closingTime(timetable, shift.start) };
}

/** The shifts that can contain `instant`: that of its date, and an overnight one from the day before. */
function listCandidateShifts(timetable: Timetable, instant: Date): Shift[] {
  const date = lagosDate(instant);
  return [shiftDate(date, -1), date].flatMap((startDate) => findShift(timetable, startDate) ?? []);
}

export function isWithinHours(timetable: Timetable, period: TimeRange): boolean {
  return listCandidateShifts(timetable, period.start).some((shift) => isWithinShift(shift, period));
}

export function checkSlot(schedule: Schedule, request: SlotRequest): Slot {
  return evaluateSlot(schedule, listCandidateShifts(schedule.timetable, request.start), request);
}

/** The free and the full slots of the shift that starts on `date`. */
export function listSlots(
  schedule: Schedule,
  date: string,
  request: Pick<SlotRequest, 'durationMin' | 'resourceId'>,
): Slot[] {
  const shift = findShift(schedule.timetable, date);
  if (!shift) return [];
  const { slotMin, bufferMin } = schedule.service;
  // Filtered once per shift, so that a long range does not scan every booking for every slot.
  const reachablePeriod = {
    start: shift.start,
    end: addMinutes(shift.end, request.durationMin + bufferMin),
  };
  const occupancies = schedule.occupancies.filter((occupancy) =>
    hasOverlap(occupancy, reachablePeriod),
  );

  const slots: Slot[] = [];
  for (let start = shift.start; start < shift.end; start = addMinutes(start, slotMin)) {
    slots.push(evaluateSlot({ ...schedule, occupancies }, [shift], { ...request, start }));
  }
  return slots.filter(({ error }) => error === null || error === 'slot_full');
}
