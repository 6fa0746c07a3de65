/** A local calendar day, `YYYY-MM-DD`. Such strings sort in date order. */
export type Day = string;
/** ISO: Monday is 1, Sunday is 7. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

export interface PlanItem {
  poseId: string;
  order: number;
  /** Per side for a two-sided pose. */
  holdSec: number;
}

/** What the user chooses for a plan. Every write starts from one of these. */
export interface PlanDraft {
  name: string;
  startDate: Day;
  endDate: Day | null;
  weekdays: Weekday[];
  reminderTime: ClockTime;
  reminderOn: boolean;
  items: Omit<PlanItem, 'order'>[];
  /** Set when each day's poses come from a course. `items` then holds its first day. */
  courseId?: string;
}

/** A plan as it stood from one day until the next version's day. */
export interface ScheduleVersion {
  from: Day;
  active: boolean;
  name: string;
  startDate: Day;
  endDate: Day | null;
  weekdays: Weekday[];
  reminderTime: ClockTime;
  itemCount: number;
}

export interface Plan extends PlanDraft {
  id: string;
  active: boolean;
  items: PlanItem[];
  createdAt: string;
  updatedAt: string;
  notificationIds: string[];
  /** Oldest first. An edit adds one from today, so past days never change. */
  versions: ScheduleVersion[];
}
