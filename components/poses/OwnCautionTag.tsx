import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { useConditions } from '@/hooks/useConditions';
import { OWN_CAUTION_NAMES } from '@/rules/poses/labels';
import { ownCautionLevel } from '@/rules/poses/ownCautions';
import type { Pose } from '@/types/pose';

/** Marks a pose that carries a caution for one of the user's conditions. */
export function OwnCautionTag({ pose }: { pose: Pose }): ReactElement | undefined {
  const level = ownCautionLevel(pose, useConditions());
  return (
    level && <Tag tone={level === 'avoid' ? 'error' : 'caution'} text={OWN_CAUTION_NAMES[level]} />
  );
}
