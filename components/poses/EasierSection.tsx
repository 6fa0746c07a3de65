import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { easierPicture } from '@/rules/poses/easierPicture';
import type { Pose } from '@/types/pose';

import { PoseLink } from './PoseLink';
import { ZoomablePicture } from './ZoomablePicture';

export function EasierSection({ pose, mirrored }: { pose: Pose; mirrored: boolean }): ReactElement {
  const picture = easierPicture(pose);
  return (
    <Section title="Easier version">
      {picture && (
        <ZoomablePicture
          title={`${pose.nameEnglish}, easier`}
          picture={picture}
          mirrored={mirrored}
        />
      )}
      <AppText>{pose.easier.text}</AppText>
      <PoseLink relation="Easier pose" poseId={pose.easier.poseId} />
    </Section>
  );
}
