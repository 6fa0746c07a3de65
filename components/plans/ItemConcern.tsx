import { createContext, useContext, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/contexts/ToastContext';
import { useAlternative } from '@/hooks/useConditions';
import type { FormItem, ItemActions } from '@/hooks/usePlanForm';
import { CONDITION_NAMES } from '@/rules/conditions';
import { OWN_CAUTION_NAMES } from '@/rules/poses/labels';
import type { Caution, Pose } from '@/types/pose';

/** The poses in the editor, which a swap must not repeat. */
export const PlanPoseIds = createContext<readonly string[]>([]);

interface ItemConcernProps {
  item: FormItem;
  pose: Pose;
  /** The user's own, the gravest first. At least one. */
  cautions: Caution[];
  actions: ItemActions;
}

/** Why a pose concerns the user, with a swap for one that does not. */
export function ItemConcern({ item, pose, cautions, actions }: ItemConcernProps): ReactElement {
  const alternative = useAlternative(pose, useContext(PlanPoseIds));
  const showToast = useToast();
  const swapFor = ({ id, nameEnglish, defaultHoldSec }: Pose): void => {
    actions.change(item.key, { poseId: id, hold: String(defaultHoldSec) });
    showToast({
      text: `${nameEnglish} replaces ${pose.nameEnglish}`,
      action: { label: 'Undo', onPress: () => actions.change(item.key, item) },
    });
  };

  return (
    <Banner
      tone="caution"
      text={cautions
        .map(({ level, condition }) => `${OWN_CAUTION_NAMES[level]}: ${CONDITION_NAMES[condition]}`)
        .join('\n')}
      detail={cautions.map(({ advice }) => advice).join('\n')}
      action={
        alternative && {
          label: `Swap for ${alternative.nameEnglish}`,
          onPress: () => swapFor(alternative),
        }
      }
    />
  );
}
