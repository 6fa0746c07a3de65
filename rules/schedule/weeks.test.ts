import { EMPTY_USER_DATA } from '@/rules/storedData';
import { doneSession, withSession } from '@/tests/support/storedData';

import { practiceWeeks } from './weeks';

const { history } = [
  doneSession('a', '2026-11-28'),
  doneSession('a', '2026-11-30'),
  doneSession('routine-back', '2027-01-03'),
  { ...doneSession('a', '2027-01-04'), durationSec: 0 },
  { ...doneSession('b', '2027-01-05'), status: 'skipped', durationSec: 0 },
].reduce(withSession, EMPTY_USER_DATA);

test.each([
  [1, '2027-01-04', [10, 0, 0, 0, 10, 3]],
  [7, '2027-01-03', [10, 0, 0, 0, 0, 13]],
  [6, '2027-01-02', [20, 0, 0, 0, 0, 13]],
  [3, '2027-01-06', [0, 0, 0, 0, 13, 0]],
])('weeks from weekday %i sum played time, or else the estimate', (first, start, minutes) => {
  const weeks = practiceWeeks(history, '2027-01-06', first, () => 180);
  expect(weeks.map((week) => week.minutes)).toEqual(minutes);
  expect(weeks[5].start).toBe(start);
});
