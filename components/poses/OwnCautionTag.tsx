import type { ReactElement } from 'react';

import { Tag } from '@/components/ui/Tag';
import { useOwnCautionLevel } from '@/hooks/useConditions';
import { OWN_CAUTION_NAMES } from '@/rules/poses/labels';
import type { Caution, Pose } from '@/types/pose';

export function CautionLevelTag({ level }: { level: Caution['level'] }): ReactElement {
  return <Tag tone={level === 'avoid' ? 'error' : 'caution'} text={OWN_CAUTION_NAMES[level]} />;
}

/** Marks a pose that carries a caution for one of the user's conditions. */
export function OwnCautionTag({ pose }: { pose: Pose }): ReactElement | undefined {
  const level = useOwnCautionLevel(pose);
  return level && <CautionLevelTag level={level} />;
}
