import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanEditorScreen } from '@/components/plans/PlanEditorScreen';

export default function PlanRoute(): ReactElement {
  const { id, poseId } = useLocalSearchParams<{ id: string; poseId?: string }>();
  return <PlanEditorScreen id={id} poseId={poseId} />;
}
