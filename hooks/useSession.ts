import { useMemo } from 'react';

import { canMarkDone, findSession } from '@/rules/schedule/sessions';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { PlanItem } from '@/types/plan';
import type { Session } from '@/types/session';

export interface OpenSession {
  session: Session;
  items: PlanItem[];
  canFinish: boolean;
}

export function useSession(id: string): OpenSession | undefined {
  const data = useUserData((state) => state.data);
  const today = useToday();
  return useMemo(() => {
    const session = findSession(data, id);
    const plan = data.plans.find((candidate) => candidate.id === session?.planId);
    return (
      session && plan && { session, items: plan.items, canFinish: canMarkDone(session, today) }
    );
  }, [data, id, today]);
}
