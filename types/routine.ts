import type { ClockTime, PlanDraft, Weekday } from './plan';
import type { Condition, Pose } from './pose';

export type RoutineItem = PlanDraft['items'][number];

/** What routines and the course share: a card, and the schedule that they suggest. */
export interface Template {
  /** Permanent: history and plans store it. */
  id: string;
  name: string;
  summary: string;
  coverPoseId: string;
  weekdays: Weekday[];
  time: ClockTime;
}

export interface Routine extends Template {
  items: RoutineItem[];
}

export interface CourseWeek {
  focus: string;
  /** The share of each pose's default hold that this week asks for. */
  effort: number;
  lessons: { name: string; poseIds: string[] }[];
}

export interface Course extends Template {
  weeks: CourseWeek[];
}

export interface Lesson {
  name: string;
  focus: string;
  items: RoutineItem[];
}

export interface AdaptedItem extends RoutineItem {
  pose: Pose;
  swap?: { from: Pose; condition: Condition };
}
