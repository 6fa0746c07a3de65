import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MissingScreen } from '@/components/ui/MissingScreen';
import { usePose } from '@/hooks/useCatalogue';
import { useHasPlan } from '@/hooks/usePlans';

import { PlanEditor } from './PlanEditor';

interface PlanEditorScreenProps {
  /** A plan's id, or `new`. */
  id: string;
  /** The pose that a new plan starts with. */
  poseId?: string;
}

export function PlanEditorScreen({ id, poseId = '' }: PlanEditorScreenProps): ReactElement {
  const isStored = useHasPlan(id);
  const firstPose = usePose(poseId);

  if (!isStored && id !== 'new') {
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
      <PlanEditor key={id} planId={isStored ? id : undefined} firstPose={firstPose} />
    </GestureHandlerRootView>
  );
}
