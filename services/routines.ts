import { COURSE } from '@/data/course';
import { ROUTINES } from '@/data/routines';
import { clockTimeOf } from '@/rules/days';
import { lessonsOf } from '@/rules/routines/course';
import { findPractice, type Practice } from '@/rules/routines/practice';

import { findPose } from './catalogue';

export { COURSE, ROUTINES };

export const LESSONS = lessonsOf(COURSE, findPose);

/** Practice outside a plan takes its time of day from the clock. */
export const practiceNow = (sessionId: string): Practice | undefined =>
  findPractice(ROUTINES, sessionId, clockTimeOf(new Date()));
