import { momentOf } from '@/rules/days';
import { withPlanSaved } from '@/rules/plans/changes';
import { withSessionStatus } from '@/rules/schedule/status';
import { EMPTY_USER_DATA } from '@/rules/storedData';
import type { PlanDraft, Weekday } from '@/types/plan';
import type { SessionStatus } from '@/types/session';
import type { UserData } from '@/types/userData';

export const MONDAY = '2027-01-04';
export const EVERY_DAY: Weekday[] = [1, 2, 3, 4, 5, 6, 7];
export const ZONES = [
  'America/Los_Angeles',
  'Pacific/Auckland',
  'Asia/Kolkata',
  'America/Santiago',
];

/** Monday, Wednesday and Friday at 07:00 with two poses, from `MONDAY` on. */
export const aDraft = (changes: Partial<PlanDraft> = {}): PlanDraft => ({
  name: 'Morning',
  startDate: MONDAY,
  endDate: null,
  weekdays: [1, 3, 5],
  reminderTime: '07:00',
  reminderOn: true,
  items: [
    { poseId: 'cobra', holdSec: 30 },
    { poseId: 'child', holdSec: 60 },
  ],
  ...changes,
});

/** Data with the plans `p0`, `p1`… created early on `MONDAY`. */
export const dataWith = (...plans: Partial<PlanDraft>[]): UserData =>
  plans.reduce<UserData>(
    (data, plan, index) =>
      withPlanSaved(data, `p${index}`, aDraft(plan), momentOf(MONDAY, '05:00')),
    EMPTY_USER_DATA
  );

export const marked = (data: UserData, sessionId: string, status: SessionStatus, today: string) =>
  withSessionStatus(data, { sessionId, status }, momentOf(today));
