import { addMinutes, lagosInstant } from '@rumfa/contract/core/lagos-time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getHourRange, layoutDay } from './day-layout';

const DATE = '2027-03-01';

function createEvent(startMinute: number, durationMin: number) {
  const start = addMinutes(lagosInstant(DATE), startMinute);
  return { start, end: addMinutes(start, durationMin) };
}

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

test('the hour range grows to include an event outside the opening hours', () => {
  expect(
    getHourRange([
      { startMinute: 540, endMinute: 1140 },
      { startMinute: 450, endMinute: 510 },
    ]),
  ).toEqual({ startHour: 7, endHour: 19 });
});
