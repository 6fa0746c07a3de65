import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PoseDetail } from '@/components/poses/PoseDetail';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { usePose } from '@/hooks/useCatalogue';

export default function PoseRoute(): ReactElement {
  const pose = usePose(useLocalSearchParams<{ id: string }>().id);
  return pose ? (
    <PoseDetail key={pose.id} pose={pose} />
  ) : (
    <MissingScreen
      title="Pose not found"
      sentence="The catalogue has no pose at this link."
      exit={{ title: 'Browse poses', href: '/' }}
    />
  );
}
