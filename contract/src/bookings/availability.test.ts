import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Timetable } from '../businesses/hours';
import { addMinutes, DAY_MINUTES, lagosInstant, lagosTime } from '../core/lagos-time';
import { checkSlot, listSlots, type Schedule } from './availability';

/** Generated times are minutes since this Sunday's midnight, so a day's index is its weekday. */
const EPOCH = lagosInstant('2027-02-28');
const MONDAY = '2027-03-01';
const SERVICE_ID = 'wash';
const RESOURCE_IDS = ['bisi', 'amaka', 'zainab'];
const SEED = 20270301;

const toInstant = (minute: number) => addMinutes(EPOCH, minute);
const toPeriod = ({ start, length }) => ({
  start: toInstant(start),
  end: toInstant(start + length),
});
const listMinutes = (start: number, length: number) =>
  Array.from({ length }, (_, index) => start + index);
const containsMinute = ({ start, length }, minute: number) =>
  start <= minute && minute < start + length;
const generateMinutes = (min: number, max: number) =>
  fc.integer({ min: min / 15, max: max / 15 }).map((quarterHours) => quarterHours * 15);

const periodFields = {
  start: generateMinutes(DAY_MINUTES, 3 * DAY_MINUTES),
  length: generateMinutes(15, 300),
};
const scenarioArbitrary = fc.record({
  hours: fc.array(
    fc.oneof(
      {
        weight: 4,
        arbitrary: fc.record({
          open: generateMinutes(0, 1425),
          length: generateMinutes(15, DAY_MINUTES),
        }),
      },
      { weight: 1, arbitrary: fc.constant({ open: 0, length: DAY_MINUTES }) },
      { weight: 1, arbitrary: fc.constant({ open: 0, length: 0 }) },
    ),
    { minLength: 7, maxLength: 7 },
  ),
  durationMin: generateMinutes(15, 240),
  nowMinute: fc.integer({ min: 0, max: 2 * DAY_MINUTES }),
  service: fc.record({
    id: fc.constant(SERVICE_ID),
    slotMin: fc.constantFrom(15, 20, 30, 45, 60),
    capacity: fc.integer({ min: 1, max: 3 }),
    bufferMin: generateMinutes(0, 60),
    leadTimeMin: generateMinutes(0, 240),
    resourceIds: fc.subarray(RESOURCE_IDS),
  }),
  occupancies: fc.array(
    fc.record({
      ...periodFields,
      serviceId: fc.constantFrom(SERVICE_ID, 'braids'),
      resourceId: fc.constantFrom(null, ...RESOURCE_IDS),
    }),
    { maxLength: 30, size: 'max' },
  ),
  blocks: fc.array(
    fc.record({
      ...periodFields,
      serviceId: fc.constantFrom(null, SERVICE_ID, 'braids'),
      resourceId: fc.constantFrom(null, ...RESOURCE_IDS),
    }),
    { maxLength: 4 },
  ),
});

function buildSchedule({ hours, service, occupancies, blocks, nowMinute }): Schedule {
  return {
    service,
    timetable: {
      hours: hours.map(({ open, length }) => ({
        open: lagosTime(toInstant(open)),
        close: lagosTime(toInstant(open + length)),
        closed: length === 0,
      })),
      exceptions: [],
    },
    occupancies: occupancies.map((occupancy) => ({ ...occupancy, ...toPeriod(occupancy) })),
    blocks: blocks.map((block) => ({ ...block, ...toPeriod(block), roomCount: null })),
    now: toInstant(nowMinute),
  };
}

