import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAlternative, useConditions } from '@/hooks/useConditions';
import type { Pose } from '@/types/pose';

import { CautionBox } from './CautionBox';
import { PoseLink } from './PoseLink';

/** The caution box of the reference, with its ways on to another pose and to My conditions. */
export function PoseCautions({ pose }: { pose: Pose }): ReactElement {
  const hasConditions = useConditions().length > 0;
  return (
    <CautionBox pose={pose} offer={<Alternative pose={pose} />}>
      <Button
        variant="outlined"
        title={hasConditions ? 'My conditions' : 'Set My conditions'}
        onPress={() => router.push('/conditions')}
      />
    </CautionBox>
  );
}

function Alternative({ pose }: { pose: Pose }): ReactElement {
  return <PoseLink relation="Try instead" poseId={useAlternative(pose)?.id} />;
}
