import { momentOf } from '@/rules/days';
import { withItemAdded, withPlanActive } from '@/rules/plans/changes';
import { dataWith, EVERY_DAY, marked, MONDAY } from '@/tests/support/schedule';
import type { UserData } from '@/types/userData';

import { dayOfLastSession, endDateToFinish, lessonsBefore } from './course';

const started = dataWith({ courseId: 'course', weekdays: EVERY_DAY, endDate: '2027-01-31' });
const oneDone = marked(started, `p0_${MONDAY}`, 'done', MONDAY);
const before = (data: UserData, day: string, today = day) =>
  lessonsBefore(data, data.plans[0], day, today);
const laterEnd = (data: UserData, today: string) => endDateToFinish(data, data.plans[0], 28, today);

test('finishing a lesson leaves its own day alone and moves the next day on', () => {
  expect(before(oneDone, MONDAY)).toBe(0);
  expect(before(oneDone, '2027-01-05')).toBe(1);
});

test('a preview counts the days still planned before it', () => {
  expect(before(started, '2027-01-31', MONDAY)).toBe(27);
  expect(before(oneDone, '2027-01-31', MONDAY)).toBe(27);
});

test('missed, skipped and paused days move nobody ahead', () => {
  expect(before(oneDone, '2027-01-12')).toBe(1);
  const skipped = marked(oneDone, 'p0_2027-01-05', 'skipped', MONDAY);
  expect(before(skipped, '2027-01-06', MONDAY)).toBe(1);
  const paused = withPlanActive(oneDone, 'p0', false, momentOf('2027-01-05'));
  expect(before(withPlanActive(paused, 'p0', true, momentOf('2027-01-15')), '2027-01-15')).toBe(1);
});

test('the last session falls on a chosen weekday', () => {
  expect(dayOfLastSession(MONDAY, EVERY_DAY, 28)).toBe('2027-01-31');
  expect(dayOfLastSession(MONDAY, [2, 4], 3)).toBe('2027-01-12');
});

test('a later end makes up exactly the missed days, also after the plan has ended', () => {
  expect(laterEnd(oneDone, '2027-01-05')).toBeUndefined();
  expect(laterEnd(oneDone, '2027-01-07')).toBe('2027-02-02');
  expect(laterEnd(oneDone, '2027-03-01')).toBe('2027-03-27');
});

test('a pose cannot be added to a course', () => {
  expect(() =>
    withItemAdded(started, 'p0', { poseId: 'tree', holdSec: 30 }, momentOf(MONDAY))
  ).toThrow(/course/);
});
