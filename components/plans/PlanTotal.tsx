import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { usePoseFinder } from '@/hooks/useCatalogue';
import { useConditions } from '@/hooks/useConditions';
import { useSetting } from '@/hooks/useSetting';
import { formatPoseCount } from '@/rules/plans/poseCount';
import { holdError } from '@/rules/plans/validate';
import { estimateSeconds, formatMinutes } from '@/rules/session/duration';
import type { PlanDraft } from '@/types/plan';

interface PlanTotalProps {
  items: PlanDraft['items'];
}

/** How long a session takes. There is no figure while a hold is half typed or wrong. */
export function PlanTotal({ items }: PlanTotalProps): ReactElement {
  const findPose = usePoseFinder();
  const [voice] = useSetting('voice');
  const conditions = useConditions();
  const count = formatPoseCount(items.length);
  const isKnown = items.every(({ holdSec }) => holdError(holdSec) === undefined);
  return (
    <AppText testID="plan-total" variant="label" color="second" centred>
      {isKnown
        ? `${count} · about ${formatMinutes(estimateSeconds(items, findPose, { voice, conditions }))}`
        : count}
    </AppText>
  );
}
