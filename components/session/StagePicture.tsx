import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OwnCautionTag } from '@/components/poses/OwnCautionTag';
import { PoseImage } from '@/components/poses/PoseImage';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { easierPicture } from '@/rules/poses/easierPicture';
import { space } from '@/theme';
import type { Pose } from '@/types/pose';

interface StagePictureProps {
  pose: Pose;
  secondSide: boolean;
  easier: boolean;
}

export function StagePicture({ pose, secondSide, easier }: StagePictureProps): ReactElement {
  const picture = (easier && easierPicture(pose)) || pose;
  return (
    <>
      <View style={styles.frame}>
        <PoseImage pose={picture} size="large" mirrored={secondSide} style={styles.picture} />
        <Row wrap style={styles.tags}>
          {pose.twoSided && <Tag text={secondSide ? 'Second side' : 'First side'} />}
          <OwnCautionTag pose={pose} />
        </Row>
      </View>
      {easier && <Banner icon="leaf-outline" text="Easier version" detail={pose.easier.text} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 170 },
  picture: { position: 'absolute', height: '100%' },
  tags: { padding: space.sm, justifyContent: 'space-between' },
});
