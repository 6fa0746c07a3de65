import type { ReactElement } from 'react';

import { CautionBox } from '@/components/poses/CautionBox';
import { PoseImage } from '@/components/poses/PoseImage';
import { StepList } from '@/components/poses/StepList';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePose } from '@/hooks/useCatalogue';
import { useCountdown } from '@/hooks/useCountdown';
import type { PlanItem } from '@/types/plan';

export function SessionItem({ item }: { item: PlanItem }): ReactElement {
  const pose = usePose(item.poseId);
  const { secondsLeft, running, toggle } = useCountdown(item.holdSec);
  if (!pose) return <Banner text="This pose is no longer in the catalogue." />;
  return (
    <>
      <AppText role="heading" aria-level={2} variant="title">
        {pose.nameEnglish}
      </AppText>
      <CautionBox pose={pose} />
      <PoseImage pose={pose} size="large" />
      <AppText role="timer" variant="display" centred>
        {secondsLeft} s{pose.twoSided && ' each side'}
      </AppText>
      <Button variant="outlined" title={running ? 'Pause' : 'Start hold'} onPress={toggle} />
      <StepList steps={pose.steps} />
    </>
  );
}
