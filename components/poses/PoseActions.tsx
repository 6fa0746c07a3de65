import { useState, type ReactElement } from 'react';

import { PlanPicker } from '@/components/plans/PlanPicker';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useFavourite } from '@/hooks/useFavourite';
import type { Pose } from '@/types/pose';

export function PoseActions({ pose }: { pose: Pose }): ReactElement {
  const { isFavourite, toggle } = useFavourite(pose.id);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          variant="outlined"
          icon={isFavourite ? 'star' : 'star-outline'}
          title={isFavourite ? 'Favourited' : 'Favourite'}
          onPress={toggle}
        />
        <Button icon="add" title="Add to plan" onPress={() => setPicking(true)} />
      </ButtonRow>
      {picking && <PlanPicker pose={pose} onClose={() => setPicking(false)} />}
    </>
  );
}
