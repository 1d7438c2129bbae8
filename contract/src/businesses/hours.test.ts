import { expect, test } from 'vitest';

import { lagosInstant } from '../core/lagos-time';
import { closingTime } from './hours';

const CLOSED = { open: '09:00', close: '17:00', closed: true };
const hours = (open, close) => ({ open, close, closed: false });
const everyDay = (day, exceptions = []) => ({ hours: Array(7).fill(day), exceptions });
const monday = (time) => lagosInstant('2027-03-01', time);

test("Sunday's overnight shift closes on Monday, though Monday is closed", () => {
  const timetable = { hours: [hours('18:00', '03:00'), ...Array(6).fill(CLOSED)], exceptions: [] };
  expect(closingTime(timetable, monday('01:00'))).toEqual(monday('03:00'));
});

test("opening early runs to today's close, and opening late runs to midnight", () => {
  const timetable = everyDay(hours('08:00', '22:00'));
  expect(closingTime(timetable, monday('06:00'))).toEqual(monday('22:00'));
  expect(closingTime(timetable, monday('22:00'))).toEqual(lagosInstant('2027-03-02'));
});

test('back-to-back 24-hour days never close', () => {
  expect(closingTime(everyDay(hours('06:00', '06:00')), monday('12:00'))).toBeNull();
});

test('a holiday months away ends a run of 24-hour days', () => {
  const timetable = everyDay(hours('00:00', '00:00'), [
    { ...CLOSED, date: '2027-12-25', label: '' },
  ]);
  expect(closingTime(timetable, monday('12:00'))).toEqual(lagosInstant('2027-12-25'));
});
