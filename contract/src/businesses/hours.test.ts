import { expect, test } from 'vitest';

import { lagosInstant } from '../core/lagos-time';
import { closingTime, recomputeClosingTime } from './hours';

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

test.each([
  ['later hours move the closing time', ['08:00', '22:00'], ['08:00', '23:00'], '12:00', '23:00'],
  [
    'hours that have already ended close the branch now',
    ['08:00', '22:00'],
    ['08:00', '11:00'],
    '12:00',
    '12:00',
  ],
  [
    "a shortened overnight shift does not run into the next day's shift",
    ['18:00', '03:00'],
    ['18:00', '00:30'],
    '01:00',
    '01:00',
  ],
  [
    'later hours do not reopen a branch past its closing time',
    ['08:00', '22:00'],
    ['08:00', '23:00'],
    '22:30',
    '22:00',
  ],
])('%s', (_title, [oldOpen, oldClose], [newOpen, newClose], now, expected) => {
  const branch = { ...everyDay(hours(oldOpen, oldClose)), closesAt: monday(oldClose) };
  expect(recomputeClosingTime(branch, everyDay(hours(newOpen, newClose)), monday(now))).toEqual(
    monday(expected),
  );
});
