import { momentOf } from '@/rules/days';
import { withPlanActive } from '@/rules/plans/changes';
import { dataWith, marked, MONDAY } from '@/tests/support/schedule';

import { formatWhen, outlookOn } from './outlook';

const nextOf = (data, today = MONDAY) => {
  const { next } = outlookOn(data, today);
  return next && formatWhen(next, today);
};

test("today's sessions come in order of time", () => {
  const data = dataWith({ reminderTime: '19:00' }, {});
  expect(outlookOn(data, MONDAY).current.planId).toBe('p1');
  expect(nextOf(data)).toBe('today at 19:00');
  expect(nextOf(data, '2027-01-05')).toBe('tomorrow at 07:00');
});

test('the next session passes over a skipped one and waits for a far start', () => {
  expect(nextOf(marked(dataWith({}), 'p0_2027-01-06', 'skipped', MONDAY))).toBe(
    'Friday 8 January at 07:00'
  );
  expect(nextOf(dataWith({ startDate: '2028-01-01' }))).toBe('Mon 3 Jan 2028 at 07:00');
});

test('a paused or ended plan has no next session', () => {
  expect(nextOf(withPlanActive(dataWith({}), 'p0', false, momentOf(MONDAY)))).toBeUndefined();
  expect(nextOf(dataWith({ endDate: '2027-01-05' }))).toBeUndefined();
});
