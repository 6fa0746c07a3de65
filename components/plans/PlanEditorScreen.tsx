import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MissingScreen } from '@/components/ui/MissingScreen';
import { usePose } from '@/hooks/useCatalogue';
import { usePlan } from '@/hooks/usePlans';

import { PlanEditor } from './PlanEditor';

export interface PlanEditorScreenProps {
  /** A plan's id, or `new`. */
  id: string;
  /** The pose that a new plan starts with. */
  poseId?: string;
}

export function PlanEditorScreen({ id, poseId = '' }: PlanEditorScreenProps): ReactElement {
  const plan = usePlan(id);
  const firstPose = usePose(poseId);

  if (!plan && id !== 'new') {
    return (
      <MissingScreen
        title="Plan not found"
        sentence="It may have been deleted."
        exit={{ title: 'See your plans', href: '/plans' }}
      />
    );
  }
  return (
    <GestureHandlerRootView>
      <PlanEditor key={id} plan={plan} firstPose={firstPose} />
    </GestureHandlerRootView>
  );
}
