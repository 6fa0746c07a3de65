import { useState, type ReactElement } from 'react';

import { PoseFinder } from '@/components/poses/PoseFinder';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FullScreen } from '@/components/ui/FullScreen';
import { MAX_ITEMS } from '@/rules/plans/limits';
import { formatPoseCount } from '@/rules/plans/poseCount';
import type { Pose } from '@/types/pose';

import { PoseChoice } from './PoseChoice';

interface ItemPickerProps {
  /** How many more items the plan can hold. */
  room: number;
  /** In the order they were picked. */
  onAdd: (poses: Pose[]) => void;
  onClose: () => void;
}

export function ItemPicker({ room, onAdd, onClose }: ItemPickerProps): ReactElement {
  const [picked, setPicked] = useState<Pose[]>([]);
  const isFull = picked.length >= room;
  const toggle = (pose: Pose): void =>
    setPicked((current) =>
      current.includes(pose)
        ? current.filter((other) => other !== pose)
        : [...current, pose].slice(0, room)
    );
  const add = (): void => {
    onClose();
    onAdd(picked);
  };

  return (
    <FullScreen
      title="Add poses"
      onClose={onClose}
      footer={
        <>
          {isFull && <Banner text={`That fills the plan: it holds at most ${MAX_ITEMS} poses.`} />}
          <Button
            title={
              picked.length > 0
                ? `Add ${formatPoseCount(picked.length)}`
                : 'Tap poses to choose them'
            }
            disabled={picked.length === 0}
            onPress={add}
          />
        </>
      }
    >
      <PoseFinder
        renderPose={(pose, slot) => (
          <PoseChoice
            pose={pose}
            position={picked.indexOf(pose) + 1}
            disabled={isFull && !picked.includes(pose)}
            onToggle={toggle}
            style={slot}
          />
        )}
      />
    </FullScreen>
  );
}
