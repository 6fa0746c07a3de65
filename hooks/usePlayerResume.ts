import { useEffect, useState } from 'react';

import { currentBeat, type PlayerState } from '@/rules/session/player';
import { canResume, type ResumePoint } from '@/rules/session/resume';
import type { SessionItem } from '@/rules/session/script';
import { forgetResumePoint, readResumePoint, saveResumePoint } from '@/services/resumePoint';

import { useOnce } from './useOnce';
import { useSessionStatus } from './useSessionStatus';

/** Where this session was left, if its plan still allows going on from there. */
export function useResumePoint(
  sessionId: string,
  items: readonly SessionItem[]
): ResumePoint | undefined {
  const [point, setPoint] = useState<ResumePoint | null>(null);
  useEffect(() => {
    void readResumePoint().then(setPoint);
  }, []);
  return point && canResume(point, sessionId, items) ? point : undefined;
}

/** Saves the place at every beat. A preview passes no id, and leaves the saved place alone. */
export function useSavedPlace(
  sessionId: string | undefined,
  items: readonly SessionItem[],
  state: PlayerState
): void {
  const item = currentBeat(state)?.item ?? items.length;
  const practisedMs = state.totalTime.banked;
  useEffect(() => {
    if (sessionId === undefined) return;
    const poseIds = items.map(({ poseId }) => poseId);
    void saveResumePoint({ sessionId, poseIds, item, practisedMs });
  }, [sessionId, items, item, practisedMs]);
}

/** Marks a session done, and forgets its place only once that is stored. */
export function useFinish(): (sessionId: string, seconds: number) => Promise<boolean> {
  const changeStatus = useSessionStatus();
  const once = useOnce();
  return (sessionId, seconds) =>
    once(async () => {
      const stored = await changeStatus(sessionId, 'done', seconds);
      if (stored) await forgetResumePoint();
      return stored;
    });
}
