import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeferredPlanEditor } from '@/components/plans/deferredScreens';

export default function PlanRoute(): ReactElement {
  const { id, poseId } = useLocalSearchParams<{ id: string; poseId?: string }>();
  return <DeferredPlanEditor id={id} poseId={poseId} />;
}
