import { ResumePointSchema, type ResumePoint } from '@/rules/session/resume';

import { readCache, removeCache, writeCache } from './storage/cache';

const NAME = 'resume-point';

export const readResumePoint = (): Promise<ResumePoint | null> =>
  readCache(NAME, ResumePointSchema);

export const saveResumePoint = (point: ResumePoint): Promise<void> => writeCache(NAME, point);

export const forgetResumePoint = (): Promise<void> => removeCache(NAME);
