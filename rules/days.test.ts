import fc from 'fast-check';

import { ZONES } from '@/tests/support/schedule';
import { setTimeZone } from '@/tests/support/timeZone';

import {
  addDays,
  addMonths,
  clockTimeOf,
  dayOf,
  daysOfMonth,
  isClockTime,
  isDay,
  momentOf,
  msUntilTomorrow,
  weekdayOf,
  weekdayOnOrAfter,
} from './days';

test.each([
  ['America/Los_Angeles', '2027-01-03', '22:30'],
  ['Pacific/Auckland', '2027-01-04', '19:30'],
  ['Asia/Kolkata', '2027-01-04', '12:00'],
  ['America/Santiago', '2027-01-04', '03:30'],
])('one instant is read on the wall clock of %s', (zone, day, time) => {
  setTimeZone(zone);
  const instant = new Date('2027-01-04T06:30:00Z');
  expect([dayOf(instant), clockTimeOf(instant)]).toEqual([day, time]);
});

test.each(ZONES)('a year of midnights in %s moves, doubles and drops no day', (zone) => {
  setTimeZone(zone);
  let now = momentOf('2027-01-01');
  for (let count = 1; count <= 365; count++) {
    now = new Date(now.getTime() + msUntilTomorrow(now));
    expect(dayOf(now)).toBe(addDays('2027-01-01', count));
    expect(dayOf(new Date(now.getTime() - 1))).toBe(addDays('2027-01-01', count - 1));
    expect(weekdayOf(dayOf(now))).toBe(now.getDay() || 7);
  }
});

test('the next given weekday is within a week', () => {
  const weekdays = fc.constantFrom(1, 2, 3, 4, 5, 6, 7);
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), weekdays, (offset, weekday) => {
      const day = addDays('2027-01-01', offset);
      const next = weekdayOnOrAfter(day, weekday);
      return weekdayOf(next) === weekday && next >= day && next < addDays(day, 7);
    }),
    { seed: 1 }
  );
});

test('months have their real length', () => {
  const lastDays = ['2027-02', '2028-02', '2027-12'].map((month) => daysOfMonth(month).pop());
  expect(lastDays).toEqual(['2027-02-28', '2028-02-29', '2027-12-31']);
});

test('only real days and times pass', () => {
  const days = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-1', ''];
  expect(days.filter(isDay)).toEqual(['2028-02-29']);
  expect(['00:00', '23:59', '24:00', '7:00', '07:60'].filter(isClockTime)).toEqual([
    '00:00',
    '23:59',
  ]);
});

test('months are added across the end of a year', () => {
  expect([-13, -1, 0, 12].map((count) => addMonths('2027-01', count))).toEqual([
    '2025-12',
    '2026-12',
    '2027-01',
    '2028-01',
  ]);
});
