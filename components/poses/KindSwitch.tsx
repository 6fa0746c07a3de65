import { memo, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { PoseSearch } from '@/hooks/usePoseSearch';
import type { PoseKind } from '@/types/pose';

type KindSwitchProps = Pick<PoseSearch, 'kind' | 'setKind' | 'inOtherKind'>;

/** Poses or mudras, with the number of matches on the side that is not shown. */
export const KindSwitch = memo(function KindSwitch({
  kind,
  setKind,
  inOtherKind,
}: KindSwitchProps): ReactElement {
  const count = (side: PoseKind): string =>
    side !== kind && inOtherKind > 0 ? ` (${inOtherKind})` : '';
  return (
    <SegmentedControl
      label="Show"
      segments={{ pose: `Poses${count('pose')}`, mudra: `Mudras${count('mudra')}` }}
      value={kind}
      onChange={setKind}
    />
  );
});
