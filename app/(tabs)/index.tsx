import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { PoseFinder } from '@/components/poses/PoseFinder';
import { PoseRow } from '@/components/poses/PoseRow';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { Pose } from '@/types/pose';

const renderPose = (pose: Pose, slot: ViewStyle): ReactElement => (
  <PoseRow pose={pose} style={slot} />
);

export default function PosesRoute(): ReactElement {
  return (
    <Screen inTab header={<TabHeader title="Poses" subtitle="Learn each one, step by step" />}>
      <PoseFinder renderPose={renderPose} testID="pose-search" />
    </Screen>
  );
}
