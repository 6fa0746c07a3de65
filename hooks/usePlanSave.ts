import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { newPlanId, savePlan } from '@/stores/plans';
import type { PlanDraft } from '@/types/plan';

import { useAttempt } from './useAttempt';
import { useOnce } from './useOnce';

interface PlanSave {
  /** Says whether this call stored the plan. */
  save: (draft: PlanDraft) => Promise<boolean>;
  isSaved: () => boolean;
}

/** Writes the editor's plan once, then returns to the plan list. A failure stays on the form. */
export function usePlanSave(existingId: string | undefined): PlanSave {
  const attempt = useAttempt();
  const [id] = useState(() => existingId ?? newPlanId());
  const saved = useRef(false);
  const once = useOnce();

  const save = (draft: PlanDraft): Promise<boolean> =>
    once(async () => {
      saved.current = await attempt(savePlan(id, draft));
      if (saved.current) router.dismissTo('/plans');
      return saved.current;
    });
  return { save, isSaved: () => saved.current };
}
