import { useState, type ReactElement } from 'react';

import { HealthNote } from '@/components/settings/HealthNote';
import { BulletList } from '@/components/ui/BulletList';
import { Later } from '@/components/ui/Later';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOwnCautionLevel } from '@/hooks/useConditions';
import { firstSide, onSecondSide } from '@/rules/poses/sides';
import type { Pose } from '@/types/pose';

import { EasierSection } from './EasierSection';
import { PoseActions } from './PoseActions';
import { PoseCautions } from './PoseCautions';
import { PoseLink } from './PoseLink';
import { PoseTitle } from './PoseTitle';
import { StepList } from './StepList';
import { ZoomablePicture } from './ZoomablePicture';

export function PoseDetail({ pose }: { pose: Pose }): ReactElement {
  const [side, setSide] = useState(firstSide(pose));
  const mirrored = side !== firstSide(pose);
  const shown = mirrored ? onSecondSide(pose) : pose;
  // A caution that concerns the reader comes before the steps that it warns of.
  const concernsReader = useOwnCautionLevel(pose) !== undefined;
  return (
    <Screen
      header={<PushedHeader title={pose.kind === 'mudra' ? 'Mudra' : 'Pose'} />}
      footer={<PoseActions pose={pose} />}
    >
      <ScrollBody>
        <ZoomablePicture title={pose.nameEnglish} picture={shown} mirrored={mirrored} />
        {pose.twoSided && (
          <SegmentedControl
            label="Side"
            segments={{ left: 'Left side', right: 'Right side' }}
            value={side}
            onChange={setSide}
          />
        )}
        <PoseTitle pose={pose} />
        <Later>
          {concernsReader && <PoseCautions pose={pose} />}
          <Section title="Steps">
            <StepList steps={shown.steps} />
          </Section>
          {!concernsReader && <PoseCautions pose={pose} />}
          <Section title="Benefits">
            <BulletList lines={pose.benefits} />
          </Section>
          <EasierSection pose={shown} mirrored={mirrored} />
          <Section title="Common mistakes">
            <BulletList lines={shown.mistakes} />
          </Section>
          {(pose.startsFrom ?? pose.counterPose) !== null && (
            <Section title="Before and after">
              <PoseLink relation="Start from" poseId={pose.startsFrom} />
              <PoseLink relation="Counter-pose" poseId={pose.counterPose} />
            </Section>
          )}
          <HealthNote />
        </Later>
      </ScrollBody>
    </Screen>
  );
}