/** The reference model. It inspects every minute and shares no code with the implementation. */
function countPlacesByMinute(
  { hours, service, occupancies, blocks, nowMinute, durationMin },
  start: number,
): number {
  const shifts = hours.map(({ open, length }, day) => ({
    start: day * DAY_MINUTES + open,
    length,
  }));
  const servedMinutes = listMinutes(start, durationMin);
  const heldMinutes = listMinutes(start, durationMin + service.bufferMin);
  const isOnGrid = shifts.some(
    (shift) => containsMinute(shift, start) && (start - shift.start) % service.slotMin === 0,
  );
  const isOpen = servedMinutes.every((minute) =>
    shifts.some((shift) => containsMinute(shift, minute)),
  );
  const isBlocked = (resourceId) =>
    blocks.some(
      (block) =>
        block.serviceId !== 'braids' &&
        block.resourceId === resourceId &&
        servedMinutes.some((minute) => containsMinute(block, minute)),
    );
  if (!isOnGrid || !isOpen || start < nowMinute + service.leadTimeMin || isBlocked(null)) return 0;

  const activeByMinute = heldMinutes.map((minute) =>
    occupancies.filter((occupancy) => containsMinute(occupancy, minute)),
  );
  const peak = Math.max(
    ...activeByMinute.map(
      (active) => active.filter(({ serviceId }) => serviceId === SERVICE_ID).length,
    ),
  );
  const freeResourceIds = service.resourceIds.filter(
    (id) => !isBlocked(id) && activeByMinute.flat().every(({ resourceId }) => resourceId !== id),
  );
  return Math.max(
    0,
    Math.min(
      service.capacity - peak,
      service.resourceIds.length > 0 ? freeResourceIds.length : Infinity,
    ),
  );
}

test('the places left at any start equal those of a minute-by-minute model', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const schedule = buildSchedule(scenario);
      const starts = listMinutes(DAY_MINUTES, 1.5 * DAY_MINUTES).filter(
        (minute) => minute % 15 === 0,
      );
      const actual = starts.map(
        (start) =>
          checkSlot(schedule, { start: toInstant(start), durationMin: scenario.durationMin })
            .placesLeft,
      );
      expect(actual).toEqual(starts.map((start) => countPlacesByMinute(scenario, start)));
    }),
    { seed: SEED, numRuns: 50 },
  );
});

test("the slot list offers exactly the starts that the model allows on a shift's grid", () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { open, length } = scenario.hours[1]!;
      const expected = listMinutes(DAY_MINUTES + open, length)
        .filter((_, index) => index % scenario.service.slotMin === 0)
        .map((start) => ({
          start: toInstant(start),
          placesLeft: countPlacesByMinute(scenario, start),
        }))
        .filter(({ placesLeft }) => placesLeft > 0);
      const slots = listSlots(buildSchedule(scenario), MONDAY, scenario);
      expect(slots.filter(({ placesLeft }) => placesLeft > 0)).toMatchObject(expected);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

function buildEmptySchedule(
  open: string,
  close: string,
  exceptions: Timetable['exceptions'] = [],
): Schedule {
  return {
    service: {
      id: SERVICE_ID,
      slotMin: 60,
      capacity: 1,
      bufferMin: 30,
      leadTimeMin: 0,
      resourceIds: [],
    },
    timetable: { hours: Array(7).fill({ open, close, closed: false }), exceptions },
    occupancies: [],
    blocks: [],
    now: EPOCH,
  };
}

function listStartTimes(schedule: Schedule, durationMin = 60) {
  return listSlots(schedule, MONDAY, { durationMin }).map(({ start }) => lagosTime(start));
}

test('an overnight shift has slots after midnight, and the last buffer may overrun closing', () => {
  expect(listStartTimes(buildEmptySchedule('22:30', '02:30'))).toEqual([
    '22:30',
    '23:30',
    '00:30',
    '01:30',
  ]);
});

test('a booking may cross midnight between two 24-hour days', () => {
  expect(listStartTimes(buildEmptySchedule('00:00', '00:00'), 120).at(-1)).toBe('23:00');
});

test("a dated exception replaces its weekday's hours", () => {
  const holiday = { date: MONDAY, label: 'Holiday', open: '12:00', close: '14:00', closed: false };
  expect(listStartTimes(buildEmptySchedule('09:00', '19:00', [holiday]))).toEqual([
    '12:00',
    '13:00',
  ]);
});
