import { ZONES } from '@/tests/support/schedule';
import { setTimeZone } from '@/tests/support/timeZone';

import { formatMonth, formatShortDay, formatWeekdays, spokenDayLabel } from './labels';

test.each(ZONES)('a day reads the same in %s', (zone) => {
  setTimeZone(zone);
  expect(formatShortDay('2027-09-05')).toBe('Sun 5 Sep 2027');
  expect(formatMonth('2027-01')).toBe('January 2027');
});

test('weekdays are listed in order', () => {
  expect(formatWeekdays([7, 1, 3])).toBe('Mon, Wed, Sun');
  expect(formatWeekdays([1, 2, 3, 4, 5, 6, 7])).toBe('Every day');
});

test.each([
  ['done', 'practice done'],
  ['pending', 'practice planned'],
  ['missed', 'practice missed'],
  ['skipped', 'practice skipped'],
  [undefined, 'no sessions'],
])('the dot %s is spoken as "%s"', (mark, words) => {
  expect(spokenDayLabel('2027-01-04', mark, '2027-01-05')).toBe(`Monday 4 January, ${words}`);
  expect(spokenDayLabel('2027-01-04', mark, '2027-01-04')).toBe(
    `Today, Monday 4 January, ${words}`
  );
});
