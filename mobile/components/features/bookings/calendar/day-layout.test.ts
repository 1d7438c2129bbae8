import { addMinutes, lagosInstant } from '@rumfa/contract/core/lagos-time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getInitialMinute, getVisibleHours, layoutDay, listOpenSpans } from './day-layout';

const DATE = '2027-03-01';

function createEvent(startMinute: number, durationMin: number) {
  const start = addMinutes(lagosInstant(DATE), startMinute);
  return { start, end: addMinutes(start, durationMin) };
}

function createTimetable(open: string, close: string) {
  return {
    hours: Array.from({ length: 7 }, () => ({ open, close, closed: false })),
    exceptions: [],
  };
}

const SALON = createTimetable('09:00', '19:00');
const GRILL = createTimetable('18:00', '03:00');

test('events that overlap in time get different columns of equal width', () => {
  const eventArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 5, max: 300 }))
    .map(([start, duration]) => createEvent(start, duration));
  fc.assert(
    fc.property(fc.array(eventArbitrary, { maxLength: 25, size: 'max' }), (events) => {
      const layout = layoutDay(events, DATE);
      const collisions = layout.filter((a) =>
        layout.some(
          (b) =>
            a !== b &&
            a.startMinute < b.endMinute &&
            b.startMinute < a.endMinute &&
            (a.columnIndex === b.columnIndex || a.columnCount !== b.columnCount),
        ),
      );
      expect(layout).toHaveLength(events.length);
      expect(collisions).toEqual([]);
    }),
    { seed: 20270301 },
  );
});

test('an event that starts when a cluster ends takes the full width', () => {
  const layout = layoutDay(
    [createEvent(540, 180), createEvent(600, 90), createEvent(720, 60)],
    DATE,
  );
  expect(layout.map(({ columnCount }) => columnCount)).toEqual([2, 2, 1]);
});

test('an event from the previous night is clipped at midnight', () => {
  expect(layoutDay([createEvent(-60, 150)], DATE)).toMatchObject([
    { startMinute: 0, endMinute: 90 },
  ]);
});

test('the visible hours grow to include a booking outside the opening hours', () => {
  const data = { bookings: [createEvent(450, 60)], blocks: [] };
  expect(getVisibleHours(SALON, data, [DATE])).toEqual({ startHour: 7, endHour: 19 });
});

test('the visible hours grow to include a block outside the opening hours', () => {
  const data = { bookings: [], blocks: [createEvent(1200, 60)] };
  expect(getVisibleHours(SALON, data, [DATE])).toEqual({ startHour: 9, endHour: 21 });
});

test('an all-day block is clipped to the opening hours', () => {
  const blocks = [createEvent(0, 1440)];
  const hourRange = getVisibleHours(SALON, { bookings: [], blocks }, [DATE]);
  expect(layoutDay(blocks, DATE, hourRange)).toMatchObject([{ startMinute: 540, endMinute: 1140 }]);
});

test.each([
  ['an hour before now during the overnight shift', 120, [], 60],
  ['at the opening time between two shifts', 540, [], 1080],
  [
    'at the next booking between two shifts',
    540,
    [createEvent(60, 60), createEvent(1200, 60)],
    1200,
  ],
  ['at the opening time on a later day', -600, [], 1080],
  ['at the first booking on a past day', 2000, [createEvent(1200, 60)], 1200],
])('the timeline of an 18:00–03:00 branch opens %s', (_, nowMinute, events, expectedMinute) => {
  expect(getInitialMinute(listOpenSpans(GRILL, DATE), layoutDay(events, DATE), nowMinute)).toBe(
    expectedMinute,
  );
});
