import type { ReactElement } from 'react';

import { PoseFinder } from '@/components/poses/PoseFinder';
import { PoseRow } from '@/components/poses/PoseRow';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { Pose } from '@/types/pose';

const renderPose = (pose: Pose): ReactElement => <PoseRow pose={pose} />;

export default function PosesRoute(): ReactElement {
  return (
    <Screen inTab header={<TabHeader title="Poses" subtitle="Learn each one, step by step" />}>
      <PoseFinder renderPose={renderPose} testID="pose-search" />
    </Screen>
  );
}
