import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { newPlanId, savePlan } from '@/stores/plans';
import type { PlanDraft } from '@/types/plan';

import { useAttempt } from './useAttempt';
import { useOnce } from './useOnce';

interface PlanSave {
  /** Says whether this call stored the plan. */
  save: (draft: PlanDraft) => Promise<boolean>;
  isSaved: boolean;
}

/** Writes the editor's plan once, then returns to the plan list. A failure stays on the form. */
export function usePlanSave(existingId: string | undefined): PlanSave {
  const attempt = useAttempt();
  const [id] = useState(() => existingId ?? newPlanId());
  const [isSaved, setSaved] = useState(false);
  const once = useOnce();

  // After a render, so that the question about unsaved changes has been switched off.
  useEffect(() => {
    if (isSaved) router.dismissTo('/plans');
  }, [isSaved]);

  const save = (draft: PlanDraft): Promise<boolean> =>
    once(async () => {
      const worked = await attempt(savePlan(id, draft));
      setSaved(worked);
      return worked;
    });
  return { save, isSaved };
}
